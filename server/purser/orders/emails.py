"""The e-mails about an order, to its supplier and to its approvers."""

from sqlalchemy.orm import lazyload

from purser.core.mail import Attachment, Email
from purser.core.translation import Translator
from purser.notifications.models import OutboxEmail
from purser.notifications.outbox import EmailKind
from purser.orders.models import Order
from purser.orders.notices import notify_requester
from purser.orders.pdf import list_order_details, render_order_pdf
from purser.organisations.context import TenantContext
from purser.organisations.models import User
from purser.organisations.records import get_record
from purser.organisations.service import build_brand


def build_order_email(
    context: TenantContext, outbox_email: OutboxEmail, order: Order, text_key: str, *extra_paragraphs: str
) -> Email:
    translator = Translator(outbox_email.language)
    total = translator.format_money(order.total, context.organisation.currency)
    params = {
        "number": order.number,
        "hotel": context.organisation.name,
        "supplier": order.supplier_name,
        "requester": order.requester_name,
        "total": total,
    }
    return Email(
        recipient=outbox_email.recipient,
        language=outbox_email.language,
        brand=build_brand(context),
        subject=translator.translate(f"{text_key}.subject", **params),
        paragraphs=[translator.translate(f"{text_key}.body", **params), *filter(None, extra_paragraphs)],
        details=[*list_order_details(order, translator), (translator.translate("order.total"), total)],
        reply_to=context.session.get_one(User, order.requester_id).email,
    )


def compose_order_email(context: TenantContext, outbox_email: OutboxEmail) -> Email | None:
    order = get_record(context, Order, outbox_email.doc_id)
    if order.closed_at is not None:
        return None
    email = build_order_email(context, outbox_email, order, "orderEmail", order.note)
    content = render_order_pdf(context, order, outbox_email.language)
    email.attachments.append(Attachment(f"{order.number}.pdf", "application/pdf", content))
    return email


def record_order_email_outcome(context: TenantContext, outbox_email: OutboxEmail) -> None:
    # This runs under the sync lock after every order, so it does not load the order's children.
    order = context.session.get_one(Order, outbox_email.doc_id, options=[lazyload("*")])
    status = "sent" if outbox_email.sent_at else "failed"
    if status == "failed" and order.email_status == "queued":
        notify_requester(context, "orderEmailFailed", order)
    order.email_status = status
    context.stamp(order)


def compose_closed_email(context: TenantContext, outbox_email: OutboxEmail) -> Email:
    order = get_record(context, Order, outbox_email.doc_id)
    reason = next(event.comment or "" for event in reversed(order.history) if event.kind == "closed")
    return build_order_email(context, outbox_email, order, "orderClosedEmail", reason)


def compose_approval_email(context: TenantContext, outbox_email: OutboxEmail) -> Email | None:
    order = get_record(context, Order, outbox_email.doc_id)
    if order.status != "pending":
        return None
    return build_order_email(context, outbox_email, order, f"{outbox_email.kind}Email")


ORDER_EMAIL = EmailKind("order", compose_order_email, record_order_email_outcome)
ORDER_CLOSED_EMAIL = EmailKind("orderClosed", compose_closed_email)
APPROVAL_EMAIL = EmailKind("approval", compose_approval_email)
REMINDER_EMAIL = EmailKind("reminder", compose_approval_email)

EMAIL_KINDS = [ORDER_EMAIL, ORDER_CLOSED_EMAIL, APPROVAL_EMAIL, REMINDER_EMAIL]
