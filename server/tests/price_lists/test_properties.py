"""Properties of the number and price-list parsers, on a fixed seed."""

import contextlib
import csv
import io
from decimal import Decimal

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from purser.core.errors import DomainError
from purser.price_lists.numbers import is_ambiguous_number, match_number, parse_number
from purser.price_lists.parser import parse_price_list

SEED = 20270111
SETTINGS = settings(max_examples=200, deadline=None, database=None, suppress_health_check=list(HealthCheck))

PRICES = st.decimals(min_value=0, max_value=999_999_999, places=2)
# Decimal separator, group separator, template.
NUMBER_STYLES = st.tuples(
    st.sampled_from([(".", ","), (",", "."), (".", ""), (",", ""), (",", "\u00a0"), (".", "'")]),
    st.sampled_from(["{}", "€ {}", "{} €", "${}", "{} EUR", "CHF {}"]),
)
WORDS = st.sampled_from(
    ["Käse", "Crème", "brûlée", "Butter,", '18"', "Film;", "3,5%", "Öl", "Jamón", "d'Ambert"]
)
ARTICLES = st.lists(
    st.tuples(
        st.from_regex(r"[0-9]{1,8}", fullmatch=True),
        st.lists(WORDS, min_size=1, max_size=4).map(" ".join),
        PRICES,
    ),
    min_size=1,
    max_size=8,
    unique_by=lambda article: article[0],
)


def format_price(price, style):
    (decimal_separator, group_separator), template = style
    return template.format(f"{price:,f}".translate({ord(","): group_separator, ord("."): decimal_separator}))


@seed(SEED)
@SETTINGS
@given(st.decimals(min_value=0, max_value=999_999_999, places=4), st.integers(0, 4), NUMBER_STYLES)
def test_formatted_number_parses_to_its_value(number, decimal_count, style):
    value = round(number, decimal_count)

    assert parse_number(format_price(value, style), style[0][0]) == value


@seed(SEED)
@SETTINGS
@given(st.from_regex(r"[0-9]{0,4}([., '][0-9]{2,4}){0,3}", fullmatch=True))
def test_text_with_two_readings_is_ambiguous(text):
    readings = {match_number(text, "."), match_number(text, ",")} - {None}

    assert is_ambiguous_number(text) == (len(readings) == 2)


@seed(SEED)
@SETTINGS
@given(
    articles=ARTICLES,
    style=NUMBER_STYLES,
    delimiter=st.sampled_from(",;\t|"),
    encoding=st.sampled_from(["utf-8", "utf-8-sig", "utf-16", "cp1252"]),
    line_ending=st.sampled_from(["\n", "\r\n"]),
    quoting=st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
    title_rows=st.sampled_from([[], [["Price list 2027"], []]]),
    order=st.permutations(range(3)),
)
def test_saved_list_parses_to_its_articles(
    articles, style, delimiter, encoding, line_ending, quoting, title_rows, order
):
    table = [
        (" SKU", "NAME", "price "),
        *((sku, name, format_price(price, style)) for sku, name, price in articles),
    ]
    stream = io.StringIO()
    writer = csv.writer(stream, delimiter=delimiter, lineterminator=line_ending, quoting=quoting)
    writer.writerows([*title_rows, *([cells[index] for index in order] for cells in table)])

    rows = parse_price_list(stream.getvalue().encode(encoding), {})

    assert [(row.sku, row.name, row.unit_price) for row in rows] == articles


@seed(SEED)
@SETTINGS
@given(
    st.lists(st.text(max_size=12) | st.text("0123456789.,x/- lkg%E+", max_size=12), min_size=7, max_size=7)
)
def test_any_cells_give_a_storable_row_or_an_error(cells):
    stream = io.StringIO()
    headers = ["SKU", "Name", "Price", "EAN", "VAT", "Pack", "Pieces per pack", "Size", "Unit", "Category"]
    csv.writer(stream, escapechar="\\").writerows([headers, ["1", "Butter", "2.40", *cells], [*cells]])
    rows = []

    with contextlib.suppress(DomainError):
        rows = parse_price_list(stream.getvalue().encode(), {})

    for row in filter(lambda row: row.is_importable, rows):
        assert Decimal(0) <= row.unit_price <= 999_999_999
        assert "\x00" not in f"{row.sku}{row.name}{row.category}{row.pack_label}"
        assert row.pack is None or (row.pack.size > 0 and row.pack.piece_count > 0)
