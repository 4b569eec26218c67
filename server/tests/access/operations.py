"""A valid request for each operation of the API, and the roles that may make it."""

import json
import re
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

from tests.access.scenario import PRICE_LIST, ROLES, build_invoice
from tests.factories import create_png
from tests.stock_factories import build_transfer, build_write_off

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = [
    f"{method.upper()} {path}" for path, methods in OPENAPI_DOCUMENT["paths"].items() for method in methods
]
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")

STAFF = "requester approver storekeeper admin"
EVERYONE = " ".join(ROLES)
STOCK_READERS = "storekeeper approver admin"
INVOICE_READERS = "approver admin supplier"
# Nothing that the matrix writes is committed, so one id serves every new record.
NEW_ID = "00000000-0000-4000-8000-000000000001"
REASON = "Not needed"

# These take no token. The sign-in and punch-out tests cover their own credentials.
PUBLIC_PATH_PREFIXES = ("/health/", "/.well-known/", "/auth/", "/punch-out/")


@dataclass(frozen=True)
class Request:
    roles: str
    id: str | None = None
    body: Any = None
    query: dict[str, Any] = field(default_factory=dict)
    file: bytes | None = None
    # Whether a member of another location is refused.
    is_located: bool = False
    # Whether an id that the organisation does not have succeeds and changes nothing.
    ignores_unknown_ids: bool = False


def list_collection_requests(scenario):
    """Per collection: who may list it, one document, and who may read that if fewer."""
    hotel = scenario.hotel
    shared_collections = {
        "organisations": (EVERYONE, {"id": hotel.id}),
        "memberships": (EVERYONE, {"id": scenario.approver.membership_id}, STAFF),
        "locations": (STAFF, hotel.location),
        "cost-centres": (STAFF, hotel.cost_centre),
        "edit-conflicts": ("admin", scenario.conflict),
        "notifications": (EVERYONE, scenario.notification, "requester"),
        "suppliers": (EVERYONE, hotel.supplier),
        "categories": (STAFF, scenario.category),
        "units": (STAFF, scenario.unit),
        "articles": (STAFF, scenario.article),
        "carts": ("requester", {"id": scenario.requester.membership_id}),
        "order-lists": (STAFF, scenario.order_list),
        "shop-baskets": ("requester admin", scenario.basket, "requester"),
        "customer-number-requests": ("requester admin supplier", scenario.number_request),
    }
    located_collections = {
        "orders": (EVERYONE, scenario.sent_order),
        "delivery-notes": (EVERYONE, scenario.delivery_note),
        "goods-receipts": (STAFF, scenario.receipt),
        "invoices": (INVOICE_READERS, scenario.invoice),
        "stock-levels": (STAFF, scenario.level),
        "write-offs": (STAFF, scenario.write_off),
        "transfers": (STAFF, scenario.approved_transfer),
        "inventory-counts": (STOCK_READERS, scenario.open_count),
        "count-tallies": (STOCK_READERS, scenario.tally),
    }
    requests = {}
    for name, (roles, document, *document_roles) in (shared_collections | located_collections).items():
        requests[f"GET /{name}"] = Request(roles)
        requests[f"GET /{name}/{{id}}"] = Request(
            document_roles[0] if document_roles else roles,
            document["id"],
            is_located=name in located_collections,
        )
    return requests


def list_query_requests(scenario):
    hotel = scenario.hotel
    period = {"startDate": scenario.today, "endDate": scenario.sent_order["deliveryDate"]}
    location = {"locationId": hotel.location["id"]}
    article = {"articleId": scenario.article["id"]}
    supplier = {"supplierId": hotel.supplier["id"]}
    filters = period | supplier | article
    return {
        "GET /sync": Request(EVERYONE),
        "GET /files/{id}": Request(STAFF, scenario.receipt_photo.removeprefix("/files/"), is_located=True),
        "GET /prices": Request(STAFF, query=article),
        "GET /audit-entries": Request("admin", query={"subjectId": scenario.approver.membership_id}),
        "GET /order-archive": Request(EVERYONE, query=supplier),
        "GET /orders/{id}/pdf": Request(EVERYONE, scenario.sent_order["id"], is_located=True),
        "GET /suppliers/{id}/shop-login": Request("admin", scenario.shop["id"]),
        "GET /price-list-imports": Request("admin"),
        "GET /price-list-imports/{id}": Request("admin", scenario.price_list["id"]),
        "GET /stock-movements": Request(STAFF, query=article | location, is_located=True),
        "GET /temperature-readings": Request(STAFF, query=period | location),
        "GET /invoice-export": Request("approver admin", query=period),
        "GET /transactions": Request(STAFF, query=period | supplier),
        "GET /reports/spend": Request(
            STAFF, query=filters | {"interval": "day", "previousStartDate": "2020-01-01"}
        ),
        "GET /reports/spend-breakdown": Request(STAFF, query=filters | {"dimension": "article"}),
        "GET /reports/budgets": Request("approver admin", query=period),
        "GET /reports/price-changes": Request(STAFF, query=filters),
        "GET /reports/stock-value": Request(STOCK_READERS, query=location | {"date": scenario.today}),
        "GET /reports/slow-movers": Request(STOCK_READERS, query=location | {"idleDayCount": 30}),
        "GET /reports/stock-variance": Request(STOCK_READERS, query=period | location),
        "GET /reports/stock-variance-lines": Request(STOCK_READERS, query=period | location),
    }


