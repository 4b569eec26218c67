from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query, UploadFile

from purser.core.file_storage import MAX_UPLOAD_BYTES, MAX_UPLOAD_REQUEST_BYTES
from purser.organisations.context import begin_read, begin_write
from purser.organisations.dependencies import CurrentPrincipal
from purser.price_lists import service
from purser.price_lists.parser import read_layouts
from purser.price_lists.plan import plan_import
from purser.price_lists.preview import describe_layout, describe_plan
from purser.price_lists.schemas import (
    ImportDocument,
    ImportPreview,
    ImportSettings,
    PriceListUpload,
    UploadQuery,
)
from purser.price_lists.tasks import parse_file

router = APIRouter(prefix="/price-list-imports", tags=["price lists"])


@router.post("", status_code=201, max_body_size=MAX_UPLOAD_REQUEST_BYTES)
def upload_price_list(
    principal: CurrentPrincipal, query: Annotated[UploadQuery, Query()], file: UploadFile
) -> PriceListUpload:
    """Store a CSV or XLSX file, and suggest its column mapping. Nothing is imported yet."""
    with begin_read(principal) as context:
        remembered_headers = service.get_remembered_headers(context, query.supplier_id)
    content = file.file.read(MAX_UPLOAD_BYTES + 1)
    sheets = [describe_layout(layout, remembered_headers) for layout in read_layouts(content)]
    import_id = uuid4()
    # The row comes first, because the sweep finds a file only through its row.
    with begin_write(principal) as context:
        service.register_upload(context, import_id, query)
    path = service.get_file_path(principal.org_id, import_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    return PriceListUpload(
        id=import_id, supplier_id=query.supplier_id, file_name=query.file_name, sheets=sheets
    )


@router.get("")
def list_price_list_imports(principal: CurrentPrincipal) -> list[ImportDocument]:
    """The most recent imports that were started, newest first."""
    with begin_read(principal) as context:
        return [ImportDocument.model_validate(record) for record in service.list_recent_imports(context)]


@router.get("/{id}")
def get_price_list_import(principal: CurrentPrincipal, id: UUID) -> ImportDocument:
    with begin_read(principal) as context:
        return ImportDocument.model_validate(service.get_import(context, id))


@router.post("/{id}/preview")
def preview_price_list_import(
    principal: CurrentPrincipal, id: UUID, settings: ImportSettings
) -> ImportPreview:
    """What an import with these settings would change. Writes nothing."""
    with begin_read(principal) as context:
        record = service.get_unfinished_import(context, id)
    rows = parse_file(service.get_file_path(record.org_id, record.id).read_bytes(), settings)
    with begin_read(principal) as context:
        plan = plan_import(
            context,
            record.supplier_id,
            rows,
            settings.valid_from,
            deactivate_missing=settings.deactivate_missing,
        )
        return describe_plan(context, plan)


@router.post("/{id}/start", status_code=202)
def start_price_list_import(
    principal: CurrentPrincipal, id: UUID, settings: ImportSettings
) -> ImportDocument:
    """Queue the import, which applies all of its changes or none. Poll the import for its progress."""
    with begin_write(principal) as context:
        return ImportDocument.model_validate(service.start_import(context, id, settings))
