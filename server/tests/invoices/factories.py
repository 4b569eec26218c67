from purser.core.clock import get_current_time
from tests.factories import create_id, get_success


def receive_order(actor, order):
    lines = [
        {"id": create_id(), "orderLineId": line["id"], "qty": line["quantity"]} for line in order["lines"]
    ]
    return actor.post("/goods-receipts", {"orderId": order["id"], "lines": lines})


def create_received_order(hotel, requester, *lines, **fields):
    order = requester.post("/orders", hotel.build_order(*lines, **fields))
    receive_order(requester, order)
    return order


def build_invoice(*orders, line_fields=None, **fields):
    """Invoices `orders` as they were ordered, unless `line_fields` overrides that in each line."""
    today = get_current_time().date().isoformat()
    lines = [
        {
            "orderId": order["id"],
            "orderLineId": line["id"],
            "quantity": line["quantity"],
            "unitPrice": line["unitPrice"],
        }
        | (line_fields or {})
        for order in orders
        for line in order["lines"]
    ]
    return {
        "supplierId": orders[0]["supplierId"],
        "number": "R-77",
        "invoiceDate": today,
        "dueDate": today,
        "tax": "0",
        "lines": lines,
    } | fields


def send_invoice(actor, *orders, **fields):
    return actor.request("POST", "/invoices", build_invoice(*orders, **fields))


def create_invoice(actor, *orders, **fields):
    return get_success(send_invoice(actor, *orders, **fields))


def send_decision(actor, invoice, decision="approve", **fields):
    return actor.request(
        "POST", "/invoice-decisions", {"invoiceId": invoice["id"], "decision": decision} | fields
    )


def reject_invoice(actor, invoice):
    return get_success(send_decision(actor, invoice, "reject", reason="Wrong price"))
