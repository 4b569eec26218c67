"""After any sequence of changes, each level equals the sum of its movements and an independent tally."""

import random
from collections import defaultdict
from decimal import Decimal

import pytest

from tests.factories import build_change, create_id
from tests.stock_factories import build_stock_lines, list_movements

STEP_COUNT = 50


class StockSimulation:
    """Pushes random changes, some of which are refused, and tallies the effects of the applied ones."""

    def __init__(self, hotel, seed):
        self.hotel = hotel
        self.generator = random.Random(seed)
        self.actor = hotel.create_member("requester", "storekeeper", approvalLimit=None)
        self.locations = [hotel.location, hotel.create_location(), hotel.create_location(name="Kitchen")]
        self.articles = [
            hotel.create_article(piecesPerPack=count, packSize=str(count)) for count in (1, 6, 12)
        ]
        self.expected_quantities = defaultdict(Decimal)
        self.pushed_changes = []
        self.receipts = []
        self.transfers = []
        self.applied_entities = set()

    def draw_quantity(self):
        return Decimal(self.generator.randint(1, 9000)) / self.generator.choice([1000, 250])

    def draw_lines(self):
        articles = self.generator.choices(self.articles, k=self.generator.randint(1, 3))
        return build_stock_lines((article, str(self.draw_quantity())) for article in articles)

    def push_change(self, entity, payload, effects=()):
        """`effects` are `(article id, location id, pieces)`. Return the document id if it was applied."""
        change = build_change(entity, payload)
        self.pushed_changes.append(change)
        [result] = self.actor.push(change)
        if result["status"] != "applied":
            return None
        self.applied_entities.add(entity)
        for article_id, location_id, pieces in effects:
            self.expected_quantities[article_id, location_id] += pieces
        return change["docId"]

    def receive_goods(self):
        location_id = self.generator.choice(self.locations)["id"]
        lines = [(article, str(self.draw_quantity())) for article in self.generator.sample(self.articles, 2)]
        order = self.actor.post("/orders", self.hotel.build_order(*lines, locationId=location_id))
        receipt_lines = [
            {
                "id": create_id(),
                "orderLineId": line["id"],
                "qty": line["quantity"],
                "unitPrice": str(self.draw_quantity()),
                "reason": "price",
            }
            for line in order["lines"]
        ]
        effects = [
            (article["id"], location_id, Decimal(qty) * article["piecesPerPack"]) for article, qty in lines
        ]
        receipt_id = self.push_change(
            "goodsReceipt", {"orderId": order["id"], "lines": receipt_lines}, effects
        )
        self.receipts.append((receipt_id, effects))

    def reverse_receipt(self):
        if self.receipts:
            receipt_id, effects = self.generator.choice(self.receipts)
            reversed_effects = [
                (article_id, location_id, -pieces) for article_id, location_id, pieces in effects
            ]
            self.push_change(
                "receiptReversal", {"receiptId": receipt_id, "reason": "Wrong order"}, reversed_effects
            )

    def request_transfer(self):
        source, destination = self.generator.sample(self.locations, 2)
        payload = {
            "fromLocationId": source["id"],
            "toLocationId": destination["id"],
            "lines": self.draw_lines(),
        }
        self.transfers.append((self.push_change("transfer", payload), payload))

    def book_transfer(self):
        if not self.transfers:
            return
        transfer_id, transfer = self.generator.choice(self.transfers)
        quantities = [self.draw_quantity() for _ in transfer["lines"]]
        effects = [
            (line["articleId"], transfer[field], sign * quantity)
            for line, quantity in zip(transfer["lines"], quantities, strict=True)
            for field, sign in (("fromLocationId", -1), ("toLocationId", 1))
        ]
        payload = {"transferId": transfer_id, "quantities": list(map(str, quantities))}
        self.push_change(
            "transferBooking", payload | {"allowNegativeStock": self.generator.random() < 0.6}, effects
        )

    def write_off_goods(self):
        location_id = self.generator.choice(self.locations)["id"]
        payload = {"locationId": location_id, "reason": "waste", "lines": self.draw_lines()}
        effects = [(line["articleId"], location_id, -Decimal(line["qty"])) for line in payload["lines"]]
        self.push_change("writeOff", payload | {"allowNegativeStock": self.generator.random() < 0.6}, effects)

    def replay_change(self):
        if self.pushed_changes:
            self.actor.push(self.generator.choice(self.pushed_changes))

    def run_steps(self):
        actions = [
            self.receive_goods,
            self.reverse_receipt,
            self.request_transfer,
            self.book_transfer,
            self.write_off_goods,
            self.replay_change,
        ]
        for action in self.generator.choices(actions, k=STEP_COUNT):
            action()


@pytest.mark.parametrize("seed", range(4))
def test_each_level_equals_the_sum_of_its_movements(hotel, seed):
    simulation = StockSimulation(hotel, seed)
    simulation.run_steps()

    quantities = {
        (level["articleId"], level["locationId"]): Decimal(level["quantity"])
        for level in hotel.admin.list_items("/stock-levels")
    }
    movement_sums = {
        (article["id"], location["id"]): sum(Decimal(movement["quantity"]) for movement in movements)
        for article in simulation.articles
        for location in simulation.locations
        if (movements := list_movements(hotel, article, location))
    }
    assert quantities == movement_sums == simulation.expected_quantities
    assert simulation.applied_entities == {
        "goodsReceipt",
        "receiptReversal",
        "transfer",
        "transferBooking",
        "writeOff",
    }
