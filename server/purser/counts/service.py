"""Starts, fills, submits and cancels counts."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select

from purser.catalogue.models import Article, Category
from purser.core.errors import InvalidRequestError
from purser.counts import errors
from purser.counts.documents import get_visible_count
from purser.counts.lines import insert_lines, select_stock_at
from purser.counts.models import EDITABLE_STATUSES, CountTally, InventoryCount
from purser.counts.rules import list_current_subtotals, sum_subtotals
from purser.counts.schemas import CountAction, CountEntryCreate, InventoryCountCreate, Subtotal
from purser.notifications.service import notify_members
from purser.organisations.context import WriteContext
from purser.organisations.memberships import list_members_with_role
from purser.organisations.models import Location, Membership
from purser.organisations.records import (
    allocate_document_number,
    find_record,
    get_active_record,
    list_records,
    require_records,
    require_unused_id,
)
from purser.stock.rules import build_level_id


def notify_about_count(
    context: WriteContext, members: Iterable[Membership], kind: str, count: InventoryCount, **params: object
) -> None:
    """Notify those of `members` who work at the count's location, except the acting member."""
    recipients = [
        member
        for member in members
        if member.id != context.member.id and member.covers_location(count.location_id)
    ]
    notify_members(
        context,
        recipients,
        kind,
        count,
        number=count.number,
        location=count.location_name,
        name=context.member.display_name,
        **params,
    )


def start_count(context: WriteContext, count_id: UUID, payload: InventoryCountCreate) -> InventoryCount:
    context.require_role("storekeeper")
    require_unused_id(context, InventoryCount, count_id)
    location = get_active_record(context, Location, payload.location_id)
    context.require_location(location)
    require_records(context, Category, payload.category_ids)
    is_unclosed_here = (InventoryCount.location_id == location.id) & InventoryCount.closed_at.is_(None)
    for unclosed in list_records(context, InventoryCount, is_unclosed_here):
        raise errors.CountAlreadyOpenError(name=location.name, number=unclosed.number)

    count = InventoryCount(
        id=count_id,
        number=allocate_document_number(context, "C"),
        status="open",
        location_id=location.id,
        location_name=location.name,
        category_ids=list(dict.fromkeys(payload.category_ids)),
        hides_expected=payload.hides_expected,
        series_id=count_id,
        round=1,
        created_by_name=context.member.display_name,
        created_at=context.occurred_at,
    )
    context.stamp(count)
    return count


def get_editable_count(context: WriteContext, count_id: UUID) -> InventoryCount:
    context.require_role("storekeeper")
    count = get_visible_count(context, count_id)
    if count.status not in EDITABLE_STATUSES:
        raise errors.CountReadOnlyError(number=count.number, status=count.status)
    return count


def get_or_create_tally(context: WriteContext, count: InventoryCount, article_id: UUID) -> CountTally:
    tally_id = build_level_id(article_id, count.location_id)
    tally = find_record(context, CountTally, tally_id)
    if tally is None:
        require_records(context, Article, [article_id])
        tally = CountTally(id=tally_id, location_id=count.location_id, article_id=article_id)
    return tally


def record_entry(context: WriteContext, _entry_id: UUID, payload: CountEntryCreate) -> CountTally:
    count = get_editable_count(context, payload.count_id)
    entry_round = payload.round or count.round
    if entry_round > count.round:
        raise InvalidRequestError(reason=f"round: must be at most {count.round}")
    tally = get_or_create_tally(context, count, payload.article_id)

    member = context.member
    stored_subtotals = tally.subtotals if tally.series_id == count.series_id else []
    subtotals = [
        subtotal
        for subtotal in map(Subtotal.model_validate, stored_subtotals)
        if (subtotal.user_id, subtotal.device_id, subtotal.round)
        != (member.user_id, payload.device_id, entry_round)
    ]
    if payload.quantity is not None:
        subtotals.append(
            Subtotal(
                user_id=member.user_id,
                device_id=payload.device_id,
                name=member.display_name,
                round=entry_round,
                quantity=payload.quantity,
                at=context.occurred_at,
            )
        )
    counted_at = max((subtotal.at for subtotal in list_current_subtotals(subtotals)), default=None)
    tally.expected = (
        context.session.scalar(select(select_stock_at(tally.article_id, count.location_id, counted_at)))
        if counted_at
        else None
    )
    tally.series_id = count.series_id
    tally.subtotals = [subtotal.model_dump(mode="json") for subtotal in subtotals]
    tally.counted = sum_subtotals(subtotals)
    tally.counted_at = counted_at
    context.stamp(tally)
    if count.status == "open":
        count.status = "counting"
        context.stamp(count)
    return tally


def load_counter_names(context: WriteContext, count: InventoryCount) -> dict[UUID, str]:
    """Return the name of each user who has a subtotal in the count's series, by user id."""
    statement = select(CountTally.subtotals).where(CountTally.series_id == count.series_id)
    subtotal_lists: Sequence[list[dict[str, str]]] = context.session.scalars(statement).all()
    names = {subtotal["userId"]: subtotal["name"] for subtotals in subtotal_lists for subtotal in subtotals}
    return {UUID(user_id): name for user_id, name in names.items()}


def submit_count(context: WriteContext, _submission_id: UUID, payload: CountAction) -> InventoryCount:
    count = get_editable_count(context, payload.count_id)
    counter_names = load_counter_names(context, count)
    if not counter_names:
        raise errors.CountEmptyError(number=count.number)

    insert_lines(context, count)
    count.status = "submitted"
    count.counter_ids = list(counter_names)
    count.counter_names = sorted(counter_names.values())
    count.submitted_by = context.member.user_id
    count.submitted_by_name = context.member.display_name
    count.submitted_at = context.occurred_at
    context.stamp(count)
    notify_about_count(context, list_members_with_role(context, "approver"), "countSubmitted", count)
    return count


def cancel_count(context: WriteContext, _cancellation_id: UUID, payload: CountAction) -> InventoryCount:
    count = get_editable_count(context, payload.count_id)
    count.status = "cancelled"
    count.closed_at = context.now
    context.stamp(count)
    return count
