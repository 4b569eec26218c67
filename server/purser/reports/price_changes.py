"""Price changes of the articles that the hotel buys."""

from datetime import timedelta

from sqlalchemy import func, select

from purser.catalogue.models import Article, Price, Supplier
from purser.catalogue.prices import select_price_on
from purser.orders.models import MonthlySpend
from purser.organisations.context import MemberContext
from purser.organisations.models import STAFF_ROLES
from purser.reports import schemas
from purser.reports.filters import build_document_conditions, build_line_conditions

MAX_CHANGE_COUNT = 100
PURCHASE_LOOKBACK = timedelta(days=120)


def build_price_change_report(
    context: MemberContext, filters: schemas.ReportFilter
) -> schemas.PriceChangeReport:
    """Covers the articles ordered during the period or in the months before it."""
    context.require_role(*STAFF_ROLES)
    ordered_article_ids = select(MonthlySpend.article_id).where(
        MonthlySpend.month.between(filters.start_date - PURCHASE_LOOKBACK, filters.end_date),
        *build_document_conditions(context, MonthlySpend, filters),
        *build_line_conditions(MonthlySpend, filters),
    )
    changes = (
        select(
            Article.id.label("article_id"),
            Article.name,
            Article.pack_label,
            Supplier.name.label("supplier_name"),
            Price.valid_from.label("date"),
            select_price_on(Price.valid_from - 1).label("previous_price"),
            select_price_on(Price.valid_from).label("unit_price"),
        )
        .join_from(Price, Article)
        .join(Supplier)
        .where(
            Article.id.in_(ordered_article_ids),
            Price.valid_from.between(filters.start_date, filters.end_date),
        )
        .distinct()
        .subquery()
    )
    rows = context.session.execute(
        select(changes, func.count().over().label("change_count"))
        .where(changes.c.previous_price != changes.c.unit_price)
        .order_by(
            func.abs(changes.c.unit_price / func.nullif(changes.c.previous_price, 0) - 1).desc(),
            changes.c.name,
        )
        .limit(MAX_CHANGE_COUNT)
    ).all()
    return schemas.PriceChangeReport(
        count=rows[0].change_count if rows else 0,
        changes=[schemas.PriceChange.model_validate(row) for row in rows],
    )
