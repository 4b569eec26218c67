from decimal import Decimal

import pytest

from tests.factories import get_error_code, get_success
from tests.invoices.factories import create_invoice, reject_invoice, send_decision


def send_withdrawal(actor, invoice):
    return actor.request("POST", "/invoice-withdrawals", {"invoiceId": invoice["id"]})


@pytest.fixture
def invoice(approver, supplier_user, order):
    return create_invoice(supplier_user, order)


def test_withdrawal_releases_the_number_and_the_goods(supplier_user, order, invoice):
    assert get_success(send_withdrawal(supplier_user, invoice))["status"] == "withdrawn"

    assert supplier_user.get(f"/orders/{order['id']}")["lines"][0]["invoicedQty"] == "0"
    assert create_invoice(supplier_user, order, number=invoice["number"])["coveringNumbers"] == []


def test_only_the_recorder_withdraws(approver, invoice):
    assert get_error_code(send_withdrawal(approver, invoice)) == "not_invoice_recorder"


def test_decided_invoice_cannot_be_withdrawn(approver, supplier_user, invoice):
    reject_invoice(approver, invoice)

    assert get_error_code(send_withdrawal(supplier_user, invoice)) == "invoice_already_decided"


def test_withdrawn_invoice_cannot_be_approved(approver, supplier_user, invoice):
    get_success(send_withdrawal(supplier_user, invoice))

    assert get_error_code(send_decision(approver, invoice)) == "invoice_withdrawn"


def test_withdrawn_invoice_counts_as_zero_in_transactions(approver, supplier_user, invoice):
    get_success(send_withdrawal(supplier_user, invoice))

    period = {"startDate": invoice["invoiceDate"], "endDate": invoice["invoiceDate"]}
    [transaction] = approver.get("/transactions", type="invoice", **period)["items"]
    assert (Decimal(transaction["amount"]), transaction["net"]) == (0, "20.00")
