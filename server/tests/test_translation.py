import json
import re
from collections import Counter
from datetime import date
from decimal import Decimal
from string import Formatter
from typing import get_args

import pytest
from fontTools.ttLib import TTFont

from purser.core.pdf import FONT_DIRECTORY
from purser.core.schemas import Language
from purser.core.translation import PACKAGE_DIRECTORY, Translator, load_texts

for_each_language = pytest.mark.parametrize("language", get_args(Language))

SOURCE = "\n".join(path.read_text(encoding="utf-8") for path in PACKAGE_DIRECTORY.rglob("*.py"))


def list_placeholders(template):
    return {name for _, name, _, _ in Formatter().parse(template) if name is not None}


def is_key_used(key):
    """Match the key's literal, or its prefix as a literal or at the start of an f-string."""
    prefix, _, name = key.partition(".")
    # An e-mail's prefix can be built from its kind: "reminder" gives "reminderEmail".
    is_composed = re.search(f'"{prefix.removesuffix("Email")}(Email)?"', SOURCE) and f'}}.{name}"' in SOURCE
    return f'"{key}"' in SOURCE or is_composed or re.search(rf'f"{prefix}\.[\w.]*\{{', SOURCE)


@for_each_language
def test_language_has_the_same_keys_as_english(language):
    assert {key for key, text in load_texts(language).items() if text} == set(load_texts("en"))


@for_each_language
def test_language_has_the_same_placeholders_as_english(language):
    placeholders = {key: list_placeholders(text) for key, text in load_texts(language).items()}

    assert placeholders == {key: list_placeholders(text) for key, text in load_texts("en").items()}


@for_each_language
def test_each_key_is_defined_once(language):
    paths = PACKAGE_DIRECTORY.glob(f"*/locales/{language}.json")
    key_counts = Counter(key for path in paths for key in json.loads(path.read_text(encoding="utf-8")))

    assert [key for key, count in key_counts.items() if count > 1] == []


def test_every_literal_key_in_the_code_has_a_text():
    used_keys = set(re.findall(r'\btranslate\(\s*"([^"]+)"', SOURCE))

    assert used_keys - set(load_texts("en")) == set()


def test_every_text_is_used():
    assert [key for key in load_texts("en") if not is_key_used(key)] == []


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "€12,345.50"),
        ("de", "12.345,50\xa0€"),
        ("fr", "12\xa0345,50\xa0€"),
        ("es", "12.345,50\xa0€"),
        ("it", "12.345,50\xa0€"),
    ],
)
def test_money_format(language, expected):
    assert Translator(language).format_money(Decimal("12345.5"), "EUR") == expected


@for_each_language
def test_pdf_font_has_every_character_of_the_texts_and_formats(language):
    translator = Translator(language)
    texts = [
        *load_texts(language).values(),
        *(translator.format_date(date(2027, month, month)) for month in range(1, 13)),
        translator.format_number(Decimal("12345.5")),
        translator.format_money(Decimal("12345.5"), "EUR"),
    ]
    code_points = TTFont(FONT_DIRECTORY / "PlusJakartaSans_400Regular.ttf").getBestCmap()

    assert {character for character in "".join(texts) if ord(character) not in code_points} <= {"\n"}
