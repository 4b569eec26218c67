"""Applies a phone's queued changes: in order, each in its own transaction with its stored result."""

from typing import Any
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import bindparam, insert, select

from purser.core.errors import DomainError, convert_validation_error
from purser.organisations.context import Principal, WriteContext, begin_write
from purser.organisations.master_data import get_stored_conflict
from purser.organisations.schemas import EditConflictDocument
from purser.sync.errors import UnsupportedChangeError, UnsupportedSchemaVersionError
from purser.sync.models import StoredChangeResult
from purser.sync.registry import CHANGE_TYPES
from purser.sync.schemas import (
    CHANGE_MODELS,
    SCHEMA_VERSION,
    ChangeBatch,
    ChangeEnvelope,
    ChangeIdentity,
    ChangeResult,
)

SELECT_RESULT = select(StoredChangeResult.result).where(
    StoredChangeResult.membership_id == bindparam("membership_id"),
    StoredChangeResult.change_id == bindparam("change_id"),
)
INSERT_RESULT = insert(StoredChangeResult)


def find_result(context: WriteContext, change_id: UUID) -> ChangeResult | None:
    key = {"membership_id": context.member.id, "change_id": change_id}
    stored = context.session.connection().scalar(SELECT_RESULT, key)
    return None if stored is None else ChangeResult.model_validate(stored)


def store_result(context: WriteContext, result: ChangeResult) -> ChangeResult:
    row = {
        "membership_id": context.member.id,
        "change_id": result.id,
        "result": result.model_dump(mode="json"),
        "recorded_at": context.now,
    }
    context.session.connection().execute(INSERT_RESULT, row)
    return result


def parse_change(item: Any) -> ChangeEnvelope:
    try:
        envelope = ChangeEnvelope.model_validate(item)
        model = CHANGE_MODELS.get((envelope.entity, envelope.op))
        if model is None:
            raise UnsupportedChangeError(entity=envelope.entity, op=envelope.op)
        return model.model_validate(item)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def run_change(context: WriteContext, change: ChangeEnvelope) -> ChangeResult:
    CHANGE_TYPES[change.entity, change.op].run(context, change.doc_id, change.payload)
    conflict = get_stored_conflict(context)
    return ChangeResult(
        id=change.id,
        status="applied",
        sync_version=context.sync_version,
        conflict=EditConflictDocument.model_validate(conflict) if conflict else None,
    )


def apply_item(principal: Principal, item: Any) -> ChangeResult:
    try:
        change_id = ChangeIdentity.model_validate(item).id
    except ValidationError as error:
        return ChangeResult(id=None, status="refused", error=convert_validation_error(error).build_problem())

    try:
        change = parse_change(item)
        with begin_write(principal, change.created_at) as context:
            return find_result(context, change_id) or store_result(context, run_change(context, change))
    except DomainError as error:
        refusal = ChangeResult(id=change_id, status="refused", error=error.build_problem())
    # The refused change was rolled back. For a caller who is no member, this raises and refuses the request.
    with begin_write(principal) as context:
        return find_result(context, change_id) or store_result(context, refusal)


def apply_changes(principal: Principal, batch: ChangeBatch) -> list[ChangeResult]:
    if batch.schema_version != SCHEMA_VERSION:
        raise UnsupportedSchemaVersionError(
            schemaVersion=batch.schema_version, supportedVersion=SCHEMA_VERSION
        )
    return [apply_item(principal, item) for item in batch.changes]
