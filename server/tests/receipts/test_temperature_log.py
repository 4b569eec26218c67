from datetime import timedelta

from purser.core.clock import get_current_time
from tests.factories import get_error_code
from tests.receipts.factories import receive_order
from tests.receipts.queries import WHOLE_PERIOD

WARM_LINE = {"temperature": {"value": "8.0"}, "note": "Used at once"}
COLD_LINE = {"temperature": {"value": "3.0"}, "weightKg": "2"}


def list_readings(actor, **query):
    return actor.get("/temperature-readings", **WHOLE_PERIOD | query)["items"]


def test_reading_describes_its_receipt(storekeeper, chilled_order):
    receive_order(storekeeper, chilled_order, WARM_LINE)

    [reading] = list_readings(storekeeper)

    expected = {
        "articleName": "Milk",
        "supplierName": "Alpenmilch",
        "locationName": "Main store",
        "storageClass": "chilled",
        "value": "8.0",
        "source": "manual",
        "isDeviation": True,
        "note": "Used at once",
        "receivedByName": "Storekeeper",
        "isReversed": False,
    }
    assert {name: reading[name] for name in expected} == expected


def test_reading_of_reversed_receipt_stays_in_log(storekeeper, chilled_order):
    receipt = receive_order(storekeeper, chilled_order, COLD_LINE)

    storekeeper.post("/receipt-reversals", {"receiptId": receipt["id"], "reason": "Wrong order"})

    assert [reading["isReversed"] for reading in list_readings(storekeeper)] == [True]


def test_pages_run_from_newest_to_oldest(storekeeper, order, chilled_order):
    receive_order(storekeeper, order, COLD_LINE)
    receive_order(storekeeper, chilled_order, WARM_LINE)

    page = storekeeper.get("/temperature-readings", limit=1, **WHOLE_PERIOD)

    readings = page["items"] + list_readings(storekeeper, cursor=page["nextCursor"])
    assert [reading["value"] for reading in readings] == ["8.0", "3.0"]


def test_period_uses_organisation_time_zone(storekeeper, chilled_order):
    day = get_current_time().date() - timedelta(days=3)
    receive_order(storekeeper, chilled_order, COLD_LINE, at=f"{day}T23:30:00Z")

    assert list_readings(storekeeper, endDate=str(day)) == []
    assert len(list_readings(storekeeper, startDate=str(day + timedelta(days=1)))) == 1


def test_filter_keeps_only_deviations(storekeeper, order, chilled_order):
    receive_order(storekeeper, order, COLD_LINE)
    receive_order(storekeeper, chilled_order, WARM_LINE)

    assert [reading["value"] for reading in list_readings(storekeeper, deviationsOnly=True)] == ["8.0"]


def test_log_excludes_other_locations_and_organisations(hotel, other_hotel, storekeeper, chilled_order):
    receive_order(storekeeper, chilled_order, COLD_LINE)

    assert list_readings(hotel.create_member("requester", locationIds=[hotel.create_location()["id"]])) == []
    assert list_readings(other_hotel.admin) == []


def test_supplier_cannot_read_log(hotel):
    supplier_user = hotel.create_member("supplier", supplierId=hotel.supplier["id"])

    response = supplier_user.request("GET", "/temperature-readings", params=WHOLE_PERIOD)

    assert get_error_code(response) == "forbidden"
