"""Other banks' cards: the one that a transaction uses, and those that a user has saved."""
