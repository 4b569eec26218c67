"""Inserts a new order's lines in one statement. As ORM objects they would double the time under the lock."""

from dataclasses import dataclass, fields
from decimal import Decimal
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Text, Uuid, bindparam, cast, column, func, insert, select
from sqlalchemy.dialects.postgresql import JSON

from purser.orders.models import OrderLine
from purser.organisations.context import TenantContext


@dataclass(kw_only=True, slots=True)
class NewLine:
    """The columns of an `OrderLine` at submission. The defaults are for what an OCI basket does not state."""

    id: UUID
    position: int
    article_id: UUID | None
    shop_item_id: UUID | None
    quantity: Decimal
    note: str
    expected_unit_price: Decimal | None
    name: str
    sku: str
    unit: str
    pack_size: Decimal
    tax_rate: Decimal
    unit_price: Decimal
    description: str = ""
    category_id: UUID | None = None
    pack_label: str = ""
    pieces_per_pack: int = 1
    sold_by_weight: bool = False
    storage_class: str = "ambient"


LINE_RECORDS = (
    func.json_to_recordset(cast(bindparam("lines_json", type_=Text), JSON))
    .table_valued(*(column(field.name, OrderLine.__table__.c[field.name].type) for field in fields(NewLine)))
    .render_derived(with_types=True)
)
INSERT_LINES = insert(OrderLine).from_select(
    ["order_id", *LINE_RECORDS.c.keys()], select(bindparam("order_id", type_=Uuid), LINE_RECORDS)
)


def insert_lines(context: TenantContext, order_id: UUID, lines: list[NewLine]) -> None:
    """The order's own row may follow later in the transaction. `Order.lines` loads these on first access."""
    parameters = {"order_id": order_id, "lines_json": to_json(lines).decode()}
    context.session.connection().execute(INSERT_LINES, parameters)
