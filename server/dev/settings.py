"""Localhost defaults for the settings that production requires."""

from pydantic import SecretStr

from lullwing.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://localhost:5432/lullwing_dev"
    redis_url: str = "redis://localhost:6379/0"
    redis_key_prefix: str = "lullwing_dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-of-lullwing")
    public_url: str = "http://127.0.0.1:8400"
    mail_server: str = "localhost"
    mail_sender: str = "Lullwing <hello@lullwing.example>"
