from typing import Any

from fastapi import APIRouter, BackgroundTasks, Depends, Request

from purser.auth import codes, passkey_routes, passkeys, rate_limits, service
from purser.auth.schemas import (
    CodeVerification,
    PasskeyVerification,
    RefreshRequest,
    SignInResult,
    SignInStart,
    Tokens,
)
from purser.core.database import begin_transaction
from purser.core.errors import InvalidTokenError

router = APIRouter(tags=["auth"])
router.include_router(passkey_routes.router)


def limit_client(request: Request) -> None:
    rate_limits.count_client_attempt(request.client.host if request.client else "")


@router.post("/auth/start", status_code=204, dependencies=[Depends(limit_client)])
def start_sign_in(body: SignInStart, background_tasks: BackgroundTasks) -> None:
    """Mail a one-time code. The answer is the same for an unknown address."""
    rate_limits.count_address_attempt("start", body.email)
    background_tasks.add_task(codes.send_code, body.email)


@router.post("/auth/passkey-options", dependencies=[Depends(limit_client)])
def create_passkey_sign_in_options() -> dict[str, Any]:
    """WebAuthn's PublicKeyCredentialRequestOptionsJSON. It names no user, so it reveals no address."""
    return passkeys.create_sign_in_options()


@router.post("/auth/verify", dependencies=[Depends(limit_client)])
def verify_sign_in(body: CodeVerification | PasskeyVerification) -> SignInResult:
    if isinstance(body, PasskeyVerification):
        with begin_transaction() as session:
            return service.sign_in(session, passkeys.verify_assertion(session, body.passkey))
    rate_limits.count_address_attempt("verify", body.email)
    with begin_transaction() as session:
        result = service.sign_in(session, codes.consume_code(session, body.email, body.code))
    rate_limits.reset_address_attempts(body.email)
    return result


@router.post("/auth/refresh")
def refresh_tokens(body: RefreshRequest) -> Tokens:
    with begin_transaction() as session:
        tokens = service.rotate_tokens(session, body.refresh_token)
    # Raised after the commit, which stores the revocation of a reused token.
    if tokens is None:
        raise InvalidTokenError
    return tokens


@router.post("/auth/sign-out", status_code=204)
def sign_out(body: RefreshRequest) -> None:
    with begin_transaction() as session:
        service.sign_out(session, body.refresh_token)
