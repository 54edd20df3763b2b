import pytest

from lullwing.adapters.file_store import DirectoryStore
from lullwing.domain.intensity import Intensity
from lullwing.weather.aircraft_reports import AIRCRAFT_REPORT_FEED
from lullwing.weather.observation_files import read_feed
from tests.support.clock import START_TIME
from tests.support.observation_files import build_report_xml, write_reports


@pytest.fixture
def read_reports(tmp_path):
    def write_and_read_reports(*reports_xml):
        write_reports(tmp_path, *reports_xml)
        return read_feed(DirectoryStore(tmp_path), AIRCRAFT_REPORT_FEED, START_TIME)

    return write_and_read_reports


def test_report_has_its_time_position_and_altitude(read_reports):
    [report] = read_reports(build_report_xml()).items

    assert report.observed_at == START_TIME
    assert (report.lat, report.lon, report.altitude_ft) == (0.5, 9, 35_000)


def test_raw_remarks_are_not_kept(read_reports):
    [report] = read_reports(build_report_xml(raw_text="UA /RM WILD RIDE")).items

    assert "WILD RIDE" not in repr(report)


@pytest.mark.parametrize(
    ("codes", "expected_intensity"),
    [
        (["NEG"], Intensity.SMOOTH),
        (["SMTH-LGT"], Intensity.LIGHT),
        (["LGT-MOD"], Intensity.MODERATE),
        (["SEV"], Intensity.ROUGH),
        (["EXTM"], Intensity.ROUGH),
        (["NEG", "LGT"], Intensity.LIGHT),
        (["MOD", "NEG"], Intensity.MODERATE),
        ([None, "LGT"], Intensity.LIGHT),
    ],
)
def test_intensity_is_the_strongest_code(read_reports, codes, expected_intensity):
    assert read_reports(build_report_xml(codes)).items[0].intensity is expected_intensity


@pytest.mark.parametrize(
    "overrides",
    [
        {"intensities": []},
        {"intensities": [None]},
        {"altitude_ft_msl": 0},
        {"quality_control_flags": "<bad_location>TRUE</bad_location>"},
    ],
)
def test_report_without_intensity_altitude_or_location_is_dropped(read_reports, overrides):
    contents = read_reports(build_report_xml(**overrides))

    assert (contents.items, contents.skipped_count) == ([], 0)


@pytest.mark.parametrize(
    ("report_type", "aircraft_ref", "expected_type"),
    [
        ("PIREP", "B38M", "Boeing 737"),
        ("Urgent PIREP", "a21n ", "Airbus A321"),
        ("PIREP", "PC12", "PC12"),
        ("PIREP", "UNKN", None),
        ("PIREP", "OVC010", None),
        ("PIREP", "", None),
        ("AIREP", "UAL5", None),
    ],
)
def test_aircraft_type(read_reports, report_type, aircraft_ref, expected_type):
    contents = read_reports(build_report_xml(report_type=report_type, aircraft_ref=aircraft_ref))

    assert contents.items[0].aircraft_type == expected_type


@pytest.mark.parametrize(
    "overrides",
    [
        {"latitude": 91},
        {"latitude": "NaN"},
        {"longitude": ""},
        {"altitude_ft_msl": 10**30},
        {"observation_time": "2027-07-15T15:00:00"},
        {"observation_time": "0001-01-01T00:00:00+14:00"},
        {"observation_time": "9999-12-31T23:59:59-14:00"},
        {"intensities": ["LGT-WILD"]},
    ],
)
def test_invalid_record_is_skipped_and_counted(read_reports, caplog, overrides):
    contents = read_reports(build_report_xml(**overrides), build_report_xml())

    assert len(contents.items) == 1
    assert "skipped 1 invalid of 2 records" in caplog.text
