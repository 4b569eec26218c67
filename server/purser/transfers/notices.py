"""Tells the people concerned what happened to a transfer."""

from collections.abc import Iterable

from purser.core.schemas import format_decimal
from purser.notifications.service import notify_members
from purser.orders.rules import can_decide
from purser.organisations.context import WriteContext
from purser.organisations.memberships import find_active_member, list_members_with_role
from purser.organisations.models import Membership
from purser.transfers.models import Transfer


def list_deciders(context: WriteContext, transfer: Transfer) -> list[Membership]:
    """The destination bears the cost, so its approvers decide."""
    return [
        member
        for member in list_members_with_role(context, "approver")
        if can_decide(
            member,
            requester_id=transfer.requester_id,
            location_id=transfer.to_location_id,
            total=transfer.value,
        )
    ]


def list_source_storekeepers(context: WriteContext, transfer: Transfer) -> list[Membership]:
    members = list_members_with_role(context, "storekeeper")
    return [member for member in members if member.covers_location(transfer.from_location_id)]


def notify_about_transfer(
    context: WriteContext, members: Iterable[Membership], kind: str, transfer: Transfer, **params: object
) -> None:
    """Notify `members`, except the acting member."""
    notify_members(
        context,
        (member for member in members if member.id != context.member.id),
        kind,
        transfer,
        number=transfer.number,
        fromLocationName=transfer.from_location_name,
        toLocationName=transfer.to_location_name,
        total=format_decimal(transfer.value),
        name=context.member.display_name,
        **params,
    )


def notify_requester(context: WriteContext, kind: str, transfer: Transfer, **params: object) -> None:
    if requester := find_active_member(context, transfer.requester_id):
        notify_about_transfer(context, [requester], kind, transfer, **params)
