import pytest

from lullwing.weather.grib_index import ByteRange, GribField, parse_grib_index
from tests.support.grib_files import list_field_grids
from tests.support.model_runs import get_synthetic_step

INDEX_TEXT = """\
1:0:d=2027010100:CPRAT:surface:6 hour fcst:
2:500:d=2027010100:CPRAT:surface:0-6 hour ave fcst:
"""


def list_required_fields():
    return [field for field, _ in list_field_grids(get_synthetic_step())]


def parse_archived_index(archived_data_directory, name):
    return parse_grib_index((archived_data_directory / "gfs-samples" / name).read_text())


def test_instantaneous_message_ends_at_the_next_offset():
    assert parse_grib_index(INDEX_TEXT)[GribField("CPRAT", "surface")] == ByteRange(0, 500)


def test_last_message_runs_to_the_end_of_the_file():
    averaged_field = GribField("CPRAT", "surface", "ave")

    assert parse_grib_index(INDEX_TEXT)[averaged_field] == ByteRange(500, None)


@pytest.mark.parametrize("period", ["0-1 hour", "6-7 hour", "60-66 hour", "0-1 day"])
def test_averaged_field_is_found_whatever_its_period(period):
    index = parse_grib_index(f"1:0:d=2027010100:SHTFL:surface:{period} ave fcst:")

    assert list(index) == [GribField("SHTFL", "surface", "ave")]


def test_malformed_line_is_named():
    with pytest.raises(ValueError, match="line 3"):
        parse_grib_index(INDEX_TEXT + "3:900:d=20270")


def test_real_index_locates_every_field_in_a_tenth_of_the_file(archived_data_directory):
    index = parse_archived_index(archived_data_directory, "20261222.gfs.t12z.pgrb2.0p25.f006.idx")

    byte_ranges = [index[field] for field in list_required_fields()]

    assert 45e6 < sum(byte_range.end - byte_range.start for byte_range in byte_ranges) < 55e6
    assert index[GribField("CPRAT", "surface")] == ByteRange(421_460_896, 422_057_326)


def test_real_analysis_index_lacks_the_convective_fields(archived_data_directory):
    index = parse_archived_index(archived_data_directory, "20231104.gfs.t00z.pgrb2.0p25.f000.idx")

    assert {str(field) for field in list_required_fields() if field not in index} == {
        "CPRAT:surface",
        "SHTFL:surface:ave",
        "PRES:convective cloud top level",
        "PRES:convective cloud bottom level",
    }
