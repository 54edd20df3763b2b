"""Checks PostgreSQL and Redis, then creates and migrates the development database."""

import sys

import psycopg
from flask_migrate import upgrade
from redis import Redis, RedisError

from dev.app import create_dev_app
from dev.database import CONNECT_TIMEOUT_SECONDS, create_database_if_absent
from dev.settings import DevSettings


def main() -> None:
    settings = DevSettings()
    try:
        create_database_if_absent(settings.database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable: start it or set DATABASE_URL ({reason})")
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Redis is not usable: start it or set REDIS_URL ({error})")
    with create_dev_app(settings).app_context():
        upgrade()


if __name__ == "__main__":
    main()
