from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from purser.organisations.models import ReplicatedRecord, create_sync_index


class DeliveryNote(ReplicatedRecord):
    __tablename__ = "delivery_notes"
    __table_args__ = (create_sync_index(__tablename__),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    number: Mapped[str]
    file_url: Mapped[str | None]
    content_type: Mapped[str | None]
    created_at: Mapped[datetime]
    # A delivery note is immutable, so its retention period starts when it is recorded.
    closed_at: Mapped[datetime]


class CustomerNumberRequest(ReplicatedRecord):
    __tablename__ = "customer_number_requests"
    __table_args__ = (create_sync_index(__tablename__),)

    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    supplier_name: Mapped[str]
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    requester_name: Mapped[str]
    message: Mapped[str]
    channel: Mapped[str]
    email_status: Mapped[str | None]
    status: Mapped[str]
    customer_number: Mapped[str | None]
    reason: Mapped[str | None]
    answered_by_name: Mapped[str | None]
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
