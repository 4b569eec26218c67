"""The store supplies the outlets, the outlets consume, and today a few articles are low."""

import math
import random
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

from sqlalchemy import select

from demo.hotel import Hotel
from purser.catalogue.models import Article, Category
from purser.organisations.context import begin_read, begin_write
from purser.stock.models import StockLevel
from purser.stock.schemas import StockThresholdCreate
from purser.stock.service import set_thresholds

STORE = "Main store"
BAR_CATEGORIES = frozenset({"Soft drinks", "Beer", "Wine", "Spirits"})
# Outlet: the requester's login, the cost centre, and the ISO weekdays of its transfers.
OUTLETS = {"Kitchen": ("chef", "Main kitchen", (2, 5)), "Lobby bar": ("bar", "Bar", (5,))}
CONSUMPTION_WEEKDAYS = {"Kitchen": (1, 4, 6), "Lobby bar": (3,), "Linen room": (2,)}
WASTE_WEEKDAY = 7
WASTE_NOTES = ["Past its date.", "Packaging torn.", "Dropped while unloading.", "Left out of the cold room."]
# By supplier. The last pack of each is ordered once, on the first day, and never moves.
SLOW_MOVER_NAMES = {
    "Weinkontor": ["Champagne Brut", "Rosé de Provence", "Prosecco"],
    "Nordfrisch": ["Dark couverture 70%", "Walnut kernels"],
}
LOW_LEVEL_COUNTS = {"Main store": 3, "Kitchen": 2, "Lobby bar": 2, "Linen room": 1}


def find_last_pack(hotel: Hotel, name: str) -> Any:
    return next(article for article in reversed(hotel.articles) if article.name == name)


def list_stock(hotel: Hotel, location_name: str) -> list[Any]:
    """The location's levels above 0 without the slow movers, in a reproducible order."""
    slow_mover_ids = [find_last_pack(hotel, name).id for names in SLOW_MOVER_NAMES.values() for name in names]
    statement = (
        select(
            StockLevel.article_id,
            StockLevel.quantity,
            Article.pieces_per_pack,
            Article.sold_by_weight,
            Category.name.label("category"),
        )
        .join_from(StockLevel, Article)
        .join(Category)
        .where(StockLevel.location_id == hotel.locations[location_name].id, StockLevel.quantity > 0)
        .where(StockLevel.article_id.not_in(slow_mover_ids))
        .order_by(Article.sku)
    )
    with begin_read(hotel.admin.principal) as context:
        return list(context.session.execute(statement))


def list_outlet_supplies(hotel: Hotel, outlet_name: str) -> list[Any]:
    is_bar = outlet_name == "Lobby bar"
    return [level for level in list_stock(hotel, STORE) if (level.category in BAR_CATEGORIES) == is_bar]


def build_pack_lines(levels: list[Any], share: float) -> list[dict[str, Any]]:
    """`share` of each level, rounded down to whole packs. A level with too little is left out."""
    lines = [
        {
            "article_id": level.article_id,
            "qty": math.floor(float(level.quantity) * share / level.pieces_per_pack) * level.pieces_per_pack,
        }
        for level in levels
    ]
    return [line for line in lines if line["qty"]]


def request_transfer(
    hotel: Hotel, outlet_name: str, moment: datetime, lines: list[Any], note: str = ""
) -> Any:
    login, cost_centre, _ = OUTLETS[outlet_name]
    return hotel.members[login].apply_at(
        moment,
        "transfer",
        from_location_id=hotel.locations[STORE].id,
        to_location_id=hotel.locations[outlet_name].id,
        cost_centre_id=hotel.cost_centres[cost_centre].id,
        note=note,
        lines=lines,
    )


def supply_outlet(hotel: Hotel, outlet_name: str, moment: datetime, generator: random.Random) -> None:
    lines = build_pack_lines(list_outlet_supplies(hotel, outlet_name), generator.uniform(0.5, 0.7))
    if not lines:
        return
    transfer = request_transfer(hotel, outlet_name, moment, lines)
    if transfer.status == "requested":
        hotel.members["manager"].apply_at(
            moment + timedelta(minutes=generator.randint(4, 20)),
            "transferDecision",
            transfer_id=transfer.id,
            decision="approve",
        )
    hotel.members["store"].apply_at(
        moment + timedelta(minutes=generator.randint(25, 50)),
        "transferBooking",
        transfer_id=transfer.id,
        quantities=[line["qty"] for line in lines],
    )


def write_off(hotel: Hotel, location_name: str, moment: datetime, **fields: Any) -> None:
    if fields["lines"]:
        location_id = hotel.locations[location_name].id
        hotel.members["store"].apply_at(moment, "writeOff", location_id=location_id, **fields)


