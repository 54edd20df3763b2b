"""The files of a derived run: one quantized array per field, storm indexes and a manifest.

Each array is a `.npy` file indexed by step, row, column and, for fields aloft, level. Increase
`FORMAT_VERSION` with any change here: runs of another version are ingested again.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import Any

import numpy as np
from numpy.typing import NDArray
from pydantic import AwareDatetime, Field, PositiveInt

from lullwing.domain.geodesy import FloatArray
from lullwing.serialization import JsonModel

FORMAT_VERSION = 1
MANIFEST_NAME = "manifest.json"
MIN_VALIDITY_RADIUS_MINUTES = 60

type CodeArray = NDArray[np.unsignedinteger[Any]]


class RunField(StrEnum):
    CLEAR_AIR_EDR = auto()
    MOUNTAIN_WAVE_LEVELS = auto()
    """A bit mask by level index of where a mountain wave causes the clear-air EDR."""
    CONVECTIVE_EDR = auto()
    CONVECTIVE_BASE_FT = auto()
    CONVECTIVE_TOP_FT = auto()
    THERMAL_EDR = auto()
    THERMAL_TOP_FT = auto()
    TERRAIN_FT = auto()
    MAX_WIND_ALOFT_MS = auto()
    EASTWARD_WIND_MS = auto()
    NORTHWARD_WIND_MS = auto()
    LOW_CLOUD_PERCENT = auto()
    MIDDLE_CLOUD_PERCENT = auto()
    HIGH_CLOUD_PERCENT = auto()
    TOTAL_CLOUD_PERCENT = auto()
    SURFACE_TEMPERATURE_C = auto()
    SURFACE_EASTWARD_WIND_MS = auto()
    SURFACE_NORTHWARD_WIND_MS = auto()
    GUST_MS = auto()
    VISIBILITY_KM = auto()
    PRECIPITATION_MM_PER_HOUR = auto()
    SNOW_FRACTION = auto()

    @property
    def file_name(self) -> str:
        return f"{self}.npy"


@dataclass(frozen=True)
class Quantization:
    """A linear integer code. Values beyond its range saturate."""

    codes_per_unit: float
    minimum: float = 0.0
    dtype: type[np.uint8 | np.uint16] = np.uint8

    def encode(self, values: NDArray[Any]) -> CodeArray:
        codes = (values - self.minimum) * self.codes_per_unit
        np.clip(np.rint(codes, out=codes), 0, np.iinfo(self.dtype).max, out=codes)
        return codes.astype(self.dtype)

    def decode(self, codes: CodeArray | FloatArray) -> FloatArray:
        return codes / self.codes_per_unit + self.minimum


# Every intensity threshold is a whole number of codes.
EDR_QUANTIZATION = Quantization(codes_per_unit=400)
ALTITUDE_QUANTIZATION = Quantization(codes_per_unit=1 / 250, minimum=-1500)
WIND_QUANTIZATION = Quantization(codes_per_unit=1, minimum=-128)
SURFACE_WIND_QUANTIZATION = Quantization(codes_per_unit=3, minimum=-42)
SPEED_QUANTIZATION = Quantization(codes_per_unit=2)
INTEGER_QUANTIZATION = Quantization(codes_per_unit=1)

QUANTIZATION_BY_FIELD = {
    RunField.CLEAR_AIR_EDR: EDR_QUANTIZATION,
    RunField.MOUNTAIN_WAVE_LEVELS: Quantization(codes_per_unit=1, dtype=np.uint16),
    RunField.CONVECTIVE_EDR: EDR_QUANTIZATION,
    RunField.CONVECTIVE_BASE_FT: ALTITUDE_QUANTIZATION,
    RunField.CONVECTIVE_TOP_FT: ALTITUDE_QUANTIZATION,
    RunField.THERMAL_EDR: EDR_QUANTIZATION,
    RunField.THERMAL_TOP_FT: ALTITUDE_QUANTIZATION,
    RunField.TERRAIN_FT: Quantization(codes_per_unit=1 / 100, minimum=-1500),
    RunField.MAX_WIND_ALOFT_MS: SPEED_QUANTIZATION,
    RunField.EASTWARD_WIND_MS: WIND_QUANTIZATION,
    RunField.NORTHWARD_WIND_MS: WIND_QUANTIZATION,
    RunField.LOW_CLOUD_PERCENT: INTEGER_QUANTIZATION,
    RunField.MIDDLE_CLOUD_PERCENT: INTEGER_QUANTIZATION,
    RunField.HIGH_CLOUD_PERCENT: INTEGER_QUANTIZATION,
    RunField.TOTAL_CLOUD_PERCENT: INTEGER_QUANTIZATION,
    RunField.SURFACE_TEMPERATURE_C: Quantization(codes_per_unit=2, minimum=-70),
    RunField.SURFACE_EASTWARD_WIND_MS: SURFACE_WIND_QUANTIZATION,
    RunField.SURFACE_NORTHWARD_WIND_MS: SURFACE_WIND_QUANTIZATION,
    RunField.GUST_MS: SPEED_QUANTIZATION,
    RunField.VISIBILITY_KM: Quantization(codes_per_unit=10),
    RunField.PRECIPITATION_MM_PER_HOUR: Quantization(codes_per_unit=100, dtype=np.uint16),
    RunField.SNOW_FRACTION: INTEGER_QUANTIZATION,
}


class RunManifest(JsonModel):
    format_version: int
    run_at: AwareDatetime
    step_interval_hours: PositiveInt
    forecast_hours: list[PositiveInt] = Field(min_length=1)
    """In ascending order."""

    @property
    def valid_times(self) -> list[datetime]:
        return [self.run_at + timedelta(hours=hour) for hour in self.forecast_hours]

    @property
    def validity_radius(self) -> timedelta:
        """A step covers its valid time plus or minus this duration."""
        return timedelta(
            minutes=max(MIN_VALIDITY_RADIUS_MINUTES, self.step_interval_hours * 60 / 2)
        )

    @property
    def storm_index_names(self) -> list[str]:
        return [f"storms_f{hour:03}.npz" for hour in self.forecast_hours]

    @property
    def file_names(self) -> list[str]:
        """In writing order: the manifest comes last, so that it marks a whole run."""
        return [*(field.file_name for field in RunField), *self.storm_index_names, MANIFEST_NAME]
