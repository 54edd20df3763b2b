"""The text output of the `forecast` command."""

import math
import textwrap
from collections.abc import Iterable, Iterator
from datetime import datetime

from lullwing.domain.airport import Airport
from lullwing.domain.flight_plan import FlightPlan, compute_minutes_between
from lullwing.domain.forecast import Agreement, CoverageGap, Forecast
from lullwing.domain.forecast_overview import list_periods
from lullwing.domain.local_time import convert_to_local_time
from lullwing.domain.storm_records import (
    STORM_ON_ROUTE_RADIUS_KM,
    STORM_REPORT_RADIUS_KM,
    RelativeMotion,
    RouteSide,
    StormAdvisory,
    StormProximity,
)
from lullwing.domain.units import FEET_PER_FLIGHT_LEVEL

LINE_WIDTH = 88
TIME_COLUMN_WIDTH = 15

FOOTER_LINES = (
    "Times are hours and minutes after takeoff. This is the direct route; real routes bend.",
    "A forecast storm can form some way off, or not at all.",
    "Information only — follow your airline and crew.",
)
TEXT_BY_SIDE = {
    RouteSide.LEFT: "to your left",
    RouteSide.RIGHT: "to your right",
    RouteSide.BEHIND: "behind you",
    RouteSide.AHEAD: "ahead of you",
    RouteSide.ON_ROUTE: "from the route",
}
TEXT_BY_MOTION = {
    RelativeMotion.TOWARD: "Moving toward the route",
    RelativeMotion.AWAY: "Moving away from the route",
    RelativeMotion.ALONG: "Moving along the route",
    RelativeMotion.ACROSS: "Moving across the route",
    RelativeMotion.STATIONARY: "Hardly moving",
}
TEXT_BY_AGREEMENT = {
    Agreement.AGREES: "Agrees",
    Agreement.STRONGER: "Differs: bumpier",
    Agreement.WEAKER: "Differs: calmer",
}

# The text of the time column and of the main column.
type Row = tuple[str, str]


def format_forecast(plan: FlightPlan, forecast: Forecast) -> str:
    storm_title = f"Thunderstorms within {STORM_REPORT_RADIUS_KM:.0f} km"
    blocks = [
        _format_heading(plan, forecast),
        textwrap.fill(forecast.summary, LINE_WIDTH),
        _format_section("What you’ll feel", _list_segment_rows(forecast)),
        _format_section(storm_title, _list_storm_rows(forecast)),
        _format_section("Areas where storms are being tracked", _list_advisory_rows(forecast)),
        _format_section("Pilot reports of conditions now", _list_report_rows(forecast)),
        "\n".join(
            [f"Weather model run {forecast.model_run_at:%Y-%m-%d %H:%M} UTC.", *FOOTER_LINES]
        ),
    ]
    return "\n\n".join(blocks)


def _format_heading(plan: FlightPlan, forecast: Forecast) -> str:
    cruise_ft = forecast.cruise_fl * FEET_PER_FLIGHT_LEVEL
    estimate_text = " (estimated)" if forecast.is_cruise_fl_estimated else ""
    rating = "Unknown"
    if forecast.overall:
        rating = f"{forecast.overall.capitalize()} for {_format_duration(forecast.overall_minutes)}"
    return (
        f"From     {_format_gate(plan.origin, plan.departure_at)}\n"
        f"To       {_format_gate(plan.destination, plan.arrival_at)}\n"
        f"Flight   {forecast.distance_km:,} km · {_format_duration(forecast.block_minutes)} · "
        f"cruising at up to {cruise_ft:,} ft{estimate_text}\n"
        f"Overall  {rating}"
    )


def _list_segment_rows(forecast: Forecast) -> Iterator[Row]:
    for period in list_periods(forecast):
        times = f"{_format_minute(period.start_min)}–{_format_minute(period.end_min)}"
        duration = _format_duration(period.end_min - period.start_min)
        if isinstance(period, CoverageGap):
            yield times, f"No forecast · {duration}"
            continue
        yield times, f"{period.intensity.capitalize()} · {duration} · {period.location_text}"
        if period.cause_text:
            yield "", period.feel_text
            yield "", f"Why: {period.cause_text}"


def _list_storm_rows(forecast: Forecast) -> Iterator[Row]:
    for storm in forecast.storms or []:
        airport_text = f" · at the {storm.at_airport} airport" if storm.at_airport else ""
        details = [
            TEXT_BY_MOTION[storm.motion.relative_to_route],
            f"{_format_duration(storm.nearby_minutes)} to pass it",
        ]
        if storm.top_altitude_ft:
            details.append(f"cloud tops {storm.top_altitude_ft:,} ft")
        yield _format_minute(storm.at_min), _format_position(storm) + airport_text
        yield "", " · ".join(details)
        if storm.routing_note:
            yield "", storm.routing_note
    if forecast.storms is None:
        yield "", "Unknown."
    elif forecast.is_storm_coverage_partial:
        yield "", "Unknown for part of the flight."
    elif not forecast.storms:
        yield "", "None are forecast."


def _list_advisory_rows(forecast: Forecast) -> Iterator[Row]:
    if forecast.storm_advisories is None:
        yield "", "Unknown."
    elif not forecast.storm_advisories:
        yield "", "None so far. Advisories are issued only a few hours ahead."
    for advisory in forecast.storm_advisories or []:
        yield _format_minute(advisory.at_min), _format_position(advisory)


def _list_report_rows(forecast: Forecast) -> Iterator[Row]:
    if forecast.pilot_reports is None:
        yield "", "Unknown."
    elif not forecast.pilot_reports:
        yield "", "None near your route. That is common, and says nothing about the ride."
    for report in forecast.pilot_reports or []:
        age_minutes = max(round(compute_minutes_between(report.observed_at, forecast.built_at)), 1)
        comparison = "No forecast there"
        if report.agreement:
            agreement_text = TEXT_BY_AGREEMENT[report.agreement]
            comparison = f"{agreement_text} · forecast there: {report.forecast_intensity}"
        details = [comparison, report.aircraft_type, f"{_format_duration(age_minutes)} ago"]
        title = f"{report.intensity.capitalize()} at {report.altitude_ft:,} ft"
        yield _format_minute(report.at_min), f"{title} · {report.location_text}"
        yield "", " · ".join(filter(None, details))


def _format_section(title: str, rows: Iterable[Row]) -> str:
    lines = [title]
    for time_text, text in rows:
        lines += textwrap.wrap(
            text,
            LINE_WIDTH,
            initial_indent=f"  {time_text}".ljust(TIME_COLUMN_WIDTH),
            subsequent_indent=" " * TIME_COLUMN_WIDTH,
        )
    return "\n".join(lines)


def _format_position(storm: StormProximity | StormAdvisory) -> str:
    if storm.min_distance_km < STORM_ON_ROUTE_RADIUS_KM:
        return f"On the direct route · {storm.location_text}"
    side_text = TEXT_BY_SIDE[storm.route_side]
    return f"About {math.floor(storm.min_distance_km)} km {side_text} · {storm.location_text}"


def _format_gate(airport: Airport, gate_at: datetime) -> str:
    local_time = convert_to_local_time(gate_at, airport)
    return f"{airport.city} ({airport.iata}) · {local_time:%a %Y-%m-%d %H:%M} local time"


def _format_minute(minute: int) -> str:
    return f"{minute // 60}:{minute % 60:02}"


def _format_duration(minutes: int) -> str:
    hours, remainder = divmod(minutes, 60)
    if hours == 0:
        return f"{remainder} min"
    return f"{hours} h {remainder} min" if remainder else f"{hours} h"
