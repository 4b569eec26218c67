from datetime import datetime
from decimal import Decimal
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from purser.core.database import Base
from purser.organisations.models import ReplicatedRecord, create_sync_index

CountStatus = Literal["open", "counting", "submitted", "approved", "recounted", "cancelled"]
EDITABLE_STATUSES = ("open", "counting")


class InventoryCount(ReplicatedRecord):
    """While it is editable, its quantities are in `CountTally`. Submission copies them to `CountLine`."""

    __tablename__ = "inventory_counts"
    __table_args__ = (
        create_sync_index(__tablename__),
        Index(
            "uq_inventory_counts_unclosed",
            "location_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
    )

    number: Mapped[str]
    status: Mapped[str]
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    location_name: Mapped[str]
    # Empty means all categories.
    category_ids: Mapped[list[UUID]]
    hides_expected: Mapped[bool]
    # A count and its recounts are a series, whose id is that of the first. `round` starts at 1.
    series_id: Mapped[UUID]
    round: Mapped[int]
    recount_reason: Mapped[str | None]
    created_by_name: Mapped[str]
    created_at: Mapped[datetime]

    counter_ids: Mapped[list[UUID]] = mapped_column(default=list)
    counter_names: Mapped[list[str]] = mapped_column(default=list)
    submitted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    submitted_by_name: Mapped[str | None]
    submitted_at: Mapped[datetime | None]

    signature_png: Mapped[str | None]
    # SHA-256 of the counted quantities that the signature covers.
    signed_lines_hash: Mapped[str | None]
    signed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    signed_by_name: Mapped[str | None]
    signed_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]


class CountTally(ReplicatedRecord):
    """What has been counted of one article at one location.

    It is a document of its own, so that a scan replicates one small row. It has the id of the stock level,
    and the location's next series overwrites it, so that a replica never accumulates tallies.
    """

    __tablename__ = "count_tallies"
    __table_args__ = (create_sync_index(__tablename__),)

    series_id: Mapped[UUID] = mapped_column(ForeignKey("inventory_counts.id"), index=True)
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    article_id: Mapped[UUID] = mapped_column(ForeignKey("articles.id"))
    # `schemas.Subtotal` objects, at most one per user, device and round.
    subtotals: Mapped[list[dict[str, Any]]]
    # Derived from `subtotals`, and null without any.
    counted: Mapped[Decimal | None]
    counted_at: Mapped[datetime | None]
    # The stock at `counted_at`, as known when the last entry arrived.
    expected: Mapped[Decimal | None]


class CountLine(Base):
    """A line of a submitted count, in pieces. Signing recalculates `expected` and `unit_cost`."""

    __tablename__ = "count_lines"

    count_id: Mapped[UUID] = mapped_column(ForeignKey("inventory_counts.id"), primary_key=True)
    article_id: Mapped[UUID] = mapped_column(ForeignKey("articles.id"), primary_key=True)
    expected: Mapped[Decimal]
    # Both are null for an uncounted line.
    counted: Mapped[Decimal | None]
    counted_at: Mapped[datetime | None]
    unit_cost: Mapped[Decimal]
