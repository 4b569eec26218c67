"""Parses a price-list file into validated rows. Needs no database."""

import re
import unicodedata
from dataclasses import dataclass, field
from decimal import ROUND_HALF_UP, Decimal
from typing import Literal

from purser.catalogue.rules import is_gtin
from purser.catalogue.schemas import MAX_PIECE_COUNT
from purser.core.schemas import (
    MAX_AMOUNT,
    MAX_NAME_LENGTH,
    format_decimal,
    pad_to_two_decimals,
    strip_trailing_zeros,
)
from purser.price_lists import numbers, packs
from purser.price_lists.columns import (
    ChosenHeaders,
    FieldName,
    Layout,
    choose_layout,
    detect_layouts,
    map_columns,
    normalise_header,
)
from purser.price_lists.errors import AmbiguousNumberError, EmptyPriceListError
from purser.price_lists.limits import MAX_ROW_COUNT
from purser.price_lists.numbers import DecimalSeparator, NumberCell
from purser.price_lists.table import build_size_error, read_sheets

PACK_FIELDS = frozenset({"packLabel", "piecesPerPack", "pieceSize", "unit"})
PRICE_PRECISION = Decimal("0.0001")
TAX_RATE_DECIMALS = 3
# Shorter digit strings pass the check digit too often to be taken for a GTIN that lost its zeros.
MIN_BARCODE_DIGIT_COUNT = 6

EMPTY_MARKERS = {"-", "--", "–", "—", "NA", "N/A", "n/a", "#N/A", "#NV", "NULL", "null", "NaN", "nan", "None"}
INVISIBLE_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u2060\ufeff]")
# NFKC applies only to these, because it would also rewrite the ½ and ™ of a name.
FULL_WIDTH_PATTERN = re.compile("[\uff01-\uff5e]+")
# Spreadsheets keep a value as text with `="00417"` or `'00417`.
TEXT_GUARD_PATTERN = re.compile(r"""="(.*)"|'((?![A-Za-z]).*)""")
SCIENTIFIC_PATTERN = re.compile(r"[0-9]([.,][0-9]+[eE]\+?|[eE]\+)[0-9]+")

ErrorCode = Literal[
    "missing", "invalid", "scientific_notation", "repeated", "in_use", "in_stock", "extra_cells"
]
Cells = dict[FieldName, str]


@dataclass(frozen=True, slots=True)
class RowError:
    field: FieldName | Literal["row"]
    code: ErrorCode
    value: str


@dataclass(slots=True)
class PriceListRow:
    """One data row. An optional field is None where the file does not state it."""

    row_number: int
    sku: str | None = None
    name: str | None = None
    unit_price: Decimal | None = None
    # A GTIN, as a label prints it.
    barcode: str | None = None
    category: str | None = None
    tax_rate: Decimal | None = None
    pack_label: str | None = None
    pack: packs.Pack | None = None
    errors: list[RowError] = field(default_factory=list)

    @property
    def is_importable(self) -> bool:
        """A faulty barcode is left off, while any other error leaves the row out."""
        return not self.errors or all(error.field == "barcode" for error in self.errors)

    @property
    def normalised_barcode(self) -> str | None:
        return self.barcode.zfill(14) if self.barcode else None


@dataclass(frozen=True)
class ColumnFormats:
    """What holds for whole columns, and so cannot be read from one cell."""

    decimal_separator: DecimalSeparator | None
    # 100 where the rates are fractions, which is how a workbook stores cells formatted as percent.
    tax_rate_factor: int
    # The measure that a header names, as in `Volume (ml)`.
    header_measures: dict[FieldName, str]


def narrow_characters(match: re.Match[str]) -> str:
    return unicodedata.normalize("NFKC", match[0])


def clean_cell(cell: str) -> str:
    if isinstance(cell, NumberCell):
        return cell
    if not (cell.isascii() and cell.isprintable()):
        cell = unicodedata.normalize(
            "NFC", FULL_WIDTH_PATTERN.sub(narrow_characters, INVISIBLE_PATTERN.sub("", cell))
        )
    text = " ".join(cell.split())
    if text.startswith(("=", "'")) and (guard := TEXT_GUARD_PATTERN.fullmatch(text)):
        text = (guard[1] or guard[2] or "").strip()
    return "" if text in EMPTY_MARKERS else text


def parse_text(row: PriceListRow, cells: Cells, name: FieldName, *, required: bool = False) -> str | None:
    text = cells.get(name, "")
    if not text and required:
        row.errors.append(RowError(name, "missing", text))
    elif len(text) > MAX_NAME_LENGTH:
        row.errors.append(RowError(name, "invalid", text[:MAX_NAME_LENGTH]))
        return None
    return text or None


