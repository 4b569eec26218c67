from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from purser.organisations.models import TenantRecord


class AuditEntry(TenantRecord):
    """One change of a permission or a price. Append-only, and not replicated."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index("ix_audit_entries_org_id_occurred_at", "org_id", "occurred_at", "id"),
        Index("ix_audit_entries_subject_id", "subject_id"),
    )

    action: Mapped[str]
    # A membership, an article or a supplier, with its name at the time.
    subject_id: Mapped[UUID]
    subject_name: Mapped[str]
    # Null and empty for an operator command.
    author_id: Mapped[UUID | None]
    author_name: Mapped[str]
    previous_values: Mapped[dict[str, Any]]
    new_values: Mapped[dict[str, Any]]
    occurred_at: Mapped[datetime]
    recorded_at: Mapped[datetime]
