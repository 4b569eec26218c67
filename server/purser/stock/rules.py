"""Pure stock rules."""

from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

COST_PRECISION = Decimal("1e-8")


def build_level_id(article_id: UUID, location_id: UUID) -> UUID:
    """The XOR of both ids, so that an offline phone derives the same id (`src/domain/stockLevels.js`)."""
    return UUID(int=article_id.int ^ location_id.int)


def round_cost(cost: Decimal) -> Decimal:
    return cost.quantize(COST_PRECISION, ROUND_HALF_UP)


def calculate_average_cost(
    prior_quantity: Decimal, prior_cost: Decimal, quantity: Decimal, unit_cost: Decimal
) -> Decimal:
    """The moving average after `quantity` pieces arrive at `unit_cost`, or are taken back if negative."""
    if quantity > 0 and prior_quantity <= 0:
        return unit_cost
    total_quantity = prior_quantity + quantity
    total_value = prior_quantity * prior_cost + quantity * unit_cost
    if total_quantity <= 0 or total_value < 0:
        return prior_cost
    return round_cost(total_value / total_quantity)
