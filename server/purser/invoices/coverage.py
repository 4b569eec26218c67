"""Tracks what invoices cover of each order line, so that goods are not invoiced twice unnoticed."""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from purser.core.database import match_ids
from purser.invoices.models import VOID_STATUSES, Invoice, InvoiceLine
from purser.orders.models import Order
from purser.organisations.context import TenantContext
from purser.organisations.records import list_records


def is_covering(other: Invoice, invoice: Invoice) -> bool:
    """Whether `other` takes precedence over the pending `invoice` for goods that both claim."""
    is_earlier = other.created_version < invoice.created_version
    return other.status == "approved" or (other.status == "pending" and is_earlier)


def list_invoices_of_lines(context: TenantContext, order_line_ids: Iterable[UUID]) -> list[Invoice]:
    invoice_ids = select(InvoiceLine.invoice_id).where(match_ids(InvoiceLine.order_line_id, order_line_ids))
    return list(
        list_records(context, Invoice, Invoice.id.in_(invoice_ids), Invoice.status.not_in(VOID_STATUSES))
    )


def update_coverage(context: TenantContext, changed_invoice: Invoice, orders: Iterable[Order]) -> None:
    """Recalculate `orders` and their pending invoices after `changed_invoice` was recorded or closed."""
    invoices = list_invoices_of_lines(context, (line.order_line_id for line in changed_invoice.lines))
    pending_invoices = [invoice for invoice in invoices if invoice.status == "pending"]
    # A pending invoice may span further orders, whose invoices also count for it.
    line_ids = {
        line.order_line_id for invoice in [changed_invoice, *pending_invoices] for line in invoice.lines
    }
    claims: dict[UUID, list[tuple[Invoice, Decimal]]] = defaultdict(list)
    for invoice in list_invoices_of_lines(context, line_ids):
        for line in invoice.lines:
            if line.quantity:
                claims[line.order_line_id].append((invoice, line.quantity))

    for line in changed_invoice.lines:
        line.order_line.invoiced_qty = sum(
            (quantity for _, quantity in claims[line.order_line_id]), Decimal(0)
        )
    for order in orders:
        context.stamp(order)

    for invoice in pending_invoices:
        numbers: set[str] = set()
        for line in invoice.lines:
            covering = [claim for claim in claims[line.order_line_id] if is_covering(claim[0], invoice)]
            line.covered_qty = sum((quantity for _, quantity in covering), Decimal(0))
            numbers.update(other.number for other, _ in covering if line.quantity)
        invoice.covering_numbers = sorted(numbers)
        context.stamp(invoice)
