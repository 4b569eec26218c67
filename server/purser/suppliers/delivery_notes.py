"""Links a supplier's delivery notes to its orders."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func

from purser.core.file_storage import IMAGE_TYPES, PDF_TYPE
from purser.orders.documents import build_order_filter, get_visible_order
from purser.orders.history import add_event
from purser.orders.models import Order
from purser.orders.service import require_open
from purser.organisations.attachments import attach_file
from purser.organisations.context import MemberContext, WriteContext
from purser.organisations.records import (
    delete_record,
    get_matching_record,
    has_record,
    list_records,
    require_unused_id,
)
from purser.suppliers.errors import DuplicateDeliveryNoteError
from purser.suppliers.models import DeliveryNote
from purser.suppliers.schemas import DeliveryNoteCreate


def build_delivery_note_filter(context: MemberContext) -> ColumnElement[bool]:
    return exists().where(Order.id == DeliveryNote.order_id, build_order_filter(context))


def add_delivery_note(context: WriteContext, note_id: UUID, payload: DeliveryNoteCreate) -> DeliveryNote:
    """One number may be on several orders, because one delivery can bring the goods of each."""
    context.require_role("supplier")
    require_unused_id(context, DeliveryNote, note_id)
    order = get_visible_order(context, payload.order_id)
    # The note of goods that have arrived may follow after the order is closed.
    if order.status == "sent":
        require_open(order)
    has_same_number = func.lower(DeliveryNote.number) == func.lower(payload.number)
    if has_record(context, DeliveryNote, DeliveryNote.order_id == order.id, has_same_number):
        raise DuplicateDeliveryNoteError(number=payload.number)

    note = DeliveryNote(
        id=note_id, created_at=context.occurred_at, closed_at=context.now, **payload.get_field_values()
    )
    if payload.file_url:
        note.content_type = attach_file(
            context, payload.file_url, note, (*IMAGE_TYPES, PDF_TYPE)
        ).content_type
    context.stamp(note)
    order.delivery_note_no = note.number
    add_event(context, order, "deliveryNoteAdded", event_id=note_id, comment=note.number)
    return note


def remove_delivery_note(context: WriteContext, note_id: UUID) -> None:
    """Withdraw a wrong note. Once the order is closed, its notes are final."""
    context.require_role("supplier")
    note = get_matching_record(context, DeliveryNote, note_id, build_delivery_note_filter(context))
    order = get_visible_order(context, note.order_id)
    require_open(order)
    delete_record(context, note)
    if order.delivery_note_no == note.number:
        remaining_notes = list_records(context, DeliveryNote, DeliveryNote.order_id == order.id)
        latest_note = max(remaining_notes, key=lambda entry: entry.created_at, default=None)
        order.delivery_note_no = latest_note.number if latest_note else None
    add_event(context, order, "deliveryNoteRemoved", comment=note.number)
