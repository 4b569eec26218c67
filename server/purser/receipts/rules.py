"""Pure receipt rules. `src/domain/receiptRules.js` has the same; `rule-cases/` tests both."""

from decimal import Decimal

from purser.orders.rules import COMPLETE_WEIGHT_SHARE, calculate_outstanding_quantity

MIN_TEMPERATURE = -40
MAX_TEMPERATURE = 100
# The highest temperature in °C that is not a deviation, by storage class.
TEMPERATURE_LIMITS = {"chilled": Decimal(5), "frozen": Decimal(-18)}


def is_temperature_deviation(storage_class: str, celsius: Decimal) -> bool:
    limit = TEMPERATURE_LIMITS.get(storage_class)
    return limit is not None and celsius > limit


def is_quantity_deviation(
    qty: Decimal, *, ordered_qty: Decimal, received_qty: Decimal, sold_by_weight: bool
) -> bool:
    """Whether receiving `qty`, after `received_qty` came earlier, needs a reason."""
    outstanding = calculate_outstanding_quantity(ordered_qty, received_qty, sold_by_weight=sold_by_weight)
    tolerance = ordered_qty * (1 - COMPLETE_WEIGHT_SHARE) if sold_by_weight and outstanding else 0
    return abs(qty - outstanding) > tolerance
