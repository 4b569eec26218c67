"""Finds a sheet's header row and maps article fields to its columns."""

import re
from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from itertools import islice
from typing import Literal, get_args

from purser.core.schemas import MAX_NAME_LENGTH
from purser.core.search import normalise_search_text
from purser.price_lists.errors import AmbiguousColumnError, MissingColumnError, SheetChoiceError
from purser.price_lists.limits import MAX_COLUMN_COUNT, MAX_LEADING_ROW_COUNT
from purser.price_lists.numbers import parse_number
from purser.price_lists.packs import has_multiplier
from purser.price_lists.table import MIN_COLUMN_COUNT, NumberedRow, Sheet

FieldName = Literal[
    "sku", "name", "unitPrice", "barcode", "category", "taxRate",
    "packLabel", "piecesPerPack", "pieceSize", "unit",
]  # fmt: skip
FIELDS: tuple[FieldName, ...] = get_args(FieldName)
REQUIRED_FIELDS: tuple[FieldName, ...] = ("sku", "name", "unitPrice")

# The header of each field's column. None leaves the field out.
ChosenHeaders = Mapping[FieldName, str | None]

SAMPLE_ROW_COUNT = 200
MIN_HEADER_FIELD_COUNT = 2

ARTICLE = "(item|article|product|art|artikel|produkt|articolo|articulo|producto|prodotto|produit)"
PRICE = r"(\b(price|cost|retail|prix|precio|prezzo|ek|(pu|tarif) ht)\b|preis\b|prijs\b)"
NOT_NET_PRICE = (
    r"\b(incl|inkl|inc|including|gross|ttc|con iva|incluido|inclusa|compresa|ivato|lordo"
    r"|date|valid|centre|center|code|currency)\b|brutto"
)
ARTICLE_SUFFIX = rf"( (de|del|du))?( l)? {ARTICLE}"

# Searched in the normalised header, in order. A column goes to the first pattern that matches it, and a
# field's later patterns apply only if its earlier ones matched no column.
HEADER_PATTERNS: list[tuple[FieldName, str]] = [
    (
        "barcode",
        r"\b(bar ?code|ean|ean13|eancode|gtin|upc|strichcode|gencod|code barres?|codigo de barras"
        r"|codice a barre)\b",
    ),
    ("unitPrice", rf"^(?!.*({NOT_NET_PRICE})).*{PRICE}"),
    ("taxRate", rf"^(?!.*({PRICE}|amount|betrag|code)).*\b(vat|tax|mwst|ust|btw|tva|iva|steuersatz)\b"),
    ("sku", rf"\bsku\b|\b({ARTICLE}|bestell|order) ?(number|nummer|no|nr|code|id)\b"),
    ("sku", rf"^(code|ref|reference|referencia|codigo|codice|cod)({ARTICLE_SUFFIX}| fournisseur)?$"),
    (
        "category",
        r"^(?!.*\bsub).*\b(category|kategorie|warengruppe|hoofdgroep|categorie|categoria|famille|famig?lia)\b",
    ),
    ("name", rf"^({ARTICLE} ?)?(long )?(name|naam|nom|nombre|nome|bezeichnung)$"),
    ("name", rf"^(nom|nombre|nome){ARTICLE_SUFFIX}$|^denominacion$"),
    ("name", r"^(\w+ )?description$|bezeichnung|omschrijving|designation|libelle|descripcion|descrizione"),
    ("name", rf"^{ARTICLE}$"),
    ("sku", rf"^({ARTICLE}|nr|no|number|nummer|id)$"),
    (
        "piecesPerPack",
        r"\b(pieces|units|bottles|containers?|qty|quantity) per (pack|case|box|sell unit)\b"
        r"|^(case (pack|size|qty)|stuck (pro|je) \w+|colisage|pieces par colis)$"
        r"|^((unidades|uds)( por)? caja|pezzi per (cartone|confezione))$",
    ),
    (
        "pieceSize",
        r"\b(litres|liters|ml|kg) per (container|piece|bottle)|\bvolume\b|^(bottle |piece )?size\b",
    ),
    (
        "packLabel",
        r"^(pack ?(label|size)?|packaging|packing|gebinde|verpackung|ve|vpe|conditionnement|cdt|confezione)$",
    ),
    ("pieceSize", r"^(contents?|inhalt|inhoud|contenance|contenido|contenuto|formato)\b"),
    (
        "unit",
        r"^((base )?unit( of measure)?|uom|einheit|eenheid|unite"
        r"|unidad( de medida)?|unita( di misura)?|u ?m)$",
    ),
]


