from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from purser.core.schemas import ApiModel, CalendarDate, Name, Note, Reason, RequestModel
from purser.orders.schemas import OrderAction
from purser.organisations.attachments import FileUrl


class OrderConfirmationCreate(OrderAction):
    delivery_date: CalendarDate | None = Field(None, description="Null: the order's delivery date.")
    comment: Note = ""


class DeliveryNoteCreate(OrderAction):
    number: Name
    file_url: FileUrl | None = None


class DeliveryNoteDocument(ApiModel):
    id: UUID
    order_id: UUID
    number: str
    file_url: str | None
    content_type: str | None
    created_at: datetime
    closed_at: datetime


class CustomerNumberRequestCreate(RequestModel):
    supplier_id: UUID
    message: Note = ""


class CustomerNumberAnswerCreate(RequestModel):
    """Grants `customerNumber`, or refuses the request with `reason`."""

    request_id: UUID
    customer_number: Name | None = None
    reason: Reason | None = None

    @model_validator(mode="after")
    def require_one_answer(self) -> Self:
        if (self.customer_number is None) == (self.reason is None):
            raise ValueError("exactly one of customerNumber and reason is required")
        return self


class CustomerNumberRequestDocument(ApiModel):
    id: UUID
    supplier_id: UUID
    supplier_name: str
    requester_id: UUID
    requester_name: str
    message: str
    channel: Literal["inbox", "email"]
    email_status: Literal["queued", "sent", "failed"] | None
    status: Literal["requested", "granted", "refused"]
    customer_number: str | None
    reason: str | None
    answered_by_name: str | None
    created_at: datetime
    closed_at: datetime | None
