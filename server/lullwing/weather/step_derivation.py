"""Deriving the stored fields and the storm cells of one model step."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import reduce
from typing import Any

import numpy as np
from numpy.typing import NDArray

from lullwing.domain.units import METERS_PER_FOOT, METERS_PER_KM
from lullwing.domain.weather_records import StormCell
from lullwing.weather.clear_air import compute_clear_air_turbulence
from lullwing.weather.global_grid import (
    PRESSURE_LEVELS_HPA,
    Mask,
    compute_magnitude,
    compute_spacing_deg,
)
from lullwing.weather.model_step import ModelStep, UpperAir
from lullwing.weather.run_format import QUANTIZATION_BY_FIELD, CodeArray, RunField
from lullwing.weather.storm_cells import StormFields, detect_storm_cells
from lullwing.weather.turbulent_layers import (
    SECONDS_PER_HOUR,
    compute_convective_layer,
    compute_thermal_layer,
)

STEERING_BASE_HPA = 850
STEERING_TOP_HPA = 300
# Winds aloft only draw the map's arrows. At 0.25° they would take 40% of a run's size.
WIND_SPACING_DEG = 1.0
ZERO_CELSIUS_K = 273.15

type FieldValues = Iterator[tuple[RunField, NDArray[Any]]]


@dataclass(frozen=True, eq=False)
class DerivedStep:
    codes_by_field: dict[RunField, CodeArray]
    storm_cells: Sequence[StormCell]


def derive_step(step: ModelStep) -> DerivedStep:
    detection = detect_storm_cells(build_storm_fields(step))
    field_groups = [
        derive_turbulence_fields(step, detection.mask),
        derive_wind_fields(step.upper_air),
        derive_surface_fields(step),
    ]
    codes_by_field = {
        field: QUANTIZATION_BY_FIELD[field].encode(values)
        for field_group in field_groups
        for field, values in field_group
    }
    return DerivedStep(codes_by_field, detection.cells)


def build_storm_fields(step: ModelStep) -> StormFields:
    levels = slice(
        PRESSURE_LEVELS_HPA.index(STEERING_BASE_HPA),
        PRESSURE_LEVELS_HPA.index(STEERING_TOP_HPA) + 1,
    )
    return StormFields(
        convective_rain_mm_per_hour=step.convective_rain_mm_per_second * SECONDS_PER_HOUR,
        reflectivity_dbz=step.reflectivity_dbz,
        cape_j_per_kg=step.cape_j_per_kg,
        cloud_top_pressure_pa=step.convective_top_pa,
        eastward_steering_wind_ms=step.upper_air.eastward_wind_ms[levels].mean(axis=0),
        northward_steering_wind_ms=step.upper_air.northward_wind_ms[levels].mean(axis=0),
    )


def derive_turbulence_fields(step: ModelStep, is_storm: Mask) -> FieldValues:
    clear_air = compute_clear_air_turbulence(step.upper_air, step.ground)
    yield RunField.CLEAR_AIR_EDR, np.moveaxis(clear_air.edr, 0, -1)
    yield RunField.MOUNTAIN_WAVE_LEVELS, pack_level_bits(clear_air.is_mountain_wave)
    convective_layer = compute_convective_layer(step, is_storm)
    yield RunField.CONVECTIVE_EDR, convective_layer.edr
    yield RunField.CONVECTIVE_BASE_FT, convective_layer.base_ft
    yield RunField.CONVECTIVE_TOP_FT, convective_layer.top_ft
    thermal_layer = compute_thermal_layer(step)
    yield RunField.THERMAL_EDR, thermal_layer.edr
    yield RunField.THERMAL_TOP_FT, thermal_layer.top_ft


def derive_wind_fields(upper_air: UpperAir) -> FieldValues:
    speeds_ms = map(compute_magnitude, upper_air.eastward_wind_ms, upper_air.northward_wind_ms)
    yield RunField.MAX_WIND_ALOFT_MS, reduce(np.maximum, speeds_ms)
    spacing_deg = compute_spacing_deg(row_count=upper_air.height_m.shape[1])
    stride = max(round(WIND_SPACING_DEG / spacing_deg), 1)
    for field, wind_ms in [
        (RunField.EASTWARD_WIND_MS, upper_air.eastward_wind_ms),
        (RunField.NORTHWARD_WIND_MS, upper_air.northward_wind_ms),
    ]:
        yield field, np.moveaxis(wind_ms[:, ::stride, ::stride], 0, -1)


def derive_surface_fields(step: ModelStep) -> FieldValues:
    yield RunField.TERRAIN_FT, step.ground.height_m / METERS_PER_FOOT
    yield RunField.LOW_CLOUD_PERCENT, step.low_cloud_percent
    yield RunField.MIDDLE_CLOUD_PERCENT, step.middle_cloud_percent
    yield RunField.HIGH_CLOUD_PERCENT, step.high_cloud_percent
    yield RunField.TOTAL_CLOUD_PERCENT, step.total_cloud_percent
    yield RunField.SURFACE_TEMPERATURE_C, step.surface_temperature_k - ZERO_CELSIUS_K
    yield RunField.SURFACE_EASTWARD_WIND_MS, step.ground.eastward_wind_ms
    yield RunField.SURFACE_NORTHWARD_WIND_MS, step.ground.northward_wind_ms
    yield RunField.GUST_MS, step.gust_ms
    yield RunField.VISIBILITY_KM, step.visibility_m / METERS_PER_KM
    yield RunField.PRECIPITATION_MM_PER_HOUR, step.precipitation_mm_per_second * SECONDS_PER_HOUR
    yield RunField.SNOW_FRACTION, step.snow_fraction


def pack_level_bits(levels: Mask) -> NDArray[np.uint16]:
    bits = np.zeros(levels.shape[1:], dtype=np.uint16)
    for level_index, is_set in enumerate(levels):
        bits[is_set] |= 1 << level_index
    return bits
