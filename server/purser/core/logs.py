"""Logs as JSON lines on standard error, each with the id of the request that caused it."""

import logging
import logging.config
from contextvars import ContextVar
from time import perf_counter
from uuid import uuid4

from pythonjsonlogger.json import JsonFormatter
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from purser.core.settings import get_settings

REQUEST_ID_HEADER = "X-Request-Id"

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)
request_logger = logging.getLogger("purser.requests")


def add_request_id(record: logging.LogRecord) -> bool:
    if request_id := current_request_id.get():
        record.requestId = request_id
    return True


def configure_logging() -> None:
    formatter = {
        "()": JsonFormatter,
        "fmt": ["levelname", "name", "message"],
        "rename_fields": {"levelname": "level", "name": "logger", "exc_info": "exception"},
        "timestamp": True,
    }
    handler = {"class": "logging.StreamHandler", "formatter": "json", "filters": [add_request_id]}
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": formatter},
            "handlers": {"stderr": handler},
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "purser": {"level": get_settings().log_level},
                "uvicorn": {"handlers": [], "propagate": True},
                # It prints whole URLs, which hold search texts and the punch-out hook's token.
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )


class RequestLogMiddleware:
    """Gives each request an id, and logs its route's template, never its URL, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        current_request_id.set(request_id)
        started_at = perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                "route": getattr(scope.get("route"), "path", None),
                "status": status,
                "milliseconds": round((perf_counter() - started_at) * 1000, 1),
            }
            request_logger.info("Request", extra=fields)
