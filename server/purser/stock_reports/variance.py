"""The variance of signed counts, derived from their `count` and `countCorrection` movements."""

from decimal import Decimal
from typing import get_args
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, case, exists, func, select
from sqlalchemy.orm import aliased

from purser.core.money import round_money
from purser.core.pagination import Page
from purser.counts.models import InventoryCount
from purser.organisations.context import MemberContext
from purser.organisations.models import Location
from purser.stock.models import StockMovement
from purser.stock_reports import schemas
from purser.stock_reports.queries import (
    build_location_conditions,
    get_day_start,
    get_next_day_start,
    load_line_page,
    require_report_role,
)

VARIANCE_KINDS = get_args(schemas.VarianceKind)


def build_count_conditions(
    context: MemberContext, filters: schemas.VarianceFilter, count_id: UUID | None = None
) -> list[ColumnElement[bool]]:
    conditions = [
        InventoryCount.org_id == context.org_id,
        InventoryCount.status == "approved",
        InventoryCount.submitted_at >= get_day_start(context, filters.start_date),
        InventoryCount.submitted_at < get_next_day_start(context, filters.end_date),
        *build_location_conditions(context, InventoryCount.location_id, filters.location_id),
    ]
    return [*conditions, InventoryCount.id == count_id] if count_id else conditions


def select_count_lines(count_conditions: list[ColumnElement[bool]]) -> Subquery:
    """One row per count and article that had a variance before or after correction, with its `kind`.

    A surplus of an article without earlier movements at the location is opening stock.
    """
    totals = (
        select(
            StockMovement.source_id.label("count_id"),
            StockMovement.article_id,
            StockMovement.location_id,
            func.sum(StockMovement.quantity).label("quantity"),
            func.sum(StockMovement.value).label("value"),
            func.min(StockMovement.occurred_at).label("counted_at"),
            func.bool_or(StockMovement.kind == "countCorrection").label("is_corrected"),
        )
        .join(InventoryCount, InventoryCount.id == StockMovement.source_id)
        .where(*count_conditions, StockMovement.kind.in_(["count", "countCorrection"]))
        .where(StockMovement.quantity != 0)
        .group_by(StockMovement.source_id, StockMovement.article_id, StockMovement.location_id)
        .subquery()
    )
    earlier = aliased(StockMovement)
    has_history = exists().where(
        earlier.article_id == totals.c.article_id,
        earlier.location_id == totals.c.location_id,
        earlier.occurred_at <= totals.c.counted_at,
        earlier.source_id != totals.c.count_id,
    )
    kind = case(
        (totals.c.quantity < 0, case((Location.type == "outlet", "consumption"), else_="shortfall")),
        (has_history, "surplus"),
        else_="opening",
    )
    return select(totals, kind.label("kind")).join(Location, Location.id == totals.c.location_id).subquery()


def build_variance_report(context: MemberContext, filters: schemas.VarianceFilter) -> schemas.VarianceReport:
    """The counts are sorted by date, the newest first."""
    require_report_role(context)
    conditions = build_count_conditions(context, filters)
    lines = select_count_lines(conditions)
    totals = context.session.execute(
        select(
            lines.c.count_id,
            lines.c.kind,
            func.sum(lines.c.value).label("value"),
            func.bool_or(lines.c.is_corrected).label("is_corrected"),
        ).group_by(lines.c.count_id, lines.c.kind)
    ).all()
    values = {(total.count_id, total.kind): total.value for total in totals}
    corrected_count_ids = {total.count_id for total in totals if total.is_corrected}
    zero = round_money(Decimal(0), context.organisation.currency)
    counts = context.session.execute(
        select(
            InventoryCount.id, InventoryCount.number, InventoryCount.location_id, InventoryCount.submitted_at
        )
        .where(*conditions)
        .order_by(InventoryCount.submitted_at.desc(), InventoryCount.number.desc())
    )
    return schemas.VarianceReport(
        counts=[
            schemas.CountVariance(
                id=count.id,
                number=count.number,
                date=context.convert_to_local_time(count.submitted_at).date(),
                location_id=count.location_id,
                is_corrected=count.id in corrected_count_ids,
                **{kind: values.get((count.id, kind), zero) for kind in VARIANCE_KINDS},
            )
            for count in counts
        ]
    )


def list_variance_lines(
    context: MemberContext, query: schemas.VarianceLineQuery
) -> Page[schemas.VarianceLine]:
    """Sums the selected counts by article, location and kind. The largest absolute value comes first."""
    require_report_role(context)
    count_lines = select_count_lines(build_count_conditions(context, query, query.count_id))
    group_columns = (count_lines.c.article_id, count_lines.c.location_id, count_lines.c.kind)
    statement = (
        select(
            *group_columns,
            func.trim_scale(func.sum(count_lines.c.quantity)).label("quantity"),
            func.sum(count_lines.c.value).label("value"),
        )
        .where(count_lines.c.quantity != 0)
        .group_by(*group_columns)
    )
    lines = (statement.where(count_lines.c.kind == query.kind) if query.kind else statement).subquery()
    rows, next_cursor = load_line_page(context, lines, func.abs(lines.c.value), query)
    return Page(
        items=[schemas.VarianceLine.model_validate(row._asdict()) for row in rows], next_cursor=next_cursor
    )
