from sqlalchemy import Date, cast, func, null, select
from sqlalchemy.types import Uuid

from purser.catalogue.models import Article
from purser.counts.documents import READER_ROLES, build_count_filter
from purser.counts.models import InventoryCount
from purser.organisations.context import MemberContext
from purser.reports.filters import TransactionSelect, match_reference
from purser.reports.schemas import ReportFilter
from purser.stock.models import StockMovement


def select_count_transactions(context: MemberContext, filters: ReportFilter) -> TransactionSelect | None:
    """Signed counts, on the day of submission. The amount is the variance, corrected for late movements."""
    if filters.cost_centre_id or not context.member.has_role(*READER_ROLES):
        return None
    day = cast(func.timezone(context.organisation.time_zone, InventoryCount.submitted_at), Date)
    variance_value = func.sum(StockMovement.value)
    statement = (
        select(
            InventoryCount.id,
            day.label("date"),
            InventoryCount.number,
            InventoryCount.location_name.label("title"),
            InventoryCount.status,
            cast(null(), Uuid).label("cost_centre_id"),
            InventoryCount.location_id,
            variance_value.label("amount"),
            variance_value.label("net"),
        )
        .join(StockMovement, StockMovement.source_id == InventoryCount.id)
        .where(
            InventoryCount.org_id == context.org_id,
            StockMovement.org_id == context.org_id,
            StockMovement.kind.in_(["count", "countCorrection"]),
            day.between(filters.start_date, filters.end_date),
            build_count_filter(context),
            *match_reference(InventoryCount.location_id, filters.location_id),
        )
        .group_by(InventoryCount.id)
    )
    article_conditions = [
        *match_reference(Article.id, filters.article_id),
        *match_reference(Article.category_id, filters.category_id),
        *match_reference(Article.supplier_id, filters.supplier_id),
    ]
    if not article_conditions:
        return statement
    return statement.join(Article, Article.id == StockMovement.article_id).where(*article_conditions)
