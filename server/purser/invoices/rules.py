"""The three-way match. `src/domain/invoiceMatch.js` has the same; `rule-cases/invoice.json` tests both."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from purser.core.money import PricedLine, calculate_line_net, calculate_order_totals, get_decimal_places
from purser.invoices.schemas import DifferenceKind, InvoiceCharge, InvoiceLineDocument
from purser.orders.rules import is_within_limit
from purser.organisations.models import Membership

# Goods sold by weight count as ordered up to this share of the ordered quantity.
MAX_WEIGHT_SHARE = Decimal("1.1")


def get_minor_unit(currency: str) -> Decimal:
    return Decimal(1).scaleb(-get_decimal_places(currency))


def list_line_differences(line: InvoiceLineDocument, currency: str) -> list[DifferenceKind]:
    """A difference that is worth at most one minor unit is rounding."""
    tolerance = get_minor_unit(currency)

    def is_significant(quantity: Decimal) -> bool:
        return quantity * line.unit_price > tolerance

    def has_other_net(quantity: Decimal, expected_net: Decimal) -> bool:
        return abs(calculate_line_net(quantity, line.unit_price, currency) - expected_net) > tolerance

    kinds: list[DifferenceKind] = []
    uninvoiced_qty = max(line.received_qty - line.covered_qty, Decimal(0))
    ordered_limit = line.ordered_qty * (MAX_WEIGHT_SHARE if line.sold_by_weight else 1)
    exceeds_order = is_significant(min(line.quantity, line.quantity + line.covered_qty - ordered_limit))
    if is_significant(line.quantity - uninvoiced_qty):
        kinds.append("duplicate" if line.covered_qty and exceeds_order else "notReceived")
    elif exceeds_order:
        kinds.append("notOrdered")
    elif is_significant(uninvoiced_qty - line.quantity):
        kinds.append("notInvoiced")
    ordered_net = calculate_line_net(line.quantity, line.ordered_unit_price, currency)
    if line.quantity and (
        has_other_net(line.quantity, ordered_net) or has_other_net(line.received_qty, line.received_net)
    ):
        kinds.append("price")
    return kinds


def is_tax_within_rounding(lines: Sequence[PricedLine], stated_tax: Decimal, currency: str) -> bool:
    """The supplier may round per line where we round per rate. Each rounding adds half a minor unit."""
    taxed_lines = [line for line in lines if line.quantity and line.tax_rate]
    totals = calculate_order_totals(taxed_lines, currency)
    tolerance = (len(taxed_lines) + len(totals.tax_by_rate)) // 2 * get_minor_unit(currency)
    return abs(stated_tax - totals.tax) <= tolerance


def list_differences(
    lines: Sequence[InvoiceLineDocument], charges: Sequence[InvoiceCharge], stated_tax: Decimal, currency: str
) -> set[DifferenceKind]:
    kinds = {kind for line in lines for kind in list_line_differences(line, currency)}
    if any(charge.amount for charge in charges):
        kinds.add("charges")
    if not is_tax_within_rounding([*lines, *charges], stated_tax, currency):
        kinds.add("tax")
    return kinds


def can_decide_invoice(member: Membership, *, location_ids: Sequence[UUID], total: Decimal) -> bool:
    """The claim is the supplier's, so the approver who recorded an invoice may also decide it."""
    return (
        member.has_role("approver")
        and all(map(member.covers_location, location_ids))
        and is_within_limit(total, member.decision_limit)
    )
