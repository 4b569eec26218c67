"""The HTTP application. Serve it with `uvicorn --factory purser.main:create_app`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from purser.auth.router import router as auth_router
from purser.catalogue.router import router as catalogue_router
from purser.core.error_handlers import register_error_handlers
from purser.core.errors import Problem, list_error_codes
from purser.core.logs import RequestLogMiddleware, configure_logging
from purser.core.settings import get_settings
from purser.invoices.router import router as invoices_router
from purser.operations.router import router as operations_router
from purser.orders.router import router as orders_router
from purser.organisations.router import router as organisations_router
from purser.people.router import router as people_router
from purser.price_lists.router import router as price_lists_router
from purser.punch_out.router import router as punch_out_router
from purser.receipts.router import router as receipts_router
from purser.reports.router import router as reports_router
from purser.stock.router import router as stock_router
from purser.stock_reports.router import router as stock_reports_router
from purser.sync.files import router as files_router
from purser.sync.live import VersionHub
from purser.sync.rest import router as rest_router
from purser.sync.router import router as sync_router

MAX_REQUEST_BYTES = 8 * 1024 * 1024
GZIP_LEVEL = 3

ROUTERS = [
    operations_router,
    auth_router,
    organisations_router,
    catalogue_router,
    orders_router,
    people_router,
    price_lists_router,
    punch_out_router,
    stock_router,
    receipts_router,
    invoices_router,
    stock_reports_router,
    reports_router,
    sync_router,
    files_router,
    rest_router,
]


@asynccontextmanager
async def run_version_hub(_app: FastAPI) -> AsyncIterator[dict[str, Any]]:
    hub = VersionHub()
    task = asyncio.create_task(hub.run())
    yield {"version_hub": hub}
    task.cancel()


def create_api() -> FastAPI:
    """The routes and their schema, without anything that needs settings."""
    app = FastAPI(
        title="Purser",
        version=version("purser"),
        lifespan=run_version_hub,
        max_body_size=MAX_REQUEST_BYTES,
        # The interactive pages load scripts from a third party's host.
        docs=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": Problem, "description": "An error, as application/problem+json."}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    document["components"]["schemas"]["Problem"]["properties"]["code"]["enum"] = list_error_codes()
    return document


def create_app() -> FastAPI:
    configure_logging()
    app = create_api()
    app.add_middleware(GZipMiddleware, minimum_size=2000, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware, allow_origins=get_settings().cors_origins, allow_methods=["*"], allow_headers=["*"]
    )
    app.add_middleware(RequestLogMiddleware)
    # The routes and schemas live as long as the process. Each full collection would otherwise traverse them.
    gc.freeze()
    return app
