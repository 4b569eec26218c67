from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.ext.associationproxy import AssociationProxy, association_proxy
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from purser.core.database import Base
from purser.orders.models import OrderLine
from purser.organisations.models import ReplicatedRecord, create_sync_index

# An invoice with one of these statuses claims neither goods nor its number.
VOID_STATUSES = ("rejected", "withdrawn")


class InvoiceLine(Base):
    """What is invoiced of one order line."""

    __tablename__ = "invoice_lines"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    position: Mapped[int]
    order_line_id: Mapped[UUID] = mapped_column(ForeignKey("order_lines.id"), index=True)
    quantity: Mapped[Decimal]
    unit_price: Mapped[Decimal]
    net: Mapped[Decimal]
    # The quantity on other invoices; see `coverage.py`.
    covered_qty: Mapped[Decimal]
    # Null while the invoice is pending, when the comparison follows the order's receipts.
    decided_received_qty: Mapped[Decimal | None]
    decided_received_net: Mapped[Decimal | None]

    order_line: Mapped[OrderLine] = relationship(lazy="joined", innerjoin=True)

    order_id: AssociationProxy[UUID] = association_proxy("order_line", "order_id")
    name: AssociationProxy[str] = association_proxy("order_line", "name")
    tax_rate: AssociationProxy[Decimal] = association_proxy("order_line", "tax_rate")
    sold_by_weight: AssociationProxy[bool] = association_proxy("order_line", "sold_by_weight")
    ordered_qty: AssociationProxy[Decimal] = association_proxy("order_line", "quantity")
    ordered_unit_price: AssociationProxy[Decimal] = association_proxy("order_line", "unit_price")

    @property
    def received_qty(self) -> Decimal:
        return (
            self.order_line.received_qty if self.decided_received_qty is None else self.decided_received_qty
        )

    @property
    def received_net(self) -> Decimal:
        return (
            self.order_line.received_net if self.decided_received_net is None else self.decided_received_net
        )


class Invoice(ReplicatedRecord):
    __tablename__ = "invoices"
    __table_args__ = (
        create_sync_index(__tablename__),
        # A void invoice releases its number, so that it can be recorded again with corrections.
        Index(
            "uq_invoices_number_key",
            "supplier_id",
            "number_key",
            unique=True,
            postgresql_where=text("status NOT IN ('rejected', 'withdrawn')"),
        ),
        Index("ix_invoices_invoice_date", "org_id", "invoice_date", "id"),
        Index("ix_invoices_closed_at", "org_id", "closed_at", "id"),
    )

    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    supplier_name: Mapped[str]
    number: Mapped[str]
    # `number` without case and white space.
    number_key: Mapped[str]
    status: Mapped[str]
    invoice_date: Mapped[date]
    due_date: Mapped[date]
    # `InvoiceOrder` objects, and the distinct references of those orders.
    orders: Mapped[list[dict[str, Any]]]
    location_ids: Mapped[list[UUID]]
    cost_centre_ids: Mapped[list[UUID]]
    # `InvoiceCharge` objects.
    charges: Mapped[list[dict[str, Any]]]
    net: Mapped[Decimal]
    # As the supplier states it.
    tax: Mapped[Decimal]
    total: Mapped[Decimal]
    covering_numbers: Mapped[list[str]]
    file_url: Mapped[str | None]
    content_type: Mapped[str | None]
    recorder_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recorder_name: Mapped[str]
    created_at: Mapped[datetime]
    decided_by_name: Mapped[str | None]
    decided_at: Mapped[datetime | None]
    rejection_reason: Mapped[str | None]
    # When the server recorded the decision or the withdrawal.
    closed_at: Mapped[datetime | None]
    # The sync version at creation, which orders invoices by their arrival.
    created_version: Mapped[int] = mapped_column(BigInteger)

    lines: Mapped[list[InvoiceLine]] = relationship(
        lazy="selectin", order_by=InvoiceLine.position, collection_class=ordering_list("position")
    )
