"""Searches closed orders, including those that are no longer replicated."""

from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import select, tuple_

from purser.core.pagination import Page, PageQuery, decode_cursor, encode_cursor
from purser.core.schemas import CalendarDate, ShortText
from purser.core.search import match_search_text
from purser.orders.documents import build_order_document, build_order_filter
from purser.orders.models import Order
from purser.orders.schemas import OrderDocument, OrderStatus
from purser.organisations.context import MemberContext

SORT_KEY: TypeAdapter[tuple[datetime | None, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])


class ArchiveQuery(PageQuery):
    search: ShortText = ""
    status: OrderStatus | None = None
    supplier_id: UUID | None = None
    delivered_from: CalendarDate | None = None
    delivered_to: CalendarDate | None = None
    closed_before: AwareDatetime | None = None


def search_archive(context: MemberContext, query: ArchiveQuery) -> Page[OrderDocument]:
    statement = (
        select(Order)
        .where(Order.org_id == context.org_id, Order.closed_at.is_not(None), build_order_filter(context))
        .where(match_search_text(Order.search_text, query.search))
        .order_by(Order.closed_at.desc(), Order.id.desc())
        .limit(query.limit + 1)
    )
    if query.status:
        statement = statement.where(Order.status == query.status)
    if query.supplier_id:
        statement = statement.where(Order.supplier_id == query.supplier_id)
    if query.delivered_from:
        statement = statement.where(Order.delivery_date >= query.delivered_from)
    if query.delivered_to:
        statement = statement.where(Order.delivery_date <= query.delivered_to)
    if query.closed_before:
        statement = statement.where(Order.closed_at < query.closed_before)
    if query.cursor:
        statement = statement.where(tuple_(Order.closed_at, Order.id) < decode_cursor(SORT_KEY, query.cursor))

    rows = context.session.scalars(statement).all()
    orders = rows[: query.limit]
    return Page(
        items=[build_order_document(context, order) for order in orders],
        next_cursor=encode_cursor(SORT_KEY, (orders[-1].closed_at, orders[-1].id))
        if rows[query.limit :]
        else None,
    )
