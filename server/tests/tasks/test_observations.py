from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import pytest
from sqlalchemy import event, func, select, text

from lullwing.models.base import db
from lullwing.models.observation import StoredAdvisoryArea, StoredPilotReport
from lullwing.services.observations import DatabaseObservations
from lullwing.tasks.observations import poll_observations
from tests.support.clock import START_TIME
from tests.support.observation_files import (
    REFUSED_FILE_CASES,
    REPORT_FILE_NAME,
    build_report_xml,
    build_sigmet,
    write_reports,
    write_sigmets,
)
from tests.support.storms import build_path


@pytest.fixture
def settings(settings, tmp_path):
    return settings.model_copy(update={"observation_input_url": str(tmp_path)})


@pytest.fixture(autouse=True)
def observations(app, tmp_path):
    """Write one record to each file, and hold an application context."""
    write_reports(tmp_path, build_report_xml())
    write_sigmets(tmp_path, build_sigmet())
    with app.app_context():
        yield DatabaseObservations()


def get_reports(observations, since=START_TIME):
    return observations.get_pilot_reports(build_path(), since)


def get_areas(observations):
    return observations.get_storm_advisories(build_path())


def count_rows():
    return [
        db.session.scalar(select(func.count()).select_from(table))
        for table in (StoredPilotReport, StoredAdvisoryArea)
    ]


def test_feeds_are_unknown_before_the_first_poll(observations):
    assert (get_reports(observations), get_areas(observations)) == (None, None)


def test_poll_does_nothing_without_an_input_url(settings):
    settings.observation_input_url = None

    poll_observations()

    assert count_rows() == [0, 0]


def test_poll_stores_both_feeds(observations):
    poll_observations()

    assert [report.aircraft_type for report in get_reports(observations)] == ["Boeing 737"]
    assert [area.outline[0] for area in get_areas(observations)] == [(8, -1)]


def test_concurrent_polls_store_no_duplicates(app, caplog):
    barrier = Barrier(4)

    def poll_in_thread(_):
        barrier.wait()
        with app.app_context():
            poll_observations.run()

    with ThreadPoolExecutor(barrier.parties) as executor:
        list(executor.map(poll_in_thread, range(barrier.parties)))

    assert count_rows() == [1, 1]
    assert caplog.messages == []


def test_reports_outlast_the_file_that_held_them(observations, tmp_path, clock):
    poll_observations()
    clock.advance_time(hours=3)
    write_reports(tmp_path, build_report_xml(observed_at=clock.now))

    poll_observations()

    assert len(get_reports(observations)) == 2
    assert len(get_reports(observations, since=clock.now)) == 1


def test_withdrawn_advisory_disappears_at_the_next_poll(observations, tmp_path):
    poll_observations()
    assert len(get_areas(observations)) == 1
    write_sigmets(tmp_path, build_sigmet(hazard="ICE"))

    poll_observations()

    assert len(get_areas(observations)) == 0


def test_old_reports_and_expired_advisories_are_pruned(clock):
    poll_observations()
    clock.advance_time(hours=3, seconds=1)

    poll_observations()

    assert count_rows() == [0, 0]


def test_report_dated_in_the_future_is_pruned(tmp_path):
    future_report = build_report_xml(observed_at=START_TIME + timedelta(days=30))
    write_reports(tmp_path, build_report_xml(), future_report)

    poll_observations()

    assert count_rows() == [1, 1]


def test_feeds_become_unknown_3_h_after_their_newest_record(observations, clock):
    poll_observations()

    clock.advance_time(hours=3, seconds=1)

    assert (get_reports(observations), get_areas(observations)) == (None, None)


def test_missing_file_makes_its_feed_unknown_and_keeps_its_rows(observations, tmp_path):
    poll_observations()
    (tmp_path / REPORT_FILE_NAME).unlink()

    poll_observations()

    assert get_reports(observations) is None
    assert count_rows() == [1, 1]


@pytest.mark.parametrize(("file_name", "build_content", "expected_reason"), REFUSED_FILE_CASES)
def test_refused_file_is_logged_and_stored_records_stay(
    observations, tmp_path, caplog, file_name, build_content, expected_reason
):
    poll_observations()
    (tmp_path / file_name).write_bytes(build_content())

    poll_observations()

    [log_line] = caplog.messages
    assert log_line.startswith(file_name)
    assert expected_reason in log_line
    assert (len(get_reports(observations)), len(get_areas(observations))) == (1, 1)


def test_refused_file_does_not_stop_the_other_feed(tmp_path):
    (tmp_path / REPORT_FILE_NAME).write_bytes(b"")

    poll_observations()

    assert count_rows() == [0, 1]


@pytest.fixture
def failing_report_inserts():
    db.session.execute(text("ALTER TABLE pilot_reports ADD CONSTRAINT reject_all CHECK (false)"))
    db.session.commit()
    yield
    db.session.execute(text("ALTER TABLE pilot_reports DROP CONSTRAINT reject_all"))
    db.session.commit()


@pytest.mark.usefixtures("failing_report_inserts")
def test_database_error_does_not_stop_the_other_feed():
    poll_observations()

    assert count_rows() == [0, 1]


def test_unchanged_feed_costs_one_query(observations):
    poll_observations()
    get_areas(observations)
    statements = []
    event.listen(
        db.engine, "before_cursor_execute", lambda *arguments: statements.append(arguments)
    )

    get_areas(observations)

    assert len(statements) == 1
