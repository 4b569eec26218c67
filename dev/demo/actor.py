"""Makes changes as one member, through the same change types as the app."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

import time_machine

from purser.organisations.context import Principal, begin_read, begin_write
from purser.organisations.replication import Operation
from purser.sync.registry import CHANGE_TYPES, COLLECTIONS


@dataclass(frozen=True)
class Actor:
    principal: Principal

    def apply(
        self, entity: str, op: Operation = "create", doc_id: UUID | None = None, /, **fields: Any
    ) -> Any:
        """Apply one change, whose payload has the snake_case `fields`. Return the changed row."""
        change_type = CHANGE_TYPES[entity, op]
        payload = change_type.payload_type.model_validate(fields) if change_type.payload_type else None
        with begin_write(self.principal) as context:
            return change_type.run(context, doc_id or uuid4(), payload)

    def apply_at(self, moment: datetime, *change: Any, **fields: Any) -> Any:
        with time_machine.travel(moment):
            return self.apply(*change, **fields)

    def list_rows(self, collection_name: str) -> list[Any]:
        model = next(collection.model for collection in COLLECTIONS if collection.name == collection_name)
        with begin_read(self.principal) as context:
            return context.session.query(model).filter_by(org_id=context.org_id).all()
