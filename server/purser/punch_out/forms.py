"""Decodes the form that a shop submits.

Starlette's form parser assumes UTF-8 and stops at 1,000 fields, which is about 40 basket lines.
"""

import re
from contextlib import suppress
from email.message import EmailMessage
from email.parser import BytesParser
from email.policy import HTTP
from email.utils import collapse_rfc2231_value
from urllib.parse import parse_qsl

FormFields = list[tuple[str, str]]
EncodedFields = list[tuple[str, bytes]]

# HTML defines the first, and OCI the second.
CHARSET_FIELD_NAMES = ("_charset_", "http_content_charset")
SUPPORTED_CHARSET_PATTERN = re.compile(r"utf-8|iso-8859-([1-9]|1[3-6])|windows-125[0-8]")
# Browsers encode a Latin-1 form as Windows-1252.
LATIN_1_CODEC = "cp1252"


def parse_urlencoded(content: bytes) -> EncodedFields:
    # Latin-1 maps each byte to one character, so encoding a value again restores its bytes.
    fields = parse_qsl(content.decode("latin-1"), encoding="latin-1")
    return [(name, value.encode("latin-1")) for name, value in fields]


def parse_multipart(message: EmailMessage) -> EncodedFields:
    fields = []
    for part in message.iter_parts():
        name = part.get_param("name", "", header="content-disposition")
        value = part.get_payload(decode=True)
        if isinstance(value, bytes):
            fields.append((collapse_rfc2231_value(name), value))
    return fields


def choose_codec(message: EmailMessage, fields: EncodedFields, default_charset: str) -> str:
    """The first supported charset of the `Content-Type` header, the charset fields and `default_charset`."""
    charsets = [
        message.get_content_charset(""),
        *(value.decode("latin-1") for name, value in fields if name.lower() in CHARSET_FIELD_NAMES),
        default_charset,
    ]
    charset = next(filter(SUPPORTED_CHARSET_PATTERN.fullmatch, map(str.lower, charsets)))
    return LATIN_1_CODEC if charset == "iso-8859-1" else charset


def decode_fields(fields: EncodedFields, codec: str) -> FormFields:
    """If any value is invalid in `codec`, the whole form is decoded as Latin-1."""
    with suppress(UnicodeDecodeError):
        return [(name, value.decode(codec)) for name, value in fields]
    return [(name, value.decode(LATIN_1_CODEC, errors="replace")) for name, value in fields]


def parse_form(*, query: bytes, body: bytes, content_type: str, default_charset: str) -> FormFields:
    is_multipart = content_type.lower().startswith("multipart/form-data")
    header = f"Content-Type: {content_type}\r\n\r\n".encode("latin-1")
    message = BytesParser(policy=HTTP).parsebytes(header + body if is_multipart else header)
    fields = parse_urlencoded(query) + (parse_multipart(message) if is_multipart else parse_urlencoded(body))
    return decode_fields(fields, choose_codec(message, fields, default_charset))
