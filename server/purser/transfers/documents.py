"""Who sees a transfer."""

from uuid import UUID

from sqlalchemy import ColumnElement

from purser.organisations.context import MemberContext
from purser.organisations.records import get_matching_record
from purser.transfers.models import Transfer


def build_transfer_filter(context: MemberContext) -> ColumnElement[bool]:
    return context.build_location_filter(Transfer.from_location_id) | context.build_location_filter(
        Transfer.to_location_id
    )


def get_visible_transfer(context: MemberContext, transfer_id: UUID) -> Transfer:
    return get_matching_record(context, Transfer, transfer_id, build_transfer_filter(context))
