from sqlalchemy import text

from purser.core.database import begin_transaction
from purser.core.settings import get_settings
from purser.operations.schema import get_expected_revision


def set_revision(revision):
    with begin_transaction() as session:
        session.execute(text("UPDATE alembic_version SET version_num = :revision"), {"revision": revision})


def test_a_running_process_is_live(client):
    assert client.get("/health/live").status_code == 204


def test_a_migrated_server_is_ready(client):
    response = client.get("/health/ready")

    assert (response.status_code, response.json()) == (
        200,
        {"database": True, "fileStorage": True, "redis": True},
    )


def test_an_outdated_schema_is_not_ready(client):
    set_revision("0001")
    response = client.get("/health/ready")
    set_revision(get_expected_revision())

    assert (response.status_code, response.json()["database"]) == (503, False)


def test_missing_file_storage_is_not_ready(client, monkeypatch, tmp_path):
    monkeypatch.setattr(get_settings(), "file_storage_directory", tmp_path / "missing")

    assert client.get("/health/ready").status_code == 503
