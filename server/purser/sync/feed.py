"""The change feed.

A pass delivers every visible document with `since < sync_version <= upper`, collection by collection, in
bounded pages. A document that changes during the pass gets a version above `upper`, and the next pass has it.
"""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter
from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, Row, bindparam, exists, func, or_, select, tuple_

from purser.catalogue.models import Article
from purser.catalogue.resources import ARTICLES
from purser.core.pagination import decode_cursor, encode_cursor
from purser.organisations.context import MemberContext
from purser.organisations.models import Tombstone
from purser.organisations.replication import Collection
from purser.sync.registry import COLLECTIONS
from purser.sync.schemas import SyncDocuments, SyncPage, TombstoneDocument

RETENTION_PERIOD = timedelta(days=90)
# A pass may start at the beginning of one cursor's lifetime, and the next pass end with the next cursor's.
# Both together must fit into the retention period, or the phone would miss tombstones and closed documents.
CURSOR_LIFETIME = timedelta(days=44)

Version = Annotated[int, Field(ge=0, lt=2**63)]


@dataclass(frozen=True)
class FeedPosition:
    # Membership, permission epoch, database generation and set of collections. A mismatch resets the replica.
    scope: str
    expires_on: date = date.min
    since: Version = 0
    # The remaining fields are set only inside a pass.
    upper: Version | None = None
    source_index: Annotated[int, Field(ge=0)] = 0
    last_key: tuple[Version, UUID] | None = None


POSITION = TypeAdapter(FeedPosition)


def build_tombstone_filter(context: MemberContext) -> ColumnElement[bool]:
    names = [collection.name for collection in COLLECTIONS if context.member.has_role(*collection.roles)]
    return Tombstone.collection.in_(names)


TOMBSTONES = Collection(
    model=Tombstone, document_type=TombstoneDocument, build_visibility_filter=build_tombstone_filter
)
SOURCES = [TOMBSTONES, *COLLECTIONS]

# One query tells which sources changed, so that a small pass does not query each.
SELECT_CHANGED_FLAGS = select(
    *(
        exists().where(
            source.model.org_id == bindparam("org_id"), source.model.sync_version > bindparam("since")
        )
        for source in SOURCES
    )
)


def build_scope(context: MemberContext) -> str:
    return f"{context.member.id}/{context.member.permission_epoch}/{context.generation}/{len(SOURCES)}"


def build_position(context: MemberContext, since: int) -> FeedPosition:
    return FeedPosition(build_scope(context), context.today + CURSOR_LIFETIME, since)


def resume_position(context: MemberContext, cursor: str | None) -> FeedPosition | None:
    """Return the position in `cursor`, or None if the replica that it belongs to is not valid any more."""
    if not cursor:
        return None
    position = decode_cursor(POSITION, cursor)
    is_ahead_of_database = max(position.since, position.upper or 0) > context.sync_version
    is_valid = position.scope == build_scope(context) and position.expires_on >= context.today
    return position if is_valid and not is_ahead_of_database else None


def list_changed_source_indexes(context: MemberContext, position: FeedPosition) -> list[int]:
    if position.since == context.sync_version:
        return []
    parameters = {"org_id": context.org_id, "since": position.since}
    changed_flags = context.session.connection().execute(SELECT_CHANGED_FLAGS, parameters).one()
    return [
        index
        for index, source in enumerate(SOURCES)
        if index >= position.source_index and changed_flags[index] and context.member.has_role(*source.roles)
    ]


def query_keys(
    context: MemberContext, source: Collection, position: FeedPosition, limit: int
) -> Sequence[Row[int, UUID]]:
    """Return `(sync_version, id)` of the next documents of `source` in this pass."""
    model = source.model
    statement = select(model.sync_version, model.id).where(
        model.org_id == context.org_id,
        model.sync_version > position.since,
        model.sync_version <= position.upper,
        source.build_visibility_filter(context),
    )
    if (closed_at := source.closed_at_column) is not None:
        statement = statement.where(or_(closed_at.is_(None), closed_at > context.now - RETENTION_PERIOD))
    # The phone shards by id, so a first pass in id order writes each shard about once.
    if position.since == 0:
        statement = statement.order_by(model.id)
        if position.last_key:
            statement = statement.where(model.id > position.last_key[1])
    else:
        statement = statement.order_by(model.sync_version, model.id)
        if position.last_key:
            statement = statement.where(tuple_(model.sync_version, model.id) > position.last_key)
    return context.session.connection().execute(statement.limit(limit)).all()


def read_documents(context: MemberContext, position: FeedPosition) -> tuple[dict[str, Any], FeedPosition]:
    """Return one page of documents by collection name, and the position after it."""
    documents: dict[str, Any] = {}
    free_share = 1.0
    for index in list_changed_source_indexes(context, position):
        source = SOURCES[index]
        if index != position.source_index:
            position = replace(position, source_index=index, last_key=None)
        limit = max(1, int(source.page_size * free_share))
        keys = query_keys(context, source, position, limit)
        if keys:
            documents[to_snake(source.name)] = source.load_documents(context, [row_id for _, row_id in keys])
        if len(keys) == limit:
            return documents, replace(position, last_key=(keys[-1].sync_version, keys[-1].id))
        free_share -= len(keys) / source.page_size
    return documents, build_position(context, since=position.upper or 0)


def count_articles(context: MemberContext) -> int:
    if not context.member.has_role(*ARTICLES.roles):
        return 0
    return context.session.execute(select(func.count()).where(Article.org_id == context.org_id)).scalar_one()


def read_page(context: MemberContext, cursor: str | None) -> SyncPage:
    resumed_position = resume_position(context, cursor)
    position = resumed_position or build_position(context, since=0)
    if position.upper is None:
        position = replace(position, upper=context.sync_version)
    documents, next_position = read_documents(context, position)
    return SyncPage.model_construct(
        cursor=encode_cursor(POSITION, next_position),
        has_more=next_position.since < context.sync_version,
        reset=resumed_position is None,
        sync_version=next_position.since,
        server_time=context.now,
        article_count=None if resumed_position else count_articles(context),
        tombstones=documents.pop("tombstones", []),
        documents=SyncDocuments.model_construct(**documents),
    )
