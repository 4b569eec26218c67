"""Posts and reverses goods receipts."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from purser.core.file_storage import IMAGE_TYPES
from purser.core.schemas import strip_trailing_zeros
from purser.notifications.service import notify_members
from purser.orders.documents import get_visible_order
from purser.orders.errors import OrderNotSentError
from purser.orders.history import add_event
from purser.orders.models import Order
from purser.orders.service import close_remainder
from purser.orders.spend import update_spend
from purser.organisations.attachments import attach_file
from purser.organisations.context import WriteContext
from purser.organisations.memberships import find_active_member
from purser.organisations.models import Location
from purser.organisations.records import (
    allocate_document_number,
    get_active_record,
    get_matching_record,
    get_record,
    require_unused_id,
)
from purser.receipts import errors
from purser.receipts.documents import build_receipt_filter
from purser.receipts.lines import build_receipt_rows, get_outstanding_quantity
from purser.receipts.models import GoodsReceipt, GoodsReceiptLine
from purser.receipts.rows import LineRow, MeasurementRow, insert_child_rows
from purser.receipts.schemas import GoodsReceiptCreate, ReceiptReversalCreate
from purser.stock.ledger import MovementInput, post_movements

MAX_BACKDATING_DAYS = 90

ReceiptLines = Sequence[LineRow | GoodsReceiptLine]


def get_arrival_time(context: WriteContext, payload: GoodsReceiptCreate) -> datetime:
    if payload.at is None:
        return context.occurred_at
    if payload.at < context.occurred_at - timedelta(days=MAX_BACKDATING_DAYS):
        raise errors.ReceiptTooOldError(maxDays=MAX_BACKDATING_DAYS)
    return min(payload.at, context.occurred_at)


def build_receipt(
    context: WriteContext, payload: GoodsReceiptCreate, order: Order, location: Location, lines: ReceiptLines
) -> GoodsReceipt:
    arrived_at = get_arrival_time(context, payload)
    return GoodsReceipt(
        number=allocate_document_number(context, "G"),
        status="posted",
        order_id=order.id,
        order_number=order.number,
        order_location_id=order.location_id,
        supplier_id=order.supplier_id,
        supplier_name=order.supplier_name,
        cost_centre_id=order.cost_centre_id,
        location_id=location.id,
        location_name=location.name,
        delivery_note_no=payload.delivery_note_no,
        photo_urls=list(dict.fromkeys(payload.photo_urls)),
        net=sum((line.net for line in lines), Decimal(0)),
        received_by=context.member.user_id,
        received_by_name=context.member.display_name,
        at=arrived_at,
        received_date=context.convert_to_local_time(arrived_at).date(),
        recorded_at=context.now,
        closed_at=context.now,
    )


def calculate_order_status(order: Order) -> str:
    if not any(get_outstanding_quantity(line) for line in order.lines):
        return "received"
    return "partlyReceived" if any(line.received_qty for line in order.lines) else "sent"


def update_order(context: WriteContext, order: Order, lines: ReceiptLines, sign: int) -> None:
    """Add the quantities of `lines` to `order`, or subtract them if `sign` is -1."""
    order_lines = {line.id: line for line in order.lines}
    for line in lines:
        order_line = order_lines[line.order_line_id]
        order_line.received_qty = strip_trailing_zeros(order_line.received_qty + sign * line.qty)
        order_line.received_net += sign * line.net
    order.status = calculate_order_status(order)
    # A closed remainder stays closed, because the supplier was told.
    is_closed = order.status == "received" or any(event.kind == "closed" for event in order.history)
    order.closed_at = context.now if is_closed else None
    update_spend(context, order)


def build_movements(receipt: GoodsReceipt, lines: ReceiptLines, sign: int) -> list[MovementInput]:
    """A reversal's movements have the receipt's time, so that a count in between compensates them."""
    return [
        MovementInput(
            article_id=line.article_id,
            location_id=receipt.location_id,
            quantity=sign * line.qty * line.pieces_per_pack,
            occurred_at=receipt.at,
            unit_cost=line.unit_price / line.pieces_per_pack,
        )
        for line in lines
        if line.article_id and line.qty
    ]


def notify_users(
    context: WriteContext, user_ids: set[UUID], kind: str, receipt: GoodsReceipt, **params: object
) -> None:
    """Notify the active members among `user_ids`, except the one who acted."""
    members = [find_active_member(context, user_id) for user_id in user_ids - {context.member.user_id}]
    summary = {"number": receipt.order_number, "supplierName": receipt.supplier_name}
    notify_members(
        context, filter(None, members), kind, receipt, name=context.member.display_name, **summary, **params
    )


def count_deviating_lines(lines: ReceiptLines, measurements: Sequence[MeasurementRow]) -> int:
    too_warm_ids = {measurement.line_id for measurement in measurements if measurement.is_deviation}
    return sum(1 for line in lines if line.reason or line.id in too_warm_ids)


def record_receipt(
    context: WriteContext, order: Order, receipt: GoodsReceipt, lines: ReceiptLines, deviation_count: int
) -> None:
    """Add `receipt` to the order's history, and tell the requester."""
    kind = order.status if any(line.qty for line in lines) else "nothingReceived"
    add_event(context, order, kind, event_id=receipt.id, receiptId=str(receipt.id))
    notification_kind = "receiptDeviation" if deviation_count else "orderReceived"
    notify_users(context, {order.requester_id}, notification_kind, receipt, count=deviation_count)


