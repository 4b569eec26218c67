"""Protects the piece, which is the unit in which stock, its cost and its thresholds are stored."""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from purser.catalogue.models import Article
from purser.core.database import Base, match_ids
from purser.core.errors import DomainError
from purser.organisations.context import TenantContext


class PieceSizeInUseError(DomainError):
    code = "piece_size_in_use"
    status = 409
    detail_template = "Article {name!r} has stock, so packSize must change in proportion to piecesPerPack."


def find_stocked_article_ids(context: TenantContext, article_ids: Iterable[UUID]) -> set[UUID]:
    # The stock feature imports this one, so its table is looked up by name.
    levels = Base.metadata.tables["stock_levels"].c
    statement = select(levels.article_id).where(
        match_ids(levels.article_id, article_ids), levels.quantity != 0
    )
    return set(context.session.scalars(statement))


def require_stable_piece_size(
    context: TenantContext, article: Article, *, pack_size: Decimal, pieces_per_pack: int
) -> None:
    """A case of 6 may become a case of 12. While it is in stock, one piece may not be split into 12."""
    is_redefined = (
        pieces_per_pack != article.pieces_per_pack
        and pack_size * article.pieces_per_pack != article.pack_size * pieces_per_pack
    )
    if is_redefined and find_stocked_article_ids(context, [article.id]):
        raise PieceSizeInUseError(name=article.name)
