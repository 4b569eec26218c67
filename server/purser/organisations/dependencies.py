"""FastAPI dependencies that identify the caller. They do not touch the database."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from purser.core.errors import InvalidTokenError
from purser.core.tokens import decode_token
from purser.organisations.context import Principal

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_user_id(credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise InvalidTokenError
    return UUID(decode_token("access", credentials.credentials)["sub"])


CurrentUserId = Annotated[UUID, Depends(get_user_id)]


async def get_principal(
    user_id: CurrentUserId, org_id: Annotated[UUID, Header(alias="X-Organisation-Id")]
) -> Principal:
    return Principal(user_id=user_id, org_id=org_id)


CurrentPrincipal = Annotated[Principal, Depends(get_principal)]
