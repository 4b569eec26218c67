import pytest
import time_machine

from tests.factories import build_change, create_id, get_error_code


def post_order(actor, body):
    return actor.request("POST", "/orders", body)


@pytest.mark.parametrize(("total", "expected"), [("120", "sent"), ("500", "sent"), ("500.01", "pending")])
def test_limit_decides_the_status(hotel, requester, total, expected):
    assert hotel.submit_order(requester, total)["status"] == expected


def test_limit_is_compared_with_the_total_including_tax(hotel, requester):
    article = hotel.create_article(unitPrice="480", taxRate="7")

    order = requester.post("/orders", hotel.build_order((article, "1")))

    assert (order["total"], order["status"]) == ("513.60", "pending")


def test_server_sets_the_price_and_keeps_the_expected_one(hotel, requester):
    body = hotel.build_order((hotel.create_article(unitPrice="10"), "1"))
    body["lines"][0]["expectedUnitPrice"] = "9"

    [line] = requester.post("/orders", body)["lines"]

    assert (line["unitPrice"], line["expectedUnitPrice"]) == ("10.00", "9.00")


@pytest.mark.parametrize("quantity", ["0", "-1", "10000", "1.2345", "many", "NaN"])
def test_invalid_quantity_is_named(hotel, requester, quantity):
    response = post_order(requester, hotel.build_order((hotel.create_article(), quantity)))

    assert "lines.0.quantity" in response.json()["detail"]


def test_unknown_article_stores_nothing(hotel, requester):
    unknown_article = {"id": create_id()}

    response = post_order(requester, hotel.build_order((hotel.create_article(), "1"), (unknown_article, "1")))

    assert (get_error_code(response), requester.list_items("/orders")) == ("not_found", [])


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"active": False}, "article_inactive"), ({"unitPrice": None}, "article_unpriced")],
)
def test_unorderable_article_is_named(hotel, requester, fields, expected):
    problem = post_order(requester, hotel.build_order((hotel.create_article(**fields), "1"))).json()

    assert (problem["code"], problem["params"]["name"]) == (expected, "Butter")


def test_more_than_500_lines_are_refused(hotel, requester):
    body = hotel.build_order(*[(hotel.create_article(), "1")] * 501)

    assert "at most 500 items" in post_order(requester, body).json()["detail"]


def test_cart_line_is_ordered_once(hotel, requester):
    body = hotel.build_order((hotel.create_article(), "1"))
    requester.post("/orders", body)

    assert get_error_code(post_order(requester, body)) == "cart_line_already_ordered"


def test_order_removes_its_lines_from_the_cart(hotel, requester):
    body = hotel.build_order((hotel.create_article(), "1"))
    requester.put(f"/carts/{requester.membership_id}", {"lines": body["lines"]})

    requester.post("/orders", body)

    assert requester.get(f"/carts/{requester.membership_id}")["lines"] == []


def test_stale_cart_does_not_restore_ordered_lines(hotel, requester):
    body = hotel.build_order((hotel.create_article(), "1"))
    requester.post("/orders", body)

    assert requester.put(f"/carts/{requester.membership_id}", {"lines": body["lines"]})["lines"] == []


def test_order_for_a_foreign_location_is_refused(hotel):
    bar_manager = hotel.create_member("requester", locationIds=[hotel.create_location()["id"]])

    response = post_order(bar_manager, hotel.build_order((hotel.create_article(), "1")))

    assert get_error_code(response) == "location_forbidden"


@time_machine.travel("2027-03-01T12:00Z")
def test_numbers_count_up_within_the_year(hotel, requester):
    assert [hotel.submit_order(requester, "10")["number"] for _ in range(2)] == ["2027-0001", "2027-0002"]


@time_machine.travel("2027-01-11T14:00Z")
def test_sync_after_the_cut_off_moves_the_delivery_and_tells_the_requester(hotel, requester):
    hotel.supplier = hotel.create_supplier(cutOffTime="14:00")
    body = hotel.build_order((hotel.create_article(), "1"))

    requester.push(build_change("order", body, createdAt="2027-01-11T12:00:00Z"))

    [notification] = requester.list_items("/notifications")
    assert (notification["params"]["previousDate"], notification["params"]["date"]) == (
        "2027-01-12",
        "2027-01-13",
    )
