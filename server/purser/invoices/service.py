"""Records invoices against orders, and decides or withdraws them."""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, literal, true
from sqlalchemy.dialects.postgresql import ARRAY

from purser.catalogue.models import Supplier
from purser.core.database import match_ids
from purser.core.errors import NotFoundError
from purser.core.file_storage import IMAGE_TYPES, PDF_TYPE
from purser.core.money import calculate_line_net, round_money
from purser.core.schemas import format_decimal
from purser.invoices import errors
from purser.invoices.coverage import update_coverage
from purser.invoices.models import VOID_STATUSES, Invoice, InvoiceLine
from purser.invoices.rules import can_decide_invoice, list_differences
from purser.invoices.schemas import (
    InvoiceCreate,
    InvoiceDecisionCreate,
    InvoiceDocument,
    InvoiceWithdrawalCreate,
)
from purser.notifications.service import notify_members
from purser.orders.approvals import require_rejection_reason
from purser.orders.documents import build_order_filter
from purser.orders.errors import DecisionLimitExceededError, OrderNotSentError
from purser.orders.models import Order
from purser.orders.notices import list_users_of_supplier
from purser.orders.rules import is_within_limit
from purser.organisations.attachments import attach_file
from purser.organisations.context import MemberContext, WriteContext
from purser.organisations.memberships import find_active_member, list_members_with_role
from purser.organisations.models import Location, Membership
from purser.organisations.records import (
    get_matching_record,
    get_record,
    get_records_by_id,
    has_record,
    list_records,
    require_unused_id,
)


def build_invoice_filter(context: MemberContext) -> ColumnElement[bool]:
    """Staff see an invoice only if they see all of its orders."""
    if context.member.has_role("supplier"):
        return Invoice.supplier_id == context.member.supplier_id
    if context.sees_all_locations:
        return true()
    return Invoice.location_ids.bool_op("<@")(literal(context.member.location_ids, ARRAY(Uuid)))


def load_invoiced_orders(context: WriteContext, payload: InvoiceCreate) -> list[Order]:
    order_ids = {line.order_id for line in payload.lines}
    orders = list_records(context, Order, match_ids(Order.id, order_ids), build_order_filter(context))
    for missing_id in order_ids - {order.id for order in orders}:
        raise NotFoundError(entity="order", id=str(missing_id))
    for order in orders:
        if order.supplier_id != payload.supplier_id:
            raise errors.InvoiceSupplierMismatchError(number=order.number)
        if order.sent_at is None:
            raise OrderNotSentError(number=order.number)
    return sorted(orders, key=lambda order: order.number)


def build_lines(payload: InvoiceCreate, orders: list[Order], currency: str) -> list[InvoiceLine]:
    order_lines = {(order.id, line.id): line for order in orders for line in order.lines}
    for _, missing_id in {(line.order_id, line.order_line_id) for line in payload.lines} - order_lines.keys():
        raise NotFoundError(entity="orderLine", id=str(missing_id))
    return [
        InvoiceLine(
            order_line_id=line.order_line_id,
            order_line=order_lines[line.order_id, line.order_line_id],
            quantity=line.quantity,
            unit_price=line.unit_price,
            net=calculate_line_net(line.quantity, line.unit_price, currency),
            covered_qty=Decimal(0),
        )
        for line in payload.lines
    ]


def build_invoice(context: WriteContext, payload: InvoiceCreate, orders: list[Order]) -> Invoice:
    currency = context.organisation.currency
    lines = build_lines(payload, orders, currency)
    charges = [
        charge.model_copy(update={"amount": round_money(charge.amount, currency)})
        for charge in payload.charges
    ]
    net = sum((line.net for line in lines), Decimal(0)) + sum(charge.amount for charge in charges)
    tax = round_money(payload.tax, currency)
    return Invoice(
        supplier_id=payload.supplier_id,
        supplier_name=get_record(context, Supplier, payload.supplier_id).name,
        number=payload.number,
        number_key="".join(payload.number.casefold().split()),
        status="pending",
        invoice_date=payload.invoice_date,
        due_date=payload.due_date,
        orders=[{"id": str(order.id), "number": order.number} for order in orders],
        location_ids=sorted({order.location_id for order in orders}),
        cost_centre_ids=sorted({order.cost_centre_id for order in orders}),
        lines=lines,
        charges=[charge.model_dump(mode="json") for charge in charges],
        net=net,
        tax=tax,
        total=net + tax,
        covering_numbers=[],
        file_url=payload.file_url,
        recorder_id=context.member.user_id,
        recorder_name=context.member.display_name,
        created_at=context.occurred_at,
        created_version=context.sync_version,
    )


def notify_about_invoice(
    context: WriteContext, members: Iterable[Membership], kind: str, invoice: Invoice
) -> None:
    notify_members(
        context,
        set(members) - {context.member},
        kind,
        invoice,
        number=invoice.number,
        supplierName=invoice.supplier_name,
        total=format_decimal(invoice.total),
        name=context.member.display_name,
        text=invoice.rejection_reason,
    )


