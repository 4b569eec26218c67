"""Stores a member's cart."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from purser.catalogue.models import Article, Supplier
from purser.core.errors import NotFoundError
from purser.orders.models import Cart, OrderLine
from purser.orders.schemas import CartUpdate
from purser.organisations.context import WriteContext
from purser.organisations.models import CostCentre, Location
from purser.organisations.records import find_record, get_record, require_records
from purser.punch_out.items import get_shop_items_by_id

SELECT_ORDERED_LINE_IDS = select(OrderLine.id).where(
    OrderLine.id == any_(bindparam("line_ids", type_=ARRAY(Uuid)))
)


def find_ordered_line_ids(context: WriteContext, line_ids: Iterable[UUID]) -> set[UUID]:
    return set(context.session.connection().scalars(SELECT_ORDERED_LINE_IDS, {"line_ids": list(line_ids)}))


def update_cart(context: WriteContext, cart_id: UUID, payload: CartUpdate) -> Cart:
    """Replace the cart. Drops lines that an order has consumed, such as one from the member's other phone."""
    context.require_role("requester")
    if cart_id != context.member.id:
        raise NotFoundError(entity="cart", id=str(cart_id))
    if payload.cost_centre_id:
        get_record(context, CostCentre, payload.cost_centre_id)
    if payload.location_id:
        get_record(context, Location, payload.location_id)
    require_records(context, Article, (line.article_id for line in payload.lines if line.article_id))
    get_shop_items_by_id(context, (line.shop_item_id for line in payload.lines if line.shop_item_id))
    require_records(context, Supplier, (delivery.supplier_id for delivery in payload.deliveries))
    ordered_ids = find_ordered_line_ids(context, (line.id for line in payload.lines))

    cart = find_record(context, Cart, cart_id) or Cart(id=cart_id, user_id=context.member.user_id)
    cart.cost_centre_id = payload.cost_centre_id
    cart.location_id = payload.location_id
    cart.lines = [line.model_dump(mode="json") for line in payload.lines if line.id not in ordered_ids]
    cart.deliveries = [delivery.model_dump(mode="json") for delivery in payload.deliveries]
    context.stamp(cart)
    return cart


def consume_cart_lines(context: WriteContext, cart: Cart, line_ids: Iterable[UUID]) -> None:
    consumed_ids = set(map(str, line_ids))
    remaining_lines = [line for line in cart.lines if line["id"] not in consumed_ids]
    if len(remaining_lines) < len(cart.lines):
        cart.lines = remaining_lines
        context.stamp(cart)
