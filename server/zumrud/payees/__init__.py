"""Saved bills and numbers, and their monthly autopay."""
