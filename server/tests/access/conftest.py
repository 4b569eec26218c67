import pytest
from sqlalchemy import event

from purser.core.database import get_engine
from tests.access.scenario import create_scenario


@pytest.fixture(scope="session")
def scenarios(client):
    return create_scenario(client), create_scenario(client)


@pytest.fixture
def scenario(scenarios):
    """Every commit becomes a rollback, so that each request meets the same records."""

    def roll_back(connection):
        connection.connection.rollback()

    event.listen(get_engine(), "commit", roll_back)
    yield scenarios[0]
    event.remove(get_engine(), "commit", roll_back)


@pytest.fixture
def foreign_scenario(scenarios):
    return scenarios[1]
