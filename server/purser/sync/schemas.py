from datetime import datetime
from typing import Annotated, Any, Literal, Union
from uuid import UUID

from pydantic import AwareDatetime, Field, SkipValidation, create_model
from pydantic.alias_generators import to_pascal, to_snake

from purser.core.errors import Problem
from purser.core.schemas import ApiModel, Name, RequestModel
from purser.organisations.replication import ChangeType
from purser.organisations.schemas import EditConflictDocument
from purser.sync.registry import CHANGE_TYPES, COLLECTIONS

SCHEMA_VERSION = 1
MAX_CHANGE_COUNT = 200


class ChangeIdentity(ApiModel):
    id: UUID


class ChangeEnvelope(RequestModel):
    id: UUID
    entity: Name
    op: Name
    doc_id: UUID
    created_at: AwareDatetime = Field(
        description="When the user acted, corrected by the server's clock offset."
    )
    payload: Any = None


def build_change_model(change_type: ChangeType) -> type[ChangeEnvelope]:
    fields: dict[str, Any] = {
        "entity": (Literal[change_type.entity], ...),
        "op": (Literal[change_type.op], ...),
        "payload": (change_type.payload_type, ...) if change_type.payload_type else (None, None),
    }
    name = f"{to_pascal(to_snake(change_type.entity))}{change_type.op.capitalize()}Change"
    return create_model(name, __base__=ChangeEnvelope, **fields)


CHANGE_MODELS = {key: build_change_model(change_type) for key, change_type in CHANGE_TYPES.items()}
PendingChange: Any = Union[tuple(CHANGE_MODELS.values())]  # noqa: UP007


class ChangeBatch(RequestModel):
    schema_version: int
    # Validated one by one, so that a malformed item does not refuse the others.
    changes: list[Annotated[PendingChange, SkipValidation]] = Field(max_length=MAX_CHANGE_COUNT)


class ChangeResult(ApiModel):
    id: UUID | None = Field(description="Null if the item has no valid id.")
    status: Literal["applied", "refused"]
    sync_version: int | None = Field(
        None, description="A sync that reaches this version includes the change."
    )
    error: Problem | None = None
    conflict: EditConflictDocument | None = None


class ChangeResults(ApiModel):
    results: list[ChangeResult]


DOCUMENT_FIELDS: dict[str, Any] = {
    to_snake(collection.name): (list[collection.document_type], Field(default_factory=list))  # type: ignore[name-defined]
    for collection in COLLECTIONS
}


class SyncDocuments(create_model("DocumentFields", __base__=ApiModel, **DOCUMENT_FIELDS)):  # type: ignore[misc]
    """The changed documents of each collection."""


class TombstoneDocument(ApiModel):
    collection: str
    doc_id: UUID


class SyncPage(ApiModel):
    cursor: str = Field(description="The `since` of the next request.")
    has_more: bool = Field(description="False once the client is current, up to `syncVersion`.")
    reset: bool = Field(description="True if the client must empty its replica before applying this page.")
    sync_version: int
    server_time: datetime
    article_count: int | None = Field(description="With `reset`: how many articles will follow.")
    tombstones: list[TombstoneDocument] = Field(description="To be applied before `documents`.")
    documents: SyncDocuments
