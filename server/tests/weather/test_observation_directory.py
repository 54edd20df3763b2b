from datetime import timedelta

import pytest

from lullwing.domain.errors import LullwingError
from lullwing.weather.observation_directory import DirectoryObservations
from tests.support.clock import START_TIME
from tests.support.observation_files import (
    REFUSED_FILE_CASES,
    build_report_xml,
    build_sigmet,
    write_reports,
    write_sigmets,
)
from tests.support.storms import build_path


def count_records(directory, now=START_TIME):
    """Return the counts of pilot reports and of advisory areas; None for an unknown feed."""
    observations = DirectoryObservations(directory, now)
    feeds = (
        observations.get_pilot_reports(build_path(), since=now - timedelta(hours=3)),
        observations.get_storm_advisories(build_path()),
    )
    return tuple(None if feed is None else len(feed) for feed in feeds)


def test_missing_directory_is_an_error(tmp_path):
    with pytest.raises(LullwingError, match="must be an existing directory"):
        DirectoryObservations(tmp_path / "missing", START_TIME)


def test_missing_file_makes_only_its_feed_unknown(tmp_path, caplog):
    write_reports(tmp_path, build_report_xml())

    assert count_records(tmp_path) == (1, None)
    assert "sigmet.json does not exist" in caplog.text


@pytest.mark.parametrize(("file_name", "build_content", "expected_reason"), REFUSED_FILE_CASES)
def test_refused_file_is_unknown(tmp_path, caplog, file_name, build_content, expected_reason):
    (tmp_path / file_name).write_bytes(build_content())

    assert count_records(tmp_path) == (None, None)
    assert any(file_name in line and expected_reason in line for line in caplog.messages)


@pytest.mark.parametrize(("age_minutes", "expected_counts"), [(180, (1, 1)), (181, (None, None))])
def test_feed_is_unknown_when_its_newest_record_is_over_3_h_old(
    tmp_path, age_minutes, expected_counts
):
    write_reports(tmp_path, build_report_xml())
    write_sigmets(tmp_path, build_sigmet())

    assert count_records(tmp_path, START_TIME + timedelta(minutes=age_minutes)) == expected_counts


def test_record_dated_in_the_future_does_not_keep_a_feed_current(tmp_path):
    write_sigmets(tmp_path, build_sigmet(), build_sigmet(START_TIME + timedelta(days=30)))

    assert count_records(tmp_path, START_TIME + timedelta(hours=4)) == (None, None)


def test_current_feeds_without_turbulence_or_storms_are_empty_not_unknown(tmp_path):
    write_reports(tmp_path, build_report_xml(intensities=[]))
    write_sigmets(tmp_path, build_sigmet(hazard="ICE"))

    assert count_records(tmp_path) == (0, 0)


@pytest.mark.parametrize(("invalid_count", "expected_count"), [(1, 0), (2, None)])
def test_feed_without_storms_is_unknown_from_two_invalid_records(
    tmp_path, invalid_count, expected_count
):
    invalid_storms = [build_sigmet(coords=None)] * invalid_count
    write_sigmets(tmp_path, build_sigmet(hazard="ICE"), *invalid_storms)

    assert count_records(tmp_path) == (None, expected_count)


def test_duplicate_report_is_omitted(tmp_path):
    write_reports(tmp_path, build_report_xml(), build_report_xml())

    assert count_records(tmp_path) == (1, None)


def test_old_report_is_omitted(tmp_path):
    old_report = build_report_xml(observed_at=START_TIME - timedelta(hours=4))
    write_reports(tmp_path, build_report_xml(), old_report)

    assert count_records(tmp_path) == (1, None)
