"""An organisation with one member of each role and a document in each state that an operation needs."""

import html
import re
from types import SimpleNamespace

from purser.core.clock import get_current_time
from tests.counts.conftest import create_signature_png
from tests.factories import Hotel, Replica, build_change, create_png
from tests.receipts.factories import receive_order
from tests.stock_factories import build_transfer, build_write_off

ROLES = ("requester", "approver", "storekeeper", "admin", "supplier")
PRICE_LIST = b"sku,name,price\nA1,Milk,1.20\n"


def add_members(scenario):
    hotel = scenario.hotel
    supplier_ids = {"supplier": hotel.supplier["id"]}
    scenario.members = {
        role: hotel.create_member(role, approvalLimit="100", supplierId=supplier_ids.get(role))
        for role in ROLES
    }
    vars(scenario).update(scenario.members)
    annexe = hotel.create_location(name="Annexe")
    scenario.remote_member = hotel.create_member(
        "requester", "approver", "storekeeper", locationIds=[annexe["id"]]
    )
    scenario.deactivated_member = hotel.create_member("requester", "approver", "storekeeper", "admin")
    hotel.update_member(scenario.deactivated_member, active=False)
    scenario.competitor = hotel.create_member(
        "supplier", supplierId=hotel.create_supplier(name="Other")["id"]
    )


def add_master_data(scenario):
    hotel, admin = scenario.hotel, scenario.admin
    scenario.shop = hotel.create_supplier(name="Shop", ociUrl="https://shop.example/oci")
    scenario.shop_article = hotel.create_article(supplierId=scenario.shop["id"])
    scenario.category = admin.post("/categories", {"name": "Dairy"})
    scenario.unit = admin.post("/units", {"name": "Roll"})
    scenario.article = hotel.create_article(categoryId=scenario.category["id"])
    scenario.coded_article = hotel.create_article(name="Cream")
    admin.post("/barcode-assignments", {"articleId": scenario.coded_article["id"], "code": "CREAM"})
    scenario.bar, scenario.cellar, scenario.pantry = (
        hotel.create_location(name=name) for name in ("Bar", "Cellar", "Pantry")
    )
    for name in ("First", "Second"):
        edit = {"name": name, "baseRevision": scenario.unit["revision"]}
        admin.push(build_change("unit", edit, "update", docId=scenario.unit["id"]))
    [scenario.conflict] = admin.list_items("/edit-conflicts")
    scenario.images = {role: member.upload_file(create_png()) for role, member in scenario.members.items()}
    query = {"supplierId": hotel.supplier["id"], "fileName": "prices.csv"}
    scenario.price_list = admin.request(
        "POST", "/price-list-imports", params=query, files={"file": PRICE_LIST}
    ).json()


def add_orders(scenario):
    hotel, requester = scenario.hotel, scenario.requester
    scenario.sent_order, scenario.pending_order, scenario.received_order = (
        requester.post("/orders", hotel.build_order((scenario.article, quantity)))
        for quantity in ("1", "50", "9")
    )
    scenario.order_list = requester.post("/order-lists", {"name": "Breakfast", "shared": True, "lines": []})
    requester.put(f"/carts/{requester.membership_id}", {"lines": []})
    scenario.receipt_photo = scenario.storekeeper.upload_file(create_png())
    scenario.receipt = receive_order(
        scenario.storekeeper,
        scenario.received_order,
        {"temperature": {"value": "4"}},
        photoUrls=[scenario.receipt_photo],
    )
    scenario.notification = requester.list_items("/notifications")[0]

    session = requester.post("/shop-sessions", {"supplierId": scenario.shop["id"]})
    hook_url = re.search(r'name="HOOK_URL" value="([^"]*)"', hotel.client.get(session["launchUrl"]).text)[1]
    item = {"DESCRIPTION": "Whisk", "QUANTITY": "1", "PRICE": "4"}
    hotel.client.post(
        html.unescape(hook_url), data={f"NEW_ITEM-{name}[1]": value for name, value in item.items()}
    )
    scenario.basket = requester.get(f"/shop-baskets/{session['basketId']}")


def build_invoice(scenario, number):
    order = scenario.received_order
    line = {
        "orderId": order["id"],
        "orderLineId": order["lines"][0]["id"],
        "quantity": "1",
        "unitPrice": "10",
    }
    dates = {"invoiceDate": scenario.today, "dueDate": scenario.today}
    return {"supplierId": order["supplierId"], "number": number, "lines": [line], "tax": "0"} | dates


def add_supplier_documents(scenario):
    supplier = scenario.supplier
    scenario.delivery_note = supplier.post(
        "/delivery-notes", {"orderId": scenario.sent_order["id"], "number": "D1"}
    )
    scenario.number_request = scenario.requester.post(
        "/customer-number-requests", {"supplierId": scenario.hotel.supplier["id"]}
    )
    scenario.invoice = supplier.post("/invoices", build_invoice(scenario, "R1"))
    scenario.approved_invoice = supplier.post("/invoices", build_invoice(scenario, "R2"))
    scenario.approver.post(
        "/invoice-decisions",
        {
            "invoiceId": scenario.approved_invoice["id"],
            "decision": "approve",
            "acceptedDifferences": ["duplicate"],
        },
    )


def start_count(scenario, location):
    count = scenario.storekeeper.post("/inventory-counts", {"locationId": location["id"]})
    entry = {"countId": count["id"], "articleId": scenario.article["id"], "quantity": "3"}
    return count, scenario.storekeeper.post("/count-entries", entry)


def add_stock_documents(scenario):
    hotel, storekeeper = scenario.hotel, scenario.storekeeper
    scenario.approved_transfer, scenario.requested_transfer = (
        scenario.requester.post(
            "/transfers", build_transfer(hotel, scenario.bar, (scenario.article, quantity))
        )
        for quantity in ("1", "50")
    )
    scenario.write_off = storekeeper.post("/write-offs", build_write_off(hotel, (scenario.article, "1")))
    [scenario.level] = storekeeper.list_items("/stock-levels")
    scenario.open_count, scenario.tally = start_count(scenario, scenario.cellar)
    scenario.submitted_count, _ = start_count(scenario, scenario.pantry)
    storekeeper.post("/count-submissions", {"countId": scenario.submitted_count["id"]})
    scenario.signature = scenario.approver.upload_file(create_signature_png())


def create_scenario(client):
    scenario = SimpleNamespace(
        hotel=Hotel(client, time_zone="UTC"), today=get_current_time().date().isoformat()
    )
    for add_records in (
        add_members,
        add_master_data,
        add_orders,
        add_supplier_documents,
        add_stock_documents,
    ):
        add_records(scenario)
    replica = Replica(scenario.hotel.admin).pull()
    scenario.ids = {doc_id for documents in replica.documents.values() for doc_id in documents}
    located_collections = (
        "orders",
        "goodsReceipts",
        "deliveryNotes",
        "invoices",
        "stockLevels",
        "writeOffs",
        "transfers",
        "inventoryCounts",
        "countTallies",
    )
    scenario.located_ids = {doc_id for name in located_collections for doc_id in replica.documents[name]}
    return scenario