def parse_identifier(
    row: PriceListRow, cells: Cells, name: FieldName, *, required: bool = False
) -> str | None:
    """Refuses scientific notation, in which a spreadsheet has already dropped digits."""
    text = parse_text(row, cells, name, required=required)
    if text and SCIENTIFIC_PATTERN.fullmatch(text):
        row.errors.append(RowError(name, "scientific_notation", text))
        return None
    return text and str(text)


def parse_price(row: PriceListRow, cells: Cells, formats: ColumnFormats) -> Decimal | None:
    text = parse_text(row, cells, "unitPrice", required=True)
    if text is None:
        return None
    value = numbers.parse_number(text, formats.decimal_separator)
    if value is None or value > MAX_AMOUNT:
        code: ErrorCode = "scientific_notation" if SCIENTIFIC_PATTERN.fullmatch(text) else "invalid"
        row.errors.append(RowError("unitPrice", code, text))
        return None
    return pad_to_two_decimals(value.quantize(PRICE_PRECISION, ROUND_HALF_UP))


def parse_barcode(row: PriceListRow, cells: Cells) -> str | None:
    """Restores the leading zeros that spreadsheets drop from a GTIN. Only zeros mean that there is none."""
    text = parse_identifier(row, cells, "barcode")
    if text is None:
        return None
    digits = text if text.isdigit() else re.sub(r"[.,]0+$|[ -]", "", text)
    if not digits.strip("0"):
        return None
    code = digits if len(digits) == 8 else digits.zfill(12)
    if len(digits) >= MIN_BARCODE_DIGIT_COUNT and is_gtin(code):
        return code
    row.errors.append(RowError("barcode", "invalid", text))
    return None


def parse_rate(text: str) -> Decimal | None:
    """A rate has no thousands, so `7,000` is 7."""
    return numbers.parse_number(text, "," if "," in text else ".")


def parse_tax_rate(row: PriceListRow, cells: Cells, formats: ColumnFormats) -> Decimal | None:
    text = parse_text(row, cells, "taxRate")
    if text is None:
        return None
    rate = parse_rate(text)
    if rate is None or rate * formats.tax_rate_factor > 100:
        row.errors.append(RowError("taxRate", "invalid", text))
        return None
    return strip_trailing_zeros(round(rate * formats.tax_rate_factor, TAX_RATE_DECIMALS))


def parse_piece_count(row: PriceListRow, cells: Cells, formats: ColumnFormats) -> int | None:
    text = parse_text(row, cells, "piecesPerPack")
    if text is None:
        return None
    count = numbers.parse_number(text, formats.decimal_separator)
    if count is None or count > MAX_PIECE_COUNT or count != int(count):
        row.errors.append(RowError("piecesPerPack", "invalid", text))
        return None
    return int(count) or None


def read_size_text(row: PriceListRow, cells: Cells, name: FieldName, formats: ColumnFormats) -> str | None:
    """Return the cell. A bare number gets the measure of the unit column or of its header."""
    text = parse_text(row, cells, name)
    measure = cells.get("unit") or formats.header_measures.get(name)
    if text is None or not measure or not re.fullmatch(r"[0-9.,]+", text):
        return text
    # The fourth decimal keeps a workbook's 1.125 from being read as a thousand.
    is_padded = isinstance(text, NumberCell) and numbers.is_ambiguous_number(str(text))
    return f"{text}{'0' if is_padded else ''} {measure}"


def parse_pack(row: PriceListRow, cells: Cells, formats: ColumnFormats) -> None:
    piece_count = parse_piece_count(row, cells, formats)
    label = read_size_text(row, cells, "packLabel", formats)
    piece_size = read_size_text(row, cells, "pieceSize", formats)
    unit = parse_text(row, cells, "unit")
    # A size column may also hold a clothing size or a length, so a bare number there is no piece count.
    is_piece_measured = piece_size is not None and not piece_size.isdigit()
    if label is None and piece_size and is_piece_measured:
        is_multiplied = piece_count and piece_count > 1 and not packs.has_multiplier(piece_size)
        label = f"{piece_count} × {piece_size}" if is_multiplied else piece_size
    elif label is None and unit and not piece_count:
        label = f"1 {unit}" if unit.lower() in packs.MEASURES else unit

    pack = packs.parse_pack(label, formats.decimal_separator) if label else None
    if piece_count:
        pack = (
            packs.Pack(pack.unit, pack.size, piece_count)
            if pack
            else packs.Pack("piece", Decimal(piece_count), piece_count)
        )
    row.pack = pack
    # The app words a bare count itself.
    row.pack_label = (
        packs.format_pack_label(label)[:MAX_NAME_LENGTH] if label and not label.isdigit() else None
    )


