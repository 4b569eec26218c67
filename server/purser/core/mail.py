"""Builds and sends e-mail over SMTP."""

import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid, parseaddr
from urllib.parse import unquote

from jinja2 import Environment, PackageLoader, select_autoescape

from purser.core.branding import Brand
from purser.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 20

templates = Environment(
    loader=PackageLoader("purser.core"), autoescape=select_autoescape(), trim_blocks=True, lstrip_blocks=True
)


@dataclass(frozen=True)
class Attachment:
    file_name: str
    content_type: str
    content: bytes


@dataclass(frozen=True)
class Email:
    recipient: str
    language: str
    subject: str
    paragraphs: list[str]
    brand: Brand = field(default_factory=Brand)
    highlighted_text: str | None = None
    details: list[tuple[str, str]] = field(default_factory=list)
    reply_to: str | None = None
    attachments: list[Attachment] = field(default_factory=list)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def build_message(email: Email, message_key: str | None) -> EmailMessage:
    _, sender_address = parseaddr(get_settings().mail_from)
    sender_domain = sender_address.rpartition("@")[2]
    message = EmailMessage()
    message["From"] = formataddr((collapse_whitespace(email.brand.name), sender_address))
    message["To"] = email.recipient
    message["Subject"] = collapse_whitespace(email.subject)
    message["Date"] = formatdate()
    message["Message-ID"] = (
        f"<{message_key}@{sender_domain}>" if message_key else make_msgid(domain=sender_domain)
    )
    if email.reply_to:
        message["Reply-To"] = email.reply_to
    message.set_content(templates.get_template("email.txt").render(email=email))
    logo = email.brand.logo_png
    logo_id = f"logo@{sender_domain}" if logo else None
    html = templates.get_template("email.html").render(email=email, logo_id=logo_id)
    message.add_alternative(html, subtype="html")
    if logo and (html_part := message.get_body(["html"])):
        html_part.add_related(logo, "image", "png", cid=f"<{logo_id}>")
    for attachment in email.attachments:
        main_type, subtype = attachment.content_type.split("/")
        message.add_attachment(attachment.content, main_type, subtype, filename=attachment.file_name)
    return message


def connect_smtp() -> smtplib.SMTP:
    url = get_settings().smtp_url
    host, port = url.host or "", url.port or 0
    if url.scheme == "smtps":
        return smtplib.SMTP_SSL(
            host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
        )
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_email(email: Email, *, message_key: str | None = None) -> None:
    """Send `email` or raise `OSError`. A repeated `message_key` gives the same Message-ID."""
    url = get_settings().smtp_url
    message = build_message(email, message_key)
    with connect_smtp() as connection:
        if url.scheme == "smtp+starttls":
            connection.starttls(context=ssl.create_default_context())
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        connection.send_message(message)
