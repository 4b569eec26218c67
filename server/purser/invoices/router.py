from typing import Annotated

from fastapi import APIRouter, Query

from purser.core.pagination import Page
from purser.invoices.export import list_export_rows
from purser.invoices.schemas import ExportQuery, ExportRow
from purser.organisations.context import begin_read
from purser.organisations.dependencies import CurrentPrincipal

router = APIRouter(tags=["invoices"])


@router.get("/invoice-export")
def export_invoices(principal: CurrentPrincipal, query: Annotated[ExportQuery, Query()]) -> Page[ExportRow]:
    """The invoices that were approved in a period, split by cost centre and tax rate."""
    with begin_read(principal) as context:
        return list_export_rows(context, query)
