"""Other banks' cards that a user has saved."""
