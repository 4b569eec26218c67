from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from purser.core.pagination import PageQuery
from purser.core.schemas import ApiModel, DecimalString, Note, RequestModel, strip_trailing_zeros
from purser.stock.models import MovementKind

MAX_LINE_COUNT = 500
# Stock counts pieces, of which one pack can hold thousands.
MAX_PIECE_QUANTITY = 9_999_999

NonNegativePieceQuantity = Annotated[
    DecimalString, Field(ge=0, le=MAX_PIECE_QUANTITY, decimal_places=3), AfterValidator(strip_trailing_zeros)
]
PieceQuantity = Annotated[
    DecimalString, Field(gt=0, le=MAX_PIECE_QUANTITY, decimal_places=3), AfterValidator(strip_trailing_zeros)
]
WriteOffReason = Literal["consumption", "waste"]


class StockLevelDocument(ApiModel):
    """Quantities are in pieces, and `averageCost` is per piece."""

    id: UUID
    article_id: UUID
    location_id: UUID
    quantity: DecimalString
    min_quantity: DecimalString | None
    par_quantity: DecimalString | None
    average_cost: DecimalString | None
    counted_at: datetime | None
    updated_at: datetime


class StockThresholdCreate(RequestModel):
    """Sets both thresholds of one level, in pieces. Null removes one."""

    article_id: UUID
    location_id: UUID
    min_quantity: NonNegativePieceQuantity | None = None
    par_quantity: PieceQuantity | None = None

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.min_quantity and self.par_quantity and self.par_quantity < self.min_quantity:
            raise ValueError("parQuantity must not be below minQuantity")
        return self


class StockLineInput(RequestModel):
    article_id: UUID
    qty: PieceQuantity = Field(description="In pieces.")


StockLineInputs = Annotated[list[StockLineInput], Field(min_length=1, max_length=MAX_LINE_COUNT)]


class WriteOffCreate(RequestModel):
    location_id: UUID
    reason: WriteOffReason
    note: Note = ""
    lines: StockLineInputs
    allow_negative_stock: bool = False


class StockLineDocument(ApiModel):
    article_id: UUID
    name: str
    unit: str
    pack_size: DecimalString
    pack_label: str
    pieces_per_pack: int
    sold_by_weight: bool
    qty: DecimalString = Field(description="In pieces.")
    value: DecimalString


class WriteOffDocument(ApiModel):
    id: UUID
    number: str
    location_id: UUID
    location_name: str
    reason: WriteOffReason
    note: str
    value: DecimalString
    by_name: str
    created_at: datetime
    closed_at: datetime
    lines: list[StockLineDocument]


class MovementQuery(PageQuery):
    article_id: UUID
    location_id: UUID


class MovementDocument(ApiModel):
    """Quantities are in pieces, and negative for goods that leave."""

    id: UUID
    kind: MovementKind
    quantity: DecimalString
    balance: DecimalString = Field(description="The level's quantity after this movement.")
    unit_cost: DecimalString
    value: DecimalString
    source_entity: str
    source_id: UUID
    by_name: str
    occurred_at: datetime
