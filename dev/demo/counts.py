"""Month-end counts, a count that waits for a signature, and one that is being counted."""

import io
import math
import random
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

import time_machine
from PIL import Image, ImageDraw

from demo.hotel import Hotel
from purser.core.file_storage import get_storage_path
from purser.counts.schemas import CountEntryCreate
from purser.counts.service import record_entry
from purser.organisations.attachments import FILE_URL_PREFIX, register_file
from purser.organisations.context import begin_write
from purser.stock.ledger import load_levels

MONTH_END_LOCATIONS = ["Main store", "Lobby bar"]
# The share of lines that differ from the book stock. An outlet consumes between counts.
VARIANCE_SHARES = {"store": 0.18, "outlet": 0.45}


def draw_signature(generator: random.Random) -> bytes:
    """A looping pen stroke with an underline, drawn large and reduced for smooth edges."""
    image = Image.new("RGBA", (1400, 560))
    phase = generator.random()
    points = []
    for step in range(420):
        angle = step / 7
        height = 170 * math.exp(-step / 55) + 38 + 26 * math.sin(step / 23 + phase)
        x = 210 + step * 2.3 + 30 * math.cos(angle) + height * 0.35 * math.sin(angle)
        points.append((x, 290 - step * 0.1 - height * math.sin(angle)))
    underline = [(260 + step * 9.5, 440 - step * 0.6 - 18 * math.sin(step / 32)) for step in range(100)]
    for stroke in (points, underline):
        ImageDraw.Draw(image).line(stroke, fill="#10233F", width=8, joint="curve")
    stream = io.BytesIO()
    image.reduce(2).save(stream, "PNG")
    return stream.getvalue()


def upload_signature(hotel: Hotel, generator: random.Random) -> str:
    file_id = uuid4()
    with begin_write(hotel.members["manager"].principal) as context:
        path = get_storage_path(context.org_id, file_id)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(draw_signature(generator))
        register_file(context, file_id, "image/png")
    return f"{FILE_URL_PREFIX}{file_id}"


def simulate_shelf_quantity(book_quantity: Decimal, location: Any, generator: random.Random) -> Decimal:
    if generator.random() >= VARIANCE_SHARES[location.type]:
        return max(book_quantity, Decimal(0))
    shortfall = max(1, round(float(book_quantity) * generator.uniform(0.02, 0.12)))
    return max(book_quantity + (1 if generator.random() < 0.1 else -shortfall), Decimal(0))


def count_location(
    hotel: Hotel, location_name: str, generator: random.Random, counted_share: float = 1
) -> tuple[Any, list[dict[str, Any]]]:
    """Start a count and enter `counted_share` of its lines. Return the count and those lines."""
    storekeeper, location = hotel.members["store"], hotel.locations[location_name]
    count = storekeeper.apply("inventoryCount", location_id=location.id)
    with begin_write(storekeeper.principal) as context:
        article_ids = [article.id for article in hotel.articles]
        levels = load_levels(context, article_ids)
        lines = [
            {
                "article_id": article_id,
                "counted": simulate_shelf_quantity(level.quantity, location, generator),
            }
            for article_id in article_ids
            if (level := levels[article_id].get(location.id)) and generator.random() < counted_share
        ]
        for line in lines:
            entry = CountEntryCreate(
                count_id=count.id, article_id=line["article_id"], quantity=line["counted"]
            )
            record_entry(context, uuid4(), entry)
    return count, lines


def count_stock(hotel: Hotel, moment: datetime, generator: random.Random) -> None:
    """Count and sign, if `moment` is on the last day of a month."""
    if (moment + timedelta(days=1)).day != 1:
        return
    for location_name in MONTH_END_LOCATIONS:
        with time_machine.travel(moment + timedelta(minutes=generator.randint(130, 180))) as clock:
            count, lines = count_location(hotel, location_name, generator)
            clock.shift(timedelta(minutes=50))
            if submit_count(hotel, count, lines):
                clock.shift(timedelta(minutes=35))
                signature_url = upload_signature(hotel, generator)
                hotel.members["manager"].apply(
                    "countSignature", count_id=count.id, signature_png=signature_url, lines=lines
                )


def submit_count(hotel: Hotel, count: Any, lines: list[dict[str, Any]]) -> bool:
    """Return whether the count was submitted. One without `lines` is cancelled."""
    hotel.members["store"].apply("countSubmission" if lines else "countCancellation", count_id=count.id)
    return bool(lines)


def create_open_counts(hotel: Hotel, now: datetime) -> None:
    generator = random.Random(6)
    with time_machine.travel(now - timedelta(minutes=85)) as clock:
        count, lines = count_location(hotel, "Main store", generator, counted_share=0.96)
        clock.shift(timedelta(minutes=47))
        submit_count(hotel, count, lines)
        clock.shift(timedelta(minutes=26))
        count_location(hotel, "Lobby bar", generator, counted_share=0.6)
