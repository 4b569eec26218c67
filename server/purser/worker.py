"""The background worker. Run it with `celery --app purser.worker worker --beat`."""

from purser.core.jobs import get_celery_app
from purser.notifications.outbox import DELIVER_TASK_NAME, deliver_due_emails
from purser.orders import emails as order_emails
from purser.orders import tasks as order_tasks
from purser.people import emails as people_emails
from purser.suppliers import emails as supplier_emails

OUTBOX_SWEEP_INTERVAL_SECONDS = 15
REMINDER_INTERVAL_SECONDS = 60

EMAIL_KINDS = [*order_emails.EMAIL_KINDS, *people_emails.EMAIL_KINDS, *supplier_emails.EMAIL_KINDS]

app = get_celery_app()


@app.task(name=DELIVER_TASK_NAME)
def deliver_emails() -> None:
    deliver_due_emails(EMAIL_KINDS)


@app.task(name="purser.send_approval_reminders")
def send_approval_reminders() -> None:
    order_tasks.send_due_reminders()


app.add_periodic_task(OUTBOX_SWEEP_INTERVAL_SECONDS, deliver_emails.s())
app.add_periodic_task(REMINDER_INTERVAL_SECONDS, send_approval_reminders.s())
