from typing import Annotated

from pydantic import StringConstraints

from purser.core.schemas import ApiModel, EmailAddress, Note, RequestModel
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
