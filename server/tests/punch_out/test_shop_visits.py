import html
import json
import re
from datetime import timedelta
from urllib.parse import urlencode

import pypdfium2
import pytest
import time_machine

from purser.core.clock import get_current_time
from tests.factories import Hotel, Replica, create_id, get_error_code

WHISK = {"DESCRIPTION": "Whisk", "VENDORMAT": "W-30", "QUANTITY": "2", "UNIT": "PCE", "PRICE": "40.00"}


@pytest.fixture
def shop(hotel):
    supplier = hotel.create_supplier(name="Gastro", ociUrl="https://shop.example/oci?client=7")
    hotel.admin.put(get_login_path(supplier), {"username": "hotel", "password": 's3cret "&<'})
    return supplier


def get_login_path(supplier):
    return f"/suppliers/{supplier['id']}/shop-login"


def travel_by(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


def start_session(actor, shop):
    return actor.post("/shop-sessions", {"supplierId": shop["id"]})


def load_call_parameters(actor, session):
    page = actor.client.get(session["launchUrl"]).text
    inputs = re.findall(r'<input type="hidden" name="([^"]*)" value="([^"]*)"', page)
    return {html.unescape(name): html.unescape(value) for name, value in inputs}


def open_hook(actor, shop):
    return load_call_parameters(actor, start_session(actor, shop))["HOOK_URL"]


def build_form(*lines):
    return {
        f"NEW_ITEM-{name}[{index}]": value
        for index, line in enumerate(lines, 1)
        for name, value in line.items()
    }


def return_basket(actor, shop, *lines):
    session = start_session(actor, shop)
    actor.client.post(load_call_parameters(actor, session)["HOOK_URL"], data=build_form(*lines))
    return actor.get(f"/shop-baskets/{session['basketId']}")


def build_order(hotel, basket, **line_fields):
    return {
        "supplierId": basket["supplierId"],
        "costCentreId": hotel.cost_centre["id"],
        "locationId": hotel.location["id"],
        "lines": [
            {"id": create_id(), "shopItemId": item["id"], "quantity": item["quantity"]} | line_fields
            for item in basket["items"]
        ],
    }


def test_launch_page_calls_shop_with_credentials_and_hook(requester, shop):
    parameters = load_call_parameters(requester, start_session(requester, shop))

    assert parameters.pop("HOOK_URL").startswith("https://purser.example/punch-out/hook/")
    assert parameters == {
        "~OkCode": "ADDI",
        "~TARGET": "_top",
        "~CALLER": "CTLG",
        "OCI_VERSION": "4.0",
        "USERNAME": "hotel",
        "PASSWORD": 's3cret "&<',
    }


def test_get_call_keeps_query_and_stored_password_under_custom_names(hotel, requester, shop):
    login = {
        "method": "GET",
        "passwordParameter": "pw",
        "hookParameter": "returnUrl",
        "extraParameters": [{"name": "~target", "value": "_self"}],
    }
    hotel.admin.put(get_login_path(shop), login)

    parameters = load_call_parameters(requester, start_session(requester, shop))

    assert list(parameters) == ["client", "~OkCode", "~target", "~CALLER", "OCI_VERSION", "pw", "returnUrl"]
    assert parameters["pw"] == 's3cret "&<'


@pytest.mark.parametrize(
    "url",
    [
        "https://hotel:s3cret@shop.example/oci",
        "https://shop.example/oci?client=7&USERNAME=hotel",
        "https://shop.example/oci?sap-password=s3cret",
        "https://shop.example/oci;pw=s3cret",
    ],
)
def test_address_with_credentials_is_refused(hotel, url):
    assert hotel.admin.request("POST", "/suppliers", {"name": "Gastro", "ociUrl": url}).status_code == 422


def test_repeated_parameter_name_is_refused(hotel, shop):
    login = {"extraParameters": [{"name": "hook_url", "value": "x"}]}

    assert get_error_code(hotel.admin.request("PUT", get_login_path(shop), login)) == "invalid_request"


def test_password_is_neither_replicated_nor_readable(hotel, shop):
    login = hotel.admin.get(get_login_path(shop))

    assert login["hasPassword"] is True
    assert "s3cret" not in json.dumps([login, Replica(hotel.admin).pull().documents])


@pytest.mark.parametrize("method", ["GET", "PUT"])
def test_login_is_restricted_to_own_admins(other_hotel, requester, shop, method):
    assert get_error_code(requester.request(method, get_login_path(shop), {})) == "forbidden"
    assert get_error_code(other_hotel.admin.request(method, get_login_path(shop), {})) == "not_found"


def test_session_requires_role_organisation_and_shop(hotel, other_hotel, requester, approver, shop):
    attempts = [(approver, shop), (other_hotel.admin, shop), (requester, hotel.supplier)]

    codes = [
        get_error_code(actor.request("POST", "/shop-sessions", {"supplierId": supplier["id"]}))
        for actor, supplier in attempts
    ]

    assert codes == ["forbidden", "not_found", "shop_missing"]


def test_launch_url_is_single_use(client, requester, shop):
    url = start_session(requester, shop)["launchUrl"]

    assert [client.get(url).status_code for _ in range(2)] == [200, 410]


def test_launch_url_expires(client, requester, shop):
    url = start_session(requester, shop)["launchUrl"]

    with travel_by(minutes=3):
        response = client.get(url, headers={"Accept-Language": "de-DE,de;q=0.9"})

    assert response.status_code == 410
    assert "Dieser Shop-Besuch ist beendet" in response.text


def test_hook_is_single_use(client, requester, shop):
    hook_url = open_hook(requester, shop)

    status_codes = [client.post(hook_url, data=build_form(WHISK)).status_code for _ in range(2)]

    assert status_codes == [200, 410]
    assert len(requester.list_items("/shop-baskets")) == 1


def test_hook_expires(client, requester, shop):
    hook_url = open_hook(requester, shop)

    with travel_by(hours=4, minutes=1):
        assert client.post(hook_url, data=build_form(WHISK)).status_code == 410


def test_hook_refuses_deactivated_member(client, hotel, requester, shop):
    hook_url = open_hook(requester, shop)
    hotel.update_member(requester, active=False)

    assert client.post(hook_url, data=build_form(WHISK)).status_code == 410


def test_hook_reads_latin_1_query(client, requester, shop):
    query = urlencode(build_form(WHISK | {"DESCRIPTION": "Käse", "UNIT": "KGM"}), encoding="latin-1")

    client.get(f"{open_hook(requester, shop)}?{query}")

    [item] = requester.list_items("/shop-baskets")[0]["items"]
    assert (item["name"], item["unit"]) == ("Käse", "kg")


def test_hook_uses_the_charset_of_the_login(client, hotel, requester, shop):
    hotel.admin.put(get_login_path(shop), {"charset": "ISO-8859-1"})
    query = urlencode(build_form(WHISK | {"DESCRIPTION": "ß€"}), encoding="cp1252")

    client.get(f"{open_hook(requester, shop)}?{query}")

    assert requester.list_items("/shop-baskets")[0]["items"][0]["name"] == "ß€"


def test_basket_is_replicated_only_to_its_member(hotel, requester, shop):
    return_basket(requester, shop, WHISK, WHISK | {"DESCRIPTION": "Pan", "CURRENCY": "CHF"})

    [basket] = Replica(requester).pull().list_documents("shopBaskets")
    assert basket["rejectedLines"] == [
        {"position": 2, "name": "Pan", "reason": "foreignCurrency", "currency": "CHF"}
    ]
    assert Replica(hotel.admin).pull().list_documents("shopBaskets") == []


def test_item_without_tax_has_default_rate(client):
    hotel = Hotel(client, default_tax_rate="19")
    shop = hotel.create_supplier(ociUrl="https://shop.example")

    basket = return_basket(hotel.admin, shop, WHISK, WHISK | {"TAX": "7"})

    assert [item["taxRate"] for item in basket["items"]] == ["19", "7"]


def test_order_takes_price_and_approval_route_from_basket(hotel, requester, shop):
    basket = return_basket(requester, shop, WHISK | {"QUANTITY": "20"})

    order = requester.post("/orders", build_order(hotel, basket, expectedUnitPrice="0.01"))

    assert (order["status"], order["total"], order["lines"][0]["articleId"]) == ("pending", "800.00", None)


def test_basket_of_500_lines_becomes_one_order(hotel, requester, shop):
    basket = return_basket(requester, shop, *[WHISK | {"PRICE": "0.25"}] * 500)

    order = requester.post("/orders", build_order(hotel, basket))

    assert (order["status"], order["total"], len(order["lines"])) == ("sent", "250.00", 500)


def test_order_refuses_item_of_other_member(hotel, requester, shop):
    payload = build_order(hotel, return_basket(hotel.create_member("requester"), shop, WHISK))

    assert get_error_code(requester.request("POST", "/orders", payload)) == "not_found"


def test_order_refuses_item_of_other_supplier(hotel, requester, shop):
    payload = build_order(hotel, return_basket(requester, shop, WHISK)) | {"supplierId": hotel.supplier["id"]}

    assert get_error_code(requester.request("POST", "/orders", payload)) == "article_supplier_mismatch"


def test_order_refuses_expired_item(hotel, requester, shop):
    payload = build_order(hotel, return_basket(requester, shop, WHISK))

    with travel_by(days=14, minutes=1):
        assert get_error_code(requester.request("POST", "/orders", payload)) == "shop_item_expired"


def test_line_with_article_and_shop_item_is_refused(hotel, requester, shop):
    basket = return_basket(requester, shop, WHISK)
    payload = build_order(hotel, basket, articleId=hotel.create_article(supplierId=shop["id"])["id"])

    assert get_error_code(requester.request("POST", "/orders", payload)) == "invalid_request"


def test_order_consumes_shop_line_of_cart(hotel, requester, shop):
    payload = build_order(hotel, return_basket(requester, shop, WHISK, WHISK))
    cart_path = f"/carts/{requester.membership_id}"
    requester.put(cart_path, {"lines": payload["lines"]})
    remaining_line = payload["lines"].pop()

    requester.post("/orders", payload)

    assert [line["shopItemId"] for line in requester.get(cart_path)["lines"]] == [
        remaining_line["shopItemId"]
    ]


def test_pdf_prints_sku_unit_and_long_text(hotel, requester, shop):
    basket = return_basket(requester, shop, WHISK | {"UNIT": "XCT", "LONGTEXT": "Engraved with logo"})
    order = requester.post("/orders", build_order(hotel, basket))

    content = requester.request("GET", f"/orders/{order['id']}/pdf").content

    text = pypdfium2.PdfDocument(content)[0].get_textpage().get_text_range()
    assert "W-30 Whisk · 1 carton" in text
    assert "Engraved with logo" in text


@pytest.mark.parametrize("dimension", ["article", "category"])
def test_spend_report_lists_shop_lines_as_unassigned(hotel, requester, approver, shop, dimension):
    order = requester.post("/orders", build_order(hotel, return_basket(requester, shop, WHISK)))
    year = order["deliveryDate"][:4]

    report = approver.get(
        "/reports/spend-breakdown", dimension=dimension, startDate=f"{year}-01-01", endDate=f"{year}-12-31"
    )

    assert [(row["id"], row["amount"]) for row in report["rows"]] == [(None, "80.00")]
