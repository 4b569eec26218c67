from datetime import timedelta

import pypdfium2
import pytest
import time_machine

from purser.core.clock import get_current_time
from tests.factories import get_error_code
from tests.mail_server import get_text


def extract_pdf_text(content):
    return " ".join(
        " ".join(page.get_textpage().get_text_bounded().split()) for page in pypdfium2.PdfDocument(content)
    )


def get_email_status(actor, order):
    return actor.get(f"/orders/{order['id']}")["emailStatus"]


def deliver_later(mailbox, *minute_offsets):
    for minutes in minute_offsets:
        with time_machine.travel(get_current_time() + timedelta(minutes=minutes)):
            mailbox.deliver_outbox()


@pytest.fixture
def failed_order(hotel, requester, mailbox):
    mailbox.is_down = True
    order = hotel.submit_order(requester, "120")
    deliver_later(mailbox, 0, 1, 3, 6)
    mailbox.is_down = False
    return order


def test_supplier_gets_a_pdf_with_the_order_totals(hotel, requester, mailbox):
    article = hotel.create_article(unitPrice="42.50", taxRate="19")
    requester.post("/orders", hotel.build_order((article, "1")))

    mailbox.deliver_outbox()

    [attachment] = mailbox.messages[0].iter_attachments()
    assert "Net total €42.50 Tax 19% €8.08 Total €50.58" in extract_pdf_text(attachment.get_content())


def test_email_is_in_the_language_of_the_supplier(hotel, requester, mailbox):
    hotel.supplier = hotel.create_supplier(language="de")
    order = hotel.submit_order(requester, "120")

    mailbox.deliver_outbox()

    assert mailbox.messages[0]["Subject"] == f"Bestellung {order['number']} von Hotel Test"


def test_order_shows_that_its_email_went_out(hotel, requester, mailbox):
    order = hotel.submit_order(requester, "120")

    mailbox.deliver_outbox()

    assert (order["emailStatus"], get_email_status(requester, order)) == ("queued", "sent")


def test_order_shows_that_the_supplier_has_no_address(hotel, requester):
    hotel.supplier = hotel.create_supplier(email=None)

    assert hotel.submit_order(requester, "120")["emailStatus"] == "noAddress"


def test_email_goes_out_when_the_mail_server_is_back(hotel, requester, mailbox):
    mailbox.is_down = True
    hotel.submit_order(requester, "120")
    mailbox.deliver_outbox()
    mailbox.is_down = False

    deliver_later(mailbox, 1, 60)

    assert len(mailbox.list_messages(hotel.supplier["email"])) == 1


def test_repeated_failure_is_reported_to_the_requester(failed_order, requester):
    [notification] = requester.list_items("/notifications")

    assert (get_email_status(requester, failed_order), notification["kind"]) == ("failed", "orderEmailFailed")


def test_resend_replaces_the_failing_email(failed_order, requester, mailbox):
    requester.post("/order-resends", {"orderId": failed_order["id"]})

    deliver_later(mailbox, 0, 60)

    assert len(mailbox.messages) == 1


def test_approver_gets_an_email_about_a_pending_order(hotel, requester, approver, mailbox):
    hotel.submit_order(requester, "800")

    mailbox.deliver_outbox()

    assert mailbox.list_messages(approver.email)[0]["Subject"] == "Approval needed: Alpenmilch, €800.00"


def test_closing_the_remainder_tells_the_supplier_why(hotel, requester, mailbox):
    order = hotel.submit_order(requester, "120")
    mailbox.deliver_outbox()

    requester.post("/order-closures", {"orderId": order["id"], "reason": "Banquet cancelled"})
    mailbox.deliver_outbox()

    assert "Banquet cancelled" in get_text(mailbox.messages[-1])


def test_markup_in_a_note_stays_text(hotel, requester, mailbox):
    hotel.submit_order(requester, "120", note="<b>Urgent</b>")

    mailbox.deliver_outbox()

    assert "&lt;b&gt;Urgent&lt;/b&gt;" in mailbox.messages[0].get_body(["html"]).get_content()


def test_pdf_holds_a_long_note_in_another_script(hotel, requester):
    body = hotel.build_order((hotel.create_article(), "1"))
    body["lines"][0]["note"] = "Масло\n" * 330 + "{nb}"
    order = requester.post("/orders", body)

    assert "Масло {nb}" in extract_pdf_text(requester.request("GET", f"/orders/{order['id']}/pdf").content)


def test_pending_order_has_no_pdf(hotel, requester):
    order = hotel.submit_order(requester, "800")

    assert get_error_code(requester.request("GET", f"/orders/{order['id']}/pdf")) == "order_not_sent"
