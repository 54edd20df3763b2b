"""Copies the observation files into the database. The caller commits."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from lullwing.adapters.file_store import FileStore
from lullwing.domain.pilot_reports import PILOT_REPORT_MAX_AGE
from lullwing.models.base import db
from lullwing.models.observation import FeedState, StoredAdvisoryArea, StoredPilotReport
from lullwing.weather.aircraft_reports import AIRCRAFT_REPORT_FEED
from lullwing.weather.observation_files import MAX_CLOCK_SKEW, read_feed
from lullwing.weather.sigmets import SIGMET_FEED


def import_pilot_reports(store: FileStore, now: datetime) -> None:
    """Add the file's reports to the stored ones, because it holds only the last 90 minutes."""
    _lock_feed(AIRCRAFT_REPORT_FEED.file_name)
    contents = read_feed(store, AIRCRAFT_REPORT_FEED, now)
    rows = [
        {"id": report.id, "observed_at": report.observed_at, "observation": report}
        for report in contents.items
    ]
    if rows:
        db.session.execute(insert(StoredPilotReport).on_conflict_do_nothing(), rows)
    _record_poll(AIRCRAFT_REPORT_FEED.file_name, contents.newest_record_at)


def import_storm_advisories(store: FileStore, now: datetime) -> None:
    """Replace the stored advisories, because one that has left the file is withdrawn."""
    _lock_feed(SIGMET_FEED.file_name)
    contents = read_feed(store, SIGMET_FEED, now)
    db.session.execute(delete(StoredAdvisoryArea))
    db.session.add_all(
        StoredAdvisoryArea(area_index=area_index, valid_until=area.valid_until, area=area)
        for area_index, area in enumerate(contents.items)
    )
    _record_poll(SIGMET_FEED.file_name, contents.newest_record_at)


def mark_feed_unknown(file_name: str) -> None:
    """Hide the feed's stored records until its next accepted poll."""
    _lock_feed(file_name)
    db.session.execute(delete(FeedState).where(FeedState.file_name == file_name))


def prune_observations(now: datetime) -> None:
    _lock_feed(AIRCRAFT_REPORT_FEED.file_name)
    _lock_feed(SIGMET_FEED.file_name)
    is_report_current = StoredPilotReport.observed_at.between(
        now - PILOT_REPORT_MAX_AGE, now + MAX_CLOCK_SKEW
    )
    db.session.execute(delete(StoredPilotReport).where(~is_report_current))
    db.session.execute(delete(StoredAdvisoryArea).where(StoredAdvisoryArea.valid_until < now))


def _lock_feed(file_name: str) -> None:
    """Serialize polls until the transaction ends, so an earlier read never overwrites a later."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(file_name))))


def _record_poll(file_name: str, newest_record_at: datetime) -> None:
    db.session.merge(
        FeedState(file_name=file_name, newest_record_at=newest_record_at, revision=uuid4())
    )
