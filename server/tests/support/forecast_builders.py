"""Flight plans, and forecasts from given EDR values and storm distances."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

import numpy as np

from lullwing.domain.flight_plan import FlightPlan, estimate_block_minutes
from lullwing.domain.intensity import CAUSES, Cause
from lullwing.domain.weather_records import EdrGrid, ModelRun, StormCell, StormStep
from lullwing.reference.airports import get_airport
from lullwing.services.forecasting import build_forecast
from tests.support.clock import START_TIME

SMOOTH, LIGHT, MODERATE, ROUGH, UNCOVERED = 0.05, 0.15, 0.25, 0.45, math.nan
RUN_AT = START_TIME - timedelta(hours=5)
DEPARTURE_AT = START_TIME + timedelta(hours=4)


def build_plan(route="SFO-JFK", block_minutes=None, departure_at=DEPARTURE_AT, **fields):
    origin, destination = map(get_airport, route.split("-"))
    if block_minutes is None:
        block_minutes = estimate_block_minutes(origin, destination)
    arrival_at = departure_at + timedelta(minutes=block_minutes)
    return FlightPlan(origin, destination, departure_at, arrival_at, **fields)


@dataclass
class StubWeatherSource:
    """Each of `edr`, `causes` and `storm_distances_km` is spread evenly over the route."""

    edr: tuple = (SMOOTH,)
    causes: tuple = (Cause.JET_STREAM,)
    wind_ms: float = 40
    storm_distances_km: tuple = ()
    storm_coverage: tuple | None = (0, 1)
    """The start and end of the storm step, as shares of the airborne time."""
    advisories: list | None = None
    reports: list | None = None
    run_at: datetime | None = RUN_AT

    def get_latest_model_run(self):
        return self.run_at and ModelRun(self.run_at)

    def get_edr_grid(self, model_run, path):
        edr = spread_over_samples(self.edr, path)
        cause_indices = spread_over_samples([CAUSES.index(cause) for cause in self.causes], path)
        return EdrGrid(edr, cause_indices, edr * 0 + self.wind_ms, terrain_ft=edr * 0 + 500)

    def get_storms(self, model_run, path, radius_km):
        if self.storm_coverage is None:
            return []
        along_km = np.linspace(0, path.distance_km, len(self.storm_distances_km) + 2)[1:-1]
        cells = [
            build_square_cell(path, *offsets_km)
            for offsets_km in zip(along_km, self.storm_distances_km, strict=True)
        ]
        duration = timedelta(minutes=path.airborne_minutes + 1)
        start, end = (path.takeoff_at + share * duration for share in self.storm_coverage)
        return [StormStep(start, end, cells)]

    def get_storm_advisories(self, path):
        return self.advisories

    def get_pilot_reports(self, path, since):
        return self.reports


def build_stub_forecast(*edr, plan=None, now=START_TIME, previous=None, **source_fields):
    source = StubWeatherSource(edr or (SMOOTH,), **source_fields)
    return build_forecast(source, plan or build_plan(), now, previous)


def spread_over_samples(values, path):
    indices = (path.sample_distances_km / path.distance_km * len(values)).astype(int)
    return np.array(values)[np.minimum(indices, len(values) - 1)]


def build_square_cell(path, along_km, distance_km):
    lat, lon = path.great_circle.compute_positions(
        along_km + np.array([0, 10, 10, 0, 0]), distance_km + np.array([0, 0, 10, 10, 0])
    )
    return StormCell(np.column_stack([lon, lat]), 40_000, 0, 0)
