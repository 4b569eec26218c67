from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from purser.organisations.models import TenantRecord

ImportStatus = Literal["uploaded", "queued", "reading", "comparing", "saving", "completed", "failed"]
ACTIVE_STATUSES: tuple[ImportStatus, ...] = ("queued", "reading", "comparing", "saving")


class PriceListImport(TenantRecord):
    """An uploaded price list and its job. It is not replicated, so its progress needs no sync lock."""

    __tablename__ = "price_list_imports"
    __table_args__ = (
        Index("ix_price_list_imports_org_id_created_at", "org_id", "created_at"),
        Index(
            "ix_price_list_imports_unfinished", "updated_at", postgresql_where=text("status <> 'completed'")
        ),
    )

    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    file_name: Mapped[str]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    author_name: Mapped[str]
    status: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # `ImportSettings`. Those of a supplier's last completed import are its remembered column mapping.
    settings: Mapped[dict[str, Any] | None]
    # `ImportCounts`, once completed.
    counts: Mapped[dict[str, Any] | None]
    # The `Problem` of a failed import.
    error: Mapped[dict[str, Any] | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
