"""Names for positions on the globe, as phrases such as "near Denver" or "over the Alps"."""

import math
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from lullwing.domain.geodesy import EARTH_RADIUS_KM, FloatArray, convert_to_unit_vectors
from lullwing.reference.data_files import DATA_DIRECTORY, read_rows

NEAR_CITY_RADIUS_KM = 70.0


@dataclass(frozen=True, eq=False)
class NameGrid:
    """A global raster of indices into `names`, from the South Pole and longitude -180."""

    names: list[str]
    indices: NDArray[np.uint16]

    def get_name(self, lat: float, lon: float) -> str:
        """Return the name, with its article, or an empty string when the cell has none."""
        row_count, column_count = self.indices.shape
        row = min(int((lat + 90) / 180 * row_count), row_count - 1)
        column = math.floor((lon + 180) / 360 * column_count) % column_count
        return self.names[int(self.indices[row, column])]


def describe_location(lat: float, lon: float) -> str:
    """Name a large city nearby, else the sea, lake, state or country."""
    names, vectors = _load_cities()
    cosines = convert_to_unit_vectors(lat, lon) @ vectors
    nearest_index = int(cosines.argmax())
    if cosines[nearest_index] >= math.cos(NEAR_CITY_RADIUS_KM / EARTH_RADIUS_KM):
        return f"near {names[nearest_index]}"
    return f"over {get_region_name(lat, lon)}"


def get_region_name(lat: float, lon: float) -> str:
    """Return the sea, lake, state or country. Every position has one."""
    return _load_name_grid("regions.npz").get_name(lat, lon)


def get_range_name(lat: float, lon: float) -> str | None:
    """Return the mountain range, if any."""
    return _load_name_grid("ranges.npz").get_name(lat, lon) or None


@cache
def _load_cities() -> tuple[list[str], FloatArray]:
    """Return the city names, and their unit vectors as columns."""
    names, lat, lon = zip(*read_rows("cities.csv"), strict=True)
    vectors = convert_to_unit_vectors(np.array(lat, float), np.array(lon, float))
    return list(names), np.ascontiguousarray(vectors.T)


@cache
def _load_name_grid(filename: str) -> NameGrid:
    with np.load(DATA_DIRECTORY / filename) as arrays:
        return NameGrid(arrays["names"].tolist(), arrays["indices"])
