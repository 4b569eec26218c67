"""Requests, decides, books and cancels transfers."""

from decimal import Decimal
from uuid import UUID, uuid4

from purser.core.errors import AlreadyExistsError, InvalidRequestError
from purser.core.money import round_money
from purser.orders.approvals import require_decider, require_rejection_reason
from purser.orders.rules import is_within_limit
from purser.organisations.context import WriteContext
from purser.organisations.memberships import list_members_with_role
from purser.organisations.models import CostCentre, Location
from purser.organisations.records import (
    allocate_document_number,
    get_active_record,
    get_record,
    require_unused_id,
)
from purser.stock import ledger
from purser.stock.lines import build_lines
from purser.transfers import errors, schemas
from purser.transfers.documents import get_visible_transfer
from purser.transfers.models import Transfer, TransferLine
from purser.transfers.notices import (
    list_deciders,
    list_source_storekeepers,
    notify_about_transfer,
    notify_requester,
)

FINAL_STATUSES = ("booked", "rejected", "cancelled")


def set_status(
    context: WriteContext,
    transfer: Transfer,
    status: schemas.TransferStatus,
    event_id: UUID,
    *,
    comment: str = "",
    is_automatic: bool = False,
) -> None:
    event = schemas.TransferEvent(
        id=event_id,
        status=status,
        by_name=context.member.display_name,
        at=context.occurred_at,
        comment=comment or None,
        is_automatic=is_automatic,
    )
    transfer.status = status
    transfer.history = [*transfer.history, event.model_dump(mode="json")]
    if status in FINAL_STATUSES:
        transfer.closed_at = context.now
    context.stamp(transfer)


def get_last_actor_name(transfer: Transfer) -> str:
    return schemas.TransferEvent.model_validate(transfer.history[-1]).by_name


def require_open(transfer: Transfer) -> None:
    if transfer.closed_at is not None:
        error_type = (
            errors.TransferAlreadyBookedError if transfer.status == "booked" else errors.TransferClosedError
        )
        raise error_type(number=transfer.number, name=get_last_actor_name(transfer))


def build_transfer(context: WriteContext, transfer_id: UUID, payload: schemas.TransferCreate) -> Transfer:
    # An inactive source is accepted, so that a closed location can be emptied.
    source = get_record(context, Location, payload.from_location_id)
    destination = get_active_record(context, Location, payload.to_location_id)
    if not context.member.covers_location(source.id):
        context.require_location(destination)
    if payload.cost_centre_id:
        get_active_record(context, CostCentre, payload.cost_centre_id)

    lines = build_lines(context, TransferLine, payload.lines)
    costs = ledger.load_piece_costs(context, {line.article_id for line in lines})
    for line in lines:
        line.value = round_money(line.qty * costs[line.article_id], context.organisation.currency)
    return Transfer(
        id=transfer_id,
        number=allocate_document_number(context, "T"),
        from_location_id=source.id,
        from_location_name=source.name,
        to_location_id=destination.id,
        to_location_name=destination.name,
        cost_centre_id=payload.cost_centre_id,
        requester_id=context.member.user_id,
        requester_name=context.member.display_name,
        note=payload.note,
        value=sum((line.value for line in lines), Decimal(0)),
        history=[],
        comments=[],
        document_date=context.convert_to_local_time(context.occurred_at).date(),
        created_at=context.occurred_at,
        lines=lines,
    )


def request_transfer(context: WriteContext, transfer_id: UUID, payload: schemas.TransferCreate) -> Transfer:
    """Approve the transfer if its value is within the requester's limit, or else request approval."""
    context.require_role("requester", "storekeeper")
    require_unused_id(context, Transfer, transfer_id)
    transfer = build_transfer(context, transfer_id, payload)
    # Without autoflush the transfer is inserted once, in its final state.
    with context.session.no_autoflush:
        set_status(context, transfer, "requested", transfer_id)
        if is_within_limit(transfer.value, context.member.approval_limit):
            set_status(context, transfer, "approved", uuid4(), is_automatic=True)
            notify_about_transfer(
                context, list_source_storekeepers(context, transfer), "transferReady", transfer
            )
        elif deciders := list_deciders(context, transfer):
            notify_about_transfer(context, deciders, "transferApprovalNeeded", transfer)
        else:
            admins = list_members_with_role(context, "admin")
            notify_about_transfer(context, admins, "transferApproverMissing", transfer)
    return transfer


