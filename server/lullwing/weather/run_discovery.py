"""Finding model runs in the input store."""

import logging
import math
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from itertools import pairwise
from pathlib import Path

from lullwing.adapters.file_store import DirectoryStore, FileStore
from lullwing.settings import MAX_STEP_INTERVAL_HOURS, WeatherSettings
from lullwing.weather.model_keys import (
    RESOLUTIONS,
    ModelInputError,
    StepFile,
    build_step_file,
    format_run_prefix,
    parse_step_key,
)

CYCLE_INTERVAL_HOURS = 6
LAST_CYCLE_HOUR = 18
MAX_RUN_AGE_HOURS = 72
MIN_STEP_INTERVAL_HOURS = 1

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class InputRun:
    run_at: datetime
    step_interval_hours: int
    step_files: Sequence[StepFile]
    """In time order."""


def parse_forecast_steps(
    template: str, keys: Iterable[str], root_prefix: str = ""
) -> list[StepFile]:
    """Return the steps among `keys`, except hour 0, which lacks the storm and heat flux fields."""
    step_files = (parse_step_key(template, key, root_prefix) for key in keys)
    return [step_file for step_file in step_files if step_file and step_file.forecast_hour > 0]


def infer_step_interval_hours(step_files: Sequence[StepFile]) -> int:
    if len(step_files) < 2:
        return MIN_STEP_INTERVAL_HOURS
    return math.gcd(MAX_STEP_INTERVAL_HOURS, *(file.forecast_hour for file in step_files))


def find_newest_run(input_directory: Path, template: str) -> InputRun:
    """Return whichever steps the newest run under `input_directory` has at its finest grid."""
    keys = DirectoryStore(input_directory).list_keys()
    step_files = parse_forecast_steps(template, keys, f"{input_directory.resolve()}/")
    if not step_files:
        raise ModelInputError(f"{input_directory} holds no forecast step named like {template}")
    run_at = max(file.run_at for file in step_files)
    step_files = [file for file in step_files if file.run_at == run_at]
    resolution = min((file.resolution for file in step_files), key=RESOLUTIONS.index)
    step_files = [file for file in step_files if file.resolution == resolution]
    step_files.sort(key=lambda file: file.forecast_hour)
    for first, second in pairwise(step_files):
        if first.forecast_hour == second.forecast_hour:
            raise ModelInputError(f"the input holds one step twice: {first.key} and {second.key}")
    return InputRun(run_at, infer_step_interval_hours(step_files), step_files)


def find_complete_runs(
    store: FileStore, settings: WeatherSettings, now: datetime, newer_than: datetime | None
) -> Iterator[InputRun]:
    """Yield the complete runs younger than `MAX_RUN_AGE_HOURS`, newest first.

    Each cycle is listed by its own prefix, because a public bucket holds years of runs.
    """
    expired_run_at = now - timedelta(hours=MAX_RUN_AGE_HOURS)
    run_at = datetime.combine(now.date(), time(LAST_CYCLE_HOUR), UTC)
    while run_at > max(expired_run_at, newer_than or expired_run_at):
        if input_run := find_complete_run(store, settings, run_at):
            yield input_run
        run_at -= timedelta(hours=CYCLE_INTERVAL_HOURS)


def find_complete_run(
    store: FileStore, settings: WeatherSettings, run_at: datetime
) -> InputRun | None:
    """Return the run of one cycle. A coarser grid never replaces one that is still arriving."""
    resolutions = (settings.weather_resolution,) if settings.weather_resolution else RESOLUTIONS
    for resolution in resolutions:
        prefix = format_run_prefix(settings.weather_key_template, run_at, resolution)
        if keys := set(store.list_keys(prefix)):
            input_run = build_expected_run(settings, run_at, resolution, keys)
            return input_run if check_run_completeness(input_run, keys) else None
    return None


def build_expected_run(
    settings: WeatherSettings, run_at: datetime, resolution: str, keys: set[str]
) -> InputRun:
    template = settings.weather_key_template
    interval_hours = settings.weather_step_interval_hours or infer_step_interval_hours(
        parse_forecast_steps(template, keys)
    )
    last_hour = max(settings.weather_horizon_hours, interval_hours)
    step_files = [
        build_step_file(template, run_at, resolution, hour)
        for hour in range(interval_hours, last_hour + 1, interval_hours)
    ]
    return InputRun(run_at, interval_hours, step_files)


def check_run_completeness(input_run: InputRun, keys: set[str]) -> bool:
    """Return whether `keys` has every file of `input_run`, and log the first that it lacks."""
    expected_keys = {key for file in input_run.step_files for key in (file.key, file.index_key)}
    if missing_keys := expected_keys - keys:
        logger.warning(
            "model run %s is incomplete: key %s is the first of %d missing",
            input_run.run_at.isoformat(),
            min(missing_keys),
            len(missing_keys),
        )
    return not missing_keys
