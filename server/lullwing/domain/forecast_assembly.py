"""Builds a forecast from the weather that a source returned for a path."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime

from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.flown_part import FlownPart, find_flown_part
from lullwing.domain.forecast import Forecast, RouteProfile, Segment
from lullwing.domain.forecast_changes import describe_change
from lullwing.domain.forecast_summary import write_headline, write_summary
from lullwing.domain.geodesy import Position
from lullwing.domain.path import TimedPath
from lullwing.domain.sample_spans import classify_samples
from lullwing.domain.segment_wording import Gazetteer
from lullwing.domain.segments import build_segments, find_overall_intensity, sum_intensity_minutes
from lullwing.domain.storm_proximity import compute_storm_coverage, find_storms_near_path
from lullwing.domain.storm_records import StormProximity
from lullwing.domain.weather_records import EdrGrid, ModelRun, StormStep


@dataclass(frozen=True)
class PathWeather:
    path: TimedPath
    model_run: ModelRun
    grid: EdrGrid
    storm_steps: Sequence[StormStep]


def assemble_forecast(
    plan: FlightPlan,
    weather: PathWeather,
    gazetteer: Gazetteer,
    now: datetime,
    previous: Forecast | None,
) -> Forecast:
    """Return the forecast without observations. `previous` must be for the same route."""
    path = weather.path
    flown_part = find_flown_part(path, previous, now) if previous else None
    samples = classify_samples(path, weather.grid)
    if flown_part:
        samples = flown_part.merge_samples(samples)
    segments, gaps = build_segments(path, samples, gazetteer)
    storms, is_storm_coverage_partial = _find_storms(weather, segments, gazetteer, flown_part)
    overall = find_overall_intensity(segments)
    forecast = Forecast(
        model_run_at=weather.model_run.run_at,
        built_at=now,
        is_sample_data=weather.model_run.is_sample_data,
        origin=Position(plan.origin.lat, plan.origin.lon),
        destination=Position(plan.destination.lat, plan.destination.lon),
        takeoff_at=path.takeoff_at,
        distance_km=round(path.distance_km),
        block_minutes=round(plan.block_minutes),
        airborne_minutes=round(path.airborne_minutes),
        cruise_fl=plan.cruise_fl,
        is_cruise_fl_estimated=plan.filed_cruise_fl is None,
        overall=overall,
        overall_minutes=sum_intensity_minutes(segments, overall),
        headline=write_headline(segments, gaps),
        summary=write_summary(segments, gaps, storms, is_storm_coverage_partial),
        change_text=None,
        segments=segments,
        coverage_gaps=gaps,
        profile=_build_profile(weather, flown_part),
        storms=storms,
        is_storm_coverage_partial=is_storm_coverage_partial,
        storm_advisories=None,
        pilot_reports=None,
    )
    return replace(forecast, change_text=describe_change(previous, forecast) if previous else None)


def _find_storms(
    weather: PathWeather,
    segments: Sequence[Segment],
    gazetteer: Gazetteer,
    flown_part: FlownPart | None,
) -> tuple[list[StormProximity] | None, bool]:
    """Return the storms, and whether they are known for only part of the flight."""
    path, steps = weather.path, weather.storm_steps
    storms = find_storms_near_path(path, steps, segments, gazetteer.describe_location)
    coverage = compute_storm_coverage(path, steps)
    if flown_part:
        storms = flown_part.merge_storms(storms)
        coverage = flown_part.merge_storm_coverage(coverage)
    if not storms and not coverage:
        return None, False
    return storms, coverage != [(0, path.airborne_minutes)]


def _build_profile(weather: PathWeather, flown_part: FlownPart | None) -> RouteProfile:
    terrain_ft = [
        None if math.isnan(height_ft) else round(height_ft)
        for height_ft in weather.grid.terrain_ft.tolist()
    ]
    return RouteProfile(
        at_min=weather.path.sample_minutes.round(1).tolist(),
        altitude_ft=weather.path.samples.altitude_ft.round().astype(int).tolist(),
        terrain_ft=flown_part.merge_terrain(terrain_ft) if flown_part else terrain_ft,
    )
