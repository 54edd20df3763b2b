"""Observation feeds read once from a local directory, for the `forecast` command."""

import logging
from collections.abc import Sequence
from datetime import datetime
from pathlib import Path

from lullwing.adapters.file_store import DirectoryStore
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.path import TimedPath
from lullwing.domain.weather_records import AdvisoryArea, TurbulenceObservation
from lullwing.interfaces import SourceUnavailableError
from lullwing.weather.aircraft_reports import AIRCRAFT_REPORT_FEED
from lullwing.weather.observation_files import FeedFormat, read_feed
from lullwing.weather.sigmets import SIGMET_FEED

logger = logging.getLogger(__name__)


class DirectoryObservations:
    """A feed is None when its file is missing, refused or not current at `now`."""

    def __init__(self, directory: Path, now: datetime) -> None:
        if not directory.is_dir():
            raise LullwingError(
                ErrorCode.INVALID_REQUEST,
                f"observations must be an existing directory, got {str(directory)!r}",
                field="observations",
            )
        self._areas = _read_items(directory, SIGMET_FEED, now)
        self._reports = _read_items(directory, AIRCRAFT_REPORT_FEED, now)

    def get_storm_advisories(self, path: TimedPath) -> Sequence[AdvisoryArea] | None:
        return self._areas

    def get_pilot_reports(
        self, path: TimedPath, since: datetime
    ) -> Sequence[TurbulenceObservation] | None:
        if self._reports is None:
            return None
        distinct_reports = dict.fromkeys(self._reports)
        return [report for report in distinct_reports if report.observed_at >= since]


def _read_items[Raw, Item](
    directory: Path, feed_format: FeedFormat[Raw, Item], now: datetime
) -> list[Item] | None:
    try:
        return read_feed(DirectoryStore(directory), feed_format, now).items
    except SourceUnavailableError as error:
        logger.warning("%s was not read, so its feed is unknown: %s", feed_format.file_name, error)
        return None
