from decimal import Decimal

import pytest
import time_machine

from tests.factories import get_error_code

FEBRUARY = {"startDate": "2027-02-01", "endDate": "2027-02-28"}
# Two partial months around a whole one, so that orders and the monthly sums are both read.
UNALIGNED_PERIOD = {"startDate": "2027-01-20", "endDate": "2027-03-10"}


@pytest.fixture(autouse=True)
def _before_all_deliveries():
    with time_machine.travel("2027-01-04T08:00Z"):
        yield


@pytest.fixture
def dairy(hotel):
    """Orders of butter (dairy, 3.33) and salt (no category, 1.01) on five days."""
    category = hotel.admin.post("/categories", {"name": "Dairy"})
    butter = hotel.create_article(unitPrice="3.33", categoryId=category["id"])
    salt = hotel.create_article(name="Salt", unitPrice="1.01")
    for day in ("2027-01-19", "2027-01-20", "2027-02-15", "2027-03-10", "2027-03-11"):
        hotel.admin.post("/orders", hotel.build_order((butter, "1.5"), (salt, "2"), deliveryDate=day))
    return category


def get_spend(actor, period=FEBRUARY, interval="month", **filters):
    return actor.get("/reports/spend", **period, interval=interval, previousStartDate="2027-01-01", **filters)


@pytest.mark.parametrize("interval", ["day", "week", "month"])
def test_total_covers_the_delivery_dates_in_the_period(hotel, dairy, interval):
    assert get_spend(hotel.admin, UNALIGNED_PERIOD, interval)["total"] == "21.06"


def test_buckets_follow_the_calendar(hotel, dairy):
    buckets = get_spend(hotel.admin, UNALIGNED_PERIOD)["buckets"]

    assert [tuple(bucket.values()) for bucket in buckets] == [
        ("2027-01-20", "2027-01-31", "7.02"),
        ("2027-02-01", "2027-02-28", "7.02"),
        ("2027-03-01", "2027-03-10", "7.02"),
    ]


def test_pending_order_is_shown_apart(hotel, requester):
    hotel.submit_order(requester, "800", deliveryDate="2027-02-15")

    report = get_spend(requester)

    assert (report["total"], report["pendingNet"], report["pendingCount"]) == ("0.00", "800.00", 1)


def test_closed_remainder_is_not_spend(hotel, requester):
    order = hotel.submit_order(requester, "120", deliveryDate="2027-02-15")

    requester.post("/order-closures", {"orderId": order["id"], "reason": "Not needed"})

    assert get_spend(requester)["total"] == "0.00"


def test_running_period_is_compared_over_the_same_number_of_days(hotel, dairy):
    with time_machine.travel("2027-02-19T12:00Z"):
        comparison = get_spend(hotel.admin)["comparison"]

    assert comparison == {"amount": "7.02", "previousAmount": "7.02", "isPartial": True}


def test_breakdown_by_category(hotel, dairy):
    rows = hotel.admin.get("/reports/spend-breakdown", **UNALIGNED_PERIOD, dimension="category")["rows"]

    assert [(row["name"], row["amount"]) for row in rows] == [("Dairy", "15.00"), (None, "6.06")]


@pytest.mark.parametrize("dimension", ["supplier", "costCentre", "category", "article"])
def test_each_slice_equals_the_sum_of_its_drill_down_rows(hotel, dairy, dimension):
    slices = hotel.admin.get("/reports/spend-breakdown", **UNALIGNED_PERIOD, dimension=dimension)["rows"]

    def sum_rows(row_id):
        items = hotel.admin.get("/transactions", **UNALIGNED_PERIOD, **{f"{dimension}Id": row_id or "none"})[
            "items"
        ]
        return str(sum(Decimal(item["amount"]) for item in items))

    assert [sum_rows(row["id"]) for row in slices] == [row["amount"] for row in slices] != []


def test_transactions_page_from_newest_to_oldest(hotel, dairy):
    first_page = hotel.admin.get("/transactions", **UNALIGNED_PERIOD, limit=2)
    last_page = hotel.admin.get("/transactions", **UNALIGNED_PERIOD, limit=2, cursor=first_page["nextCursor"])

    dates = [item["date"] for item in first_page["items"] + last_page["items"]]
    assert dates == ["2027-03-10", "2027-02-15", "2027-01-20"]


def test_member_sees_only_the_spend_of_their_locations(hotel, dairy):
    bar_manager = hotel.create_member("requester", locationIds=[hotel.create_location()["id"]])

    assert get_spend(bar_manager)["total"] == "0.00"


def test_budget_is_pro_rata_for_part_of_a_month(hotel, dairy):
    hotel.admin.put(f"/cost-centres/{hotel.cost_centre['id']}", {"name": "Kitchen", "monthlyBudget": "2800"})

    [row] = hotel.admin.get("/reports/budgets", startDate="2027-02-15", endDate="2027-02-21")

    assert (row["budget"], row["spend"]) == ("700.00", "7.02")


def test_requester_gets_no_budgets(requester):
    assert get_error_code(requester.request("GET", "/reports/budgets", params=FEBRUARY)) == "forbidden"


def test_price_changes_cover_only_ordered_articles(hotel, requester):
    ordered, unordered = hotel.create_article(), hotel.create_article(name="Unordered")
    requester.post("/orders", hotel.build_order((ordered, "1")))
    for article in (ordered, unordered):
        hotel.admin.post(
            "/prices", {"articleId": article["id"], "unitPrice": "11", "validFrom": "2027-02-03"}
        )

    [change] = requester.get("/reports/price-changes", **FEBRUARY)["changes"]

    assert (change["name"], change["previousPrice"], change["unitPrice"]) == ("Butter", "10.00", "11.00")
