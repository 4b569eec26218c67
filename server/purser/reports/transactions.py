"""One list of documents of every type, newest first."""

from collections.abc import Callable
from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, literal, select, tuple_, union_all

from purser.core.money import round_money
from purser.core.pagination import decode_cursor, encode_cursor
from purser.organisations.context import MemberContext
from purser.organisations.models import STAFF_ROLES
from purser.reports import schemas
from purser.reports.filters import TransactionSelect
from purser.reports.sources.counts import select_count_transactions
from purser.reports.sources.invoices import select_invoice_transactions
from purser.reports.sources.orders import select_order_transactions
from purser.reports.sources.receipts import select_receipt_transactions
from purser.reports.sources.transfers import select_transfer_transactions
from purser.reports.sources.write_offs import select_write_off_transactions

SORT_KEY = TypeAdapter(tuple[date, UUID])

# Each selects the columns of `Transaction` except `type`, in its order, or returns None if the member or
# the filter excludes the type.
SOURCES: dict[
    schemas.TransactionType, Callable[[MemberContext, schemas.ReportFilter], TransactionSelect | None]
] = {
    "order": select_order_transactions,
    "goodsReceipt": select_receipt_transactions,
    "transfer": select_transfer_transactions,
    "writeOff": select_write_off_transactions,
    "inventoryCount": select_count_transactions,
    "invoice": select_invoice_transactions,
}


def select_page_rows(
    type_name: str, source: TransactionSelect, query: schemas.TransactionQuery
) -> TransactionSelect:
    rows = source.subquery()
    statement = select(literal(type_name).label("type"), rows)
    if query.cursor:
        statement = statement.where(tuple_(rows.c.date, rows.c.id) < decode_cursor(SORT_KEY, query.cursor))
    return statement.order_by(rows.c.date.desc(), rows.c.id.desc()).limit(query.limit + 1)


def calculate_type_total(
    context: MemberContext, type_name: schemas.TransactionType, source: TransactionSelect
) -> schemas.TransactionTotal:
    rows = source.subquery()
    count, amount = context.session.execute(
        select(func.count(), func.coalesce(func.sum(rows.c.amount), 0))
    ).one()
    return schemas.TransactionTotal(
        type=type_name, count=count, amount=round_money(amount, context.organisation.currency)
    )


def list_transactions(context: MemberContext, query: schemas.TransactionQuery) -> schemas.TransactionPage:
    context.require_role(*STAFF_ROLES)
    sources = {
        type_name: source
        for type_name, select_source in SOURCES.items()
        if query.type in (None, type_name) and (source := select_source(context, query)) is not None
    }
    if not sources:
        return schemas.TransactionPage(items=[], next_cursor=None, totals=[])

    merged = union_all(
        *(select_page_rows(name, source, query) for name, source in sources.items())
    ).subquery()
    statement = select(merged).order_by(merged.c.date.desc(), merged.c.id.desc()).limit(query.limit + 1)
    rows = context.session.execute(statement).all()
    items = [schemas.Transaction.model_validate(row) for row in rows[: query.limit]]
    return schemas.TransactionPage(
        items=items,
        next_cursor=encode_cursor(SORT_KEY, (items[-1].date, items[-1].id)) if rows[query.limit :] else None,
        totals=[] if query.cursor else [calculate_type_total(context, *entry) for entry in sources.items()],
    )
