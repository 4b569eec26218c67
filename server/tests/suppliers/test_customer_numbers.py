import pytest

from tests.factories import get_error_code
from tests.mail_server import get_text


def send_request(actor, supplier, **fields):
    return actor.request("POST", "/customer-number-requests", {"supplierId": supplier["id"]} | fields)


def send_answer(actor, number_request, **fields):
    return actor.request("POST", "/customer-number-answers", {"requestId": number_request["id"]} | fields)


def get_status(hotel):
    return hotel.admin.get(f"/suppliers/{hotel.supplier['id']}")["customerNumberStatus"]


@pytest.fixture
def number_request(hotel, requester, supplier_user):
    return send_request(requester, hotel.supplier).json()


def test_request_reaches_the_supplier_inbox(hotel, supplier_user, number_request):
    assert supplier_user.list_items("/customer-number-requests") == [number_request]
    assert (number_request["channel"], get_status(hotel)) == ("inbox", "requested")


def test_granted_number_is_on_later_orders(hotel, requester, supplier_user, number_request):
    send_answer(supplier_user, number_request, customerNumber="K-100")

    assert hotel.submit_order(requester, "120")["customerNumber"] == "K-100"
    assert get_status(hotel) == "granted"


def test_requester_is_told_the_reason_of_a_refusal(hotel, requester, supplier_user, number_request):
    send_answer(supplier_user, number_request, reason="Outside our area")

    [notification] = requester.list_items("/notifications")
    assert (notification["kind"], notification["params"]["text"]) == (
        "customerNumberRefused",
        "Outside our area",
    )
    assert get_status(hotel) == "refused"


@pytest.mark.parametrize("fields", [{}, {"reason": "No"}, {"customerNumber": "K-1", "reason": "Both fields"}])
def test_answer_needs_either_a_number_or_a_reason(supplier_user, number_request, fields):
    assert get_error_code(send_answer(supplier_user, number_request, **fields)) == "invalid_request"


def test_first_answer_stands(hotel, supplier_user, number_request):
    send_answer(supplier_user, number_request, customerNumber="K-100")

    response = send_answer(hotel.admin, number_request, customerNumber="K-200")

    assert get_error_code(response) == "customer_number_already_answered"


def test_requester_cannot_answer(requester, number_request):
    assert get_error_code(send_answer(requester, number_request, customerNumber="K-1")) == "forbidden"


def test_second_open_request_is_refused(hotel, number_request):
    assert get_error_code(send_request(hotel.admin, hotel.supplier)) == "customer_number_already_requested"


def test_refused_request_can_be_repeated(hotel, requester, supplier_user, number_request):
    send_answer(supplier_user, number_request, reason="Outside our area")

    assert send_request(requester, hotel.supplier).json()["status"] == "requested"


def test_supplier_with_a_number_cannot_be_asked(hotel, requester):
    supplier = hotel.create_supplier(customerNumber="K-1")

    assert get_error_code(send_request(requester, supplier)) == "customer_number_exists"


def test_supplier_without_a_login_gets_an_email_whose_reply_goes_to_an_admin(hotel, requester, mailbox):
    send_request(requester, hotel.supplier, message="For the new bar")

    mailbox.deliver_outbox()

    [message] = [message for message in mailbox.messages if message["To"] == hotel.supplier["email"]]
    assert message["Subject"] == "Hotel Test asks for a customer number"
    assert message["Reply-To"] == hotel.admin.email
    assert "For the new bar" in get_text(message)


def test_admin_enters_the_answer_of_a_supplier_without_a_login(hotel, requester):
    number_request = send_request(requester, hotel.supplier).json()

    send_answer(hotel.admin, number_request, customerNumber="K-100")

    assert hotel.admin.get(f"/suppliers/{hotel.supplier['id']}")["customerNumber"] == "K-100"


def test_supplier_without_a_login_or_an_address_cannot_be_asked(hotel, requester):
    assert (
        get_error_code(send_request(requester, hotel.create_supplier(email=None))) == "supplier_email_missing"
    )
