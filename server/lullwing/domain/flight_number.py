"""Flight numbers as people type them."""

import re

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.leg_records import FlightNumber

# The app validates with the same pattern, so it uses only syntax that JavaScript shares.
FLIGHT_NUMBER_PATTERN = (
    r"^\s*([A-Za-z]{3}|[A-Za-z][A-Za-z0-9]|[0-9][A-Za-z])[\s\u2010-\u2015-]*"
    r"((?:0\s*)*[1-9](?:\s*[0-9]){0,3})\s*$"
)


def parse_flight_number(text: str) -> FlightNumber:
    """Parse `text`, ignoring case, spaces, a hyphen and leading zeros."""
    match = re.match(FLIGHT_NUMBER_PATTERN, text)
    if match is None:
        raise LullwingError(
            ErrorCode.INVALID_FLIGHT_NUMBER,
            f"flight_number must be an airline code and 1 to 4 digits, got {text!r}",
            field="flight_number",
        )
    airline_code, digits = match.groups()
    return FlightNumber(airline_code.upper(), "".join(digits.split()).lstrip("0"))
