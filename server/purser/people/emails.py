"""The invitation e-mail. It holds no secret: the recipient signs in with a one-time code."""

from purser.core.mail import Email
from purser.core.settings import get_settings
from purser.core.translation import Translator
from purser.notifications.models import OutboxEmail
from purser.notifications.outbox import EmailKind
from purser.organisations.context import TenantContext
from purser.organisations.models import Membership
from purser.organisations.records import get_record
from purser.organisations.service import build_brand


def compose_invitation_email(context: TenantContext, outbox_email: OutboxEmail) -> Email | None:
    member = get_record(context, Membership, outbox_email.doc_id)
    if not member.active:
        return None
    settings = get_settings()
    translate = Translator(outbox_email.language).translate
    params = {
        "app": settings.app_name,
        "hotel": context.organisation.name,
        "name": member.display_name,
        "url": settings.app_download_url,
    }
    paragraph_keys = [
        "greeting",
        "supplierBody" if member.has_role("supplier") else "body",
        "installFromUrl" if settings.app_download_url else "install",
        "signIn",
    ]
    role_names = ", ".join(translate(f"role.{role}") for role in member.roles)
    return Email(
        recipient=outbox_email.recipient,
        language=outbox_email.language,
        brand=build_brand(context),
        subject=translate("invitationEmail.subject", **params),
        paragraphs=[translate(f"invitationEmail.{key}", **params) for key in paragraph_keys],
        details=[
            (translate("invitationEmail.address"), outbox_email.recipient),
            (translate("invitationEmail.roles"), role_names),
        ],
    )


INVITATION_EMAIL = EmailKind("invitation", compose_invitation_email)

EMAIL_KINDS = [INVITATION_EMAIL]
