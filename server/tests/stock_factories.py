"""Sets up stock, and reads it back."""

from decimal import Decimal
from uuid import UUID, uuid4

from purser.organisations.context import Principal, begin_write
from purser.stock.ledger import MovementInput, post_movements
from purser.stock.models import WriteOff


def post_entries(hotel, kind, *entries, location=None, occurred_at=None):
    """Post `(article, pieces, cost per piece)` tuples directly to the ledger."""
    location_id = UUID((location or hotel.location)["id"])
    with begin_write(Principal(UUID(hotel.admin.user_id), UUID(hotel.id)), occurred_at) as context:
        inputs = [
            MovementInput(
                UUID(article["id"]), location_id, Decimal(pieces), context.occurred_at, cost and Decimal(cost)
            )
            for article, pieces, cost in entries
        ]
        return post_movements(context, kind, WriteOff(id=uuid4()), inputs)


def add_stock(hotel, article, pieces, cost="10", **options):
    return post_entries(hotel, "receipt", (article, pieces, cost), **options)[0]


def get_level(hotel, article, location=None):
    key = (article["id"], (location or hotel.location)["id"])
    levels = hotel.admin.list_items("/stock-levels")
    return next((level for level in levels if (level["articleId"], level["locationId"]) == key), None)


def get_quantity(hotel, article, location=None):
    level = get_level(hotel, article, location)
    return Decimal(level["quantity"] if level else 0)


def list_movements(hotel, article, location=None):
    location_id = (location or hotel.location)["id"]
    return hotel.admin.get("/stock-movements", articleId=article["id"], locationId=location_id, limit=1000)[
        "items"
    ]


def build_stock_lines(lines):
    return [{"articleId": article["id"], "qty": qty} for article, qty in lines]


def build_write_off(hotel, *lines, **fields):
    return {"locationId": hotel.location["id"], "reason": "waste", "lines": build_stock_lines(lines)} | fields


def build_transfer(hotel, destination, *lines, **fields):
    route = {"fromLocationId": hotel.location["id"], "toLocationId": destination["id"]}
    return route | {"lines": build_stock_lines(lines)} | fields
