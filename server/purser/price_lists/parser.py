"""Parses a price-list file into validated rows. Needs no database."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from decimal import Decimal

from purser.catalogue.rules import is_gtin, normalise_barcode
from purser.catalogue.schemas import MAX_PIECE_COUNT
from purser.core.schemas import MAX_AMOUNT, MAX_NAME_LENGTH, pad_to_two_decimals, strip_trailing_zeros
from purser.price_lists.columns import ColumnMapping, map_columns
from purser.price_lists.errors import AmbiguousNumberError, UnreadablePriceListError
from purser.price_lists.numbers import (
    DecimalSeparator,
    detect_decimal_separator,
    is_ambiguous_number,
    parse_number,
)
from purser.price_lists.table import MAX_ROW_COUNT, build_size_error, read_table

MAX_PRICE_DECIMALS = 4

NumberedCells = tuple[int, dict[str, str]]


@dataclass(frozen=True, slots=True)
class RowError:
    field: str
    code: str
    value: str


@dataclass(slots=True)
class PriceListRow:
    """One data row. An optional field is None where the file does not state it."""

    row_number: int
    sku: str | None = None
    name: str | None = None
    unit_price: Decimal | None = None
    barcode: str | None = None
    category: str | None = None
    tax_rate: Decimal | None = None
    pack_label: str | None = None
    pieces_per_pack: int | None = None
    errors: list[RowError] = field(default_factory=list)

    @property
    def is_importable(self) -> bool:
        """A faulty barcode is left off, while any other error leaves the row out."""
        return all(error.field == "barcode" for error in self.errors)

    @property
    def normalised_barcode(self) -> str | None:
        return normalise_barcode(self.barcode) if self.barcode else None


def parse_text(row: PriceListRow, cells: dict[str, str], name: str, *, required: bool = False) -> str | None:
    text = cells.get(name, "")
    if not text and required:
        row.errors.append(RowError(name, "missing", text))
    elif len(text) > MAX_NAME_LENGTH or "\x00" in text:
        row.errors.append(RowError(name, "invalid", text[:MAX_NAME_LENGTH].replace("\x00", "")))
        return None
    return text or None


def parse_decimal(
    row: PriceListRow,
    name: str,
    text: str | None,
    separator: DecimalSeparator,
    *,
    maximum: int,
    decimals: int,
) -> Decimal | None:
    if text is None:
        return None
    value = parse_number(text, separator)
    if value is None or value > maximum or value != round(value, decimals):
        row.errors.append(RowError(name, "invalid", text))
        return None
    return strip_trailing_zeros(value)


def parse_barcode(row: PriceListRow, text: str | None) -> str | None:
    """Return the code as a label prints it. Restores the leading zeros that spreadsheets drop from a GTIN."""
    if text is None or is_gtin(text):
        return text
    if text.isdigit() and is_gtin(text.zfill(12)):
        return text.zfill(12)
    row.errors.append(RowError("barcode", "invalid", text))
    return None


def parse_row(row_number: int, cells: dict[str, str], separator: DecimalSeparator) -> PriceListRow:
    row = PriceListRow(row_number)
    row.sku = parse_text(row, cells, "sku", required=True)
    row.name = parse_text(row, cells, "name", required=True)
    price_text = parse_text(row, cells, "unitPrice", required=True)
    price = parse_decimal(
        row, "unitPrice", price_text, separator, maximum=MAX_AMOUNT, decimals=MAX_PRICE_DECIMALS
    )
    row.unit_price = None if price is None else pad_to_two_decimals(price)
    row.barcode = parse_barcode(row, parse_text(row, cells, "barcode"))
    row.category = parse_text(row, cells, "category")
    row.tax_rate = parse_decimal(
        row, "taxRate", cells.get("taxRate") or None, separator, maximum=100, decimals=3
    )
    row.pack_label = parse_text(row, cells, "packLabel")
    pieces_text = cells.get("piecesPerPack") or None
    pieces = parse_decimal(row, "piecesPerPack", pieces_text, separator, maximum=MAX_PIECE_COUNT, decimals=0)
    row.pieces_per_pack = int(pieces) if pieces else None
    return row


def choose_decimal_separator(rows: list[NumberedCells], mapping: ColumnMapping) -> DecimalSeparator:
    if separator := detect_decimal_separator(cells["unitPrice"] for _, cells in rows):
        return separator
    for row_number, cells in rows:
        if is_ambiguous_number(cells["unitPrice"]):
            header = mapping.headers[mapping.column_indexes["unitPrice"]]
            raise AmbiguousNumberError(rowNumber=row_number, value=cells["unitPrice"], header=header)
    return "."


def flag_repeated_values(rows: list[PriceListRow]) -> None:
    """The first row with a SKU or a barcode keeps it."""
    skus: set[str | None] = set()
    barcodes: set[str] = set()
    for row in rows:
        if row.is_importable and row.sku in skus:
            row.errors.append(RowError("sku", "repeated", row.sku or ""))
        if not row.is_importable:
            continue
        skus.add(row.sku)
        if (barcode := row.normalised_barcode) in barcodes:
            row.errors.append(RowError("barcode", "repeated", row.barcode or ""))
            row.barcode = None
        elif barcode:
            barcodes.add(barcode)


def parse_price_list(
    content: bytes, chosen_headers: Mapping[str, str], decimal_separator: DecimalSeparator | None = None
) -> list[PriceListRow]:
    table = read_table(content)
    if not table:
        raise UnreadablePriceListError(reason="it is empty")
    mapping = map_columns(table, chosen_headers)
    numbered_cells = [
        (
            row_number,
            {name: "".join(row[index : index + 1]).strip() for name, index in mapping.column_indexes.items()},
        )
        for row_number, row in enumerate(table[mapping.header_index + 1 :], start=mapping.header_index + 2)
        if "".join(row).strip()
    ]
    if len(numbered_cells) > MAX_ROW_COUNT:
        raise build_size_error()
    separator = decimal_separator or choose_decimal_separator(numbered_cells, mapping)
    rows = [parse_row(row_number, cells, separator) for row_number, cells in numbered_cells]
    flag_repeated_values(rows)
    return rows
