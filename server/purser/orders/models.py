from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purser.core.database import Base
from purser.organisations.models import ReplicatedRecord, create_sync_index
from purser.punch_out.models import ShopItem

SPEND_KEY = ("org_id", "month", "location_id", "cost_centre_id", "supplier_id", "category_id", "article_id")


class Cart(ReplicatedRecord):
    """A member's draft. Its id is the membership's id."""

    __tablename__ = "carts"
    __table_args__ = (create_sync_index(__tablename__),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    cost_centre_id: Mapped[UUID | None] = mapped_column(ForeignKey("cost_centres.id"))
    location_id: Mapped[UUID | None] = mapped_column(ForeignKey("locations.id"))
    lines: Mapped[list[dict[str, Any]]]
    deliveries: Mapped[list[dict[str, Any]]]


class OrderList(ReplicatedRecord):
    __tablename__ = "order_lists"
    __table_args__ = (create_sync_index(__tablename__),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    shared: Mapped[bool]
    lines: Mapped[list[dict[str, Any]]]


class OrderLine(Base):
    """Holds a snapshot of its article, so that later master-data edits leave the order as it was."""

    __tablename__ = "order_lines"

    # The id of the cart line that it consumed, so a cart line can be ordered only once.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Deferred, so that the lines can be inserted before the order has its final state.
    order_id: Mapped[UUID] = mapped_column(
        ForeignKey("orders.id", deferrable=True, initially="DEFERRED"), index=True
    )
    position: Mapped[int]
    article_id: Mapped[UUID | None] = mapped_column(ForeignKey("articles.id"))
    # Set instead of `article_id` for a punch-out line.
    shop_item_id: Mapped[UUID | None] = mapped_column(ForeignKey(ShopItem.id))
    category_id: Mapped[UUID | None]
    name: Mapped[str]
    sku: Mapped[str]
    description: Mapped[str] = mapped_column(default="", server_default="")
    unit: Mapped[str]
    pack_size: Mapped[Decimal]
    pack_label: Mapped[str]
    pieces_per_pack: Mapped[int]
    sold_by_weight: Mapped[bool]
    storage_class: Mapped[str]
    tax_rate: Mapped[Decimal]
    quantity: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    # The price that the requester saw.
    expected_unit_price: Mapped[Decimal | None]
    note: Mapped[str]
    received_qty: Mapped[Decimal] = mapped_column(default=Decimal(0))
    received_net: Mapped[Decimal] = mapped_column(default=Decimal(0))
    # The quantity on invoices that are not rejected.
    invoiced_qty: Mapped[Decimal] = mapped_column(default=Decimal(0), server_default="0")
    # This line's share of `MonthlySpend`; see `spend.py`.
    spend: Mapped[Decimal] = mapped_column(default=Decimal(0))


class OrderEvent(Base):
    """An entry of the history. An event that a user's action created has that action's document id."""

    __tablename__ = "order_events"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    position: Mapped[int]
    kind: Mapped[str]
    # The order's status after the event.
    status: Mapped[str]
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    by_name: Mapped[str]
    at: Mapped[datetime]
    recorded_at: Mapped[datetime]
    comment: Mapped[str | None]
    details: Mapped[dict[str, Any]]


class OrderComment(Base):
    """A message of the hotel's internal thread. Suppliers never see it."""

    __tablename__ = "order_comments"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    position: Mapped[int]
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    by_name: Mapped[str]
    at: Mapped[datetime]
    recorded_at: Mapped[datetime]
    text: Mapped[str]


class Order(ReplicatedRecord):
    __tablename__ = "orders"
    __table_args__ = (
        create_sync_index(__tablename__),
        UniqueConstraint("org_id", "number"),
        Index("ix_orders_delivery_date", "org_id", "delivery_date", "id"),
        Index("ix_orders_closed_at", "org_id", "closed_at", "id"),
        Index("ix_orders_remind_at", "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
    )

    number: Mapped[str]
    status: Mapped[str]
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    supplier_name: Mapped[str]
    customer_number: Mapped[str | None]
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    requester_name: Mapped[str]
    cost_centre_id: Mapped[UUID] = mapped_column(ForeignKey("cost_centres.id"))
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"))
    location_name: Mapped[str]
    delivery_address: Mapped[str]
    delivery_date: Mapped[date]
    delivery_note_no: Mapped[str | None]
    note: Mapped[str]
    net: Mapped[Decimal]
    tax: Mapped[Decimal]
    total: Mapped[Decimal]
    # The sum of the lines' spend, and the delivery date under which `MonthlySpend` holds it.
    spend: Mapped[Decimal]
    spend_date: Mapped[date | None]
    email_status: Mapped[str | None]
    search_text: Mapped[str] = mapped_column(deferred=True)
    created_at: Mapped[datetime]
    recorded_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    remind_at: Mapped[datetime | None]

    lines: Mapped[list[OrderLine]] = relationship(
        lazy="selectin", order_by=OrderLine.position, collection_class=ordering_list("position")
    )
    history: Mapped[list[OrderEvent]] = relationship(
        lazy="selectin", order_by=OrderEvent.position, collection_class=ordering_list("position")
    )
    comments: Mapped[list[OrderComment]] = relationship(
        lazy="selectin", order_by=OrderComment.position, collection_class=ordering_list("position")
    )


class MonthlySpend(Base):
    """The sum of `OrderLine.spend` by month and dimension, which keeps a year's report fast."""

    __tablename__ = "monthly_spend"
    __table_args__ = (
        UniqueConstraint(*SPEND_KEY, name="uq_monthly_spend", postgresql_nulls_not_distinct=True),
    )

    org_id: Mapped[UUID]
    month: Mapped[date]
    location_id: Mapped[UUID]
    cost_centre_id: Mapped[UUID]
    supplier_id: Mapped[UUID]
    category_id: Mapped[UUID | None]
    article_id: Mapped[UUID | None]
    amount: Mapped[Decimal]

    # The unique constraint is the key. It has nullable columns, which a primary key cannot.
    __mapper_args__ = {"primary_key": SPEND_KEY}  # noqa: RUF012
