"""Builds goods receipts for orders as the API returns them."""

from tests.factories import create_id


def build_receipt_line(order_line, **fields):
    """The whole ordered quantity, unless `fields` has `qty`."""
    line = {"id": create_id(), "orderLineId": order_line["id"], "qty": order_line["quantity"]}
    return line | {"seenReceivedQty": order_line["receivedQty"]} | fields


def build_receipt(order, *line_fields, **fields):
    """`line_fields` are the overrides of the order's first lines."""
    overrides = dict(enumerate(line_fields))
    lines = [
        build_receipt_line(line, **overrides.get(index, {})) for index, line in enumerate(order["lines"])
    ]
    return {"orderId": order["id"], "lines": lines} | fields


def receive_order(actor, order, *line_fields, **fields):
    return actor.post("/goods-receipts", build_receipt(order, *line_fields, **fields))
