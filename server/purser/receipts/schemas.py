from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from purser.catalogue.schemas import StorageClass
from purser.core.pagination import PageQuery
from purser.core.schemas import (
    MAX_AMOUNT,
    ApiModel,
    CalendarDate,
    DecimalString,
    Name,
    NonNegativeQuantity,
    Note,
    Quantity,
    Reason,
    RequestModel,
    UnitPrice,
)
from purser.orders.schemas import MAX_ORDER_LINE_COUNT
from purser.organisations.attachments import FileUrl
from purser.receipts.rules import MAX_TEMPERATURE, MIN_TEMPERATURE

# Leaves room for a substitute for each ordered line.
MAX_RECEIPT_LINE_COUNT = 2 * MAX_ORDER_LINE_COUNT
MAX_PHOTO_COUNT = 10

ReceiptStatus = Literal["posted", "reversed"]
DeviationReason = Literal["short", "damaged", "wrong", "tooWarm", "surplus", "price", "substitute", "other"]
MeasurementSource = Literal["manual", "bluetooth"]


class TemperatureInput(RequestModel):
    value: DecimalString = Field(
        ge=MIN_TEMPERATURE, le=MAX_TEMPERATURE, decimal_places=2, description="In °C."
    )
    source: MeasurementSource = "manual"
    device_id: Name | None = None
    device_name: Name | None = None

    @model_validator(mode="after")
    def validate_device(self) -> Self:
        if (self.source == "bluetooth") != (self.device_id is not None):
            raise ValueError("deviceId is required with source 'bluetooth', and only then")
        return self


class ReceiptLineInput(RequestModel):
    """An ordered line has `orderLineId`. A substitute has `articleId` and `unitPrice` instead."""

    id: UUID
    order_line_id: UUID | None = None
    article_id: UUID | None = None
    qty: NonNegativeQuantity = Field(description="In packs.")
    seen_received_qty: DecimalString = Field(
        default=Decimal(0),
        ge=0,
        le=MAX_AMOUNT,
        description="The order line's receivedQty that the author saw.",
    )
    unit_price: UnitPrice | None = Field(None, description="Null: the ordered price.")
    reason: DeviationReason | None = None
    note: Note = ""
    lot: Name | None = None
    expiry_date: CalendarDate | None = None
    temperature: TemperatureInput | None = None
    weight_kg: Quantity | None = None

    @model_validator(mode="after")
    def validate_reference(self) -> Self:
        if (self.order_line_id is None) == (self.article_id is None):
            raise ValueError("exactly one of orderLineId and articleId is required")
        if self.article_id and (self.unit_price is None or not self.qty):
            raise ValueError("a line with articleId needs a unitPrice and a qty above 0")
        return self


def require_distinct_lines(lines: list[ReceiptLineInput]) -> list[ReceiptLineInput]:
    line_ids = {line.id for line in lines}
    order_line_ids = {line.order_line_id or line.id for line in lines}
    if min(len(line_ids), len(order_line_ids)) < len(lines):
        raise ValueError("each line needs its own id and its own orderLineId")
    return lines


class GoodsReceiptCreate(RequestModel):
    order_id: UUID
    location_id: UUID | None = Field(None, description="Null: the order's location.")
    at: AwareDatetime | None = Field(None, description="When the goods arrived. Null: when it was confirmed.")
    delivery_note_no: Name | None = None
    photo_urls: list[FileUrl] = Field(default_factory=list, max_length=MAX_PHOTO_COUNT)
    close_reason: Reason | None = Field(None, description="Closes what is outstanding after this receipt.")
    lines: Annotated[
        list[ReceiptLineInput],
        Field(min_length=1, max_length=MAX_RECEIPT_LINE_COUNT),
        AfterValidator(require_distinct_lines),
    ]


class ReceiptReversalCreate(RequestModel):
    receipt_id: UUID
    reason: Reason


class GoodsReceiptLineDocument(ApiModel):
    id: UUID
    order_line_id: UUID
    article_id: UUID | None
    name: str
    unit: str
    pack_size: DecimalString
    pack_label: str
    pieces_per_pack: int
    sold_by_weight: bool
    storage_class: StorageClass
    is_substitute: bool
    expected_qty: DecimalString
    qty: DecimalString
    ordered_unit_price: DecimalString
    unit_price: DecimalString
    net: DecimalString
    reason: DeviationReason | None
    note: str
    lot: str | None
    expiry_date: date | None


class MeasurementDocument(ApiModel):
    line_id: UUID
    article_id: UUID | None
    kind: Literal["temperature", "weight"]
    value: DecimalString
    unit: str
    source: MeasurementSource
    device_id: str | None
    device_name: str | None
    is_deviation: bool


class GoodsReceiptDocument(ApiModel):
    id: UUID
    number: str
    status: ReceiptStatus
    order_id: UUID
    order_number: str
    supplier_id: UUID
    supplier_name: str
    location_id: UUID
    location_name: str
    delivery_note_no: str | None
    photo_urls: list[str]
    net: DecimalString
    received_by: UUID
    received_by_name: str
    at: datetime
    recorded_at: datetime
    closed_at: datetime
    reversed_at: datetime | None
    reversed_by_name: str | None
    reversal_reason: str | None
    lines: list[GoodsReceiptLineDocument]
    measurements: list[MeasurementDocument]


class TemperatureReadingQuery(PageQuery):
    """Both dates are included, and are days in the organisation's time zone."""

    start_date: CalendarDate
    end_date: CalendarDate
    location_id: UUID | None = None
    deviations_only: bool = False


class TemperatureReading(ApiModel):
    id: UUID
    at: datetime
    receipt_id: UUID
    receipt_number: str
    order_id: UUID
    order_number: str
    supplier_id: UUID
    supplier_name: str
    location_id: UUID
    location_name: str
    article_id: UUID | None
    article_name: str
    storage_class: StorageClass
    lot: str | None
    qty: DecimalString = Field(description="The packs accepted; 0 if the goods were refused.")
    value: DecimalString = Field(description="In °C.")
    source: MeasurementSource
    device_id: str | None
    device_name: str | None
    is_deviation: bool
    note: str
    received_by_name: str
    is_reversed: bool