def list_admin_requests(scenario):
    hotel = scenario.hotel
    supplier = {"supplierId": hotel.supplier["id"]}
    member = {
        "displayName": "Porter",
        "roles": ["requester"],
        "approvalLimit": "0",
        "locationIds": [hotel.location["id"]],
    }
    article = {
        "name": "Salt",
        "categoryId": scenario.category["id"],
        "imageUrl": scenario.images["admin"],
    } | supplier
    price = {"articleId": scenario.article["id"], "validFrom": scenario.today}
    brand = {
        "name": "Inn",
        "brandColor": "#112233",
        "brandLogoUrl": scenario.images["admin"],
        "defaultLanguage": "en",
        "timeZone": "UTC",
        "defaultTaxRate": "7",
    }
    records = {
        "locations": (hotel.location, {"name": "Spa", "type": "outlet"}),
        "cost-centres": (hotel.cost_centre, {"name": "Spa"}),
        "suppliers": (hotel.supplier, {"name": "Bakery"}),
        "categories": (scenario.category, {"name": "Bread"}),
        "units": (scenario.unit, {"name": "Loaf"}),
        "articles": (scenario.article, article),
    }
    return {
        **{f"POST /{name}": Request("admin", body=body) for name, (_, body) in records.items()},
        **{
            f"PUT /{name}/{{id}}": Request("admin", record["id"], body)
            for name, (record, body) in records.items()
        },
        "PUT /organisations/{id}": Request("admin", hotel.id, brand),
        "POST /memberships": Request(
            "admin",
            body={
                "email": "driver@hotel.example",
                "displayName": "Driver",
                "roles": ["supplier"],
                "approvalLimit": "0",
            }
            | supplier,
        ),
        "PUT /memberships/{id}": Request("admin", scenario.approver.membership_id, member),
        "POST /invitations": Request("admin", body={"membershipId": scenario.approver.membership_id}),
        "DELETE /edit-conflicts/{id}": Request("admin", scenario.conflict["id"], ignores_unknown_ids=True),
        "POST /prices": Request("admin", body=price | {"unitPrice": "2"}),
        "POST /price-removals": Request("admin", body=price),
        "PUT /suppliers/{id}/shop-login": Request("admin", scenario.shop["id"], {"username": "inn"}),
        "POST /price-list-imports": Request(
            "admin", query=supplier | {"fileName": "prices.csv"}, file=PRICE_LIST
        ),
        "POST /price-list-imports/{id}/preview": Request("admin", scenario.price_list["id"], {}),
        "POST /price-list-imports/{id}/start": Request("admin", scenario.price_list["id"], {}),
    }


def build_located_request(roles, body):
    return Request(roles, body=body, is_located=True)


def list_ordering_requests(scenario):
    hotel = scenario.hotel
    line = {"id": NEW_ID, "articleId": scenario.article["id"], "quantity": "1"}
    shop_line = {
        "id": NEW_ID.replace("1", "2"),
        "shopItemId": scenario.basket["items"][0]["id"],
        "quantity": "1",
    }
    destination = {"costCentreId": hotel.cost_centre["id"], "locationId": hotel.location["id"]}
    cart = destination | {"lines": [line, shop_line], "deliveries": [{"supplierId": hotel.supplier["id"]}]}
    shop_article = {
        "supplierId": scenario.shop["id"],
        "lines": [line | {"articleId": scenario.shop_article["id"]}, shop_line],
    }
    order_list = {"name": "Bar", "lines": [line]}
    pending, sent = {"orderId": scenario.pending_order["id"]}, {"orderId": scenario.sent_order["id"]}
    return {
        "PUT /files/{id}": Request(EVERYONE, NEW_ID, file=create_png()),
        "PUT /users/{id}": Request("requester", scenario.requester.user_id, {"language": "de"}),
        "POST /notification-reads": Request(EVERYONE, body={"notificationIds": [NEW_ID]}),
        "POST /barcode-assignments": Request(
            "requester storekeeper admin", body={"articleId": scenario.article["id"], "code": "NEW"}
        ),
        "POST /barcode-removals": Request(
            "storekeeper admin", body={"articleId": scenario.coded_article["id"], "code": "CREAM"}
        ),
        "POST /shop-sessions": Request("requester admin", body={"supplierId": scenario.shop["id"]}),
        "PUT /carts/{id}": Request("requester", scenario.requester.membership_id, cart),
        "POST /order-lists": Request("requester", body=order_list),
        "PUT /order-lists/{id}": Request("requester admin", scenario.order_list["id"], order_list),
        "DELETE /order-lists/{id}": Request("requester admin", scenario.order_list["id"]),
        "POST /orders": build_located_request("requester", destination | shop_article),
        "POST /order-decisions": build_located_request("approver", pending | {"decision": "approve"}),
        "POST /order-comments": build_located_request("requester approver", pending | {"text": "Why?"}),
        "POST /order-cancellations": build_located_request("requester", pending),
        "POST /order-closures": build_located_request(
            "requester approver supplier", sent | {"reason": REASON}
        ),
        "POST /order-resends": build_located_request("requester approver admin", sent),
    }