def receive_goods(context: WriteContext, receipt_id: UUID, payload: GoodsReceiptCreate) -> GoodsReceipt:
    """Post a receipt and its stock movements. Goods that arrive for a closed order are accepted too."""
    context.require_role("requester", "storekeeper")
    require_unused_id(context, GoodsReceipt, receipt_id)
    order = get_visible_order(context, payload.order_id)
    if order.sent_at is None:
        raise OrderNotSentError(number=order.number)
    location = get_active_record(context, Location, payload.location_id or order.location_id)
    context.require_location(location)

    # Without autoflush each row is written once, in its final state.
    with context.session.no_autoflush:
        lines, measurements = build_receipt_rows(context, receipt_id, order, payload.lines)
        receipt = build_receipt(context, payload, order, location, lines)
        receipt.id = receipt_id
        context.stamp(receipt)
        for url in receipt.photo_urls:
            attach_file(context, url, receipt, IMAGE_TYPES)
        order.delivery_note_no = receipt.delivery_note_no or order.delivery_note_no
        update_order(context, order, lines, 1)
        record_receipt(context, order, receipt, lines, count_deviating_lines(lines, measurements))
    insert_child_rows(context, lines, measurements)
    post_movements(context, "receipt", receipt, build_movements(receipt, lines, 1))
    if payload.close_reason and order.closed_at is None:
        close_remainder(context, order, payload.close_reason)
    return receipt


def reverse_receipt(context: WriteContext, reversal_id: UUID, payload: ReceiptReversalCreate) -> GoodsReceipt:
    """Take the receipt's goods out of stock and off its order, which reopens unless it was closed."""
    context.require_role("storekeeper")
    receipt = get_matching_record(context, GoodsReceipt, payload.receipt_id, build_receipt_filter(context))
    context.require_location(get_record(context, Location, receipt.location_id))
    if receipt.status == "reversed":
        raise errors.ReceiptAlreadyReversedError(number=receipt.number, name=receipt.reversed_by_name)
    receipt.status = "reversed"
    receipt.reversed_at = context.occurred_at
    receipt.reversed_by_name = context.member.display_name
    receipt.reversal_reason = payload.reason
    receipt.closed_at = context.now
    context.stamp(receipt)

    order = get_record(context, Order, receipt.order_id)
    update_order(context, order, receipt.lines, -1)
    add_event(
        context,
        order,
        "receiptReversed",
        event_id=reversal_id,
        comment=payload.reason,
        receiptId=str(receipt.id),
    )
    post_movements(context, "reversal", receipt, build_movements(receipt, receipt.lines, -1))
    user_ids = {order.requester_id, receipt.received_by}
    notify_users(context, user_ids, "receiptReversed", receipt, text=payload.reason)
    return receipt
