"""The e-mail outbox: rows are written with the change that causes them and delivered by the worker."""

import logging
import smtplib
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from purser.core.clock import get_current_time
from purser.core.database import begin_transaction, run_after_commit
from purser.core.jobs import enqueue_task
from purser.core.mail import Email, send_email
from purser.notifications.models import OutboxEmail
from purser.organisations.context import TenantContext, begin_system_read, lock_organisation
from purser.organisations.models import Membership

DELIVER_TASK_NAME = "purser.deliver_emails"

# The delay after each failed attempt; about 24 hours in all.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.5, 1, 2, 5, 10, 15, 30, 60, 120, 240, 480, 480)]
# After this many failed attempts the failure is reported to the users, while the retries continue.
REPORTED_ATTEMPT_COUNT = 4
# A claimed e-mail becomes due again after this time, in case its worker was killed.
CLAIM_DURATION = timedelta(minutes=3)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class EmailKind:
    name: str
    # Builds the e-mail at delivery time, outside the sync lock. None drops an e-mail that is obsolete.
    compose: Callable[[TenantContext, OutboxEmail], Email | None]
    # Called under the sync lock when the e-mail was sent or its failure is reported.
    record_outcome: Callable[[TenantContext, OutboxEmail], None] | None = None


def request_delivery() -> None:
    enqueue_task(DELIVER_TASK_NAME)


def queue_email(
    context: TenantContext, kind: EmailKind, doc_id: UUID, *, recipient: str, language: str
) -> OutboxEmail:
    email = OutboxEmail(
        org_id=context.org_id,
        kind=kind.name,
        doc_id=doc_id,
        recipient=recipient,
        language=language,
        created_at=context.now,
        next_attempt_at=context.now,
    )
    context.session.add(email)
    run_after_commit(context.session, request_delivery)
    return email


def queue_member_emails(
    context: TenantContext, kind: EmailKind, doc_id: UUID, members: Iterable[Membership]
) -> None:
    for member in members:
        queue_email(context, kind, doc_id, recipient=member.user.email, language=member.user.language)


def cancel_unsent_emails(context: TenantContext, kind: EmailKind, doc_id: UUID) -> None:
    context.session.execute(
        update(OutboxEmail)
        .where(
            OutboxEmail.next_attempt_at.is_not(None),
            OutboxEmail.kind == kind.name,
            OutboxEmail.doc_id == doc_id,
        )
        .values(next_attempt_at=None)
    )


def claim_due_email() -> OutboxEmail | None:
    now = get_current_time()
    with begin_transaction() as session:
        email = session.scalar(
            select(OutboxEmail)
            .where(OutboxEmail.next_attempt_at <= now)
            .order_by(OutboxEmail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if email:
            email.attempt_count += 1
            email.next_attempt_at = now + CLAIM_DURATION
        return email


def is_permanent_failure(error: Exception) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        status >= 500 for status, _ in error.recipients.values()
    )


def attempt_delivery(email: OutboxEmail, kind: EmailKind) -> bool:
    """Try once and update `email` in memory. Return whether there is an outcome to report."""
    try:
        with begin_system_read(email.org_id) as context:
            message = kind.compose(context, email)
        if message:
            send_email(message, message_key=str(email.id))
            email.sent_at = get_current_time()
    # Any exception: one e-mail that cannot be composed must not stop the others.
    except Exception as error:
        logger.warning("E-mail %s failed on attempt %d: %r", email.id, email.attempt_count, error)
        is_final = is_permanent_failure(error) or email.attempt_count > len(RETRY_DELAYS)
        email.last_error = repr(error)
        email.next_attempt_at = (
            None if is_final else get_current_time() + RETRY_DELAYS[email.attempt_count - 1]
        )
        return is_final or email.attempt_count >= REPORTED_ATTEMPT_COUNT
    email.next_attempt_at = None
    return message is not None


def deliver_due_emails(kinds: Iterable[EmailKind]) -> None:
    kinds_by_name = {kind.name: kind for kind in kinds}
    while email := claim_due_email():
        kind = kinds_by_name[email.kind]
        has_outcome = attempt_delivery(email, kind)
        with begin_transaction() as session:
            if has_outcome and kind.record_outcome:
                kind.record_outcome(lock_organisation(session, email.org_id), email)
            session.add(email)
