from datetime import date, datetime, time
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from purser.core.database import Base
from purser.organisations.models import MasterRecord, create_sync_index

BUILT_IN_UNITS = ("piece", "kg", "l")


class Supplier(MasterRecord):
    __tablename__ = "suppliers"
    __table_args__ = (create_sync_index(__tablename__),)

    name: Mapped[str]
    email: Mapped[str | None]
    language: Mapped[str]
    oci_url: Mapped[str | None]
    customer_number: Mapped[str | None]
    customer_number_status: Mapped[str]
    # ISO weekdays, Monday = 1. Empty means every day.
    delivery_weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    cut_off_time: Mapped[time | None]
    lead_time_days: Mapped[int]
    minimum_order_value: Mapped[Decimal | None]
    active: Mapped[bool]


class Category(MasterRecord):
    __tablename__ = "categories"
    __table_args__ = (create_sync_index(__tablename__),)

    name: Mapped[str]
    icon: Mapped[str]
    active: Mapped[bool]


class Unit(MasterRecord):
    """A base unit in addition to `BUILT_IN_UNITS`. Articles refer to it by name."""

    __tablename__ = "units"
    __table_args__ = (create_sync_index(__tablename__),)

    name: Mapped[str]
    active: Mapped[bool]


class Article(MasterRecord):
    __tablename__ = "articles"
    __table_args__ = (
        create_sync_index(__tablename__),
        Index("ix_articles_org_id_id", "org_id", "id"),
        Index(
            "uq_articles_supplier_id_sku",
            "supplier_id",
            "sku",
            unique=True,
            postgresql_where=text("sku <> ''"),
        ),
    )

    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"))
    name: Mapped[str]
    sku: Mapped[str]
    unit: Mapped[str]
    # Base units in one pack.
    pack_size: Mapped[Decimal]
    pack_label: Mapped[str]
    pieces_per_pack: Mapped[int]
    sold_by_weight: Mapped[bool]
    tax_rate: Mapped[Decimal]
    storage_class: Mapped[str]
    image_url: Mapped[str | None]
    active: Mapped[bool]


class Price(Base):
    """A net price per pack, and a child of its article's document.

    Of the prices valid on a day, the one that started last applies; on a tie, the one that ends.
    """

    __tablename__ = "prices"
    __table_args__ = (
        Index("uq_prices_validity", "article_id", "valid_from", text("(valid_to IS NULL)"), unique=True),
    )

    article_id: Mapped[UUID] = mapped_column(ForeignKey("articles.id"))
    unit_price: Mapped[Decimal]
    valid_from: Mapped[date]
    valid_to: Mapped[date | None]
    # Decide between concurrent edits. The defaults apply to a price-list import.
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    updated_by_name: Mapped[str] = mapped_column(server_default="")

    # The unique index is the key. It holds an expression, which a primary key cannot.
    __mapper_args__ = {"primary_key": ["article_id", "valid_from", "valid_to"]}  # noqa: RUF012


class Barcode(Base):
    """A child of its article's document."""

    __tablename__ = "barcodes"

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    normalised_code: Mapped[str] = mapped_column(primary_key=True)
    # As it was assigned, which is how a label prints it.
    code: Mapped[str]
    article_id: Mapped[UUID] = mapped_column(ForeignKey("articles.id"), index=True)
    piece_count: Mapped[int]
