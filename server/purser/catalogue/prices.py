"""Dated prices."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    delete,
    func,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from purser.catalogue.models import Article, Price
from purser.catalogue.schemas import PriceCreate, PriceValidity
from purser.organisations.context import MemberContext, WriteContext
from purser.organisations.models import STAFF_ROLES
from purser.organisations.records import get_record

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


def remove_price(context: WriteContext, _doc_id: UUID, validity: PriceValidity) -> Article:
    context.require_role("admin")
    article = get_record(context, Article, validity.article_id)
    context.session.execute(
        delete(Price).where(
            Price.article_id == article.id,
            Price.valid_from == validity.valid_from,
            Price.valid_to.is_(None) if validity.valid_to is None else Price.valid_to.is_not(None),
        )
    )
    context.stamp(article)
    return article


def set_price(context: WriteContext, doc_id: UUID, payload: PriceCreate) -> Article:
    """Add a price. It replaces one that starts on the same day and is likewise open-ended or limited."""
    article = remove_price(context, doc_id, payload)
    context.session.add(Price(**payload.get_field_values()))
    return article


def list_price_history(context: MemberContext, article_id: UUID) -> Sequence[Price]:
    context.require_role(*STAFF_ROLES)
    article = get_record(context, Article, article_id)
    statement = select(Price).where(Price.article_id == article.id).order_by(Price.valid_from, Price.valid_to)
    return context.session.scalars(statement).all()
