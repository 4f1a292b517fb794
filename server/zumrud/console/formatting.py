"""Template filters."""

from datetime import datetime, timedelta

from zumrud.clock import BAKU_TIMEZONE, get_current_time
from zumrud.localization import Language, Money
from zumrud.phone_numbers import format_phone_number

LONG_WAIT = timedelta(hours=1)
LANGUAGE_NAMES = {Language.AZ: "Azerbaijani", Language.RU: "Russian", Language.EN: "English"}


def format_local_time(moment: datetime) -> str:
    return moment.astimezone(BAKU_TIMEZONE).strftime("%d %b %Y, %H:%M")


def format_elapsed_time(moment: datetime) -> str:
    elapsed_minutes = max(0, (get_current_time() - moment) // timedelta(minutes=1))
    elapsed_hours, minutes = divmod(elapsed_minutes, 60)
    days, hours = divmod(elapsed_hours, 24)
    if days:
        return f"{days} d {hours} h"
    if hours:
        return f"{hours} h {minutes} min"
    return f"{minutes} min" if minutes else "under 1 min"


def is_long_wait(moment: datetime) -> bool:
    return get_current_time() - moment >= LONG_WAIT


def format_amount(amount_minor: int) -> str:
    return Money(amount_minor).render(Language.EN)


def get_language_name(language: Language) -> str:
    return LANGUAGE_NAMES[language]


TEMPLATE_FILTERS = (
    format_amount,
    format_elapsed_time,
    format_local_time,
    format_phone_number,
    get_language_name,
    is_long_wait,
)
