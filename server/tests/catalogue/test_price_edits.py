from datetime import timedelta

import pytest
import time_machine

from purser.core.clock import get_current_time
from tests.factories import build_change

VALID_FROM = "2090-01-01"


@pytest.fixture
def article(hotel):
    return hotel.create_article(unitPrice=None)


@pytest.fixture
def edit_price(hotel, article):
    def edit(unit_price, minutes_ago, base_price=None):
        """A `unit_price` of None removes the price."""
        payload = {
            "articleId": article["id"],
            "validFrom": VALID_FROM,
            "basePrice": {"unitPrice": base_price},
        }
        created_at = (get_current_time() - timedelta(minutes=minutes_ago)).isoformat()
        if unit_price is None:
            return hotel.admin.push(build_change("priceRemoval", payload, createdAt=created_at))[0]
        change = build_change("price", payload | {"unitPrice": unit_price}, createdAt=created_at)
        return hotel.admin.push(change)[0]

    return edit


def list_prices(hotel, article):
    return [price["unitPrice"] for price in hotel.admin.get("/prices", articleId=article["id"])]


def test_later_price_wins_although_it_arrived_first(hotel, article, edit_price):
    edit_price("12", minutes_ago=1)
    edit_price("11", minutes_ago=5)

    assert list_prices(hotel, article) == ["12.00"]


def test_losing_price_is_returned(edit_price):
    edit_price("11", minutes_ago=5)

    conflict = edit_price("12", minutes_ago=1)["conflict"]

    assert (conflict["entity"], conflict["losingValues"]) == (
        "price",
        {"unitPrice": "11.00", "validFrom": VALID_FROM, "validTo": None},
    )


def test_consecutive_offline_prices_do_not_conflict(edit_price):
    edit_price("11", minutes_ago=5)

    assert edit_price("12", minutes_ago=4, base_price="11")["conflict"] is None


def test_equal_concurrent_prices_do_not_conflict(edit_price):
    edit_price("11", minutes_ago=5)

    assert edit_price("11.00", minutes_ago=4)["conflict"] is None


def test_earlier_removal_does_not_delete_a_later_price(hotel, article, edit_price):
    edit_price("11", minutes_ago=9)
    edit_price("12", minutes_ago=1, base_price="11")

    edit_price(None, minutes_ago=5, base_price="11")

    assert list_prices(hotel, article) == ["12.00"]


def test_losing_price_is_not_audited(hotel, edit_price):
    edit_price("12", minutes_ago=1)
    edit_price("11", minutes_ago=5)

    entries = hotel.admin.list_items("/audit-entries")

    assert [entry["newValues"]["unitPrice"] for entry in entries] == ["12.00"]


@time_machine.travel("2027-02-10T12:00Z")
def test_first_price_starts_on_the_hotel_day_of_the_edit(hotel):
    payload = {"name": "Butter", "supplierId": hotel.supplier["id"], "unitPrice": "2.40"}
    change = build_change("article", payload, createdAt="2027-02-07T23:30:00Z")

    hotel.admin.push(change)

    assert hotel.admin.get(f"/articles/{change['docId']}")["prices"][0]["validFrom"] == "2027-02-08"
