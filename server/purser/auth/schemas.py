from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, StringConstraints

from purser.core.schemas import ApiModel, EmailAddress, Name, Note, RequestModel
from purser.organisations.schemas import UserDocument


class SignInStart(RequestModel):
    email: EmailAddress


class CodeVerification(RequestModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class RefreshRequest(RequestModel):
    refresh_token: Note


class Tokens(ApiModel):
    access_token: str
    refresh_token: str


class SignInResult(Tokens):
    user: UserDocument


class PasskeyVerification(RequestModel):
    passkey: dict[str, Any] = Field(description="WebAuthn's AuthenticationResponseJSON.")


class PasskeyCreate(RequestModel):
    name: Name
    credential: dict[str, Any] = Field(description="WebAuthn's RegistrationResponseJSON.")


class PasskeyDocument(ApiModel):
    id: UUID
    name: str
    is_backed_up: bool
    created_at: datetime
    last_used_at: datetime | None
