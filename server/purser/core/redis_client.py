"""The Redis connection and the key prefix that separates deployments on one Redis server."""

from functools import cache

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

from purser.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1),
    )


def build_redis_key(name: str) -> str:
    return f"{get_settings().redis_prefix}:{name}"
