from datetime import date
from decimal import Decimal

import pytest
import time_machine
from sqlalchemy import select

from purser.catalogue.models import Article
from purser.catalogue.prices import select_price_on
from purser.core.database import begin_snapshot
from tests.factories import Hotel, get_error_code
from tests.rule_cases import parametrize_cases


@pytest.fixture
def article(hotel):
    with time_machine.travel("2027-01-01T12:00Z"):
        return hotel.create_article(unitPrice="10")


def set_price(hotel, article, unit_price, valid_from, valid_to=None):
    body = {"articleId": article["id"], "unitPrice": unit_price, "validFrom": valid_from, "validTo": valid_to}
    return hotel.admin.post("/prices", body)


def get_order_price(hotel, article):
    return hotel.admin.post("/orders", hotel.build_order((article, "1")))["lines"][0]["unitPrice"]


def assign_barcode(actor, article, code):
    return actor.request("POST", "/barcode-assignments", {"articleId": article["id"], "code": code})


def test_article_takes_the_default_tax_rate(client):
    assert Hotel(client, default_tax_rate="19").create_article()["taxRate"] == "19"


def test_sku_is_unique_per_supplier(hotel):
    hotel.create_article(sku="00417")
    body = {"name": "Other", "supplierId": hotel.supplier["id"], "sku": "00417"}

    assert get_error_code(hotel.admin.request("POST", "/articles", body)) == "duplicate_value"


def test_article_cannot_name_a_supplier_of_another_organisation(hotel, other_hotel):
    body = {"name": "Butter", "supplierId": other_hotel.supplier["id"]}

    assert hotel.admin.request("POST", "/articles", body).status_code == 404


@time_machine.travel("2027-02-10T12:00Z")
def test_document_has_current_and_future_prices_only(hotel, article):
    set_price(hotel, article, "11", "2027-02-01")

    document = set_price(hotel, article, "12", "2027-03-01")

    assert [price["unitPrice"] for price in document["prices"]] == ["11.00", "12.00"]


@parametrize_cases("prices")
def test_price_on_a_day(hotel, case):
    article = hotel.create_article(unitPrice=None)
    for price in case["prices"]:
        set_price(hotel, article, *price.values())

    with begin_snapshot() as session:
        statement = select(select_price_on(date.fromisoformat(case["date"]))).where(
            Article.id == article["id"]
        )
        assert session.scalar(statement) == (case["expected"] and Decimal(case["expected"]))


@time_machine.travel("2027-01-31T23:30Z")
def test_price_starts_at_midnight_in_the_hotel(hotel, article):
    set_price(hotel, article, "11", "2027-02-01")

    assert get_order_price(hotel, article) == "11.00"


def test_history_lists_replaced_prices(hotel, article):
    set_price(hotel, article, "11", "2027-01-05")

    history = hotel.admin.get("/prices", articleId=article["id"])

    assert [(price["validFrom"], price["unitPrice"]) for price in history] == [
        ("2027-01-01", "10.00"),
        ("2027-01-05", "11.00"),
    ]


def test_another_form_of_a_used_gtin_names_its_holder(hotel, article):
    assign_barcode(hotel.admin, article, "012345678905")

    problem = assign_barcode(hotel.admin, hotel.create_article(name="Cream"), "0012345678905").json()

    assert (problem["code"], problem["params"]["name"]) == ("barcode_in_use", "Butter")


def test_requester_assigns_only_the_first_barcode(article, requester):
    responses = [assign_barcode(requester, article, code) for code in ("96385074", "4006381333931")]

    assert [response.status_code for response in responses] == [201, 403]


def test_list_pages_through_every_article(hotel):
    expected_ids = sorted(hotel.create_article()["id"] for _ in range(3))

    first_page = hotel.admin.get("/articles", limit=2)
    last_page = hotel.admin.get("/articles", limit=2, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == expected_ids
