from datetime import timedelta

import pytest

from purser.core.clock import get_current_time
from tests.factories import get_error_code, get_success
from tests.invoices.factories import create_invoice, create_received_order, reject_invoice, send_decision


@pytest.fixture
def period():
    today = get_current_time().date()
    return {"startDate": str(today - timedelta(days=1)), "endDate": str(today + timedelta(days=1))}


@pytest.fixture
def bar(hotel):
    return hotel.admin.post("/cost-centres", {"name": "Bar"})


@pytest.fixture
def split_invoice(hotel, requester, approver, bar):
    """10.00 at 7% for the kitchen and 100.00 at 19% for the bar, with 0.01 more tax than ours."""
    food_order = create_received_order(hotel, requester, (hotel.create_article(taxRate="7"), "1"))
    wine_order = create_received_order(
        hotel, requester, (hotel.create_article(taxRate="19"), "10"), costCentreId=bar["id"]
    )
    invoice = create_invoice(approver, food_order, wine_order, tax="19.71")
    return get_success(send_decision(approver, invoice))


def test_export_splits_the_stated_tax_by_cost_centre_and_rate(approver, split_invoice, period):
    rows = approver.get("/invoice-export", **period)["items"]

    assert [(row["costCentreName"], row["taxRate"], row["net"], row["tax"]) for row in rows] == [
        ("Kitchen", "7", "10.00", "0.70"),
        ("Bar", "19", "100.00", "19.01"),
    ]


def test_export_has_only_approved_invoices(approver, order, period):
    reject_invoice(approver, create_invoice(approver, order))
    create_invoice(approver, order)

    assert approver.get("/invoice-export", **period)["items"] == []


def test_export_selects_by_day_of_approval(approver, order, period):
    send_decision(approver, create_invoice(approver, order, invoiceDate="2020-01-01"))

    assert [row["invoiceDate"] for row in approver.get("/invoice-export", **period)["items"]] == [
        "2020-01-01"
    ]


def test_export_pages_by_invoice(approver, split_invoice, order, period):
    send_decision(approver, create_invoice(approver, order, number="R-78"))
    cursor = approver.get("/invoice-export", limit=1, **period)["nextCursor"]

    page = approver.get("/invoice-export", limit=1, cursor=cursor, **period)

    assert ([row["number"] for row in page["items"]], page["nextCursor"]) == (["R-78"], None)


def test_requester_cannot_export(requester, period):
    assert get_error_code(requester.request("GET", "/invoice-export", params=period)) == "forbidden"


def test_transactions_do_not_count_a_rejected_invoice(approver, split_invoice, order, period):
    reject_invoice(approver, create_invoice(approver, order, number="R-78"))

    page = approver.get("/transactions", type="invoice", **period)

    assert page["totals"] == [{"type": "invoice", "count": 2, "amount": "110.00"}]


def test_transactions_of_a_cost_centre_have_its_share_of_an_invoice(approver, split_invoice, bar, period):
    [row] = approver.get("/transactions", type="invoice", costCentreId=bar["id"], **period)["items"]

    assert row["amount"] == "100.00"


def test_transactions_hide_invoices_from_a_requester(requester, split_invoice, period):
    assert requester.get("/transactions", type="invoice", **period)["items"] == []
