from datetime import datetime

import pytest

from lullwing.adapters.file_store import DirectoryStore
from lullwing.weather.aircraft_reports import AIRCRAFT_REPORT_FEED
from lullwing.weather.observation_files import read_feed
from lullwing.weather.sigmets import SIGMET_FEED


def read_archived_feed(data_directory, name, feed_format, now):
    store = DirectoryStore(data_directory / "observations" / name)
    return read_feed(store, feed_format, datetime.fromisoformat(now))


@pytest.mark.parametrize(
    ("name", "now", "record_count"),
    [("2026-04-28", "2026-04-28T09:05Z", 1181), ("2026-10-13T0025Z", "2026-10-13T00:25Z", 917)],
)
def test_archived_aircraft_reports_read_whole(archived_data_directory, name, now, record_count):
    contents = read_archived_feed(archived_data_directory, name, AIRCRAFT_REPORT_FEED, now)

    assert (contents.record_count, contents.skipped_count) == (record_count, 0)


@pytest.mark.parametrize(
    ("name", "record_count", "storm_count"),
    [("2026-11-03T0000Z", 142, 79), ("2026-11-03T2300Z", 166, 100)],
)
def test_archived_sigmets_read_whole(archived_data_directory, name, record_count, storm_count):
    contents = read_archived_feed(archived_data_directory, name, SIGMET_FEED, now=name)

    assert (contents.record_count, contents.skipped_count) == (record_count, 0)
    assert len({area.id for area in contents.items}) == storm_count
