"""Parses numbers as spreadsheets write them, with either decimal separator."""

import re
from collections.abc import Iterable
from decimal import Decimal
from typing import Literal

DecimalSeparator = Literal[".", ","]

# The number may have a currency sign, a three-letter code or a percent sign before or after it.
AFFIX = r"\s*(?:[€$£¥%]|[A-Z]{3})?\s*"
NUMBER_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    ".": re.compile(rf"{AFFIX}([0-9]+|[1-9][0-9]{{0,2}}(?:[,'’\s][0-9]{{3}})+)(?:\.([0-9]+))?{AFFIX}"),
    ",": re.compile(rf"{AFFIX}([0-9]+|[1-9][0-9]{{0,2}}(?:[.'’\s][0-9]{{3}})+)(?:,([0-9]+))?{AFFIX}"),
}


def parse_number(text: str, separator: DecimalSeparator) -> Decimal | None:
    match = NUMBER_PATTERNS[separator].fullmatch(text)
    if match is None:
        return None
    integer_part, fraction = match.groups()
    digits = integer_part if integer_part.isdigit() else re.sub(r"\D", "", integer_part)
    return Decimal(f"{digits}.{fraction or 0}")


def detect_decimal_separator(cells: Iterable[str]) -> DecimalSeparator | None:
    """Return the separator of the first cell that only one separator can parse, or None if there is none."""
    for cell in cells:
        with_point, with_comma = parse_number(cell, "."), parse_number(cell, ",")
        if (with_point is None) != (with_comma is None):
            return "." if with_comma is None else ","
    return None


def is_ambiguous_number(text: str) -> bool:
    return parse_number(text, ".") != parse_number(text, ",")