def decide_transfer(
    context: WriteContext, decision_id: UUID, payload: schemas.TransferDecisionCreate
) -> Transfer:
    context.require_role("approver")
    transfer = get_visible_transfer(context, payload.transfer_id)
    require_decider(
        context,
        number=transfer.number,
        requester_id=transfer.requester_id,
        location_id=transfer.to_location_id,
        total=transfer.value,
    )
    require_open(transfer)
    if transfer.status != "requested":
        raise errors.TransferAlreadyDecidedError(number=transfer.number, name=get_last_actor_name(transfer))
    require_rejection_reason(payload.decision, payload.reason)

    if payload.decision == "reject":
        set_status(context, transfer, "rejected", decision_id, comment=payload.reason)
        notify_requester(context, "transferRejected", transfer, text=payload.reason)
        return transfer
    set_status(context, transfer, "approved", decision_id, comment=payload.reason)
    notify_requester(context, "transferApproved", transfer)
    storekeepers = list_source_storekeepers(context, transfer)
    recipients = [member for member in storekeepers if member.user_id != transfer.requester_id]
    notify_about_transfer(context, recipients, "transferReady", transfer)
    return transfer


def book_transfer(
    context: WriteContext, booking_id: UUID, payload: schemas.TransferBookingCreate
) -> Transfer:
    """Post the outgoing and incoming movements of the quantities that were moved."""
    context.require_role("storekeeper")
    transfer = get_visible_transfer(context, payload.transfer_id)
    context.require_location(get_record(context, Location, transfer.from_location_id))
    require_open(transfer)
    if transfer.status != "approved":
        raise errors.TransferNotApprovedError(number=transfer.number)
    if len(payload.quantities) != len(transfer.lines):
        raise InvalidRequestError(reason=f"quantities: expected {len(transfer.lines)} entries")

    moved_quantities = list(zip(transfer.lines, payload.quantities, strict=True))
    entries = [
        ledger.MovementInput(line.article_id, location_id, sign * quantity, context.occurred_at)
        for line, quantity in moved_quantities
        if quantity
        for location_id, sign in ((transfer.from_location_id, -1), (transfer.to_location_id, 1))
    ]
    if not payload.allow_negative_stock:
        ledger.require_stock(context, entries)
    incoming_movements = iter(ledger.post_movements(context, "transfer", transfer, entries)[1::2])
    for line, quantity in moved_quantities:
        line.booked_qty = quantity
        line.value = next(incoming_movements).value if quantity else Decimal(0)
    transfer.value = sum((line.value for line in transfer.lines), Decimal(0))
    transfer.document_date = context.convert_to_local_time(context.occurred_at).date()
    set_status(context, transfer, "booked", booking_id)
    notify_requester(context, "transferBooked", transfer)
    return transfer


def cancel_transfer(
    context: WriteContext, cancellation_id: UUID, payload: schemas.TransferCancellationCreate
) -> Transfer:
    """Its requester may cancel an open transfer, and so may a storekeeper of its source, with a reason."""
    context.require_role("requester", "storekeeper")
    transfer = get_visible_transfer(context, payload.transfer_id)
    if transfer.requester_id != context.member.user_id:
        if not context.member.has_role("storekeeper"):
            raise errors.NotTransferRequesterError(number=transfer.number)
        context.require_location(get_record(context, Location, transfer.from_location_id))
        require_rejection_reason("reject", payload.reason)
    require_open(transfer)
    set_status(context, transfer, "cancelled", cancellation_id, comment=payload.reason)
    notify_requester(context, "transferCancelled", transfer, text=payload.reason)
    return transfer


def add_comment(context: WriteContext, comment_id: UUID, payload: schemas.TransferCommentCreate) -> Transfer:
    """Add to the thread between the approvers and the requester. The transfer's status stays as it is."""
    context.require_role("requester", "storekeeper", "approver")
    transfer = get_visible_transfer(context, payload.transfer_id)
    is_requester = transfer.requester_id == context.member.user_id
    if not is_requester and not context.member.has_role("approver"):
        raise errors.NotTransferRequesterError(number=transfer.number)
    if any(comment["id"] == str(comment_id) for comment in transfer.comments):
        raise AlreadyExistsError(entity="transferComment", id=str(comment_id))

    comment = schemas.TransferComment(
        id=comment_id,
        by_user_id=context.member.user_id,
        by_name=context.member.display_name,
        at=context.occurred_at,
        text=payload.text,
    )
    transfer.comments = [*transfer.comments, comment.model_dump(mode="json")]
    context.stamp(transfer)
    if is_requester:
        deciders = list_deciders(context, transfer)
        notify_about_transfer(context, deciders, "transferComment", transfer, text=payload.text)
    else:
        notify_requester(context, "transferComment", transfer, text=payload.text)
    return transfer
