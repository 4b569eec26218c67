"""Deletes rows that nothing reads any more."""

from datetime import timedelta

from sqlalchemy import delete

from purser.auth.models import SignInCode, TokenFamily
from purser.core.clock import get_current_time
from purser.core.database import begin_transaction
from purser.core.file_storage import get_storage_path
from purser.notifications.models import Notification, OutboxEmail
from purser.organisations.models import StoredFile, Tombstone
from purser.sync.feed import RETENTION_PERIOD
from purser.sync.models import StoredChangeResult

# How long a phone may keep a change whose result it never received, or whose upload is not attached yet.
QUEUE_RETENTION_PERIOD = timedelta(days=400)


def delete_expired_rows() -> None:
    now = get_current_time()
    oldest_replicated = now - RETENTION_PERIOD
    oldest_queued = now - QUEUE_RETENTION_PERIOD
    with begin_transaction() as session:
        for statement in (
            delete(SignInCode).where(SignInCode.expires_at < now),
            delete(TokenFamily).where(TokenFamily.expires_at < now),
            delete(Tombstone).where(Tombstone.created_at < oldest_replicated),
            delete(Notification).where(Notification.created_at < oldest_replicated),
            delete(OutboxEmail).where(
                OutboxEmail.created_at < oldest_replicated, OutboxEmail.next_attempt_at.is_(None)
            ),
            delete(StoredChangeResult).where(StoredChangeResult.recorded_at < oldest_queued),
        ):
            session.execute(statement)
        unattached_files = session.execute(
            delete(StoredFile)
            .where(StoredFile.owner_id.is_(None), StoredFile.created_at < oldest_queued)
            .returning(StoredFile.org_id, StoredFile.id)
        ).all()
    for org_id, file_id in unattached_files:
        get_storage_path(org_id, file_id).unlink(missing_ok=True)
