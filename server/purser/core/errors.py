"""Coded domain errors. Each feature subclasses `DomainError`; the app translates by `code`."""

from typing import Any, ClassVar

from pydantic import ValidationError

from purser.core.schemas import ApiModel

MAX_REPORTED_FIELD_COUNT = 10


class Problem(ApiModel):
    """RFC 9457 problem details, extended by a stable `code` and its `params`."""

    type: str
    title: str
    status: int
    detail: str
    code: str
    params: dict[str, Any]


class DomainError(Exception):
    code: ClassVar[str]
    status: ClassVar[int] = 422
    detail_template: ClassVar[str]

    def __init__(self, **params: Any) -> None:
        super().__init__(self.detail_template.format(**params))
        self.params = params

    def build_problem(self) -> Problem:
        return Problem(
            type=f"urn:purser:error:{self.code}",
            title=self.code.replace("_", " ").capitalize(),
            status=self.status,
            detail=str(self),
            code=self.code,
            params=self.params,
        )


class InvalidRequestError(DomainError):
    code = "invalid_request"
    detail_template = "Invalid input: {reason}"


class InvalidTokenError(DomainError):
    code = "invalid_token"
    status = 401
    detail_template = "The token is missing, expired or revoked."


class ForbiddenError(DomainError):
    code = "forbidden"
    status = 403
    detail_template = "The action requires one of the roles {roles}."


class NotFoundError(DomainError):
    code = "not_found"
    status = 404
    detail_template = "No {entity} with id {id} exists or is visible to the caller."


class AlreadyExistsError(DomainError):
    code = "already_exists"
    status = 409
    detail_template = "A {entity} with id {id} already exists."


class RateLimitedError(DomainError):
    code = "rate_limited"
    status = 429
    detail_template = "Too many attempts; retry in {retryAfterSeconds} seconds."


class ServiceUnavailableError(DomainError):
    code = "service_unavailable"
    status = 503
    detail_template = "The {dependency} is busy or unreachable; retry the request."


def describe_validation_errors(errors: list[Any]) -> str:
    """Join pydantic's error dictionaries to `field.path: message; ...`."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}" for error in errors[:MAX_REPORTED_FIELD_COUNT]
    )


def convert_validation_error(error: ValidationError) -> InvalidRequestError:
    return InvalidRequestError(reason=describe_validation_errors(error.errors()))


def list_error_codes() -> list[str]:
    return sorted(error_class.code for error_class in DomainError.__subclasses__())
