"""Baku's districts and the cities in which branches and terminals are listed."""

from dataclasses import dataclass
from typing import Any

from marshmallow import fields

from zumrud.search import build_search_key


@dataclass(frozen=True)
class District:
    name: str
    # The approximate centre, in degrees.
    lat: float
    lng: float


DISTRICTS = (
    District("Binəqədi", 40.43, 49.79),
    District("Xətai", 40.38, 49.94),
    District("Xəzər", 40.45, 50.13),
    District("Qaradağ", 40.32, 49.73),
    District("Nərimanov", 40.41, 49.88),
    District("Nəsimi", 40.39, 49.83),
    District("Nizami", 40.41, 49.94),
    District("Pirallahı", 40.47, 50.32),
    District("Sabunçu", 40.49, 49.97),
    District("Səbail", 40.35, 49.82),
    District("Suraxanı", 40.39, 50.04),
    District("Yasamal", 40.39, 49.81),
    District("Gəncə", 40.68, 46.36),
    District("Sumqayıt", 40.59, 49.67),
    District("Xırdalan", 40.45, 49.76),
    District("Mingəçevir", 40.76, 47.06),
    District("Lənkəran", 38.75, 48.85),
    District("Şəki", 41.19, 47.17),
)
DISTRICT_BY_SEARCH_KEY = {build_search_key(district.name): district for district in DISTRICTS}

# Azerbaijan's bounding box. The ranges do not overlap, so swapped coordinates are refused.
LATITUDE_RANGE = (38, 42)
LONGITUDE_RANGE = (44, 51)


def find_district(name: str) -> District | None:
    """Return the district that `name` spells in Azerbaijani, English or Cyrillic."""
    return DISTRICT_BY_SEARCH_KEY.get(build_search_key(name))


class DistrictName(fields.String):
    """A district in any spelling, loaded as its Azerbaijani name."""

    default_error_messages = {"unknown": "Must be one of: {names}."}  # noqa: RUF012

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        if district := find_district(super()._deserialize(value, attr, data, **kwargs)):
            return district.name
        raise self.make_error("unknown", names=", ".join(district.name for district in DISTRICTS))
