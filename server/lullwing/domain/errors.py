"""Errors that a caller can act on, identified by a stable code."""

from enum import StrEnum


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    INVALID_EMAIL = "invalidEmail"
    INVALID_FLIGHT_NUMBER = "invalidFlightNumber"
    UNKNOWN_AIRPORT = "unknownAirport"
    SAME_AIRPORT = "sameAirport"
    DATE_OUT_OF_RANGE = "dateOutOfRange"
    NONEXISTENT_LOCAL_TIME = "nonexistentLocalTime"
    ARRIVAL_BEFORE_DEPARTURE = "arrivalBeforeDeparture"
    BLOCK_TIME_TOO_LONG = "blockTimeTooLong"
    CRUISE_FL_OUT_OF_RANGE = "cruiseFlOutOfRange"
    SCHEDULE_NOT_EDITABLE = "scheduleNotEditable"
    NOT_DEPARTED = "notDeparted"
    CODE_WRONG_OR_EXPIRED = "codeWrongOrExpired"
    UNAUTHORIZED = "unauthorized"
    PRO_REQUIRED = "proRequired"
    PURCHASE_REJECTED = "purchaseRejected"
    PURCHASE_ALREADY_USED = "purchaseAlreadyUsed"
    NOT_FOUND = "notFound"
    FLIGHT_NOT_FOUND = "flightNotFound"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    RATE_LIMITED = "rateLimited"
    SOURCE_UNAVAILABLE = "sourceUnavailable"
    FORECAST_UNAVAILABLE = "forecastUnavailable"
    STORE_UNAVAILABLE = "storeUnavailable"
    MAIL_FAILED = "mailFailed"
    SERVICE_UNAVAILABLE = "serviceUnavailable"
    INTERNAL_ERROR = "internalError"


class LullwingError(Exception):
    """An expected failure. `field` is the snake-case name of the input at fault, if any."""

    def __init__(self, code: ErrorCode, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.field = field
