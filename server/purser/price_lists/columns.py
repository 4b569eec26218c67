"""Finds the header row and maps article fields to columns."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from purser.price_lists.errors import AmbiguousColumnError, MissingColumnError
from purser.price_lists.table import HEADER_SEARCH_ROW_COUNT, Table

REQUIRED_FIELDS = ("sku", "name", "unitPrice")

# Searched in the normalised header. The first field that matches takes the column.
HEADER_PATTERNS = {
    "barcode": r"\b(barcode|ean|ean13|gtin|upc)\b",
    "taxRate": r"\b(vat|tax|mwst|ust|btw|tva|iva)\b(?!.*(price|preis|prijs))",
    "unitPrice": r"\b(price|cost|retail|prix|precio|prezzo)\b|preis\b|prijs\b",
    "sku": r"\bsku\b|\b(item|article|product|art|artikel) ?(number|nummer|no|nr|code)\b|^(code|ref)$",
    "category": r"\b(category|kategorie|warengruppe|hoofdgroep|catégorie|categoría|categoria)\b",
    "name": (
        r"^((item|article|product) ?)?(long )?(name|description)$|^(item|article|product|artikel)$"
        r"|bezeichnung|artikelname|omschrijving|désignation|descripción|descrizione"
    ),
    "packLabel": r"^(pack label|pack ?size|packaging|gebinde|inhalt|inhoud)$",
    "piecesPerPack": r"^pieces per pack$",
}
FIELDS = tuple(HEADER_PATTERNS)


@dataclass(frozen=True)
class ColumnMapping:
    header_index: int
    headers: list[str]
    column_indexes: dict[str, int]


def normalise_header(header: str) -> str:
    """Return lower-case words: `ProductName`, `PRODUCT_NAME` and ` product name ` are equal."""
    return " ".join(re.findall(r"[^\W_]+", re.sub(r"(?<=[a-z]{2})(?=[A-Z][a-z]{2})", " ", header).lower()))


def suggest_field(header: str) -> str | None:
    words = normalise_header(header)
    return next((field for field, pattern in HEADER_PATTERNS.items() if re.search(pattern, words)), None)


def find_header_index(table: Table, chosen_headers: Mapping[str, str]) -> int:
    """Return the index of the leading row that names the most fields."""
    expected_headers = {normalise_header(header) for header in chosen_headers.values()}

    def count_named_fields(row_index: int) -> int:
        row = table[row_index]
        chosen_count = len(expected_headers & {normalise_header(cell) for cell in row})
        return chosen_count + len({suggest_field(cell) for cell in row} - {None})

    return max(range(min(len(table), HEADER_SEARCH_ROW_COUNT)), key=count_named_fields)


def list_candidate_columns(headers: list[str], field: str, chosen_headers: Mapping[str, str]) -> list[int]:
    if field in chosen_headers:
        expected = normalise_header(chosen_headers[field])
        return [index for index, header in enumerate(headers) if normalise_header(header) == expected]
    taken_headers = {normalise_header(header) for header in chosen_headers.values()}
    return [
        index
        for index, header in enumerate(headers)
        if suggest_field(header) == field and normalise_header(header) not in taken_headers
    ]


def map_columns(table: Table, chosen_headers: Mapping[str, str]) -> ColumnMapping:
    """Map each field to the column that `chosen_headers` names, or else to the only one that fits."""
    header_index = find_header_index(table, chosen_headers)
    headers = [cell.strip() for cell in table[header_index]]
    column_indexes = {}
    for field in FIELDS:
        candidates = list_candidate_columns(headers, field, chosen_headers)
        if len(candidates) > 1:
            raise AmbiguousColumnError(field=field, headers=[headers[index] for index in candidates])
        if candidates:
            column_indexes[field] = candidates[0]
        elif field in REQUIRED_FIELDS or field in chosen_headers:
            raise MissingColumnError(field=field, headers=headers)
    return ColumnMapping(header_index, headers, column_indexes)
