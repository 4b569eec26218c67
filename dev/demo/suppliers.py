"""The demo's invoices, confirmations, delivery notes and customer-number request."""

from collections import defaultdict
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from itertools import count
from typing import Any
from uuid import uuid4

from demo.actor import Actor
from demo.hotel import Hotel
from purser.core.branding import Brand
from purser.core.file_storage import PDF_TYPE, get_storage_path
from purser.core.money import calculate_order_totals
from purser.core.pdf import BrandedPdf
from purser.invoices.models import Invoice
from purser.invoices.schemas import InvoiceCharge, InvoiceLineInput
from purser.orders.models import Order
from purser.organisations.attachments import register_file
from purser.organisations.context import begin_write

PAYMENT_TERM = timedelta(days=21)
# Orders that were delivered more recently than this have no invoice yet.
INVOICING_DELAY = timedelta(days=3)
SUPPLIER_WITH_LOGIN = "Alpenmilch"
# The latest invoice of each of these suppliers still waits for approval.
WAITING_SUPPLIERS = ("Alpenmilch", "Linen & Co")
REJECTED_SUPPLIER = "Weinkontor"
FREIGHT = InvoiceCharge(name="Freight", amount=Decimal("18.50"), tax_rate=Decimal(19))

invoice_numbers = count(55001, 3)


class PricedLineInput(InvoiceLineInput):
    name: str
    tax_rate: Decimal


