from datetime import date, datetime
from typing import Annotated, Any, Literal, Self, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from purser.catalogue.schemas import StorageClass
from purser.core.schemas import (
    ApiModel,
    CalendarDate,
    DecimalString,
    Name,
    Note,
    Quantity,
    Reason,
    RequestModel,
    UnitPrice,
)

MAX_ORDER_LINE_COUNT = 500
MAX_CART_LINE_COUNT = 2000

OrderStatus = Literal["pending", "approved", "rejected", "sent", "partlyReceived", "received", "cancelled"]
EmailStatus = Literal["queued", "sent", "failed", "noAddress"]
Decision = Literal["approve", "reject"]


class LineInput(RequestModel):
    id: UUID
    article_id: UUID
    quantity: Quantity
    note: Note = ""


class PurchaseLine(RequestModel):
    """A line of a cart or an order. It names either a catalogue article or an item of a shop's basket."""

    id: UUID
    article_id: UUID | None = None
    shop_item_id: UUID | None = None
    quantity: Quantity
    note: Note = ""

    @model_validator(mode="after")
    def require_one_source(self) -> Self:
        if (self.article_id is None) == (self.shop_item_id is None):
            raise ValueError("exactly one of articleId and shopItemId must be set")
        return self


LineT = TypeVar("LineT", bound=LineInput | PurchaseLine)


def require_distinct_ids(lines: list[LineT]) -> list[LineT]:
    if len({line.id for line in lines}) < len(lines):
        raise ValueError("each line needs its own id")
    return lines


class CartLine(PurchaseLine):
    price_at_add: UnitPrice | None = None


class CartDelivery(RequestModel):
    """The requester's choices for one supplier's order."""

    supplier_id: UUID
    delivery_date: CalendarDate | None = None
    note: Note = ""


class CartUpdate(RequestModel):
    cost_centre_id: UUID | None = None
    location_id: UUID | None = None
    lines: Annotated[
        list[CartLine], Field(max_length=MAX_CART_LINE_COUNT), AfterValidator(require_distinct_ids)
    ]
    deliveries: list[CartDelivery] = Field(default_factory=list, max_length=MAX_CART_LINE_COUNT)


class CartDocument(ApiModel):
    id: UUID
    user_id: UUID
    cost_centre_id: UUID | None
    location_id: UUID | None
    lines: list[CartLine]
    deliveries: list[CartDelivery]


class OrderListEdit(RequestModel):
    name: Name
    shared: bool = False
    lines: Annotated[
        list[LineInput], Field(max_length=MAX_ORDER_LINE_COUNT), AfterValidator(require_distinct_ids)
    ]


class OrderListDocument(ApiModel):
    id: UUID
    owner_id: UUID
    name: str
    shared: bool
    lines: list[LineInput]


class OrderLineInput(PurchaseLine):
    expected_unit_price: UnitPrice | None = Field(
        None, description="The price shown; the server sets the price."
    )


class OrderCreate(RequestModel):
    supplier_id: UUID
    cost_centre_id: UUID
    location_id: UUID
    delivery_date: CalendarDate | None = Field(None, description="Null: the supplier's next possible day.")
    note: Note = ""
    lines: Annotated[
        list[OrderLineInput],
        Field(min_length=1, max_length=MAX_ORDER_LINE_COUNT),
        AfterValidator(require_distinct_ids),
    ]


class OrderAction(RequestModel):
    order_id: UUID


class OrderDecisionCreate(OrderAction):
    decision: Decision
    reason: Note = ""


class OrderCommentCreate(OrderAction):
    text: Annotated[Note, Field(min_length=1)]


class OrderClosureCreate(OrderAction):
    reason: Reason


class OrderLineDocument(ApiModel):
    id: UUID
    article_id: UUID | None
    shop_item_id: UUID | None
    name: str
    sku: str
    description: str
    unit: str
    pack_size: DecimalString
    pack_label: str
    pieces_per_pack: int
    sold_by_weight: bool
    storage_class: StorageClass
    tax_rate: DecimalString
    quantity: DecimalString
    unit_price: DecimalString
    expected_unit_price: DecimalString | None
    received_qty: DecimalString
    received_net: DecimalString
    invoiced_qty: DecimalString
    note: str


class StatusEvent(ApiModel):
    id: UUID
    kind: str
    status: OrderStatus
    by_user_id: UUID
    by_name: str
    at: datetime
    comment: str | None
    details: dict[str, Any]


class OrderCommentDocument(ApiModel):
    id: UUID
    by_user_id: UUID
    by_name: str
    at: datetime
    text: str


class OrderDocument(ApiModel):
    id: UUID
    org_id: UUID
    number: str
    status: OrderStatus
    supplier_id: UUID
    supplier_name: str
    customer_number: str | None
    requester_id: UUID
    requester_name: str
    cost_centre_id: UUID | None = Field(description="Null for a supplier user.")
    location_id: UUID
    location_name: str
    delivery_address: str
    delivery_date: date
    delivery_note_no: str | None
    note: str
    net: DecimalString
    tax: DecimalString
    total: DecimalString
    email_status: EmailStatus | None
    created_at: datetime
    recorded_at: datetime
    sent_at: datetime | None
    closed_at: datetime | None
    lines: list[OrderLineDocument]
    history: list[StatusEvent]
    comments: list[OrderCommentDocument]
