from decimal import Decimal

from tests.factories import get_error_code
from tests.receipts.factories import receive_order
from tests.receipts.queries import get_transaction_total, list_notification_kinds, list_stock, reload_order


def reverse_receipt(actor, receipt):
    return actor.request("POST", "/receipt-reversals", {"receiptId": receipt["id"], "reason": "Wrong order"})


def test_reversal_reopens_order_and_removes_stock(hotel, storekeeper, order):
    reverse_receipt(storekeeper, receive_order(storekeeper, order))

    order = reload_order(hotel, order)
    assert (order["status"], order["closedAt"], order["lines"][0]["receivedQty"]) == ("sent", None, "0")
    assert list_stock(hotel) == [0]


def test_reversal_keeps_other_receipts(hotel, storekeeper, order):
    receipt = receive_order(storekeeper, order, {"qty": "6", "reason": "short"})
    receive_order(storekeeper, reload_order(hotel, order), {"qty": "4"})

    reverse_receipt(storekeeper, receipt)

    assert reload_order(hotel, order)["status"] == "partlyReceived"
    assert get_transaction_total(hotel, "goodsReceipt") == "40.00"


def test_reversal_restores_average_cost_and_spend(hotel, storekeeper, order):
    receive_order(storekeeper, order, {"qty": "5", "reason": "short"})
    mistyped_line = {"qty": "5", "unitPrice": "100", "reason": "price"}
    receipt = receive_order(storekeeper, reload_order(hotel, order), mistyped_line)

    reverse_receipt(storekeeper, receipt)

    [level] = hotel.admin.list_items("/stock-levels")
    assert Decimal(level["averageCost"]) == 10
    assert get_transaction_total(hotel, "order") == "100.00"


def test_reversal_keeps_closed_remainder_closed(hotel, requester, storekeeper, order):
    receipt = receive_order(requester, order, {"qty": "6", "reason": "short"}, closeReason="Sold out")

    reverse_receipt(storekeeper, receipt)

    assert reload_order(hotel, order)["closedAt"] is not None
    assert get_transaction_total(hotel, "order") == "0.00"


def test_receipt_is_reversed_once(hotel, storekeeper, order):
    receipt = receive_order(storekeeper, order)
    reverse_receipt(storekeeper, receipt)

    assert get_error_code(reverse_receipt(storekeeper, receipt)) == "receipt_already_reversed"
    assert list_stock(hotel) == [0]


def test_reversal_notifies_receiver(hotel, storekeeper, order):
    receiver = hotel.create_member("requester")

    reverse_receipt(storekeeper, receive_order(receiver, order))

    assert list_notification_kinds(receiver) == ["receiptReversed"]


def test_requester_cannot_reverse(requester, order):
    assert get_error_code(reverse_receipt(requester, receive_order(requester, order))) == "forbidden"


def test_receipt_of_another_organisation_is_not_found(other_hotel, storekeeper, order):
    response = reverse_receipt(other_hotel.create_member("storekeeper"), receive_order(storekeeper, order))

    assert get_error_code(response) == "not_found"
