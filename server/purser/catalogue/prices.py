"""Dated prices."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    delete,
    func,
    insert,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from purser.catalogue.models import Article, Price
from purser.catalogue.schemas import PriceCreate, PriceValidity
from purser.organisations.context import MemberContext, WriteContext
from purser.organisations.master_data import EditVersion, resolve_conflict
from purser.organisations.models import STAFF_ROLES
from purser.organisations.records import get_record
from purser.people.audit import add_audit_entry

DayExpression = date | BindParameter[date] | SQLColumnExpression[date]


def select_price_on(day: DayExpression) -> ScalarSelect[Decimal]:
    """A subquery for the price of the enclosing query's `Article` on `day`; NULL if it has none."""
    price = aliased(Price)
    return (
        select(price.unit_price)
        .where(
            price.article_id == Article.id,
            price.valid_from <= day,
            or_(price.valid_to.is_(None), price.valid_to >= day),
        )
        .order_by(price.valid_from.desc(), price.valid_to.asc().nulls_last())
        .limit(1)
        .correlate_except(price)
        .scalar_subquery()
    )


def build_unexpired_filter(today: DayExpression) -> ColumnElement[bool]:
    """Match the `Price` rows that have not ended and that no later open-ended price has replaced."""
    successor = aliased(Price)
    latest_open_start = (
        select(func.max(successor.valid_from))
        .where(
            successor.article_id == Article.id, successor.valid_to.is_(None), successor.valid_from <= today
        )
        .correlate_except(successor)
        .scalar_subquery()
    )
    is_running = or_(Price.valid_to.is_(None), Price.valid_to >= today)
    return is_running & (Price.valid_from >= func.coalesce(latest_open_start, date.min))


def add_price(
    context: WriteContext, article: Article, unit_price: Decimal, *, valid_from: date, valid_to: date | None
) -> None:
    context.session.execute(
        insert(Price).values(
            article_id=article.id,
            unit_price=unit_price,
            valid_from=valid_from,
            valid_to=valid_to,
            updated_at=context.occurred_at,
            updated_by_name=context.member.display_name,
        )
    )


def build_key_filter(validity: PriceValidity) -> ColumnElement[bool]:
    """Match the price that starts on the same day as `validity` and is likewise open-ended or limited."""
    has_same_kind = Price.valid_to.is_(None) if validity.valid_to is None else Price.valid_to.is_not(None)
    return (
        (Price.article_id == validity.article_id) & (Price.valid_from == validity.valid_from) & has_same_kind
    )


def build_price_values(unit_price: Decimal | None, valid_from: date, valid_to: date | None) -> dict[str, Any]:
    return {"unit_price": unit_price, "valid_from": valid_from, "valid_to": valid_to}


def is_superseded(context: WriteContext, edit: PriceValidity, unit_price: Decimal | None) -> bool:
    """Whether a later concurrent edit of the same price wins. Stores the conflict, whichever edit wins."""
    if edit.base_price is None:
        return False
    columns = (Price.unit_price, Price.valid_to, Price.updated_by_name, Price.updated_at)
    row = context.session.execute(select(*columns).where(build_key_filter(edit))).one_or_none()
    expected_prices = [(edit.base_price.unit_price, edit.base_price.valid_to), (unit_price, edit.valid_to)]
    if row is None or (row.unit_price, row.valid_to) in expected_prices:
        return False
    stored_values = build_price_values(row.unit_price, edit.valid_from, row.valid_to)
    stored = EditVersion(stored_values, row.updated_by_name, row.updated_at)
    incoming_values = build_price_values(unit_price, edit.valid_from, edit.valid_to)
    return not resolve_conflict(context, "price", edit.article_id, stored, incoming_values)


def replace_price(context: WriteContext, edit: PriceValidity, unit_price: Decimal | None) -> Article:
    """Replace the price that `build_key_filter(edit)` matches. A `unit_price` of None removes it."""
    context.require_role("admin")
    article = get_record(context, Article, edit.article_id)
    if is_superseded(context, edit, unit_price):
        return article

    previous_price = context.session.scalar(
        select(select_price_on(edit.valid_from)).where(Article.id == article.id)
    )
    removed_price = context.session.connection().scalar(
        delete(Price).where(build_key_filter(edit)).returning(Price.unit_price)
    )
    if unit_price is not None:
        add_price(context, article, unit_price, valid_from=edit.valid_from, valid_to=edit.valid_to)
    elif removed_price is None:
        return article
    add_audit_entry(
        context,
        "priceRemoved" if unit_price is None else "priceSet",
        author=context.member,
        subject_id=article.id,
        subject_name=article.name,
        previous_values={"unit_price": previous_price if removed_price is None else removed_price},
        new_values=build_price_values(unit_price, edit.valid_from, edit.valid_to),
    )
    context.stamp(article)
    return article


def set_price(context: WriteContext, _doc_id: UUID, payload: PriceCreate) -> Article:
    return replace_price(context, payload, payload.unit_price)


def remove_price(context: WriteContext, _doc_id: UUID, validity: PriceValidity) -> Article:
    return replace_price(context, validity, None)


def list_price_history(context: MemberContext, article_id: UUID) -> Sequence[Price]:
    context.require_role(*STAFF_ROLES)
    article = get_record(context, Article, article_id)
    statement = select(Price).where(Price.article_id == article.id).order_by(Price.valid_from, Price.valid_to)
    return context.session.scalars(statement).all()
