"""Inserts a new receipt's child rows."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from purser.core.bulk_inserts import build_bulk_insert, insert_rows
from purser.organisations.context import TenantContext
from purser.receipts.models import GoodsReceiptLine, Measurement


@dataclass(kw_only=True)
class LineRow:
    """The columns of `GoodsReceiptLine`."""

    id: UUID
    receipt_id: UUID
    position: int
    order_line_id: UUID
    article_id: UUID | None
    category_id: UUID | None
    name: str
    unit: str
    pack_size: Decimal
    pack_label: str
    pieces_per_pack: int
    sold_by_weight: bool
    storage_class: str
    is_substitute: bool
    expected_qty: Decimal
    qty: Decimal
    ordered_unit_price: Decimal
    unit_price: Decimal
    net: Decimal
    reason: str | None
    note: str
    lot: str | None
    expiry_date: date | None


@dataclass(kw_only=True)
class MeasurementRow:
    """The columns of `Measurement`."""

    id: UUID
    receipt_id: UUID
    position: int
    line_id: UUID
    article_id: UUID | None
    kind: str
    value: Decimal
    unit: str
    source: str
    device_id: str | None = None
    device_name: str | None = None
    is_deviation: bool


INSERT_LINES = build_bulk_insert(GoodsReceiptLine, LineRow)
INSERT_MEASUREMENTS = build_bulk_insert(Measurement, MeasurementRow)


def insert_child_rows(
    context: TenantContext, lines: Sequence[LineRow], measurements: Sequence[MeasurementRow]
) -> None:
    """Flush the session first, since the rows refer to the receipt and to its substitutes' order lines."""
    context.session.flush()
    insert_rows(context.session, INSERT_LINES, lines)
    insert_rows(context.session, INSERT_MEASUREMENTS, measurements)
