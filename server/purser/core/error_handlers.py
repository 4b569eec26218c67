"""Maps exceptions to RFC 9457 responses."""

import logging

import redis
import sqlalchemy.exc
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from purser.core.errors import (
    DomainError,
    InvalidRequestError,
    Problem,
    ServiceUnavailableError,
    describe_validation_errors,
)

logger = logging.getLogger(__name__)


def build_problem_response(problem: Problem, headers: dict[str, str] | None = None) -> Response:
    return Response(problem.model_dump_json(), problem.status, headers, "application/problem+json")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> Response:
        return build_problem_response(error.build_problem())

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        reason = describe_validation_errors(list(error.errors()))
        return build_problem_response(InvalidRequestError(reason=reason).build_problem())

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        problem = InvalidRequestError(reason=error.detail).build_problem()
        problem.status = error.status_code
        return build_problem_response(problem, dict(error.headers or {}))

    # OperationalError covers a lock timeout and a lost connection; TimeoutError is an exhausted pool.
    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> Response:
        logger.warning("Database unavailable: %r", error)
        return build_problem_response(ServiceUnavailableError(dependency="database").build_problem())

    @app.exception_handler(redis.RedisError)
    async def handle_redis_error(_request: Request, error: Exception) -> Response:
        logger.warning("Redis unavailable: %r", error)
        return build_problem_response(ServiceUnavailableError(dependency="Redis server").build_problem())
