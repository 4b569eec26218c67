"""Each pytest process has its own database, Redis prefix and SMTP server. Each test has its own hotel."""

import os
import tempfile
from pathlib import Path
from uuid import uuid4

import psycopg
import pytest
from dotenv import dotenv_values
from fastapi.testclient import TestClient
from sqlalchemy import make_url, update

from purser.core.database import after_commit_executor, begin_transaction, get_engine
from purser.core.redis_client import get_redis
from purser.main import create_app
from purser.notifications.models import OutboxEmail
from purser.operations.commands import migrate
from tests.factories import Hotel
from tests.mail_server import MailServer

DEV_DIRECTORY = Path(__file__).parents[2] / "dev"
DEV_SETTINGS = dotenv_values(DEV_DIRECTORY / "settings.env") | dotenv_values(
    DEV_DIRECTORY / "settings.local.env"
)


@pytest.fixture(scope="session")
def mail_server():
    server = MailServer()
    server.controller.start()
    yield server
    server.controller.stop()


@pytest.fixture(scope="session")
def environment(mail_server):
    run_name = f"purser_test_{uuid4().hex}"
    postgres_url = DEV_SETTINGS["POSTGRES_URL"]
    with (
        psycopg.connect(postgres_url, autocommit=True) as connection,
        tempfile.TemporaryDirectory() as directory,
    ):
        connection.execute(f"CREATE DATABASE {run_name}")
        os.environ.update(
            DATABASE_URL=make_url(postgres_url).set(database=run_name).render_as_string(hide_password=False),
            REDIS_URL=DEV_SETTINGS["REDIS_URL"],
            REDIS_PREFIX=run_name,
            SMTP_URL=f"smtp://127.0.0.1:{mail_server.controller.port}",
            MAIL_FROM=DEV_SETTINGS["MAIL_FROM"],
            JWT_SECRET=DEV_SETTINGS["JWT_SECRET"],
            PUBLIC_URL="https://purser.example",
            FILE_STORAGE_DIRECTORY=directory,
            SIGN_IN_LIMIT_PER_CLIENT="100000/hour",
        )
        migrate()
        yield
        after_commit_executor.shutdown()
        get_engine().dispose()
        connection.execute(f"DROP DATABASE {run_name} WITH (FORCE)")
    for key in get_redis().scan_iter(f"{run_name}:*"):
        get_redis().delete(key)


@pytest.fixture(scope="session")
def client(environment):
    with TestClient(create_app()) as test_client:
        yield test_client


@pytest.fixture
def mailbox(environment, mail_server):
    """The SMTP server, emptied, with nothing from earlier tests left in the outbox."""
    with begin_transaction() as session:
        session.execute(update(OutboxEmail).values(next_attempt_at=None))
    mail_server.reset()
    return mail_server


@pytest.fixture
def hotel(client):
    return Hotel(client)


@pytest.fixture
def other_hotel(client):
    return Hotel(client)


@pytest.fixture
def requester(hotel):
    return hotel.create_member("requester", displayName="Head chef", approvalLimit="500")


@pytest.fixture
def approver(hotel):
    return hotel.create_member("approver", displayName="General manager")
