import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lullwing.reference.locations import describe_location, get_range_name


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        (39.74, -104.99, "near Denver"),
        (50, -30, "over the North Atlantic"),
        (-20, 80, "over the Indian Ocean"),
        (60, -86, "over Hudson Bay"),
        (47.6, -87.5, "over Lake Superior"),
        (42, -101, "over Nebraska"),
        (57.2, -4.5, "over the United Kingdom"),
        (25, 2, "over Algeria"),
        (90, 0, "over the Arctic Ocean"),
        (-90, 0, "over Antarctica"),
        (30, 180, "over the North Pacific"),
        (30, -180, "over the North Pacific"),
        (30, 200, "over the North Pacific"),
    ],
)
def test_location_text(lat, lon, expected):
    assert describe_location(lat, lon) == expected


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        (39.5, -106, "the Rocky Mountains"),
        (46.5, 9, "the Alps"),
        (-33, -70, "the Andes"),
        (42, -93, None),
    ],
)
def test_range_name(lat, lon, expected):
    assert get_range_name(lat, lon) == expected


@given(st.floats(-90, 90), st.floats(-180, 180))
def test_every_position_has_a_name_in_mixed_case(lat, lon):
    text = describe_location(lat, lon)

    assert re.match(r"(near|over) \w", text)
    assert not re.search(r"[A-Z]{2}", text)
