from datetime import timedelta

import pytest

from lullwing.domain.forecast import Agreement
from lullwing.domain.intensity import Intensity
from lullwing.domain.pilot_reports import compare_pilot_reports
from lullwing.domain.weather_records import TurbulenceObservation
from tests.support.storms import (
    KM_PER_DEGREE,
    TAKEOFF_AT,
    build_path,
    build_segment,
    describe_location,
)


def build_observation(
    position_km=(1000, 0), altitude_ft=35_000, age=timedelta(0), intensity=Intensity.LIGHT
):
    lon, lat = (offset_km / KM_PER_DEGREE for offset_km in position_km)
    return TurbulenceObservation(
        "a", TAKEOFF_AT - age, lat, lon, altitude_ft, intensity, "Boeing 737"
    )


def compare_reports(*observations, segments=()):
    return compare_pilot_reports(
        build_path(), 350, observations, segments, TAKEOFF_AT, describe_location
    )


@pytest.mark.parametrize(
    "overrides",
    [
        {"position_km": (1025, 100)},
        {"position_km": (-100, 0)},
        {"altitude_ft": 38_000},
        {"altitude_ft": 32_000},
        {"age": timedelta(hours=3)},
    ],
)
def test_limits_are_inclusive(overrides):
    assert len(compare_reports(build_observation(**overrides))) == 1


@pytest.mark.parametrize(
    "overrides",
    [
        {"position_km": (1025, 100.01)},
        {"position_km": (3080, 80)},
        {"altitude_ft": 38_001},
        {"altitude_ft": 31_999},
        {"age": timedelta(hours=3, seconds=1)},
        {"age": timedelta(minutes=-1)},
    ],
)
def test_report_past_a_limit_is_omitted(overrides):
    assert compare_reports(build_observation(**overrides)) == []


@pytest.mark.parametrize(
    ("reported", "forecast", "expected_agreement"),
    [
        (Intensity.LIGHT, Intensity.LIGHT, Agreement.AGREES),
        (Intensity.ROUGH, Intensity.MODERATE, Agreement.AGREES),
        (Intensity.SMOOTH, Intensity.LIGHT, Agreement.AGREES),
        (Intensity.MODERATE, Intensity.SMOOTH, Agreement.STRONGER),
        (Intensity.LIGHT, Intensity.ROUGH, Agreement.WEAKER),
    ],
)
def test_report_differs_from_two_intensities_apart(reported, forecast, expected_agreement):
    segments = [build_segment(0, 3000, forecast)]

    [report] = compare_reports(build_observation(intensity=reported), segments=segments)

    assert report.agreement is expected_agreement
    assert (report.intensity, report.forecast_intensity) == (reported, forecast)


@pytest.mark.parametrize(
    ("along_km", "expected_intensity"),
    [
        (-50, Intensity.SMOOTH),
        (1499, Intensity.SMOOTH),
        (1501, Intensity.ROUGH),
        (3050, Intensity.ROUGH),
    ],
)
def test_report_is_compared_with_the_nearest_route_point(along_km, expected_intensity):
    segments = [
        build_segment(0, 1500, Intensity.SMOOTH),
        build_segment(1500, 3000, Intensity.ROUGH),
    ]

    [report] = compare_reports(build_observation((along_km, 40)), segments=segments)

    assert report.forecast_intensity is expected_intensity


def test_agreement_is_unknown_in_a_coverage_gap():
    [report] = compare_reports(
        build_observation(), segments=[build_segment(0, 500, Intensity.SMOOTH)]
    )

    assert (report.agreement, report.forecast_intensity) == (None, None)


def test_report_has_its_time_aircraft_type_and_location():
    [report] = compare_reports(build_observation(age=timedelta(minutes=40)))

    assert report.observed_at == TAKEOFF_AT - timedelta(minutes=40)
    assert (report.aircraft_type, report.location_text) == ("Boeing 737", "near 0.0, 9.0")


def test_reports_are_ordered_by_passing_time():
    reports = compare_reports(build_observation((2000, 0)), build_observation((500, 0)))

    assert [report.at_min for report in reports] == [56, 206]
