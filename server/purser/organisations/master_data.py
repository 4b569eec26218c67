"""Creates and edits master records. Of two concurrent edits, the later by `occurred_at` wins."""

from datetime import datetime, time
from typing import Any, NamedTuple, TypeVar
from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from purser.organisations.context import WriteContext
from purser.organisations.models import EditConflict, MasterRecord
from purser.organisations.records import get_entity_name, require_unused_id
from purser.organisations.schemas import MasterEdit

MasterRecordT = TypeVar("MasterRecordT", bound=MasterRecord)


def write_values(
    context: WriteContext, record: MasterRecord, edit: MasterEdit, values: dict[str, Any]
) -> None:
    for name, value in values.items():
        setattr(record, name, value)
    record.revision = edit.revision or uuid4()
    record.updated_at = context.occurred_at
    record.updated_by_name = context.member.display_name
    context.stamp(record)


def create_master_record(
    context: WriteContext, model: type[MasterRecordT], record_id: UUID, edit: MasterEdit, **columns: Any
) -> MasterRecordT:
    """Create a `model` row from `edit`. `columns` sets or overrides further columns."""
    context.require_role("admin")
    require_unused_id(context, model, record_id)
    record = model(id=record_id)
    write_values(context, record, edit, edit.get_column_values() | columns)
    return record


def serialise_value(value: Any) -> Any:
    return f"{value:%H:%M}" if isinstance(value, time) else to_jsonable_python(value)


def serialise_values(values: dict[str, Any]) -> dict[str, Any]:
    """Convert column values to the names and formats that documents have."""
    return {to_camel(name): serialise_value(value) for name, value in values.items()}


class EditVersion(NamedTuple):
    values: dict[str, Any]
    author_name: str
    edited_at: datetime


def resolve_conflict(
    context: WriteContext, entity: str, doc_id: UUID, stored: EditVersion, incoming_values: dict[str, Any]
) -> bool:
    """Store the conflict of two concurrent edits. Return whether the incoming one wins."""
    incoming = EditVersion(incoming_values, context.member.display_name, context.occurred_at)
    wins = incoming.edited_at >= stored.edited_at
    winner, loser = (incoming, stored) if wins else (stored, incoming)
    conflict = EditConflict(
        entity=entity,
        doc_id=doc_id,
        winning_values=serialise_values(winner.values),
        winning_author_name=winner.author_name,
        winning_edited_at=winner.edited_at,
        losing_values=serialise_values(loser.values),
        losing_author_name=loser.author_name,
        losing_edited_at=loser.edited_at,
    )
    context.stamp(conflict)
    context.session.info["edit_conflict"] = conflict
    return wins


def get_stored_conflict(context: WriteContext) -> EditConflict | None:
    """Return the conflict that this transaction's edit caused, if any."""
    return context.session.info.get("edit_conflict")


def update_master_record(
    context: WriteContext, record: MasterRecord, edit: MasterEdit, **columns: Any
) -> bool:
    """Apply `edit` to `record` unless a later concurrent edit won. Return whether it was applied."""
    context.require_role("admin")
    values = edit.get_column_values() | columns
    is_concurrent = edit.base_revision not in (None, record.revision)
    changed_values = {name: value for name, value in values.items() if getattr(record, name) != value}
    if is_concurrent and changed_values:
        stored_values = {name: getattr(record, name) for name in changed_values}
        stored = EditVersion(stored_values, record.updated_by_name, record.updated_at)
        if not resolve_conflict(context, get_entity_name(type(record)), record.id, stored, changed_values):
            return False
    elif is_concurrent and context.occurred_at < record.updated_at:
        return False
    write_values(context, record, edit, values)
    return True
