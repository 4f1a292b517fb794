"""A user's transactions, their idempotency keys and their status changes."""
