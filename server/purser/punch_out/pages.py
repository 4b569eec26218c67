"""The HTML pages that the web view shows between the app and the shop."""

import secrets

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from purser.core.translation import Translator
from purser.punch_out.logins import ShopCall

templates = Environment(loader=PackageLoader("purser.punch_out"), autoescape=True)


def render_page(
    name: str, language: str, *, call: ShopCall | None = None, status_code: int = 200
) -> HTMLResponse:
    """`name` selects the texts. With `call`, the page submits that form as it loads."""
    translator = Translator(language)
    nonce = secrets.token_urlsafe()
    content = templates.get_template("page.html").render(
        language=language,
        title=translator.translate(f"punchOut.{name}.title"),
        message=translator.translate(f"punchOut.{name}.message"),
        call=call,
        nonce=nonce,
    )
    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": f"default-src 'nonce-{nonce}'",
        # The path holds a token.
        "Referrer-Policy": "strict-origin",
    }
    return HTMLResponse(content, status_code, headers)
