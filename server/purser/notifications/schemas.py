from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from purser.core.schemas import ApiModel, RequestModel

MAX_READ_MARK_COUNT = 5000


class NotificationDocument(ApiModel):
    id: UUID
    kind: str
    entity: str
    doc_id: UUID
    params: dict[str, Any]
    created_at: datetime
    read_at: datetime | None


class NotificationReadCreate(RequestModel):
    notification_ids: list[UUID] = Field(max_length=MAX_READ_MARK_COUNT)
