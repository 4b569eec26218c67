"""Who sees a goods receipt."""

from sqlalchemy import ColumnElement

from purser.organisations.context import MemberContext
from purser.receipts.models import GoodsReceipt


def build_receipt_filter(context: MemberContext) -> ColumnElement[bool]:
    """Match the receipts into the member's locations, and those of the orders that the member sees."""
    is_own_stock = context.build_location_filter(GoodsReceipt.location_id)
    return is_own_stock | context.build_location_filter(GoodsReceipt.order_location_id)
