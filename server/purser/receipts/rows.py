"""Inserts a new receipt's child rows without ORM instances, which would take a third of the request."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, Insert, Text, bindparam, cast, column, func, insert, select

from purser.core.database import Base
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


def build_json_insert(model: type[Base]) -> Insert:
    """Insert the objects of the JSON array in the parameter `rows`, whose keys are `model`'s columns."""
    columns = [column(entry.name, entry.type) for entry in model.__table__.columns]
    records = func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON)).table_valued(*columns)
    return insert(model).from_select(
        [entry.name for entry in columns], select(records.render_derived(with_types=True))
    )


INSERT_LINES = build_json_insert(GoodsReceiptLine)
INSERT_MEASUREMENTS = build_json_insert(Measurement)


def insert_child_rows(
    context: TenantContext, lines: Sequence[LineRow], measurements: Sequence[MeasurementRow]
) -> None:
    """Flush the session first, since the rows refer to the receipt and to its substitutes' order lines."""
    context.session.flush()
    for statement, rows in ((INSERT_LINES, lines), (INSERT_MEASUREMENTS, measurements)):
        if rows:
            context.session.connection().execute(statement, {"rows": to_json(rows).decode()})
