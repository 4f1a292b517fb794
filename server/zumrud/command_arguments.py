"""Argument types that several staff commands take."""

import click

from zumrud.phone_numbers import normalize_phone_number


def parse_phone(text: str) -> str:
    if phone := normalize_phone_number(text):
        return phone
    raise click.BadParameter(f"{text!r} is not an Azerbaijani mobile number.")
