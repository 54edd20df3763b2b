from datetime import timedelta

import pytest

from lullwing.adapters.file_store import DirectoryStore
from lullwing.weather.observation_files import read_feed
from lullwing.weather.sigmets import SIGMET_FEED
from tests.support.clock import START_TIME
from tests.support.observation_files import build_coords, build_sigmet, write_sigmets


@pytest.fixture
def read_sigmets(tmp_path):
    def write_and_read_sigmets(*sigmets):
        write_sigmets(tmp_path, *sigmets)
        return read_feed(DirectoryStore(tmp_path), SIGMET_FEED, START_TIME)

    return write_and_read_sigmets


@pytest.mark.parametrize(("hazard", "expected_count"), [("TS", 1), ("CONV", 1), ("TURB", 0)])
def test_only_storm_hazards_give_areas(read_sigmets, hazard, expected_count):
    assert len(read_sigmets(build_sigmet(hazard=hazard)).items) == expected_count


def test_validity_is_read_from_epoch_seconds(read_sigmets):
    [area] = read_sigmets(build_sigmet()).items

    assert (area.valid_from, area.valid_until) == (START_TIME, START_TIME + timedelta(hours=2))


@pytest.mark.parametrize("top", [45_000, None])
def test_top_is_in_feet_or_unknown(read_sigmets, top):
    assert read_sigmets(build_sigmet(top=top)).items[0].top_altitude_ft == top


def test_areas_of_one_advisory_share_its_id(read_sigmets):
    rings = [build_coords((1, 1)), build_coords((2, 2))]

    first, second, other = read_sigmets(
        build_sigmet(geom="AREAS", coords=rings), build_sigmet(seriesId="2E")
    ).items

    assert first.id == second.id != other.id


@pytest.mark.parametrize(
    ("vertices", "expected_outline"),
    [
        ([(0, 0), (2, 2), (2, 0), (0, 2)], [(0, 0), (2, 2), (2, 0), (0, 2), (0, 0)]),
        ([(5, 6)], [(5, 6)]),
        ([(187, 0), (178, 1), (180, 2)], [(-173, 0), (-182, 1), (-180, 2), (-173, 0)]),
        ([(179, 0), (-179, 1), (179, 2)], [(179, 0), (181, 1), (179, 2), (179, 0)]),
    ],
)
def test_outline_is_closed_with_continuous_longitudes(read_sigmets, vertices, expected_outline):
    [area] = read_sigmets(build_sigmet(coords=build_coords(*vertices))).items

    assert area.outline == expected_outline


@pytest.mark.parametrize(
    ("direction", "expected_deg"),
    [("330", 330), (40, 40), ("N", 0), ("WSW", 247.5), ("-", None), (None, None), ("999", None)],
)
def test_direction(read_sigmets, direction, expected_deg):
    assert read_sigmets(build_sigmet(dir=direction)).items[0].motion_bearing_deg == expected_deg


@pytest.mark.parametrize(
    ("speed", "expected_kmh"), [("10", 18.52), ("0", 0), ("UNK", None), (None, None)]
)
def test_speed_is_converted_from_knots(read_sigmets, speed, expected_kmh):
    assert read_sigmets(build_sigmet(spd=speed)).items[0].motion_speed_kmh == expected_kmh


@pytest.mark.parametrize(
    "record",
    [
        None,
        "text",
        build_sigmet(coords=None),
        build_sigmet(coords=[]),
        build_sigmet(coords=build_coords((None, 1))),
        build_sigmet(coords=build_coords((1, float("nan")))),
        build_sigmet(coords=build_coords(*[(0, -80), (170, 80)] * 100)),
        build_sigmet(geom="AREAS"),
        build_sigmet(validTimeTo=10**30),
        build_sigmet(seriesId="1\0"),
    ],
)
def test_invalid_record_is_skipped_and_counted(read_sigmets, record):
    contents = read_sigmets(record, build_sigmet())

    assert (len(contents.items), contents.skipped_count) == (1, 1)
