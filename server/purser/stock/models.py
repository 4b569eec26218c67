from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purser.core.database import Base
from purser.organisations.models import ReplicatedRecord, TenantRecord, create_sync_index

MovementKind = Literal["receipt", "reversal", "transfer", "writeOff", "count", "countCorrection"]


class StockLevel(ReplicatedRecord):
    """One article at one location, in pieces. `quantity` equals the sum of its movements."""

    __tablename__ = "stock_levels"
    __table_args__ = (create_sync_index(__tablename__), UniqueConstraint("article_id", "location_id"))

    article_id: Mapped[UUID] = mapped_column(ForeignKey("articles.id"))
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    quantity: Mapped[Decimal]
    min_quantity: Mapped[Decimal | None]
    par_quantity: Mapped[Decimal | None]
    # The article's moving average cost per piece, which is the same at every location.
    average_cost: Mapped[Decimal | None]
    # The time at which the latest signed count counted this article here.
    counted_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]


class StockMovement(TenantRecord):
    """Append-only. `sequence` is the server order, in which movements are valued."""

    __tablename__ = "stock_movements"
    __table_args__ = (
        Index("ix_stock_movements_level", "article_id", "location_id", "occurred_at"),
        Index("ix_stock_movements_occurred_at", "org_id", "occurred_at"),
    )

    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    article_id: Mapped[UUID] = mapped_column(ForeignKey("articles.id"))
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    kind: Mapped[str]
    # In pieces; negative for goods that leave.
    quantity: Mapped[Decimal]
    # The cost per piece at which it moved, and `quantity` at that cost.
    unit_cost: Mapped[Decimal]
    value: Mapped[Decimal]
    # The article's average cost after this movement.
    average_cost: Mapped[Decimal]
    # The document that caused it.
    source_entity: Mapped[str]
    source_id: Mapped[UUID] = mapped_column(index=True)
    by_name: Mapped[str]
    occurred_at: Mapped[datetime]
    recorded_at: Mapped[datetime]


class StockLine(Base):
    """A line of a document that moves stock, with a snapshot of its article."""

    __abstract__ = True

    position: Mapped[int] = mapped_column(primary_key=True)
    article_id: Mapped[UUID] = mapped_column(ForeignKey("articles.id"))
    category_id: Mapped[UUID | None]
    name: Mapped[str]
    unit: Mapped[str]
    pack_size: Mapped[Decimal]
    pack_label: Mapped[str]
    pieces_per_pack: Mapped[int]
    sold_by_weight: Mapped[bool]
    # In pieces.
    qty: Mapped[Decimal]
    value: Mapped[Decimal]


class WriteOffLine(StockLine):
    __tablename__ = "write_off_lines"

    write_off_id: Mapped[UUID] = mapped_column(ForeignKey("write_offs.id"), primary_key=True, sort_order=-1)


class WriteOff(ReplicatedRecord):
    __tablename__ = "write_offs"
    __table_args__ = (
        create_sync_index(__tablename__),
        UniqueConstraint("org_id", "number"),
        Index("ix_write_offs_document_date", "org_id", "document_date", "id"),
    )

    number: Mapped[str]
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    location_name: Mapped[str]
    reason: Mapped[str]
    note: Mapped[str]
    value: Mapped[Decimal]
    by_name: Mapped[str]
    # The local date of `created_at`.
    document_date: Mapped[date]
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime]

    lines: Mapped[list[WriteOffLine]] = relationship(lazy="selectin", order_by=WriteOffLine.position)
