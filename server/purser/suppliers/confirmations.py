"""Records a supplier's confirmation of an order. Declining is `orders.service.close_order`."""

from uuid import UUID

from purser.orders.documents import get_visible_order
from purser.orders.history import add_event
from purser.orders.models import Order
from purser.orders.notices import notify_requester
from purser.orders.service import require_open
from purser.orders.spend import update_spend
from purser.organisations.context import WriteContext
from purser.suppliers.errors import DeliveryDateInPastError
from purser.suppliers.schemas import OrderConfirmationCreate


def confirm_order(context: WriteContext, confirmation_id: UUID, payload: OrderConfirmationCreate) -> Order:
    """Confirm an open order and tell the requester. A further confirmation can move the date again."""
    context.require_role("supplier")
    order = get_visible_order(context, payload.order_id)
    require_open(order)
    delivery_date = payload.delivery_date or order.delivery_date
    is_moved = delivery_date != order.delivery_date
    dates = {"date": delivery_date.isoformat()}
    if is_moved:
        if delivery_date < context.convert_to_local_time(context.occurred_at).date():
            raise DeliveryDateInPastError(number=order.number, **dates)
        dates["previousDate"] = order.delivery_date.isoformat()
        order.delivery_date = delivery_date
        update_spend(context, order)
    add_event(context, order, "confirmed", event_id=confirmation_id, comment=payload.comment, **dates)
    kind = "orderDeliveryMoved" if is_moved else "orderConfirmed"
    notify_requester(context, kind, order, text=payload.comment, **dates)
    return order
