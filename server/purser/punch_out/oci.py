"""Reads a basket from the `NEW_ITEM-…` fields of SAP's Open Catalog Interface."""

import html
import re
from collections import defaultdict
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from purser.catalogue.schemas import MAX_PACK_SIZE
from purser.core.schemas import (
    MAX_AMOUNT,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_QUANTITY,
    pad_to_two_decimals,
    strip_trailing_zeros,
)
from purser.punch_out.forms import FormFields
from purser.punch_out.schemas import RejectedLine, RejectionReason

MAX_BASKET_LINE_COUNT = 500
MAX_CODE_LENGTH = 20
PRICE_STEP = Decimal("0.0001")
QUANTITY_STEP = Decimal("0.001")

ITEM_FIELD_PATTERN = re.compile(r"NEW_ITEM-(?P<name>\w+)\[(?P<index>[0-9]{1,9})\]")
# The standard form is `LONGTEXT_1:132[]`. Shops also omit the width or the brackets, or index the brackets.
LONG_TEXT_PATTERN = re.compile(
    r"NEW_ITEM-LONGTEXT_(?P<index>[0-9]{1,9})(?P<width>:132)?(?:\[(?P<subscript>[0-9]{0,9})\])?"
)
NUMBER_PATTERN = re.compile(r"[0-9]{0,15}[.,][0-9]{1,15}|[0-9]{1,15}[.,]?")
ENTITY_PATTERN = re.compile(r"&#?\w{1,10};")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")

SKU_FIELDS = ("VENDORMAT", "MATNR", "EXT_PRODUCT_ID", "MANUFACTMAT")
TAX_FIELDS = ("TAX", "TAX_RATE", "VAT")
CURRENCY_ALIASES = {"EURO": "EUR", "€": "EUR", "£": "GBP"}

LineFields = dict[str, str]


@dataclass(frozen=True, kw_only=True)
class BasketLine:
    position: int
    name: str
    sku: str
    description: str
    unit_code: str
    pack_size: Decimal
    quantity: Decimal
    unit_price: Decimal
    tax_rate: Decimal | None


@dataclass(frozen=True)
class Basket:
    lines: list[BasketLine]
    rejected_lines: list[RejectedLine]
    excess_line_count: int


def clean_text(value: str) -> str:
    """Browsers send a character that the form's charset lacks as an HTML character reference."""
    unescaped = ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), value)
    return CONTROL_CHARACTER_PATTERN.sub("", unescaped).strip()


def group_fields(fields: FormFields) -> list[LineFields]:
    """Return each line's non-empty fields, in index order. Indexes may start at 0 and have gaps."""
    lines: dict[int, LineFields] = defaultdict(dict)
    long_texts: dict[int, list[str]] = defaultdict(list)
    for raw_name, raw_value in fields:
        name, value = raw_name.strip().upper(), clean_text(raw_value)
        if not value:
            continue
        if match := LONG_TEXT_PATTERN.fullmatch(name):
            # Only in `LONGTEXT_1[n]` is the subscript the line's index.
            index = match["index"] if match["width"] else match["subscript"] or match["index"]
            long_texts[int(index)].append(value)
        elif match := ITEM_FIELD_PATTERN.fullmatch(name):
            lines[int(match["index"])][match["name"]] = value
    for line_index in long_texts.keys() & lines.keys():
        lines[line_index]["LONGTEXT"] = "\n".join(long_texts[line_index])
    return [lines[line_index] for line_index in sorted(lines)]


def parse_number(text: str) -> Decimal | None:
    """Accept a decimal point or comma. Grouping is ambiguous and OCI forbids it, so it returns None."""
    return Decimal(text.replace(",", ".")) if NUMBER_PATTERN.fullmatch(text) else None


def get_first_value(fields: LineFields, names: tuple[str, ...]) -> str:
    value = next((fields[name] for name in names if name in fields), "")
    return " ".join(value.split())[:MAX_NAME_LENGTH]


