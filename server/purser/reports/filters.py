"""Turns a `ReportFilter` into SQL conditions."""

from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Select

from purser.organisations.context import MemberContext
from purser.reports.schemas import ReportFilter

TransactionSelect = Select[*tuple[Any, ...]]


def match_reference(column: Any, value: UUID | Literal["none"] | None) -> list[ColumnElement[bool]]:
    if value is None:
        return []
    return [column.is_(None) if value == "none" else column == value]


def build_document_conditions(
    context: MemberContext, model: Any, filters: ReportFilter
) -> list[ColumnElement[bool]]:
    """For a `model` with `org_id`, `location_id`, `supplier_id` and `cost_centre_id` columns."""
    return [
        model.org_id == context.org_id,
        context.build_location_filter(model.location_id),
        *match_reference(model.location_id, filters.location_id),
        *match_reference(model.supplier_id, filters.supplier_id),
        *match_reference(model.cost_centre_id, filters.cost_centre_id),
    ]


def build_line_conditions(model: Any, filters: ReportFilter) -> list[ColumnElement[bool]]:
    """For a `model` with `category_id` and `article_id` columns."""
    return [
        *match_reference(model.category_id, filters.category_id),
        *match_reference(model.article_id, filters.article_id),
    ]
