"""JSON parsing that reports every malformed body as a decoding error."""

from json import JSONDecodeError
from typing import Any

from flask.json.provider import DefaultJSONProvider


class JsonProvider(DefaultJSONProvider):
    ensure_ascii = False
    sort_keys = False

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except (RecursionError, ValueError) as error:
            # Deep nesting and integers over 4,300 digits raise errors that webargs ignores.
            raise JSONDecodeError("Invalid JSON", doc="invalid", pos=0) from error
