from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID

import pytest

from purser.core.clock import get_current_time
from purser.organisations.context import Principal, begin_write
from purser.organisations.models import Location
from purser.stock.ledger import MovementInput, post_movements
from tests.counts.conftest import create_signature_png
from tests.factories import build_change, get_error_code

ALL_TIME = {"startDate": "2020-01-01", "endDate": "2099-01-01"}
REPORT_URLS = [
    "/reports/stock-value?date=2099-01-01",
    "/reports/slow-movers?idleDayCount=30",
    "/reports/stock-variance?startDate=2020-01-01&endDate=2099-01-01",
    "/reports/stock-variance-lines?startDate=2020-01-01&endDate=2099-01-01",
]


def get_past_time(day_count):
    return get_current_time() - timedelta(days=day_count)


def post_movement(hotel, kind, article, quantity, occurred_at, unit_cost=None, location=None):
    with begin_write(Principal(UUID(hotel.admin.user_id), UUID(hotel.id))) as context:
        source = context.session.get_one(Location, UUID((location or hotel.location)["id"]))
        cost = unit_cost and Decimal(unit_cost)
        entry = MovementInput(UUID(article["id"]), source.id, Decimal(quantity), occurred_at, cost)
        post_movements(context, kind, source, [entry])


def create_stock(hotel, quantity, unit_cost="2", age_days=100, location=None, **fields):
    article = hotel.create_article(**fields)
    post_movement(hotel, "receipt", article, quantity, get_past_time(age_days), unit_cost, location)
    return article


def sign_count(hotel, *quantities, age_days=1, location=None):
    """`quantities` are `(article, counted)` pairs, which are entered and submitted `age_days` ago."""
    member = hotel.create_member("storekeeper", "approver")
    count = member.post("/inventory-counts", {"locationId": (location or hotel.location)["id"]})
    created_at = get_past_time(age_days).isoformat()
    lines = [{"articleId": article["id"], "counted": counted} for article, counted in quantities]
    entries = [
        {"countId": count["id"], "articleId": line["articleId"], "quantity": line["counted"]}
        for line in lines
    ]
    member.push(
        *(build_change("countEntry", entry, createdAt=created_at) for entry in entries),
        build_change("countSubmission", {"countId": count["id"]}, createdAt=created_at),
    )
    signature = {"countId": count["id"], "signaturePng": member.upload_file(create_signature_png())}
    return member.post("/count-signatures", signature | {"lines": lines})


def get_value_report(actor, date="2099-01-01", **params):
    return actor.get("/reports/stock-value", date=date, **params)


def list_slow_movers(hotel):
    return [line["name"] for line in hotel.admin.get("/reports/slow-movers", idleDayCount=30)["items"]]


def list_count_values(actor, *fields, **params):
    counts = actor.get("/reports/stock-variance", **ALL_TIME | params)["counts"]
    return [tuple(count[field] for field in fields) for count in counts]


def list_variance_lines(actor, **params):
    lines = actor.get("/reports/stock-variance-lines", **ALL_TIME | params)["items"]
    return [(line["name"], line["kind"], line["quantity"], line["value"]) for line in lines]


def test_value_uses_the_quantity_and_average_cost_of_its_date(hotel):
    article = hotel.create_article()
    post_movement(hotel, "receipt", article, "2", datetime(2024, 3, 1, tzinfo=UTC), "50")
    post_movement(hotel, "receipt", article, "18", datetime(2024, 3, 10, tzinfo=UTC), "5")
    post_movement(hotel, "writeOff", article, "-19", datetime(2024, 3, 20, tzinfo=UTC))
    dates = ["2024-02-28", "2024-03-05", "2024-03-15", "2024-03-25"]
    values = [get_value_report(hotel.admin, date)["summary"]["value"] for date in dates]
    assert values == ["0.00", "100.00", "190.00", "9.50"]


def test_value_date_ends_at_midnight_in_the_time_zone_of_the_hotel(hotel):
    article = hotel.create_article()
    post_movement(hotel, "receipt", article, "1", datetime(2024, 1, 31, 22, 59, tzinfo=UTC), "3")
    post_movement(hotel, "receipt", article, "1", datetime(2024, 1, 31, 23, 0, tzinfo=UTC), "3")
    assert get_value_report(hotel.admin, "2024-01-31")["summary"]["value"] == "3.00"


def test_value_ignores_a_later_receipt_that_was_posted_before_the_signature(hotel):
    article = create_stock(hotel, "10", unit_cost="2")
    post_movement(hotel, "receipt", article, "10", get_past_time(1), "4")
    sign_count(hotel, (article, "9"), age_days=10)
    assert get_value_report(hotel.admin, get_past_time(5).date())["summary"]["value"] == "18.00"


def test_value_is_grouped_by_location_and_category(hotel):
    bar, dairy = hotel.create_location(), hotel.admin.post("/categories", {"name": "Dairy"})
    create_stock(hotel, "5", categoryId=dairy["id"])
    create_stock(hotel, "1", categoryId=dairy["id"], location=bar)
    create_stock(hotel, "2", location=bar)
    assert get_value_report(hotel.admin)["summary"] == {
        "value": "16.00",
        "lineCount": 3,
        "byLocation": [{"id": hotel.location["id"], "value": "10.00"}, {"id": bar["id"], "value": "6.00"}],
        "byCategory": [{"id": dairy["id"], "value": "12.00"}, {"id": None, "value": "4.00"}],
    }
    assert (
        get_value_report(hotel.admin, locationId=bar["id"], categoryId="none")["summary"]["value"] == "4.00"
    )


