"""Who sees counts and tallies, and how a count is serialised."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from purser.core.database import match_ids
from purser.counts.models import CountLine, CountTally, InventoryCount
from purser.counts.schemas import CountLineDocument, InventoryCountDocument
from purser.organisations.context import MemberContext
from purser.organisations.models import Role
from purser.organisations.records import get_matching_record, list_records

READER_ROLES: tuple[Role, ...] = ("storekeeper", "approver", "admin")


def build_count_filter(context: MemberContext) -> ColumnElement[bool]:
    return context.build_location_filter(InventoryCount.location_id)


def build_tally_filter(context: MemberContext) -> ColumnElement[bool]:
    return CountTally.series_id.in_(
        select(InventoryCount.series_id).where(
            InventoryCount.org_id == context.org_id,
            InventoryCount.closed_at.is_(None),
            build_count_filter(context),
        )
    )


def get_visible_count(context: MemberContext, count_id: UUID) -> InventoryCount:
    return get_matching_record(context, InventoryCount, count_id, build_count_filter(context))


def query_count_documents(context: MemberContext, ids: Sequence[UUID]) -> list[InventoryCountDocument]:
    counts = list_records(context, InventoryCount, match_ids(InventoryCount.id, ids))
    lines: dict[UUID, list[CountLineDocument]] = {count.id: [] for count in counts if count.submitted_at}
    if lines:
        statement = select(CountLine).where(match_ids(CountLine.count_id, lines))
        for row in context.session.connection().execute(statement.order_by(CountLine.article_id)):
            lines[row.count_id].append(CountLineDocument.model_validate(row))
    return [
        InventoryCountDocument.model_validate(count).model_copy(update={"lines": lines.get(count.id)})
        for count in sorted(counts, key=lambda count: count.id)
    ]
