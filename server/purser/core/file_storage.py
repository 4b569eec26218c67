"""Stores uploaded files in FILE_STORAGE_DIRECTORY, which all API and worker processes share."""

import warnings
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from PIL import Image

from purser.core.errors import DomainError
from purser.core.settings import get_settings

MAX_UPLOAD_MEGABYTES = 25
MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024
# Leaves room for the multipart envelope around the file.
MAX_UPLOAD_REQUEST_BYTES = MAX_UPLOAD_BYTES + 64 * 1024
CHUNK_BYTES = 1024 * 1024

IMAGE_TYPES = ("image/jpeg", "image/png", "image/webp")
PDF_TYPE = "application/pdf"

# Pillow only warns about an image that would fill the memory when decoded.
warnings.simplefilter("error", Image.DecompressionBombWarning)


class FileTooLargeError(DomainError):
    code = "file_too_large"
    status = 413
    detail_template = "A file may have at most {maxMegabytes} MB."


class UnsupportedFileTypeError(DomainError):
    code = "unsupported_file_type"
    status = 415
    detail_template = "The file's content is not one of {contentTypes}."


def get_storage_path(org_id: UUID, file_id: UUID) -> Path:
    return get_settings().file_storage_directory / str(org_id) / str(file_id)


def detect_content_type(stream: BinaryIO) -> str:
    """Identify an image or a PDF by its content, whatever type the client declared."""
    if stream.read(5) == b"%PDF-":
        return PDF_TYPE
    try:
        with Image.open(stream, formats=["JPEG", "PNG", "WEBP"]) as image:
            image.verify()
            # Some cameras write MPO, which is a JPEG with further frames appended.
            return "image/jpeg" if image.format == "MPO" else Image.MIME[image.format or ""]
    except (
        OSError,
        SyntaxError,
        ValueError,
        Image.DecompressionBombError,
        Image.DecompressionBombWarning,
    ) as error:
        raise UnsupportedFileTypeError(contentTypes=[*IMAGE_TYPES, PDF_TYPE]) from error


async def save_upload(upload: UploadFile, path: Path) -> None:
    """Write `upload` to `path`, which exists only once it is complete."""
    if (upload.size or 0) > MAX_UPLOAD_BYTES:
        raise FileTooLargeError(maxMegabytes=MAX_UPLOAD_MEGABYTES)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    partial_path = path.with_suffix(f".{uuid4().hex}.partial")
    await upload.seek(0)
    async with aiofiles.open(partial_path, "wb") as output:
        while chunk := await upload.read(CHUNK_BYTES):
            await output.write(chunk)
    await aiofiles.os.replace(partial_path, path)
