"""Parts that the stock reports share."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, SQLColumnExpression, Subquery, literal, select, tuple_

from purser.catalogue.models import Article
from purser.core.pagination import decode_cursor, encode_cursor
from purser.organisations.context import MemberContext
from purser.stock_reports.schemas import LinePageQuery

SORT_KEY: TypeAdapter[tuple[Decimal, UUID, UUID, str]] = TypeAdapter(tuple[Decimal, UUID, UUID, str])

ARTICLE_COLUMNS = (
    Article.name,
    Article.sku,
    Article.category_id,
    Article.image_url,
    Article.unit,
    Article.pack_size,
    Article.pack_label,
    Article.pieces_per_pack,
    Article.sold_by_weight,
)


def require_report_role(context: MemberContext) -> None:
    context.require_role("storekeeper", "approver", "admin")


def get_day_start(context: MemberContext, day: date) -> datetime:
    return datetime.combine(day, time(), ZoneInfo(context.organisation.time_zone))


def get_next_day_start(context: MemberContext, day: date) -> datetime:
    return get_day_start(context, day + timedelta(days=1))


def build_location_conditions(
    context: MemberContext, column: SQLColumnExpression[UUID], location_id: UUID | None
) -> list[ColumnElement[bool]]:
    conditions = [context.build_location_filter(column)]
    return [*conditions, column == location_id] if location_id else conditions


def load_line_page(
    context: MemberContext, lines: Subquery, rank: SQLColumnExpression[Decimal], query: LinePageQuery
) -> tuple[Sequence[Row[Any]], str | None]:
    """Return one page of `lines` by descending `rank`, with their articles' fields, and the next cursor.

    `lines` is unique by `article_id`, `location_id` and, if it has that column, `kind`.
    """
    sort_key = (rank, lines.c.article_id, lines.c.location_id, lines.c.get("kind", literal("")))
    statement = select(lines, *(column.label(f"key_{index}") for index, column in enumerate(sort_key)))
    if query.cursor:
        statement = statement.where(tuple_(*sort_key) < decode_cursor(SORT_KEY, query.cursor))
    key_names = [f"key_{index}" for index in range(len(sort_key))]
    page = (
        statement.order_by(*(statement.selected_columns[name].desc() for name in key_names))
        .limit(query.limit + 1)
        .subquery()
    )
    rows = context.session.execute(
        select(page, *ARTICLE_COLUMNS)
        .join(Article, Article.id == page.c.article_id)
        .order_by(*(page.c[name].desc() for name in key_names))
    ).all()
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    last_key = (last_row.key_0, last_row.key_1, last_row.key_2, last_row.key_3)
    return rows[: query.limit], encode_cursor(SORT_KEY, last_key)
