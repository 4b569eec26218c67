from datetime import date
from decimal import Decimal

import pytest

from purser.price_lists import errors
from purser.price_lists.packs import Pack, parse_pack
from purser.price_lists.parser import RowError, parse_price_list
from tests.price_lists.files import create_workbook


def parse_text(text, chosen_headers=None, encoding="utf-8", **options):
    return parse_price_list(text.encode(encoding), chosen_headers or {}, **options)


def summarise_rows(rows):
    return [(row.sku, row.name, str(row.unit_price)) for row in rows]


@pytest.mark.parametrize(
    "text",
    [
        "SKU;Name;Price\n00417;Butter;2,40",
        "00417;Butter;2,40",
        "SKU;Name;Price\n00417;But\x00ter;\uff12\uff0e\uff14\uff10",
        "SKU\tName\tPrice\r\n00417\tButter\t2.40\r\n",
        "SKU|Name|Price\r00417|Butter|€2.40",
        'SKU, Name, Price\n00417, "Butter", "2,40 EUR"',
        "sep=;\nArt.-Nr.;Bezeichnung;Nettopreis\n'00417;Butter\u00a0;2,4",
        'Référence;Désignation;Prix HT\n"=""00417""";Butter;2,40 €',
        "Price list, January, 2027\n\n;;\n PRICE ;item_name;ProductCode\n2,40;Butter;00417\n;;",
        "SKU;Name;Price;Price incl. VAT\n00417;Butter;2,40;2,57",
        "Item;Description;Cost\n00417;Butter;2.4000000000000004",
        "SKU;Name;Description;Price\n00417;Butter;Mild;2,40\nSKU;Name;Description;Price",
    ],
)
def test_files_as_people_save_them_give_the_same_row(text):
    assert summarise_rows(parse_text(text)) == [("00417", "Butter", "2.40")]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encodings(encoding):
    assert parse_text("SKU;Name;Price\n1;Käse;2,40 €", encoding=encoding)[0].name == "Käse"


@pytest.mark.parametrize("price", ["1.250,00", "1,250.00", "€ 1 250,00", "CHF 1'250.–", "1250"])
def test_thousands_separators(price):
    assert parse_text(f"SKU;Name;Price\n1;Caviar;{price}")[0].unit_price == Decimal("1250.00")


def test_ambiguous_prices_are_not_guessed():
    with pytest.raises(errors.AmbiguousNumberError, match="Row 2: '1,250'"):
        parse_text("SKU;Name;Price\n1;Caviar;1,250\n2;Truffle;2,100")


@pytest.mark.parametrize(("separator", "expected"), [(".", "1250.00"), (",", "1.25")])
def test_chosen_separator_settles_an_ambiguous_price(separator, expected):
    [row] = parse_text("SKU;Name;Price\n1;Caviar;1,250", decimal_separator=separator)

    assert str(row.unit_price) == expected


def test_other_prices_settle_an_ambiguous_one():
    assert parse_text("SKU;Name;Price\n1;Caviar;1.250\n2;Butter;2,40")[0].unit_price == Decimal("1250.00")


def test_prices_with_both_separators_settle_nothing():
    with pytest.raises(errors.AmbiguousNumberError, match="Row 4"):
        parse_text("SKU;Name;Price\n1;Milk;1.10\n2;Butter;2,40\n3;Caviar;1.250")


def test_several_price_columns_are_not_guessed():
    with pytest.raises(errors.AmbiguousColumnError, match="Bottle cost"):
        parse_text("SKU,Name,Bottle cost,Case cost\n1,Gin,15.00,90.00")


def test_price_with_tax_is_not_taken_for_the_net_price():
    with pytest.raises(errors.MissingColumnError, match="unitPrice"):
        parse_text("SKU,Name,Price incl. VAT\n1,Gin,17.85")


