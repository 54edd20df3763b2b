import json

import pytest

from lullwing.cli import main
from tests.support.model_runs import write_synthetic_derived_run


@pytest.fixture(scope="module")
def run_directory(tmp_path_factory):
    return write_synthetic_derived_run(
        tmp_path_factory.mktemp("run"), forecast_hours=range(3, 25, 3)
    )


@pytest.fixture
def run_command(run_directory, capsys):
    """Return a function that runs `forecast`. Its arguments override the default options."""

    def run_forecast(*arguments):
        times = ["--departure", "2022-11-07T05:00Z", "--arrival", "2022-11-07T13:00Z"]
        exit_code = main(["forecast", "--model-run", str(run_directory), *times, *arguments])
        return exit_code, *capsys.readouterr()

    return run_forecast


@pytest.mark.parametrize(
    ("origin", "destination", "arrival_time"),
    [
        ("LHR", "JFK", "13:00"),
        ("klax", "yssy", "20:00"),
        ("DXB", "SFO", "21:00"),
        ("HNL", "MKK", "05:25"),
    ],
)
def test_any_route_gets_a_complete_forecast(run_command, origin, destination, arrival_time):
    arrival = f"2022-11-07T{arrival_time}Z"

    exit_code, output, _ = run_command(origin, destination, "--arrival", arrival, "--json")

    forecast = json.loads(output)
    assert (exit_code, forecast["modelRunAt"]) == (0, "2022-11-07T00:00:00Z")
    assert (forecast["coverageGaps"], forecast["isStormCoveragePartial"]) == ([], False)
    assert forecast["segments"][-1]["toKm"] == forecast["distanceKm"]


def test_time_without_an_offset_is_local_to_its_airport(run_command):
    times = ["--departure", "2027-01-15 00:30", "--arrival", " 2027-01-14t17:30 "]

    _, output, _ = run_command("HND", "LAX", *times, "--json")

    assert json.loads(output)["blockMinutes"] == 600


def test_flight_outside_the_run_has_no_rating_and_unknown_storms(run_command):
    times = ["--departure", "2022-12-01T05:00Z", "--arrival", "2022-12-01T13:00Z"]

    _, output, _ = run_command("LHR", "JFK", *times, "--json")

    forecast = json.loads(output)
    assert (forecast["overall"], forecast["storms"]) == (None, None)


@pytest.mark.parametrize("text", ["310", "FL310", " fl 310 "])
def test_cruise_level_can_have_the_fl_prefix(run_command, text):
    _, output, _ = run_command("LHR", "JFK", "--cruise-fl", text, "--json")

    assert json.loads(output)["cruiseFl"] == 310


@pytest.mark.parametrize(
    "text", ["2022-11-07 0:00", "2022-11-07 05:00 utc", "2022-11-07T6:00+01:00", "20221107T0500Z"]
)
def test_spellings_of_one_time_give_the_same_takeoff(run_command, text):
    _, output, _ = run_command("JFK", "LHR", "--departure", text, "--json")

    assert json.loads(output)["takeoffAt"] == "2022-11-07T05:15:00Z"


def test_now_without_an_offset_is_utc(run_command):
    _, output, _ = run_command("JFK", "LHR", "--now", "2022-11-07T04:00", "--json")

    assert json.loads(output)["builtAt"] == "2022-11-07T04:00:00Z"


def test_text_output_has_local_times(run_command):
    _, output, _ = run_command("LHR", "JFK")

    assert "New York (JFK) · Mon 2022-11-07 08:00 local time" in output


def test_text_output_ends_with_the_disclaimer(run_command):
    _, output, _ = run_command("LHR", "JFK")

    assert output.endswith("Information only — follow your airline and crew.\n")


@pytest.mark.parametrize(
    ("arguments", "argument_name"),
    [
        ("XXXX JFK", "origin"),
        ("LHR XXXX", "destination"),
        ("LHR EGLL", "destination"),
        ("LHR", "DESTINATION"),
        ("LHR JFK --departure tomorrow", "--departure"),
        ("LHR JFK --departure 2022-11-07", "--departure"),
        ("LHR JFK --departure 2022-11-07+02:00", "--departure"),
        ("LHR JFK --departure 0001-01-01T00:00+14:00", "--departure"),
        ("LHR JFK --departure 2027-03-28T01:30", "departure"),
        ("LHR JFK --arrival 2022-11-07T04:00Z", "arrival"),
        ("LHR JFK --arrival 2022-11-08T05:01Z", "arrival"),
        ("LHR JFK --now 9999-12-31T23:59", "--now"),
        ("LHR JFK --cruise-fl 900", "cruise_fl"),
        ("LHR JFK --cruise-fl high", "--cruise-fl"),
        ("LHR JFK --model-run missing-directory", "--model-run"),
        ("LHR JFK --observations missing-directory", "observations"),
    ],
)
def test_bad_input_exits_2_with_one_line_that_names_it(run_command, arguments, argument_name):
    exit_code, output, error_output = run_command(*arguments.split())

    [error_line] = error_output.splitlines()
    assert (exit_code, output) == (2, "")
    assert argument_name in error_line
