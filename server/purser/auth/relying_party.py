"""The domain that passkeys are bound to, and the apps that may use them."""

import re
from functools import cache
from typing import Annotated, Any

from pydantic import BeforeValidator, Field, StringConstraints
from pydantic_settings import BaseSettings, NoDecode
from webauthn.helpers import bytes_to_base64url

from purser.core.settings import get_settings

ANDROID_RELATIONS = [
    "delegate_permission/common.handle_all_urls",
    "delegate_permission/common.get_login_creds",
]


def split_list(value: str | list[str]) -> list[str]:
    return re.findall(r"[^,\s]+", value) if isinstance(value, str) else value


IosAppId = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$")]
Fingerprint = Annotated[
    str, StringConstraints(to_upper=True, pattern=r"^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$")
]


class PasskeySettings(BaseSettings):
    # None: the host of PUBLIC_URL.
    passkey_domain: str | None = None
    ios_app_ids: Annotated[list[IosAppId], NoDecode, BeforeValidator(split_list)] = Field(
        default_factory=list
    )
    android_package_name: str = "app.purser.mobile"
    android_certificate_fingerprints: Annotated[list[Fingerprint], NoDecode, BeforeValidator(split_list)] = (
        Field(default_factory=list)
    )


@cache
def get_passkey_settings() -> PasskeySettings:
    return PasskeySettings()


def get_relying_party_id() -> str:
    return get_passkey_settings().passkey_domain or get_settings().public_url.host or ""


def list_origins() -> list[str]:
    """iOS reports the domain as the origin, and Android the hash of the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in get_passkey_settings().android_certificate_fingerprints
    ]
    return [f"https://{get_relying_party_id()}", *android_origins, *get_settings().cors_origins]


def build_apple_association() -> dict[str, Any]:
    return {"webcredentials": {"apps": get_passkey_settings().ios_app_ids}}


def build_asset_links() -> list[dict[str, Any]]:
    settings = get_passkey_settings()
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return (
        [{"relation": ANDROID_RELATIONS, "target": target}]
        if settings.android_certificate_fingerprints
        else []
    )
