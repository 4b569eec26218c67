"""Loads the shop items that cart and order lines refer to."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select

from purser.core.database import match_ids
from purser.core.errors import NotFoundError
from purser.organisations.context import MemberContext
from purser.punch_out.models import ShopBasket, ShopItem


def get_shop_items_by_id(
    context: MemberContext, item_ids: Iterable[UUID]
) -> dict[UUID, Row[*tuple[Any, ...]]]:
    """Each row also has its basket's `supplier_id` and `expires_at`. Another member's item is not found."""
    expected_ids = set(item_ids)
    if not expected_ids:
        return {}
    statement = (
        select(ShopItem.__table__, ShopBasket.supplier_id, ShopBasket.expires_at)
        .join(ShopBasket)
        .where(match_ids(ShopItem.id, expected_ids), ShopBasket.membership_id == context.member.id)
    )
    items = {row.id: row for row in context.session.execute(statement)}
    for missing_id in expected_ids - items.keys():
        raise NotFoundError(entity="shopItem", id=str(missing_id))
    return items
