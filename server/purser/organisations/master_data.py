"""Creates and edits master records. Of two concurrent edits, the later by `occurred_at` wins."""

from typing import Any, TypeVar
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


def serialise_values(values: dict[str, Any]) -> dict[str, Any]:
    return {to_camel(name): to_jsonable_python(value) for name, value in values.items()}


def store_conflict(
    context: WriteContext, record: MasterRecord, values: dict[str, Any], *, wins: bool
) -> None:
    """Store the fields in which the incoming `values` and `record` differ, if there are any."""
    incoming_values = {name: value for name, value in values.items() if getattr(record, name) != value}
    if not incoming_values:
        return
    stored_values = {name: getattr(record, name) for name in incoming_values}
    incoming = (serialise_values(incoming_values), context.member.display_name, context.occurred_at)
    stored = (serialise_values(stored_values), record.updated_by_name, record.updated_at)
    winner, loser = (incoming, stored) if wins else (stored, incoming)
    conflict = EditConflict(entity=get_entity_name(type(record)), doc_id=record.id)
    conflict.winning_values, conflict.winning_author_name, conflict.winning_edited_at = winner
    conflict.losing_values, conflict.losing_author_name, conflict.losing_edited_at = loser
    context.stamp(conflict)
    context.session.info["edit_conflict"] = conflict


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
    wins = not is_concurrent or context.occurred_at >= record.updated_at
    if is_concurrent:
        store_conflict(context, record, values, wins=wins)
    if wins:
        write_values(context, record, edit, values)
    return wins
