"""Keeps spend current: the net value received plus the open remainder of sent orders, by delivery date."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Integer, Numeric, Select, Uuid, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert

from purser.core.money import calculate_line_net, get_decimal_places
from purser.orders.models import MonthlySpend, Order, OrderLine
from purser.orders.rules import calculate_outstanding_quantity
from purser.organisations.context import TenantContext

ORDER_COLUMNS = ("org_id", "location_id", "cost_centre_id", "supplier_id")
LINE_COLUMNS: dict[str, Any] = {"month": Date, "category_id": Uuid, "article_id": Uuid, "amount": Numeric}


def build_spend_upsert(amounts: Select[*tuple[Any, ...]]) -> Insert:
    """Add `amounts`, which selects the `LINE_COLUMNS`, under the bound `ORDER_COLUMNS`."""
    order_values = (bindparam(f"order_{name}", type_=Uuid) for name in ORDER_COLUMNS)
    statement = insert(MonthlySpend).from_select(
        [*LINE_COLUMNS, *ORDER_COLUMNS], amounts.add_columns(*order_values)
    )
    return statement.on_conflict_do_update(
        constraint="uq_monthly_spend", set_={"amount": MonthlySpend.amount + statement.excluded.amount}
    )


ADD_SPEND = build_spend_upsert(
    select(
        *(
            func.unnest(bindparam(name, type_=ARRAY(column_type)))
            for name, column_type in LINE_COLUMNS.items()
        )
    )
)
# PostgreSQL rounds half up too, so this equals `calculate_line_net`.
BOOKED_LINES = (
    update(OrderLine)
    .where(OrderLine.order_id == bindparam("sent_order_id"))
    .values(spend=func.round(OrderLine.quantity * OrderLine.unit_price, bindparam("places", type_=Integer)))
    .returning(OrderLine.category_id, OrderLine.article_id, OrderLine.spend)
    .cte()
)
BOOK_INITIAL_SPEND = build_spend_upsert(
    select(
        bindparam("spend_month", type_=Date),
        BOOKED_LINES.c.category_id,
        BOOKED_LINES.c.article_id,
        func.sum(BOOKED_LINES.c.spend),
    )
    .where(BOOKED_LINES.c.spend != 0)
    .group_by(BOOKED_LINES.c.category_id, BOOKED_LINES.c.article_id)
)


def get_order_parameters(order: Order) -> dict[str, Any]:
    return {f"order_{name}": getattr(order, name) for name in ORDER_COLUMNS}


def book_initial_spend(context: TenantContext, order: Order) -> None:
    """Book the whole net value, since nothing is received yet. Updates the lines without loading them."""
    order.spend = order.net
    order.spend_date = order.delivery_date
    parameters = get_order_parameters(order) | {
        "sent_order_id": order.id,
        "spend_month": order.delivery_date.replace(day=1),
        "places": get_decimal_places(context.organisation.currency),
    }
    context.session.connection().execute(BOOK_INITIAL_SPEND, parameters)


def calculate_line_spend(order: Order, line: OrderLine, currency: str) -> Decimal:
    if order.sent_at is None or order.closed_at is not None:
        return line.received_net
    outstanding = calculate_outstanding_quantity(
        line.quantity, line.received_qty, sold_by_weight=line.sold_by_weight
    )
    return line.received_net + calculate_line_net(outstanding, line.unit_price, currency)


def update_spend(context: TenantContext, order: Order) -> None:
    """Recalculate `order`'s spend. Call it after sending, receiving, closing or moving the delivery date."""
    if order.spend_date is None:
        book_initial_spend(context, order)
        return
    differences: dict[tuple[date, UUID | None, UUID | None], Decimal] = defaultdict(Decimal)
    for line in order.lines:
        differences[order.spend_date.replace(day=1), line.category_id, line.article_id] -= line.spend
        line.spend = calculate_line_spend(order, line, context.organisation.currency)
        differences[order.delivery_date.replace(day=1), line.category_id, line.article_id] += line.spend
    order.spend = sum((line.spend for line in order.lines), Decimal(0))
    order.spend_date = order.delivery_date

    rows = [(*key, amount) for key, amount in differences.items() if amount]
    if rows:
        line_values = dict(zip(LINE_COLUMNS, map(list, zip(*rows, strict=True)), strict=True))
        context.session.connection().execute(ADD_SPEND, get_order_parameters(order) | line_values)
