"""Reports on what is in stock: its value as of a date, and the part of it that does not move."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    SQLColumnExpression,
    Subquery,
    and_,
    func,
    or_,
    select,
)

from purser.catalogue.models import Article
from purser.core.money import get_decimal_places, round_money
from purser.organisations.context import MemberContext
from purser.organisations.models import Location
from purser.stock.models import StockLevel, StockMovement
from purser.stock_reports import schemas
from purser.stock_reports.models import IS_REVALUATION
from purser.stock_reports.queries import (
    build_location_conditions,
    get_next_day_start,
    load_line_page,
    require_report_role,
)


def build_level_conditions(context: MemberContext, query: schemas.HoldingQuery) -> list[ColumnElement[bool]]:
    conditions = [
        StockLevel.org_id == context.org_id,
        *build_location_conditions(context, StockLevel.location_id, query.location_id),
    ]
    if query.category_id is not None:
        category_id = None if query.category_id == "none" else query.category_id
        article_ids = select(Article.id).where(
            Article.org_id == context.org_id, Article.category_id == category_id
        )
        conditions.append(StockLevel.article_id.in_(article_ids))
    return conditions


def match_level(table: Subquery) -> ColumnElement[bool]:
    return and_(table.c.article_id == StockLevel.article_id, table.c.location_id == StockLevel.location_id)


def select_changes_since(context: MemberContext, start: datetime, query: schemas.HoldingQuery) -> Subquery:
    """The net `quantity` by which each level has changed since `start`."""
    return (
        select(
            StockMovement.article_id,
            StockMovement.location_id,
            func.sum(StockMovement.quantity).label("quantity"),
        )
        .where(
            StockMovement.org_id == context.org_id,
            StockMovement.occurred_at >= start,
            *build_location_conditions(context, StockMovement.location_id, query.location_id),
        )
        .group_by(StockMovement.article_id, StockMovement.location_id)
        .subquery()
    )


def select_past_costs(context: MemberContext, end: datetime, query: schemas.HoldingQuery) -> CTE:
    """The `average_cost` just before `end` of each article that `query` selects.

    That is the average after the last revaluation, in server order, that occurred before `end`, or else that
    of the first movement. Other movements do not qualify: a count is posted when it is signed, so its average
    can include receipts that occurred after it.
    """
    articles = (
        select(StockLevel.article_id).where(*build_level_conditions(context, query)).distinct().subquery()
    )
    costs = (
        select(StockMovement.average_cost)
        .where(StockMovement.article_id == articles.c.article_id, StockMovement.occurred_at < end)
        .limit(1)
    )
    average_cost = func.coalesce(
        costs.where(IS_REVALUATION).order_by(StockMovement.sequence.desc()).scalar_subquery(),
        costs.order_by(StockMovement.sequence).scalar_subquery(),
    )
    # Inlined, the subqueries would run for each level and each use of the column.
    return select(articles.c.article_id, average_cost.label("average_cost")).cte().prefix_with("MATERIALIZED")


def build_line_columns(
    context: MemberContext,
    quantity: SQLColumnExpression[Decimal],
    unit_cost: SQLColumnExpression[Decimal | None],
) -> list[SQLColumnExpression[Any]]:
    decimal_places = get_decimal_places(context.organisation.currency)
    return [
        StockLevel.article_id,
        StockLevel.location_id,
        func.trim_scale(quantity).label("quantity"),
        func.trim_scale(unit_cost).label("unit_cost"),
        func.round(quantity * unit_cost, decimal_places).label("value"),
    ]


def sum_groups(values: Iterable[tuple[UUID | None, Decimal]]) -> list[schemas.HoldingGroup]:
    totals: dict[UUID | None, Decimal] = defaultdict(Decimal)
    for group_id, value in values:
        totals[group_id] += value
    groups = [schemas.HoldingGroup(id=group_id, value=value) for group_id, value in totals.items()]
    return sorted(groups, key=lambda group: (-group.value, str(group.id)))


def summarise_lines(context: MemberContext, lines: Subquery) -> schemas.HoldingSummary:
    cells = context.session.execute(
        select(
            lines.c.location_id,
            Article.category_id,
            func.sum(lines.c.value).label("value"),
            func.count().label("line_count"),
        )
        .join(Article, Article.id == lines.c.article_id)
        .group_by(lines.c.location_id, Article.category_id)
    ).all()
    return schemas.HoldingSummary(
        value=round_money(sum((cell.value for cell in cells), Decimal(0)), context.organisation.currency),
        line_count=sum(cell.line_count for cell in cells),
        by_location=sum_groups((cell.location_id, cell.value) for cell in cells),
        by_category=sum_groups((cell.category_id, cell.value) for cell in cells),
    )


def build_holding_report(
    context: MemberContext, lines: Subquery, query: schemas.HoldingQuery
) -> schemas.HoldingReport:
    rows, next_cursor = load_line_page(context, lines, lines.c.value, query)
    return schemas.HoldingReport(
        items=[schemas.HoldingLine.model_validate(row._asdict()) for row in rows],
        next_cursor=next_cursor,
        summary=None if query.cursor else summarise_lines(context, lines),
    )


def build_value_report(context: MemberContext, query: schemas.StockValueQuery) -> schemas.HoldingReport:
    """Works back from the current levels, so the quantities of a recent date read few movements."""
    require_report_role(context)
    end = get_next_day_start(context, query.date)
    changes, costs = select_changes_since(context, end, query), select_past_costs(context, end, query)
    quantity = StockLevel.quantity - func.coalesce(changes.c.quantity, 0)
    lines = (
        select(*build_line_columns(context, quantity, costs.c.average_cost))
        .outerjoin_from(StockLevel, changes, match_level(changes))
        .join(costs, costs.c.article_id == StockLevel.article_id)
        .where(*build_level_conditions(context, query), quantity != 0)
    )
    return build_holding_report(context, lines.subquery(), query)


def build_slow_mover_report(context: MemberContext, query: schemas.SlowMoverQuery) -> schemas.HoldingReport:
    """Lists the levels that were in stock `idle_day_count` days ago, and from which nothing has left since.

    An outflow is a transfer, a write-off or an outlet's consumption. A store's shortfall is not.
    """
    require_report_role(context)
    start = context.now - timedelta(days=query.idle_day_count)
    changes = select_changes_since(context, start, query)
    outflows = select(StockMovement.occurred_at).where(
        StockMovement.article_id == StockLevel.article_id,
        StockMovement.location_id == StockLevel.location_id,
        StockMovement.quantity < 0,
        or_(
            StockMovement.kind.in_(["transfer", "writeOff"]),
            and_(StockMovement.kind == "count", Location.type == "outlet"),
        ),
    )
    last_outflow_at = outflows.order_by(StockMovement.occurred_at.desc()).limit(1).scalar_subquery()
    lines = (
        select(
            *build_line_columns(context, StockLevel.quantity, StockLevel.average_cost),
            last_outflow_at.label("last_outflow_at"),
        )
        .join_from(StockLevel, Location, Location.id == StockLevel.location_id)
        .outerjoin(changes, match_level(changes))
        .where(
            *build_level_conditions(context, query),
            StockLevel.quantity > 0,
            StockLevel.quantity > func.coalesce(changes.c.quantity, 0),
            ~outflows.where(StockMovement.occurred_at >= start).exists(),
        )
    )
    return build_holding_report(context, lines.subquery(), query)
