import io

import alembic.command

from purser.operations.schema import create_alembic_config


def test_migrations_match_the_models(environment):
    config = create_alembic_config()
    config.stdout = io.StringIO()

    alembic.command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"
