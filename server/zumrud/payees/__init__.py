"""Saved bills and mobile numbers, and their monthly schedules."""