def test_pages_list_lines_of_equal_value_once_each(hotel):
    article_ids = {create_stock(hotel, "1")["id"] for _ in range(3)}
    first_page = get_value_report(hotel.admin, limit=2)
    last_page = get_value_report(hotel.admin, limit=2, cursor=first_page["nextCursor"])
    listed_ids = [line["articleId"] for line in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(article_ids)
    assert last_page["nextCursor"] is None


def test_slow_movers_have_had_no_outflow_in_the_period(hotel):
    idle, used = create_stock(hotel, "5", name="Idle"), create_stock(hotel, "5", name="Used")
    post_movement(hotel, "writeOff", idle, "-1", get_past_time(31))
    post_movement(hotel, "transfer", used, "-1", get_past_time(29))
    [line] = hotel.admin.get("/reports/slow-movers", idleDayCount=30)["items"]
    assert (line["name"], line["value"]) == ("Idle", "8.00")
    assert (get_current_time() - datetime.fromisoformat(line["lastOutflowAt"])).days == 31


def test_stock_that_arrived_in_the_period_is_not_slow(hotel):
    article = create_stock(hotel, "5")
    post_movement(hotel, "writeOff", article, "-5", get_past_time(90))
    post_movement(hotel, "receipt", article, "5", get_past_time(2), "2")
    assert list_slow_movers(hotel) == []


def test_consumption_is_an_outflow_and_a_shortfall_is_not(hotel):
    bar = hotel.create_location()
    sign_count(hotel, (create_stock(hotel, "5", name="Gin", location=bar), "4"), location=bar)
    sign_count(hotel, (create_stock(hotel, "5", name="Salt"), "4"))
    assert list_slow_movers(hotel) == ["Salt"]


def test_variance_separates_shortfall_from_surplus(hotel):
    short, over, exact = (create_stock(hotel, "10", name=name) for name in ["Short", "Over", "Exact"])
    sign_count(hotel, (short, "7"), (over, "11"), (exact, "10"))
    assert list_count_values(hotel.admin, "shortfall", "surplus", "consumption") == [
        ("-6.00", "2.00", "0.00")
    ]
    assert list_variance_lines(hotel.admin) == [
        ("Short", "shortfall", "-3", "-6.00"),
        ("Over", "surplus", "1", "2.00"),
    ]


def test_shortfall_of_an_outlet_is_consumption(hotel):
    bar = hotel.create_location()
    sign_count(hotel, (create_stock(hotel, "10", location=bar), "7"), location=bar)
    assert list_count_values(hotel.admin, "shortfall", "consumption") == [("0.00", "-6.00")]


def test_first_count_of_an_article_is_opening_stock(hotel):
    sign_count(hotel, (hotel.create_article(unitPrice="10.00"), "4"))
    assert list_count_values(hotel.admin, "surplus", "opening") == [("0.00", "40.00")]


def test_movement_that_arrives_after_signing_corrects_the_variance(hotel):
    article = create_stock(hotel, "10")
    sign_count(hotel, (article, "5"))
    post_movement(hotel, "transfer", article, "-4", get_past_time(2))
    assert list_count_values(hotel.admin, "shortfall", "isCorrected") == [("-2.00", True)]
    assert list_variance_lines(hotel.admin) == [("Butter", "shortfall", "-1", "-2.00")]


def test_variance_lines_add_up_the_selected_counts(hotel):
    article = create_stock(hotel, "10")
    first_count = sign_count(hotel, (article, "9"), age_days=40)
    sign_count(hotel, (article, "7"), age_days=5)
    assert list_variance_lines(hotel.admin) == [("Butter", "shortfall", "-3", "-6.00")]
    assert list_variance_lines(hotel.admin, countId=first_count["id"]) == [
        ("Butter", "shortfall", "-1", "-2.00")
    ]
    assert list_variance_lines(hotel.admin, kind="surplus") == []
    assert list_count_values(hotel.admin, "shortfall", startDate=get_past_time(20).date()) == [("-4.00",)]


@pytest.mark.parametrize("url", REPORT_URLS)
def test_requester_cannot_read_a_report(requester, url):
    assert get_error_code(requester.request("GET", url)) == "forbidden"


def test_reports_omit_other_locations_and_organisations(hotel, other_hotel):
    sign_count(hotel, (create_stock(hotel, "10"), "7"))
    bar_member = hotel.create_member("storekeeper", locationIds=[hotel.create_location()["id"]])

    def count_rows(actor):
        reports = [
            actor.request("GET", f"{url}&locationId={hotel.location['id']}").json() for url in REPORT_URLS
        ]
        return [len(report.get("items", report.get("counts"))) for report in reports]

    assert count_rows(hotel.admin) == [1, 1, 1, 1]
    assert count_rows(bar_member) == [0, 0, 0, 0]
    assert count_rows(other_hotel.admin) == [0, 0, 0, 0]
