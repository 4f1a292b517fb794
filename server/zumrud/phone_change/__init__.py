"""Moving an account to a new number, which staff do for a user who has lost the old one."""