def list_supplier_requests(scenario):
    sent = {"orderId": scenario.sent_order["id"]}
    note = sent | {"number": "D2", "fileUrl": scenario.images["supplier"]}
    return {
        "POST /order-confirmations": build_located_request("supplier", sent),
        "POST /delivery-notes": build_located_request("supplier", note),
        "DELETE /delivery-notes/{id}": Request("supplier", scenario.delivery_note["id"], is_located=True),
        "POST /customer-number-requests": Request(
            "requester admin", body={"supplierId": scenario.shop["id"]}
        ),
        "POST /customer-number-answers": Request(
            "supplier admin", body={"requestId": scenario.number_request["id"], "customerNumber": "7"}
        ),
        "POST /invoices": build_located_request("supplier approver", build_invoice(scenario, "R3")),
        "POST /invoice-withdrawals": Request("supplier", body={"invoiceId": scenario.invoice["id"]}),
        "POST /invoice-decisions": build_located_request(
            "approver", {"invoiceId": scenario.invoice["id"], "decision": "reject", "reason": REASON}
        ),
    }


def list_stock_requests(scenario):
    hotel = scenario.hotel
    article = {"articleId": scenario.article["id"]}
    location = {"locationId": hotel.location["id"]}
    receipt_lines = [
        {"id": NEW_ID, "orderLineId": scenario.sent_order["lines"][0]["id"], "qty": "1"},
        {
            "id": NEW_ID.replace("1", "2"),
            "articleId": scenario.coded_article["id"],
            "qty": "1",
            "unitPrice": "1",
            "reason": "substitute",
        },
    ]
    transfer = build_transfer(
        hotel, scenario.bar, (scenario.article, "1"), costCentreId=hotel.cost_centre["id"]
    )
    requested, approved = (
        {"transferId": entry["id"]} for entry in (scenario.requested_transfer, scenario.approved_transfer)
    )
    counting, submitted = (
        {"countId": entry["id"]} for entry in (scenario.open_count, scenario.submitted_count)
    )
    rows = {
        "goods-receipts": (
            "requester storekeeper",
            location | {"orderId": scenario.sent_order["id"], "lines": receipt_lines},
        ),
        "receipt-reversals": ("storekeeper", {"receiptId": scenario.receipt["id"], "reason": REASON}),
        "write-offs": (
            "storekeeper",
            build_write_off(hotel, (scenario.article, "1"), allowNegativeStock=True),
        ),
        "stock-thresholds": ("storekeeper admin", article | location | {"minQuantity": "1"}),
        "transfers": ("requester storekeeper", transfer),
        "transfer-decisions": ("approver", requested | {"decision": "approve"}),
        "transfer-comments": ("requester approver", requested | {"text": "Why?"}),
        "transfer-bookings": ("storekeeper", approved | {"quantities": ["1"]}),
        "transfer-cancellations": ("requester storekeeper", approved | {"reason": REASON}),
        "inventory-counts": ("storekeeper", location | {"categoryIds": [scenario.category["id"]]}),
        "count-entries": ("storekeeper", counting | article | {"quantity": "1"}),
        "count-submissions": ("storekeeper", counting),
        "count-cancellations": ("storekeeper", counting),
        "count-signatures": (
            "approver",
            submitted | {"signaturePng": scenario.signature, "lines": [article | {"counted": "3"}]},
        ),
        "recounts": ("approver", submitted | {"reason": REASON}),
    }
    return {f"POST /{name}": build_located_request(*row) for name, row in rows.items()}


def list_requests(scenario):
    """Keyed by `METHOD path`, as in the OpenAPI document."""
    return (
        list_collection_requests(scenario)
        | list_query_requests(scenario)
        | list_admin_requests(scenario)
        | list_ordering_requests(scenario)
        | list_supplier_requests(scenario)
        | list_stock_requests(scenario)
    )
