"""Server settings, read from the environment."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AnyHttpUrl, AnyUrl, Field, SecretStr, UrlConstraints, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps", "smtp+starttls"])]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    redis_url: str
    smtp_url: SmtpUrl
    mail_from: str
    jwt_secret: SecretStr
    public_url: AnyHttpUrl
    file_storage_directory: Path
    cors_origins: Annotated[list[str], NoDecode] = Field(default_factory=list)
    app_name: str = "Purser"
    app_download_url: AnyHttpUrl | None = None
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    redis_prefix: str = "purser"
    database_pool_size: int = 10
    sign_in_limit_per_address: str = "10/hour"
    sign_in_limit_per_client: str = "300/hour"

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_commas(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, value: SecretStr) -> SecretStr:
        secret = value.get_secret_value()
        if len(secret) < MIN_SECRET_LENGTH or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"JWT_SECRET must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return value


@cache
def get_settings() -> Settings:
    return Settings()
