from decimal import Decimal
from random import Random
from urllib.parse import urlencode

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from pydantic import TypeAdapter

from purser.core.schemas import Name, Note, Quantity, TaxRate, UnitPrice
from purser.punch_out.forms import parse_form
from purser.punch_out.oci import parse_basket

SEED = 2027
URLENCODED_TYPE = "application/x-www-form-urlencoded"
# Its Windows-1252 bytes are also valid UTF-8.
AMBIGUOUS_NAME = "ß€"
DEFAULT_FIELDS = {"DESCRIPTION": "Whisk", "QUANTITY": "2", "UNIT": "PCE", "PRICE": "4.50", "CURRENCY": "EUR"}


def build_fields(index=1, **overrides):
    return [(f"NEW_ITEM-{name}[{index}]", value) for name, value in (DEFAULT_FIELDS | overrides).items()]


def parse_body(body, content_type=URLENCODED_TYPE, default_charset="UTF-8"):
    fields = parse_form(query=b"", body=body, content_type=content_type, default_charset=default_charset)
    return parse_basket(fields, "EUR")


def parse_fields(fields, encoding="utf-8", **options):
    return parse_body(urlencode(fields, encoding=encoding, errors="xmlcharrefreplace").encode(), **options)


@pytest.mark.parametrize(
    ("quantity", "price", "price_unit", "expected"),
    [
        ("2", "16.18", "", ("2", "1", "16.18")),
        ("2.000", "1", "0", ("2", "1", "1.00")),
        ("1,5", "3,2", "1", ("1.5", "1", "3.20")),
        ("2000", "12.50", "1000", ("2000", "1", "0.0125")),
        ("20000", "12.50", "1000", ("20", "1000", "12.50")),
        ("500", "1.23", "1000", ("0.5", "1000", "1.23")),
        ("1", "10.00", "3", ("1", "1", "3.3333")),
    ],
)
def test_price_unit_gives_quantity_pack_size_and_unit_price(quantity, price, price_unit, expected):
    [line] = parse_fields(build_fields(QUANTITY=quantity, PRICE=price, PRICEUNIT=price_unit)).lines

    assert (str(line.quantity), str(line.pack_size), str(line.unit_price)) == expected


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"CURRENCY": "CHF"}, "foreignCurrency"),
        ({"PRICE": ""}, "missingPrice"),
        ({"PRICE": "0.000"}, "missingPrice"),
        ({"PRICE": "-4.50"}, "invalidPrice"),
        ({"PRICE": "1.234,50"}, "invalidPrice"),
        ({"PRICE": "NaN"}, "invalidPrice"),
        ({"PRICEUNIT": "dozen"}, "invalidPrice"),
        ({"QUANTITY": ""}, "invalidQuantity"),
        ({"QUANTITY": "0"}, "invalidQuantity"),
        ({"QUANTITY": "10000"}, "invalidQuantity"),
        ({"QUANTITY": "1.0005"}, "invalidQuantity"),
        ({"DESCRIPTION": " "}, "missingName"),
    ],
)
def test_unusable_line_is_rejected_alone(overrides, expected_reason):
    basket = parse_fields(build_fields(1) + build_fields(2, **overrides))

    assert [line.position for line in basket.lines] == [1]
    assert [(line.position, line.reason) for line in basket.rejected_lines] == [(2, expected_reason)]


@pytest.mark.parametrize("currency", ["", "eur", "Euro", "€"])
def test_currency_spellings_are_accepted(currency):
    assert len(parse_fields(build_fields(CURRENCY=currency)).lines) == 1


@pytest.mark.parametrize(
    "name",
    ["LONGTEXT_3:132[]", "LONGTEXT_3:132", "LONGTEXT_3:132[1]", "LONGTEXT_1[3]", "LONGTEXT[3]"],
)
def test_long_text_variants_attach_to_their_line(name):
    basket = parse_fields([*build_fields(1), *build_fields(3), (f"NEW_ITEM-{name}", "Steel,\r\n30 cm")])

    assert [line.description for line in basket.lines] == ["", "Steel,\n30 cm"]


def test_material_number_names_line_without_description():
    [line] = parse_fields(build_fields(DESCRIPTION="", MATNR="4711")).lines

    assert (line.name, line.sku) == ("4711", "4711")


@pytest.mark.parametrize(
    ("text", "expected"), [("19", 19), ("7 %", 7), ("0.19", 19), ("0", 0), ("V1", None), ("", None)]
)
def test_tax_field_is_read_as_percent(text, expected):
    assert parse_fields(build_fields(TAX=text)).lines[0].tax_rate == expected


def test_latin_1_form_keeps_every_character():
    [line] = parse_fields(build_fields(DESCRIPTION="Käse Żywiec&notes"), "latin-1").lines

    assert line.name == "Käse Żywiec&notes"


