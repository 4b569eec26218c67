"""Makes a database that was restored from a backup safe to serve."""

from typing import get_args

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from purser.auth.models import SignInCode, TokenFamily
from purser.organisations.context import lock_organisation
from purser.organisations.models import Organisation, SyncState
from purser.organisations.records import DocumentSeries, allocate_document_number


def prepare_restored_database(session: Session, number_gap: int) -> None:
    """Skip `number_gap` document numbers, since those issued after the backup are known outside."""
    # Invalidates every cursor, so that each phone downloads its replica again.
    session.execute(update(SyncState).values(generation=func.gen_random_uuid()))
    # The backup still holds the tokens and codes that were revoked or used after it.
    session.execute(delete(TokenFamily))
    session.execute(delete(SignInCode))
    for org_id in session.scalars(select(Organisation.id)).all():
        context = lock_organisation(session, org_id)
        for series in get_args(DocumentSeries):
            allocate_document_number(context, series, step=number_gap)
