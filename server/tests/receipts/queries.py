"""Reads the effects of a receipt through the API."""

from decimal import Decimal

WHOLE_PERIOD = {"startDate": "2026-01-01", "endDate": "2035-12-31"}


def list_stock(hotel):
    return sorted(Decimal(level["quantity"]) for level in hotel.admin.list_items("/stock-levels"))


def reload_order(hotel, order):
    return hotel.admin.get(f"/orders/{order['id']}")


def get_transaction_total(hotel, type_name, **filters):
    """For orders, this is their spend."""
    [total] = hotel.admin.get("/transactions", type=type_name, **WHOLE_PERIOD, **filters)["totals"]
    return total["amount"]


def list_notification_kinds(actor):
    return sorted(notification["kind"] for notification in actor.list_items("/notifications"))
