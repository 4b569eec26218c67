"""Draws the purchase order that the supplier receives."""

import textwrap

from fpdf import FontFace

from purser.core.money import calculate_line_net, calculate_order_totals
from purser.core.pdf import SECONDARY_TEXT_COLOR, TEXT_COLOR, BrandedPdf
from purser.core.translation import Translator
from purser.orders.models import Order, OrderLine
from purser.organisations.context import TenantContext
from purser.organisations.service import build_brand

LINE_COLUMN_WIDTHS = {"sku": 24, "article": 72, "quantity": 19, "unitPrice": 26, "taxRate": 15, "lineNet": 26}
# A table row cannot span pages, so a longer note continues in further rows.
NOTE_ROW_LENGTH = 400


def list_order_details(order: Order, translator: Translator) -> list[tuple[str, str]]:
    values = {
        "order.number": order.number,
        "order.supplier": order.supplier_name,
        "order.customerNumber": order.customer_number,
        "order.deliveryDate": translator.format_date(order.delivery_date),
        "order.deliverTo": f"{order.location_name}\n{order.delivery_address}".strip(),
        "order.orderedBy": order.requester_name,
    }
    return [(translator.translate(key), value) for key, value in values.items() if value]


def format_pack(line: OrderLine, translator: Translator) -> str:
    """Without a pack label, name the unit, unless the quantity counts single pieces."""
    if line.pack_label or (line.unit == "piece" and line.pack_size == 1):
        return line.pack_label
    unit = translator.translate("order.pieces") if line.unit == "piece" else line.unit
    return f"{translator.format_number(line.pack_size)} {unit}"


def format_line_cells(line: OrderLine, translator: Translator, currency: str) -> list[str]:
    return [
        line.sku,
        " ".join(" · ".join(filter(None, [line.name, format_pack(line, translator)])).split()),
        translator.format_number(line.quantity),
        translator.format_money(line.unit_price, currency),
        f"{translator.format_number(line.tax_rate)}%",
        translator.format_money(calculate_line_net(line.quantity, line.unit_price, currency), currency),
    ]


def draw_details(pdf: BrandedPdf, details: list[tuple[str, str]]) -> None:
    for label, value in details:
        pdf.set_text_color(SECONDARY_TEXT_COLOR)
        pdf.cell(42, 6, label)
        pdf.set_text_color(TEXT_COLOR)
        pdf.multi_cell(0, 6, value, align="L", new_x="LMARGIN", new_y="NEXT")
    pdf.ln(6)


def draw_lines(pdf: BrandedPdf, order: Order, translator: Translator, currency: str) -> None:
    with pdf.table(
        col_widths=list(LINE_COLUMN_WIDTHS.values()),
        text_align=("LEFT", "LEFT", "RIGHT", "RIGHT", "RIGHT", "RIGHT"),
        v_align="TOP",
        borders_layout="HORIZONTAL_LINES",
        headings_style=pdf.table_heading_style,
        line_height=5,
        padding=(2, 1.5),
    ) as table:
        table.row([translator.translate(f"order.{name}") for name in LINE_COLUMN_WIDTHS])
        # A line with quantity 0 is a substitute that a goods receipt added.
        for line in (line for line in order.lines if line.quantity):
            table.row(format_line_cells(line, translator, currency))
            notes = (line.description, line.note)
            for note_part in (part for note in notes for part in textwrap.wrap(note, NOTE_ROW_LENGTH)):
                row = table.row([""])
                row.cell(note_part, colspan=5, style=FontFace(color=SECONDARY_TEXT_COLOR))
    pdf.ln(4)


def draw_totals(pdf: BrandedPdf, order: Order, translator: Translator, currency: str) -> None:
    totals = calculate_order_totals((line for line in order.lines if line.quantity), currency)
    subtotals = [(translator.translate("order.net"), totals.net)] + [
        (translator.translate("order.taxAtRate", rate=translator.format_number(rate)), tax)
        for rate, tax in totals.tax_by_rate.items()
    ]
    for label, amount in subtotals:
        pdf.cell(pdf.epw - 40, 6, label, align="R")
        pdf.cell(40, 6, translator.format_money(amount, currency), align="R", new_x="LMARGIN", new_y="NEXT")
    pdf.set_font(style="B", size=13)
    pdf.cell(pdf.epw - 40, 10, translator.translate("order.total"), align="R")
    pdf.cell(40, 10, translator.format_money(totals.total, currency), align="R")


def render_order_pdf(context: TenantContext, order: Order, language: str) -> bytes:
    translator = Translator(language)
    currency = context.organisation.currency
    order_date = context.convert_to_local_time(order.sent_at or order.created_at).date()
    details = list_order_details(order, translator)
    details.insert(1, (translator.translate("order.orderDate"), translator.format_date(order_date)))
    if order.note:
        details.append((translator.translate("order.note"), order.note))

    pdf = BrandedPdf(build_brand(context), translator.translate("order.title", number=order.number), language)
    draw_details(pdf, details)
    draw_lines(pdf, order, translator, currency)
    draw_totals(pdf, order, translator, currency)
    return bytes(pdf.output())
