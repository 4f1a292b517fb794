"""Checks that balances, entries, transactions and bonuses agree."""
