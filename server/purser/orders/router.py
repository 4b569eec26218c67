from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from purser.catalogue.models import Supplier
from purser.core.pagination import Page
from purser.orders import archive
from purser.orders.documents import get_visible_order
from purser.orders.errors import OrderNotSentError
from purser.orders.pdf import render_order_pdf
from purser.orders.schemas import OrderDocument
from purser.organisations.context import begin_read
from purser.organisations.dependencies import CurrentPrincipal
from purser.organisations.records import get_record

router = APIRouter(tags=["orders"])


@router.get("/order-archive")
def search_order_archive(
    principal: CurrentPrincipal, query: Annotated[archive.ArchiveQuery, Query()]
) -> Page[OrderDocument]:
    """Closed orders of any age, last closed first. `search` covers number, supplier and articles."""
    with begin_read(principal) as context:
        return archive.search_archive(context, query)


@router.get(
    "/orders/{id}/pdf", response_class=Response, responses={200: {"content": {"application/pdf": {}}}}
)
def get_order_pdf(principal: CurrentPrincipal, id: UUID) -> Response:
    """The purchase order of a sent order, in the supplier's language."""
    with begin_read(principal) as context:
        order = get_visible_order(context, id)
        # The PDF of an unapproved order could be passed to the supplier as if it were approved.
        if order.sent_at is None:
            raise OrderNotSentError(number=order.number)
        language = get_record(context, Supplier, order.supplier_id).language
        return Response(render_order_pdf(context, order, language), media_type="application/pdf")
