# STUB
from purser.organisations.context import MemberContext
from purser.reports.filters import TransactionSelect
from purser.reports.schemas import ReportFilter


def select_invoice_transactions(_context: MemberContext, _filters: ReportFilter) -> TransactionSelect | None:
    return None
