"""The outlines of countries and states."""

from functools import cache

import numpy as np

from lullwing.domain.geodesy import convert_to_unit_vectors
from lullwing.domain.route_projection import LandRings
from lullwing.reference.data_files import DATA_DIRECTORY

LAND_UNITS_PER_DEGREE = 180


@cache
def load_land_rings() -> LandRings:
    with np.load(DATA_DIRECTORY / "land.npz") as arrays:
        # The sum wraps around in 16 bits, as the stored differences did.
        lon, lat = arrays["deltas"].cumsum(axis=1, dtype=np.int16) / LAND_UNITS_PER_DEGREE
        vertex_counts = arrays["vertex_counts"]
    ring_indices = np.repeat(np.arange(len(vertex_counts)), vertex_counts)
    return LandRings(convert_to_unit_vectors(lat, lon), ring_indices)
