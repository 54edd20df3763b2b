"""An invented global atmosphere on a 5° grid, with one instance of each cause of turbulence."""

import numpy as np
from scipy import ndimage

from lullwing.domain.geodesy import Position
from lullwing.domain.units import METERS_PER_FOOT
from lullwing.weather.atmosphere import (
    LAPSE_RATE_K_PER_M,
    PRESSURE_EXPONENT,
    SEA_LEVEL_PRESSURE_PA,
    SEA_LEVEL_TEMPERATURE_K,
    convert_pressure_to_altitude_ft,
)
from lullwing.weather.global_grid import PRESSURE_LEVELS_HPA
from lullwing.weather.model_step import Ground, ModelStep, UpperAir

SPACING_DEG = 5
LAT, LON = np.meshgrid(
    np.arange(90, -91, -SPACING_DEG), np.arange(0, 360, SPACING_DEG), indexing="ij"
)
LEVEL_HEIGHTS_M = METERS_PER_FOOT * convert_pressure_to_altitude_ft(
    np.reshape(PRESSURE_LEVELS_HPA, (-1, 1, 1)) * 100
)

JET_STREAM_LAT = 50
MOUNTAIN = Position(40, -105)
MOUNTAIN_HEIGHT_M = 3000
STORM = Position(5, 105)
"""One grid box with 4 mm/h of convective rain, from 900 to 200 hPa."""
DESERT = Position(25, 55)
"""One grid box of land with a heat flux of 400 W/m², under a 2,000 m boundary layer."""


def build_grid(values):
    shape = np.broadcast_shapes(np.shape(values), LAT.shape)
    return np.broadcast_to(values, shape).astype(np.float32, order="C")


def build_level_grids(values):
    return build_grid(values + np.zeros_like(LEVEL_HEIGHTS_M))


def get_grid_index(position):
    return round((90 - position.lat) / SPACING_DEG), round(position.lon % 360 / SPACING_DEG)


def build_point_grid(position, value, background=0.0):
    grid = build_grid(background)
    grid[get_grid_index(position)] = value
    return grid


def build_upper_air(eastward_wind_ms=0.0, northward_wind_ms=0.0, temperature_offset_k=0.0):
    """Return the standard atmosphere, which is calm by default."""
    standard_temperature_k = 288.15 - 0.0065 * np.minimum(LEVEL_HEIGHTS_M, 11_000)
    return UpperAir(
        eastward_wind_ms=build_level_grids(eastward_wind_ms),
        northward_wind_ms=build_level_grids(northward_wind_ms),
        temperature_k=build_level_grids(standard_temperature_k + temperature_offset_k),
        height_m=build_grid(LEVEL_HEIGHTS_M),
    )


def build_jet_stream():
    white_noise = np.random.default_rng(1).normal(size=(3, len(LEVEL_HEIGHTS_M), *LAT.shape))
    noise = 10 * ndimage.gaussian_filter(white_noise, sigma=(0, 1, 1, 1), mode="wrap")
    jet_ms = 60 * np.exp(
        -(((LAT - JET_STREAM_LAT) / 12) ** 2) - ((LEVEL_HEIGHTS_M - 10_000) / 6000) ** 2
    )
    return build_upper_air(jet_ms + noise[0], noise[1], noise[2] / 5 - np.abs(LAT) / 5)


def build_ground():
    height_m = build_point_grid(MOUNTAIN, MOUNTAIN_HEIGHT_M)
    # Foothills give the mountain wave fit more than one point.
    height_m = np.maximum(height_m, ndimage.maximum_filter(height_m, size=5) / 3 * (LON % 10 == 0))
    temperature_ratio = 1 - LAPSE_RATE_K_PER_M * height_m / SEA_LEVEL_TEMPERATURE_K
    return Ground(
        height_m=height_m,
        pressure_pa=build_grid(SEA_LEVEL_PRESSURE_PA * temperature_ratio**PRESSURE_EXPONENT),
        eastward_wind_ms=build_point_grid(MOUNTAIN, 30, background=3),
        northward_wind_ms=build_grid(-4),
    )


def build_model_step():
    return ModelStep(
        upper_air=build_jet_stream(),
        ground=build_ground(),
        convective_rain_mm_per_second=build_point_grid(STORM, 4 / 3600),
        reflectivity_dbz=build_point_grid(STORM, 30),
        cape_j_per_kg=build_point_grid(STORM, 2000),
        convective_top_pa=build_point_grid(STORM, 20_000, background=np.nan),
        convective_base_pa=build_point_grid(STORM, 90_000, background=np.nan),
        land_fraction=build_point_grid(DESERT, 1),
        boundary_layer_depth_m=build_grid(2000),
        heat_flux_w_per_m2=build_grid(400),
        low_cloud_percent=build_grid(10),
        middle_cloud_percent=build_grid(20),
        high_cloud_percent=build_grid(30),
        total_cloud_percent=build_grid(40),
        surface_temperature_k=build_grid(288.15),
        gust_ms=build_grid(8),
        visibility_m=build_grid(24_000),
        precipitation_mm_per_second=build_point_grid(STORM, 5 / 3600),
        snow_fraction=build_point_grid(MOUNTAIN, 1),
    )
