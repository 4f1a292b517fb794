"""Argument parsing that answers every malformed JSON body with 400."""

from typing import Any

from flask import Request, abort
from marshmallow import Schema
from webargs.flaskparser import FlaskParser


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError):
            # webargs does not handle deep nesting or an integer of over 4,300 digits.
            abort(400, "The body is not valid JSON.")
