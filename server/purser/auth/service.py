"""Issues, rotates and revokes tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.orm import Session

from purser.auth.models import TokenFamily
from purser.auth.schemas import SignInResult, Tokens
from purser.core.clock import get_current_time
from purser.core.tokens import decode_token, encode_token
from purser.organisations.models import User
from purser.organisations.schemas import UserDocument

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
TOKEN_FAMILY_LIFETIME = timedelta(days=90)


def create_access_token(user_id: UUID) -> str:
    return encode_token("access", {"sub": str(user_id)}, get_current_time() + ACCESS_TOKEN_LIFETIME)


def create_tokens(family: TokenFamily) -> Tokens:
    refresh_claims = {"family": str(family.id), "sequence": family.sequence}
    return Tokens(
        access_token=create_access_token(family.user_id),
        refresh_token=encode_token("refresh", refresh_claims, family.expires_at),
    )


def sign_in(session: Session, user: User) -> SignInResult:
    expires_at = get_current_time() + TOKEN_FAMILY_LIFETIME
    family = TokenFamily(id=uuid4(), user_id=user.id, sequence=0, expires_at=expires_at)
    session.add(family)
    return SignInResult(**dict(create_tokens(family)), user=UserDocument.model_validate(user))


def rotate_tokens(session: Session, refresh_token: str) -> Tokens | None:
    """Return the next tokens, or None if `refresh_token` is revoked or reused. Reuse revokes its family.

    The newest token's predecessor is accepted again: its client may never have received the response.
    """
    claims = decode_token("refresh", refresh_token)
    family = session.get(TokenFamily, UUID(claims["family"]), with_for_update=True)
    if family is None:
        return None
    if claims["sequence"] < family.sequence - 1:
        session.delete(family)
        return None
    family.sequence = claims["sequence"] + 1
    return create_tokens(family)


def sign_out(session: Session, refresh_token: str) -> None:
    family_id = UUID(decode_token("refresh", refresh_token)["family"])
    session.execute(delete(TokenFamily).where(TokenFamily.id == family_id))
