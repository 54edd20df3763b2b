"""Access to the files that scripts/generate_reference_data.py writes."""

import csv
from pathlib import Path

DATA_DIRECTORY = Path(__file__).with_name("data")


def read_rows(filename: str) -> list[list[str]]:
    with (DATA_DIRECTORY / filename).open(encoding="utf-8", newline="") as file:
        return list(csv.reader(file))
