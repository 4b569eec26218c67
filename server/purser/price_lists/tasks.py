"""Runs an import: parses, compares in a snapshot, then applies in one transaction."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from purser.core.clock import get_current_time
from purser.core.database import begin_transaction
from purser.core.errors import DomainError
from purser.core.jobs import enqueue_task
from purser.organisations.context import TenantContext, begin_system_read, lock_organisation
from purser.price_lists import staging
from purser.price_lists.errors import CatalogueChangedError, ImportInterruptedError
from purser.price_lists.models import ACTIVE_STATUSES, ImportStatus, PriceListImport
from purser.price_lists.parser import PriceListRow, parse_price_list
from purser.price_lists.plan import ImportPlan, plan_import
from purser.price_lists.preview import count_plan
from purser.price_lists.schemas import ImportSettings
from purser.price_lists.service import IMPORT_TASK_NAME, get_file_path

MAX_PLAN_ATTEMPT_COUNT = 5
MAX_JOB_ATTEMPT_COUNT = 3
# A job that has kept one status for this long has lost its worker.
JOB_LEASE = timedelta(minutes=3)
UNUSED_UPLOAD_LIFETIME = timedelta(days=1)


def parse_file(content: bytes, settings: ImportSettings) -> list[PriceListRow]:
    return parse_price_list(content, settings.columns, settings.decimal_separator, settings.sheet_name)


@contextmanager
def begin_import(
    org_id: UUID,
    supplier_id: UUID,
    rows: list[PriceListRow],
    settings: ImportSettings,
    *,
    author_id: UUID | None = None,
    report_status: Callable[[ImportStatus], None] = lambda _status: None,
) -> Iterator[tuple[TenantContext, ImportPlan]]:
    """Apply `rows`, and yield their transaction before it commits."""
    for _ in range(MAX_PLAN_ATTEMPT_COUNT):
        report_status("comparing")
        with begin_system_read(org_id) as context:
            plan = plan_import(
                context,
                supplier_id,
                rows,
                settings.valid_from,
                deactivate_missing=settings.deactivate_missing,
            )
        report_status("saving")
        with begin_transaction() as session:
            staging.stage_plan(session, plan)
            context = lock_organisation(session, org_id)
            if staging.is_plan_current(context, plan):
                staging.apply_staged_plan(context, plan, author_id)
                yield context, plan
                return
    raise CatalogueChangedError(attemptCount=MAX_PLAN_ATTEMPT_COUNT)


def build_due_filter() -> ColumnElement[bool]:
    has_expired = PriceListImport.updated_at < get_current_time() - JOB_LEASE
    return (PriceListImport.status == "queued") | (PriceListImport.status.in_(ACTIVE_STATUSES) & has_expired)


def claim_job(import_id: UUID) -> PriceListImport | None:
    """Return the import unless it is finished or another worker is running it."""
    with begin_transaction() as session:
        return session.scalar(
            update(PriceListImport)
            .where(PriceListImport.id == import_id, build_due_filter())
            .values(
                status="reading",
                attempt_count=PriceListImport.attempt_count + 1,
                updated_at=get_current_time(),
            )
            .returning(PriceListImport)
        )


def update_job(session: Session, import_id: UUID, status: ImportStatus, **values: Any) -> None:
    session.execute(
        update(PriceListImport)
        .where(PriceListImport.id == import_id, PriceListImport.status != "completed")
        .values(status=status, updated_at=get_current_time(), **values)
    )


def commit_job_status(import_id: UUID, status: ImportStatus, **values: Any) -> None:
    with begin_transaction() as session:
        update_job(session, import_id, status, **values)


def apply_job(job: PriceListImport) -> None:
    if job.attempt_count > MAX_JOB_ATTEMPT_COUNT:
        raise ImportInterruptedError(attemptCount=MAX_JOB_ATTEMPT_COUNT)
    settings = ImportSettings.model_validate(job.settings)
    path = get_file_path(job.org_id, job.id)
    rows = parse_file(path.read_bytes(), settings)
    report_status = partial(commit_job_status, job.id)
    with begin_import(
        job.org_id, job.supplier_id, rows, settings, author_id=job.author_id, report_status=report_status
    ) as (context, plan):
        update_job(context.session, job.id, "completed", counts=count_plan(plan).model_dump(mode="json"))
    path.unlink(missing_ok=True)


def run_import_job(import_id: UUID) -> None:
    """Any error but a `DomainError` leaves the job to the sweep, which repeats it after its lease."""
    job = claim_job(import_id)
    if job is None:
        return
    try:
        apply_job(job)
    except DomainError as error:
        commit_job_status(job.id, "failed", error=error.build_problem().model_dump(mode="json"))


def sweep_imports() -> None:
    """Queue the jobs that were lost, and delete the uploads that nobody imported."""
    is_unused = PriceListImport.status.in_(("uploaded", "failed")) & (
        PriceListImport.updated_at < get_current_time() - UNUSED_UPLOAD_LIFETIME
    )
    with begin_transaction() as session:
        due_ids = session.scalars(select(PriceListImport.id).where(build_due_filter())).all()
        deleted_rows = session.execute(
            delete(PriceListImport).where(is_unused).returning(PriceListImport.org_id, PriceListImport.id)
        ).all()
    for org_id, import_id in deleted_rows:
        get_file_path(org_id, import_id).unlink(missing_ok=True)
    for import_id in due_ids:
        enqueue_task(IMPORT_TASK_NAME, str(import_id))
