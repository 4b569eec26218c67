"""Set-based queries over a count's lines."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, insert, literal, select, union, update

from purser.catalogue.models import Article
from purser.catalogue.prices import select_price_on
from purser.core.database import match_ids
from purser.counts.models import CountLine, CountTally, InventoryCount
from purser.organisations.context import TenantContext
from purser.stock.models import StockLevel, StockMovement

COST_DECIMALS = 8


def select_stock_at(
    article_id: UUID | SQLColumnExpression[UUID],
    location_id: UUID,
    moment: datetime | SQLColumnExpression[datetime | None],
) -> ColumnElement[Decimal]:
    """The level less the movements after `moment`, which are few. A null `moment` gives the level."""
    level = select(StockLevel.quantity).where(
        StockLevel.article_id == article_id, StockLevel.location_id == location_id
    )
    later_quantity = select(func.sum(StockMovement.quantity)).where(
        StockMovement.article_id == article_id,
        StockMovement.location_id == location_id,
        StockMovement.occurred_at > moment,
    )
    return func.trim_scale(
        func.coalesce(level.scalar_subquery(), 0) - func.coalesce(later_quantity.scalar_subquery(), 0)
    )


def select_unit_cost(context: TenantContext) -> ColumnElement[Decimal]:
    """The cost per piece at which the ledger would move the enclosing query's `Article`."""
    average_cost = select(func.max(StockLevel.average_cost)).where(StockLevel.article_id == Article.id)
    piece_price = func.round(select_price_on(context.today) / Article.pieces_per_pack, COST_DECIMALS)
    return func.trim_scale(func.coalesce(average_cost.scalar_subquery(), piece_price, 0))


def insert_lines(context: TenantContext, count: InventoryCount) -> None:
    """Create a line for each article that is counted, or is kept at the location and in the categories."""
    stocked_ids = (
        select(StockLevel.article_id)
        .join(Article, Article.id == StockLevel.article_id)
        .where(
            StockLevel.org_id == context.org_id,
            StockLevel.location_id == count.location_id,
            Article.active | (StockLevel.quantity != 0),
        )
    )
    if count.category_ids:
        stocked_ids = stocked_ids.where(match_ids(Article.category_id, count.category_ids))
    is_counted = (CountTally.series_id == count.series_id) & CountTally.counted.is_not(None)
    rows = (
        select(
            literal(count.id),
            Article.id,
            select_stock_at(Article.id, count.location_id, CountTally.counted_at),
            CountTally.counted,
            CountTally.counted_at,
            select_unit_cost(context),
        )
        .outerjoin_from(Article, CountTally, (CountTally.article_id == Article.id) & is_counted)
        .where(Article.id.in_(union(stocked_ids, select(CountTally.article_id).where(is_counted))))
    )
    columns = ["count_id", "article_id", "expected", "counted", "counted_at", "unit_cost"]
    context.session.execute(insert(CountLine).from_select(columns, rows))


def recalculate_counted_lines(context: TenantContext, count: InventoryCount) -> Sequence[Any]:
    """Allow for the movements since submission. Return `(article_id, expected, counted, counted_at)` rows."""
    statement = (
        update(CountLine)
        .where(
            CountLine.count_id == count.id, CountLine.counted.is_not(None), Article.id == CountLine.article_id
        )
        .values(
            expected=select_stock_at(CountLine.article_id, count.location_id, CountLine.counted_at),
            unit_cost=select_unit_cost(context),
        )
        .returning(CountLine.article_id, CountLine.expected, CountLine.counted, CountLine.counted_at)
    )
    return context.session.connection().execute(statement).all()
