"""The Celery application. Tasks are idempotent, and a periodic sweep repeats any that is lost."""

from functools import cache

from celery import Celery

from purser.core.redis_client import REDIS_TIMEOUT_SECONDS, build_redis_key
from purser.core.settings import get_settings


@cache
def get_celery_app() -> Celery:
    app = Celery("purser", broker=get_settings().redis_url)
    app.conf.update(
        broker_transport_options={
            "global_keyprefix": build_redis_key("celery:"),
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry=False,
        task_reject_on_worker_lost=True,
        worker_enable_remote_control=False,
    )
    return app


def enqueue_task(name: str, *arguments: str) -> None:
    get_celery_app().send_task(name, args=arguments)
