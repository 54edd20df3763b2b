"""Turbulence intensities and causes, and the eddy dissipation rate (EDR) thresholds."""

import math
from enum import StrEnum

LIGHT_MIN_EDR = 0.10
MODERATE_MIN_EDR = 0.20
MODERATE_MAX_EDR = 0.35


class Intensity(StrEnum):
    SMOOTH = "smooth"
    LIGHT = "light"
    MODERATE = "moderate"
    ROUGH = "rough"


class Cause(StrEnum):
    JET_STREAM = "jetStream"
    MOUNTAIN_WAVE = "mountainWave"
    CONVECTIVE = "convective"
    THERMAL = "thermal"


# Arrays and derived model runs store an index into these tuples, so the order is a file format.
INTENSITIES = tuple(Intensity)
CAUSES = tuple(Cause)


def get_intensity_rank(intensity: Intensity) -> int:
    """Return the ordinal of `intensity`, from 0 for smooth to 3 for rough."""
    return INTENSITIES.index(intensity)


def classify_edr(edr: float) -> Intensity | None:
    """Return the intensity of `edr`, or None when it is NaN."""
    if math.isnan(edr):
        return None
    if edr < LIGHT_MIN_EDR:
        return Intensity.SMOOTH
    if edr < MODERATE_MIN_EDR:
        return Intensity.LIGHT
    if edr <= MODERATE_MAX_EDR:
        return Intensity.MODERATE
    return Intensity.ROUGH
