"""Routes pending orders to their approvers, and records questions and decisions."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload, lazyload

from purser.catalogue.models import Supplier
from purser.core.errors import AlreadyExistsError, NotFoundError
from purser.core.schemas import MIN_REASON_LENGTH
from purser.notifications.outbox import queue_member_emails
from purser.orders import errors
from purser.orders.dispatch import reschedule_delivery, send_order
from purser.orders.documents import build_order_filter, get_visible_order
from purser.orders.emails import APPROVAL_EMAIL, REMINDER_EMAIL
from purser.orders.history import add_event
from purser.orders.models import Order, OrderComment
from purser.orders.notices import list_deciders, notify_about_order, notify_requester
from purser.orders.rules import is_within_limit
from purser.orders.schemas import Decision, OrderCommentCreate, OrderDecisionCreate
from purser.organisations.context import TenantContext, WriteContext
from purser.organisations.memberships import list_members_with_role
from purser.organisations.models import Location
from purser.organisations.records import get_active_record, get_record

REMINDER_LEAD_TIME = timedelta(hours=1)

SELECT_ORDER_WITH_HISTORY = (
    select(Order)
    .where(Order.id == bindparam("order_id"), Order.org_id == bindparam("org_id"))
    .options(joinedload(Order.history), lazyload(Order.lines), lazyload(Order.comments))
)


def request_approval(context: WriteContext, order: Order, supplier: Supplier) -> None:
    cut_off = reschedule_delivery(context, order, supplier).cut_off
    if cut_off and cut_off - REMINDER_LEAD_TIME > context.now:
        order.remind_at = cut_off - REMINDER_LEAD_TIME
    if deciders := list_deciders(context, order):
        notify_about_order(context, deciders, "approvalNeeded", order, name=order.requester_name)
        queue_member_emails(context, APPROVAL_EMAIL, order.id, deciders)
    else:
        admins = list_members_with_role(context, "admin")
        notify_about_order(context, admins, "approverMissing", order, name=order.requester_name)


def remind_deciders(context: TenantContext, order_id: UUID) -> None:
    order = get_record(context, Order, order_id)
    if order.remind_at is None:
        return
    order.remind_at = None
    deciders = list_deciders(context, order)
    notify_about_order(context, deciders, "approvalReminder", order)
    queue_member_emails(context, REMINDER_EMAIL, order.id, deciders)


def require_pending(order: Order) -> None:
    if order.status == "cancelled":
        raise errors.OrderCancelledError(number=order.number)
    for event in order.history:
        if event.kind in ("approved", "rejected"):
            raise errors.OrderAlreadyDecidedError(
                number=order.number, name=event.by_name, decision=event.kind
            )
    if order.status != "pending":
        raise errors.OrderAlreadySentError(number=order.number)


def require_decider(
    context: WriteContext, *, number: str, requester_id: UUID, location_id: UUID, total: Decimal
) -> None:
    """Raise the reason why `rules.can_decide` is false for the member, if it is."""
    context.require_role("approver")
    context.require_location(get_record(context, Location, location_id))
    if requester_id == context.member.user_id:
        raise errors.OwnRequestError(number=number)
    if not is_within_limit(total, context.member.decision_limit):
        raise errors.DecisionLimitExceededError(number=number)


def require_rejection_reason(decision: Decision, reason: str) -> None:
    if decision == "reject" and len(reason) < MIN_REASON_LENGTH:
        raise errors.ReasonRequiredError(minLength=MIN_REASON_LENGTH)


def get_order_to_decide(context: WriteContext, order_id: UUID) -> Order:
    """`get_visible_order` that loads only the history. A decision reads neither lines nor comments."""
    statement = SELECT_ORDER_WITH_HISTORY.where(build_order_filter(context))
    rows = context.session.scalars(statement, {"order_id": order_id, "org_id": context.org_id})
    order = rows.unique().one_or_none()
    if order is None:
        raise NotFoundError(entity="order", id=str(order_id))
    return order


def record_decision(
    context: WriteContext, order: Order, decision_id: UUID, payload: OrderDecisionCreate
) -> None:
    order.status = "approved" if payload.decision == "approve" else "rejected"
    order.remind_at = None
    add_event(context, order, order.status, event_id=decision_id, comment=payload.reason)
    if payload.decision == "approve":
        notify_requester(context, "orderApproved", order, name=context.member.display_name)
        send_order(context, order, get_active_record(context, Supplier, order.supplier_id))
    else:
        order.closed_at = context.now
        notify_requester(
            context, "orderRejected", order, name=context.member.display_name, text=payload.reason
        )


def decide_order(context: WriteContext, decision_id: UUID, payload: OrderDecisionCreate) -> Order:
    context.require_role("approver")
    order = get_order_to_decide(context, payload.order_id)
    require_decider(
        context,
        number=order.number,
        requester_id=order.requester_id,
        location_id=order.location_id,
        total=order.total,
    )
    require_pending(order)
    require_rejection_reason(payload.decision, payload.reason)
    # Without autoflush the order is updated once, in its final state.
    with context.session.no_autoflush:
        record_decision(context, order, decision_id, payload)
    return order


def add_comment(context: WriteContext, comment_id: UUID, payload: OrderCommentCreate) -> Order:
    """Add to the thread between the approvers and the requester. The order's status stays as it is."""
    context.require_role("requester", "approver")
    order = get_visible_order(context, payload.order_id)
    is_requester = order.requester_id == context.member.user_id
    if not is_requester and not context.member.has_role("approver"):
        raise errors.NotRequesterError(number=order.number)
    if context.session.get(OrderComment, comment_id):
        raise AlreadyExistsError(entity="orderComment", id=str(comment_id))

    params = {"name": context.member.display_name, "text": payload.text}
    if is_requester:
        asker_ids = {comment.by_user_id for comment in order.comments} - {order.requester_id}
        askers = [
            member for member in list_members_with_role(context, "approver") if member.user_id in asker_ids
        ]
        notify_about_order(context, askers or list_deciders(context, order), "orderAnswer", order, **params)
    else:
        notify_requester(context, "orderQuestion", order, **params)
    order.comments.append(
        OrderComment(
            id=comment_id,
            by_user_id=context.member.user_id,
            by_name=context.member.display_name,
            at=context.occurred_at,
            recorded_at=context.now,
            text=payload.text,
        )
    )
    context.stamp(order)
    return order
