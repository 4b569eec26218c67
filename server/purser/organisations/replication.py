"""What a feature declares in its `resources.py`. The `sync` package derives the feed, the change queue's
endpoint and the REST routes from these declarations."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, SQLColumnExpression, true

from purser.core.database import match_ids
from purser.core.schemas import RequestModel
from purser.organisations.context import MemberContext, WriteContext
from purser.organisations.models import STAFF_ROLES, ReplicatedRecord, Role
from purser.organisations.records import list_records

ALL_ROLES: tuple[Role, ...] = (*STAFF_ROLES, "supplier")

Operation = Literal["create", "update", "delete"]


@dataclass(frozen=True, kw_only=True)
class Collection:
    """One kind of document: who sees it and how it is serialised."""

    model: type[ReplicatedRecord]
    document_type: Any
    roles: tuple[Role, ...] = STAFF_ROLES
    # Narrows the organisation's rows to those that the member sees.
    build_visibility_filter: Callable[[MemberContext], ColumnElement[bool]] = lambda _context: true()
    # Serialises one row for the member. The default reads `document_type` from the row's attributes.
    build_document: Callable[[MemberContext, Any], Any] | None = None
    # Replaces loading ORM rows, for a large collection.
    query_documents: Callable[[MemberContext, Sequence[UUID]], Sequence[Any]] | None = None
    # A document stops being replicated 90 days after this time.
    closed_at_column: SQLColumnExpression[datetime | None] | None = None
    # The most documents in one page of the feed.
    page_size: int = 2000

    @property
    def name(self) -> str:
        return to_camel(self.model.__tablename__)

    def load_documents(self, context: MemberContext, ids: Sequence[UUID]) -> Sequence[Any]:
        """Return the documents of `ids`, ordered by id. The caller has checked their visibility."""
        if self.query_documents:
            return self.query_documents(context, ids)
        records = sorted(list_records(context, self.model, match_ids(self.model.id, ids)), key=lambda r: r.id)
        if self.build_document:
            return [self.build_document(context, record) for record in records]
        return [self.document_type.model_validate(record) for record in records]


@dataclass(frozen=True)
class ChangeType:
    """One kind of write. `apply(context, doc_id, payload)` is a service function; a delete has no payload.

    It returns the root row of the document that it changed, or None.
    """

    entity: str
    op: Operation
    payload_type: type[RequestModel] | None
    apply: Callable[..., ReplicatedRecord | None]
    # The collection of the returned row, whose document the REST route answers with.
    collection: Collection | None = None

    def run(
        self, context: WriteContext, doc_id: UUID, payload: RequestModel | None
    ) -> ReplicatedRecord | None:
        record = self.apply(context, doc_id, payload) if self.payload_type else self.apply(context, doc_id)
        context.session.flush()
        return record
