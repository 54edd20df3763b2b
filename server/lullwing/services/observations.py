"""Observation feeds served from the database, with one copy of each per process."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, bindparam, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import InstrumentedAttribute

from lullwing.context import get_current_time
from lullwing.domain.path import TimedPath
from lullwing.domain.weather_records import AdvisoryArea, TurbulenceObservation
from lullwing.interfaces import SourceUnavailableError
from lullwing.models.base import db
from lullwing.models.observation import FeedState, StoredAdvisoryArea, StoredPilotReport
from lullwing.weather.aircraft_reports import AIRCRAFT_REPORT_FEED
from lullwing.weather.observation_files import is_feed_current
from lullwing.weather.sigmets import SIGMET_FEED

SELECT_FEED_STATE = select(FeedState).where(FeedState.file_name == bindparam("file_name"))


class FeedCache[Item]:
    """Reads one feed's state row on every call, and its items only after a poll."""

    def __init__(self, file_name: str, item_column: InstrumentedAttribute[Item]) -> None:
        self._file_name = file_name
        self._item_column = item_column
        # One tuple, so that no thread sees a revision with the items of another.
        self._snapshot: tuple[UUID | None, Sequence[Item]] = (None, ())

    def get_items(self) -> Sequence[Item] | None:
        """Return the stored items, or None when the feed is unknown."""
        # Callers run in worker threads, which must not share the request's `db.session`.
        try:
            with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
                return self._load_items(connection)
        except SQLAlchemyError as error:
            raise SourceUnavailableError(
                f"reading the stored {self._file_name} feed failed with {type(error).__name__}"
            ) from error

    def _load_items(self, connection: Connection) -> Sequence[Item] | None:
        state = connection.execute(SELECT_FEED_STATE, {"file_name": self._file_name}).first()
        if state is None or not is_feed_current(state.newest_record_at, get_current_time()):
            return None
        revision, items = self._snapshot
        if revision != state.revision:
            items = tuple(connection.scalars(select(self._item_column)))
            self._snapshot = (state.revision, items)
        return items


class DatabaseObservations:
    """Returns worldwide records, a few hundred in all; the domain selects those near a path."""

    def __init__(self) -> None:
        self._areas = FeedCache(SIGMET_FEED.file_name, StoredAdvisoryArea.area)
        self._reports = FeedCache(AIRCRAFT_REPORT_FEED.file_name, StoredPilotReport.observation)

    def get_storm_advisories(self, path: TimedPath) -> Sequence[AdvisoryArea] | None:
        return self._areas.get_items()

    def get_pilot_reports(
        self, path: TimedPath, since: datetime
    ) -> Sequence[TurbulenceObservation] | None:
        reports = self._reports.get_items()
        if reports is None:
            return None
        return [report for report in reports if report.observed_at >= since]
