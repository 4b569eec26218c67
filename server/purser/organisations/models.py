"""Organisations, their people and structure, and the base classes of tenant-owned rows."""

from datetime import datetime
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purser.core.database import Base

Role = Literal["requester", "approver", "storekeeper", "admin", "supplier"]
STAFF_ROLES: tuple[Role, ...] = ("requester", "approver", "storekeeper", "admin")


class TenantRecord(Base):
    """A row that belongs to one organisation."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-3)
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), sort_order=-2)


class ReplicatedRecord(TenantRecord):
    """The root row of a document. `sync_version` is the version of its last change, children included."""

    __abstract__ = True

    sync_version: Mapped[int] = mapped_column(BigInteger, sort_order=-1)


class MasterRecord(ReplicatedRecord):
    """Master data, where the latest edit wins. `revision` identifies the edit that the row holds."""

    __abstract__ = True

    revision: Mapped[UUID] = mapped_column(default=uuid4)
    updated_at: Mapped[datetime]
    updated_by_name: Mapped[str] = mapped_column(default="")


def create_sync_index(table_name: str) -> Index:
    return Index(f"ix_{table_name}_sync", "org_id", "sync_version", "id")


class Organisation(MasterRecord):
    """Its `org_id` equals its `id`, so that it replicates like any other document."""

    __tablename__ = "organisations"

    name: Mapped[str]
    brand_color: Mapped[str]
    brand_logo_url: Mapped[str | None]
    currency: Mapped[str]
    default_language: Mapped[str]
    time_zone: Mapped[str]
    default_tax_rate: Mapped[Decimal]


class SyncState(Base):
    """One row per organisation. Its row lock is the sync lock."""

    __tablename__ = "sync_states"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger)
    # Changed after a database restore, which invalidates every cursor.
    generation: Mapped[UUID] = mapped_column(default=uuid4)


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    language: Mapped[str]


class Membership(MasterRecord):
    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("user_id", "org_id"), create_sync_index(__tablename__))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Per membership, so that one organisation's admin cannot rename a user in another.
    display_name: Mapped[str]
    roles: Mapped[list[str]]
    approval_limit: Mapped[Decimal | None]
    decision_limit: Mapped[Decimal | None]
    location_ids: Mapped[list[UUID]]
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"))
    active: Mapped[bool]
    # Incremented when the set of visible documents changes, which resets the member's replicas.
    permission_epoch: Mapped[int] = mapped_column(default=0)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    def has_role(self, *roles: Role) -> bool:
        return any(role in self.roles for role in roles)

    def covers_location(self, location_id: UUID) -> bool:
        return not self.location_ids or location_id in self.location_ids


class Location(MasterRecord):
    __tablename__ = "locations"
    __table_args__ = (create_sync_index(__tablename__),)

    name: Mapped[str]
    type: Mapped[str]
    address: Mapped[str]
    active: Mapped[bool]


class CostCentre(MasterRecord):
    __tablename__ = "cost_centres"
    __table_args__ = (create_sync_index(__tablename__),)

    name: Mapped[str]
    monthly_budget: Mapped[Decimal | None]
    active: Mapped[bool]


class EditConflict(ReplicatedRecord):
    """The losing side of two concurrent edits of one master record."""

    __tablename__ = "edit_conflicts"
    __table_args__ = (create_sync_index(__tablename__),)

    entity: Mapped[str]
    doc_id: Mapped[UUID]
    losing_values: Mapped[dict[str, Any]]
    losing_author_name: Mapped[str]
    losing_edited_at: Mapped[datetime]
    winning_values: Mapped[dict[str, Any]]
    winning_author_name: Mapped[str]
    winning_edited_at: Mapped[datetime]


class Tombstone(ReplicatedRecord):
    """Tells replicas to drop a document that was deleted or is no longer shared."""

    __tablename__ = "tombstones"
    __table_args__ = (create_sync_index(__tablename__),)

    collection: Mapped[str]
    doc_id: Mapped[UUID]
    created_at: Mapped[datetime]


class StoredFile(TenantRecord):
    __tablename__ = "stored_files"

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    content_type: Mapped[str]
    created_at: Mapped[datetime]
    # The document that the file is attached to.
    owner_collection: Mapped[str | None]
    owner_id: Mapped[UUID | None]


class DocumentCounter(Base):
    __tablename__ = "document_counters"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), primary_key=True)
    prefix: Mapped[str] = mapped_column(primary_key=True)
    last_number: Mapped[int]
