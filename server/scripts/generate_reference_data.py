"""Write lullwing/reference/data from the source packages that its CREDITS.md lists.

Run in server/: python -m scripts.generate_reference_data NODE_MODULES NATURAL_EARTH
"""

import argparse
from pathlib import Path

import numpy as np

from scripts.reference_data.geography import (
    RANGE_MARGIN_DEG,
    build_range_shapes,
    build_region_shapes,
    write_land_rings,
    write_name_grid,
)
from scripts.reference_data.tables import build_airport_rows, build_city_rows, write_rows


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("node_modules", type=Path, help="the directory of the npm packages")
    parser.add_argument("natural_earth", type=Path, help="share/cartopy/shapefiles/natural_earth")
    arguments = parser.parse_args()
    sources = arguments.node_modules.resolve(), arguments.natural_earth.resolve()
    write_rows("airports.csv", build_airport_rows(sources[0]))
    write_rows("cities.csv", build_city_rows(sources[0]))
    write_name_grid("regions.npz", build_region_shapes(*sources), margin_deg=np.inf)
    write_name_grid("ranges.npz", build_range_shapes(*sources), RANGE_MARGIN_DEG)
    write_land_rings(*sources)


if __name__ == "__main__":
    main()
