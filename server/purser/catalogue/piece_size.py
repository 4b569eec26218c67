"""Protects the piece, which is the unit in which stock, its cost and its thresholds are stored."""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import column, select, table, union

from purser.catalogue.models import Article
from purser.core.database import match_ids
from purser.core.errors import DomainError
from purser.organisations.context import TenantContext


class PieceSizeInUseError(DomainError):
    code = "piece_size_in_use"
    status = 409
    detail_template = (
        "Article {name!r} is in stock or on order, so packSize must change in proportion to piecesPerPack."
    )


def find_stocked_article_ids(context: TenantContext, article_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of `article_ids` that are in stock, or on an open order or transfer."""
    ids = list(article_ids)
    # Declared by name: their features import this one, and a command does not load their models.
    levels = table("stock_levels", column("article_id"), column("quantity")).c
    statements = [select(levels.article_id).where(match_ids(levels.article_id, ids), levels.quantity != 0)]
    for name in ("order", "transfer"):
        documents = table(f"{name}s", column("id"), column("org_id"), column("closed_at")).c
        lines = table(f"{name}_lines", column(f"{name}_id"), column("article_id")).c
        statements.append(
            select(lines.article_id).where(
                lines[f"{name}_id"] == documents.id,
                documents.org_id == context.org_id,
                documents.closed_at.is_(None),
                match_ids(lines.article_id, ids),
            )
        )
    return set(context.session.scalars(union(*statements)))


def require_stable_piece_size(
    context: TenantContext, article: Article, *, pack_size: Decimal, pieces_per_pack: int
) -> None:
    """A case of 6 may become a case of 12. A piece in stock or on order may not be split into 12."""
    is_redefined = (
        pieces_per_pack != article.pieces_per_pack
        and pack_size * article.pieces_per_pack != article.pack_size * pieces_per_pack
    )
    if is_redefined and find_stocked_article_ids(context, [article.id]):
        raise PieceSizeInUseError(name=article.name)
