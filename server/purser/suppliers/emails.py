"""The customer-number request to a supplier that has no login."""

from purser.core.mail import Email
from purser.core.translation import Translator
from purser.notifications.models import OutboxEmail
from purser.notifications.outbox import EmailKind
from purser.organisations.context import TenantContext
from purser.organisations.memberships import list_members_with_role
from purser.organisations.models import Location
from purser.organisations.records import get_record, list_records
from purser.organisations.service import build_brand
from purser.suppliers.models import CustomerNumberRequest


def compose_request_email(context: TenantContext, outbox_email: OutboxEmail) -> Email | None:
    request = get_record(context, CustomerNumberRequest, outbox_email.doc_id)
    if request.closed_at is not None:
        return None
    translator = Translator(outbox_email.language)
    params = {"hotel": context.organisation.name, "requester": request.requester_name}
    addresses = {location.address for location in list_records(context, Location) if location.active}
    # The reply goes to an admin, who enters the answer: the requester, if that is one.
    admin = min(
        list_members_with_role(context, "admin"),
        key=lambda member: (member.user_id != request.requester_id, member.display_name),
    )
    return Email(
        recipient=outbox_email.recipient,
        language=outbox_email.language,
        brand=build_brand(context),
        subject=translator.translate("customerNumberEmail.subject", **params),
        paragraphs=[
            translator.translate("customerNumberEmail.body", **params),
            *filter(None, [request.message]),
        ],
        details=[
            (translator.translate("order.deliverTo"), address) for address in sorted(addresses) if address
        ],
        reply_to=admin.user.email,
    )


def record_request_email_outcome(context: TenantContext, outbox_email: OutboxEmail) -> None:
    request = get_record(context, CustomerNumberRequest, outbox_email.doc_id)
    request.email_status = "sent" if outbox_email.sent_at else "failed"
    context.stamp(request)


CUSTOMER_NUMBER_EMAIL = EmailKind("customerNumber", compose_request_email, record_request_email_outcome)

EMAIL_KINDS = [CUSTOMER_NUMBER_EMAIL]
