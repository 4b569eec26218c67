"""The audit log: who changed permissions and prices, and when."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_

from purser.core.pagination import Page, decode_cursor, encode_cursor
from purser.organisations.context import MemberContext, TenantContext, WriteContext
from purser.organisations.master_data import serialise_values
from purser.organisations.models import Membership
from purser.people.models import AuditEntry
from purser.people.schemas import AuditAction, AuditEntryDocument, AuditQuery, AuditTopic

SORT_KEY = TypeAdapter(tuple[datetime, UUID])

TOPIC_ACTIONS: dict[AuditTopic, tuple[AuditAction, ...]] = {
    "people": ("memberAdded", "memberChanged"),
    "prices": ("priceSet", "priceRemoved", "priceListImported"),
}


def add_audit_entry(
    context: TenantContext,
    action: AuditAction,
    *,
    author: Membership | None,
    subject_id: UUID,
    subject_name: str,
    new_values: dict[str, Any],
    previous_values: dict[str, Any] | None = None,
) -> None:
    """The keys of both value dictionaries are snake_case. `author` is None for an operator command."""
    context.session.add(
        AuditEntry(
            org_id=context.org_id,
            action=action,
            subject_id=subject_id,
            subject_name=subject_name,
            author_id=author.id if author else None,
            author_name=author.display_name if author else "",
            previous_values=serialise_values(previous_values or {}),
            new_values=serialise_values(new_values),
            occurred_at=context.occurred_at if isinstance(context, WriteContext) else context.now,
            recorded_at=context.now,
        )
    )


def list_audit_entries(context: MemberContext, query: AuditQuery) -> Page[AuditEntryDocument]:
    context.require_role("admin")
    statement = (
        select(AuditEntry)
        .where(AuditEntry.org_id == context.org_id)
        .order_by(AuditEntry.occurred_at.desc(), AuditEntry.id.desc())
    )
    if query.topic:
        statement = statement.where(AuditEntry.action.in_(TOPIC_ACTIONS[query.topic]))
    if query.subject_id:
        statement = statement.where(AuditEntry.subject_id == query.subject_id)
    if query.cursor:
        last_key = decode_cursor(SORT_KEY, query.cursor)
        statement = statement.where(tuple_(AuditEntry.occurred_at, AuditEntry.id) < last_key)

    entries = context.session.scalars(statement.limit(query.limit + 1)).all()
    items = [AuditEntryDocument.model_validate(entry) for entry in entries[: query.limit]]
    has_more = len(entries) > query.limit
    next_cursor = encode_cursor(SORT_KEY, (items[-1].occurred_at, items[-1].id)) if has_more else None
    return Page[AuditEntryDocument](items=items, next_cursor=next_cursor)
