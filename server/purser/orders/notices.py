"""Tells the people concerned what happened to an order."""

from collections.abc import Iterable
from uuid import UUID

from purser.core.schemas import format_decimal
from purser.notifications.service import notify_members
from purser.orders.models import Order
from purser.orders.rules import can_decide
from purser.organisations.context import TenantContext
from purser.organisations.memberships import find_active_member, list_members_with_role
from purser.organisations.models import Membership


def list_deciders(context: TenantContext, order: Order) -> list[Membership]:
    return [
        member
        for member in list_members_with_role(context, "approver")
        if can_decide(
            member, requester_id=order.requester_id, location_id=order.location_id, total=order.total
        )
    ]


def list_users_of_supplier(context: TenantContext, supplier_id: UUID) -> list[Membership]:
    members = list_members_with_role(context, "supplier")
    return [member for member in members if member.supplier_id == supplier_id]


def list_supplier_users(context: TenantContext, order: Order) -> list[Membership]:
    return list_users_of_supplier(context, order.supplier_id)


def notify_about_order(
    context: TenantContext, members: Iterable[Membership], kind: str, order: Order, **params: object
) -> None:
    summary = {
        "number": order.number,
        "supplierName": order.supplier_name,
        "total": format_decimal(order.total),
    }
    notify_members(context, members, kind, order, **summary, **params)


def notify_requester(context: TenantContext, kind: str, order: Order, **params: object) -> None:
    if requester := find_active_member(context, order.requester_id):
        notify_about_order(context, [requester], kind, order, **params)
