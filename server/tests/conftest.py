"""Fixtures for tests that need the application, on real PostgreSQL and Redis servers."""

import os
from pathlib import Path
from uuid import uuid4

import hypothesis
import pytest
from flask_migrate import upgrade

from dev.app import create_dev_app, create_dev_services
from dev.database import create_temporary_database, delete_all_rows
from dev.settings import DevSettings
from dev.state import DevState
from lullwing.app import create_app
from lullwing.models.base import db
from lullwing.models.user import User
from lullwing.services.sessions import create_session_token
from tests.support.clock import FrozenClock

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")

# boto3 otherwise looks for credentials at the instance metadata address.
os.environ["AWS_EC2_METADATA_DISABLED"] = "true"


@pytest.fixture(scope="session")
def archived_data_directory():
    directory = os.environ.get("ARCHIVED_WEATHER_DIRECTORY")
    if not directory:
        pytest.skip("ARCHIVED_WEATHER_DIRECTORY is not set")
    return Path(directory)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        with create_dev_app(DevSettings(database_url=url)).app_context():
            upgrade()
            db.engine.dispose()
        yield url


@pytest.fixture
def settings(database_url):
    return DevSettings(
        database_url=database_url,
        redis_key_prefix=f"lullwing_test_{uuid4().hex}",
        weather_input_url=None,
        observation_input_url=None,
    )


@pytest.fixture
def dev_state(settings):
    state = DevState(settings)
    yield state
    state.delete_all_keys()


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def services(settings, clock, dev_state):
    return create_dev_services(settings, clock)


@pytest.fixture
def app(settings, services):
    """The application with the dev fakes. Celery tasks run in the caller."""
    app = create_app(settings, services)
    app.config["PROPAGATE_EXCEPTIONS"] = True
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    yield app
    with app.app_context():
        delete_all_rows()
        db.engine.dispose()


@pytest.fixture
def guest_client(app):
    return app.test_client()


@pytest.fixture
def create_user_client(app, settings, clock):
    """Return a function that creates an account and a test client that holds its token."""

    def create_client(email):
        with app.app_context():
            user = User(email=email, created_at=clock.now)
            token = create_session_token(user, settings.secret_key, clock.now)
            db.session.commit()
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        client.user_id = user.id
        return client

    return create_client


@pytest.fixture
def user_client(create_user_client):
    return create_user_client("ada@example.com")
