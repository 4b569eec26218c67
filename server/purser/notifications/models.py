from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from purser.organisations.models import ReplicatedRecord, TenantRecord, create_sync_index


class Notification(ReplicatedRecord):
    """An entry in one member's bell list. The app builds its text from `kind` and `params`."""

    __tablename__ = "notifications"
    __table_args__ = (create_sync_index(__tablename__),)

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    kind: Mapped[str]
    entity: Mapped[str]
    doc_id: Mapped[UUID]
    params: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class OutboxEmail(TenantRecord):
    """An e-mail to send. `next_attempt_at` is null once it is sent, obsolete or given up."""

    __tablename__ = "outbox_emails"
    __table_args__ = (
        Index(
            "ix_outbox_emails_due", "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")
        ),
    )

    kind: Mapped[str]
    doc_id: Mapped[UUID]
    recipient: Mapped[str]
    language: Mapped[str]
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    sent_at: Mapped[datetime | None]
    last_error: Mapped[str | None]
