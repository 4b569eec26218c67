from decimal import Decimal

import pytest

from tests.factories import build_change, get_error_code
from tests.stock_factories import add_stock, build_write_off, get_level, get_quantity, list_movements

PERIOD = {"startDate": "2025-01-01", "endDate": "2034-12-31"}


@pytest.fixture
def article(hotel):
    article = hotel.create_article()
    add_stock(hotel, article, "5", "2")
    return article


def build_thresholds(hotel, article, **fields):
    return {"articleId": article["id"], "locationId": hotel.location["id"]} | fields


def test_write_off_is_traceable_from_its_movement(hotel, storekeeper, article):
    write_off = storekeeper.post("/write-offs", build_write_off(hotel, (article, "1.5")))
    movement = list_movements(hotel, article)[0]
    assert (movement["sourceEntity"], movement["sourceId"]) == ("writeOff", write_off["id"])
    assert (movement["quantity"], movement["balance"], movement["value"]) == ("-1.5", "3.5", "-3.00")


def test_write_off_above_stock_is_refused(hotel, storekeeper, article):
    response = storekeeper.request("POST", "/write-offs", build_write_off(hotel, (article, "6")))
    assert get_error_code(response) == "insufficient_stock"
    assert get_quantity(hotel, article) == 5


def test_confirmed_write_off_above_stock_leaves_negative_stock(hotel, storekeeper, article):
    storekeeper.post("/write-offs", build_write_off(hotel, (article, "6"), allowNegativeStock=True))
    assert get_quantity(hotel, article) == -1


def test_repeated_write_off_is_posted_once(hotel, storekeeper, article):
    payload = build_write_off(hotel, (article, "2"))
    change = build_change("writeOff", payload)
    results = storekeeper.push(change, change, build_change("writeOff", payload, docId=change["docId"]))
    assert [result["status"] for result in results] == ["applied", "applied", "refused"]
    assert get_quantity(hotel, article) == 3


@pytest.mark.parametrize("path", ["/write-offs", "/stock-thresholds"])
def test_change_requires_a_storekeeper_of_the_location(hotel, requester, bar, article, path):
    body = (
        build_write_off(hotel, (article, "1")) if path == "/write-offs" else build_thresholds(hotel, article)
    )
    bar_storekeeper = hotel.create_member("storekeeper", locationIds=[bar["id"]])
    assert get_error_code(requester.request("POST", path, body)) == "forbidden"
    assert get_error_code(bar_storekeeper.request("POST", path, body)) == "location_forbidden"


def test_article_of_another_organisation_is_not_found(hotel, other_hotel, storekeeper):
    article = other_hotel.create_article()
    write_off = build_write_off(hotel, (article, "1"), allowNegativeStock=True)
    assert storekeeper.request("POST", "/write-offs", write_off).status_code == 404
    assert (
        storekeeper.request("POST", "/stock-thresholds", build_thresholds(hotel, article)).status_code == 404
    )


def test_transactions_filter_write_offs_by_article(hotel, storekeeper, article):
    other_article = hotel.create_article()
    add_stock(hotel, other_article, "5", "7")
    storekeeper.post("/write-offs", build_write_off(hotel, (article, "2"), (other_article, "1")))
    [row] = storekeeper.get("/transactions", **PERIOD)["items"]
    assert (row["type"], row["status"], row["amount"]) == ("writeOff", "waste", "11.00")
    [row] = storekeeper.get("/transactions", **PERIOD, articleId=article["id"])["items"]
    assert row["amount"] == "4.00"


def test_thresholds_survive_movements(hotel, storekeeper):
    article = hotel.create_article()
    storekeeper.post("/stock-thresholds", build_thresholds(hotel, article, minQuantity="4", parQuantity="12"))
    add_stock(hotel, article, "3")
    level = get_level(hotel, article)
    assert (level["quantity"], level["minQuantity"], level["parQuantity"]) == ("3", "4", "12")


def test_par_below_minimum_is_refused(hotel, storekeeper, article):
    body = build_thresholds(hotel, article, minQuantity="4", parQuantity="3")
    assert get_error_code(storekeeper.request("POST", "/stock-thresholds", body)) == "invalid_request"


def update_pack(hotel, article, pack_size, pieces_per_pack):
    body = {name: article[name] for name in ("name", "supplierId")}
    body |= {"packSize": pack_size, "piecesPerPack": pieces_per_pack}
    return hotel.admin.request("PUT", f"/articles/{article['id']}", body)


def test_larger_case_leaves_pieces_and_cost_unchanged(hotel):
    article = hotel.create_article(packSize="6", piecesPerPack=6)
    add_stock(hotel, article, "12", "2")
    assert update_pack(hotel, article, "12", 12).status_code == 200
    level = get_level(hotel, article)
    assert (Decimal(level["quantity"]), Decimal(level["averageCost"])) == (12, 2)


def test_piece_in_stock_cannot_be_split(hotel):
    article = hotel.create_article(packSize="12")
    add_stock(hotel, article, "3")
    assert get_error_code(update_pack(hotel, article, "12", 12)) == "piece_size_in_use"


def test_piece_without_stock_can_be_split(hotel):
    assert update_pack(hotel, hotel.create_article(packSize="12"), "12", 12).status_code == 200


def test_piece_on_order_cannot_be_split(hotel, requester):
    article = hotel.create_article(packSize="12")
    requester.post("/orders", hotel.build_order((article, "2")))
    assert get_error_code(update_pack(hotel, article, "12", 12)) == "piece_size_in_use"
