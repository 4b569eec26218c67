"""The bell list."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import update

from purser.core.database import match_ids
from purser.notifications.models import Notification
from purser.notifications.schemas import NotificationReadCreate
from purser.organisations.context import TenantContext, WriteContext
from purser.organisations.models import Membership, TenantRecord
from purser.organisations.records import get_entity_name


def notify_members(
    context: TenantContext, members: Iterable[Membership], kind: str, subject: TenantRecord, **params: object
) -> None:
    """Add a notification that opens `subject` to each member's list. `params` must be JSON values."""
    for member in members:
        context.stamp(
            Notification(
                membership_id=member.id,
                kind=kind,
                entity=get_entity_name(type(subject)),
                doc_id=subject.id,
                params=params,
                created_at=context.now,
            )
        )


def mark_notifications_read(context: WriteContext, _doc_id: UUID, payload: NotificationReadCreate) -> None:
    context.session.execute(
        update(Notification)
        .where(
            match_ids(Notification.id, payload.notification_ids),
            Notification.membership_id == context.member.id,
            Notification.read_at.is_(None),
        )
        .values(read_at=context.occurred_at, sync_version=context.sync_version)
    )
