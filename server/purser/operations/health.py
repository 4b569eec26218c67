"""Whether this process can serve requests."""

import os

import redis
import sqlalchemy.exc

from purser.core.redis_client import get_redis
from purser.core.schemas import ApiModel
from purser.core.settings import get_settings
from purser.operations.schema import is_schema_current


class Readiness(ApiModel):
    database: bool
    file_storage: bool
    redis: bool

    @property
    def is_ready(self) -> bool:
        """Orders commit without Redis, so its outage must not take the process out of service."""
        return self.database and self.file_storage


def is_database_ready() -> bool:
    try:
        return is_schema_current()
    except sqlalchemy.exc.SQLAlchemyError:
        return False


def is_redis_ready() -> bool:
    try:
        return bool(get_redis().ping())
    except redis.RedisError:
        return False


def check_readiness() -> Readiness:
    return Readiness(
        database=is_database_ready(),
        file_storage=os.access(get_settings().file_storage_directory, os.W_OK),
        redis=is_redis_ready(),
    )
