import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from purser.core.pagination import Page, PageQuery
from purser.core.schemas import ApiModel, CalendarDate, DecimalString

MAX_PERIOD_DAYS = 3660

Dimension = Literal["supplier", "category", "costCentre", "article"]
Interval = Literal["day", "week", "month"]
TransactionType = Literal["order", "goodsReceipt", "transfer", "writeOff", "inventoryCount", "invoice"]
OptionalReference = Annotated[
    UUID | Literal["none"] | None, Field(description="`none` matches lines without one.")
]


class Period(ApiModel):
    """Both dates are included."""

    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def validate_length(self) -> Self:
        if not 0 <= (self.end_date - self.start_date).days <= MAX_PERIOD_DAYS:
            raise ValueError(f"endDate must be 0 to {MAX_PERIOD_DAYS} days after startDate")
        return self


class ReportFilter(Period):
    supplier_id: UUID | None = None
    cost_centre_id: UUID | None = None
    location_id: UUID | None = None
    category_id: OptionalReference = None
    article_id: OptionalReference = None

    @property
    def has_line_filter(self) -> bool:
        return self.category_id is not None or self.article_id is not None


class SpendQuery(ReportFilter):
    interval: Interval
    previous_start_date: CalendarDate


class BreakdownQuery(ReportFilter):
    dimension: Dimension


class TransactionQuery(ReportFilter, PageQuery):
    type: TransactionType | None = None


class SpendBucket(ApiModel):
    start_date: datetime.date
    end_date: datetime.date
    amount: DecimalString


class SpendComparison(ApiModel):
    """While the period is running, both amounts cover only as many days as have passed."""

    amount: DecimalString
    previous_amount: DecimalString
    is_partial: bool


class SpendReport(ApiModel):
    total: DecimalString
    buckets: list[SpendBucket]
    comparison: SpendComparison
    pending_net: DecimalString
    pending_count: int


class BreakdownRow(ApiModel):
    id: UUID | None
    name: str | None
    amount: DecimalString


class Breakdown(ApiModel):
    total: DecimalString
    rows: list[BreakdownRow] = Field(description="The largest, in descending order.")
    other_amount: DecimalString = Field(description="The part of `total` that `rows` leaves out.")


class BudgetRow(ApiModel):
    cost_centre_id: UUID
    name: str
    budget: DecimalString | None = Field(description="The monthly budget, pro rata for the period.")
    spend: DecimalString


class PriceChange(ApiModel):
    article_id: UUID
    name: str
    supplier_name: str
    pack_label: str
    date: datetime.date
    previous_price: DecimalString
    unit_price: DecimalString


class PriceChangeReport(ApiModel):
    count: int
    changes: list[PriceChange] = Field(description="The largest relative changes.")


class Transaction(ApiModel):
    type: TransactionType
    id: UUID
    date: datetime.date
    number: str
    title: str
    status: str
    cost_centre_id: UUID | None
    location_id: UUID | None
    amount: DecimalString = Field(
        description="What the document adds to its type's total. For an order, its spend."
    )
    net: DecimalString = Field(description="The document's own net value, whether or not it counts.")


class TransactionTotal(ApiModel):
    type: TransactionType
    count: int
    amount: DecimalString


class TransactionPage(Page[Transaction]):
    totals: list[TransactionTotal] = Field(description="Of the whole filtered list. Only on the first page.")
