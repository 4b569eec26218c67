"""Keeps spend current: the net value received plus the open remainder of sent orders, by delivery date."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Numeric, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY, insert

from purser.core.money import calculate_line_net
from purser.orders.models import MonthlySpend, Order, OrderLine
from purser.orders.rules import calculate_outstanding_quantity
from purser.organisations.context import TenantContext

ORDER_COLUMNS = ("org_id", "location_id", "cost_centre_id", "supplier_id")
LINE_COLUMNS: dict[str, Any] = {"month": Date, "category_id": Uuid, "article_id": Uuid, "amount": Numeric}

INSERT_SPEND = insert(MonthlySpend).from_select(
    [*ORDER_COLUMNS, *LINE_COLUMNS],
    select(
        *(bindparam(name, type_=Uuid) for name in ORDER_COLUMNS),
        *(
            func.unnest(bindparam(name, type_=ARRAY(column_type)))
            for name, column_type in LINE_COLUMNS.items()
        ),
    ),
)
ADD_SPEND = INSERT_SPEND.on_conflict_do_update(
    constraint="uq_monthly_spend", set_={"amount": MonthlySpend.amount + INSERT_SPEND.excluded.amount}
)


def calculate_line_spend(order: Order, line: OrderLine, currency: str) -> Decimal:
    if order.sent_at is None or order.closed_at is not None:
        return line.received_net
    outstanding = calculate_outstanding_quantity(
        line.quantity, line.received_qty, sold_by_weight=line.sold_by_weight
    )
    return line.received_net + calculate_line_net(outstanding, line.unit_price, currency)


def update_spend(context: TenantContext, order: Order) -> None:
    """Recalculate `order`'s spend. Call it after sending, receiving, closing or moving the delivery date."""
    differences: dict[tuple[date, UUID | None, UUID | None], Decimal] = defaultdict(Decimal)
    for line in order.lines:
        if order.spend_date:
            differences[order.spend_date.replace(day=1), line.category_id, line.article_id] -= line.spend
        line.spend = calculate_line_spend(order, line, context.organisation.currency)
        differences[order.delivery_date.replace(day=1), line.category_id, line.article_id] += line.spend
    order.spend = sum((line.spend for line in order.lines), Decimal(0))
    order.spend_date = order.delivery_date

    rows = [(*key, amount) for key, amount in differences.items() if amount]
    if rows:
        order_values = {name: getattr(order, name) for name in ORDER_COLUMNS}
        line_values = dict(zip(LINE_COLUMNS, map(list, zip(*rows, strict=True)), strict=True))
        context.session.connection().execute(ADD_SPEND, order_values | line_values)
