"""Runs an import: compares in a snapshot, then applies in one transaction."""

from datetime import date
from uuid import UUID

from purser.organisations.context import begin_system_read, begin_system_write
from purser.price_lists.errors import CatalogueChangedError
from purser.price_lists.parser import PriceListRow
from purser.price_lists.plan import ImportPlan, plan_import
from purser.price_lists.service import apply_import_plan, is_plan_current

MAX_ATTEMPT_COUNT = 5


def import_rows(
    org_id: UUID, supplier_id: UUID, rows: list[PriceListRow], valid_from: date | None
) -> ImportPlan:
    """Upsert `rows` by SKU. `valid_from` defaults to today in the organisation's time zone."""
    for _ in range(MAX_ATTEMPT_COUNT):
        with begin_system_read(org_id) as context:
            plan = plan_import(context, supplier_id, rows, valid_from or context.today)
        with begin_system_write(org_id) as context:
            if is_plan_current(context, plan):
                apply_import_plan(context, plan)
                return plan
    raise CatalogueChangedError(attemptCount=MAX_ATTEMPT_COUNT)
