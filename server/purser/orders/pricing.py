"""Builds order lines at today's catalogue prices, or at the prices of a shop's basket."""

from typing import Any
from uuid import UUID

from sqlalchemy import Date, RowMapping, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from purser.catalogue.models import Article
from purser.catalogue.prices import select_price_on
from purser.core.errors import NotFoundError
from purser.orders.errors import ArticleInactiveError, ArticleSupplierMismatchError, ArticleUnpricedError
from purser.orders.lines import NewLine
from purser.orders.schemas import OrderLineInput
from purser.organisations.context import MemberContext
from purser.punch_out.errors import ShopItemExpiredError
from purser.punch_out.items import get_shop_items_by_id

SNAPSHOT_COLUMNS = (
    "category_id", "name", "sku", "unit", "pack_size", "pack_label", "pieces_per_pack", "sold_by_weight",
    "storage_class", "tax_rate",
)  # fmt: skip
SHOP_ITEM_COLUMNS = ("name", "sku", "description", "unit", "pack_size", "tax_rate", "unit_price")

SELECT_PRICED_ARTICLES = select(
    Article.id,
    Article.supplier_id,
    Article.active,
    *(Article.__table__.c[name] for name in SNAPSHOT_COLUMNS),
    select_price_on(bindparam("today", type_=Date)).label("unit_price"),
).where(Article.id == any_(bindparam("ids", type_=ARRAY(Uuid))), Article.org_id == bindparam("org_id"))

# The `NewLine` values that come from an article or a shop item, by column name.
Snapshot = dict[str, Any]


def require_orderable(article: RowMapping, supplier_id: UUID) -> None:
    if not article["active"]:
        raise ArticleInactiveError(name=article["name"], articleId=str(article["id"]))
    if article["supplier_id"] != supplier_id:
        raise ArticleSupplierMismatchError(name=article["name"], articleId=str(article["id"]))
    if article["unit_price"] is None:
        raise ArticleUnpricedError(name=article["name"], articleId=str(article["id"]))


def load_article_snapshots(
    context: MemberContext, supplier_id: UUID, ids: list[UUID]
) -> dict[UUID, Snapshot]:
    parameters = {"ids": ids, "org_id": context.org_id, "today": context.today}
    rows = context.session.connection().execute(SELECT_PRICED_ARTICLES, parameters).mappings().all()
    articles = {row["id"]: row for row in rows}
    snapshots = {}
    for article_id in ids:
        article = articles.get(article_id)
        if article is None:
            raise NotFoundError(entity="article", id=str(article_id))
        require_orderable(article, supplier_id)
        snapshots[article_id] = {name: article[name] for name in (*SNAPSHOT_COLUMNS, "unit_price")}
    return snapshots


def load_shop_snapshots(context: MemberContext, supplier_id: UUID, ids: list[UUID]) -> dict[UUID, Snapshot]:
    snapshots = {}
    for item_id, item in get_shop_items_by_id(context, ids).items():
        if item.supplier_id != supplier_id:
            raise ArticleSupplierMismatchError(name=item.name, articleId=str(item_id))
        if item.expires_at <= context.now:
            raise ShopItemExpiredError(name=item.name, shopItemId=str(item_id))
        snapshots[item_id] = {name: getattr(item, name) for name in SHOP_ITEM_COLUMNS}
    return snapshots


def price_lines(context: MemberContext, supplier_id: UUID, inputs: list[OrderLineInput]) -> list[NewLine]:
    article_ids = [line.article_id for line in inputs if line.article_id]
    shop_item_ids = [line.shop_item_id for line in inputs if line.shop_item_id]
    snapshots: dict[UUID | None, Snapshot] = {}
    snapshots.update(load_article_snapshots(context, supplier_id, article_ids).items())
    snapshots.update(load_shop_snapshots(context, supplier_id, shop_item_ids).items())
    return [
        NewLine(position=position, **vars(line), **snapshots[line.article_id or line.shop_item_id])
        for position, line in enumerate(inputs)
    ]
