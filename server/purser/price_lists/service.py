"""Registers uploaded price lists and queues their imports."""

from collections.abc import Sequence
from functools import partial
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from purser.catalogue.models import Supplier
from purser.core.database import run_after_commit
from purser.core.file_storage import get_storage_path
from purser.core.jobs import enqueue_task
from purser.organisations.context import MemberContext, WriteContext
from purser.organisations.records import get_active_record, get_record
from purser.price_lists.columns import ChosenHeaders
from purser.price_lists.errors import ImportAlreadyStartedError
from purser.price_lists.models import PriceListImport
from purser.price_lists.schemas import ImportSettings, UploadQuery

IMPORT_TASK_NAME = "purser.import_price_list"
RECENT_IMPORT_COUNT = 10


def get_file_path(org_id: UUID, import_id: UUID) -> Path:
    # The suffix separates these files from attachments, whose ids the client chooses.
    return get_storage_path(org_id, import_id).with_suffix(".price-list")


def get_import(context: MemberContext, import_id: UUID) -> PriceListImport:
    context.require_role("admin")
    return get_record(context, PriceListImport, import_id)


def get_unfinished_import(context: MemberContext, import_id: UUID) -> PriceListImport:
    """Return an import that still has its file."""
    record = get_import(context, import_id)
    if record.status == "completed":
        raise ImportAlreadyStartedError(status=record.status)
    return record


def list_recent_imports(context: MemberContext) -> Sequence[PriceListImport]:
    context.require_role("admin")
    return context.session.scalars(
        select(PriceListImport)
        .where(PriceListImport.org_id == context.org_id, PriceListImport.status != "uploaded")
        .order_by(PriceListImport.created_at.desc())
        .limit(RECENT_IMPORT_COUNT)
    ).all()


def get_remembered_headers(context: MemberContext, supplier_id: UUID) -> ChosenHeaders:
    context.require_role("admin")
    supplier = get_active_record(context, Supplier, supplier_id)
    settings = context.session.scalar(
        select(PriceListImport.settings)
        .where(
            PriceListImport.org_id == context.org_id,
            PriceListImport.supplier_id == supplier.id,
            PriceListImport.status == "completed",
        )
        .order_by(PriceListImport.updated_at.desc())
        .limit(1)
    )
    return ImportSettings.model_validate(settings or {}).columns


def register_upload(context: WriteContext, import_id: UUID, query: UploadQuery) -> None:
    context.require_role("admin")
    context.session.add(
        PriceListImport(
            id=import_id,
            org_id=context.org_id,
            supplier_id=get_active_record(context, Supplier, query.supplier_id).id,
            file_name=query.file_name,
            author_id=context.member.id,
            author_name=context.member.display_name,
            status="uploaded",
            created_at=context.now,
            updated_at=context.now,
        )
    )


def start_import(context: WriteContext, import_id: UUID, settings: ImportSettings) -> PriceListImport:
    """Queue an uploaded or a failed import. Repeating the request changes nothing."""
    record = get_import(context, import_id)
    stored_settings = settings.model_dump(mode="json")
    if record.status not in ("uploaded", "failed"):
        if record.settings != stored_settings:
            raise ImportAlreadyStartedError(status=record.status)
        return record
    record.settings = stored_settings
    record.author_id = context.member.id
    record.author_name = context.member.display_name
    record.status = "queued"
    record.attempt_count = 0
    record.error = None
    record.updated_at = context.now
    run_after_commit(context.session, partial(enqueue_task, IMPORT_TASK_NAME, str(record.id)))
    return record