def test_one_invalid_utf_8_value_makes_the_whole_form_latin_1():
    fields = build_fields(1, DESCRIPTION=AMBIGUOUS_NAME) + build_fields(2, DESCRIPTION="Käse")

    assert [line.name for line in parse_fields(fields, "cp1252").lines] == [AMBIGUOUS_NAME, "Käse"]


@pytest.mark.parametrize(
    ("encoding", "extra_fields", "options"),
    [
        ("cp1252", [], {"default_charset": "ISO-8859-1"}),
        ("cp1252", [], {"content_type": f'{URLENCODED_TYPE}; charset="ISO-8859-1"'}),
        ("cp1252", [("_charset_", "windows-1252")], {}),
        ("iso-8859-15", [("http_content_charset", "ISO-8859-15")], {}),
        ("utf-8", [("_charset_", "UTF-8")], {"default_charset": "ISO-8859-1"}),
        ("utf-8", [("_charset_", "unicode_escape")], {}),
    ],
)
def test_charset_is_the_declared_one_or_else_the_default(encoding, extra_fields, options):
    [line] = parse_fields(build_fields(DESCRIPTION=AMBIGUOUS_NAME) + extra_fields, encoding, **options).lines

    assert line.name == AMBIGUOUS_NAME


def test_multipart_form_is_read():
    parts = [
        f'--x\r\nContent-Disposition: form-data; name="{name}"\r\n\r\n{value}\r\n'
        for name, value in build_fields(DESCRIPTION="Käse")
    ]

    basket = parse_body(f"{''.join(parts)}--x--\r\n".encode(), "multipart/form-data; boundary=x")

    assert [line.name for line in basket.lines] == ["Käse"]


def test_lines_beyond_500_are_counted():
    basket = parse_fields([field for index in range(503) for field in build_fields(index)])

    assert (len(basket.lines), basket.excess_line_count) == (500, 3)


PROPERTY_SETTINGS = settings(deadline=None, database=None, suppress_health_check=[HealthCheck.too_slow])
GENERATED_LINES = st.dictionaries(
    st.integers(0, 5000),
    st.tuples(
        st.text("abcXYZ019äöüßé€Ż&=+%<", min_size=1, max_size=40).map("Item {}.".format),
        st.decimals("0.001", "9999", places=3),
        st.decimals("0.01", "99999", places=2),
        st.sampled_from([1, 10, 100]),
    ),
    max_size=5,
)


@seed(SEED)
@settings(PROPERTY_SETTINGS, max_examples=60)
@given(
    GENERATED_LINES, st.sampled_from([("UTF-8", "utf-8"), ("ISO-8859-1", "cp1252")]), st.sampled_from(".,")
)
def test_any_valid_basket_round_trips(lines, charset_and_encoding, separator):
    charset, encoding = charset_and_encoding
    fields = [
        field
        for index, (name, quantity, price, price_unit) in lines.items()
        for field in build_fields(
            index,
            DESCRIPTION=name,
            QUANTITY=str(quantity).replace(".", separator),
            PRICE=str(price).replace(".", separator),
            PRICEUNIT=str(price_unit),
        )
    ]
    Random(SEED).shuffle(fields)

    basket = parse_fields(fields, encoding, default_charset=charset)

    assert [(line.name, line.quantity, line.unit_price) for line in basket.lines] == [
        (name, quantity, price / price_unit)
        for _, (name, quantity, price, price_unit) in sorted(lines.items())
    ]


NUMBER_TEXTS = st.from_regex(r"[0-9]{1,4}([.,][0-9]{1,4})?|[0-9]{0,16}[.,]?[0-9]{0,16}", fullmatch=True)
ARBITRARY_LINES = st.fixed_dictionaries(
    {name: NUMBER_TEXTS | st.text(max_size=4) for name in ("QUANTITY", "PRICE", "PRICEUNIT", "TAX")}
    | {name: st.text() for name in ("DESCRIPTION", "LONGTEXT", "UNIT")}
)
ORDERABLE_LINE = TypeAdapter(tuple[Name, Note, Quantity, UnitPrice, TaxRate])


@seed(SEED)
@settings(PROPERTY_SETTINGS, max_examples=80)
@given(st.lists(ARBITRARY_LINES, max_size=5), st.binary())
def test_any_line_is_orderable_or_rejected(lines, trailing_bytes):
    fields = [field for index, line in enumerate(lines) for field in build_fields(index, **line)]

    basket = parse_body(urlencode(fields).encode() + b"&" + trailing_bytes)

    assert len(basket.lines) + len(basket.rejected_lines) == len(lines)
    for line in basket.lines:
        tax_rate = line.tax_rate or Decimal(0)
        ORDERABLE_LINE.validate_python(
            (line.name, line.description, line.quantity, line.unit_price, tax_rate)
        )
