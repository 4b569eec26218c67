"""Submits, sends, cancels and closes orders."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from purser.catalogue.models import Supplier
from purser.catalogue.rules import schedule_delivery
from purser.core.money import calculate_order_totals
from purser.core.search import normalise_search_text
from purser.notifications.outbox import queue_email
from purser.orders import approvals, errors
from purser.orders.carts import consume_cart_lines
from purser.orders.dispatch import queue_order_email, send_order
from purser.orders.documents import get_visible_order
from purser.orders.emails import ORDER_CLOSED_EMAIL
from purser.orders.history import add_event
from purser.orders.lines import NewLine, insert_lines
from purser.orders.models import Order
from purser.orders.notices import list_supplier_users, notify_about_order, notify_requester
from purser.orders.pricing import price_lines
from purser.orders.references import load_references
from purser.orders.rules import is_within_limit
from purser.orders.schemas import OrderAction, OrderClosureCreate, OrderCreate
from purser.orders.spend import update_spend
from purser.organisations.context import WriteContext
from purser.organisations.models import Location
from purser.organisations.records import allocate_document_number, get_record


def build_order(
    context: WriteContext,
    payload: OrderCreate,
    supplier: Supplier,
    location: Location,
    lines: list[NewLine],
) -> Order:
    totals = calculate_order_totals(lines, context.organisation.currency)
    number = allocate_document_number(context)
    searchable_texts = [number, supplier.name, *(f"{line.name} {line.sku}" for line in lines)]
    return Order(
        number=number,
        status="pending",
        supplier_id=supplier.id,
        supplier_name=supplier.name,
        customer_number=supplier.customer_number,
        requester_id=context.member.user_id,
        requester_name=context.member.display_name,
        cost_centre_id=payload.cost_centre_id,
        location_id=location.id,
        location_name=location.name,
        delivery_address=location.address,
        delivery_date=get_requested_date(context, payload, supplier),
        note=payload.note,
        net=totals.net,
        tax=totals.tax,
        total=totals.total,
        spend=Decimal(0),
        search_text=normalise_search_text(" ".join(searchable_texts)),
        created_at=context.occurred_at,
        recorded_at=context.now,
        history=[],
        comments=[],
    )


def get_requested_date(context: WriteContext, payload: OrderCreate, supplier: Supplier) -> date:
    """The date that the requester expected when submitting, which a late sync may no longer meet."""
    submitted_at = context.convert_to_local_time(context.occurred_at)
    return payload.delivery_date or schedule_delivery(supplier, submitted_at, None).delivery_date


def submit_order(context: WriteContext, order_id: UUID, payload: OrderCreate) -> Order:
    """Price the order. Send it if its total is within the requester's limit, or else request approval."""
    context.require_role("requester")
    references = load_references(context, order_id, payload)
    supplier = references.supplier
    lines = price_lines(context, supplier.id, payload.lines)
    order = build_order(context, payload, supplier, references.location, lines)
    order.id = order_id
    insert_lines(context, order_id, lines)
    # Without autoflush the order is inserted once, in its final state.
    with context.session.no_autoflush:
        if references.cart:
            consume_cart_lines(context, references.cart, (line.id for line in lines))
        add_event(context, order, "submitted")
        if is_within_limit(order.total, context.member.approval_limit):
            send_order(context, order, supplier)
        else:
            approvals.request_approval(context, order, supplier)
    return order


def cancel_order(context: WriteContext, cancellation_id: UUID, payload: OrderAction) -> Order:
    context.require_role("requester")
    order = get_visible_order(context, payload.order_id)
    if order.requester_id != context.member.user_id:
        raise errors.NotRequesterError(number=order.number)
    if order.sent_at is not None:
        raise errors.OrderAlreadySentError(number=order.number)
    approvals.require_pending(order)
    order.status = "cancelled"
    order.closed_at = context.now
    order.remind_at = None
    add_event(context, order, "cancelled", event_id=cancellation_id)
    return order


def require_open(order: Order) -> None:
    if order.sent_at is None or order.closed_at is not None:
        raise errors.OrderNotOpenError(number=order.number)


def close_order(context: WriteContext, closure_id: UUID, payload: OrderClosureCreate) -> Order:
    context.require_role("requester", "approver", "supplier")
    order = get_visible_order(context, payload.order_id)
    if order.requester_id != context.member.user_id and not context.member.has_role("approver", "supplier"):
        raise errors.NotRequesterError(number=order.number)
    require_open(order)
    close_remainder(context, order, payload.reason, event_id=closure_id)
    return order


def close_remainder(
    context: WriteContext, order: Order, reason: str, *, event_id: UUID | None = None
) -> None:
    """Close what is outstanding of an open order, keep its status, and tell the other side."""
    is_declined = context.member.has_role("supplier")
    order.closed_at = context.now
    add_event(context, order, "closed", event_id=event_id, comment=reason, isDeclined=is_declined)
    update_spend(context, order)

    params = {"name": context.member.display_name, "text": reason}
    if order.requester_id != context.member.user_id:
        notify_requester(context, "orderDeclined" if is_declined else "orderClosed", order, **params)
    if not is_declined:
        notify_about_order(context, list_supplier_users(context, order), "orderClosed", order, **params)
        supplier = get_record(context, Supplier, order.supplier_id)
        if supplier.email:
            queue_email(
                context, ORDER_CLOSED_EMAIL, order.id, recipient=supplier.email, language=supplier.language
            )


def resend_order_email(context: WriteContext, resend_id: UUID, payload: OrderAction) -> Order:
    context.require_role("requester", "approver", "admin")
    order = get_visible_order(context, payload.order_id)
    require_open(order)
    supplier = get_record(context, Supplier, order.supplier_id)
    if not supplier.email:
        raise errors.SupplierEmailMissingError(name=supplier.name)
    add_event(context, order, "resent", event_id=resend_id)
    queue_order_email(context, order, supplier)
    return order
