"""The user's details and preferences."""
