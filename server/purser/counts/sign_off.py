"""An approver's decision on a submitted count: a signature or a recount."""

from uuid import UUID

from purser.counts import errors
from purser.counts.documents import get_visible_count
from purser.counts.lines import recalculate_counted_lines
from purser.counts.models import InventoryCount
from purser.counts.rules import calculate_lines_hash, has_signature_strokes
from purser.counts.schemas import CountSignatureCreate, RecountCreate
from purser.counts.service import notify_about_count
from purser.organisations.attachments import attach_file, read_file
from purser.organisations.context import WriteContext
from purser.organisations.memberships import list_members_with_role
from purser.organisations.records import allocate_document_number, require_unused_id
from purser.stock.ledger import MovementInput, post_movements


def get_submitted_count(context: WriteContext, count_id: UUID) -> InventoryCount:
    context.require_role("approver")
    count = get_visible_count(context, count_id)
    if count.status == "approved":
        raise errors.CountAlreadySignedError(number=count.number, name=count.signed_by_name)
    if count.status != "submitted":
        raise errors.CountNotSubmittedError(number=count.number, status=count.status)
    return count


def sign_count(context: WriteContext, _signature_id: UUID, payload: CountSignatureCreate) -> InventoryCount:
    """Post counted - expected as of each line's last entry, so that later movements survive."""
    count = get_submitted_count(context, payload.count_id)
    attach_file(context, payload.signature_png, count, ["image/png"])
    if not has_signature_strokes(read_file(context, payload.signature_png)):
        raise errors.SignatureEmptyError
    lines = recalculate_counted_lines(context, count)
    lines_hash = calculate_lines_hash((article_id, counted) for article_id, _, counted, _ in lines)
    if lines_hash != calculate_lines_hash((line.article_id, line.counted) for line in payload.lines):
        raise errors.CountChangedError(number=count.number)

    entries = [
        MovementInput(article_id, count.location_id, counted - expected, counted_at)
        for article_id, expected, counted, counted_at in lines
    ]
    post_movements(context, "count", count, entries)
    count.status = "approved"
    count.signature_png = payload.signature_png
    count.signed_lines_hash = lines_hash
    count.signed_by = context.member.user_id
    count.signed_by_name = context.member.display_name
    count.signed_at = context.occurred_at
    count.closed_at = context.now
    context.stamp(count)

    participant_ids = {*count.counter_ids, count.submitted_by}
    storekeepers = list_members_with_role(context, "storekeeper")
    participants = [member for member in storekeepers if member.user_id in participant_ids]
    notify_about_count(context, participants, "countSigned", count)
    return count


def request_recount(context: WriteContext, recount_id: UUID, payload: RecountCreate) -> InventoryCount:
    """Close the count, and return the next round of its series, which starts from the same tallies."""
    count = get_submitted_count(context, payload.count_id)
    require_unused_id(context, InventoryCount, recount_id)
    count.status = "recounted"
    count.closed_at = context.now
    context.stamp(count)
    # The unique index on unclosed counts needs the update before the insert.
    context.session.flush()

    recount = InventoryCount(
        id=recount_id,
        number=allocate_document_number(context, "C"),
        status="open",
        location_id=count.location_id,
        location_name=count.location_name,
        category_ids=count.category_ids,
        hides_expected=count.hides_expected,
        series_id=count.series_id,
        round=count.round + 1,
        recount_reason=payload.reason,
        created_by_name=context.member.display_name,
        created_at=context.occurred_at,
    )
    context.stamp(recount)
    storekeepers = list_members_with_role(context, "storekeeper")
    notify_about_count(context, storekeepers, "recountRequested", recount, text=payload.reason)
    return recount
