"""Constants that the app needs offline. They reach it through the OpenAPI document."""

from datetime import timedelta

from lullwing.domain.account_records import SIGN_IN_CODE_LENGTH
from lullwing.domain.flight_number import FLIGHT_NUMBER_PATTERN
from lullwing.domain.flight_plan import MAX_BLOCK_MINUTES, MAX_CRUISE_FL, MIN_CRUISE_FL
from lullwing.domain.notification_schedule import WELCOME_MAX_AGE_HOURS
from lullwing.domain.path import RAMP_MINUTES
from lullwing.domain.pilot_reports import PILOT_REPORT_MAX_AGE
from lullwing.domain.schedule import MAX_DAYS_AHEAD, MAX_DAYS_BACK
from lullwing.domain.storm_records import (
    STORM_ON_ROUTE_RADIUS_KM,
    STORM_REPORT_RADIUS_KM,
    STORM_ROUTING_RADIUS_KM,
)
from lullwing.services.sharing import SHARE_HOURS_AFTER_ARRIVAL

SHARED_RULES = {
    "flightNumberPattern": FLIGHT_NUMBER_PATTERN,
    "maxDaysBack": MAX_DAYS_BACK,
    "maxDaysAhead": MAX_DAYS_AHEAD,
    "maxBlockMinutes": MAX_BLOCK_MINUTES,
    "minCruiseFl": MIN_CRUISE_FL,
    "maxCruiseFl": MAX_CRUISE_FL,
    "pilotReportMaxAgeHours": PILOT_REPORT_MAX_AGE / timedelta(hours=1),
    "rampMinutes": RAMP_MINUTES,
    "shareHoursAfterArrival": SHARE_HOURS_AFTER_ARRIVAL,
    "welcomeMaxAgeHours": WELCOME_MAX_AGE_HOURS,
    "signInCodeLength": SIGN_IN_CODE_LENGTH,
    "stormReportRadiusKm": STORM_REPORT_RADIUS_KM,
    "stormRoutingRadiusKm": STORM_ROUTING_RADIUS_KM,
    "stormOnRouteRadiusKm": STORM_ON_ROUTE_RADIUS_KM,
}
