"""Loads and checks the rows that a new order refers to, in one round trip."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import load_only

from purser.catalogue.models import Supplier
from purser.core.errors import AlreadyExistsError
from purser.orders.carts import SELECT_ORDERED_LINE_IDS
from purser.orders.errors import CartLineAlreadyOrderedError
from purser.orders.models import Cart, Order
from purser.orders.schemas import OrderCreate
from purser.organisations.context import WriteContext
from purser.organisations.models import CostCentre, Location, Membership
from purser.organisations.records import get_active_record

SELECT_REFERENCES = (
    select(
        Supplier,
        Location,
        CostCentre,
        Cart,
        exists().where(Order.id == bindparam("order_id")).label("has_order"),
        SELECT_ORDERED_LINE_IDS.limit(1).scalar_subquery().label("ordered_line_id"),
    )
    .select_from(Membership)
    .outerjoin(Supplier, Supplier.id == bindparam("supplier_id"))
    .outerjoin(Location, Location.id == bindparam("location_id"))
    .outerjoin(CostCentre, CostCentre.id == bindparam("cost_centre_id"))
    .outerjoin(Cart, Cart.id == Membership.id)
    .where(Membership.id == bindparam("membership_id"))
    .options(
        load_only(Location.org_id, Location.name, Location.address, Location.active),
        load_only(CostCentre.org_id, CostCentre.name, CostCentre.active),
        load_only(Cart.lines),
    )
)


@dataclass(frozen=True)
class OrderReferences:
    supplier: Supplier
    location: Location
    cart: Cart | None


def load_references(context: WriteContext, order_id: UUID, payload: OrderCreate) -> OrderReferences:
    parameters = {
        "order_id": order_id,
        "line_ids": [line.id for line in payload.lines],
        "supplier_id": payload.supplier_id,
        "location_id": payload.location_id,
        "cost_centre_id": payload.cost_centre_id,
        "membership_id": context.member.id,
    }
    row = context.session.execute(SELECT_REFERENCES, parameters).one()
    if row.has_order:
        raise AlreadyExistsError(entity="order", id=str(order_id))
    # These check the organisation and `active`. They find `row`'s records in the session, without a query.
    supplier = get_active_record(context, Supplier, payload.supplier_id)
    location = get_active_record(context, Location, payload.location_id)
    context.require_location(location)
    get_active_record(context, CostCentre, payload.cost_centre_id)
    if row.ordered_line_id:
        raise CartLineAlreadyOrderedError(lineId=str(row.ordered_line_id))
    return OrderReferences(supplier, location, row.Cart)
