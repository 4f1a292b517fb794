"""Cashback and bonus data: rates, accrual and the monthly payout."""
