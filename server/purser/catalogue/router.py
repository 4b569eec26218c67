from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from purser.catalogue import prices
from purser.catalogue.schemas import PriceDocument
from purser.organisations.context import begin_read
from purser.organisations.dependencies import CurrentPrincipal

router = APIRouter(tags=["prices"])


@router.get("/prices")
def list_prices(
    principal: CurrentPrincipal, article_id: Annotated[UUID, Query(alias="articleId")]
) -> list[PriceDocument]:
    """An article's whole price history, oldest first."""
    with begin_read(principal) as context:
        return [
            PriceDocument.model_validate(price) for price in prices.list_price_history(context, article_id)
        ]
