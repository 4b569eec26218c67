from fastapi import APIRouter, BackgroundTasks, Depends, Request

from purser.auth import codes, rate_limits, service
from purser.auth.schemas import CodeVerification, RefreshRequest, SignInResult, SignInStart, Tokens
from purser.core.database import begin_transaction
from purser.core.errors import InvalidTokenError

router = APIRouter(prefix="/auth", tags=["auth"])


def limit_client(request: Request) -> None:
    rate_limits.count_client_attempt(request.client.host if request.client else "")


@router.post("/start", status_code=204, dependencies=[Depends(limit_client)])
def start_sign_in(body: SignInStart, background_tasks: BackgroundTasks) -> None:
    """Mail a one-time code. The answer is the same for an unknown address."""
    rate_limits.count_address_attempt("start", body.email)
    background_tasks.add_task(codes.send_code, body.email)


@router.post("/verify", dependencies=[Depends(limit_client)])
def verify_sign_in(body: CodeVerification) -> SignInResult:
    rate_limits.count_address_attempt("verify", body.email)
    with begin_transaction() as session:
        result = service.sign_in(session, codes.consume_code(session, body.email, body.code))
    rate_limits.reset_address_attempts(body.email)
    return result


@router.post("/refresh")
def refresh_tokens(body: RefreshRequest) -> Tokens:
    with begin_transaction() as session:
        tokens = service.rotate_tokens(session, body.refresh_token)
    # Raised after the commit, which stores the revocation of a reused token.
    if tokens is None:
        raise InvalidTokenError
    return tokens


@router.post("/sign-out", status_code=204)
def sign_out(body: RefreshRequest) -> None:
    with begin_transaction() as session:
        service.sign_out(session, body.refresh_token)
