"""The region and mountain range rasters and the land outlines, from Natural Earth."""

import json
import re
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Any

import numpy as np
import shapely
from scipy.ndimage import distance_transform_edt

from lullwing.reference.data_files import DATA_DIRECTORY
from lullwing.reference.land import LAND_UNITS_PER_DEGREE
from scripts.reference_data.sources import CORRECTIONS, Record, correct_name, evaluate_javascript

GRID_CELLS_PER_DEGREE = 4
MAX_RANGE_SCALE_RANK = 4
RANGE_MARGIN_DEG = 0.75
COUNTRIES_WITH_STATES = {"AU", "CA", "US"}
LAND_TOLERANCE_DEG = 0.01
MAX_LAND_EDGE_DEG = 0.5
WATER_WITHOUT_ARTICLE_PATTERN = r"^Lake |( Lake| Bay| Inlet| Sound)$"


def read_features(node_modules: Path, shapefile: Path) -> list[Record]:
    """Return each feature's properties, under lower-case keys, and its `geometry`."""
    source = f"require('shapefile').read({json.dumps(str(shapefile))}, undefined, "
    expression = source + "{encoding: 'utf-8'}).then(collection => collection.features)"
    return [
        {
            key.lower(): value.rstrip("\0") if isinstance(value, str) else value
            for key, value in feature["properties"].items()
        }
        | {"geometry": shapely.geometry.shape(feature["geometry"])}
        for feature in evaluate_javascript(node_modules, expression)
        if feature["geometry"]
    ]


def build_region_shapes(node_modules: Path, natural_earth: Path) -> Iterator[tuple[str, Any]]:
    """Yield named waters, countries and states, in rising order of precedence."""
    waters = read_features(node_modules, natural_earth / "physical/ne_50m_geography_marine_polys")
    waters += read_features(node_modules, natural_earth / "physical/ne_110m_lakes")
    for water in sorted(waters, key=lambda water: -water["geometry"].area):
        name = correct_name(water["name"])
        article = "" if re.search(WATER_WITHOUT_ARTICLE_PATTERN, name) else "the "
        yield article + name, water["geometry"]
    cultural = natural_earth / "cultural"
    lands = read_features(node_modules, cultural / "ne_50m_admin_0_countries_lakes") + [
        state | {"name_en": CORRECTIONS["state_names"].get(state["name_en"], state["name_en"])}
        for state in read_features(node_modules, cultural / "ne_50m_admin_1_states_provinces_lakes")
        if state["iso_a2"] in COUNTRIES_WITH_STATES
    ]
    for land in lands:
        name = correct_name(land["name_en"])
        yield f"the {name}" if name in CORRECTIONS["names_with_article"] else name, land["geometry"]


def build_range_shapes(node_modules: Path, natural_earth: Path) -> Iterator[tuple[str, Any]]:
    """Yield mountain ranges, the best known last so that they take precedence."""
    shapefile = natural_earth / "physical/ne_10m_geography_regions_polys"
    features = read_features(node_modules, shapefile)
    for feature in sorted(features, key=lambda feature: -feature["scalerank"]):
        if (
            feature["featurecla"] == "Range/mtn"
            and feature["scalerank"] <= MAX_RANGE_SCALE_RANK
            and feature["name_en"] not in CORRECTIONS["excluded_ranges"]
        ):
            yield f"the {correct_name(feature['name_en'])}", feature["geometry"]


def write_name_grid(filename: str, shapes: Iterable[tuple[str, Any]], margin_deg: float) -> None:
    """Rasterize `shapes`. A cell outside all of them takes the nearest name within `margin_deg`."""
    lat = (np.arange(180 * GRID_CELLS_PER_DEGREE) + 0.5) / GRID_CELLS_PER_DEGREE - 90
    lon = (np.arange(360 * GRID_CELLS_PER_DEGREE) + 0.5) / GRID_CELLS_PER_DEGREE - 180
    names = [""]
    indices = np.zeros((lat.size, lon.size), np.uint16)
    for name, geometry in shapes:
        min_lon, min_lat, max_lon, max_lat = geometry.bounds
        rows = slice(*np.searchsorted(lat, [min_lat, max_lat]))
        columns = slice(*np.searchsorted(lon, [min_lon, max_lon]))
        is_inside = shapely.contains_xy(geometry, lon[None, columns], lat[rows, None])
        indices[rows, columns][is_inside] = len(names)
        names.append(name)
    cell_distances, nearest = distance_transform_edt(indices == 0, return_indices=True)
    indices = indices[tuple(nearest)] * (cell_distances <= margin_deg * GRID_CELLS_PER_DEGREE)
    np.savez_compressed(DATA_DIRECTORY / filename, names=names, indices=indices)


def write_land_rings(node_modules: Path, natural_earth: Path) -> None:
    """Write the outlines of countries and states, as differences between consecutive vertices."""
    cultural = natural_earth / "cultural"
    countries = read_features(node_modules, cultural / "ne_50m_admin_0_countries_lakes")
    states = read_features(node_modules, cultural / "ne_50m_admin_1_states_provinces_lakes")
    lands = [land for land in countries if land["iso_a2"] not in COUNTRIES_WITH_STATES]
    lands += [land for land in states if land["iso_a2"] in COUNTRIES_WITH_STATES]
    rings = shapely.get_rings(shapely.get_parts([land["geometry"] for land in lands]))
    rings = shapely.segmentize(shapely.simplify(rings, LAND_TOLERANCE_DEG), MAX_LAND_EDGE_DEG)
    vertices = np.round(shapely.get_coordinates(rings) * LAND_UNITS_PER_DEGREE).astype(np.int16)
    np.savez_compressed(
        DATA_DIRECTORY / "land.npz",
        deltas=np.diff(vertices.T, prepend=np.int16(0)),
        vertex_counts=shapely.get_num_coordinates(rings),
    )