def test_chosen_header_settles_the_column():
    [row] = parse_text("SKU,Name,Bottle cost,Case cost\n1,Gin,15.00,90.00", {"unitPrice": "case cost"})

    assert row.unit_price == Decimal("90.00")


def test_equal_headers_are_told_apart_by_letter():
    assert (
        parse_text("SKU,Name,Price,Price\n1,Gin,15.00,90.00", {"unitPrice": "Price (D)"})[0].unit_price == 90
    )


@pytest.mark.parametrize(
    "header",
    [
        "Référence fournisseur;Nom du produit;PU HT;Prix TTC",
        "Código de artículo;Nombre del producto;Precio sin IVA;Precio con IVA",
        "Cod. art.;Descrizione;Prezzo IVA esclusa;Prezzo IVA inclusa",
    ],
)
def test_net_price_is_found_in_french_spanish_and_italian_headers(header):
    assert summarise_rows(parse_text(f"{header}\n7;Butter;2,40;2,64")) == [("7", "Butter", "2.40")]


def test_headers_in_an_unknown_language_can_be_chosen():
    rows = parse_text(
        "Cennik\nKod;Nazwa;Cena\n7;Maslo;2,40", {"sku": "Kod", "name": "Nazwa", "unitPrice": "Cena"}
    )

    assert summarise_rows(rows) == [("7", "Maslo", "2.40")]


def test_row_numbers_count_title_and_empty_rows():
    assert parse_text("Price list 2027\n\nSKU,Name,Price\n\n1,Butter,2.40")[0].row_number == 5


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("1,Butter,", RowError("unitPrice", "missing", "")),
        ("1,Butter, - ", RowError("unitPrice", "missing", "")),
        (",Butter,2.40", RowError("sku", "missing", "")),
        ("1,Butter,on request", RowError("unitPrice", "invalid", "on request")),
        ("1,Butter,-2.40", RowError("unitPrice", "invalid", "-2.40")),
        ("4.00638E+12,Butter,2.40", RowError("sku", "scientific_notation", "4.00638E+12")),
        ("1,Butter,1.25E+03", RowError("unitPrice", "scientific_notation", "1.25E+03")),
        ("1,Butter,2,40", RowError("row", "extra_cells", "40")),
    ],
)
def test_faulty_row_is_reported_and_left_out(line, expected):
    [_, row] = parse_text(f"SKU,Name,Price\n9,Milk,1.10\n{line}")

    assert (row.errors, row.is_importable) == ([expected], False)


def test_repeated_sku_is_reported():
    rows = parse_text("SKU,Name,Price\n1,Butter,2.40\n1,Butter,2.90")

    assert [row.errors for row in rows] == [[], [RowError("sku", "repeated", "1")]]


@pytest.mark.parametrize("barcode", ["87000007604", "087000007604", "87000007604.0", "0 87000 00760 4"])
def test_barcode_regains_its_leading_zeros(barcode):
    assert parse_text(f"SKU,Name,Price,UPC\n1,Rye,17.69,{barcode}")[0].normalised_barcode == "00087000007604"


@pytest.mark.parametrize(
    ("barcode", "code"), [("4,00638E+12", "scientific_notation"), ("4006381333932", "invalid")]
)
def test_faulty_barcode_is_left_off_while_the_row_imports(barcode, code):
    [row] = parse_text(f"SKU;Name;Price;EAN\n1;Butter;2,40;{barcode}")

    assert (row.errors, row.barcode, row.is_importable) == ([RowError("barcode", code, barcode)], None, True)


def test_first_row_keeps_a_repeated_barcode():
    rows = parse_text("SKU,Name,Price,EAN\n1,Gin,9.00,96385074\n2,Gin with a glass,9.50,96385074")

    assert [row.barcode for row in rows] == ["96385074", None]


