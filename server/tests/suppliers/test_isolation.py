"""A supplier user gets nothing of another supplier, and no stock, budget or internal comment."""

import json
import re
from dataclasses import dataclass

import pytest

from tests.factories import Actor, Hotel, Replica, create_id, create_png, get_error_code
from tests.invoices.factories import create_invoice, send_invoice

# In every text that a supplier user must not get.
MARKER = "CONFIDENTIAL"
BUDGET = "987654"
SUPPLIER_COLLECTIONS = {
    "organisations", "memberships", "notifications", "suppliers", "orders", "deliveryNotes",
    "customerNumberRequests", "invoices",
}  # fmt: skip
# A value for each query parameter that some route requires.
QUERY_VALUES = {
    "date": "2030-01-01",
    "idleDayCount": 30,
    "startDate": "2025-01-01",
    "endDate": "2034-01-01",
    "previousStartDate": "2020-01-01",
    "interval": "month",
    "dimension": "supplier",
}


@dataclass
class Scenario:
    hotel: Hotel
    supplier_user: Actor
    own_order: dict
    # By entity: the documents of the other supplier, and the hotel's internal ones.
    hidden: dict[str, dict]
    hidden_file_urls: list[str]

    def find_leaks(self, text):
        secrets = [MARKER, BUDGET, *(document["id"] for document in self.hidden.values())]
        return [secret for secret in secrets if secret in text]


def run_order(hotel, requester, approver, supplier_user, article, number):
    """Take an order through every step, with an internal text wherever the hotel can enter one."""
    number_request = requester.post("/customer-number-requests", {"supplierId": article["supplierId"]})
    order = requester.post("/orders", hotel.build_order((article, "10")))
    action = {"orderId": order["id"]}
    approver.post("/order-comments", action | {"text": f"{MARKER} question"})
    approver.post("/order-decisions", action | {"decision": "approve", "reason": f"{MARKER} reason"})
    supplier_user.post("/order-confirmations", action)
    note = supplier_user.post(
        "/delivery-notes", action | {"number": number, "fileUrl": supplier_user.upload_file(create_png())}
    )
    line = {
        "id": create_id(),
        "orderLineId": order["lines"][0]["id"],
        "qty": "6",
        "reason": "short",
        "note": MARKER,
    }
    receipt = requester.post(
        "/goods-receipts", action | {"lines": [line], "photoUrls": [requester.upload_file(create_png())]}
    )
    hotel.create_member("storekeeper").post(
        "/receipt-reversals", {"receiptId": receipt["id"], "reason": MARKER}
    )
    requester.post("/goods-receipts", action | {"lines": [line | {"id": create_id()}]})
    invoice = create_invoice(
        supplier_user, order, number=number, fileUrl=supplier_user.upload_file(b"%PDF-1.7")
    )
    return {"order": order, "note": note, "receipt": receipt, "invoice": invoice, "request": number_request}


@pytest.fixture(scope="module")
def scenario(client):
    hotel = Hotel(client)
    hotel.cost_centre = hotel.admin.post("/cost-centres", {"name": MARKER, "monthlyBudget": BUDGET})
    staff = hotel.create_member("requester"), hotel.create_member("approver")
    supplier_user = hotel.create_member("supplier", supplierId=hotel.supplier["id"])
    other_supplier = hotel.create_supplier(name=f"{MARKER} supplier")
    other_user = hotel.create_member("supplier", displayName=MARKER, supplierId=other_supplier["id"])
    other_article = hotel.create_article(name=f"{MARKER} cream", supplierId=other_supplier["id"])

    own = run_order(hotel, *staff, supplier_user, hotel.create_article(), "R-1")
    other = run_order(hotel, *staff, other_user, other_article, f"{MARKER}-1")
    hidden = other | {
        "supplier": other_supplier,
        "article": other_article,
        "costCentre": hotel.cost_centre,
        "ownReceiptLine": own["receipt"]["lines"][0],
        "ownPendingOrder": hotel.submit_order(staff[0], "800"),
        "stockLevel": hotel.admin.list_items("/stock-levels")[0],
    }
    file_urls = [other["note"]["fileUrl"], other["invoice"]["fileUrl"], *own["receipt"]["photoUrls"]]
    return Scenario(hotel, supplier_user, own["order"], hidden, file_urls)


