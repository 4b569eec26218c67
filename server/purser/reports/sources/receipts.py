from typing import Any

from sqlalchemy import case, func, select

from purser.organisations.context import MemberContext
from purser.receipts.models import GoodsReceipt, GoodsReceiptLine
from purser.reports.filters import TransactionSelect, build_document_conditions, build_line_conditions
from purser.reports.schemas import ReportFilter


def select_receipt_transactions(context: MemberContext, filters: ReportFilter) -> TransactionSelect:
    """A reversed receipt is listed with amount 0. A line filter narrows the amounts to matching lines."""
    net: Any = func.sum(GoodsReceiptLine.net) if filters.has_line_filter else GoodsReceipt.net
    statement = select(
        GoodsReceipt.id,
        GoodsReceipt.received_date.label("date"),
        GoodsReceipt.number,
        GoodsReceipt.supplier_name.label("title"),
        GoodsReceipt.status,
        GoodsReceipt.cost_centre_id,
        GoodsReceipt.location_id,
        case((GoodsReceipt.status == "posted", net), else_=0).label("amount"),
        net.label("net"),
    ).where(
        GoodsReceipt.received_date.between(filters.start_date, filters.end_date),
        *build_document_conditions(context, GoodsReceipt, filters),
    )
    if not filters.has_line_filter:
        return statement
    return (
        statement.join_from(GoodsReceipt, GoodsReceiptLine)
        .where(*build_line_conditions(GoodsReceiptLine, filters))
        .group_by(GoodsReceipt.id)
    )
