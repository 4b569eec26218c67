import pytest
from pydantic import ValidationError

from purser.core.settings import Settings


def test_a_missing_secret_is_refused(environment, monkeypatch):
    monkeypatch.delenv("JWT_SECRET")

    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings()


@pytest.mark.parametrize("secret", ["", "short", "a" * 64, "abcd" * 16])
def test_a_weak_secret_is_refused(environment, monkeypatch, secret):
    monkeypatch.setenv("JWT_SECRET", secret)

    with pytest.raises(ValidationError, match="JWT_SECRET must be at least 32 random characters"):
        Settings()
