from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purser.organisations.models import ReplicatedRecord, create_sync_index
from purser.stock.models import StockLine


class TransferLine(StockLine):
    __tablename__ = "transfer_lines"

    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("transfers.id"), primary_key=True, sort_order=-1)
    booked_qty: Mapped[Decimal | None]


class Transfer(ReplicatedRecord):
    __tablename__ = "transfers"
    __table_args__ = (
        create_sync_index(__tablename__),
        UniqueConstraint("org_id", "number"),
        Index("ix_transfers_document_date", "org_id", "document_date", "id"),
    )

    number: Mapped[str]
    status: Mapped[str]
    from_location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    from_location_name: Mapped[str]
    to_location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    to_location_name: Mapped[str]
    cost_centre_id: Mapped[UUID | None] = mapped_column(ForeignKey("cost_centres.id"))
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    requester_name: Mapped[str]
    note: Mapped[str]
    # The sum of the lines' values: as requested until it is booked, then as moved.
    value: Mapped[Decimal]
    # Serialised `TransferEvent`s and `TransferComment`s.
    history: Mapped[list[dict[str, Any]]]
    comments: Mapped[list[dict[str, Any]]]
    # The local date of its booking, and until then that of its request.
    document_date: Mapped[date]
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]

    lines: Mapped[list[TransferLine]] = relationship(lazy="selectin", order_by=TransferLine.position)