def request_approval(context: WriteContext, invoice: Invoice) -> None:
    deciders = [
        member
        for member in list_members_with_role(context, "approver")
        if can_decide_invoice(member, location_ids=invoice.location_ids, total=invoice.total)
    ]
    if deciders:
        notify_about_invoice(context, deciders, "invoiceApprovalNeeded", invoice)
    else:
        notify_about_invoice(context, list_members_with_role(context, "admin"), "approverMissing", invoice)


def record_invoice(context: WriteContext, invoice_id: UUID, payload: InvoiceCreate) -> Invoice:
    """Differences from the orders are stored as stated. Judging them is the approver's task."""
    context.require_role("supplier", "approver")
    require_unused_id(context, Invoice, invoice_id)
    orders = load_invoiced_orders(context, payload)
    invoice = build_invoice(context, payload, orders)
    invoice.id = invoice_id
    if invoice.net < 0:
        raise errors.NegativeInvoiceError(number=invoice.number)
    has_same_number = (Invoice.supplier_id == invoice.supplier_id) & (
        Invoice.number_key == invoice.number_key
    )
    if has_record(context, Invoice, has_same_number, Invoice.status.not_in(VOID_STATUSES)):
        raise errors.DuplicateInvoiceNumberError(name=invoice.supplier_name, number=invoice.number)
    if payload.file_url:
        invoice.content_type = attach_file(
            context, payload.file_url, invoice, (*IMAGE_TYPES, PDF_TYPE)
        ).content_type
    context.stamp(invoice)
    update_coverage(context, invoice, orders)
    request_approval(context, invoice)
    return invoice


def require_decider(context: WriteContext, invoice: Invoice) -> None:
    """Raise the reason why `rules.can_decide_invoice` is false for the member, if it is."""
    for location in get_records_by_id(context, Location, invoice.location_ids).values():
        context.require_location(location)
    if not is_within_limit(invoice.total, context.member.decision_limit):
        raise DecisionLimitExceededError(number=invoice.number)


def require_accepted_differences(
    context: WriteContext, invoice: Invoice, payload: InvoiceDecisionCreate
) -> None:
    """A receipt or another invoice may have changed the match since the approver's phone last synced."""
    document = InvoiceDocument.model_validate(invoice)
    kinds = list_differences(document.lines, document.charges, document.tax, context.organisation.currency)
    # Goods that were received and are not invoiced cost the hotel nothing.
    if unaccepted_kinds := kinds - payload.accepted_differences - {"notInvoiced"}:
        raise errors.UnacceptedDifferenceError(number=invoice.number, kinds=sorted(unaccepted_kinds))


def require_pending(invoice: Invoice) -> None:
    if invoice.status == "withdrawn":
        raise errors.InvoiceWithdrawnError(number=invoice.number, name=invoice.recorder_name)
    if invoice.status != "pending":
        raise errors.InvoiceAlreadyDecidedError(number=invoice.number, name=invoice.decided_by_name)


def close_invoice(context: WriteContext, invoice: Invoice, status: str) -> None:
    invoice.status = status
    invoice.decided_by_name = context.member.display_name
    invoice.decided_at = context.occurred_at
    invoice.closed_at = context.now
    for line in invoice.lines:
        line.decided_received_qty, line.decided_received_net = line.received_qty, line.received_net
    context.stamp(invoice)
    # An approval leaves the orders' invoiced quantities unchanged.
    changed_order_ids = [line.order_id for line in invoice.lines] if status in VOID_STATUSES else []
    update_coverage(context, invoice, get_records_by_id(context, Order, changed_order_ids).values())


def withdraw_invoice(
    context: WriteContext, _withdrawal_id: UUID, payload: InvoiceWithdrawalCreate
) -> Invoice:
    context.require_role("supplier", "approver")
    invoice = get_matching_record(context, Invoice, payload.invoice_id, build_invoice_filter(context))
    if invoice.recorder_id != context.member.user_id:
        raise errors.NotInvoiceRecorderError(number=invoice.number)
    require_pending(invoice)
    close_invoice(context, invoice, "withdrawn")
    return invoice


def decide_invoice(context: WriteContext, _decision_id: UUID, payload: InvoiceDecisionCreate) -> Invoice:
    context.require_role("approver")
    invoice = get_matching_record(context, Invoice, payload.invoice_id, build_invoice_filter(context))
    require_decider(context, invoice)
    require_pending(invoice)
    require_rejection_reason(payload.decision, payload.reason)
    is_approval = payload.decision == "approve"
    if is_approval:
        require_accepted_differences(context, invoice, payload)

    invoice.rejection_reason = None if is_approval else payload.reason
    close_invoice(context, invoice, "approved" if is_approval else "rejected")

    recorder = find_active_member(context, invoice.recorder_id)
    recipients = [*list_users_of_supplier(context, invoice.supplier_id), *filter(None, [recorder])]
    notify_about_invoice(
        context, recipients, "invoiceApproved" if is_approval else "invoiceRejected", invoice
    )
    return invoice
