"""Storms, advisories and pilot reports through the `forecast` command, on archived files."""

import json
from datetime import datetime, timedelta

import pytest

from lullwing.cli import main
from tests.support.model_runs import write_archived_derived_run

FORECAST_HOURS = range(3, 22, 3)
BLOCK_TIME = timedelta(hours=2)


@pytest.fixture(scope="module")
def model_run(archived_data_directory, tmp_path_factory):
    """A run whose storms end with the step at 09:00 UTC."""
    return write_archived_derived_run(
        archived_data_directory,
        tmp_path_factory.mktemp("model_run"),
        forecast_hours=FORECAST_HOURS,
        last_storm_hour=9,
    )


@pytest.fixture
def run_forecast(model_run, capsys):
    def run_command(route, departure, *options):
        arrival = (datetime.fromisoformat(departure) + BLOCK_TIME).isoformat()
        times = ["--departure", departure, "--arrival", arrival]
        arguments = [*route.split("-"), *times, "--model-run", str(model_run), *options]
        assert main(["forecast", *arguments, "--json"]) == 0
        return json.loads(capsys.readouterr().out)

    return run_command


@pytest.fixture
def run_forecast_with_observations(run_forecast, archived_data_directory):
    def run_command(route, directory_name, now):
        directory = archived_data_directory / "observations" / directory_name
        options = ["--observations", str(directory), "--now", now, "--cruise-fl", "350"]
        return run_forecast(route, now, *options)

    return run_command


@pytest.mark.parametrize(
    ("route", "expected_km"),
    [
        ("KUL-SGN", 0),
        ("MEX-MIA", 14.6),
        ("APW-NAN", 36.7),
        ("MIA-SJU", 45.4),
        ("DEN-DFW", 50.2),
        ("CGK-PER", 96.0),
    ],
)
def test_closest_storm_matches_the_brute_force_distance(run_forecast, route, expected_km):
    storms = run_forecast(route, "2022-11-07T05:00Z")["storms"]

    assert min(storm["minDistanceKm"] for storm in storms) == pytest.approx(expected_km, abs=2)


def test_storm_135_km_away_is_not_reported(run_forecast):
    assert run_forecast("CGK-SIN", "2022-11-07T05:00Z")["storms"] == []


@pytest.mark.parametrize(("route", "is_expected"), [("MEX-MIA", True), ("MIA-SJU", False)])
def test_record_and_summary_have_the_routing_note_under_20_km(run_forecast, route, is_expected):
    forecast = run_forecast(route, "2022-11-07T05:00Z")

    [storm] = forecast["storms"]
    assert ("pilots route around storms" in (storm["routingNote"] or "")) is is_expected
    assert ("pilots route around storms" in forecast["summary"]) is is_expected


def test_storm_passed_at_the_change_of_step_is_one_record(run_forecast):
    [storm] = run_forecast("KUL-SGN", "2022-11-07T06:30Z")["storms"]

    assert storm["startMin"] < 45 < storm["endMin"]


def test_flight_after_the_last_storm_hour_has_an_empty_list(run_forecast):
    assert run_forecast("KUL-SGN", "2022-11-07T15:00Z")["storms"] == []


def test_storms_are_unknown_beyond_the_run(run_forecast):
    assert run_forecast("KUL-SGN", "2022-11-09T05:00Z")["storms"] is None


def test_observations_are_unknown_without_a_directory(run_forecast):
    forecast = run_forecast("KUL-SGN", "2022-11-07T05:00Z")

    assert (forecast["pilotReports"], forecast["stormAdvisories"]) == (None, None)


@pytest.mark.parametrize(
    ("route", "directory_name", "now", "expected_count"),
    [
        ("BOS-SFO", "2026-10-13T0025Z", "2026-10-13T00:25Z", 4),
        ("JFK-LAX", "2026-10-13T0025Z", "2026-10-13T00:25Z", 0),
        ("MIA-ORD", "2026-04-28", "2026-04-28T09:05Z", 4),
        ("JFK-LAX", "2026-04-28", "2026-04-28T09:05Z", 3),
    ],
)
def test_pilot_report_count(
    run_forecast_with_observations, route, directory_name, now, expected_count
):
    forecast = run_forecast_with_observations(route, directory_name, now)

    assert len(forecast["pilotReports"]) == expected_count


def test_advisory_over_the_origin_is_crossed(run_forecast_with_observations):
    forecast = run_forecast_with_observations("MIA-JFK", "2026-11-03T0000Z", "2026-11-03T00:05Z")

    advisory = forecast["stormAdvisories"][0]
    assert (advisory["minDistanceKm"], advisory["locationText"]) == (0, "near Miami")
