from typing import Annotated

from fastapi import APIRouter, Query

from purser.core.pagination import Page
from purser.organisations.context import begin_read
from purser.organisations.dependencies import CurrentPrincipal
from purser.stock_reports import holdings, schemas, variance

router = APIRouter(tags=["reports"])


@router.get("/reports/stock-value")
def get_stock_value_report(
    principal: CurrentPrincipal, query: Annotated[schemas.StockValueQuery, Query()]
) -> schemas.HoldingReport:
    """The stock at the end of `date`, at the average cost of that time."""
    with begin_read(principal) as context:
        return holdings.build_value_report(context, query)


@router.get("/reports/slow-movers")
def get_slow_mover_report(
    principal: CurrentPrincipal, query: Annotated[schemas.SlowMoverQuery, Query()]
) -> schemas.HoldingReport:
    """The stock that has been at its location for `idleDayCount` days without an outflow."""
    with begin_read(principal) as context:
        return holdings.build_slow_mover_report(context, query)


@router.get("/reports/stock-variance")
def get_variance_report(
    principal: CurrentPrincipal, filters: Annotated[schemas.VarianceFilter, Query()]
) -> schemas.VarianceReport:
    with begin_read(principal) as context:
        return variance.build_variance_report(context, filters)


@router.get("/reports/stock-variance-lines")
def list_variance_lines(
    principal: CurrentPrincipal, query: Annotated[schemas.VarianceLineQuery, Query()]
) -> Page[schemas.VarianceLine]:
    with begin_read(principal) as context:
        return variance.list_variance_lines(context, query)
