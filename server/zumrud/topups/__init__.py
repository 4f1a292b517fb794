"""Topping up the balance from a bank card."""
