"""Parses numbers as spreadsheets write them, with either decimal separator."""

import re
from collections.abc import Iterable
from decimal import Decimal
from typing import Any, Literal, Self

DecimalSeparator = Literal[".", ","]

# A currency sign, code or abbreviation, or a percent sign, may stand before or after the number.
AFFIX = r"\s*(?:[A-Z]{0,2}\$|[€£¥₹₺₩฿%]|[A-Z]{3}|(?i:euros?|eur|chf|usd|gbp|s?fr|kr|zł|kč|ft|lei)\.?)?\s*"


def compile_number_pattern(decimal_separator: str, group_separator: str) -> re.Pattern[str]:
    grouped_digits = rf"[1-9][0-9]{{0,2}}(?:[{group_separator}'’\s][0-9]{{3}})+"
    # `12,-` is a whole amount, and `.5` needs no integer part.
    fraction = rf"[{decimal_separator}](?:([0-9]+)|[-–]{{1,2}})"
    return re.compile(
        rf"{AFFIX}\+?([0-9]+|{grouped_digits}|(?=[{decimal_separator}][0-9]))(?:{fraction})?{AFFIX}"
    )


NUMBER_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    ".": compile_number_pattern(".", ","),
    ",": compile_number_pattern(",", "."),
}
# The only form that both patterns match with different values.
AMBIGUOUS_PATTERN = re.compile(rf"{AFFIX}\+?[1-9][0-9]{{0,2}}(?:['’\s][0-9]{{3}})*[.,][0-9]{{3}}{AFFIX}")


class NumberCell(str):
    """The text of a workbook cell that holds a number. Its point is always a decimal point."""

    __slots__ = ()

    @classmethod
    def from_number(cls, value: Any) -> Self:
        # 15 significant digits, as spreadsheets show them, which drops the noise of binary fractions.
        return cls(f"{Decimal(f'{value:.15g}'):f}")


def match_number(text: str, separator: DecimalSeparator) -> Decimal | None:
    match = NUMBER_PATTERNS[separator].fullmatch(text)
    if match is None:
        return None
    integer_part, fraction = match.groups()
    digits = integer_part if integer_part.isdigit() else re.sub(r"\D", "", integer_part)
    return Decimal(f"{digits}.{fraction or 0}")


def is_ambiguous_number(text: str) -> bool:
    return not isinstance(text, NumberCell) and AMBIGUOUS_PATTERN.fullmatch(text) is not None


def parse_number(text: str, separator: DecimalSeparator | None) -> Decimal | None:
    """Return the non-negative number in `text`, or None. `separator` settles only an ambiguous `text`."""
    if is_ambiguous_number(text):
        return match_number(text, separator) if separator else None
    value = match_number(text, ".")
    return match_number(text, ",") if value is None else value


def detect_decimal_separator(cells: Iterable[str]) -> DecimalSeparator | None:
    """Return the separator that the unambiguous `cells` use, or None if they use both or neither."""
    separators: set[DecimalSeparator] = set()
    for cell in {cell for cell in cells if not isinstance(cell, NumberCell)}:
        fits_point = NUMBER_PATTERNS["."].fullmatch(cell) is not None
        if fits_point != (NUMBER_PATTERNS[","].fullmatch(cell) is not None):
            separators.add("." if fits_point else ",")
    return separators.pop() if len(separators) == 1 else None
