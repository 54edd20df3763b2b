"""The model fields that one step of a forecast is derived from."""

from dataclasses import dataclass

import numpy as np

from lullwing.adapters.file_store import FileStore
from lullwing.weather.global_grid import PRESSURE_LEVELS_HPA, Grid
from lullwing.weather.grib_index import GribField
from lullwing.weather.grib_reader import GribReader
from lullwing.weather.model_keys import StepFile


@dataclass(frozen=True, eq=False)
class UpperAir:
    """Fields on `PRESSURE_LEVELS_HPA`."""

    eastward_wind_ms: Grid
    northward_wind_ms: Grid
    temperature_k: Grid
    height_m: Grid


@dataclass(frozen=True, eq=False)
class Ground:
    """The surface fields that clear-air turbulence depends on. The wind is at 10 m."""

    height_m: Grid
    pressure_pa: Grid
    eastward_wind_ms: Grid
    northward_wind_ms: Grid


@dataclass(frozen=True, eq=False)
class ModelStep:
    upper_air: UpperAir
    ground: Ground
    convective_rain_mm_per_second: Grid
    reflectivity_dbz: Grid
    cape_j_per_kg: Grid
    convective_top_pa: Grid
    """NaN where there is no convective cloud, like `convective_base_pa`."""
    convective_base_pa: Grid
    land_fraction: Grid
    boundary_layer_depth_m: Grid
    heat_flux_w_per_m2: Grid
    low_cloud_percent: Grid
    middle_cloud_percent: Grid
    high_cloud_percent: Grid
    total_cloud_percent: Grid
    surface_temperature_k: Grid
    gust_ms: Grid
    visibility_m: Grid
    precipitation_mm_per_second: Grid
    snow_fraction: Grid


UPPER_AIR_FIELDS = {
    name: [GribField(variable, f"{level_hpa} mb") for level_hpa in PRESSURE_LEVELS_HPA]
    for name, variable in [
        ("eastward_wind_ms", "UGRD"),
        ("northward_wind_ms", "VGRD"),
        ("temperature_k", "TMP"),
        ("height_m", "HGT"),
    ]
}
GROUND_FIELDS = {
    "height_m": GribField("HGT", "surface"),
    "pressure_pa": GribField("PRES", "surface"),
    "eastward_wind_ms": GribField("UGRD", "10 m above ground"),
    "northward_wind_ms": GribField("VGRD", "10 m above ground"),
}
CONVECTIVE_CLOUD_FIELDS = {
    "convective_top_pa": GribField("PRES", "convective cloud top level"),
    "convective_base_pa": GribField("PRES", "convective cloud bottom level"),
}
SINGLE_LEVEL_FIELDS = {
    "convective_rain_mm_per_second": GribField("CPRAT", "surface"),
    "reflectivity_dbz": GribField("REFC", "entire atmosphere"),
    "cape_j_per_kg": GribField("CAPE", "255-0 mb above ground"),
    "land_fraction": GribField("LAND", "surface"),
    "boundary_layer_depth_m": GribField("HPBL", "surface"),
    "heat_flux_w_per_m2": GribField("SHTFL", "surface", statistic="ave"),
    "low_cloud_percent": GribField("LCDC", "low cloud layer"),
    "middle_cloud_percent": GribField("MCDC", "middle cloud layer"),
    "high_cloud_percent": GribField("HCDC", "high cloud layer"),
    "total_cloud_percent": GribField("TCDC", "entire atmosphere"),
    "surface_temperature_k": GribField("TMP", "2 m above ground"),
    "gust_ms": GribField("GUST", "surface"),
    "visibility_m": GribField("VIS", "surface"),
    "precipitation_mm_per_second": GribField("PRATE", "surface"),
    "snow_fraction": GribField("CSNOW", "surface"),
}


def read_named_fields(
    reader: GribReader, fields: dict[str, GribField], allow_missing_values: bool = False
) -> dict[str, Grid]:
    grids = reader.read_fields(list(fields.values()), allow_missing_values)
    return dict(zip(fields, grids, strict=True))


def read_upper_air(reader: GribReader) -> UpperAir:
    grids = {
        name: np.stack(list(reader.read_fields(level_fields)))
        for name, level_fields in UPPER_AIR_FIELDS.items()
    }
    return UpperAir(**grids)


def read_ground(reader: GribReader) -> Ground:
    return Ground(**read_named_fields(reader, GROUND_FIELDS))


def read_model_step(store: FileStore, step_file: StepFile) -> ModelStep:
    reader = GribReader(store, step_file)
    return ModelStep(
        upper_air=read_upper_air(reader),
        ground=read_ground(reader),
        **read_named_fields(reader, SINGLE_LEVEL_FIELDS),
        **read_named_fields(reader, CONVECTIVE_CLOUD_FIELDS, allow_missing_values=True),
    )
