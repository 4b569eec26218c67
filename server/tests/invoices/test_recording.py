import pytest

from tests.factories import Replica, create_id, get_error_code
from tests.invoices.factories import (
    create_invoice,
    create_received_order,
    reject_invoice,
    send_decision,
    send_invoice,
)


def test_stated_tax_is_stored_and_matches_within_tolerance(hotel, requester, approver):
    lines = [(hotel.create_article(unitPrice="0.35", taxRate="7"), "1") for _ in range(3)]
    order = create_received_order(hotel, requester, *lines)

    invoice = create_invoice(approver, order, tax="0.06")

    assert (order["tax"], invoice["tax"], invoice["total"]) == ("0.07", "0.06", "1.11")
    assert send_decision(approver, invoice).json()["status"] == "approved"


@pytest.mark.parametrize("number", ["R-77", "r- 77"])
def test_repeated_number_from_one_supplier_is_refused(approver, order, number):
    create_invoice(approver, order, number="R-77")

    assert get_error_code(send_invoice(approver, order, number=number)) == "duplicate_invoice_number"


def test_same_number_from_another_supplier_is_accepted(hotel, requester, approver, order):
    create_invoice(approver, order, number="R-77")
    article = hotel.create_article(supplierId=hotel.create_supplier(name="Nordfrisch")["id"])

    invoice = create_invoice(approver, create_received_order(hotel, requester, (article, "1")), number="R-77")

    assert (invoice["supplierName"], invoice["number"]) == ("Nordfrisch", "R-77")


def test_rejected_invoice_can_be_recorded_again_under_its_number(approver, order):
    reject_invoice(approver, create_invoice(approver, order))

    assert create_invoice(approver, order)["lines"][0]["coveredQty"] == "0"


def test_invoice_adds_up_several_orders_and_charges(hotel, requester, supplier_user, order):
    charges = [
        {"name": "Freight", "amount": "8", "taxRate": "0"},
        {"name": "Deposit", "amount": "-3", "taxRate": "0"},
    ]

    invoice = create_invoice(
        supplier_user, order, hotel.submit_order(requester, "100"), charges=charges, tax="1"
    )

    assert (len(invoice["orders"]), invoice["net"], invoice["total"]) == (2, "125.00", "126.00")


def test_line_has_ordered_received_and_invoiced_values(supplier_user, order):
    [line] = create_invoice(supplier_user, order, line_fields={"quantity": "9", "unitPrice": "2.1"})["lines"]

    assert (line["orderedQty"], line["receivedQty"], line["quantity"]) == ("10", "10", "9")
    assert (line["orderedUnitPrice"], line["receivedNet"], line["unitPrice"]) == ("2.00", "20.00", "2.10")


def test_order_replicates_its_invoiced_quantity(requester, supplier_user, order):
    replica = Replica(requester).pull()

    create_invoice(supplier_user, order, line_fields={"quantity": "6"})

    assert replica.pull().list_documents("orders")[0]["lines"][0]["invoicedQty"] == "6"


def test_second_invoice_names_the_one_that_covers_its_goods(supplier_user, order):
    first = create_invoice(supplier_user, order, number="R-1")

    second = create_invoice(supplier_user, order, number="R-2")

    assert (second["coveringNumbers"], second["lines"][0]["coveredQty"]) == (["R-1"], "10")
    assert supplier_user.get(f"/invoices/{first['id']}")["coveringNumbers"] == []


def test_approver_downloads_the_document_and_a_requester_does_not(requester, approver, supplier_user, order):
    invoice = create_invoice(supplier_user, order, fileUrl=supplier_user.upload_file(b"%PDF-1.7"))

    assert approver.request("GET", invoice["fileUrl"]).content == b"%PDF-1.7"
    assert requester.request("GET", invoice["fileUrl"]).status_code == 404


def test_requester_cannot_record(requester, order):
    assert get_error_code(send_invoice(requester, order)) == "forbidden"


def test_pending_order_cannot_be_invoiced(hotel, requester, approver):
    assert get_error_code(send_invoice(approver, hotel.submit_order(requester, "800"))) == "order_not_sent"


def test_order_of_another_supplier_is_refused(hotel, approver, order):
    response = send_invoice(approver, order, supplierId=hotel.create_supplier()["id"])

    assert get_error_code(response) == "invoice_supplier_mismatch"


def test_order_of_another_organisation_is_not_found(other_hotel, order):
    assert get_error_code(send_invoice(other_hotel.create_member("approver"), order)) == "not_found"


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"line_fields": {"orderLineId": create_id()}}, "not_found"),
        ({"line_fields": {"quantity": "0"}}, "invalid_request"),
        ({"dueDate": "2001-01-01"}, "invalid_request"),
        ({"charges": [{"name": "Discount", "amount": "-21", "taxRate": "0"}]}, "negative_invoice"),
    ],
    ids=["unknown line", "no quantity", "due before its date", "negative net"],
)
def test_invalid_invoice_is_refused(approver, order, fields, code):
    assert get_error_code(send_invoice(approver, order, **fields)) == code
