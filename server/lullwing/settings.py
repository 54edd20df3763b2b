"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from string import Formatter
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
DEFAULT_KEY_TEMPLATE = (
    "gfs.{date}/{cycle_hour}/atmos/gfs.t{cycle_hour}z.pgrb2.{resolution}.f{forecast_hour}"
)
KEY_TEMPLATE_FIELDS = {"date", "cycle_hour", "resolution", "forecast_hour"}
MAX_STEP_INTERVAL_HOURS = 12
MAX_HORIZON_HOURS = 384


class WeatherSettings(BaseSettings):
    """Each `*_url` is a directory or a bucket, in a form that `open_file_store` accepts."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    weather_input_url: str | None = None
    observation_input_url: str | None = None
    weather_key_template: str = DEFAULT_KEY_TEMPLATE
    weather_resolution: Literal["0p25", "1p00"] | None = None
    """By default, the finest resolution of which a cycle has any file."""
    weather_step_interval_hours: int | None = Field(default=None, ge=1, le=MAX_STEP_INTERVAL_HOURS)
    """By default, the interval at which the input has steps."""
    weather_horizon_hours: int = Field(default=66, ge=1, le=MAX_HORIZON_HOURS)
    weather_derived_url: str = "var/derived-runs"
    """Where ingested runs are published. Every machine must reach it."""
    weather_cache_directory: Path = Path("var/weather-cache")
    """This machine's copy of the published runs, and its scratch space for an ingest."""

    @field_validator("weather_key_template")
    @classmethod
    def validate_key_template(cls, template: str) -> str:
        fields = {field[1:] for field in Formatter().parse(template) if field[1] is not None}
        if fields != {(name, "", None) for name in KEY_TEMPLATE_FIELDS}:
            raise ValueError(f"must have exactly the plain fields {sorted(KEY_TEMPLATE_FIELDS)}")
        return template


class Settings(WeatherSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "lullwing"
    """Separates deployments that share one Redis database."""
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    public_url: str = Field(pattern=r"^https?://")
    """The server's external address, used in share links."""
    trusted_proxy_count: int = Field(default=0, ge=0)
    """The number of reverse proxies that append to `X-Forwarded-For`."""

    mail_server: str
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str
