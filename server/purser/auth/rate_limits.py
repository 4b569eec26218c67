"""Limits sign-in requests per address and per client. Known and unknown addresses count alike."""

import math
import time
from functools import cache
from typing import Literal

import limits
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from purser.core.errors import RateLimitedError
from purser.core.redis_client import build_redis_key, get_redis
from purser.core.settings import get_settings

SignInStep = Literal["start", "verify"]


@cache
def get_rate_limiter() -> MovingWindowRateLimiter:
    storage = RedisStorage(
        get_settings().redis_url,
        connection_pool=get_redis().connection_pool,
        key_prefix=build_redis_key("limits"),
    )
    return MovingWindowRateLimiter(storage)


def count_attempt(limit_text: str, *identifiers: str) -> None:
    limit = limits.parse(limit_text)
    if not get_rate_limiter().hit(limit, *identifiers):
        reset_time = get_rate_limiter().get_window_stats(limit, *identifiers).reset_time
        raise RateLimitedError(retryAfterSeconds=max(1, math.ceil(reset_time - time.time())))


def count_client_attempt(client_address: str) -> None:
    count_attempt(get_settings().sign_in_limit_per_client, "client", client_address)


def count_address_attempt(step: SignInStep, email: str) -> None:
    count_attempt(get_settings().sign_in_limit_per_address, step, email)


def reset_address_attempts(email: str) -> None:
    for step in ("start", "verify"):
        get_rate_limiter().clear(limits.parse(get_settings().sign_in_limit_per_address), step, email)
