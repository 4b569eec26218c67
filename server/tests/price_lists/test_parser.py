from decimal import Decimal

import pytest

from purser.price_lists import errors
from purser.price_lists.parser import RowError, parse_price_list


def parse_text(text, chosen_headers=None, encoding="utf-8"):
    return parse_price_list(text.encode(encoding), chosen_headers or {})


def test_semicolon_file_keeps_leading_zeros_and_reads_a_decimal_comma():
    [row] = parse_text("SKU;Name;Price\n00417;Butter;2,40")

    assert (row.sku, row.unit_price) == ("00417", Decimal("2.40"))


@pytest.mark.parametrize("price", ["1.250,00", "1,250.00", "€ 1 250,00", "1250"])
def test_thousands_separators(price):
    assert parse_text(f"SKU;Name;Price\n1;Caviar;{price}")[0].unit_price == Decimal("1250.00")


def test_ambiguous_prices_are_not_guessed():
    with pytest.raises(errors.AmbiguousNumberError, match="Row 2: '1,250'"):
        parse_text("SKU;Name;Price\n1;Caviar;1,250")


def test_several_price_columns_are_not_guessed():
    with pytest.raises(errors.AmbiguousColumnError, match="Bottle cost"):
        parse_text("SKU,Name,Bottle cost,Case cost\n1,Gin,15.00,90.00")


def test_chosen_header_settles_the_column():
    [row] = parse_text("SKU,Name,Bottle cost,Case cost\n1,Gin,15.00,90.00", {"unitPrice": "case cost"})

    assert row.unit_price == Decimal("90.00")


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_encodings(encoding):
    assert parse_text("SKU;Name;Price\n1;Käse;2,40", encoding=encoding)[0].name == "Käse"


def test_row_numbers_count_title_and_empty_rows():
    assert parse_text("Price list 2027\n\nSKU,Name,Price\n\n1,Butter,2.40")[0].row_number == 5


def test_barcode_regains_its_leading_zeros():
    assert parse_text("SKU,Name,Price,UPC\n1,Rye,17.69,87000007604")[0].normalised_barcode == "00087000007604"


def test_row_without_a_price_is_reported():
    assert parse_text("SKU,Name,Price\n1,Butter,")[0].errors == [RowError("unitPrice", "missing", "")]


def test_binary_file_is_refused():
    with pytest.raises(errors.UnreadablePriceListError):
        parse_price_list(bytes(range(256)) * 20, {})