def list_read_requests(client, ids):
    """Yield `(path, params)` for every GET route of the API, and for one with an id, with each of `ids`."""
    for path, operations in client.app.openapi()["paths"].items():
        if "get" not in operations:
            continue
        names = [
            entry["name"]
            for entry in operations["get"].get("parameters", [])
            if entry["in"] == "query" and entry["required"]
        ]
        params = {name: QUERY_VALUES.get(name, ids[0] if name.endswith("Id") else "") for name in names}
        for doc_id in ids if "{" in path else [None]:
            yield re.sub(r"\{\w+\}", str(doc_id), path), params


def test_admin_gets_every_secret_of_the_scenario(scenario):
    text = json.dumps(Replica(scenario.hotel.admin).pull().documents)

    assert len(scenario.find_leaks(text)) == len(scenario.hidden) + 2


def test_sync_has_only_the_documents_of_the_supplier(scenario):
    documents = Replica(scenario.supplier_user).pull().documents

    assert {name for name, by_id in documents.items() if by_id} == SUPPLIER_COLLECTIONS
    assert list(documents["orders"]) == [scenario.own_order["id"]]
    assert scenario.find_leaks(json.dumps(documents)) == []


def test_no_rest_route_returns_a_secret(client, scenario):
    ids = [
        scenario.hotel.location["id"],
        scenario.own_order["id"],
        *(entry["id"] for entry in scenario.hidden.values()),
    ]
    responses = {
        path: scenario.supplier_user.request("GET", path, params=params)
        for path, params in list_read_requests(client, ids)
    }
    successes = {path: response.text for path, response in responses.items() if response.is_success}

    assert f"/orders/{scenario.own_order['id']}" in successes
    # The path is searched too, because a PDF does not hold its text in plain.
    assert {
        path: leaks for path, text in successes.items() if (leaks := scenario.find_leaks(path + text))
    } == {}


def test_stock_and_report_routes_are_refused(client, scenario):
    statuses = {
        path: scenario.supplier_user.request("GET", path, params=params).status_code
        for path, params in list_read_requests(client, [scenario.hotel.location["id"]])
        if re.search("stock|report|transactions|export", path)
    }

    assert statuses["/stock-levels"] == statuses["/reports/budgets"] == 403
    assert [path for path, status in statuses.items() if status not in (403, 404)] == []


def test_files_of_another_supplier_and_of_receipts_are_not_found(scenario):
    statuses = [scenario.supplier_user.request("GET", url).status_code for url in scenario.hidden_file_urls]

    assert statuses == [404, 404, 404]


def test_file_of_another_supplier_cannot_be_attached(scenario):
    body = {"orderId": scenario.own_order["id"], "number": "LS-2", "fileUrl": scenario.hidden_file_urls[0]}

    assert get_error_code(scenario.supplier_user.request("POST", "/delivery-notes", body)) == "not_found"


def test_documents_of_another_supplier_cannot_be_changed(scenario):
    user, hidden = scenario.supplier_user, scenario.hidden
    action = {"orderId": hidden["order"]["id"]}

    responses = [
        user.request("POST", "/order-confirmations", action),
        user.request("POST", "/order-closures", action | {"reason": "Out of stock"}),
        user.request("POST", "/delivery-notes", action | {"number": "LS-9"}),
        user.request("DELETE", f"/delivery-notes/{hidden['note']['id']}"),
        user.request(
            "POST", "/customer-number-answers", {"requestId": hidden["request"]["id"], "customerNumber": "1"}
        ),
        send_invoice(user, hidden["order"]),
    ]

    assert [get_error_code(response) for response in responses] == ["not_found"] * 6


def test_websocket_carries_only_a_version_number(client, scenario):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": scenario.supplier_user.access_token, "orgId": scenario.hotel.id})
        first_version = socket.receive_json()["syncVersion"]

        scenario.hotel.create_supplier(name=MARKER)

        assert socket.receive_json() == {"syncVersion": first_version + 1}
