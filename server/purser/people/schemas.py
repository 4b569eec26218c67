from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic import Field

from purser.core.pagination import PageQuery
from purser.core.schemas import ApiModel, RequestModel

AuditAction = Literal["memberAdded", "memberChanged", "priceSet", "priceRemoved", "priceListImported"]
AuditTopic = Literal["people", "prices"]


class InvitationCreate(RequestModel):
    membership_id: UUID


class AuditQuery(PageQuery):
    topic: AuditTopic | None = None
    subject_id: UUID | None = Field(None, description="The id of a membership, an article or a supplier.")


class AuditEntryDocument(ApiModel):
    id: UUID
    action: AuditAction
    subject_id: UUID
    subject_name: str
    author_name: str = Field(description="Empty for an operator command.")
    previous_values: dict[str, Any]
    new_values: dict[str, Any]
    occurred_at: datetime
