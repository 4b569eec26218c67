"""Signs and verifies the access and refresh tokens."""

from datetime import datetime
from functools import cache
from typing import Any, Literal

import jwt

from purser.core.errors import InvalidTokenError
from purser.core.settings import get_settings

ALGORITHM = "HS256"

TokenAudience = Literal["access", "refresh"]


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(audience: TokenAudience, claims: dict[str, Any], expires_at: datetime) -> str:
    return jwt.encode({**claims, "aud": audience, "exp": expires_at}, get_signing_key(), ALGORITHM)


def decode_token(audience: TokenAudience, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token, get_signing_key(), [ALGORITHM], audience=audience, options={"require": ["exp"]}
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
