import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from purser.core.pagination import Page, PageQuery
from purser.core.schemas import ApiModel, CalendarDate, DecimalString

VarianceKind = Literal["shortfall", "surplus", "consumption", "opening"]


class LinePageQuery(PageQuery):
    # Each page repeats the aggregation, so an export asks for large pages.
    limit: int = Field(50, ge=1, le=20_000)
    location_id: UUID | None = None


class HoldingQuery(LinePageQuery):
    category_id: Annotated[
        UUID | Literal["none"] | None, Field(description="`none` matches articles without a category.")
    ] = None


class StockValueQuery(HoldingQuery):
    date: CalendarDate = Field(
        description="The stock at the end of this day in the organisation's time zone."
    )


class SlowMoverQuery(HoldingQuery):
    idle_day_count: int = Field(ge=1, le=3660)


class VarianceFilter(ApiModel):
    """Selects the signed counts that were submitted from `startDate` to `endDate`, both included."""

    start_date: CalendarDate
    end_date: CalendarDate
    location_id: UUID | None = None

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError("endDate must not be before startDate")
        return self


class VarianceLineQuery(VarianceFilter, LinePageQuery):
    count_id: UUID | None = None
    kind: VarianceKind | None = None


class ArticleLine(ApiModel):
    """One article at one location. `quantity` is in pieces."""

    article_id: UUID
    name: str
    sku: str
    category_id: UUID | None
    image_url: str | None
    unit: str
    pack_size: DecimalString
    pack_label: str
    pieces_per_pack: int
    sold_by_weight: bool
    location_id: UUID
    quantity: DecimalString
    value: DecimalString


class HoldingLine(ArticleLine):
    unit_cost: DecimalString = Field(description="The average cost per piece.")
    last_outflow_at: datetime.datetime | None = Field(
        None, description="Slow movers only. Null if nothing has ever left."
    )


class HoldingGroup(ApiModel):
    id: UUID | None
    value: DecimalString


class HoldingSummary(ApiModel):
    """The groups are sorted by value, the highest first."""

    value: DecimalString
    line_count: int
    by_location: list[HoldingGroup]
    by_category: list[HoldingGroup]


class HoldingReport(Page[HoldingLine]):
    """The lines are sorted by value, the highest first."""

    summary: HoldingSummary | None = Field(description="Of all lines. Only the first page has it.")


class CountVariance(ApiModel):
    """The signed value of each `VarianceKind` in one count, with its corrections applied."""

    id: UUID
    number: str
    date: datetime.date
    location_id: UUID
    shortfall: DecimalString
    surplus: DecimalString
    consumption: DecimalString
    opening: DecimalString
    is_corrected: bool = Field(description="Whether a movement from before the count arrived after signing.")


class VarianceReport(ApiModel):
    counts: list[CountVariance]


class VarianceLine(ArticleLine):
    kind: VarianceKind
