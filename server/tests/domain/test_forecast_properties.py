from itertools import pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lullwing.domain.forecast import Forecast
from lullwing.domain.forecast_overview import list_periods
from lullwing.domain.intensity import Cause, classify_edr
from lullwing.domain.path import build_timed_path
from lullwing.serialization import JsonValue
from tests.support.forecast_builders import (
    LIGHT,
    MODERATE,
    ROUGH,
    SMOOTH,
    UNCOVERED,
    build_plan,
    build_stub_forecast,
    spread_over_samples,
)
from tests.support.wording import find_wording_violations

ROUTES = ["SFO-JFK", "LHR-JFK", "LAX-SYD", "DXB-SFO", "HNL-OGG", "SFO-OAK", "JFK-BOS", "MAD-WLG"]
plans = st.builds(build_plan, st.sampled_from(ROUTES), st.none() | st.integers(1, 1440))
edr_values = st.sampled_from([SMOOTH, LIGHT, MODERATE, ROUGH, UNCOVERED])
edr_lists = st.lists(edr_values, min_size=1, max_size=3) | st.lists(edr_values, min_size=12)
source_fields = st.fixed_dictionaries(
    {
        "causes": st.lists(st.sampled_from(Cause), min_size=1),
        "wind_ms": st.sampled_from([10, 50]),
        "storm_distances_km": st.lists(st.sampled_from([0, 12, 60]), max_size=3),
        "storm_coverage": st.sampled_from([(0, 1), (0, 0.6), None]),
    }
)


@given(plans, edr_lists, source_fields)
def test_segments_and_gaps_tile_the_flight(plan, edr, fields):
    forecast = build_stub_forecast(*edr, plan=plan, **fields)

    periods = list_periods(forecast)
    assert (periods[0].start_min, periods[-1].end_min) == (0, forecast.airborne_minutes)
    assert all(period.end_min > period.start_min for period in periods)
    assert all(first.end_min == second.start_min for first, second in pairwise(periods))


@given(plans, edr_lists)
def test_overall_rating_is_the_strongest_bumpy_sample(plan, edr):
    edr = [*edr, LIGHT]
    sample_edr = spread_over_samples(edr, build_timed_path(plan))

    forecast = build_stub_forecast(*edr, plan=plan)

    assert forecast.overall == classify_edr(sample_edr[sample_edr > 0].max())


@settings(max_examples=200)
@given(plans, edr_lists, source_fields, edr_lists, source_fields)
def test_every_sentence_follows_the_wording_rules(plan, previous_edr, previous_fields, edr, fields):
    previous = build_stub_forecast(*previous_edr, plan=plan, **previous_fields)

    forecast = build_stub_forecast(*edr, plan=plan, previous=previous, **fields)

    texts = {forecast.summary, forecast.change_text}
    for segment in forecast.segments:
        texts |= {segment.feel_text, segment.cause_text, segment.location_text}
    for storm in forecast.storms or []:
        texts |= {storm.routing_note, storm.location_text}
    assert find_wording_violations(" ".join(filter(None, texts))) == []


@given(plans, edr_lists, source_fields)
def test_summary_omits_no_rough_air_gap_or_close_storm(plan, edr, fields):
    forecast = build_stub_forecast(*edr, plan=plan, **fields)

    has_routing_note = any(storm.routing_note for storm in forecast.storms or [])
    assert forecast.summary.startswith(f"{forecast.headline}. ")
    assert ("rough" in forecast.headline.lower()) == (forecast.overall == "rough")
    assert ("have a forecast" in forecast.headline) == bool(forecast.coverage_gaps)
    assert ("pilots route around storms" in forecast.summary) == has_routing_note


@settings(max_examples=25)
@given(plans, edr_lists, source_fields)
def test_forecast_survives_a_json_round_trip(plan, edr, fields):
    forecast = build_stub_forecast(*edr, plan=plan, **fields)

    text = JsonValue[Forecast](forecast).model_dump_json()

    assert JsonValue[Forecast].model_validate_json(text).root == forecast


@pytest.mark.parametrize(
    "text",
    [
        "Nothing severe is expected.",
        "The plane may drop.",
        "You are safe.",
        "Smooth air. Keep your seat belt on.",
        "A SIGMET is in force.",
        "Welcome to Boston!",
        "A storm is 18 km away.",
        "Light bumps for 0 minutes.",
        "Gate None",
    ],
)
def test_wording_checker_finds_a_violation(text):
    assert len(find_wording_violations(text)) == 1
