"""Receives the demo's deliveries: most are complete, some are short, damaged or too warm."""

import random
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

from sqlalchemy import select

from demo.hotel import Hotel
from purser.orders.models import Order, OrderLine
from purser.organisations.context import begin_read

# In tenths of a degree.
USUAL_TEMPERATURES = {"chilled": (14, 46), "frozen": (-228, -186)}
DEVIATING_TEMPERATURES = {"chilled": (56, 84), "frozen": (-165, -120)}
TEMPERATURE_NOTES = [
    "Core temperature checked again and within limits. Put into the cold room at once.",
    "Accepted for use today. The driver was told.",
    "Van door was open on arrival. Blast-chilled and labelled.",
]
SHORTFALLS = [("short", "Not on the van."), ("damaged", "Packaging torn, sent back."), ("short", "")]
PROBE = {"source": "bluetooth", "device_id": "C4:7F:51:0A:3B:92", "device_name": "Thermapen Blue"}
MEASURED_LINE_COUNT = 2
# From this age on, the oldest open order is left overdue.
OVERDUE_DAYS = 3


def build_temperature(storage_class: str, generator: random.Random) -> dict[str, Any]:
    is_deviation = generator.random() < 0.035
    tenths = generator.randint(
        *(DEVIATING_TEMPERATURES if is_deviation else USUAL_TEMPERATURES)[storage_class]
    )
    return {
        "temperature": {"value": Decimal(tenths).scaleb(-1)} | (PROBE if generator.random() < 0.8 else {}),
        "note": generator.choice(TEMPERATURE_NOTES) if is_deviation else "",
    }


def build_lines(order_lines: list[OrderLine], generator: random.Random) -> list[dict[str, Any]]:
    cold_lines = [line for line in order_lines if line.storage_class != "ambient"]
    lines = []
    for order_line in order_lines:
        line: dict[str, Any] = {"id": uuid4(), "order_line_id": order_line.id, "qty": order_line.quantity}
        if order_line in cold_lines[:MEASURED_LINE_COUNT]:
            line |= build_temperature(order_line.storage_class, generator)
        if order_line.sold_by_weight:
            line["qty"] = round(order_line.quantity * generator.randint(940, 1060) / 1000, 2)
        elif generator.random() < 0.02 and not line.get("note"):
            reason, note = generator.choice(SHORTFALLS)
            line |= {"qty": order_line.quantity - 1, "reason": reason, "note": note}
        lines.append(line)
    return lines


def receive_due_orders(hotel: Hotel, moment: datetime, generator: random.Random) -> None:
    """Receive what is due by `moment`, during the 90 minutes before it. Today's deliveries stay open."""
    with begin_read(hotel.admin.principal) as context:
        last_date = min(moment.date(), context.today - timedelta(days=1))
        is_due = Order.sent_at.is_not(None) & Order.closed_at.is_(None) & (Order.delivery_date <= last_date)
        statement = select(Order).where(Order.org_id == context.org_id, is_due)
        orders = context.session.scalars(statement.order_by(Order.delivery_date, Order.number)).all()
    if (context.today - moment.date()).days <= OVERDUE_DAYS:
        orders = orders[1:]
    requesters = {actor.principal.user_id: actor for actor in hotel.members.values()}
    for index, order in enumerate(orders):
        lines = build_lines(order.lines, generator)
        is_short = any("reason" in line for line in lines)
        is_received_by_requester = is_short or order.location_name == "Kitchen"
        receiver = requesters[order.requester_id] if is_received_by_requester else hotel.members["store"]
        receiver.apply_at(
            moment - timedelta(minutes=90 * (len(orders) - index) // len(orders) - generator.randint(0, 5)),
            "goodsReceipt",
            order_id=order.id,
            delivery_note_no=f"LS-{generator.randint(100000, 999999)}",
            close_reason="The missing goods will not follow." if is_short else None,
            lines=lines,
        )
