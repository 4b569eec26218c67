"""Inserts dataclass instances with one statement. ORM objects would double the time under the sync lock."""

from collections.abc import Sequence
from dataclasses import fields

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import Session

from purser.core.database import Base


def build_bulk_insert(model: type[Base], row_type: type, shared_columns: Sequence[str] = ()) -> Insert:
    """`row_type` is a dataclass of columns of `model`. `shared_columns` have one value for all rows."""
    columns = model.__table__.c
    row_columns = [field.name for field in fields(row_type)]
    records = (
        func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
        .table_valued(*(column(name, columns[name].type) for name in row_columns))
        .render_derived(with_types=True)
    )
    shared_values = (bindparam(name, type_=columns[name].type) for name in shared_columns)
    return insert(model).from_select([*shared_columns, *row_columns], select(*shared_values, records))


def insert_rows(session: Session, statement: Insert, rows: Sequence[object], **shared_values: object) -> None:
    """Run a `statement` from `build_bulk_insert`. It does not flush `session`."""
    if rows:
        session.connection().execute(statement, {"rows_json": to_json(rows).decode(), **shared_values})
