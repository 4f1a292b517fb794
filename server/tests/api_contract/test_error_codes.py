import json
from pathlib import Path

import pytest

from zumrud.errors import HTTP_ERROR_CODES, ApiError
from zumrud.localization import Language

LOCALES_DIRECTORY = Path(__file__).parents[3] / "src" / "locales"
GENERAL_CODES = {"bad_request", "internal_error", *HTTP_ERROR_CODES.values()}
# Only providers get this one.
WEBHOOK_CODES = {"invalid_webhook"}


def list_error_codes(error_class=ApiError):
    own_codes = {error_class.code} if hasattr(error_class, "code") else set()
    return own_codes.union(*map(list_error_codes, error_class.__subclasses__()))