@pytest.mark.parametrize(
    ("text", "unit", "size", "piece_count"),
    [
        ("6 x 1 L", "l", "6", 6),
        ("2x2,25 ltr", "l", "4.5", 2),
        ("24×33cl", "l", "7.92", 24),
        ("1x4x125 gr", "kg", "0.5", 4),
        ("ca. 8 kg", "kg", "8", 1),
        ("50 lb bag", "kg", "22.6796", 1),
        ("4 GL / CS", "l", "15.1416", 4),
        ("10-25 / CS", "piece", "250", 10),
        ("24 bottles per case", "piece", "24", 24),
        ("12 / 32 oz bottles", "piece", "12", 12),
        ("10 Stück", "piece", "10", 10),
    ],
)
def test_pack_text(text, unit, size, piece_count):
    assert parse_pack(text, None) == Pack(unit, Decimal(size), piece_count)


@pytest.mark.parametrize("text", ["50x90 cm", "2-3 kg", "1/2 gallon jar", "1,250 kg", "Size 46", "0 x 1 L"])
def test_uncertain_pack_text_is_not_guessed(text):
    assert parse_pack(text, None) is None


@pytest.mark.parametrize(
    "columns",
    [
        "Pack size\n1,Gin,90.00,6 x 750 ml",
        "Bottle volume (ml),Pack\n1,Gin,90.00,750,6",
        "LITRES_PER_CONTAINER,CONTAINER_PER_SELL_UNIT\n1,Gin,90.00,0.75,6",
        "Inhalt,Einheit,VE\n1,Gin,90.00,75,cl,6",
    ],
)
def test_pack_in_one_or_several_columns(columns):
    assert parse_text(f"SKU,Name,Price,{columns}")[0].pack == Pack("l", Decimal("4.5"), 6)


def test_workbook_that_starts_at_b2_keeps_text_zeros_and_row_numbers():
    workbook = create_workbook(
        [[], [None, "SKU", "ITEM NAME", "PRICE", "FROM"], [None, "004356", "Malt", 74.99, date(2027, 1, 1)]]
    )

    [row] = parse_price_list(workbook, {})

    assert (row.row_number, row.sku, row.unit_price) == (3, "004356", Decimal("74.99"))


def test_workbook_numbers_are_never_ambiguous():
    workbook = create_workbook(
        [
            ["SKU", "Name", "Price", "EAN", "VAT", "Volume (l)"],
            [417, "Rum", 1.125, 4006381333931, 0.07, 1.125],
        ]
    )

    [row] = parse_price_list(workbook, {})

    assert (row.sku, row.barcode) == ("417", "4006381333931")
    assert (row.unit_price, row.tax_rate, row.pack.size) == (Decimal("1.125"), 7, Decimal("1.125"))


def test_sheet_without_a_price_list_is_ignored():
    workbook = create_workbook([["Terms of delivery"]], List=[["SKU", "Name", "Price"], ["1", "Butter", 2.4]])

    assert summarise_rows(parse_price_list(workbook, {})) == [("1", "Butter", "2.40")]


def test_several_price_list_sheets_are_not_guessed():
    rows = [["SKU", "Name", "Price"], ["1", "Butter", 2.4]]

    with pytest.raises(errors.SheetChoiceError, match="'Prices', 'Drinks'"):
        parse_price_list(create_workbook(rows, Drinks=rows), {})


def test_unclosed_quotation_mark_does_not_absorb_later_rows():
    with pytest.raises(errors.MalformedRowError, match="Row 3"):
        parse_text('SKU,Name,Price\n1,Milk,1.10\n2,"Butter,2.40\n3,Cream,3.00')


@pytest.mark.parametrize("text", ["", "\n\n", "SKU,Name,Price\n"])
def test_file_without_data_rows_is_refused(text):
    with pytest.raises(errors.EmptyPriceListError):
        parse_text(text)


@pytest.mark.parametrize(
    "content", [bytes(range(256)) * 20, create_workbook([["SKU"]])[:900]], ids=["binary", "cut"]
)
def test_unreadable_file_is_refused(content):
    with pytest.raises(errors.UnreadablePriceListError):
        parse_price_list(content, {})
