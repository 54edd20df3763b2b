"""Pressure altitude in the ICAO standard atmosphere, valid up to 20 km."""

import numpy as np
from numpy.typing import ArrayLike

from lullwing.domain.geodesy import FloatArray
from lullwing.domain.units import METERS_PER_FOOT

GRAVITY_M_PER_S2 = 9.80665
DRY_AIR_GAS_CONSTANT_J_PER_KG_K = 287.05287
DRY_AIR_HEAT_CAPACITY_J_PER_KG_K = 3.5 * DRY_AIR_GAS_CONSTANT_J_PER_KG_K

SEA_LEVEL_PRESSURE_PA = 101_325.0
SEA_LEVEL_TEMPERATURE_K = 288.15
LAPSE_RATE_K_PER_M = 0.0065
TROPOPAUSE_ALTITUDE_M = 11_000.0
TROPOPAUSE_TEMPERATURE_K = SEA_LEVEL_TEMPERATURE_K - LAPSE_RATE_K_PER_M * TROPOPAUSE_ALTITUDE_M
PRESSURE_EXPONENT = GRAVITY_M_PER_S2 / (DRY_AIR_GAS_CONSTANT_J_PER_KG_K * LAPSE_RATE_K_PER_M)
TROPOPAUSE_PRESSURE_PA = (
    SEA_LEVEL_PRESSURE_PA
    * (TROPOPAUSE_TEMPERATURE_K / SEA_LEVEL_TEMPERATURE_K) ** PRESSURE_EXPONENT
)
STRATOSPHERE_SCALE_HEIGHT_M = (
    DRY_AIR_GAS_CONSTANT_J_PER_KG_K * TROPOPAUSE_TEMPERATURE_K / GRAVITY_M_PER_S2
)


def convert_pressure_to_altitude_ft(pressure_pa: ArrayLike) -> FloatArray:
    """Return the pressure altitude of `pressure_pa`. NaN stays NaN."""
    pressure_ratio = np.maximum(pressure_pa, TROPOPAUSE_PRESSURE_PA) / SEA_LEVEL_PRESSURE_PA
    temperature_k = SEA_LEVEL_TEMPERATURE_K * pressure_ratio ** (1 / PRESSURE_EXPONENT)
    troposphere_m = (SEA_LEVEL_TEMPERATURE_K - temperature_k) / LAPSE_RATE_K_PER_M
    stratosphere_m = STRATOSPHERE_SCALE_HEIGHT_M * np.log(
        TROPOPAUSE_PRESSURE_PA / np.minimum(pressure_pa, TROPOPAUSE_PRESSURE_PA)
    )
    return np.asarray((troposphere_m + stratosphere_m) / METERS_PER_FOOT, dtype=np.float64)
