from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from purser.core.schemas import ApiModel, DecimalString, Note, RequestModel
from purser.orders.schemas import Decision
from purser.stock.schemas import MAX_LINE_COUNT, NonNegativePieceQuantity, StockLineDocument, StockLineInputs

TransferStatus = Literal["requested", "approved", "booked", "rejected", "cancelled"]


class TransferCreate(RequestModel):
    from_location_id: UUID
    to_location_id: UUID
    cost_centre_id: UUID | None = None
    note: Note = ""
    lines: StockLineInputs

    @model_validator(mode="after")
    def validate_locations(self) -> Self:
        if self.from_location_id == self.to_location_id:
            raise ValueError("fromLocationId and toLocationId must differ")
        return self


class TransferAction(RequestModel):
    transfer_id: UUID


class TransferDecisionCreate(TransferAction):
    decision: Decision
    reason: Note = ""


class TransferCancellationCreate(TransferAction):
    reason: Note = ""


class TransferCommentCreate(TransferAction):
    text: Annotated[Note, Field(min_length=1)]


class TransferBookingCreate(TransferAction):
    quantities: list[NonNegativePieceQuantity] = Field(
        max_length=MAX_LINE_COUNT, description="The pieces moved: one entry per line, in the lines' order."
    )
    allow_negative_stock: bool = False

    @model_validator(mode="after")
    def validate_quantities(self) -> Self:
        if not any(self.quantities):
            raise ValueError("quantities must have an entry above 0")
        return self


class TransferEvent(ApiModel):
    """An event that a user's action created has that action's document id."""

    id: UUID
    status: TransferStatus
    by_name: str
    at: datetime
    comment: str | None
    is_automatic: bool = Field(description="True for an approval by the requester's own limit.")


class TransferComment(ApiModel):
    id: UUID
    by_user_id: UUID
    by_name: str
    at: datetime
    text: str


class TransferLineDocument(StockLineDocument):
    booked_qty: DecimalString | None


class TransferDocument(ApiModel):
    id: UUID
    number: str
    status: TransferStatus
    from_location_id: UUID
    from_location_name: str
    to_location_id: UUID
    to_location_name: str
    cost_centre_id: UUID | None
    requester_id: UUID
    requester_name: str
    note: str
    value: DecimalString
    created_at: datetime
    closed_at: datetime | None
    lines: list[TransferLineDocument]
    history: list[TransferEvent]
    comments: list[TransferComment]
