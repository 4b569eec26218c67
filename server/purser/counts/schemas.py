from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from purser.core.schemas import ApiModel, DecimalString, Reason, RequestModel, strip_trailing_zeros
from purser.counts.models import CountStatus
from purser.organisations.attachments import FileUrl

MAX_COUNTED_PIECES = 9_999_999
MAX_CATEGORY_COUNT = 500

PieceCount = Annotated[
    DecimalString, Field(ge=0, le=MAX_COUNTED_PIECES, decimal_places=3), AfterValidator(strip_trailing_zeros)
]


class InventoryCountCreate(RequestModel):
    location_id: UUID
    category_ids: list[UUID] = Field([], max_length=MAX_CATEGORY_COUNT, description="Empty means all.")
    hides_expected: bool = False


class CountAction(RequestModel):
    count_id: UUID


class CountEntryCreate(CountAction):
    article_id: UUID
    quantity: PieceCount | None = Field(
        description="The author's new subtotal in pieces, which replaces the previous one. Null removes it."
    )
    device_id: UUID | None = Field(
        None, description="Each phone of one user has a subtotal of its own, and subtotals add."
    )
    round: int | None = Field(
        None,
        ge=1,
        description="For an entry that was too late for an earlier count of the series: its round.",
    )


class SignedLine(RequestModel):
    article_id: UUID
    counted: Annotated[DecimalString, Field(ge=0, max_digits=15, decimal_places=3)]


class CountSignatureCreate(CountAction):
    signature_png: FileUrl
    lines: list[SignedLine] = Field(description="Every counted line, as the signer saw it.")


class RecountCreate(CountAction):
    """The change's `docId` becomes the id of the new count."""

    reason: Reason


class Subtotal(ApiModel):
    user_id: UUID
    device_id: UUID | None = None
    name: str
    round: int
    quantity: DecimalString
    at: datetime


class CountTallyDocument(ApiModel):
    """The counted quantity is the sum of the subtotals of the highest round."""

    id: UUID
    series_id: UUID
    location_id: UUID
    article_id: UUID
    subtotals: list[Subtotal]
    expected: DecimalString | None


class CountLineDocument(ApiModel):
    """Quantities are in pieces, and `unitCost` is per piece. `counted` is null for an uncounted line."""

    article_id: UUID
    expected: DecimalString
    counted: DecimalString | None
    unit_cost: DecimalString


class InventoryCountDocument(ApiModel):
    id: UUID
    number: str
    status: CountStatus
    location_id: UUID
    location_name: str
    category_ids: list[UUID]
    hides_expected: bool
    series_id: UUID
    round: int
    recount_reason: str | None
    created_by_name: str
    created_at: datetime
    lines: list[CountLineDocument] | None = Field(None, description="Null until the count is submitted.")
    counter_names: list[str]
    submitted_by_name: str | None
    submitted_at: datetime | None
    signature_png: str | None = Field(description="The URL of the image.")
    signed_lines_hash: str | None
    signed_by: UUID | None
    signed_by_name: str | None
    signed_at: datetime | None
    closed_at: datetime | None
