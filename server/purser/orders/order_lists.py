"""Saved order lists, private or shared with the organisation."""

from uuid import UUID

from sqlalchemy import ColumnElement, or_

from purser.catalogue.models import Article
from purser.orders.errors import NotListOwnerError
from purser.orders.models import OrderList
from purser.orders.schemas import OrderListEdit
from purser.organisations.context import MemberContext, WriteContext
from purser.organisations.records import (
    add_tombstone,
    delete_record,
    get_matching_record,
    require_records,
    require_unused_id,
)


def build_order_list_filter(context: MemberContext) -> ColumnElement[bool]:
    return or_(OrderList.shared, OrderList.owner_id == context.member.user_id)


def write_order_list(context: WriteContext, order_list: OrderList, edit: OrderListEdit) -> OrderList:
    require_records(context, Article, (line.article_id for line in edit.lines))
    order_list.name = edit.name
    order_list.shared = edit.shared
    order_list.lines = [line.model_dump(mode="json") for line in edit.lines]
    context.stamp(order_list)
    return order_list


def get_editable_list(context: WriteContext, list_id: UUID) -> OrderList:
    context.require_role("requester", "admin")
    order_list = get_matching_record(context, OrderList, list_id, build_order_list_filter(context))
    if order_list.owner_id != context.member.user_id and not context.member.has_role("admin"):
        raise NotListOwnerError(name=order_list.name)
    return order_list


def create_order_list(context: WriteContext, list_id: UUID, edit: OrderListEdit) -> OrderList:
    context.require_role("requester")
    require_unused_id(context, OrderList, list_id)
    return write_order_list(context, OrderList(id=list_id, owner_id=context.member.user_id), edit)


def update_order_list(context: WriteContext, list_id: UUID, edit: OrderListEdit) -> OrderList:
    order_list = get_editable_list(context, list_id)
    if order_list.shared and not edit.shared:
        add_tombstone(context, order_list)
    return write_order_list(context, order_list, edit)


def delete_order_list(context: WriteContext, list_id: UUID) -> None:
    delete_record(context, get_editable_list(context, list_id))