def consume_stock(hotel: Hotel, location_name: str, moment: datetime, generator: random.Random) -> None:
    lines = []
    for level in list_stock(hotel, location_name):
        quantity = float(level.quantity) * generator.uniform(0.45, 0.75)
        rounded = Decimal(round(quantity * 10)) / 10 if level.sold_by_weight else round(quantity)
        if 0 < rounded <= level.quantity:
            lines.append({"article_id": level.article_id, "qty": rounded})
    write_off(hotel, location_name, moment, reason="consumption", lines=lines)


def discard_stock(hotel: Hotel, moment: datetime, generator: random.Random) -> None:
    levels = [level for level in list_stock(hotel, STORE) if level.category in ("Dairy", "Bakery")]
    lines = [
        {"article_id": level.article_id, "qty": min(level.quantity, generator.randint(1, 4))}
        for level in generator.sample(levels, min(2, len(levels)))
    ]
    write_off(hotel, STORE, moment, reason="waste", note=generator.choice(WASTE_NOTES), lines=lines)


def order_slow_movers(hotel: Hotel, moment: datetime) -> None:
    for supplier_name, names in SLOW_MOVER_NAMES.items():
        hotel.members["food"].apply_at(
            moment,
            "order",
            supplier_id=hotel.suppliers[supplier_name].id,
            cost_centre_id=hotel.cost_centres["Bar" if supplier_name == "Weinkontor" else "Main kitchen"].id,
            location_id=hotel.locations[STORE].id,
            note="For the summer wedding.",
            lines=[
                {"id": uuid4(), "article_id": find_last_pack(hotel, name).id, "quantity": "2"}
                for name in names
            ],
        )


def move_stock(hotel: Hotel, moment: datetime, generator: random.Random) -> None:
    """Simulate one day, during the two hours after `moment`."""
    weekday = moment.isoweekday()
    if (moment.date() - hotel.opened_at.date()).days == 1:
        order_slow_movers(hotel, moment)
    for outlet_name, (_, _, weekdays) in OUTLETS.items():
        if weekday in weekdays:
            supply_outlet(hotel, outlet_name, moment + timedelta(minutes=generator.randint(0, 30)), generator)
    write_off_time = moment + timedelta(minutes=generator.randint(85, 115))
    for location_name, weekdays in CONSUMPTION_WEEKDAYS.items():
        if weekday in weekdays:
            consume_stock(hotel, location_name, write_off_time, generator)
    if weekday == WASTE_WEEKDAY:
        discard_stock(hotel, write_off_time, generator)


def build_thresholds(level: Any, *, is_low: bool) -> dict[str, int]:
    """Whole packs around the current quantity."""
    packs = level.quantity / level.pieces_per_pack
    minimum = math.floor(packs) + 1 if is_low else math.floor(packs * Decimal("0.6"))
    par = max(minimum + 2, math.ceil(packs)) + (2 if is_low else 0)
    return {
        "min_quantity": minimum * level.pieces_per_pack or None,
        "par_quantity": par * level.pieces_per_pack,
    }


def create_thresholds(hotel: Hotel) -> None:
    """Give every second level a par, and make the emptiest levels of each location low."""
    for location_name, low_count in LOW_LEVEL_COUNTS.items():
        levels = list_stock(hotel, location_name)
        low_levels = sorted(levels, key=lambda level: level.quantity / level.pieces_per_pack)[:low_count]
        with begin_write(hotel.members["store"].principal) as context:
            for level in {*levels[::2], *low_levels}:
                payload = StockThresholdCreate(
                    article_id=level.article_id,
                    location_id=hotel.locations[location_name].id,
                    **build_thresholds(level, is_low=level in low_levels),
                )
                set_thresholds(context, uuid4(), payload)


def create_stock_state(hotel: Hotel, now: datetime) -> None:
    """Set thresholds, and leave one transfer to book and one to decide."""
    create_thresholds(hotel)
    if lines := build_pack_lines(list_outlet_supplies(hotel, "Kitchen"), 0.5)[:4]:
        request_transfer(hotel, "Kitchen", now - timedelta(minutes=47), lines)
    if lines := build_pack_lines(list_outlet_supplies(hotel, "Lobby bar"), 0.9):
        # Raises the value above the bar manager's limit.
        lines.append({"article_id": find_last_pack(hotel, "Champagne Brut").id, "qty": 24})
        request_transfer(hotel, "Lobby bar", now - timedelta(minutes=16), lines, "For the anniversary party.")
