"""One search key for a name in Azerbaijani, English or Cyrillic spelling."""

import re
import unicodedata

LATIN_BY_CYRILLIC = str.maketrans(
    dict(
        zip(
            "абвгдезиклмнопрстуфхцчшщыэжәҹҝғһөүј",
            "abvgdeziklmnoprstufxscssiecacgghouy",
            strict=True,
        )
    )
    | {"ю": "yu", "я": "ya", "ъ": "", "ь": ""}
)
# Applied in order. Each letter that people spell in several ways maps to one letter.
EQUIVALENT_SPELLINGS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        ("[əe]", "a"),
        ("[ıy]", "i"),
        ("dc|dzh|zh|ch|j", "c"),
        ("sh", "s"),
        ("kh|x", "h"),
        ("gh|q", "g"),
        ("w", "v"),
        ("[^a-z0-9]+", " "),
        (r"([a-z])\1+", r"\1"),
    ]
]


def build_search_key(text: str) -> str:
    """Return the key of `text`. A query matches when its key is a substring of this one."""
    decomposed_text = unicodedata.normalize("NFD", text.lower())
    key = re.sub("[\u0300-\u036f'’]", "", decomposed_text).translate(LATIN_BY_CYRILLIC)
    for pattern, replacement in EQUIVALENT_SPELLINGS:
        key = pattern.sub(replacement, key)
    return key.strip()
