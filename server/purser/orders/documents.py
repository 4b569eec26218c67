"""Who sees an order, and what a supplier user sees of it."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.orm import lazyload

from purser.core.errors import NotFoundError
from purser.orders.models import Order
from purser.orders.schemas import OrderDocument
from purser.organisations.context import MemberContext

# A supplier user sees only the events of these two sets. Approval and its reasons are internal to the hotel.
SHARED_EVENT_KINDS = frozenset({"sent", "confirmed", "deliveryNoteAdded", "deliveryNoteRemoved", "closed"})
# Of these, the comment and the details are internal.
REDACTED_EVENT_KINDS = frozenset({"nothingReceived", "partlyReceived", "received", "receiptReversed"})

SELECT_ORDER = (
    select(Order)
    .where(Order.id == bindparam("id"), Order.org_id == bindparam("org_id"))
    .options(lazyload("*"))
)


def build_order_filter(context: MemberContext) -> ColumnElement[bool]:
    if context.member.has_role("supplier"):
        return (Order.supplier_id == context.member.supplier_id) & Order.sent_at.is_not(None)
    return context.build_location_filter(Order.location_id)


def get_visible_order(context: MemberContext, order_id: UUID) -> Order:
    """Its lines, history and comments load on first access, since most actions need only some of them."""
    statement = SELECT_ORDER.where(build_order_filter(context))
    order = context.session.scalar(statement, {"id": order_id, "org_id": context.org_id})
    if order is None:
        raise NotFoundError(entity="order", id=str(order_id))
    return order


def build_order_document(context: MemberContext, order: Order) -> OrderDocument:
    document = OrderDocument.model_validate(order)
    if context.member.has_role("supplier"):
        document.cost_centre_id = None
        document.comments = []
        document.history = [
            event
            if event.kind in SHARED_EVENT_KINDS
            else event.model_copy(update={"comment": None, "details": {}})
            for event in document.history
            if event.kind in SHARED_EVENT_KINDS or event.kind in REDACTED_EVENT_KINDS
        ]
        for line in document.lines:
            line.expected_unit_price = None
    return document
