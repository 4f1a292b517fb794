"""The user record."""
