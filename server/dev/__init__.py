"""Development tooling: the provider sandbox, seed data and test logins. Not deployed."""
