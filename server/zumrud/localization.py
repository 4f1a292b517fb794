"""Text that the server shows to users, in their language."""

from dataclasses import dataclass
from enum import StrEnum


class Language(StrEnum):
    AZ = "az"
    RU = "ru"
    EN = "en"


# The thousands separator and the decimal separator.
NUMBER_SEPARATORS = {Language.AZ: (".", ","), Language.RU: ("\u00a0", ","), Language.EN: (",", ".")}


@dataclass(frozen=True)
class Money:
    """A text parameter that is formatted as a non-negative amount."""

    amount_minor: int

    def render(self, language: Language) -> str:
        thousands_separator, decimal_separator = NUMBER_SEPARATORS[language]
        manat, qapik = divmod(self.amount_minor, 100)
        grouped_manat = f"{manat:,}".replace(",", thousands_separator)
        return f"{grouped_manat}{decimal_separator}{qapik:02}\u00a0₼"


@dataclass(frozen=True)
class LocalizedText:
    """A `str.format` template per language. It can itself be a parameter of another."""

    az: str
    ru: str
    en: str

    def render(self, language: Language, **parameters: object) -> str:
        template: str = getattr(self, language)
        values = {
            name: value.render(language) if isinstance(value, Money | LocalizedText) else value
            for name, value in parameters.items()
        }
        return template.format_map(values)
