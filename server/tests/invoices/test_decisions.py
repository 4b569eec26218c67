import pytest

from tests.factories import Replica, get_error_code
from tests.invoices.factories import (
    create_invoice,
    create_received_order,
    receive_order,
    reject_invoice,
    send_decision,
)


def list_invoice_notifications(actor):
    return [entry for entry in actor.list_items("/notifications") if entry["entity"] == "invoice"]


@pytest.fixture
def invoice(approver, supplier_user, order):
    return create_invoice(supplier_user, order, number="R-1")


def test_approver_is_told_of_an_invoice(approver, invoice):
    assert [entry["kind"] for entry in list_invoice_notifications(approver)] == ["invoiceApprovalNeeded"]


def test_admin_is_told_if_nobody_can_decide(hotel, supplier_user, order):
    hotel.update_member(hotel.admin, decisionLimit="1")

    create_invoice(supplier_user, order)

    assert [entry["kind"] for entry in list_invoice_notifications(hotel.admin)] == ["approverMissing"]


def test_supplier_is_told_the_reason_of_a_rejection(approver, supplier_user, invoice):
    reject_invoice(approver, invoice)

    [notification] = list_invoice_notifications(supplier_user)
    assert (notification["kind"], notification["params"]["text"]) == ("invoiceRejected", "Wrong price")


def test_rejection_needs_a_reason(approver, invoice):
    assert get_error_code(send_decision(approver, invoice, "reject")) == "reason_required"


def test_first_decision_stands(approver, invoice):
    reject_invoice(approver, invoice)

    assert get_error_code(send_decision(approver, invoice)) == "invoice_already_decided"


def test_supplier_user_cannot_approve(supplier_user, invoice):
    assert get_error_code(send_decision(supplier_user, invoice)) == "forbidden"


def test_decision_limit_applies(hotel, invoice):
    approver = hotel.create_member("approver", decisionLimit="19.99")

    assert get_error_code(send_decision(approver, invoice)) == "decision_limit_exceeded"


def test_approver_must_cover_every_location_of_the_invoice(hotel, requester, supplier_user, order):
    bar_order = create_received_order(
        hotel, requester, (hotel.create_article(), "1"), locationId=hotel.create_location()["id"]
    )
    approver = hotel.create_member("approver", locationIds=[hotel.location["id"]])

    invoice = create_invoice(supplier_user, order, bar_order)

    assert get_error_code(send_decision(approver, invoice)) == "not_found"


def test_goods_that_are_invoiced_twice_need_an_explicit_acceptance(approver, supplier_user, order, invoice):
    repeat = create_invoice(supplier_user, order, number="R-2")

    assert send_decision(approver, repeat).json()["params"]["kinds"] == ["duplicate"]
    assert send_decision(approver, repeat, acceptedDifferences=["duplicate"]).json()["status"] == "approved"


def test_approving_the_later_invoice_marks_the_earlier_one(approver, supplier_user, order, invoice):
    send_decision(
        approver, create_invoice(supplier_user, order, number="R-2"), acceptedDifferences=["duplicate"]
    )

    assert get_error_code(send_decision(approver, invoice)) == "unaccepted_difference"


def test_rejecting_the_earlier_invoice_clears_the_later_one(approver, supplier_user, order, invoice):
    repeat = create_invoice(supplier_user, order, number="R-2")
    replica = Replica(approver).pull()

    reject_invoice(approver, invoice)

    assert replica.pull().documents["invoices"][repeat["id"]]["lines"][0]["coveredQty"] == "0"
    assert replica.list_documents("orders")[0]["lines"][0]["invoicedQty"] == "10"


def test_invoice_matches_once_its_goods_arrive(hotel, requester, approver):
    order = hotel.submit_order(requester, "120")
    invoice = create_invoice(approver, order)
    assert get_error_code(send_decision(approver, invoice)) == "unaccepted_difference"

    receive_order(requester, order)

    assert send_decision(approver, invoice).json()["status"] == "approved"


def test_decided_invoice_keeps_the_received_values_of_its_decision(hotel, requester, approver):
    order = hotel.submit_order(requester, "120")
    invoice = create_invoice(approver, order)
    send_decision(approver, invoice, acceptedDifferences=["notReceived"])

    receive_order(requester, order)

    assert approver.get(f"/invoices/{invoice['id']}")["lines"][0]["receivedQty"] == "0"
