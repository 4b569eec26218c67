from typing import Annotated, get_args
from uuid import UUID

from babel import negotiate_locale
from fastapi import APIRouter, Depends, Header, Request
from fastapi.responses import HTMLResponse

from purser.core.database import begin_snapshot
from purser.core.errors import DomainError
from purser.core.schemas import Language
from purser.organisations.context import begin_read, begin_system_write, begin_write
from purser.organisations.dependencies import CurrentPrincipal
from purser.organisations.models import Organisation
from purser.punch_out import logins, service
from purser.punch_out.forms import parse_form
from purser.punch_out.models import ShopLogin
from purser.punch_out.oci import parse_basket
from purser.punch_out.pages import render_page
from purser.punch_out.schemas import (
    ShopLoginDocument,
    ShopLoginUpdate,
    ShopSessionCreate,
    ShopSessionDocument,
)

router = APIRouter(tags=["punch-out"])


async def read_body(request: Request) -> bytes:
    return await request.body()


async def get_browser_language(accept_language: Annotated[str, Header()] = "") -> str:
    preferred_languages = [tag.strip()[:2] for tag in accept_language.split(",")]
    return negotiate_locale(preferred_languages, get_args(Language), aliases={}) or "en"


BrowserLanguage = Annotated[str, Depends(get_browser_language)]


@router.get("/suppliers/{id}/shop-login")
def get_shop_login(principal: CurrentPrincipal, id: UUID) -> ShopLoginDocument:
    """For admins. The password is write-only."""
    with begin_read(principal) as context:
        return logins.build_login_document(logins.find_editable_login(context, id))


@router.put("/suppliers/{id}/shop-login")
def update_shop_login(principal: CurrentPrincipal, id: UUID, body: ShopLoginUpdate) -> ShopLoginDocument:
    with begin_write(principal) as context:
        return logins.build_login_document(logins.update_login(context, id, body))


@router.post("/shop-sessions", status_code=201)
def create_shop_session(principal: CurrentPrincipal, body: ShopSessionCreate) -> ShopSessionDocument:
    with begin_write(principal) as context:
        return service.start_session(context, body)


@router.get("/punch-out/launch/{token}", response_class=HTMLResponse)
def launch_shop(token: str, browser_language: BrowserLanguage) -> HTMLResponse:
    """A page that submits the OCI call, including the credentials and the hook's URL, to the shop."""
    try:
        with begin_snapshot() as session:
            _shop_session, member = service.get_shop_session(session, "launch", token)
        with begin_system_write(member.org_id) as context:
            call = service.launch_session(context, token)
    except DomainError as error:
        return render_page("expired", browser_language, status_code=error.status)
    return render_page("launch", member.user.language, call=call)


@router.get("/punch-out/hook/{token}", name="receive_basket_query", response_class=HTMLResponse)
@router.post("/punch-out/hook/{token}", name="receive_basket_form", response_class=HTMLResponse)
def receive_basket(
    token: str,
    request: Request,
    body: Annotated[bytes, Depends(read_body)],
    browser_language: BrowserLanguage,
) -> HTMLResponse:
    """The OCI `HOOK_URL`. It stores the `NEW_ITEM-…` fields as a shop basket, once."""
    try:
        with begin_snapshot() as session:
            shop_session, member = service.get_shop_session(session, "hook", token)
            currency = session.get_one(Organisation, member.org_id).currency
            login = logins.build_login_document(session.get(ShopLogin, shop_session.supplier_id))
        fields = parse_form(
            query=request.scope["query_string"],
            body=body,
            content_type=request.headers.get("content-type", ""),
            default_charset=login.charset,
        )
        basket = parse_basket(fields, currency)
        with begin_system_write(member.org_id) as context:
            service.store_basket(context, token, basket)
    except DomainError as error:
        return render_page("expired", browser_language, status_code=error.status)
    return render_page("received", member.user.language)
