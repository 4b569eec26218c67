"""Spend over time, by dimension and against budgets."""

from dataclasses import replace
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select

from purser.catalogue.models import Article, Category, Supplier
from purser.core.database import match_ids
from purser.core.money import round_money
from purser.orders.models import MonthlySpend, Order, OrderLine
from purser.organisations.context import MemberContext
from purser.organisations.models import STAFF_ROLES, CostCentre
from purser.organisations.records import list_records
from purser.reports import schemas
from purser.reports.filters import build_document_conditions, build_line_conditions
from purser.reports.periods import ONE_DAY, DateRange, get_month_end, is_whole_month, split_period
from purser.reports.sources.orders import select_order_transactions

MAX_BREAKDOWN_ROW_COUNT = 100

# Per dimension: the column that groups spend, and the model that names its values.
DIMENSIONS: dict[schemas.Dimension, tuple[str, Any]] = {
    "supplier": ("supplier_id", Supplier),
    "costCentre": ("cost_centre_id", CostCentre),
    "category": ("category_id", Category),
    "article": ("article_id", Article),
}
LINE_COLUMNS = ("category_id", "article_id")


def select_monthly_sums(
    context: MemberContext, filters: schemas.ReportFilter, months: list[DateRange], group_column: str
) -> Select[Any, Decimal]:
    key = getattr(MonthlySpend, "month" if group_column == "delivery_date" else group_column)
    return (
        select(key, func.sum(MonthlySpend.amount))
        .where(MonthlySpend.month.between(months[0][0], months[-1][0]))
        .where(
            *build_document_conditions(context, MonthlySpend, filters),
            *build_line_conditions(MonthlySpend, filters),
        )
        .group_by(key)
    )


def select_daily_sums(
    context: MemberContext, filters: schemas.ReportFilter, date_range: DateRange, group_column: str
) -> Select[Any, Decimal]:
    key = getattr(OrderLine if group_column in LINE_COLUMNS else Order, group_column)
    conditions: list[ColumnElement[bool]] = [
        Order.delivery_date.between(*date_range),
        *build_document_conditions(context, Order, filters),
    ]
    if group_column not in LINE_COLUMNS and not filters.has_line_filter:
        return select(key, func.sum(Order.spend)).where(*conditions).group_by(key)
    return (
        select(key, func.sum(OrderLine.spend))
        .join_from(Order, OrderLine)
        .where(*conditions, *build_line_conditions(OrderLine, filters))
        .group_by(key)
    )


def sum_spend(
    context: MemberContext,
    filters: schemas.ReportFilter,
    date_range: DateRange,
    group_column: str,
    *,
    by_day: bool = False,
) -> dict[Any, Decimal]:
    """Sum by `group_column`. Unless `by_day`, whole months come from `MonthlySpend`, dated day 1."""
    ranges = split_period(*date_range, "month")
    months = [] if by_day else [month for month in ranges if is_whole_month(month)]
    partial_ranges = [part for part in ranges if part not in months] if months else [date_range]
    statements = [select_daily_sums(context, filters, part, group_column) for part in partial_ranges]
    if months:
        statements.append(select_monthly_sums(context, filters, months, group_column))
    sums: dict[Any, Decimal] = {}
    for statement in statements:
        for key, amount in context.session.execute(statement):
            sums[key] = sums.get(key, Decimal(0)) + amount
    return sums


def add_amounts(context: MemberContext, amounts: Any) -> Decimal:
    return round_money(sum(amounts, Decimal(0)), context.organisation.currency)


def calculate_total(context: MemberContext, filters: schemas.ReportFilter, date_range: DateRange) -> Decimal:
    return add_amounts(context, sum_spend(context, filters, date_range, "org_id").values())


def compare_periods(
    context: MemberContext, query: schemas.SpendQuery, total: Decimal
) -> schemas.SpendComparison:
    previous_end_date = query.start_date - ONE_DAY
    is_partial = query.start_date <= context.today < query.end_date
    if is_partial:
        total -= calculate_total(context, query, (context.today + ONE_DAY, query.end_date))
        previous_end_date = min(
            previous_end_date, query.previous_start_date + (context.today - query.start_date)
        )
    previous_amount = calculate_total(context, query, (query.previous_start_date, previous_end_date))
    return schemas.SpendComparison(amount=total, previous_amount=previous_amount, is_partial=is_partial)


def build_spend_report(context: MemberContext, query: schemas.SpendQuery) -> schemas.SpendReport:
    context.require_role(*STAFF_ROLES)
    period = (query.start_date, query.end_date)
    sums: dict[date, Decimal] = sum_spend(
        context, query, period, "delivery_date", by_day=query.interval != "month"
    )
    buckets = [
        schemas.SpendBucket(
            start_date=start_date,
            end_date=end_date,
            amount=add_amounts(
                context, (amount for day, amount in sums.items() if start_date <= day <= end_date)
            ),
        )
        for start_date, end_date in split_period(*period, query.interval)
    ]
    total = add_amounts(context, sums.values())
    pending_orders = select_order_transactions(context, query).where(Order.status == "pending").subquery()
    pending_count, pending_net = context.session.execute(
        select(func.count(), func.sum(pending_orders.c.net))
    ).one()
    return schemas.SpendReport(
        total=total,
        buckets=buckets,
        comparison=compare_periods(context, query, total),
        pending_net=add_amounts(context, [pending_net or 0]),
        pending_count=pending_count,
    )


def build_breakdown(context: MemberContext, query: schemas.BreakdownQuery) -> schemas.Breakdown:
    context.require_role(*STAFF_ROLES)
    group_column, model = DIMENSIONS[query.dimension]
    sums: dict[UUID | None, Decimal] = sum_spend(
        context, query, (query.start_date, query.end_date), group_column
    )
    largest_ids = sorted((key for key in sums if sums[key]), key=lambda key: -sums[key])[
        :MAX_BREAKDOWN_ROW_COUNT
    ]
    name_rows = context.session.execute(
        select(model.id, model.name).where(match_ids(model.id, filter(None, largest_ids)))
    )
    names = {row.id: row.name for row in name_rows}
    total = add_amounts(context, sums.values())
    return schemas.Breakdown(
        total=total,
        rows=[schemas.BreakdownRow(id=key, name=names.get(key), amount=sums[key]) for key in largest_ids],
        other_amount=total - add_amounts(context, (sums[key] for key in largest_ids)),
    )


def count_months(period: schemas.Period) -> Decimal:
    """The period's length in months, where a part of a month counts by its days."""
    months = split_period(period.start_date, period.end_date, "month")
    return sum(
        (Decimal((end - start).days + 1) / get_month_end(start).day for start, end in months), Decimal(0)
    )


def list_budgets(context: MemberContext, period: schemas.Period) -> list[schemas.BudgetRow]:
    """A budget belongs to the whole cost centre, so its spend covers all locations, not only the member's."""
    context.require_role("approver", "admin")
    filters = schemas.ReportFilter(start_date=period.start_date, end_date=period.end_date)
    all_locations = replace(context, sees_all_locations=True)
    sums = sum_spend(all_locations, filters, (period.start_date, period.end_date), "cost_centre_id")
    month_count = count_months(period)
    return [
        schemas.BudgetRow(
            cost_centre_id=centre.id,
            name=centre.name,
            budget=None
            if centre.monthly_budget is None
            else add_amounts(context, [centre.monthly_budget * month_count]),
            spend=add_amounts(context, [sums.get(centre.id, 0)]),
        )
        for centre in sorted(list_records(context, CostCentre), key=lambda centre: centre.name)
        if centre.active or sums.get(centre.id)
    ]
