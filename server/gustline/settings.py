"""The server's settings."""

from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from pydantic import AfterValidator, BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[str, Field(pattern=r"^https?://\S+$"), AfterValidator(lambda url: url.rstrip("/"))]


class FitnessPlatform(BaseModel):
    """Read from variables such as FITNESS_A__CLIENT_ID."""

    name: str
    client_id: str
    client_secret: SecretStr
    scope: str | None = None
    authorize_url: str
    token_url: str
    upload_url: str
    revoke_url: str | None = None


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl = "http://localhost:8000"
    trusted_proxy_count: int = Field(default=0, ge=0)
    rate_limits_enabled: bool = True
    media_directory: Path = Path("var/media")
    media_quota_megabytes: int = Field(default=10_240, ge=0)
    tile_archive_path: Path = Path(__file__).parent.parent / "data" / "spots.pmtiles"
    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["none", "starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "Gustline <no-reply@localhost>"
    fitness_a: FitnessPlatform | None = None
    fitness_b: FitnessPlatform | None = None
    terms_url: str | None = None
    privacy_url: str | None = None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_secret_key() -> str:
    return get_settings().secret_key.get_secret_value()
