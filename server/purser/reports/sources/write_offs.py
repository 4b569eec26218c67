from sqlalchemy import Uuid, cast, func, null, select

from purser.organisations.context import MemberContext
from purser.reports.filters import TransactionSelect, build_line_conditions, match_reference
from purser.reports.schemas import ReportFilter
from purser.stock.models import WriteOff, WriteOffLine


def select_write_off_transactions(context: MemberContext, filters: ReportFilter) -> TransactionSelect | None:
    """A write-off has neither a supplier nor a cost centre. Its status is its reason."""
    if filters.supplier_id or filters.cost_centre_id:
        return None
    value = func.sum(WriteOffLine.value) if filters.has_line_filter else WriteOff.value
    statement = select(
        WriteOff.id,
        WriteOff.document_date.label("date"),
        WriteOff.number,
        WriteOff.location_name.label("title"),
        WriteOff.reason.label("status"),
        cast(null(), Uuid).label("cost_centre_id"),
        WriteOff.location_id,
        value.label("amount"),
        value.label("net"),
    ).where(
        WriteOff.org_id == context.org_id,
        WriteOff.document_date.between(filters.start_date, filters.end_date),
        context.build_location_filter(WriteOff.location_id),
        *match_reference(WriteOff.location_id, filters.location_id),
    )
    if not filters.has_line_filter:
        return statement
    return (
        statement.join_from(WriteOff, WriteOffLine)
        .where(*build_line_conditions(WriteOffLine, filters))
        .group_by(WriteOff.id)
    )
