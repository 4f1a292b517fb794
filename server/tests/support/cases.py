"""Input cases that the app's tests read too."""

import json
from pathlib import Path

CASES_DIRECTORY = Path(__file__).parents[3] / "test-cases"


def load_cases(name):
    return json.loads((CASES_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
