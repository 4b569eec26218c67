"""Opens the transaction that a service runs in, for one member of one organisation.

Every write takes the sync lock first: it increments the organisation's sync version and holds that row
until it commits. Versions therefore commit in order, and writes in one organisation cannot race.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, datetime
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, exists, select, true, update
from sqlalchemy.orm import Session

from purser.core.clock import get_current_time
from purser.core.database import begin_snapshot, begin_transaction, match_ids, run_after_commit
from purser.core.errors import ForbiddenError
from purser.core.redis_client import build_redis_key, get_redis
from purser.organisations.errors import LocationForbiddenError, NotAMemberError
from purser.organisations.models import Location, Membership, Organisation, ReplicatedRecord, Role, SyncState

SYNC_CHANNEL = "sync-versions"


@dataclass(frozen=True)
class Principal:
    """An authenticated user and the organisation that the request names. Not yet checked for membership."""

    user_id: UUID
    org_id: UUID


@dataclass(frozen=True, kw_only=True)
class TenantContext:
    """A transaction in one organisation. Workers and operator commands run in this, with no member."""

    session: Session
    organisation: Organisation
    sync_version: int
    now: datetime

    @property
    def org_id(self) -> UUID:
        return self.organisation.id

    @property
    def local_now(self) -> datetime:
        return self.convert_to_local_time(self.now)

    @property
    def today(self) -> date:
        return self.local_now.date()

    def convert_to_local_time(self, moment: datetime) -> datetime:
        return moment.astimezone(ZoneInfo(self.organisation.time_zone))

    def stamp(self, record: ReplicatedRecord) -> None:
        """Add `record` to the session and to the sync feed. Call it for every new or changed document."""
        record.org_id = self.org_id
        record.sync_version = self.sync_version
        self.session.add(record)


@dataclass(frozen=True, kw_only=True)
class MemberContext(TenantContext):
    member: Membership
    generation: UUID
    sees_all_locations: bool

    def require_role(self, *roles: Role) -> None:
        if not self.member.has_role(*roles):
            raise ForbiddenError(roles=list(roles))

    def require_location(self, location: Location) -> None:
        if not self.member.covers_location(location.id):
            raise LocationForbiddenError(name=location.name)

    def build_location_filter(self, location_column: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
        """Match the locations whose documents the member sees."""
        return true() if self.sees_all_locations else match_ids(location_column, self.member.location_ids)


@dataclass(frozen=True, kw_only=True)
class WriteContext(MemberContext):
    """`occurred_at` is when the user acted, possibly offline; `now` is when the server records it."""

    occurred_at: datetime


# Built once: these statements run in every request.
IS_ACTIVE_MEMBERSHIP = (
    (Membership.user_id == bindparam("principal_user_id"))
    & (Membership.org_id == bindparam("principal_org_id"))
    & Membership.active
)
SELECT_MEMBER = (
    select(Membership, Organisation, SyncState.version, SyncState.generation)
    .join(Organisation, Organisation.id == Membership.org_id)
    .join(SyncState, SyncState.org_id == Membership.org_id)
    .where(IS_ACTIVE_MEMBERSHIP)
)
INCREMENT_VERSION = (
    update(SyncState)
    .where(SyncState.org_id == bindparam("principal_org_id"))
    .values(version=SyncState.version + 1)
    .returning(SyncState.version)
)
INCREMENT_VERSION_AS_MEMBER = INCREMENT_VERSION.where(exists().where(IS_ACTIVE_MEMBERSHIP))


def build_principal_parameters(principal: Principal) -> dict[str, UUID]:
    return {"principal_user_id": principal.user_id, "principal_org_id": principal.org_id}


def load_member_context(session: Session, principal: Principal) -> MemberContext:
    row = session.execute(SELECT_MEMBER, build_principal_parameters(principal)).one_or_none()
    if row is None:
        raise NotAMemberError
    member, organisation, sync_version, generation = row
    return MemberContext(
        session=session,
        organisation=organisation,
        sync_version=sync_version,
        now=get_current_time(),
        member=member,
        generation=generation,
        sees_all_locations=member.has_role("admin") or not member.location_ids,
    )


def publish_sync_version(org_id: UUID, sync_version: int) -> None:
    get_redis().publish(build_redis_key(SYNC_CHANNEL), f"{org_id} {sync_version}")


@contextmanager
def begin_read(principal: Principal) -> Iterator[MemberContext]:
    with begin_snapshot() as session:
        yield load_member_context(session, principal)


@contextmanager
def begin_write(principal: Principal, occurred_at: datetime | None = None) -> Iterator[WriteContext]:
    with begin_transaction() as session:
        session.connection().execute(INCREMENT_VERSION_AS_MEMBER, build_principal_parameters(principal))
        # Read after the lock, so that a permission change that committed meanwhile applies.
        context = load_member_context(session, principal)
        run_after_commit(session, partial(publish_sync_version, context.org_id, context.sync_version))
        yield WriteContext(**vars(context), occurred_at=min(occurred_at or context.now, context.now))


def lock_organisation(session: Session, org_id: UUID) -> TenantContext:
    """Take the sync lock in `session`, for a write that no member makes."""
    sync_version = session.connection().execute(INCREMENT_VERSION, {"principal_org_id": org_id}).scalar_one()
    run_after_commit(session, partial(publish_sync_version, org_id, sync_version))
    return TenantContext(
        session=session,
        organisation=session.get_one(Organisation, org_id, populate_existing=True),
        sync_version=sync_version,
        now=get_current_time(),
    )


@contextmanager
def begin_system_write(org_id: UUID) -> Iterator[TenantContext]:
    with begin_transaction() as session:
        yield lock_organisation(session, org_id)


@contextmanager
def begin_system_read(org_id: UUID) -> Iterator[TenantContext]:
    with begin_snapshot() as session:
        yield TenantContext(
            session=session,
            organisation=session.get_one(Organisation, org_id),
            sync_version=session.get_one(SyncState, org_id).version,
            now=get_current_time(),
        )
