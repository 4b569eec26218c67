"""Decodes the form that a shop submits.

Starlette's form parser assumes UTF-8 and stops at 1,000 fields, which is about 40 basket lines.
"""

from email.parser import BytesParser
from email.policy import HTTP
from email.utils import collapse_rfc2231_value
from urllib.parse import parse_qsl

FormFields = list[tuple[str, str]]


def decode_text(content: bytes) -> str:
    """Browsers do not declare a form's charset, and they encode a Latin-1 form as Windows-1252."""
    try:
        return content.decode("utf-8")
    except UnicodeDecodeError:
        return content.decode("cp1252", errors="replace")


def parse_urlencoded(content: bytes) -> FormFields:
    # Latin-1 maps each byte to one character, so encoding a value again restores its bytes.
    fields = parse_qsl(content.decode("latin-1"), encoding="latin-1")
    return [(name, decode_text(value.encode("latin-1"))) for name, value in fields]


def parse_multipart(content: bytes, content_type: str) -> FormFields:
    header = f"Content-Type: {content_type}\r\n\r\n".encode("latin-1")
    fields = []
    for part in BytesParser(policy=HTTP).parsebytes(header + content).iter_parts():
        name = part.get_param("name", "", header="content-disposition")
        value = part.get_payload(decode=True)
        if isinstance(value, bytes):
            fields.append((collapse_rfc2231_value(name), decode_text(value)))
    return fields


def parse_form(*, query: bytes, body: bytes, content_type: str) -> FormFields:
    is_multipart = content_type.lower().startswith("multipart/form-data")
    body_fields = parse_multipart(body, content_type) if is_multipart else parse_urlencoded(body)
    return parse_urlencoded(query) + body_fields
