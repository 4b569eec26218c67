"""One-time sign-in codes."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from purser.auth.errors import InvalidCodeError
from purser.auth.models import SignInCode
from purser.core.clock import get_current_time
from purser.core.database import begin_transaction
from purser.core.mail import Email, send_email
from purser.core.settings import get_settings
from purser.core.translation import Translator
from purser.organisations.models import Membership, User

CODE_LIFETIME_MINUTES = 10

logger = logging.getLogger(__name__)


def hash_code(email: str, code: str) -> str:
    secret = get_settings().jwt_secret.get_secret_value()
    return hmac.new(secret.encode(), f"sign-in:{email}:{code}".encode(), "sha256").hexdigest()


def issue_code(session: Session, user: User) -> str:
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_code(user.email, code),
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(SignInCode)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )
    return code


def compose_code_email(user: User, code: str) -> Email:
    translator = Translator(user.language)
    return Email(
        recipient=user.email,
        language=user.language,
        subject=translator.translate("signIn.subject"),
        paragraphs=[translator.translate("signIn.body", minutes=CODE_LIFETIME_MINUTES)],
        highlighted_text=code,
    )


def send_code(email: str) -> None:
    """Issue and mail a code if `email` has an active membership.

    Runs after the response, so that the response time does not reveal whether the address is known.
    The e-mail bypasses the outbox, which would have to store the code in plain text.
    """
    with begin_transaction() as session:
        is_member = exists().where(Membership.user_id == User.id, Membership.active)
        user = session.scalar(select(User).where(User.email == email, is_member))
        if user is None:
            return
        code = issue_code(session, user)
    try:
        send_email(compose_code_email(user, code))
    except OSError as error:
        logger.error("Sending the sign-in code of user %s failed: %r", user.id, error)


def consume_code(session: Session, email: str, code: str) -> User:
    user_id = session.scalar(
        delete(SignInCode)
        .where(
            SignInCode.user_id == select(User.id).where(User.email == email).scalar_subquery(),
            SignInCode.code_hash == hash_code(email, code),
            SignInCode.expires_at > get_current_time(),
        )
        .returning(SignInCode.user_id)
    )
    if user_id is None:
        raise InvalidCodeError
    return session.get_one(User, user_id)
