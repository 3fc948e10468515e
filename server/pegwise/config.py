"""Settings, read from the environment and from `server/.env`."""

from contextlib import suppress
from pathlib import Path
from typing import Literal

from pydantic import Field, FilePath, NameEmail, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MIN_JWT_SECRET_LENGTH = 32


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        with suppress(ArgumentError, ValueError):
            if make_url(database_url).get_backend_name() in ("postgres", "postgresql"):
                return database_url
        raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")


class Settings(DatabaseSettings):
    # A scheduled job holds one connection for its lock and works on another.
    database_pool_size: int = Field(default=10, ge=2)
    jwt_secret: SecretStr = Field(min_length=MIN_JWT_SECRET_LENGTH)
    access_token_seconds: PositiveInt = 15 * 60

    media_directory: Path = SERVER_DIRECTORY / "var" / "media"
    media_quota_bytes: PositiveInt = 5 * 1024**3

    apple_client_id: str | None = None
    apple_keys_url: str = "https://appleid.apple.com/auth/keys"

    hourly_codes_per_address: PositiveInt = 6
    daily_codes_per_address: PositiveInt = 20
    hourly_codes_per_client: PositiveInt = 60
    hourly_sign_ins_per_client: PositiveInt = 300


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_ca_file: FilePath | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: NameEmail


class ProductionSettings(Settings, SmtpSettings):
    """Everything that `pegwise serve` reads."""
