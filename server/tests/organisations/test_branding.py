import pypdfium2
import pytest

from tests.factories import create_png, get_error_code


def update_brand(actor, logo_url):
    body = {
        "name": "Hotel Sonne",
        "brandColor": "#ffd400",
        "brandLogoUrl": logo_url,
        "defaultLanguage": "en",
        "timeZone": "Europe/Berlin",
        "defaultTaxRate": "0",
    }
    return actor.request("PUT", f"/organisations/{actor.org_id}", body)


@pytest.fixture
def brand(hotel):
    return update_brand(hotel.admin, hotel.admin.upload_file(create_png())).json()


def receive_order_email(mailbox, hotel):
    hotel.submit_order(hotel.admin, "10")
    mailbox.deliver_outbox()
    return mailbox.list_messages(hotel.supplier["email"])[0]


def test_supplier_user_downloads_the_logo(hotel, brand):
    supplier_user = hotel.create_member("supplier", supplierId=hotel.supplier["id"])

    assert supplier_user.request("GET", brand["brandLogoUrl"]).content == create_png()


def test_email_has_the_logo_and_dark_text_on_yellow(mailbox, hotel, brand):
    message = receive_order_email(mailbox, hotel)

    html = message.get_body(["html"]).get_content()
    [logo] = [part for part in message.walk() if part.get_content_type() == "image/png"]
    assert "background: #FFD400; color: #000000" in html
    assert f'src="cid:{logo["Content-ID"].strip("<>")}"' in html


def test_order_pdf_has_the_name_and_the_logo(mailbox, hotel, brand):
    [attachment] = receive_order_email(mailbox, hotel).iter_attachments()

    [page] = pypdfium2.PdfDocument(attachment.get_content())

    images = [item for item in page.get_objects() if isinstance(item, pypdfium2.PdfImage)]
    assert (page.get_textpage().get_text_bounded().splitlines()[0], len(images)) == ("Hotel Sonne", 1)


def test_only_an_admin_edits_the_brand(approver):
    assert get_error_code(update_brand(approver, None)) == "forbidden"
