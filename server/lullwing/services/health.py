"""The state of the server's dependencies, and the age of its weather."""

import logging
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor
from contextvars import copy_context
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from lullwing.adapters.socket_gateway import get_socket_gateway
from lullwing.context import get_services
from lullwing.domain.errors import LullwingError
from lullwing.domain.flight_plan import compute_minutes_between
from lullwing.models.base import db
from lullwing.models.observation import FeedState
from lullwing.services.source_calls import call_with_timeout
from lullwing.weather.aircraft_reports import AIRCRAFT_REPORT_FEED
from lullwing.weather.observation_files import MAX_FEED_AGE
from lullwing.weather.sigmets import SIGMET_FEED

logger = logging.getLogger(__name__)

PROBE_TIMEOUT_SECONDS = 2.0
# A run is about 12 h old when the next one replaces it, so this age means a missed cycle.
MAX_MODEL_RUN_AGE_HOURS = 18


class HealthStatus(StrEnum):
    OK = "ok"
    DEGRADED = "degraded"
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class InputHealth:
    age_minutes: int | None
    """Since the model's cycle time, or the feed's newest record. Null when unknown."""
    is_current: bool


@dataclass(frozen=True)
class Health:
    is_database_reachable: bool
    is_redis_reachable: bool
    model_run: InputHealth
    pilot_reports: InputHealth
    storm_advisories: InputHealth

    @property
    def status(self) -> HealthStatus:
        if not self.is_database_reachable:
            return HealthStatus.UNAVAILABLE
        inputs = (self.model_run, self.pilot_reports, self.storm_advisories)
        is_healthy = self.is_redis_reachable and all(item.is_current for item in inputs)
        return HealthStatus.OK if is_healthy else HealthStatus.DEGRADED


def probe_health(now: datetime) -> Health:
    """Probe the dependencies concurrently, which takes at most `PROBE_TIMEOUT_SECONDS`."""
    weather_source = get_services().weather_source
    with ThreadPoolExecutor() as executor:
        database_probe = _start_probe(executor, "PostgreSQL", _load_feed_times)
        redis_probe = _start_probe(executor, "Redis", get_socket_gateway().ping_redis)
        run_probe = _start_probe(executor, "the model run", weather_source.get_latest_model_run)
    feed_times, model_run = database_probe.result() or {}, run_probe.result()
    run_at = model_run.run_at if model_run else None
    return Health(
        is_database_reachable=database_probe.result() is not None,
        is_redis_reachable=bool(redis_probe.result()),
        model_run=_check_age(run_at, timedelta(hours=MAX_MODEL_RUN_AGE_HOURS), now),
        pilot_reports=_check_age(feed_times.get(AIRCRAFT_REPORT_FEED.file_name), MAX_FEED_AGE, now),
        storm_advisories=_check_age(feed_times.get(SIGMET_FEED.file_name), MAX_FEED_AGE, now),
    )


def _start_probe[Result](
    executor: ThreadPoolExecutor, name: str, probe: Callable[[], Result]
) -> Future[Result | None]:
    """The result is None when `probe` fails or times out."""

    def run_probe() -> Result | None:
        try:
            return call_with_timeout(probe, timeout_seconds=PROBE_TIMEOUT_SECONDS)
        except (LullwingError, SQLAlchemyError) as error:
            logger.warning("Health probe of %s failed: %s", name, error)
            return None

    return executor.submit(copy_context().run, run_probe)


def _load_feed_times() -> dict[str, datetime]:
    # A probe can outlive its request, so it must not use the request's `db.session`.
    with db.engine.connect() as connection:
        rows = connection.execute(select(FeedState.file_name, FeedState.newest_record_at))
        return {row.file_name: row.newest_record_at for row in rows}


def _check_age(produced_at: datetime | None, max_age: timedelta, now: datetime) -> InputHealth:
    if produced_at is None:
        return InputHealth(age_minutes=None, is_current=False)
    age_minutes = round(compute_minutes_between(produced_at, now))
    return InputHealth(age_minutes, is_current=now - produced_at <= max_age)
