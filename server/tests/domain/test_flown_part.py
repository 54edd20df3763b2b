from datetime import timedelta

from tests.support.forecast_builders import (
    DEPARTURE_AT,
    LIGHT,
    MODERATE,
    SMOOTH,
    UNCOVERED,
    build_plan,
    build_stub_forecast,
)

HALFWAY_AT = build_plan().takeoff_at + timedelta(minutes=150)


def list_intensities(forecast):
    return [segment.intensity for segment in forecast.segments]


def test_nothing_is_kept_before_takeoff():
    forecast = build_stub_forecast(LIGHT, previous=build_stub_forecast(MODERATE), now=DEPARTURE_AT)

    assert list_intensities(forecast) == ["light"]


def test_flown_samples_keep_their_previous_values():
    previous = build_stub_forecast(MODERATE, wind_ms=50)

    forecast = build_stub_forecast(LIGHT, wind_ms=10, previous=previous, now=HALFWAY_AT)

    flown, remaining = forecast.segments
    assert (flown.intensity, flown.cause_text, flown.end_min) == ("moderate", "the jet stream", 150)
    assert (remaining.intensity, remaining.cause_text) == ("light", "changing winds")


def test_run_that_starts_in_flight_leaves_no_gap_and_no_change():
    previous = build_stub_forecast(LIGHT, SMOOTH, SMOOTH)

    forecast = build_stub_forecast(
        UNCOVERED, SMOOTH, SMOOTH, storm_coverage=(0.3, 1), previous=previous, now=HALFWAY_AT
    )

    assert (forecast.segments, forecast.profile) == (previous.segments, previous.profile)
    assert (forecast.is_storm_coverage_partial, forecast.change_text) == (False, None)


def test_flown_gap_stays_a_gap():
    previous = build_stub_forecast(UNCOVERED, SMOOTH, SMOOTH)

    forecast = build_stub_forecast(UNCOVERED, SMOOTH, previous=previous, now=HALFWAY_AT)

    assert forecast.coverage_gaps == previous.coverage_gaps


def test_passed_storms_are_kept_and_storms_ahead_are_replaced():
    previous = build_stub_forecast(storm_distances_km=[30, 40])

    forecast = build_stub_forecast(storm_distances_km=[70, 80], previous=previous, now=HALFWAY_AT)

    assert [round(storm.min_distance_km) for storm in forecast.storms] == [30, 80]


def test_new_run_supplies_the_storms_of_a_flown_gap():
    previous = build_stub_forecast(UNCOVERED, SMOOTH, storm_coverage=(0.5, 1))

    forecast = build_stub_forecast(storm_distances_km=[70, 80], previous=previous, now=HALFWAY_AT)

    assert [round(storm.min_distance_km) for storm in forecast.storms] == [70, 80]


def test_storms_unknown_before_stay_unknown_for_the_flown_part():
    previous = build_stub_forecast(storm_coverage=None)

    forecast = build_stub_forecast(storm_coverage=(0.3, 1), previous=previous, now=HALFWAY_AT)

    assert forecast.is_storm_coverage_partial


def test_forecast_for_a_takeoff_over_an_hour_apart_is_not_kept():
    later_plan = build_plan(departure_at=DEPARTURE_AT + timedelta(minutes=61))
    previous = build_stub_forecast(MODERATE, plan=later_plan)

    forecast = build_stub_forecast(LIGHT, previous=previous, now=HALFWAY_AT)

    assert list_intensities(forecast) == ["light"]
