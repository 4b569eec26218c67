"""The database's schema version."""

from functools import cache

from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from purser.core.database import get_engine


def create_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "purser:migrations")
    return config


@cache
def get_expected_revision() -> str | None:
    return ScriptDirectory.from_config(create_alembic_config()).get_current_head()


def is_schema_current() -> bool:
    with get_engine().connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == get_expected_revision()
