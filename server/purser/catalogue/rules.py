"""Barcode and delivery rules. `src/domain/` has the same; `rule-cases/` tests both."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Protocol

from stdnum import ean

GTIN_LENGTHS = (8, 12, 13, 14)


def is_gtin(code: str) -> bool:
    has_format = len(code) in GTIN_LENGTHS and code.isascii() and code.isdigit()
    return has_format and bool(ean.calc_check_digit(code[:-1]) == code[-1])


def normalise_barcode(code: str) -> str:
    """Return the form in which codes are compared: a GTIN as 14 digits, any other code as it is."""
    return code.zfill(14) if is_gtin(code) else code


class DeliveryTerms(Protocol):
    @property
    def delivery_weekdays(self) -> list[int]: ...
    @property
    def cut_off_time(self) -> time | None: ...
    @property
    def lead_time_days(self) -> int: ...


@dataclass(frozen=True)
class DeliverySchedule:
    delivery_date: date
    # The last local time at which an order meets `delivery_date`. None if the supplier has no cut-off.
    cut_off: datetime | None


def schedule_delivery(
    terms: DeliveryTerms, local_now: datetime, requested_date: date | None
) -> DeliverySchedule:
    """Return the first day, on or after `requested_date`, that an order placed at `local_now` can meet."""
    is_after_cut_off = terms.cut_off_time is not None and local_now.time() >= terms.cut_off_time
    earliest_date = local_now.date() + timedelta(days=terms.lead_time_days + (1 if is_after_cut_off else 0))
    delivery_date = max(earliest_date, requested_date or earliest_date)
    while terms.delivery_weekdays and delivery_date.isoweekday() not in terms.delivery_weekdays:
        delivery_date += timedelta(days=1)

    if terms.cut_off_time is None:
        return DeliverySchedule(delivery_date, None)
    last_order_date = delivery_date - timedelta(days=terms.lead_time_days)
    return DeliverySchedule(
        delivery_date, datetime.combine(last_order_date, terms.cut_off_time, local_now.tzinfo)
    )
