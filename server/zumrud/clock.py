"""Time helpers. Storage uses UTC; days, months and schedules use Baku time."""

import math
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

BAKU_TIMEZONE = ZoneInfo("Asia/Baku")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def count_seconds_until(deadline: datetime) -> int:
    """Round up, and return 0 for a past `deadline`."""
    return max(0, math.ceil((deadline - get_current_time()).total_seconds()))


def get_local_date(moment: datetime) -> date:
    return moment.astimezone(BAKU_TIMEZONE).date()


def get_day_start(moment: datetime) -> datetime:
    return datetime.combine(get_local_date(moment), time.min, BAKU_TIMEZONE)


def get_month(moment: datetime) -> str:
    """Return the Baku month of `moment` as YYYY-MM."""
    return get_local_date(moment).strftime("%Y-%m")


def get_month_bounds(month: str) -> tuple[datetime, datetime]:
    """Return the inclusive start and the exclusive end of a YYYY-MM month."""
    start = datetime.strptime(month, "%Y-%m").replace(tzinfo=BAKU_TIMEZONE)
    return start, (start + timedelta(days=31)).replace(day=1)
