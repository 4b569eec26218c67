"""Runs a visit to a shop. Only the phone's web view talks to the shop; the server never calls it.

The web view sends no bearer token, so each of its two requests carries a single-use token in the path.
"""

import hashlib
import secrets
from dataclasses import asdict
from datetime import timedelta
from decimal import Decimal
from typing import Literal
from uuid import uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from purser.catalogue.models import Supplier
from purser.core.clock import get_current_time
from purser.core.settings import get_settings
from purser.core.translation import Translator
from purser.organisations.context import TenantContext, WriteContext
from purser.organisations.models import Membership
from purser.organisations.records import get_active_record
from purser.punch_out.errors import ShopSessionExpiredError
from purser.punch_out.logins import ShopCall, build_shop_call, get_shop_url
from purser.punch_out.models import ShopBasket, ShopItem, ShopSession
from purser.punch_out.oci import Basket, BasketLine
from purser.punch_out.schemas import ShopSessionCreate, ShopSessionDocument
from purser.punch_out.units import get_unit_name

Stage = Literal["launch", "hook"]

TOKEN_BYTE_COUNT = 24
TOKEN_LIFETIMES: dict[Stage, timedelta] = {"launch": timedelta(minutes=2), "hook": timedelta(hours=4)}
BASKET_LIFETIME = timedelta(days=14)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def issue_stage_url(context: TenantContext, shop_session: ShopSession, stage: Stage) -> str:
    """Move `shop_session` to `stage`, which revokes its previous token."""
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    shop_session.stage = stage
    shop_session.token_hash = hash_token(token)
    shop_session.expires_at = context.now + TOKEN_LIFETIMES[stage]
    return f"{str(get_settings().public_url).rstrip('/')}/punch-out/{stage}/{token}"


def get_shop_session(session: Session, stage: Stage, token: str) -> tuple[ShopSession, Membership]:
    row = session.execute(
        select(ShopSession, Membership)
        .join(Membership, Membership.id == ShopSession.membership_id)
        .where(
            ShopSession.token_hash == hash_token(token),
            ShopSession.stage == stage,
            ShopSession.expires_at > get_current_time(),
            Membership.active,
        )
    ).one_or_none()
    if row is None:
        raise ShopSessionExpiredError
    shop_session, member = row
    return shop_session, member


def start_session(context: WriteContext, payload: ShopSessionCreate) -> ShopSessionDocument:
    """An admin may visit a shop too, to test its login."""
    context.require_role("requester", "admin")
    supplier = get_active_record(context, Supplier, payload.supplier_id)
    get_shop_url(supplier)
    context.session.execute(
        delete(ShopSession).where(ShopSession.org_id == context.org_id, ShopSession.expires_at <= context.now)
    )
    shop_session = ShopSession(
        id=uuid4(), org_id=context.org_id, membership_id=context.member.id, supplier_id=supplier.id
    )
    launch_url = issue_stage_url(context, shop_session, "launch")
    context.session.add(shop_session)
    return ShopSessionDocument(basket_id=shop_session.id, launch_url=launch_url)


def launch_session(context: TenantContext, token: str) -> ShopCall:
    shop_session, _member = get_shop_session(context.session, "launch", token)
    supplier = get_active_record(context, Supplier, shop_session.supplier_id)
    return build_shop_call(context, supplier, issue_stage_url(context, shop_session, "hook"))


def build_item(line: BasketLine, translator: Translator, default_tax_rate: Decimal) -> ShopItem:
    values = asdict(line)
    values["unit"] = get_unit_name(values.pop("unit_code"), translator)
    values["tax_rate"] = default_tax_rate if line.tax_rate is None else line.tax_rate
    return ShopItem(**values)


def store_basket(context: TenantContext, token: str, basket: Basket) -> None:
    shop_session, member = get_shop_session(context.session, "hook", token)
    translator = Translator(context.organisation.default_language)
    context.session.delete(shop_session)
    context.stamp(
        ShopBasket(
            id=shop_session.id,
            membership_id=member.id,
            supplier_id=shop_session.supplier_id,
            returned_at=context.now,
            expires_at=context.now + BASKET_LIFETIME,
            items=[
                build_item(line, translator, context.organisation.default_tax_rate) for line in basket.lines
            ],
            rejected_lines=[line.model_dump(mode="json") for line in basket.rejected_lines],
            excess_line_count=basket.excess_line_count,
        )
    )
