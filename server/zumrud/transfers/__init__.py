"""Transfers to users and to other banks' cards."""
