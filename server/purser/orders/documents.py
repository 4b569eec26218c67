"""Who sees an order, and what a supplier user sees of it."""

from uuid import UUID

from sqlalchemy import ColumnElement

from purser.orders.models import Order
from purser.orders.schemas import OrderDocument
from purser.organisations.context import MemberContext
from purser.organisations.records import get_matching_record

# A supplier user sees only the events of these two sets. Approval and its reasons are internal to the hotel.
SHARED_EVENT_KINDS = frozenset({"sent", "confirmed", "deliveryNoteAdded", "deliveryNoteRemoved", "closed"})
# Of these, the comment and the details are internal.
REDACTED_EVENT_KINDS = frozenset({"nothingReceived", "partlyReceived", "received", "receiptReversed"})


def build_order_filter(context: MemberContext) -> ColumnElement[bool]:
    if context.member.has_role("supplier"):
        return (Order.supplier_id == context.member.supplier_id) & Order.sent_at.is_not(None)
    return context.build_location_filter(Order.location_id)


def get_visible_order(context: MemberContext, order_id: UUID) -> Order:
    return get_matching_record(context, Order, order_id, build_order_filter(context))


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
