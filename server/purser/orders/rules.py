"""Approval and completeness rules. `src/domain/` has the same; `rule-cases/` tests both."""

from decimal import Decimal
from uuid import UUID

from purser.organisations.models import Membership

# A line sold by weight is complete at this share of its ordered quantity.
COMPLETE_WEIGHT_SHARE = Decimal("0.9")


def is_within_limit(total: Decimal, limit: Decimal | None) -> bool:
    return limit is None or total <= limit


def can_decide(member: Membership, *, requester_id: UUID, location_id: UUID, total: Decimal) -> bool:
    return (
        member.active
        and member.has_role("approver")
        and member.user_id != requester_id
        and member.covers_location(location_id)
        and is_within_limit(total, member.decision_limit)
    )


def calculate_outstanding_quantity(
    quantity: Decimal, received_qty: Decimal, *, sold_by_weight: bool
) -> Decimal:
    complete_quantity = quantity * COMPLETE_WEIGHT_SHARE if sold_by_weight else quantity
    return Decimal(0) if received_qty >= complete_quantity else quantity - received_qty
