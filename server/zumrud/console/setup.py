from flask import Flask


def register_console(app: Flask) -> None:
    """Register the console's pages and sign-in."""
