from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from purser.core.database import Base


class StoredChangeResult(Base):
    """Committed with the change's effects, and returned again when the change is replayed."""

    __tablename__ = "change_results"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    result: Mapped[dict[str, Any]]
    recorded_at: Mapped[datetime]
