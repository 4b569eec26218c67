"""Calendar arithmetic. A range includes both of its dates."""

from datetime import date, timedelta

from purser.reports.schemas import Interval

ONE_DAY = timedelta(days=1)

DateRange = tuple[date, date]


def get_month_end(day: date) -> date:
    return (day.replace(day=28) + timedelta(days=4)).replace(day=1) - ONE_DAY


def get_interval_end(day: date, interval: Interval) -> date:
    if interval == "month":
        return get_month_end(day)
    return day + timedelta(days=7 - day.isoweekday()) if interval == "week" else day


def split_period(start_date: date, end_date: date, interval: Interval) -> list[DateRange]:
    """Split at calendar boundaries. The first and the last range may be shorter than `interval`."""
    ranges = []
    while start_date <= end_date:
        ranges.append((start_date, min(get_interval_end(start_date, interval), end_date)))
        start_date = ranges[-1][1] + ONE_DAY
    return ranges


def is_whole_month(date_range: DateRange) -> bool:
    return date_range[0].day == 1 and date_range[1] == get_month_end(date_range[0])
