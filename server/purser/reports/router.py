from typing import Annotated

from fastapi import APIRouter, Query

from purser.organisations.context import begin_read
from purser.organisations.dependencies import CurrentPrincipal
from purser.reports import price_changes, schemas, spend, transactions

router = APIRouter(tags=["reports"])


@router.get("/reports/spend")
def get_spend_report(
    principal: CurrentPrincipal, query: Annotated[schemas.SpendQuery, Query()]
) -> schemas.SpendReport:
    """Spend over time, compared with the period from `previousStartDate` to the day before `startDate`."""
    with begin_read(principal) as context:
        return spend.build_spend_report(context, query)


@router.get("/reports/spend-breakdown")
def get_spend_breakdown(
    principal: CurrentPrincipal, query: Annotated[schemas.BreakdownQuery, Query()]
) -> schemas.Breakdown:
    with begin_read(principal) as context:
        return spend.build_breakdown(context, query)


@router.get("/reports/budgets")
def list_budgets(
    principal: CurrentPrincipal, period: Annotated[schemas.Period, Query()]
) -> list[schemas.BudgetRow]:
    with begin_read(principal) as context:
        return spend.list_budgets(context, period)


@router.get("/reports/price-changes")
def get_price_changes(
    principal: CurrentPrincipal, filters: Annotated[schemas.ReportFilter, Query()]
) -> schemas.PriceChangeReport:
    with begin_read(principal) as context:
        return price_changes.build_price_change_report(context, filters)


@router.get("/transactions")
def list_transactions(
    principal: CurrentPrincipal, query: Annotated[schemas.TransactionQuery, Query()]
) -> schemas.TransactionPage:
    with begin_read(principal) as context:
        return transactions.list_transactions(context, query)
