from sqlalchemy import select

from purser.core.clock import get_current_time
from purser.core.database import begin_snapshot
from purser.orders.approvals import remind_deciders
from purser.orders.models import Order
from purser.organisations.context import begin_system_write


def send_due_reminders() -> None:
    """Remind the approvers of each pending order whose supplier's cut-off is near."""
    with begin_snapshot() as session:
        due_orders = session.execute(
            select(Order.org_id, Order.id).where(Order.remind_at <= get_current_time())
        ).all()
    for org_id, order_id in due_orders:
        with begin_system_write(org_id) as context:
            remind_deciders(context, order_id)
