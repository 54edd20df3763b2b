"""Settings, read from environment variables of the same name in upper case."""

from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "lullwing"
    """Separates deployments that share one Redis database."""
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: str
    """The server's external address, used in share links."""
    trusted_proxy_count: int = Field(default=0, ge=0)
    """The number of reverse proxies that append to `X-Forwarded-For`."""

    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str

    weather_input_url: str | None = None
    observation_input_url: str | None = None
