"""The background worker. Run it with `celery --app purser.worker worker --beat`."""

import gc
from uuid import UUID

from celery.signals import setup_logging

from purser.core.jobs import get_celery_app
from purser.core.logs import configure_logging
from purser.notifications.outbox import DELIVER_TASK_NAME, deliver_due_emails
from purser.operations.clean_up import delete_expired_rows
from purser.orders import emails as order_emails
from purser.orders import tasks as order_tasks
from purser.people import emails as people_emails
from purser.price_lists import tasks as price_list_tasks
from purser.price_lists.service import IMPORT_TASK_NAME
from purser.suppliers import emails as supplier_emails

OUTBOX_SWEEP_INTERVAL_SECONDS = 15
REMINDER_INTERVAL_SECONDS = 60
IMPORT_SWEEP_INTERVAL_SECONDS = 30
CLEAN_UP_INTERVAL_SECONDS = 3600

EMAIL_KINDS = [*order_emails.EMAIL_KINDS, *people_emails.EMAIL_KINDS, *supplier_emails.EMAIL_KINDS]

# An import allocates several objects per row. At Python's default, collecting takes a third of its CPU time.
GC_ALLOCATION_THRESHOLD = 50_000

gc.set_threshold(GC_ALLOCATION_THRESHOLD)
app = get_celery_app()


@setup_logging.connect
def set_up_logging(**_arguments: object) -> None:
    configure_logging()


@app.task(name=DELIVER_TASK_NAME)
def deliver_emails() -> None:
    deliver_due_emails(EMAIL_KINDS)


@app.task(name="purser.send_approval_reminders")
def send_approval_reminders() -> None:
    order_tasks.send_due_reminders()


@app.task(name=IMPORT_TASK_NAME)
def import_price_list(import_id: str) -> None:
    price_list_tasks.run_import_job(UUID(import_id))


@app.task(name="purser.sweep_price_list_imports")
def sweep_price_list_imports() -> None:
    price_list_tasks.sweep_imports()


@app.task(name="purser.clean_up")
def clean_up() -> None:
    delete_expired_rows()


app.add_periodic_task(CLEAN_UP_INTERVAL_SECONDS, clean_up.s())
app.add_periodic_task(IMPORT_SWEEP_INTERVAL_SECONDS, sweep_price_list_imports.s())
app.add_periodic_task(OUTBOX_SWEEP_INTERVAL_SECONDS, deliver_emails.s())
app.add_periodic_task(REMINDER_INTERVAL_SECONDS, send_approval_reminders.s())
