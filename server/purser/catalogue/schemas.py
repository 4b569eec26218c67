import re
from datetime import date, datetime, time
from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    model_validator,
)
from typing_extensions import TypedDict

from purser.core.schemas import (
    Amount,
    ApiModel,
    CalendarDate,
    DecimalString,
    EmailAddress,
    Language,
    Name,
    RequestModel,
    ShortText,
    TaxRate,
    UnitPrice,
    strip_trailing_zeros,
)
from purser.organisations.attachments import FileUrl
from purser.organisations.schemas import MasterDocument, MasterEdit

MAX_PACK_SIZE = 1_000_000
MAX_PIECE_COUNT = 100_000
MAX_LEAD_TIME_DAYS = 365


# User information, or a parameter that is named like a credential. `masterDataInputs.js` has the same.
URL_CREDENTIALS_PATTERN = re.compile(
    r"^https?://[^/?#]*@|[?&;#](pass|pw|key|[\w.~-]*(user|login|passw|pwd|secret|token|api[_-]?key)[\w.~-]*)=",
    re.IGNORECASE,
)


def refuse_url_credentials(url: str) -> str:
    """A supplier's document is replicated to every phone."""
    if URL_CREDENTIALS_PATTERN.search(url):
        raise ValueError("ociUrl must not contain credentials; store them in the supplier's shop login")
    return url


def truncate_to_minutes(value: time) -> time:
    return time(value.hour, value.minute)


StorageClass = Literal["ambient", "chilled", "frozen"]
CustomerNumberStatus = Literal["none", "requested", "granted", "refused"]
CategoryIcon = Literal[
    "general", "dairy", "meat", "fish", "produce", "bakery", "pantry", "frozen", "coffee", "softDrinks",
    "beer", "wine", "spirits", "cleaning", "linen", "amenities", "disposables", "maintenance",
]  # fmt: skip
LocalTime = Annotated[
    time,
    AfterValidator(truncate_to_minutes),
    PlainSerializer(lambda value: f"{value:%H:%M}", when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]
ShopUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=2000, pattern=r"^https?://[!-~]+$"),
    AfterValidator(refuse_url_credentials),
]
PackSize = Annotated[
    DecimalString, Field(gt=0, le=MAX_PACK_SIZE, decimal_places=4), AfterValidator(strip_trailing_zeros)
]
PieceCount = Annotated[int, Field(ge=1, le=MAX_PIECE_COUNT)]


class SupplierEdit(MasterEdit):
    name: Name
    email: EmailAddress | None = None
    language: Language | None = Field(None, description="Null: the organisation's default language.")
    oci_url: ShopUrl | None = None
    customer_number: Name | None = None
    delivery_weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(default_factory=list, max_length=7)
    cut_off_time: LocalTime | None = None
    lead_time_days: int = Field(1, ge=0, le=MAX_LEAD_TIME_DAYS)
    minimum_order_value: Amount | None = None
    active: bool = True


class SupplierDocument(MasterDocument):
    name: str
    email: str | None
    language: Language
    oci_url: str | None
    customer_number: str | None
    customer_number_status: CustomerNumberStatus
    delivery_weekdays: list[int]
    cut_off_time: LocalTime | None
    lead_time_days: int
    minimum_order_value: DecimalString | None
    active: bool


class CategoryEdit(MasterEdit):
    name: Name
    icon: CategoryIcon = "general"
    active: bool = True


class CategoryDocument(MasterDocument):
    name: str
    icon: CategoryIcon
    active: bool


class UnitEdit(MasterEdit):
    name: Name
    active: bool = True


class UnitDocument(MasterDocument):
    name: str
    active: bool


class ArticleEdit(MasterEdit):
    supplier_id: UUID
    category_id: UUID | None = None
    name: Name
    sku: ShortText = ""
    unit: Name = "piece"
    pack_size: PackSize = Decimal(1)
    pack_label: ShortText = ""
    pieces_per_pack: PieceCount = 1
    sold_by_weight: bool = False
    tax_rate: TaxRate | None = Field(None, description="Null: the organisation's default tax rate.")
    storage_class: StorageClass = "ambient"
    image_url: FileUrl | None = None
    active: bool = True


class ArticleCreate(ArticleEdit):
    non_column_fields = ("unit_price",)

    unit_price: UnitPrice | None = Field(None, description="The first price, valid from the day of the edit.")


class BasePrice(RequestModel):
    """The price that an edit replaces, as its author saw it. A null `unitPrice` means that there was none."""

    unit_price: UnitPrice | None = None
    valid_to: CalendarDate | None = None


class PriceValidity(RequestModel):
    article_id: UUID
    valid_from: CalendarDate
    valid_to: CalendarDate | None = None
    base_price: BasePrice | None = Field(None, description="Another stored price than this is a conflict.")

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.valid_to is not None and self.valid_to < self.valid_from:
            raise ValueError("validTo must not be before validFrom")
        return self


class PriceCreate(PriceValidity):
    unit_price: UnitPrice


class PriceDocument(ApiModel):
    article_id: UUID
    unit_price: DecimalString
    valid_from: date
    valid_to: date | None


class BarcodeRemovalCreate(RequestModel):
    article_id: UUID
    code: Name


class BarcodeAssignmentCreate(BarcodeRemovalCreate):
    piece_count: PieceCount = 1


# TypedDicts with the JSON names: a catalogue page serialises several times faster than through models.
class ArticlePrice(TypedDict):
    unitPrice: str
    validFrom: str
    validTo: str | None


class ArticleDocument(TypedDict):
    id: str
    orgId: str
    supplierId: str
    categoryId: str | None
    name: str
    sku: str
    unit: str
    packSize: str
    packLabel: str
    piecesPerPack: int
    soldByWeight: bool
    taxRate: str
    storageClass: StorageClass
    imageUrl: str | None
    active: bool
    revision: str
    updatedAt: datetime
    prices: Annotated[list[ArticlePrice], Field(description="Every price that applies today or later.")]
    barcodes: list[str]
    barcodePieceCounts: Annotated[
        dict[str, int], Field(description="The barcodes that count more than 1 piece.")
    ]
