from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context

import pytest

from dev.database import create_temporary_database
from lullwing.adapters.file_store import DirectoryStore
from lullwing.app import create_app
from lullwing.interfaces import SourceUnavailableError
from lullwing.models.base import db
from lullwing.services.observation_polling import import_storm_advisories
from lullwing.services.observations import DatabaseObservations
from tests.support.observation_files import build_sigmet, write_sigmets
from tests.support.storms import build_path


def test_read_in_a_worker_thread_releases_its_connection(app, clock, tmp_path):
    write_sigmets(tmp_path, build_sigmet())
    get_areas = DatabaseObservations().get_storm_advisories

    with app.app_context(), ThreadPoolExecutor() as executor:
        import_storm_advisories(DirectoryStore(tmp_path), clock.now)
        db.session.commit()
        areas = executor.submit(copy_context().run, get_areas, build_path()).result()

        assert (len(areas), db.engine.pool.checkedout()) == (1, 0)


def test_database_error_makes_the_source_unavailable(settings, services):
    with create_temporary_database(settings.database_url) as unmigrated_url:
        app = create_app(settings.model_copy(update={"database_url": unmigrated_url}), services)
        with app.app_context():
            with pytest.raises(SourceUnavailableError, match=r"sigmet\.json"):
                DatabaseObservations().get_storm_advisories(build_path())
            db.engine.dispose()
