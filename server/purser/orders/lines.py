"""Inserts a new order's lines."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from purser.core.bulk_inserts import build_bulk_insert, insert_rows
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


INSERT_LINES = build_bulk_insert(OrderLine, NewLine, ["order_id"])


def insert_lines(context: TenantContext, order_id: UUID, lines: list[NewLine]) -> None:
    """The order's own row may follow later in the transaction. `Order.lines` loads these on first access."""
    insert_rows(context.session, INSERT_LINES, lines, order_id=order_id)
