from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purser.core.database import Base
from purser.organisations.models import ReplicatedRecord, create_sync_index


class GoodsReceiptLine(Base):
    """Holds a snapshot of its order line. Quantities count packs.

    A substitute has an order line of its own, with the same id and an ordered quantity of 0.
    """

    __tablename__ = "goods_receipt_lines"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    receipt_id: Mapped[UUID] = mapped_column(ForeignKey("goods_receipts.id"), index=True)
    position: Mapped[int]
    order_line_id: Mapped[UUID] = mapped_column(ForeignKey("order_lines.id"))
    article_id: Mapped[UUID | None]
    category_id: Mapped[UUID | None]
    name: Mapped[str]
    unit: Mapped[str]
    pack_size: Mapped[Decimal]
    pack_label: Mapped[str]
    pieces_per_pack: Mapped[int]
    sold_by_weight: Mapped[bool]
    storage_class: Mapped[str]
    is_substitute: Mapped[bool]
    # What was outstanding before this receipt.
    expected_qty: Mapped[Decimal]
    qty: Mapped[Decimal]
    ordered_unit_price: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    net: Mapped[Decimal]
    reason: Mapped[str | None]
    note: Mapped[str]
    lot: Mapped[str | None]
    expiry_date: Mapped[date | None]


class Measurement(Base):
    __tablename__ = "measurements"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    receipt_id: Mapped[UUID] = mapped_column(ForeignKey("goods_receipts.id"), index=True)
    position: Mapped[int]
    # The id of a line of the same receipt.
    line_id: Mapped[UUID]
    article_id: Mapped[UUID | None]
    kind: Mapped[str]
    value: Mapped[Decimal]
    unit: Mapped[str]
    source: Mapped[str]
    device_id: Mapped[str | None]
    device_name: Mapped[str | None]
    is_deviation: Mapped[bool]


class GoodsReceipt(ReplicatedRecord):
    """Immutable, except that it can be reversed once."""

    __tablename__ = "goods_receipts"
    __table_args__ = (
        create_sync_index(__tablename__),
        UniqueConstraint("org_id", "number"),
        Index("ix_goods_receipts_received_date", "org_id", "received_date", "id"),
    )

    number: Mapped[str]
    status: Mapped[str]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    order_number: Mapped[str]
    order_location_id: Mapped[UUID]
    supplier_id: Mapped[UUID]
    supplier_name: Mapped[str]
    cost_centre_id: Mapped[UUID]
    # Where the goods were put, which may differ from `order_location_id`.
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    location_name: Mapped[str]
    delivery_note_no: Mapped[str | None]
    photo_urls: Mapped[list[str]]
    net: Mapped[Decimal]
    received_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    received_by_name: Mapped[str]
    # When the goods arrived, and that day in the organisation's time zone.
    at: Mapped[datetime]
    received_date: Mapped[date]
    recorded_at: Mapped[datetime]
    # The server time of the posting or, later, of the reversal.
    closed_at: Mapped[datetime]
    reversed_at: Mapped[datetime | None]
    reversed_by_name: Mapped[str | None]
    reversal_reason: Mapped[str | None]

    lines: Mapped[list[GoodsReceiptLine]] = relationship(lazy="selectin", order_by=GoodsReceiptLine.position)
    measurements: Mapped[list[Measurement]] = relationship(lazy="selectin", order_by=Measurement.position)
