"""Turns a price-list file into rows of text cells."""

import csv
import io
from itertools import islice

import charset_normalizer

from purser.price_lists.errors import PriceListTooLargeError, UnreadablePriceListError

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 100_000
HEADER_SEARCH_ROW_COUNT = 50
DELIMITERS = ",;\t|"

Table = list[list[str]]


def build_size_error() -> PriceListTooLargeError:
    return PriceListTooLargeError(maxRowCount=MAX_ROW_COUNT, maxMegabytes=MAX_FILE_MEGABYTES)


def read_csv_rows(text: str, delimiter: str, max_row_count: int) -> Table:
    try:
        return list(islice(csv.reader(io.StringIO(text, newline=""), delimiter=delimiter), max_row_count))
    except csv.Error as error:
        raise UnreadablePriceListError(reason=str(error)) from error


def count_leading_cells(text: str, delimiter: str) -> int:
    return sum(len(row) for row in read_csv_rows(text, delimiter, HEADER_SEARCH_ROW_COUNT))


def read_table(content: bytes) -> Table:
    """Return all rows, empty ones included, so that a row's index is its number in the file less one."""
    if len(content) > MAX_FILE_BYTES:
        raise build_size_error()
    decoded = charset_normalizer.from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if decoded is None:
        raise UnreadablePriceListError(reason="it is not text in UTF-8, UTF-16 or Windows-1252")
    text = str(decoded)
    delimiter = max(DELIMITERS, key=lambda candidate: count_leading_cells(text, candidate))
    rows = read_csv_rows(text, delimiter, MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1)
    if len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
        raise build_size_error()
    return rows
