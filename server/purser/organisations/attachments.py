"""Uploaded files. A file is visible to its uploader and, once attached, to whoever sees its document."""

from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints
from pydantic.alias_generators import to_camel

from purser.core.errors import AlreadyExistsError, NotFoundError
from purser.core.file_storage import UnsupportedFileTypeError, get_storage_path
from purser.organisations.context import MemberContext, TenantContext, WriteContext
from purser.organisations.models import ReplicatedRecord, StoredFile
from purser.organisations.records import get_record

FILE_URL_PREFIX = "/files/"

FileUrl = Annotated[str, StringConstraints(pattern=r"^/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]


def parse_file_id(url: str) -> UUID:
    return UUID(url.removeprefix(FILE_URL_PREFIX))


def is_uploaded(context: MemberContext, file_id: UUID) -> bool:
    """Whether the member already uploaded `file_id`. Raises if someone else did."""
    stored = context.session.get(StoredFile, file_id)
    if stored is not None and stored.uploader_id != context.member.id:
        raise AlreadyExistsError(entity="storedFile", id=str(file_id))
    return stored is not None


def register_file(context: WriteContext, file_id: UUID, content_type: str) -> None:
    if not is_uploaded(context, file_id):
        context.session.add(
            StoredFile(
                id=file_id,
                org_id=context.org_id,
                uploader_id=context.member.id,
                content_type=content_type,
                created_at=context.now,
            )
        )


def attach_file(
    context: WriteContext, url: str, owner: ReplicatedRecord, content_types: Sequence[str]
) -> StoredFile:
    """Attach the member's upload at `url` to the document `owner`, which must have its id."""
    stored = get_record(context, StoredFile, parse_file_id(url))
    is_own_upload = stored.owner_id is None and stored.uploader_id == context.member.id
    if not is_own_upload and stored.owner_id != owner.id:
        raise NotFoundError(entity="storedFile", id=str(stored.id))
    if stored.content_type not in content_types:
        raise UnsupportedFileTypeError(contentTypes=list(content_types))
    stored.owner_collection = to_camel(owner.__tablename__)
    stored.owner_id = owner.id
    return stored


def read_file(context: TenantContext, url: str) -> bytes:
    return get_storage_path(context.org_id, parse_file_id(url)).read_bytes()
