"""Computes the forecast and arrival outlook of a leg and applies them, without the database."""

import logging
from dataclasses import dataclass, replace
from datetime import datetime

from lullwing.context import get_services
from lullwing.domain.airport_weather import ArrivalOutlook
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.forecast import Forecast
from lullwing.domain.forecast_overview import summarize_forecast
from lullwing.domain.rebuild_rules import (
    can_forecast_plan,
    compute_next_rebuild_at,
    has_flight_ended,
    has_plan_changed,
    is_forecast_open,
)
from lullwing.interfaces import SourceUnavailableError
from lullwing.models.leg import Leg
from lullwing.services.arrival_weather import build_arrival_outlook
from lullwing.services.forecasting import build_forecast, refresh_observations
from lullwing.services.source_calls import call_with_timeout

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class LegWeather:
    """`plan` and `previous_run_at` are what the leg held when the other fields were computed."""

    plan: FlightPlan
    previous_run_at: datetime | None
    forecast: Forecast | None
    arrival_outlook: ArrivalOutlook | None
    has_failed: bool


def refresh_weather(leg: Leg, now: datetime) -> None:
    """Update the weather of an unsaved leg."""
    apply_weather(leg, compute_weather(leg, now), now)


def compute_weather(leg: Leg, now: datetime) -> LegWeather:
    """Call the weather source for what is due. After a failure the values of `leg` are kept."""
    weather = LegWeather(
        leg.plan, leg.model_run_at, leg.forecast, leg.arrival_outlook, has_failed=True
    )
    if not is_forecast_open(leg.get_forecast_state(now)):
        return replace(weather, has_failed=False)
    try:
        forecast = _compute_forecast(leg, now)
        weather = replace(weather, forecast=forecast, has_failed=forecast is None)
        if not _is_outlook_current(weather):
            weather = replace(weather, arrival_outlook=_compute_arrival_outlook(leg, now))
    except SourceUnavailableError as error:
        logger.warning("Weather update of leg %s failed: %s", leg.id, error)
    return weather


def apply_weather(leg: Leg, weather: LegWeather, now: datetime) -> None:
    """Update `leg` and schedule its next check, unless its plan or run changed in the meantime."""
    if (leg.plan, leg.model_run_at) != (weather.plan, weather.previous_run_at):
        return
    set_forecast(leg, weather.forecast)
    leg.arrival_outlook = weather.arrival_outlook
    leg.has_rebuild_failed = weather.has_failed
    leg.next_rebuild_at = compute_next_rebuild_at(
        weather.plan, leg.state.status, weather.has_failed, now
    )


def set_forecast(leg: Leg, forecast: Forecast | None) -> None:
    """Set the forecast and the columns that derive from it."""
    leg.forecast = forecast
    leg.forecast_overview = summarize_forecast(forecast) if forecast else None
    leg.model_run_at = forecast.model_run_at if forecast else None


def _compute_forecast(leg: Leg, now: datetime) -> Forecast | None:
    source = get_services().weather_source
    plan, previous = leg.plan, leg.forecast
    if not can_forecast_plan(plan):
        return previous
    if previous is None:
        return build_forecast(source, plan, now)
    has_ended = has_flight_ended(plan, leg.state.status, now)
    is_manual = not leg.has_live_status
    if (is_manual or not has_ended) and has_plan_changed(previous, plan, is_manual):
        return build_forecast(source, plan, now, previous)
    if has_ended:
        return previous
    latest_run = call_with_timeout(source.get_latest_model_run)
    if latest_run and latest_run.run_at > previous.model_run_at:
        return build_forecast(source, plan, now, previous)
    return refresh_observations(source, plan, previous, now)


def _is_outlook_current(weather: LegWeather) -> bool:
    outlook = weather.arrival_outlook
    # An outlook restored from a guest's device has no hourly weather.
    if weather.forecast is None or outlook is None or not outlook.hourly:
        return False
    return (
        outlook.at_arrival.valid_at == weather.plan.arrival_at
        and outlook.at_arrival.model_run_at == weather.forecast.model_run_at
    )


def _compute_arrival_outlook(leg: Leg, now: datetime) -> ArrivalOutlook | None:
    """When no model run covers the arrival, keep a previous outlook that still describes it."""
    plan, previous = leg.plan, leg.arrival_outlook
    source = get_services().weather_source
    outlook = build_arrival_outlook(source, plan.destination, plan.arrival_at)
    if outlook or previous is None:
        return outlook
    has_same_time = previous.at_arrival.valid_at == plan.arrival_at
    return previous if has_same_time or has_flight_ended(plan, leg.state.status, now) else None
