"""Reads the contents of a pack from text such as `6 x 1 L`, `2x2,25 ltr` or `4 GL / CS`."""

import math
import re
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

from purser.catalogue.schemas import MAX_PACK_SIZE, MAX_PIECE_COUNT
from purser.core.schemas import strip_trailing_zeros
from purser.core.search import normalise_search_text
from purser.price_lists.numbers import DecimalSeparator, parse_number

PACK_SIZE_DECIMALS = 4

# Spellings: base unit, and base units in one. Gallons and quarts are US measures.
MEASURE_SPELLINGS = {
    "kg kgs kilo kilos kilogram kilograms kilogramm": ("kg", "1"),
    "g gr gram grams gramm": ("kg", "0.001"),
    "lb lbs pound pounds": ("kg", "0.45359237"),
    "l lt ltr liter liters litre litres litro litros litri": ("l", "1"),
    "dl": ("l", "0.1"),
    "cl": ("l", "0.01"),
    "ml": ("l", "0.001"),
    "gl gal gallon gallons": ("l", "3.785411784"),
    "qt quart quarts": ("l", "0.946352946"),
}
MEASURES = {
    spelling: (unit, Decimal(factor))
    for spellings, (unit, factor) in MEASURE_SPELLINGS.items()
    for spelling in spellings.split()
}
# In `4 GL / CS`, the measure also names the container.
CONTAINER_MEASURES = {"gl", "gal", "gallon", "gallons", "qt", "quart", "quarts"}
# An ounce is a weight or a volume, so only the number of pieces is read.
OUNCE_WORDS = {"oz", "ounce", "ounces"}
PIECE_WORD_PATTERN = re.compile(
    r"|pcs?|pieces?|ea|each|ct|count|units?|bottles?|cans?|bags?|packets?|rolls?|rl|portions?"
    r"|st|stk|stck|stuck|stuks?|fl|flaschen?|dosen?|rollen?|pl|plakk?(s|en)?|pz|pezzi|uds?|unidades"
)

PER_CASE_PATTERN = re.compile(
    r"\s*(/|\bper\b)\s*(cs|case|bl|bale|box|bx|ctn|carton|pk|pack|karton|kiste)\.?$"
)
PACK_PATTERN = re.compile(
    r"(?:(?:approx|about|ca|circa|ongev|env|(?:case|box|pack|bag) of|karton|kiste|kasten|sack|eimer)\.?\s*)?"
    r"(?P<multipliers>(?:[0-9]{1,6}\s*x\s*){0,4})(?P<amount>[0-9.,]{0,12}[0-9])[\s-]*(?P<word>[a-z]*)\.?"
    r"(?:\s+[a-z ]+)?"
)
TIMES_PATTERN = re.compile(r"(?<=[0-9])\s*[xX×*]\s*(?=[0-9])")
# `24 / 330 ml` is a multiplication, and `1/2 gallon` is not.
SLASH_PATTERN = re.compile(r"^(?!1\s*/|3\s*/\s*4\b)([0-9]+)\s*/\s*(?=[0-9])")
# `10-25 / CS` is a multiplication, while `20-24 bottles per case` may be a range.
DASH_PATTERN = re.compile(r"^([0-9]+)\s*-\s*(?=[0-9]+\s*(oz)?$)")


@dataclass(frozen=True, slots=True)
class Pack:
    """`size` is the number of base units (`unit`) in the whole pack."""

    unit: str
    size: Decimal
    piece_count: int


def build_pack(unit: str, size: Decimal, piece_count: int) -> Pack | None:
    if not (0 < piece_count <= MAX_PIECE_COUNT and size <= MAX_PACK_SIZE):
        return None
    rounded_size = strip_trailing_zeros(round(size, PACK_SIZE_DECIMALS))
    return Pack(unit, rounded_size, piece_count) if rounded_size else None


def has_multiplier(text: str) -> bool:
    return TIMES_PATTERN.search(text) is not None


def format_pack_label(text: str) -> str:
    return TIMES_PATTERN.sub(" × ", text)


@lru_cache(maxsize=4096)
def parse_pack(text: str, separator: DecimalSeparator | None) -> Pack | None:
    """Return None where `text` does not state the contents for certain, as in `50x90 cm` or `2-3 kg`."""
    text, is_per_case = PER_CASE_PATTERN.subn("", TIMES_PATTERN.sub("x", normalise_search_text(text)))
    text = SLASH_PATTERN.sub(r"\1x", DASH_PATTERN.sub(r"\1x", text) if is_per_case else text)
    match = PACK_PATTERN.fullmatch(text)
    amount = parse_number(match["amount"], separator) if match else None
    if match is None or amount is None:
        return None
    word = match["word"]
    multiplier = math.prod(int(digits) for digits in re.findall("[0-9]+", match["multipliers"]))
    is_whole = amount == int(amount)

    if word in MEASURES:
        unit, factor = MEASURES[word]
        counts_containers = is_per_case and is_whole and multiplier == 1 and word in CONTAINER_MEASURES
        return build_pack(
            unit, multiplier * amount * factor, int(amount) if counts_containers else multiplier
        )
    if word in OUNCE_WORDS:
        return build_pack("piece", Decimal(multiplier), multiplier) if multiplier > 1 else None
    if is_whole and (is_per_case or PIECE_WORD_PATTERN.fullmatch(word)):
        return build_pack("piece", multiplier * amount, multiplier if multiplier > 1 else int(amount))
    return None
