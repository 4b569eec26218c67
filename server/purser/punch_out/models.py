from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purser.core.database import Base
from purser.organisations.models import ReplicatedRecord, TenantRecord, create_sync_index


class ShopLogin(TenantRecord):
    """The parameters of a shop's OCI call. Its id is the supplier's id. It is never replicated."""

    __tablename__ = "shop_logins"

    username: Mapped[str]
    password: Mapped[str]
    method: Mapped[str]
    charset: Mapped[str]
    username_parameter: Mapped[str]
    password_parameter: Mapped[str]
    hook_parameter: Mapped[str]
    extra_parameters: Mapped[list[dict[str, Any]]]


class ShopSession(TenantRecord):
    """One visit to a shop. It is deleted when the basket arrives, which takes over its id."""

    __tablename__ = "shop_sessions"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    # "launch" until the web view has loaded the launch page, then "hook". Each stage has its own token.
    stage: Mapped[str]
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class ShopItem(Base):
    """A line of a returned basket: the only source of a punch-out order line's price."""

    __tablename__ = "shop_items"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    basket_id: Mapped[UUID] = mapped_column(ForeignKey("shop_baskets.id"), index=True)
    position: Mapped[int]
    name: Mapped[str]
    sku: Mapped[str]
    description: Mapped[str]
    unit: Mapped[str]
    pack_size: Mapped[Decimal]
    quantity: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    tax_rate: Mapped[Decimal]


class ShopBasket(ReplicatedRecord):
    """What a shop returned. It is immutable, and visible only to the member who visited the shop."""

    __tablename__ = "shop_baskets"
    __table_args__ = (create_sync_index(__tablename__),)

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    returned_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    rejected_lines: Mapped[list[dict[str, Any]]]
    excess_line_count: Mapped[int]

    items: Mapped[list[ShopItem]] = relationship(lazy="selectin", order_by=ShopItem.position)
