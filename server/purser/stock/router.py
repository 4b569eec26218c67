from typing import Annotated

from fastapi import APIRouter, Query

from purser.core.pagination import Page
from purser.organisations.context import begin_read
from purser.organisations.dependencies import CurrentPrincipal
from purser.stock import service
from purser.stock.schemas import MovementDocument, MovementQuery

router = APIRouter(tags=["stock"])


@router.get("/stock-movements")
def list_stock_movements(
    principal: CurrentPrincipal, query: Annotated[MovementQuery, Query()]
) -> Page[MovementDocument]:
    """The movements of one article at one location, newest first."""
    with begin_read(principal) as context:
        return service.list_movements(context, query)
