"""Uploads and downloads. Here, because access to a file follows the visibility of any collection."""

from uuid import UUID

from fastapi import APIRouter, Response, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from purser.core.errors import NotFoundError
from purser.core.file_storage import (
    MAX_UPLOAD_REQUEST_BYTES,
    detect_content_type,
    get_storage_path,
    save_upload,
)
from purser.organisations import attachments
from purser.organisations.context import MemberContext, Principal, begin_read, begin_write
from purser.organisations.dependencies import CurrentPrincipal
from purser.organisations.models import StoredFile
from purser.organisations.records import get_record
from purser.sync.registry import COLLECTIONS
from purser.sync.rest import is_visible

DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"}

router = APIRouter(tags=["files"])


def is_uploaded(principal: Principal, file_id: UUID) -> bool:
    with begin_read(principal) as context:
        return attachments.is_uploaded(context, file_id)


def register_file(principal: Principal, file_id: UUID, content_type: str) -> None:
    with begin_write(principal) as context:
        attachments.register_file(context, file_id, content_type)


@router.put("/files/{id}", status_code=204, max_body_size=MAX_UPLOAD_REQUEST_BYTES)
async def upload_file(principal: CurrentPrincipal, id: UUID, file: UploadFile) -> None:
    """Store an image or a PDF that a change refers to as `/files/{id}`. Repeating it changes nothing."""
    if await run_in_threadpool(is_uploaded, principal, id):
        return
    content_type = await run_in_threadpool(detect_content_type, file.file)
    await save_upload(file, get_storage_path(principal.org_id, id))
    await run_in_threadpool(register_file, principal, id, content_type)


def can_download(context: MemberContext, stored: StoredFile) -> bool:
    if stored.owner_id is None:
        return stored.uploader_id == context.member.id
    collection = next(entry for entry in COLLECTIONS if entry.name == stored.owner_collection)
    return context.member.has_role(*collection.roles) and is_visible(context, collection, stored.owner_id)


@router.get("/files/{id}", response_class=Response, responses={200: {"content": {"*/*": {}}}})
def download_file(principal: CurrentPrincipal, id: UUID) -> Response:
    with begin_read(principal) as context:
        stored = get_record(context, StoredFile, id)
        if not can_download(context, stored):
            raise NotFoundError(entity="storedFile", id=str(id))
    return FileResponse(
        get_storage_path(stored.org_id, id), media_type=stored.content_type, headers=DOWNLOAD_HEADERS
    )
