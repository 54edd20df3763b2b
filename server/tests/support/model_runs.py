"""Builders of model runs: GRIB2 input, and derived runs for `open_derived_run_source`."""

import math
from dataclasses import replace
from datetime import UTC, datetime
from functools import cache

import numpy as np

from lullwing.adapters.file_store import DirectoryStore
from lullwing.settings import DEFAULT_KEY_TEMPLATE
from lullwing.weather.ingest import RunWriter
from lullwing.weather.model_keys import build_step_file
from lullwing.weather.model_step import read_model_step
from lullwing.weather.run_format import FORMAT_VERSION, RunManifest
from lullwing.weather.step_derivation import derive_step
from tests.support.grib_files import write_step_file
from tests.support.synthetic_weather import build_model_step

RUN_AT = datetime(2022, 11, 7, tzinfo=UTC)
"""The cycle of the archived step, and the default cycle of every builder."""
ARCHIVED_FORECAST_HOUR = 24
STEP_INTERVAL_HOURS = 3
FULL_RUN_HOURS = range(3, 67, STEP_INTERVAL_HOURS)

get_synthetic_step = cache(build_model_step)


def write_synthetic_run(
    input_directory,
    run_at=RUN_AT,
    forecast_hours=(3, 6),
    resolution="1p00",
    template=DEFAULT_KEY_TEMPLATE,
):
    """Write the synthetic weather as GRIB2 files with their indexes, and return the step paths."""
    step_files = [build_step_file(template, run_at, resolution, hour) for hour in forecast_hours]
    return [write_step_file(input_directory, file, get_synthetic_step()) for file in step_files]


def write_synthetic_derived_run(
    output_directory, run_at=RUN_AT, forecast_hours=FULL_RUN_HOURS, last_storm_hour=math.inf
):
    """Repeat the synthetic weather as a 3-hourly derived run, and return its directory."""
    steps = repeat_step(get_synthetic_step(), forecast_hours, last_storm_hour)
    return write_derived_run(output_directory, steps, run_at)


def write_archived_derived_run(
    archived_data_directory,
    output_directory,
    run_at=RUN_AT,
    forecast_hours=FULL_RUN_HOURS,
    last_storm_hour=math.inf,
):
    """Repeat the archived step as a 3-hourly derived run, and return its directory."""
    step = read_archived_step(archived_data_directory)
    steps = repeat_step(step, forecast_hours, last_storm_hour)
    return write_derived_run(output_directory, steps, run_at)


@cache
def read_archived_step(archived_data_directory):
    step_file = build_step_file(DEFAULT_KEY_TEMPLATE, RUN_AT, "1p00", ARCHIVED_FORECAST_HOUR)
    return read_model_step(DirectoryStore(archived_data_directory / "gfs"), step_file)


def repeat_step(step, forecast_hours, last_storm_hour):
    return {hour: derive_cached_step(step, hour <= last_storm_hour) for hour in forecast_hours}


@cache
def derive_cached_step(step, has_storms):
    if has_storms:
        return derive_step(step)
    return derive_step(replace(step, cape_j_per_kg=np.zeros_like(step.cape_j_per_kg)))


def write_derived_run(
    output_directory, derived_step_by_hour, run_at=RUN_AT, step_interval_hours=STEP_INTERVAL_HOURS
):
    manifest = RunManifest(
        format_version=FORMAT_VERSION,
        run_at=run_at,
        step_interval_hours=step_interval_hours,
        forecast_hours=list(derived_step_by_hour),
    )
    output_directory.mkdir(parents=True, exist_ok=True)
    writer = RunWriter(output_directory, manifest)
    for derived_step in derived_step_by_hour.values():
        writer.append_step(derived_step)
    writer.write_manifest()
    return output_directory