@dataclass(frozen=True)
class Layout:
    """A sheet's table. Each of `headers` is unique; a column without a header has its letter."""

    sheet_name: str
    headers: list[str]
    rows: list[NumberedRow]
    # The columns that each field could be in.
    candidates: dict[FieldName, list[str]]

    @property
    def is_recognised(self) -> bool:
        return len(self.candidates) >= MIN_HEADER_FIELD_COUNT

    def find_header(self, text: str) -> str | None:
        if text in self.headers:
            return text
        words = normalise_header(text)
        return next((header for header in self.headers if normalise_header(header) == words), None)

    def list_samples(self, header: str) -> list[str]:
        return list_samples(self.rows, self.headers.index(header))


def normalise_header(header: str) -> str:
    """Return lower-case words: `ProductName`, `PRODUCT_NAME` and ` product name ` are equal."""
    split_header = re.sub(r"(?<=[a-z]{2})(?=[A-Z][a-z]{2})", " ", header[:MAX_NAME_LENGTH])
    return " ".join(re.findall(r"[^\W_]+", normalise_search_text(split_header.replace("#", " no "))))


def format_column_letter(index: int) -> str:
    quotient, remainder = divmod(index, 26)
    return (format_column_letter(quotient - 1) if quotient else "") + chr(ord("A") + remainder)


def list_samples(rows: list[NumberedRow], index: int) -> list[str]:
    cells = (cells[index].strip() for _, cells in islice(rows, SAMPLE_ROW_COUNT) if index < len(cells))
    return [cell[:MAX_NAME_LENGTH] for cell in cells if cell]


def match_headers(headers: list[str]) -> dict[FieldName, list[int]]:
    """Return the indexes of the `headers` that name each field."""
    free_headers = dict(enumerate(normalise_header(header) for header in headers[:MAX_COLUMN_COUNT]))
    matches: dict[FieldName, list[int]] = {}
    for field, pattern in HEADER_PATTERNS:
        indexes = [index for index, words in free_headers.items() if re.search(pattern, words)]
        if indexes and field not in matches:
            matches[field] = indexes
            free_headers = {index: words for index, words in free_headers.items() if index not in indexes}
    return matches


def is_number(cell: str) -> bool:
    return len(cell) <= MAX_NAME_LENGTH and parse_number(cell, ".") is not None


def count_filled_cells(cells: list[str]) -> int:
    return sum(1 for cell in cells if cell.strip())


def find_table_start(rows: list[NumberedRow]) -> tuple[int, bool]:
    """Return the index of the table's first row, and whether that row is a header."""
    leading_rows = [cells[:MAX_COLUMN_COUNT] for _, cells in rows[:MAX_LEADING_ROW_COUNT]]
    field_counts = [len(match_headers(cells)) for cells in leading_rows]
    if max(field_counts) >= MIN_HEADER_FIELD_COUNT:
        return field_counts.index(max(field_counts)), True
    # The headers are in another language or absent. A header row holds no number.
    wide_indexes = (
        index for index, cells in enumerate(leading_rows) if count_filled_cells(cells) >= MIN_COLUMN_COUNT
    )
    index = next(wide_indexes, 0)
    return index, not any(map(is_number, leading_rows[index]))


