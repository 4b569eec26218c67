from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from purser.core.pagination import PageQuery
from purser.core.schemas import (
    MAX_AMOUNT,
    Amount,
    ApiModel,
    CalendarDate,
    DecimalString,
    Name,
    NonNegativeQuantity,
    Note,
    RequestModel,
    TaxRate,
    UnitPrice,
    pad_to_two_decimals,
)
from purser.orders.schemas import Decision
from purser.organisations.attachments import FileUrl

MAX_INVOICE_LINE_COUNT = 2000
MAX_CHARGE_COUNT = 50

DifferenceKind = Literal["duplicate", "notReceived", "notOrdered", "price", "notInvoiced", "charges", "tax"]
SignedAmount = Annotated[
    DecimalString, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, decimal_places=3), AfterValidator(pad_to_two_decimals)
]


class InvoiceLineInput(RequestModel):
    order_id: UUID
    order_line_id: UUID
    quantity: NonNegativeQuantity
    unit_price: UnitPrice


class InvoiceCharge(RequestModel):
    """A net amount that is on no order, such as freight. A discount or a returned deposit is negative."""

    name: Name
    amount: SignedAmount
    tax_rate: TaxRate

    @property
    def quantity(self) -> Decimal:
        return Decimal(1)

    @property
    def unit_price(self) -> Decimal:
        return self.amount


class InvoiceCreate(RequestModel):
    supplier_id: UUID
    number: Name
    invoice_date: CalendarDate
    due_date: CalendarDate
    lines: list[InvoiceLineInput] = Field(min_length=1, max_length=MAX_INVOICE_LINE_COUNT)
    charges: list[InvoiceCharge] = Field(default_factory=list, max_length=MAX_CHARGE_COUNT)
    tax: Amount = Field(description="The tax that the invoice states.")
    file_url: FileUrl | None = None

    @model_validator(mode="after")
    def validate_dates_and_lines(self) -> Self:
        if self.due_date < self.invoice_date:
            raise ValueError("dueDate must not be before invoiceDate")
        if len({line.order_line_id for line in self.lines}) < len(self.lines):
            raise ValueError("each line needs its own orderLineId")
        if not any(line.quantity for line in self.lines):
            raise ValueError("at least one line needs a quantity above 0")
        return self


class InvoiceDecisionCreate(RequestModel):
    invoice_id: UUID
    decision: Decision
    reason: Note = ""
    accepted_differences: set[DifferenceKind] = Field(
        default_factory=set, description="Those shown to the approver. Any other refuses an approval."
    )


class InvoiceWithdrawalCreate(RequestModel):
    invoice_id: UUID


class InvoiceOrder(ApiModel):
    id: UUID
    number: str


class InvoiceLineDocument(ApiModel):
    order_id: UUID
    order_line_id: UUID
    name: str
    sold_by_weight: bool
    tax_rate: DecimalString
    ordered_qty: DecimalString
    ordered_unit_price: DecimalString
    received_qty: DecimalString = Field(
        description="A receipt changes it without a new version of the invoice."
    )
    received_net: DecimalString
    covered_qty: DecimalString = Field(description="On invoices that are approved, or pending and earlier.")
    quantity: DecimalString
    unit_price: DecimalString


class InvoiceDocument(ApiModel):
    id: UUID
    supplier_id: UUID
    supplier_name: str
    number: str
    status: Literal["pending", "approved", "rejected", "withdrawn"]
    invoice_date: date
    due_date: date
    orders: list[InvoiceOrder]
    location_ids: list[UUID]
    lines: list[InvoiceLineDocument]
    charges: list[InvoiceCharge]
    net: DecimalString
    tax: DecimalString
    total: DecimalString
    covering_numbers: list[str] = Field(description="The invoices that the lines' `coveredQty` comes from.")
    file_url: str | None
    content_type: str | None
    recorder_id: UUID
    recorder_name: str
    created_at: datetime
    decided_by_name: str | None
    decided_at: datetime | None
    rejection_reason: str | None
    closed_at: datetime | None


class ExportQuery(PageQuery):
    """The days of approval, both included. `limit` counts invoices."""

    start_date: CalendarDate
    end_date: CalendarDate


class ExportRow(ApiModel):
    """An approved invoice's share of one cost centre and tax rate."""

    invoice_id: UUID
    supplier_name: str
    number: str
    invoice_date: date
    due_date: date
    order_numbers: list[str]
    cost_centre_name: str | None = Field(description="Null for a charge on orders of several cost centres.")
    tax_rate: DecimalString
    net: DecimalString
    tax: DecimalString
    total: DecimalString
    approved_by_name: str
    approval_date: date
