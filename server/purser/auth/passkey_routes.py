"""A user's own passkeys, and the files by which iOS and Android associate the app with the domain."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, FastAPI

from purser.auth import passkeys, relying_party
from purser.auth.schemas import PasskeyCreate, PasskeyDocument
from purser.core.database import begin_snapshot, begin_transaction
from purser.organisations.dependencies import CurrentUserId
from purser.organisations.models import User


@asynccontextmanager
async def validate_settings(_app: FastAPI) -> AsyncIterator[None]:
    """Makes a mistyped fingerprint stop the start-up instead of a sign-in."""
    relying_party.get_passkey_settings()
    yield


router = APIRouter(lifespan=validate_settings)


@router.get("/me/passkeys")
def list_passkeys(user_id: CurrentUserId) -> list[PasskeyDocument]:
    with begin_snapshot() as session:
        return [
            PasskeyDocument.model_validate(passkey) for passkey in passkeys.list_passkeys(session, user_id)
        ]


@router.post("/me/passkey-options")
def create_passkey_registration_options(user_id: CurrentUserId) -> dict[str, Any]:
    """WebAuthn's PublicKeyCredentialCreationOptionsJSON."""
    with begin_snapshot() as session:
        return passkeys.create_registration_options(session, user_id)


@router.post("/me/passkeys", status_code=201)
def register_passkey(
    user_id: CurrentUserId, body: PasskeyCreate, background_tasks: BackgroundTasks
) -> PasskeyDocument:
    with begin_transaction() as session:
        passkey = passkeys.register_passkey(session, user_id, body)
        user = session.get_one(User, user_id)
    background_tasks.add_task(passkeys.send_registration_notice, user, passkey.name)
    return PasskeyDocument.model_validate(passkey)


@router.delete("/me/passkeys/{id}", status_code=204)
def remove_passkey(user_id: CurrentUserId, id: UUID) -> None:
    with begin_transaction() as session:
        passkeys.remove_passkey(session, user_id, id)


@router.get("/.well-known/apple-app-site-association")
def get_apple_association() -> dict[str, Any]:
    return relying_party.build_apple_association()


@router.get("/.well-known/assetlinks.json")
def get_asset_links() -> list[dict[str, Any]]:
    return relying_party.build_asset_links()
