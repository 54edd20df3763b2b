"""Publishing the newest complete model run of the input store."""

import logging
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import func, select

from lullwing.adapters.file_store import FileStore, open_file_store
from lullwing.interfaces import SourceUnavailableError
from lullwing.models.base import db
from lullwing.settings import WeatherSettings
from lullwing.weather.ingest import ingest_run
from lullwing.weather.model_keys import RESOLUTIONS, ModelInputError, format_run_prefix
from lullwing.weather.run_cache import create_run_cache
from lullwing.weather.run_discovery import CYCLE_INTERVAL_HOURS, InputRun, find_complete_runs
from lullwing.weather.run_store import RunStore
from lullwing.weather.scratch_directory import claim_scratch_directory

INGEST_LOCK_ID = zlib.crc32(b"lullwing.ingest")
MAX_RUN_DELAY_HOURS = 6

logger = logging.getLogger(__name__)


def update_model_run(settings: WeatherSettings, now: datetime) -> None:
    """Publish a newer run if there is one. A fault keeps the previous run in use."""
    if settings.weather_input_url is None:
        return
    ingest_directory = settings.weather_cache_directory / "ingest"
    with claim_ingest(ingest_directory) as scratch_directory:
        if scratch_directory is None:
            logger.info("another worker is checking for a model run")
            return
        try:
            input_store = open_file_store(settings.weather_input_url)
            publish_newest_run(input_store, settings, now, scratch_directory)
        except SourceUnavailableError as error:
            logger.error("the model run check failed: %s", error)


@contextmanager
def claim_ingest(ingest_directory: Path) -> Iterator[Path | None]:
    """Yield empty scratch space, or None while a worker on any machine is ingesting."""
    with claim_scratch_directory(ingest_directory) as scratch_directory:
        if scratch_directory is None:
            yield None
            return
        with hold_ingest_lock() as has_lock:
            yield scratch_directory if has_lock else None


@contextmanager
def hold_ingest_lock() -> Iterator[bool]:
    """Yield whether this worker alone may ingest. PostgreSQL frees the lock of a killed worker."""
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        # A detached connection is closed on exit instead of pooled, which releases the lock.
        connection.detach()
        yield bool(connection.scalar(select(func.pg_try_advisory_lock(INGEST_LOCK_ID))))


def publish_newest_run(
    input_store: FileStore, settings: WeatherSettings, now: datetime, scratch_directory: Path
) -> None:
    run_cache = create_run_cache(settings)
    run_store = run_cache.run_store
    run_store.prune_runs()
    published_run_at = run_store.find_latest_run_time()
    for input_run in find_complete_runs(input_store, settings, now, newer_than=published_run_at):
        if publish_input_run(input_store, input_run, run_store, scratch_directory):
            published_run_at = input_run.run_at
            run_store.prune_runs()
            break
    log_late_run(settings, now, published_run_at)
    run_cache.synchronize_runs()


def publish_input_run(
    input_store: FileStore, input_run: InputRun, run_store: RunStore, scratch_directory: Path
) -> bool:
    """Return False when a file of `input_run` is malformed."""
    with TemporaryDirectory(dir=scratch_directory) as run_directory:
        try:
            ingest_run(input_store, input_run, Path(run_directory), logger.info)
        except ModelInputError as error:
            logger.error("model run %s is rejected: %s", input_run.run_at.isoformat(), error)
            return False
        run_store.publish_run(Path(run_directory))
    logger.info("model run %s is published", input_run.run_at.isoformat())
    return True


def log_late_run(
    settings: WeatherSettings, now: datetime, published_run_at: datetime | None
) -> None:
    deadline = now - timedelta(hours=MAX_RUN_DELAY_HOURS)
    cycle_hour = deadline.hour - deadline.hour % CYCLE_INTERVAL_HOURS
    due_run_at = deadline.replace(hour=cycle_hour, minute=0, second=0, microsecond=0)
    if published_run_at is None or published_run_at < due_run_at:
        resolution = settings.weather_resolution or RESOLUTIONS[0]
        logger.warning(
            "model run %s is late: expected a complete run at key prefix %s",
            due_run_at.isoformat(),
            format_run_prefix(settings.weather_key_template, due_run_at, resolution),
        )