def parse_row(row_number: int, cells: Cells, formats: ColumnFormats) -> PriceListRow:
    row = PriceListRow(row_number)
    row.sku = parse_identifier(row, cells, "sku", required=True)
    row.name = parse_text(row, cells, "name", required=True)
    row.unit_price = parse_price(row, cells, formats)
    row.barcode = parse_barcode(row, cells)
    row.category = parse_text(row, cells, "category")
    row.tax_rate = parse_tax_rate(row, cells, formats)
    if not PACK_FIELDS.isdisjoint(cells):
        parse_pack(row, cells, formats)
    return row


def detect_price_separator(layout: Layout, header: str, prices: list[str]) -> DecimalSeparator | None:
    """Raises if a price can be read in two ways and the other prices do not settle it."""
    if separator := numbers.detect_decimal_separator(prices):
        return separator
    for (row_number, _), text in zip(layout.rows, prices, strict=True):
        if numbers.is_ambiguous_number(text):
            with_point, with_comma = numbers.match_number(text, "."), numbers.match_number(text, ",")
            if with_point is not None and with_comma is not None:
                raise AmbiguousNumberError(
                    rowNumber=row_number,
                    value=text,
                    header=header,
                    withPoint=format_decimal(pad_to_two_decimals(with_point)),
                    withComma=format_decimal(pad_to_two_decimals(with_comma)),
                )
    return None


def detect_tax_rate_factor(rows: list[Cells]) -> int:
    texts = {cells.get("taxRate", "") for cells in rows}
    are_fractions = not any("%" in text or (parse_rate(text) or 0) >= 1 for text in texts)
    return 100 if are_fractions else 1


def detect_formats(
    layout: Layout,
    column_indexes: dict[FieldName, int],
    rows: list[Cells],
    separator: DecimalSeparator | None,
) -> ColumnFormats:
    headers = {name: layout.headers[index] for name, index in column_indexes.items()}
    prices = [cells.get("unitPrice", "") for cells in rows]
    return ColumnFormats(
        decimal_separator=separator or detect_price_separator(layout, headers["unitPrice"], prices),
        tax_rate_factor=detect_tax_rate_factor(rows),
        header_measures={
            name: "L" if packs.MEASURES[word] == packs.MEASURES["l"] else word
            for name, header in headers.items()
            for word in normalise_header(header).split()
            # A lone `G` or `L` is a column's letter.
            if word in packs.MEASURES and len(header) > 1
        },
    )


def flag_extra_cells(layout: Layout, rows: list[PriceListRow]) -> None:
    """An unquoted delimiter shifts a row's cells, so that `2,40` would be read as 2."""
    width = len(layout.headers)
    for row, (_, cells) in zip(rows, layout.rows, strict=True):
        if len(cells) > width and (extra_text := clean_cell(" ".join(cells[width:]))):
            row.errors.append(RowError("row", "extra_cells", extra_text[:MAX_NAME_LENGTH]))


def flag_repeated_values(rows: list[PriceListRow]) -> None:
    """The first row with a SKU or a barcode keeps it."""
    skus: set[str | None] = set()
    barcodes: set[str] = set()
    for row in rows:
        if row.sku in skus and row.is_importable:
            row.errors.append(RowError("sku", "repeated", row.sku or ""))
        if not row.is_importable:
            continue
        skus.add(row.sku)
        if (barcode := row.normalised_barcode) in barcodes:
            row.errors.append(RowError("barcode", "repeated", row.barcode or ""))
            row.barcode = None
        elif barcode:
            barcodes.add(barcode)


def read_layouts(content: bytes) -> list[Layout]:
    layouts = [layout for layout in detect_layouts(read_sheets(content)) if layout.rows]
    if not layouts:
        raise EmptyPriceListError
    if any(len(layout.rows) > MAX_ROW_COUNT for layout in layouts):
        raise build_size_error()
    return layouts


def parse_price_list(
    content: bytes,
    chosen_headers: ChosenHeaders,
    decimal_separator: DecimalSeparator | None = None,
    sheet_name: str | None = None,
) -> list[PriceListRow]:
    """Fields that `chosen_headers` omits are mapped by their headers. Raises where that would be a guess."""
    layout = choose_layout(read_layouts(content), sheet_name)
    column_indexes = map_columns(layout, chosen_headers)
    mapped_rows = [
        {name: clean_cell(cells[index]) for name, index in column_indexes.items() if index < len(cells)}
        for _, cells in layout.rows
    ]
    formats = detect_formats(layout, column_indexes, mapped_rows, decimal_separator)
    rows = [
        parse_row(row_number, cells, formats)
        for (row_number, _), cells in zip(layout.rows, mapped_rows, strict=True)
    ]
    flag_extra_cells(layout, rows)
    flag_repeated_values(rows)
    return rows
