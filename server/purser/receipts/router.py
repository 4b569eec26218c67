from typing import Annotated

from fastapi import APIRouter, Query

from purser.core.pagination import Page
from purser.organisations.context import begin_read
from purser.organisations.dependencies import CurrentPrincipal
from purser.receipts import temperature_log
from purser.receipts.schemas import TemperatureReading, TemperatureReadingQuery

router = APIRouter(tags=["goods-receipts"])


@router.get("/temperature-readings")
def list_temperature_readings(
    principal: CurrentPrincipal, query: Annotated[TemperatureReadingQuery, Query()]
) -> Page[TemperatureReading]:
    """The temperatures measured at goods receipt, newest first, including those of reversed receipts."""
    with begin_read(principal) as context:
        return temperature_log.list_temperature_readings(context, query)
