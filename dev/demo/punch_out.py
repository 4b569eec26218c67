"""A supplier that sells only through its shop, which `dev/shop/` plays."""

import os

from demo.hotel import Hotel
from purser.organisations.context import begin_write
from purser.punch_out.logins import update_login
from purser.punch_out.schemas import ShopLoginUpdate


def create_shop_supplier(hotel: Hotel) -> None:
    supplier = hotel.admin.apply(
        "supplier",
        name="Gastrobedarf Süd",
        email="orders@gastrobedarf.example",
        oci_url=os.environ.get("DEV_SHOP_URL", "https://shop.gastrobedarf.example/oci"),
        customer_number="G-20417",
        delivery_weekdays=[1, 2, 3, 4, 5],
        lead_time_days=2,
    )
    with begin_write(hotel.admin.principal) as context:
        update_login(context, supplier.id, ShopLoginUpdate(username="seeblick", password="demo-shop"))
