"""Helpers for operator commands."""

from typing import Any
from uuid import UUID

import typer
from sqlalchemy import ColumnElement, Text, cast, or_, select
from sqlalchemy.orm import Session

from purser.organisations.records import get_entity_name


def resolve_record_id(
    session: Session, model: Any, name_or_id: str, *conditions: ColumnElement[bool]
) -> UUID:
    """Return the id of the only `model` row that has `name_or_id` as its name or id."""
    has_name_or_id = or_(model.name == name_or_id, cast(model.id, Text) == name_or_id)
    ids: list[UUID] = list(session.scalars(select(model.id).where(has_name_or_id, *conditions)))
    entity = get_entity_name(model)
    if not ids:
        raise typer.BadParameter(f"no {entity} has the name or id {name_or_id!r}")
    if len(ids) > 1:
        raise typer.BadParameter(
            f"{entity} name {name_or_id!r} is not unique; pass one of {list(map(str, ids))}"
        )
    return ids[0]
