"""Checks a receipt's lines against its order, and builds their rows."""

from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select, union_all

from purser.catalogue.models import Article
from purser.core.database import match_ids
from purser.core.errors import AlreadyExistsError, NotFoundError
from purser.core.money import calculate_line_net
from purser.orders.models import Order, OrderLine
from purser.orders.pricing import SNAPSHOT_COLUMNS
from purser.orders.rules import calculate_outstanding_quantity
from purser.organisations.context import TenantContext
from purser.organisations.records import get_records_by_id
from purser.receipts import errors
from purser.receipts.models import GoodsReceiptLine
from purser.receipts.rows import LineRow, MeasurementRow
from purser.receipts.rules import is_quantity_deviation, is_temperature_deviation
from purser.receipts.schemas import ReceiptLineInput

RECEIPT_EVENT_KINDS = ("nothingReceived", "partlyReceived", "received", "receiptReversed")
ORDER_LINE_COLUMNS = (
    "article_id", "category_id", "name", "unit", "pack_size", "pack_label", "pieces_per_pack",
    "sold_by_weight", "storage_class",
)  # fmt: skip


def get_outstanding_quantity(line: OrderLine) -> Decimal:
    return calculate_outstanding_quantity(
        line.quantity, line.received_qty, sold_by_weight=line.sold_by_weight
    )


def require_unused_line_ids(context: TenantContext, inputs: list[ReceiptLineInput]) -> None:
    statement = union_all(
        select(GoodsReceiptLine.id).where(match_ids(GoodsReceiptLine.id, [line.id for line in inputs])),
        select(OrderLine.id).where(match_ids(OrderLine.id, [line.id for line in inputs if line.article_id])),
    )
    for line_id in context.session.connection().scalars(statement):
        raise AlreadyExistsError(entity="goodsReceiptLine", id=str(line_id))


def require_current_view(order: Order, inputs: list[ReceiptLineInput]) -> None:
    """Refuse a receipt whose author did not see the order's current received quantities."""
    ordered_lines = {line.id: line for line in order.lines if line.quantity}
    seen_quantities = {line.order_line_id: line.seen_received_qty for line in inputs if line.order_line_id}
    for unknown_id in seen_quantities.keys() - ordered_lines.keys():
        raise NotFoundError(entity="orderLine", id=str(unknown_id))
    if any(ordered_lines[line_id].received_qty != seen for line_id, seen in seen_quantities.items()):
        names = [event.by_name for event in order.history if event.kind in RECEIPT_EVENT_KINDS]
        raise errors.ReceiptOutdatedError(number=order.number, name=names[-1] if names else "")
    for line in ordered_lines.values():
        if line.id not in seen_quantities and get_outstanding_quantity(line):
            raise errors.DeviationReasonRequiredError(name=line.name)


def add_substitute_lines(context: TenantContext, order: Order, inputs: list[ReceiptLineInput]) -> None:
    """Append a line with quantity 0 for each substitute, so that spend and invoices include it."""
    substitutes: list[tuple[UUID, ReceiptLineInput]] = [
        (line.article_id, line) for line in inputs if line.article_id
    ]
    if not substitutes:
        return
    articles = get_records_by_id(context, Article, [article_id for article_id, _ in substitutes])
    for article_id, line in substitutes:
        order.lines.append(
            OrderLine(
                id=line.id,
                article_id=article_id,
                **{name: getattr(articles[article_id], name) for name in SNAPSHOT_COLUMNS},
                quantity=Decimal(0),
                unit_price=line.unit_price,
                note="",
                received_qty=Decimal(0),
                received_net=Decimal(0),
                spend=Decimal(0),
            )
        )


def is_too_warm(order_line: OrderLine, line: ReceiptLineInput) -> bool:
    reading = line.temperature
    return reading is not None and is_temperature_deviation(order_line.storage_class, reading.value)


def require_explanation(order_line: OrderLine, line: ReceiptLineInput) -> None:
    has_other_quantity = is_quantity_deviation(
        line.qty,
        ordered_qty=order_line.quantity,
        received_qty=order_line.received_qty,
        sold_by_weight=order_line.sold_by_weight,
    )
    has_other_price = line.unit_price not in (None, order_line.unit_price)
    if (has_other_quantity or has_other_price) and line.reason is None:
        raise errors.DeviationReasonRequiredError(name=order_line.name)
    if (line.reason == "other" or is_too_warm(order_line, line)) and not line.note:
        raise errors.DeviationNoteRequiredError(name=order_line.name)


def build_line(
    order_line: OrderLine, line: ReceiptLineInput, currency: str, *, receipt_id: UUID, position: int
) -> LineRow:
    unit_price = order_line.unit_price if line.unit_price is None else line.unit_price
    return LineRow(
        id=line.id,
        receipt_id=receipt_id,
        position=position,
        order_line_id=order_line.id,
        **{name: getattr(order_line, name) for name in ORDER_LINE_COLUMNS},
        is_substitute=line.order_line_id is None,
        expected_qty=get_outstanding_quantity(order_line),
        qty=line.qty,
        ordered_unit_price=order_line.unit_price,
        unit_price=unit_price,
        net=calculate_line_net(line.qty, unit_price, currency),
        reason=line.reason,
        note=line.note,
        lot=line.lot,
        expiry_date=line.expiry_date,
    )


def build_measurements(row: LineRow, line: ReceiptLineInput, first_position: int) -> list[MeasurementRow]:
    values: list[dict[str, Any]] = []
    if line.temperature:
        is_deviation = is_temperature_deviation(row.storage_class, line.temperature.value)
        reading = line.temperature.get_field_values()
        values.append(reading | {"kind": "temperature", "unit": "°C", "is_deviation": is_deviation})
    if line.weight_kg:
        weight = {"value": line.weight_kg, "source": "manual"}
        values.append(weight | {"kind": "weight", "unit": "kg", "is_deviation": False})
    return [
        MeasurementRow(
            id=uuid4(),
            receipt_id=row.receipt_id,
            position=position,
            line_id=row.id,
            article_id=row.article_id,
            **fields,
        )
        for position, fields in enumerate(values, first_position)
    ]


def build_receipt_rows(
    context: TenantContext, receipt_id: UUID, order: Order, inputs: list[ReceiptLineInput]
) -> tuple[list[LineRow], list[MeasurementRow]]:
    """Validate `inputs`, add their substitutes to `order`, and return the receipt's child rows."""
    require_unused_line_ids(context, inputs)
    require_current_view(order, inputs)
    add_substitute_lines(context, order, inputs)
    order_lines = {line.id: line for line in order.lines}
    currency = context.organisation.currency
    rows: list[LineRow] = []
    measurements: list[MeasurementRow] = []
    for position, line in enumerate(inputs):
        order_line = order_lines[line.order_line_id or line.id]
        require_explanation(order_line, line)
        rows.append(build_line(order_line, line, currency, receipt_id=receipt_id, position=position))
        measurements.extend(build_measurements(rows[-1], line, len(measurements)))
    return rows, measurements
