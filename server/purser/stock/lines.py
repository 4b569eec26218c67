"""Builds the lines of the documents that move stock."""

from collections.abc import Sequence
from decimal import Decimal
from typing import TypeVar

from purser.catalogue.models import Article
from purser.organisations.context import TenantContext
from purser.organisations.records import get_records_by_id
from purser.stock.models import StockLine
from purser.stock.schemas import StockLineInput

LineT = TypeVar("LineT", bound=StockLine)

SNAPSHOT_COLUMNS = (
    "category_id",
    "name",
    "unit",
    "pack_size",
    "pack_label",
    "pieces_per_pack",
    "sold_by_weight",
)


def build_lines(context: TenantContext, model: type[LineT], inputs: Sequence[StockLineInput]) -> list[LineT]:
    """Return `model` rows with value 0. An inactive article is accepted, since its stock remains."""
    articles = get_records_by_id(context, Article, (line.article_id for line in inputs))
    return [
        model(
            position=position,
            article_id=line.article_id,
            qty=line.qty,
            value=Decimal(0),
            **{name: getattr(articles[line.article_id], name) for name in SNAPSHOT_COLUMNS},
        )
        for position, line in enumerate(inputs)
    ]
