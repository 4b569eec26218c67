"""Texts and formats for e-mails and PDFs. Each feature keeps its texts in `locales/<language>.json`."""

import json
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache
from pathlib import Path

import babel.dates
import babel.numbers

from purser.core.money import get_decimal_places

PACKAGE_DIRECTORY = Path(__file__).parent.parent
BABEL_LOCALES = {"en": "en_GB"}
# French groups digits with U+202F, which the PDF font lacks.
NARROW_SPACE_REPLACEMENT = str.maketrans("\N{NARROW NO-BREAK SPACE}", "\N{NO-BREAK SPACE}")


@cache
def load_texts(language: str) -> dict[str, str]:
    texts: dict[str, str] = {}
    for path in PACKAGE_DIRECTORY.glob(f"*/locales/{language}.json"):
        texts |= json.loads(path.read_text(encoding="utf-8"))
    return texts


@dataclass(frozen=True)
class Translator:
    language: str

    @property
    def locale(self) -> str:
        return BABEL_LOCALES.get(self.language, self.language)

    def translate(self, key: str, /, **params: object) -> str:
        template = load_texts(self.language).get(key) or load_texts("en")[key]
        return template.format(**params)

    def format_date(self, value: date) -> str:
        return babel.dates.format_date(value, "full", self.locale)

    def format_number(self, value: Decimal) -> str:
        text = babel.numbers.format_decimal(value, locale=self.locale, decimal_quantization=False)
        return text.translate(NARROW_SPACE_REPLACEMENT)

    def format_money(self, amount: Decimal, currency: str) -> str:
        """Format with the currency's decimals, and with more where a unit price has them."""
        standard_pattern = babel.Locale.parse(self.locale).currency_formats["standard"].pattern
        decimals = "0" * get_decimal_places(currency)
        pattern = standard_pattern.replace(".00", f".{decimals}" if decimals else "")
        text = babel.numbers.format_currency(
            amount, currency, pattern, self.locale, currency_digits=False, decimal_quantization=False
        )
        return text.translate(NARROW_SPACE_REPLACEMENT)
