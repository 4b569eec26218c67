"""Appends to an order's history."""

from uuid import UUID, uuid4

from purser.core.errors import AlreadyExistsError
from purser.orders.models import Order, OrderEvent
from purser.organisations.context import WriteContext


def add_event(
    context: WriteContext,
    order: Order,
    kind: str,
    *,
    event_id: UUID | None = None,
    comment: str | None = None,
    **details: object,
) -> None:
    """Record what the member did, with the order's current status, and stamp the order.

    `event_id` is the document id of the action; `details` must be JSON values.
    """
    if event_id and context.session.get(OrderEvent, event_id):
        raise AlreadyExistsError(entity="orderEvent", id=str(event_id))
    order.history.append(
        OrderEvent(
            id=event_id or uuid4(),
            kind=kind,
            status=order.status,
            by_user_id=context.member.user_id,
            by_name=context.member.display_name,
            at=context.occurred_at,
            recorded_at=context.now,
            comment=comment or None,
            details=details,
        )
    )
    context.stamp(order)
