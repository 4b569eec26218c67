from sqlalchemy import case, func, select

from purser.core.money import get_decimal_places
from purser.orders.models import Order, OrderLine
from purser.organisations.context import MemberContext
from purser.reports import schemas
from purser.reports.filters import TransactionSelect, build_document_conditions, build_line_conditions


def select_order_transactions(context: MemberContext, filters: schemas.ReportFilter) -> TransactionSelect:
    """With a category or article filter, an order's amounts are those of its matching lines."""
    statement = select(
        Order.id,
        Order.delivery_date.label("date"),
        Order.number,
        Order.supplier_name.label("title"),
        # A closed remainder keeps its stored status, which would read as still open.
        case(((Order.status == "sent") & Order.closed_at.is_not(None), "closed"), else_=Order.status).label(
            "status"
        ),
        Order.cost_centre_id,
        Order.location_id,
    ).where(
        Order.delivery_date.between(filters.start_date, filters.end_date),
        *build_document_conditions(context, Order, filters),
    )
    if not filters.has_line_filter:
        return statement.add_columns(Order.spend.label("amount"), Order.net)
    line_net = func.round(
        OrderLine.quantity * OrderLine.unit_price, get_decimal_places(context.organisation.currency)
    )
    return (
        statement.add_columns(func.sum(OrderLine.spend).label("amount"), func.sum(line_net).label("net"))
        .join_from(Order, OrderLine)
        .where(*build_line_conditions(OrderLine, filters))
        .group_by(Order.id)
    )
