import json
import subprocess
import sys
from pathlib import Path

import pytest
from typer.testing import CliRunner

from purser.cli import app


@pytest.fixture
def run_command(tmp_path):
    def run(command, text, *options):
        path = tmp_path / "prices.csv"
        path.write_text(text)
        return CliRunner().invoke(app, [command, str(path), *options], catch_exceptions=False)

    return run


@pytest.fixture
def import_text(hotel, run_command):
    options = ("--organisation", hotel.id, "--supplier", hotel.supplier["name"])
    return lambda text: run_command("import-price-list", text, *options)


def test_preview_prints_one_json_line_per_row(run_command):
    result = run_command("preview-price-list", "Nr;Name;Price\n00417;Butter;2,40", "--column", "sku=Nr")

    assert json.loads(result.stdout) == {
        "rowNumber": 2,
        "sku": "00417",
        "name": "Butter",
        "unitPrice": "2.40",
        "barcode": None,
        "category": None,
        "taxRate": None,
        "packLabel": None,
        "unit": None,
        "packSize": None,
        "piecesPerPack": None,
        "validationErrors": [],
    }


def test_importing_twice_gives_one_article(hotel, import_text):
    for _ in range(2):
        import_text("SKU;Name;Price\n00417;Butter;2,40")

    [article] = hotel.admin.list_items("/articles")
    assert (article["sku"], article["prices"][0]["unitPrice"]) == ("00417", "2.40")


def test_second_import_reports_what_changed(import_text):
    import_text("SKU,Name,Price\n1,Butter,2.40\n2,Milk,1.10\n3,Cream,3.00")

    result = import_text(
        "SKU,Name,Price\n1,Butter,2.50\n2,Whole milk,1.10\n3,Cream,3.00\n4,Eggs,4.00\n5,Quark,"
    )

    assert result.stdout == "1 new, 2 changed, 1 unchanged, 1 skipped\n"


def test_import_updates_name_and_price_by_sku(hotel, import_text):
    hotel.create_article(sku="1", name="Butter", unitPrice="2.40")

    import_text("SKU,Name,Price\n1,Salted butter,2.50")

    [article] = hotel.admin.list_items("/articles")
    assert (article["name"], [price["unitPrice"] for price in article["prices"]]) == (
        "Salted butter",
        ["2.50"],
    )


def test_barcode_of_another_article_is_left_off(hotel, import_text):
    hotel.admin.post("/barcode-assignments", {"articleId": hotel.create_article()["id"], "code": "96385074"})

    result = import_text("SKU,Name,Price,EAN\n1,Milk,1.10,96385074")

    assert (result.stderr, result.stdout[:5]) == ("Row 2: barcode '96385074': in_use\n", "1 new")


def test_command_in_its_own_process_changes_a_pack(hotel, tmp_path):
    """Unlike pytest's process, the command's does not load every feature's models."""
    hotel.create_article(sku="1")
    path = tmp_path / "prices.csv"
    path.write_text("SKU,Name,Price,Pack\n1,Milk,13.20,12 x 1 L")
    options = ("--organisation", hotel.id, "--supplier", hotel.supplier["id"])

    subprocess.run(
        [Path(sys.executable).with_name("purser"), "import-price-list", path, *options], check=True
    )

    assert hotel.admin.list_items("/articles")[0]["piecesPerPack"] == 12
