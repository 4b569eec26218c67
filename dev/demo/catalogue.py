"""The demo suppliers, and their articles from `articles.csv`."""

import csv
import re
from decimal import Decimal
from pathlib import Path
from typing import Any

from stdnum import ean

from demo.actor import Actor

# Name: delivery weekdays, cut-off, lead time in days, minimum order value.
SUPPLIERS = {
    "Alpenmilch": ([1, 2, 3, 4, 5, 6], "14:00", 1, None),
    "Nordfrisch": ([1, 3, 5], "12:00", 1, "150"),
    "Fischhaus Nord": ([2, 3, 4, 5, 6], "14:00", 1, "120"),
    "Metzgerei am Markt": ([1, 2, 4, 5], "11:00", 1, None),
    "Gartenland": ([], "20:00", 1, "80"),
    "Getränkehof See": ([2, 5], "10:00", 1, "250"),
    "Weinkontor": ([4], "16:00", 2, "300"),
    "Linen & Co": ([3], None, 3, "200"),
}
# Name: icon, tax rate, storage class.
CATEGORIES = {
    "Dairy": ("dairy", "7", "chilled"),
    "Meat": ("meat", "7", "chilled"),
    "Fish": ("fish", "7", "chilled"),
    "Fruit & veg": ("produce", "7", "ambient"),
    "Bakery": ("bakery", "7", "ambient"),
    "Dry goods": ("pantry", "7", "ambient"),
    "Frozen": ("frozen", "7", "frozen"),
    "Coffee & tea": ("coffee", "7", "ambient"),
    "Soft drinks": ("softDrinks", "19", "ambient"),
    "Beer": ("beer", "19", "ambient"),
    "Wine": ("wine", "19", "ambient"),
    "Spirits": ("spirits", "19", "ambient"),
    "Cleaning": ("cleaning", "19", "ambient"),
    "Linen": ("linen", "19", "ambient"),
    "Amenities": ("amenities", "19", "ambient"),
}
# Per pack unit: the base unit, and its share of it.
UNITS = {"g": ("kg", "0.001"), "kg": ("kg", "1"), "ml": ("l", "0.001"), "L": ("l", "1"), "pc": ("piece", "1")}


def parse_pack(pack: str) -> dict[str, Any]:
    """`pack` is `40x250g`, `5kg`, `100pc`, or `kg` for an article that is sold by weight."""
    if pack == "kg":
        return {"unit": "kg", "sold_by_weight": True}
    count, size, pack_unit = re.fullmatch(r"(?:(\d+)x)?([\d.]+)(\w+)", pack).groups()
    unit, share = UNITS[pack_unit]
    size_label = f"{size} {'pieces' if pack_unit == 'pc' else pack_unit}"
    return {
        "unit": unit,
        "pack_size": Decimal(count or 1) * Decimal(size) * Decimal(share),
        "pack_label": f"{count} × {size_label}" if count else size_label,
        "pieces_per_pack": int(count or (size if pack_unit == "pc" else 1)),
    }


def create_supplier(admin: Actor, name: str, index: int) -> Any:
    weekdays, cut_off_time, lead_time_days, minimum = SUPPLIERS[name]
    return admin.apply(
        "supplier",
        name=name,
        email=f"orders@{re.sub('[^a-z]', '', name.lower().replace('ä', 'ae'))}.example",
        customer_number=f"K-{40217 + index * 1361}" if index < 6 else None,
        delivery_weekdays=weekdays,
        cut_off_time=cut_off_time,
        lead_time_days=lead_time_days,
        minimum_order_value=minimum,
    )


def create_catalogue(
    admin: Actor, supplier_names: list[str] | None = None
) -> tuple[dict[str, Any], list[Any]]:
    """Return the suppliers by name, and the articles. Each of a row's `packs` becomes one article."""
    suppliers = {
        name: create_supplier(admin, name, index) for index, name in enumerate(supplier_names or SUPPLIERS)
    }
    with (Path(__file__).parent / "articles.csv").open(encoding="utf-8") as stream:
        rows = [row for row in csv.DictReader(stream, delimiter=";") if row["supplier"] in suppliers]
    category_names = dict.fromkeys(row["category"] for row in rows)
    categories = {
        name: admin.apply("category", name=name, icon=CATEGORIES[name][0]) for name in category_names
    }

    articles = []
    for row in rows:
        _, tax_rate, storage_class = CATEGORIES[row["category"]]
        for pack, unit_price in (entry.split("=") for entry in row["packs"].split()):
            article = admin.apply(
                "article",
                supplier_id=suppliers[row["supplier"]].id,
                category_id=categories[row["category"]].id,
                name=row["name"],
                sku=str(10442 + len(articles) * 7),
                tax_rate=tax_rate,
                storage_class=storage_class,
                unit_price=unit_price,
                **parse_pack(pack),
            )
            # Prefix 20 is for in-house use, so these codes belong to no real product.
            digits = f"2006040{len(articles):05d}"
            if not article.sold_by_weight and len(articles) % 5 != 4:
                admin.apply(
                    "barcodeAssignment", article_id=article.id, code=digits + ean.calc_check_digit(digits)
                )
            articles.append(article)
    return suppliers, articles