def parse_tax_rate(fields: LineFields) -> Decimal | None:
    """Return the rate in percent. Shops send 19, 19% or 0.19."""
    rate = parse_number(get_first_value(fields, TAX_FIELDS).rstrip("% "))
    if rate is None or rate > 100:
        return None
    return strip_trailing_zeros((rate * 100 if rate < 1 else rate).quantize(QUANTITY_STEP, ROUND_HALF_UP))


def is_valid_quantity(quantity: Decimal) -> bool:
    return 0 < quantity <= MAX_QUANTITY and quantity % QUANTITY_STEP == 0


def choose_pack_size(quantity: Decimal, price: Decimal, price_unit: Decimal) -> Decimal:
    """Count single units, unless only packs of `price_unit` keep the price exact or the quantity in range."""
    fits_single_units = is_valid_quantity(quantity) and (price / price_unit) % PRICE_STEP == 0
    return price_unit if not fits_single_units and is_valid_quantity(quantity / price_unit) else Decimal(1)


def parse_line(position: int, fields: LineFields, currency: str) -> BasketLine | RejectedLine:
    name = get_first_value(fields, ("DESCRIPTION", "LONGTEXT", *SKU_FIELDS))
    currency_text = fields.get("CURRENCY", currency).upper()[:MAX_CODE_LENGTH]
    line_currency = CURRENCY_ALIASES.get(currency_text, currency_text)
    quantity = parse_number(fields.get("QUANTITY", ""))
    price = parse_number(fields.get("PRICE", "0"))
    price_unit = parse_number(fields.get("PRICEUNIT", "1"))
    # SAP treats a PRICEUNIT of 0 like an empty one.
    if price_unit == 0:
        price_unit = Decimal(1)

    def reject_line(reason: RejectionReason) -> RejectedLine:
        return RejectedLine(position=position, name=name, reason=reason, currency=line_currency)

    if not name:
        return reject_line("missingName")
    if line_currency != currency:
        return reject_line("foreignCurrency")
    # Shops send 0 for "price on request", which would pass every approval limit.
    if price == 0:
        return reject_line("missingPrice")
    if price is None or price > MAX_AMOUNT or price_unit is None or not 1 <= price_unit <= MAX_PACK_SIZE:
        return reject_line("invalidPrice")
    if quantity is None:
        return reject_line("invalidQuantity")
    pack_size = choose_pack_size(quantity, price, price_unit)
    unit_price = (price * pack_size / price_unit).quantize(PRICE_STEP, ROUND_HALF_UP)
    if not is_valid_quantity(quantity / pack_size):
        return reject_line("invalidQuantity")
    if unit_price == 0:
        return reject_line("invalidPrice")

    description = fields.get("LONGTEXT", "")[:MAX_NOTE_LENGTH]
    return BasketLine(
        position=position,
        name=name,
        sku=get_first_value(fields, SKU_FIELDS),
        description="" if description == name else description,
        unit_code=fields.get("UNIT", "").upper()[:MAX_CODE_LENGTH],
        pack_size=strip_trailing_zeros(pack_size),
        quantity=strip_trailing_zeros(quantity / pack_size),
        unit_price=pad_to_two_decimals(unit_price),
        tax_rate=parse_tax_rate(fields),
    )


def parse_basket(fields: FormFields, currency: str) -> Basket:
    """Never raises: a line that cannot be ordered in `currency` is returned as a `RejectedLine`."""
    groups = group_fields(fields)
    results = [
        parse_line(position, line_fields, currency)
        for position, line_fields in enumerate(groups[:MAX_BASKET_LINE_COUNT], start=1)
    ]
    return Basket(
        lines=[result for result in results if isinstance(result, BasketLine)],
        rejected_lines=[result for result in results if isinstance(result, RejectedLine)],
        excess_line_count=len(groups) - len(results),
    )
