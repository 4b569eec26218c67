import io
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

import pytest
from PIL import Image, ImageDraw

from purser.core.clock import get_current_time
from purser.organisations.context import Principal, begin_write
from purser.organisations.models import Location
from purser.stock.ledger import MovementInput, post_movements
from tests.factories import build_change


def create_signature_png(points=((40, 150), (150, 40), (260, 150), (460, 60))):
    image = Image.new("RGBA", (600, 200))
    ImageDraw.Draw(image).line(points, fill="black", width=4)
    stream = io.BytesIO()
    image.save(stream, "PNG")
    return stream.getvalue()


def get_time_yesterday(hour: int) -> datetime:
    return (get_current_time() - timedelta(days=1)).replace(hour=hour, minute=0, second=0, microsecond=0)


class Store:
    """The hotel's first location, with a storekeeper and an approver."""

    def __init__(self, hotel, storekeeper, approver):
        self.hotel = hotel
        self.storekeeper = storekeeper
        self.approver = approver
        self.location_id = hotel.location["id"]

    def move_stock(self, article, quantity, hour=1):
        principal = Principal(UUID(self.storekeeper.user_id), UUID(self.hotel.id))
        with begin_write(principal) as context:
            location = context.session.get_one(Location, UUID(self.location_id))
            entry = MovementInput(
                UUID(article["id"]), location.id, Decimal(quantity), get_time_yesterday(hour)
            )
            post_movements(context, "transfer", location, [entry])

    def create_article(self, quantity, **fields):
        article = self.hotel.create_article(**{"name": uuid4().hex} | fields)
        self.move_stock(article, quantity)
        return article

    def get_quantity(self, article):
        levels = self.storekeeper.list_items("/stock-levels")
        return next(level["quantity"] for level in levels if level["articleId"] == article["id"])

    def start_count(self, **fields):
        return self.storekeeper.post("/inventory-counts", {"locationId": self.location_id} | fields)

    def push_entry(self, count, article, quantity, hour=9, actor=None, **fields):
        """Return the change's error code, or None if it was applied."""
        payload = {"countId": count["id"], "articleId": article["id"], "quantity": quantity} | fields
        change = build_change("countEntry", payload, createdAt=get_time_yesterday(hour).isoformat())
        [result] = (actor or self.storekeeper).push(change)
        return result["error"] and result["error"]["code"]

    def submit_count(self, count):
        return self.storekeeper.post("/count-submissions", {"countId": count["id"]})

    def create_submitted_count(self, *quantities):
        """`quantities` are `(article, quantity)` pairs, counted at 09:00."""
        count = self.start_count()
        for article, quantity in quantities:
            assert self.push_entry(count, article, quantity) is None
        return self.submit_count(count)

    def build_signature(self, count, png=None, actor=None):
        return {
            "countId": count["id"],
            "signaturePng": (actor or self.approver).upload_file(png or create_signature_png()),
            "lines": [
                {"articleId": line["articleId"], "counted": line["counted"]}
                for line in count["lines"] or []
                if line["counted"] is not None
            ],
        }

    def sign_count(self, count):
        return self.approver.post("/count-signatures", self.build_signature(count))

    def request_recount(self, count):
        return self.approver.post("/recounts", {"countId": count["id"], "reason": "Check the gin"})


@pytest.fixture
def store(hotel, approver):
    return Store(hotel, hotel.create_member("storekeeper", displayName="Storekeeper"), approver)


@pytest.fixture
def colleague(hotel):
    return hotel.create_member("storekeeper", displayName="Night porter")
