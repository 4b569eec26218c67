from sqlalchemy import case, func, or_, select

from purser.organisations.context import MemberContext
from purser.reports.filters import TransactionSelect, build_line_conditions, match_reference
from purser.reports.schemas import ReportFilter
from purser.transfers.documents import build_transfer_filter
from purser.transfers.models import Transfer, TransferLine


def select_transfer_transactions(context: MemberContext, filters: ReportFilter) -> TransactionSelect | None:
    """A transfer has no supplier, matches either of its locations, and counts once it is booked."""
    if filters.supplier_id:
        return None
    value = func.sum(TransferLine.value) if filters.has_line_filter else Transfer.value
    statement = select(
        Transfer.id,
        Transfer.document_date.label("date"),
        Transfer.number,
        (Transfer.from_location_name + " → " + Transfer.to_location_name).label("title"),
        Transfer.status,
        Transfer.cost_centre_id,
        Transfer.to_location_id.label("location_id"),
        case((Transfer.status == "booked", value), else_=0).label("amount"),
        value.label("net"),
    ).where(
        Transfer.org_id == context.org_id,
        Transfer.document_date.between(filters.start_date, filters.end_date),
        build_transfer_filter(context),
        *match_reference(Transfer.cost_centre_id, filters.cost_centre_id),
    )
    if location_id := filters.location_id:
        statement = statement.where(
            or_(Transfer.from_location_id == location_id, Transfer.to_location_id == location_id)
        )
    if not filters.has_line_filter:
        return statement
    return (
        statement.join_from(Transfer, TransferLine)
        .where(*build_line_conditions(TransferLine, filters))
        .group_by(Transfer.id)
    )
