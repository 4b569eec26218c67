"""Stores how each supplier's shop is called, and builds the call."""

from dataclasses import dataclass
from urllib.parse import parse_qsl, urlsplit
from uuid import UUID

from purser.catalogue.models import Supplier
from purser.organisations.context import MemberContext, TenantContext, WriteContext
from purser.organisations.records import find_record, get_record
from purser.punch_out.errors import ShopMissingError
from purser.punch_out.models import ShopLogin
from purser.punch_out.schemas import ShopLoginDocument, ShopLoginFields, ShopLoginUpdate

STANDARD_PARAMETERS = {"~OkCode": "ADDI", "~TARGET": "_top", "~CALLER": "CTLG", "OCI_VERSION": "4.0"}


@dataclass(frozen=True)
class ShopCall:
    """The form that the web view submits to the shop."""

    url: str
    method: str
    charset: str
    parameters: list[tuple[str, str]]


def build_login_document(login: ShopLogin | None) -> ShopLoginDocument:
    if login is None:
        return ShopLoginDocument()
    values = {name: getattr(login, name) for name in ShopLoginFields.model_fields}
    return ShopLoginDocument(**values, has_password=bool(login.password))


def find_editable_login(context: MemberContext, supplier_id: UUID) -> ShopLogin | None:
    context.require_role("admin")
    return find_record(context, ShopLogin, get_record(context, Supplier, supplier_id).id)


def update_login(context: WriteContext, supplier_id: UUID, payload: ShopLoginUpdate) -> ShopLogin:
    login = find_editable_login(context, supplier_id)
    if login is None:
        login = ShopLogin(id=supplier_id, org_id=context.org_id, password="")
        context.session.add(login)
    for name, value in payload.model_dump(by_alias=False, exclude_none=True).items():
        setattr(login, name, value)
    return login


def get_shop_url(supplier: Supplier) -> str:
    if not supplier.oci_url:
        raise ShopMissingError(name=supplier.name)
    return supplier.oci_url


def build_shop_call(context: TenantContext, supplier: Supplier, hook_url: str) -> ShopCall:
    url = get_shop_url(supplier)
    login = find_record(context, ShopLogin, supplier.id)
    fields = build_login_document(login)
    parameters = [
        # A GET form replaces the query of its action.
        *(parse_qsl(urlsplit(url).query, keep_blank_values=True) if fields.method == "GET" else []),
        *STANDARD_PARAMETERS.items(),
        *([(fields.username_parameter, fields.username)] if fields.username else []),
        *([(fields.password_parameter, login.password)] if login and login.password else []),
        *((parameter.name, parameter.value) for parameter in fields.extra_parameters),
        (fields.hook_parameter, hook_url),
    ]
    # Of names that differ only in case, the last one wins, so an admin can override a standard parameter.
    distinct_parameters = {name.lower(): (name, value) for name, value in parameters}
    return ShopCall(url, fields.method, fields.charset, list(distinct_parameters.values()))
