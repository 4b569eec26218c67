"""Builds order lines at today's prices."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Row, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from purser.catalogue.models import Article
from purser.catalogue.prices import select_price_on
from purser.core.errors import NotFoundError
from purser.orders.errors import ArticleInactiveError, ArticleSupplierMismatchError, ArticleUnpricedError
from purser.orders.models import OrderLine
from purser.orders.schemas import OrderLineInput
from purser.organisations.context import TenantContext

SNAPSHOT_COLUMNS = (
    "category_id", "name", "sku", "unit", "pack_size", "pack_label", "pieces_per_pack", "sold_by_weight",
    "storage_class", "tax_rate",
)  # fmt: skip

SELECT_PRICED_ARTICLES = select(
    Article.id,
    Article.supplier_id,
    Article.active,
    *(Article.__table__.c[name] for name in SNAPSHOT_COLUMNS),
    select_price_on(bindparam("today", type_=Date)).label("unit_price"),
).where(Article.id == any_(bindparam("ids", type_=ARRAY(Uuid))), Article.org_id == bindparam("org_id"))


def require_orderable(article: Row[*tuple[Any, ...]], supplier_id: UUID) -> None:
    if not article.active:
        raise ArticleInactiveError(name=article.name, articleId=str(article.id))
    if article.supplier_id != supplier_id:
        raise ArticleSupplierMismatchError(name=article.name, articleId=str(article.id))
    if article.unit_price is None:
        raise ArticleUnpricedError(name=article.name, articleId=str(article.id))


def price_lines(context: TenantContext, supplier_id: UUID, inputs: list[OrderLineInput]) -> list[OrderLine]:
    parameters = {
        "ids": [line.article_id for line in inputs],
        "org_id": context.org_id,
        "today": context.today,
    }
    articles = {
        row.id: row for row in context.session.connection().execute(SELECT_PRICED_ARTICLES, parameters)
    }
    lines = []
    for line in inputs:
        article = articles.get(line.article_id)
        if article is None:
            raise NotFoundError(entity="article", id=str(line.article_id))
        require_orderable(article, supplier_id)
        lines.append(
            OrderLine(
                **line.get_field_values(),
                **{name: getattr(article, name) for name in SNAPSHOT_COLUMNS},
                unit_price=article.unit_price,
                received_qty=Decimal(0),
                received_net=Decimal(0),
                spend=Decimal(0),
            )
        )
    return lines
