"""Turbulence that fills one layer of a column: the convective and thermal causes."""

from dataclasses import dataclass

import numpy as np

from lullwing.domain.units import METERS_PER_FOOT
from lullwing.weather.atmosphere import (
    DRY_AIR_GAS_CONSTANT_J_PER_KG_K,
    DRY_AIR_HEAT_CAPACITY_J_PER_KG_K,
    GRAVITY_M_PER_S2,
    convert_pressure_to_altitude_ft,
)
from lullwing.weather.global_grid import Grid, Mask
from lullwing.weather.model_step import ModelStep

SECONDS_PER_HOUR = 3600
# A heuristic, interpolated linearly and constant beyond both ends.
STORM_RAIN_RATES_MM_PER_HOUR = (1.0, 2.0, 4.0, 8.0)
STORM_EDRS = (0.15, 0.22, 0.35, 0.45)
STORM_OVERSHOOT_PA = 5_000.0
MIN_STORM_TOP_PA = 5_000.0
# A cell detected by reflectivity alone can lack a convective cloud.
DEFAULT_STORM_TOP_PA = 40_000.0
THERMAL_DISSIPATION_RATIO = 0.5
MIN_LAND_FRACTION = 0.5


@dataclass(frozen=True, eq=False)
class ConvectiveLayer:
    """All values are 0 outside the storm cells."""

    edr: Grid
    base_ft: Grid
    top_ft: Grid


@dataclass(frozen=True, eq=False)
class ThermalLayer:
    edr: Grid
    top_ft: Grid


def compute_convective_layer(step: ModelStep, is_storm: Mask) -> ConvectiveLayer:
    rain_mm_per_hour = step.convective_rain_mm_per_second[is_storm] * SECONDS_PER_HOUR
    base_pa = np.fmin(step.convective_base_pa[is_storm], step.ground.pressure_pa[is_storm])
    cloud_top_pa = np.nan_to_num(step.convective_top_pa[is_storm], nan=DEFAULT_STORM_TOP_PA)
    top_pa = np.maximum(cloud_top_pa - STORM_OVERSHOOT_PA, MIN_STORM_TOP_PA)
    edr, base_ft, top_ft = np.zeros((3, *is_storm.shape), dtype=np.float32)
    edr[is_storm] = np.interp(rain_mm_per_hour, STORM_RAIN_RATES_MM_PER_HOUR, STORM_EDRS)
    base_ft[is_storm] = convert_pressure_to_altitude_ft(base_pa)
    top_ft[is_storm] = convert_pressure_to_altitude_ft(top_pa)
    return ConvectiveLayer(edr, base_ft, top_ft)


def compute_thermal_layer(step: ModelStep) -> ThermalLayer:
    """A mixed-layer scaling estimate from the buoyancy flux g·H / (density·cp·T)."""
    is_land = step.land_fraction >= MIN_LAND_FRACTION
    heat_flux_w_per_m2 = np.maximum(step.heat_flux_w_per_m2, 0) * is_land
    density_times_temperature = step.ground.pressure_pa / DRY_AIR_GAS_CONSTANT_J_PER_KG_K
    buoyancy_flux = (GRAVITY_M_PER_S2 * heat_flux_w_per_m2) / (
        density_times_temperature * DRY_AIR_HEAT_CAPACITY_J_PER_KG_K
    )
    return ThermalLayer(
        edr=np.cbrt(THERMAL_DISSIPATION_RATIO * buoyancy_flux),
        top_ft=(step.ground.height_m + step.boundary_layer_depth_m) / METERS_PER_FOOT,
    )
