"""Turns a CSV or XLSX file into sheets of text cells."""

import csv
import io
import json
import math
import subprocess
import sys
import zipfile
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from typing import Any

import charset_normalizer

from purser.core.file_storage import MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES
from purser.price_lists import limits, workbook_reader
from purser.price_lists.errors import (
    EmptyPriceListError,
    MalformedRowError,
    PriceListTooLargeError,
    UnreadablePriceListError,
)
from purser.price_lists.numbers import NumberCell

ZIP_SIGNATURE = b"PK\x03\x04"
# The first encoding in which the whole file is valid wins. The sample is minimal because the library rates it
# as prose, by which a table of digits and currency signs reads better in the wrong encoding.
DECODING_OPTIONS: dict[str, Any] = {
    "cp_isolation": ["utf_8", "utf_16", "cp1252"],
    "steps": 1,
    "chunk_size": 1,
    "threshold": math.inf,
}
# On a tie the earlier one wins, because commas also occur in names and prices.
DELIMITERS = "\t;|,"
DELIMITER_SAMPLE_LENGTH = 32_000
# Some systems leave a stray NUL in a text, while a binary file has many.
MAX_NUL_SHARE = 0.05
# SKU, name and price.
MIN_COLUMN_COUNT = 3

NumberedRow = tuple[int, list[str]]


@dataclass(frozen=True)
class Sheet:
    """`rows` are the non-empty rows, numbered as a spreadsheet shows them. A CSV file's `name` is empty."""

    name: str
    rows: list[NumberedRow]


def build_size_error() -> PriceListTooLargeError:
    return PriceListTooLargeError(maxRowCount=limits.MAX_ROW_COUNT, maxMegabytes=MAX_UPLOAD_MEGABYTES)


def count_aligned_rows(sample: str, delimiter: str) -> int:
    """Return the size of the largest group of rows that `delimiter` splits into equally many cells."""
    rows = csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter, skipinitialspace=True)
    width_counts = Counter(len(cells) for cells in rows if len(cells) >= MIN_COLUMN_COUNT)
    return max(width_counts.values(), default=0)


def iterate_csv_rows(text: str, delimiter: str) -> Iterator[NumberedRow]:
    # Strict, because an unclosed quotation mark would otherwise absorb the following rows.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                yield row_number, cells
    except csv.Error as error:
        raise MalformedRowError(rowNumber=row_number + 1, reason=str(error)) from error


def read_csv(content: bytes) -> Sheet:
    decoded = charset_normalizer.from_bytes(content, **DECODING_OPTIONS).best()
    text = str(decoded)
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    if decoded is None or sample.count("\x00") > MAX_NUL_SHARE * len(sample):
        raise UnreadablePriceListError(reason="it is neither XLSX nor text in UTF-8, UTF-16 or Windows-1252")
    delimiter = max(DELIMITERS, key=lambda candidate: count_aligned_rows(sample, candidate))
    if text.count(delimiter) + max(text.count("\n"), text.count("\r")) > limits.MAX_CELL_COUNT:
        raise build_size_error()
    max_row_count = limits.MAX_ROW_COUNT + limits.MAX_LEADING_ROW_COUNT
    rows = list(islice(iterate_csv_rows(text, delimiter), max_row_count + 1))
    if len(rows) > max_row_count:
        raise build_size_error()
    return Sheet("", rows)


def require_uncompressed_size(content: bytes) -> None:
    """Check the sizes that the archive declares. The reader's own limits stop one that understates them."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            uncompressed_bytes = sum(member.file_size for member in archive.infolist())
    except (zipfile.BadZipFile, NotImplementedError, ValueError) as error:
        raise UnreadablePriceListError(reason="the workbook is damaged") from error
    if uncompressed_bytes > limits.MAX_UNCOMPRESSED_BYTES:
        raise build_size_error()


def convert_workbook_cell(value: object) -> str:
    return NumberCell.from_number(value) if type(value) in (int, float) else str(value)


def read_workbook(content: bytes) -> list[Sheet]:
    require_uncompressed_size(content)
    try:
        reader = subprocess.run(
            [sys.executable, "-m", workbook_reader.__name__],
            input=content,
            capture_output=True,
            timeout=limits.WORKBOOK_TIMEOUT_SECONDS,
            check=False,
        )
    except subprocess.TimeoutExpired as error:
        raise build_size_error() from error
    if reader.returncode == workbook_reader.EXIT_UNREADABLE:
        raise UnreadablePriceListError(reason="the workbook is damaged, or the archive is not a workbook")
    # At its memory limit, the reader ends with an abort or a MemoryError.
    if reader.returncode != 0:
        raise build_size_error()
    return [
        Sheet(
            name.strip(),
            [(number, [convert_workbook_cell(value) for value in values]) for number, values in rows],
        )
        for name, rows in json.loads(reader.stdout).items()
    ]


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the sheets that have content. The format is recognised by `content`, not by a file name."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise build_size_error()
    sheets = read_workbook(content) if content.startswith(ZIP_SIGNATURE) else [read_csv(content)]
    filled_sheets = [sheet for sheet in sheets if sheet.rows]
    if not filled_sheets:
        raise EmptyPriceListError
    return filled_sheets
