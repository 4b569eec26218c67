"""Tenant-scoped access to rows. Another organisation's row is reported as not found."""

from collections.abc import Iterable, Sequence
from typing import Literal, TypeVar
from uuid import UUID

from pydantic.alias_generators import to_camel, to_snake
from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert

from purser.core.database import match_ids
from purser.core.errors import AlreadyExistsError, NotFoundError
from purser.organisations.context import TenantContext
from purser.organisations.errors import RecordInactiveError
from purser.organisations.models import DocumentCounter, ReplicatedRecord, TenantRecord, Tombstone

RecordT = TypeVar("RecordT", bound=TenantRecord)

# The letter before a document number's year. Orders have none.
DocumentSeries = Literal["", "G", "T", "W", "C"]

INSERT_COUNTER = insert(DocumentCounter)
INCREMENT_COUNTER = INSERT_COUNTER.on_conflict_do_update(
    index_elements=["org_id", "prefix"],
    set_={"last_number": DocumentCounter.last_number + INSERT_COUNTER.excluded.last_number},
).returning(DocumentCounter.last_number)


def get_entity_name(model: type[TenantRecord]) -> str:
    return to_camel(to_snake(model.__name__))


def find_record(context: TenantContext, model: type[RecordT], record_id: UUID) -> RecordT | None:
    record = context.session.get(model, record_id)
    return record if record is not None and record.org_id == context.org_id else None


def get_record(context: TenantContext, model: type[RecordT], record_id: UUID) -> RecordT:
    record = find_record(context, model, record_id)
    if record is None:
        raise NotFoundError(entity=get_entity_name(model), id=str(record_id))
    return record


def get_active_record(context: TenantContext, model: type[RecordT], record_id: UUID) -> RecordT:
    """`get_record` for a `model` that has `name` and `active` columns."""
    record = get_record(context, model, record_id)
    if not record.active:  # type: ignore[attr-defined]
        raise RecordInactiveError(entity=get_entity_name(model), name=record.name)  # type: ignore[attr-defined]
    return record


def get_matching_record(
    context: TenantContext, model: type[RecordT], record_id: UUID, condition: ColumnElement[bool]
) -> RecordT:
    """`get_record` that also reports a row outside `condition`, usually a visibility filter, as not found."""
    statement = select(model).where(model.id == record_id, model.org_id == context.org_id, condition)
    record = context.session.scalar(statement)
    if record is None:
        raise NotFoundError(entity=get_entity_name(model), id=str(record_id))
    return record


def list_records(
    context: TenantContext, model: type[RecordT], *conditions: ColumnElement[bool]
) -> Sequence[RecordT]:
    return context.session.scalars(select(model).where(model.org_id == context.org_id, *conditions)).all()


def get_records_by_id(
    context: TenantContext, model: type[RecordT], record_ids: Iterable[UUID]
) -> dict[UUID, RecordT]:
    """Load all `record_ids` in one query, or raise `NotFoundError` for one that is missing."""
    expected_ids = set(record_ids)
    records = {
        record.id: record for record in list_records(context, model, match_ids(model.id, expected_ids))
    }
    for missing_id in expected_ids - records.keys():
        raise NotFoundError(entity=get_entity_name(model), id=str(missing_id))
    return records


def require_records(context: TenantContext, model: type[TenantRecord], record_ids: Iterable[UUID]) -> None:
    """Raise `NotFoundError` unless all `record_ids` exist. Loads no rows."""
    expected_ids = set(record_ids)
    if not expected_ids:
        return
    statement = select(model.id).where(model.org_id == context.org_id, match_ids(model.id, expected_ids))
    for missing_id in expected_ids.difference(context.session.scalars(statement)):
        raise NotFoundError(entity=get_entity_name(model), id=str(missing_id))


def has_record(context: TenantContext, model: type[TenantRecord], *conditions: ColumnElement[bool]) -> bool:
    return bool(context.session.scalar(select(exists().where(model.org_id == context.org_id, *conditions))))


def require_unused_id(context: TenantContext, model: type[TenantRecord], record_id: UUID) -> None:
    if context.session.get(model, record_id) is not None:
        raise AlreadyExistsError(entity=get_entity_name(model), id=str(record_id))


def add_tombstone(context: TenantContext, record: ReplicatedRecord) -> None:
    """Remove `record` from all replicas. A member who still sees the stamped record receives it again."""
    context.stamp(
        Tombstone(collection=to_camel(record.__tablename__), doc_id=record.id, created_at=context.now)
    )


def delete_record(context: TenantContext, record: ReplicatedRecord) -> None:
    add_tombstone(context, record)
    context.session.delete(record)


def allocate_document_number(context: TenantContext, series: DocumentSeries = "", *, step: int = 1) -> str:
    """Return the next number of `series` in the current year, such as `2027-0142` or `T2027-0007`."""
    prefix = f"{series}{context.today.year}"
    parameters = {"org_id": context.org_id, "prefix": prefix, "last_number": step}
    return f"{prefix}-{context.session.connection().execute(INCREMENT_COUNTER, parameters).scalar_one():04d}"
