"""Approved invoices as rows for accounting. Selecting by day of approval exports each invoice once."""

from collections import defaultdict
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import select, tuple_

from purser.core.database import match_ids
from purser.core.money import round_money
from purser.core.pagination import Page, decode_cursor, encode_cursor
from purser.invoices.models import Invoice
from purser.invoices.schemas import ExportQuery, ExportRow, InvoiceCharge
from purser.invoices.service import build_invoice_filter
from purser.orders.models import Order
from purser.organisations.context import MemberContext
from purser.organisations.models import CostCentre

SORT_KEY: TypeAdapter[tuple[datetime | None, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])
# Bounds the lines that one request loads, whatever `limit` the client asks for.
MAX_PAGE_INVOICE_COUNT = 200

# A cost centre's name and a tax rate.
ShareKey = tuple[str | None, Decimal]


def sum_net_shares(invoice: Invoice, cost_centre_names: dict[UUID, str]) -> dict[ShareKey, Decimal]:
    shares: dict[ShareKey, Decimal] = defaultdict(Decimal)
    for line in invoice.lines:
        if line.quantity:
            shares[cost_centre_names[line.order_id], line.tax_rate] += line.net
    names = {name for name, _ in shares}
    charged_name = names.pop() if len(names) == 1 else None
    for charge in map(InvoiceCharge.model_validate, invoice.charges):
        shares[charged_name, charge.tax_rate] += charge.amount
    return shares


def allocate_tax(
    net_shares: dict[ShareKey, Decimal], stated_tax: Decimal, currency: str
) -> dict[ShareKey, Decimal]:
    """Tax each share at its rate. The largest tax takes the remainder, so that the sum is `stated_tax`."""
    taxes = {key: round_money(net * key[1] / 100, currency) for key, net in net_shares.items()}
    taxes[max(taxes, key=taxes.__getitem__)] += stated_tax - sum(taxes.values())
    return taxes


def build_rows(
    context: MemberContext, invoice: Invoice, cost_centre_names: dict[UUID, str]
) -> list[ExportRow]:
    net_shares = sum_net_shares(invoice, cost_centre_names)
    taxes = allocate_tax(net_shares, invoice.tax, context.organisation.currency)
    return [
        ExportRow(
            invoice_id=invoice.id,
            supplier_name=invoice.supplier_name,
            number=invoice.number,
            invoice_date=invoice.invoice_date,
            due_date=invoice.due_date,
            order_numbers=[order["number"] for order in invoice.orders],
            cost_centre_name=name,
            tax_rate=rate,
            net=net,
            tax=taxes[name, rate],
            total=net + taxes[name, rate],
            approved_by_name=invoice.decided_by_name or "",
            approval_date=context.convert_to_local_time(invoice.closed_at or context.now).date(),
        )
        for (name, rate), net in net_shares.items()
    ]


def query_cost_centre_names(context: MemberContext, invoices: list[Invoice]) -> dict[UUID, str]:
    """Return the cost centre's name by order id."""
    order_ids = {UUID(order["id"]) for invoice in invoices for order in invoice.orders}
    statement = (
        select(Order.id, CostCentre.name).join_from(Order, CostCentre).where(match_ids(Order.id, order_ids))
    )
    return {row.id: row.name for row in context.session.execute(statement)}


def get_start_of_day(context: MemberContext, day: date) -> datetime:
    return datetime.combine(day, time(), ZoneInfo(context.organisation.time_zone))


def list_export_rows(context: MemberContext, query: ExportQuery) -> Page[ExportRow]:
    context.require_role("approver", "admin")
    limit = min(query.limit, MAX_PAGE_INVOICE_COUNT)
    statement = (
        select(Invoice)
        .where(Invoice.org_id == context.org_id, Invoice.status == "approved", build_invoice_filter(context))
        .where(Invoice.closed_at >= get_start_of_day(context, query.start_date))
        .where(Invoice.closed_at < get_start_of_day(context, query.end_date + timedelta(days=1)))
        .order_by(Invoice.closed_at, Invoice.id)
        .limit(limit + 1)
    )
    if query.cursor:
        statement = statement.where(
            tuple_(Invoice.closed_at, Invoice.id) > decode_cursor(SORT_KEY, query.cursor)
        )
    found = list(context.session.scalars(statement))
    invoices = found[:limit]
    cost_centre_names = query_cost_centre_names(context, invoices)
    return Page(
        items=[row for invoice in invoices for row in build_rows(context, invoice, cost_centre_names)],
        next_cursor=encode_cursor(SORT_KEY, (invoices[-1].closed_at, invoices[-1].id))
        if found[limit:]
        else None,
    )
