"""Constants that the app needs offline. They reach it through the OpenAPI document."""

from lullwing.domain import account_records, flight_number, flight_plan, schedule, storm_records

SHARED_RULES = {
    "flightNumberPattern": flight_number.FLIGHT_NUMBER_PATTERN,
    "maxDaysBack": schedule.MAX_DAYS_BACK,
    "maxDaysAhead": schedule.MAX_DAYS_AHEAD,
    "maxBlockMinutes": flight_plan.MAX_BLOCK_MINUTES,
    "minCruiseFl": flight_plan.MIN_CRUISE_FL,
    "maxCruiseFl": flight_plan.MAX_CRUISE_FL,
    "signInCodeLength": account_records.SIGN_IN_CODE_LENGTH,
    "stormReportRadiusKm": storm_records.STORM_REPORT_RADIUS_KM,
    "stormRoutingRadiusKm": storm_records.STORM_ROUTING_RADIUS_KM,
    "stormOnRouteRadiusKm": storm_records.STORM_ON_ROUTE_RADIUS_KM,
}
