"""Registers and verifies passkeys. Each is discoverable, and unlocked by biometrics or the device's code."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Any
from uuid import UUID

import webauthn
from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from webauthn import helpers
from webauthn.helpers import structs
from webauthn.helpers.exceptions import WebAuthnException

from purser.auth.errors import InvalidPasskeyError, TooManyPasskeysError, UnknownPasskeyError
from purser.auth.models import Passkey
from purser.auth.relying_party import get_relying_party_id, list_origins
from purser.auth.schemas import PasskeyCreate
from purser.core.clock import get_current_time
from purser.core.errors import NotFoundError
from purser.core.mail import Email, send_email
from purser.core.redis_client import build_redis_key, get_redis
from purser.core.settings import get_settings
from purser.core.translation import Translator
from purser.organisations.models import Membership, User

CHALLENGE_LIFETIME_SECONDS = 300
MAX_PASSKEY_COUNT = 20
# WebAuthn's limit.
MAX_CREDENTIAL_ID_BYTES = 1023
SIGN_IN_SCOPE = "sign-in"

logger = logging.getLogger(__name__)


def build_challenge_key(scope: str, challenge: bytes) -> str:
    return build_redis_key(f"passkey-challenge:{scope}:{challenge.hex()}")


def issue_challenge(scope: str) -> bytes:
    """`scope` is `SIGN_IN_SCOPE`, or the id of the user who registers a passkey."""
    challenge = helpers.generate_challenge()
    get_redis().set(build_challenge_key(scope, challenge), "", ex=CHALLENGE_LIFETIME_SECONDS)
    return challenge


def consume_challenge(scope: str, client_data_json: bytes) -> bytes:
    """This is what stops a replay: the signature counter of a synced passkey is always 0."""
    challenge = helpers.parse_client_data_json(client_data_json).challenge
    if not get_redis().delete(build_challenge_key(scope, challenge)):
        raise InvalidPasskeyError(reason="its challenge is unknown, expired or used")
    return challenge


@contextmanager
def convert_verification_errors() -> Iterator[None]:
    # The library raises built-in errors for some malformed responses.
    try:
        yield
    except (WebAuthnException, ValueError, TypeError, LookupError, AttributeError) as error:
        raise InvalidPasskeyError(reason=ascii(error)[:300]) from error


def list_passkeys(session: Session, user_id: UUID) -> Sequence[Passkey]:
    return session.scalars(
        select(Passkey).where(Passkey.user_id == user_id).order_by(Passkey.created_at)
    ).all()


def require_free_slot(passkeys: Sequence[Passkey]) -> None:
    if len(passkeys) >= MAX_PASSKEY_COUNT:
        raise TooManyPasskeysError(maxCount=MAX_PASSKEY_COUNT)


def create_registration_options(session: Session, user_id: UUID) -> dict[str, Any]:
    user = session.get_one(User, user_id)
    passkeys = list_passkeys(session, user_id)
    require_free_slot(passkeys)
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(),
        rp_name=get_settings().app_name,
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=issue_challenge(str(user.id)),
        timeout=CHALLENGE_LIFETIME_SECONDS * 1000,
        authenticator_selection=structs.AuthenticatorSelectionCriteria(
            resident_key=structs.ResidentKeyRequirement.REQUIRED,
            user_verification=structs.UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            structs.PublicKeyCredentialDescriptor(id=passkey.credential_id) for passkey in passkeys
        ],
    )
    return helpers.options_to_json_dict(options)


def register_passkey(session: Session, user_id: UUID, payload: PasskeyCreate) -> Passkey:
    require_free_slot(list_passkeys(session, user_id))
    relying_party_id, origins = get_relying_party_id(), list_origins()
    with convert_verification_errors():
        credential = helpers.parse_registration_credential_json(payload.credential)
        verified = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=consume_challenge(str(user_id), credential.response.client_data_json),
            expected_rp_id=relying_party_id,
            expected_origin=origins,
            require_user_verification=True,
        )
    if len(verified.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        raise InvalidPasskeyError(reason=f"its credential id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes")
    passkey = session.scalar(
        insert(Passkey)
        .values(
            user_id=user_id,
            credential_id=verified.credential_id,
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
            name=payload.name,
            is_backed_up=verified.credential_backed_up,
            created_at=get_current_time(),
        )
        .on_conflict_do_nothing()
        .returning(Passkey)
    )
    if passkey is None:
        raise InvalidPasskeyError(reason="its credential id is already registered")
    return passkey


def send_registration_notice(user: User, passkey_name: str) -> None:
    """A passkey outlasts the session that added it, so its owner is told."""
    translator = Translator(user.language)
    email = Email(
        recipient=user.email,
        language=user.language,
        subject=translator.translate("passkeyAdded.subject"),
        paragraphs=[translator.translate("passkeyAdded.body", name=passkey_name)],
    )
    try:
        send_email(email)
    except OSError as error:
        logger.error("Sending the passkey notice of user %s failed: %r", user.id, error)


def remove_passkey(session: Session, user_id: UUID, passkey_id: UUID) -> None:
    statement = (
        delete(Passkey).where(Passkey.id == passkey_id, Passkey.user_id == user_id).returning(Passkey.id)
    )
    if session.scalar(statement) is None:
        raise NotFoundError(entity="passkey", id=str(passkey_id))


def create_sign_in_options() -> dict[str, Any]:
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(),
        challenge=issue_challenge(SIGN_IN_SCOPE),
        timeout=CHALLENGE_LIFETIME_SECONDS * 1000,
        user_verification=structs.UserVerificationRequirement.REQUIRED,
    )
    return helpers.options_to_json_dict(options)


def verify_assertion(session: Session, assertion: dict[str, Any]) -> User:
    """Return the user whose passkey signed `assertion`."""
    with convert_verification_errors():
        credential = helpers.parse_authentication_credential_json(assertion)
        challenge = consume_challenge(SIGN_IN_SCOPE, credential.response.client_data_json)
    is_member = exists().where(Membership.user_id == Passkey.user_id, Membership.active)
    passkey = session.scalar(
        select(Passkey).where(Passkey.credential_id == credential.raw_id, is_member).with_for_update()
    )
    if passkey is None:
        raise UnknownPasskeyError
    # The library does not compare the user handle.
    if credential.response.user_handle != passkey.user_id.bytes:
        raise InvalidPasskeyError(reason="its user handle is not that of the credential's owner")
    relying_party_id, origins = get_relying_party_id(), list_origins()
    with convert_verification_errors():
        verified = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=relying_party_id,
            expected_origin=origins,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = verified.new_sign_count
    passkey.is_backed_up = verified.credential_backed_up
    passkey.last_used_at = get_current_time()
    return session.get_one(User, passkey.user_id)
