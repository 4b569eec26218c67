"""Six months of ordering, and what is waiting today."""

import random
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

from sqlalchemy import update

from demo.actor import Actor
from demo.counts import count_stock, create_open_counts
from demo.hotel import Hotel
from demo.punch_out import create_shop_supplier
from demo.receipts import receive_due_orders
from demo.stock import create_stock_state, move_stock
from demo.suppliers import create_supplier_activity
from purser.catalogue.models import Price
from purser.core.clock import get_current_time
from purser.core.database import begin_transaction
from purser.notifications.models import Notification, OutboxEmail
from purser.orders.models import Order

REGULAR_ARTICLE_COUNT = 14
REJECTION_REASONS = [
    "We still have enough until next week.",
    "Over this month's budget.",
    "Please order less.",
]


@dataclass(frozen=True)
class Routine:
    login: str
    supplier: str
    cost_centre: str
    location: str
    weekdays: tuple[int, ...]


ROUTINES = [
    Routine("chef", "Alpenmilch", "Breakfast", "Main store", (1, 3, 5)),
    Routine("chef", "Gartenland", "Main kitchen", "Kitchen", (2, 4, 6, 7)),
    Routine("chef", "Nordfrisch", "Main kitchen", "Main store", (2, 7)),
    Routine("chef", "Fischhaus Nord", "Main kitchen", "Kitchen", (1, 4)),
    Routine("chef", "Metzgerei am Markt", "Main kitchen", "Kitchen", (3, 7)),
    Routine("bar", "Getränkehof See", "Bar", "Main store", (1, 4)),
    Routine("bar", "Weinkontor", "Bar", "Main store", (1,)),
    Routine("housekeeping", "Linen & Co", "Rooms", "Linen room", (5,)),
]


def list_regular_articles(hotel: Hotel, supplier_name: str) -> list[Any]:
    """The first pack of some of the supplier's articles, spread over its whole range."""
    supplier_id = hotel.suppliers[supplier_name].id
    by_name = {
        article.name: article for article in reversed(hotel.articles) if article.supplier_id == supplier_id
    }
    articles = list(reversed(by_name.values()))
    return articles[:: max(1, len(articles) // REGULAR_ARTICLE_COUNT)]


def build_lines(quantities: list[tuple[Any, str]]) -> list[dict[str, Any]]:
    return [
        {"id": uuid4(), "article_id": article.id, "quantity": quantity} for article, quantity in quantities
    ]


def submit_order(
    hotel: Hotel, routine: Routine, moment: datetime, quantities: list[tuple[Any, str]]
) -> Order:
    return hotel.members[routine.login].apply_at(
        moment,
        "order",
        supplier_id=hotel.suppliers[routine.supplier].id,
        cost_centre_id=hotel.cost_centres[routine.cost_centre].id,
        location_id=hotel.locations[routine.location].id,
        lines=build_lines(quantities),
    )


def run_routine(hotel: Hotel, routine: Routine, moment: datetime, generator: random.Random) -> Order:
    articles = generator.sample(list_regular_articles(hotel, routine.supplier), generator.randint(4, 8))
    quantities = [
        (article, str(generator.randint(2, 9) if article.sold_by_weight else generator.randint(1, 4)))
        for article in articles
    ]
    order = submit_order(hotel, routine, moment, quantities)
    if order.status != "pending":
        return order
    is_rejected = generator.random() < 0.06
    return hotel.members["manager"].apply_at(
        moment + timedelta(minutes=generator.randint(5, 50)),
        "orderDecision",
        order_id=order.id,
        decision="reject" if is_rejected else "approve",
        reason=generator.choice(REJECTION_REASONS) if is_rejected else "",
    )


def change_price(admin: Actor, article: Any, moment: datetime, factor: Decimal) -> None:
    with begin_transaction() as session:
        prices = (
            session.query(Price.unit_price).filter_by(article_id=article.id).order_by(Price.valid_from.desc())
        )
        unit_price = round(prices.limit(1).scalar() * factor, 2)
    admin.apply_at(moment, "price", article_id=article.id, unit_price=unit_price, valid_from=moment.date())


def create_waiting_orders(hotel: Hotel, now: datetime) -> None:
    find_article = hotel.find_article
    change_price(hotel.admin, find_article("Salmon fillet"), now, Decimal("1.09"))
    fish_lines = [(find_article("Salmon fillet"), "22.5"), (find_article("King prawns"), "2")]
    submit_order(hotel, ROUTINES[3], now - timedelta(minutes=24), fish_lines)

    linen_lines = [(find_article("Bath towel, white"), "12"), (find_article("Hand towel, white"), "8")]
    order = submit_order(hotel, ROUTINES[7], now - timedelta(hours=3), linen_lines)
    thread = [
        ("manager", 150, "That is twice the usual. What is it for?"),
        ("housekeeping", 95, "Replaces the third-floor towels."),
    ]
    for login, minutes_ago, text in thread:
        hotel.members[login].apply_at(
            now - timedelta(minutes=minutes_ago), "orderComment", order_id=order.id, text=text
        )

    wine_lines = [(find_article("Champagne Brut"), "4"), (find_article("Riesling, dry"), "5")]
    submit_order(hotel, ROUTINES[6], now - timedelta(minutes=8), wine_lines)


def create_order_lists(hotel: Hotel) -> None:
    for login, name, supplier in [
        ("chef", "Breakfast dairy", "Alpenmilch"),
        ("bar", "Bar basics", "Getränkehof See"),
    ]:
        lines = build_lines([(article, "2") for article in list_regular_articles(hotel, supplier)[:6]])
        hotel.members[login].apply("orderList", name=name, shared=True, lines=lines)


def settle_messages(now: datetime) -> None:
    """Treat the history's e-mails as delivered, and its notifications as read."""
    with begin_transaction() as session:
        session.execute(update(OutboxEmail).values(next_attempt_at=None, sent_at=OutboxEmail.created_at))
        session.execute(update(Order).where(Order.email_status == "queued").values(email_status="sent"))
        is_old = Notification.created_at < now - timedelta(hours=12)
        session.execute(update(Notification).where(is_old).values(read_at=Notification.created_at))


def simulate_history(hotel: Hotel) -> None:
    generator = random.Random(2027)
    now = get_current_time()
    regular_articles = [article for name in hotel.suppliers for article in list_regular_articles(hotel, name)]
    moment = hotel.opened_at.replace(hour=7, minute=10) + timedelta(days=1)
    while moment < now - timedelta(hours=5):
        for article in generator.sample(regular_articles, 2):
            change_price(
                hotel.admin, article, moment, Decimal(generator.choice([95, 97, 102, 103, 104, 106])) / 100
            )
        receive_due_orders(hotel, moment, generator)
        move_stock(hotel, moment, generator)
        count_stock(hotel, moment, generator)
        for routine in ROUTINES:
            if moment.isoweekday() in routine.weekdays:
                run_routine(hotel, routine, moment + timedelta(minutes=generator.randint(1, 45)), generator)
        moment += timedelta(days=1)
    create_waiting_orders(hotel, now)
    create_order_lists(hotel)
    create_stock_state(hotel, now)
    create_open_counts(hotel, now)
    create_supplier_activity(hotel, now)
    create_shop_supplier(hotel)
    settle_messages(now)
