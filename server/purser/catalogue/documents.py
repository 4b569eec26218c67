"""Reads article documents as plain rows, because a catalogue has tens of thousands."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Date, Text, Uuid, any_, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from purser.catalogue.models import Article, Barcode, Price
from purser.catalogue.prices import build_unexpired_filter
from purser.catalogue.schemas import ArticleDocument
from purser.organisations.context import MemberContext

IS_REQUESTED = Article.id == any_(bindparam("ids", type_=ARRAY(Uuid)))

# Ids and decimals are read as text, which saves building objects only to serialise them again.
SELECT_ARTICLES = (
    select(
        cast(Article.id, Text).label("id"),
        cast(Article.org_id, Text).label("orgId"),
        cast(Article.supplier_id, Text).label("supplierId"),
        cast(Article.category_id, Text).label("categoryId"),
        Article.name,
        Article.sku,
        Article.unit,
        cast(Article.pack_size, Text).label("packSize"),
        Article.pack_label.label("packLabel"),
        Article.pieces_per_pack.label("piecesPerPack"),
        Article.sold_by_weight.label("soldByWeight"),
        cast(Article.tax_rate, Text).label("taxRate"),
        Article.storage_class.label("storageClass"),
        Article.image_url.label("imageUrl"),
        Article.active,
        cast(Article.revision, Text).label("revision"),
        Article.updated_at.label("updatedAt"),
    )
    .where(IS_REQUESTED)
    .order_by(Article.id)
)
SELECT_PRICES = (
    select(
        cast(Price.article_id, Text),
        cast(Price.unit_price, Text),
        func.to_char(Price.valid_from, "YYYY-MM-DD"),
        func.to_char(Price.valid_to, "YYYY-MM-DD"),
    )
    .join(Article)
    .where(IS_REQUESTED, build_unexpired_filter(bindparam("today", type_=Date)))
    .order_by(Price.valid_from, Price.valid_to)
)
SELECT_BARCODES = (
    select(cast(Barcode.article_id, Text), Barcode.code, Barcode.piece_count)
    .where(Barcode.article_id == any_(bindparam("ids", type_=ARRAY(Uuid))))
    .order_by(Barcode.piece_count, Barcode.code)
)


def query_article_documents(context: MemberContext, ids: Sequence[UUID]) -> list[ArticleDocument]:
    connection = context.session.connection()
    parameters = {"ids": list(ids), "today": context.today}

    result = connection.execute(SELECT_ARTICLES, parameters)
    field_names = list(result.keys())
    documents: dict[str, Any] = {
        row[0]: dict(zip(field_names, row, strict=True), prices=[], barcodes=[], barcodePieceCounts={})
        for row in result.all()
    }
    for article_id, unit_price, valid_from, valid_to in connection.execute(SELECT_PRICES, parameters).all():
        price = {"unitPrice": unit_price, "validFrom": valid_from, "validTo": valid_to}
        documents[article_id]["prices"].append(price)
    for article_id, code, piece_count in connection.execute(SELECT_BARCODES, parameters).all():
        documents[article_id]["barcodes"].append(code)
        if piece_count > 1:
            documents[article_id]["barcodePieceCounts"][code] = piece_count
    return list(documents.values())
