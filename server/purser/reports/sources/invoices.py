from typing import Any

from sqlalchemy import ColumnElement, case, func, select

from purser.invoices.models import VOID_STATUSES, Invoice, InvoiceLine
from purser.invoices.resources import INVOICES
from purser.orders.models import Order, OrderLine
from purser.organisations.context import MemberContext
from purser.reports.filters import TransactionSelect, build_line_conditions, match_reference
from purser.reports.schemas import ReportFilter


def select_single_id(array_column: Any) -> ColumnElement[Any]:
    """The only element of `array_column`, or null if it has several."""
    return case((func.cardinality(array_column) == 1, array_column[1]))


def select_invoice_transactions(context: MemberContext, filters: ReportFilter) -> TransactionSelect | None:
    """With a filter on orders or articles, an invoice's amounts are those of its matching lines."""
    if not context.member.has_role(*INVOICES.roles):
        return None
    line_conditions = [
        *match_reference(Order.location_id, filters.location_id),
        *match_reference(Order.cost_centre_id, filters.cost_centre_id),
        *build_line_conditions(OrderLine, filters),
    ]
    net = func.sum(InvoiceLine.net) if line_conditions else Invoice.net
    statement = select(
        Invoice.id,
        Invoice.invoice_date.label("date"),
        Invoice.number,
        Invoice.supplier_name.label("title"),
        Invoice.status,
        select_single_id(Invoice.cost_centre_ids).label("cost_centre_id"),
        select_single_id(Invoice.location_ids).label("location_id"),
        case((Invoice.status.in_(VOID_STATUSES), 0), else_=net).label("amount"),
        net.label("net"),
    ).where(
        Invoice.org_id == context.org_id,
        INVOICES.build_visibility_filter(context),
        Invoice.invoice_date.between(filters.start_date, filters.end_date),
        *match_reference(Invoice.supplier_id, filters.supplier_id),
    )
    if not line_conditions:
        return statement
    return (
        statement.join_from(Invoice, InvoiceLine)
        .join_from(InvoiceLine, OrderLine)
        .join_from(OrderLine, Order)
        .where(InvoiceLine.quantity > 0, *line_conditions)
        .group_by(Invoice.id)
    )
