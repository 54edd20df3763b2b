"""The codes of major airlines."""

from functools import cache

from lullwing.domain.leg_records import FlightNumber
from lullwing.reference.data_files import read_rows


def convert_to_iata_number(flight_number: FlightNumber) -> FlightNumber:
    """Return BA 117 for BAW 117. Any other airline code is kept."""
    airline_code = flight_number.airline_code
    return FlightNumber(
        _load_iata_code_by_icao_code().get(airline_code, airline_code), flight_number.number
    )


@cache
def _load_iata_code_by_icao_code() -> dict[str, str]:
    return dict(read_rows("airlines.csv"))
