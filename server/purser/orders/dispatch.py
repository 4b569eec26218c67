"""Hands an order to its supplier."""

from purser.catalogue.models import Supplier
from purser.catalogue.rules import DeliverySchedule, schedule_delivery
from purser.notifications.outbox import cancel_unsent_emails, queue_email
from purser.orders.emails import ORDER_EMAIL
from purser.orders.history import add_event
from purser.orders.models import Order
from purser.orders.notices import list_supplier_users, notify_about_order, notify_requester
from purser.orders.spend import update_spend
from purser.organisations.context import WriteContext


def reschedule_delivery(context: WriteContext, order: Order, supplier: Supplier) -> DeliverySchedule:
    """Move the delivery date on if the supplier can no longer meet it, and tell the requester."""
    schedule = schedule_delivery(supplier, context.local_now, order.delivery_date)
    if schedule.delivery_date != order.delivery_date:
        dates = {"previousDate": order.delivery_date.isoformat(), "date": schedule.delivery_date.isoformat()}
        order.delivery_date = schedule.delivery_date
        add_event(context, order, "rescheduled", event_id=None, comment=None, **dates)
        notify_requester(context, "orderRescheduled", order, **dates)
    return schedule


def queue_order_email(context: WriteContext, order: Order, supplier: Supplier) -> None:
    # A resend replaces an e-mail that is still being retried, so the supplier gets the order once.
    if order.email_status in ("queued", "failed"):
        cancel_unsent_emails(context, ORDER_EMAIL, order.id)
    if supplier.email:
        queue_email(context, ORDER_EMAIL, order.id, recipient=supplier.email, language=supplier.language)
    order.email_status = "queued" if supplier.email else "noAddress"


def send_order(context: WriteContext, order: Order, supplier: Supplier) -> None:
    reschedule_delivery(context, order, supplier)
    order.status = "sent"
    order.sent_at = context.now
    order.customer_number = supplier.customer_number
    add_event(context, order, "sent")
    queue_order_email(context, order, supplier)
    supplier_users = list_supplier_users(context, order)
    notify_about_order(context, supplier_users, "orderIncoming", order, date=order.delivery_date.isoformat())
    update_spend(context, order)
