from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, computed_field

from purser.core.errors import Problem
from purser.core.schemas import ApiModel, CalendarDate, DecimalString, Name, RequestModel, ShortText
from purser.price_lists.columns import FieldName
from purser.price_lists.models import ImportStatus
from purser.price_lists.numbers import DecimalSeparator
from purser.price_lists.parser import ErrorCode

# The share of a job's time that has passed when it enters each status.
PROGRESS_BY_STATUS = {"reading": 0.05, "comparing": 0.3, "saving": 0.45, "completed": 1.0}

ChangedAspect = Literal["price", "name", "pack", "category", "taxRate", "barcode", "active"]


class UploadQuery(ApiModel):
    supplier_id: UUID
    file_name: Name


class ColumnSample(ApiModel):
    header: str
    samples: list[str]


class SheetLayout(ApiModel):
    name: str = Field(description="Empty for a CSV file.")
    row_count: int
    columns: list[ColumnSample]
    candidates: dict[FieldName, list[str]] = Field(
        description="The headers that each field could have. With several, the user has to choose."
    )
    is_remembered: bool = Field(description="Whether the candidates are those of the supplier's last import.")


class PriceListUpload(ApiModel):
    id: UUID
    supplier_id: UUID
    file_name: str
    sheets: list[SheetLayout]


class ImportSettings(RequestModel):
    sheet_name: ShortText | None = None
    columns: dict[FieldName, Name | None] = Field(
        default_factory=dict,
        description="Headers. Null leaves a field out, and an omitted field is detected.",
    )
    decimal_separator: DecimalSeparator | None = Field(None, description="For prices such as 1,250.")
    valid_from: CalendarDate | None = Field(None, description="Null: today.")
    deactivate_missing: bool = False


class ImportCounts(ApiModel):
    new: int
    changed: int
    unchanged: int
    missing: int
    deactivated: int
    skipped: int
    problems: int = Field(
        description="The skipped rows, and those that import without their barcode or pack."
    )


class PreviewArticle(ApiModel):
    sku: str
    name: str
    unit: str
    pack_size: DecimalString
    pack_label: str
    unit_price: DecimalString | None
    previous_price: DecimalString | None = None
    changes: list[ChangedAspect] = Field(default_factory=list)


class PreviewError(ApiModel):
    field: FieldName | Literal["row"]
    code: ErrorCode
    value: str


class PreviewProblem(ApiModel):
    row_number: int
    sku: str | None
    name: str | None
    is_imported: bool
    errors: list[PreviewError]
    barcode_holder_name: str | None


class ImportPreview(ApiModel):
    """`counts` covers the whole file, while each list holds only its first rows."""

    valid_from: date
    counts: ImportCounts
    new_category_count: int
    new: list[PreviewArticle]
    changed: list[PreviewArticle] = Field(description="The largest relative price moves come first.")
    unchanged: list[PreviewArticle]
    missing: list[PreviewArticle]
    problems: list[PreviewProblem] = Field(description="The skipped rows come first.")


class ImportDocument(ApiModel):
    id: UUID
    supplier_id: UUID
    file_name: str
    author_name: str
    status: ImportStatus
    settings: ImportSettings | None
    counts: ImportCounts | None
    error: Problem | None
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def progress(self) -> float:
        return PROGRESS_BY_STATUS.get(self.status, 0)