def build_unique_headers(cells: list[str]) -> list[str]:
    texts = [" ".join(cell.replace("\x00", "")[: MAX_NAME_LENGTH // 2].split()) for cell in cells]
    headers = [text or format_column_letter(index) for index, text in enumerate(texts)]
    counts = Counter(map(normalise_header, headers))
    return [
        header if counts[normalise_header(header)] == 1 else f"{header} ({format_column_letter(index)})"
        for index, header in enumerate(headers)
    ]


def match_headerless_columns(rows: list[NumberedRow], width: int) -> dict[FieldName, list[int]]:
    """Recognise only the order SKU, name, price, in a table that has no further column."""
    indexes = [index for index in range(width) if list_samples(rows, index)]
    if len(indexes) != len(REQUIRED_FIELDS):
        return {}
    _, names, prices = (list_samples(rows, index) for index in indexes)
    if any(map(is_number, names)) or not is_number(prices[0]):
        return {}
    return {field: [index] for field, index in zip(REQUIRED_FIELDS, indexes, strict=True)}


def correct_pack_columns(matches: dict[FieldName, list[int]], rows: list[NumberedRow]) -> None:
    """Suppliers use the same headers for a pack's text, its piece count and a piece's size."""

    def list_field_samples(field: FieldName) -> list[str]:
        return [sample for index in matches.get(field, []) for sample in list_samples(rows, index)]

    if "packLabel" not in matches and any(map(has_multiplier, list_field_samples("pieceSize"))):
        matches["packLabel"] = matches.pop("pieceSize")
    elif (
        matches.keys() >= {"packLabel", "pieceSize"}
        and "piecesPerPack" not in matches
        and all(sample.isdigit() for sample in list_field_samples("packLabel"))
    ):
        matches["piecesPerPack"] = matches.pop("packLabel")


def detect_layout(sheet: Sheet) -> Layout:
    start_index, has_header = find_table_start(sheet.rows)
    first_cells = sheet.rows[start_index][1][:MAX_COLUMN_COUNT]
    if has_header:
        # A list that was laid out for printing repeats its header on each page.
        rows = [row for row in sheet.rows[start_index + 1 :] if row[1] != first_cells]
        headers = build_unique_headers(first_cells)
        matches = match_headers(first_cells)
        correct_pack_columns(matches, rows)
    else:
        rows = sheet.rows[start_index:]
        headers = build_unique_headers([""] * len(first_cells))
        matches = match_headerless_columns(rows, len(headers))
    candidates = {field: [headers[index] for index in indexes] for field, indexes in matches.items()}
    return Layout(sheet.name, headers, rows, candidates)


def detect_layouts(sheets: list[Sheet]) -> list[Layout]:
    """Return the sheets that look like a price list, or all sheets if none does."""
    layouts = [detect_layout(sheet) for sheet in sheets]
    return [layout for layout in layouts if layout.is_recognised] or layouts


def choose_layout(layouts: list[Layout], sheet_name: str | None) -> Layout:
    chosen_layouts = [layout for layout in layouts if sheet_name in (None, layout.sheet_name)]
    if len(chosen_layouts) != 1:
        raise SheetChoiceError(sheetNames=[layout.sheet_name for layout in layouts])
    return chosen_layouts[0]


def list_candidates(layout: Layout, chosen_headers: ChosenHeaders) -> dict[FieldName, list[str]]:
    """Return the headers that each field could have, with `chosen_headers` in place of the detected ones."""
    chosen: dict[FieldName, list[str]] = {}
    for field, text in chosen_headers.items():
        header = layout.find_header(text) if text else None
        chosen[field] = [header] if header else []
    taken_headers = {header for headers in chosen.values() for header in headers}
    return {
        field: chosen.get(
            field, [header for header in layout.candidates.get(field, []) if header not in taken_headers]
        )
        for field in FIELDS
    }


def map_columns(layout: Layout, chosen_headers: ChosenHeaders) -> dict[FieldName, int]:
    """Return the index of each field's column. Raises where that would be a guess."""
    column_indexes = {}
    for field, headers in list_candidates(layout, chosen_headers).items():
        if len(headers) > 1:
            raise AmbiguousColumnError(field=field, headers=headers)
        if headers:
            column_indexes[field] = layout.headers.index(headers[0])
        elif field in REQUIRED_FIELDS or chosen_headers.get(field):
            raise MissingColumnError(field=field, headers=layout.headers)
    return column_indexes
