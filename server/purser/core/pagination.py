"""Keyset pagination. A cursor is the URL-safe encoding of the last row's sort key."""

import base64
from typing import Annotated, Generic, TypeVar

from pydantic import Field, StringConstraints, TypeAdapter

from purser.core.errors import InvalidRequestError
from purser.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

Cursor = Annotated[str, StringConstraints(max_length=1000)]


class PageQuery(ApiModel):
    cursor: Cursor | None = None
    limit: int = Field(50, ge=1, le=1000)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(key_type: TypeAdapter[KeyT], key: KeyT) -> str:
    return base64.urlsafe_b64encode(key_type.dump_json(key)).decode()


def decode_cursor(key_type: TypeAdapter[KeyT], cursor: str) -> KeyT:
    try:
        return key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError(reason="cursor: not a cursor that this route returned") from error