def upload_pdf(actor: Actor, supplier_name: str, title: str, rows: list[tuple[str, ...]]) -> str:
    pdf = BrandedPdf(Brand(name=supplier_name), title, "en")
    with pdf.table(rows, col_widths=(4, *[1] * (len(rows[0]) - 1)), borders_layout="HORIZONTAL_LINES"):
        pass
    file_id = uuid4()
    path = get_storage_path(actor.principal.org_id, file_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(pdf.output())
    with begin_write(actor.principal) as context:
        register_file(context, file_id, PDF_TYPE)
    return f"/files/{file_id}"


def record_invoice(hotel: Hotel, orders: list[Order], moment: datetime, *, is_latest: bool) -> Invoice:
    supplier_name = orders[0].supplier_name
    actor = hotel.members["sales" if supplier_name == SUPPLIER_WITH_LOGIN else "manager"]
    number = f"R-{next(invoice_numbers)}"
    lines = [
        PricedLineInput(
            order_id=order.id,
            order_line_id=line.id,
            quantity=line.received_qty,
            unit_price=line.unit_price,
            name=line.name,
            tax_rate=line.tax_rate,
        )
        for order in orders
        for line in order.lines
    ]
    charges = []
    if is_latest and supplier_name in ("Linen & Co", REJECTED_SUPPLIER):
        lines[0].unit_price = round(lines[0].unit_price * Decimal("1.08"), 2)
        charges.append(FREIGHT)
    totals = calculate_order_totals([*lines, *charges], "EUR")
    file_url = None
    # Drawing a PDF is slow, so only the invoices that wait for approval have one.
    if is_latest and supplier_name in WAITING_SUPPLIERS:
        rows = [(entry.name, str(entry.quantity), str(entry.unit_price)) for entry in [*lines, *charges]]
        sums = [("Tax", "", str(totals.tax)), ("Total, EUR", "", str(totals.total))]
        file_url = upload_pdf(
            actor, supplier_name, f"Invoice {number}", [("Article", "Quantity", "Price"), *rows, *sums]
        )
    return actor.apply_at(
        moment,
        "invoice",
        supplier_id=orders[0].supplier_id,
        number=number,
        invoice_date=moment.date(),
        due_date=moment.date() + PAYMENT_TERM,
        lines=[line.model_dump(exclude={"name", "tax_rate"}) for line in lines],
        charges=charges,
        tax=totals.tax,
        file_url=file_url,
    )


def group_by_half_month(orders: list[Order]) -> list[list[Order]]:
    groups: dict[date, list[Order]] = defaultdict(list)
    for order in sorted(orders, key=lambda order: order.delivery_date):
        groups[order.delivery_date.replace(day=1 if order.delivery_date.day <= 15 else 16)].append(order)
    return list(groups.values())


def create_invoices(hotel: Hotel, orders: list[Order], now: datetime) -> None:
    last_date = (now - INVOICING_DELAY).date()
    delivered_orders = [
        order for order in orders if order.closed_at and order.spend and order.delivery_date <= last_date
    ]
    for name, supplier in hotel.suppliers.items():
        groups = group_by_half_month(
            [order for order in delivered_orders if order.supplier_id == supplier.id]
        )
        for group in groups:
            is_latest = group is groups[-1]
            moment = datetime.combine(group[-1].delivery_date + timedelta(days=1), time(9, 20), now.tzinfo)
            if is_latest and name in WAITING_SUPPLIERS:
                record_invoice(hotel, group, now - timedelta(minutes=3), is_latest=True)
                continue
            invoice = record_invoice(hotel, group, moment, is_latest=is_latest)
            decision: dict[str, Any] = {"decision": "approve"}
            if is_latest and name == REJECTED_SUPPLIER:
                decision = {"decision": "reject", "reason": "Our price list includes delivery."}
            hotel.members["manager"].apply_at(
                moment + timedelta(hours=5), "invoiceDecision", invoice_id=invoice.id, **decision
            )


def submit_dairy_order(
    hotel: Hotel, moment: datetime, day_count: int, article_names: list[str], note: str = ""
) -> Order:
    return hotel.members["chef"].apply_at(
        moment,
        "order",
        supplier_id=hotel.suppliers[SUPPLIER_WITH_LOGIN].id,
        cost_centre_id=hotel.cost_centres["Main kitchen"].id,
        location_id=hotel.locations["Kitchen"].id,
        delivery_date=moment.date() + timedelta(days=day_count),
        note=note,
        lines=[
            {"id": uuid4(), "article_id": hotel.find_article(name).id, "quantity": "2"}
            for name in article_names
        ],
    )


def fill_inbox(hotel: Hotel, now: datetime) -> None:
    """One order is on its way, one is confirmed and one is new."""
    sales = hotel.members["sales"]
    article_names = ["Whole milk 3.5%", "Butter, unsalted"]
    dispatched_order = submit_dairy_order(hotel, now - timedelta(hours=27), 1, article_names)
    dispatched_order = sales.apply_at(
        now - timedelta(hours=26), "orderConfirmation", order_id=dispatched_order.id
    )
    rows = [("Article", "Quantity"), *((line.name, str(line.quantity)) for line in dispatched_order.lines)]
    file_url = upload_pdf(sales, SUPPLIER_WITH_LOGIN, "Delivery note LS-88213", rows)
    sales.apply_at(
        now - timedelta(hours=2),
        "deliveryNote",
        order_id=dispatched_order.id,
        number="LS-88213",
        file_url=file_url,
    )

    confirmed_order = submit_dairy_order(hotel, now - timedelta(hours=25), 3, article_names[:1])
    sales.apply_at(
        now - timedelta(hours=24),
        "orderConfirmation",
        order_id=confirmed_order.id,
        comment="With the early van, before 7.",
    )
    submit_dairy_order(
        hotel,
        now - timedelta(minutes=50),
        4,
        article_names,
        "For the banquet. Please ring at the loading dock.",
    )


def create_supplier_activity(hotel: Hotel, now: datetime) -> None:
    create_invoices(hotel, hotel.admin.list_rows("orders"), now)
    fill_inbox(hotel, now)
    hotel.members["bar"].apply_at(
        now - timedelta(days=1),
        "customerNumberRequest",
        supplier_id=hotel.suppliers["Weinkontor"].id,
        message="We order every week, and would like one account for the hotel.",
    )
