"""The daily timetable of the fake flight source. The schedules are invented."""

from dataclasses import dataclass
from datetime import date, time

from dev.fakes.airlines import FLEET, TYPE_NAME_BY_CODE
from lullwing.domain.airport import Airport
from lullwing.domain.flight_number import parse_flight_number
from lullwing.domain.flight_plan import FlightPlan
from lullwing.domain.leg_records import Aircraft, FlightNumber, FlightStatus, Route
from lullwing.domain.manual_plan import build_manual_plan
from lullwing.domain.schedule import LocalSchedule
from lullwing.reference.airlines import convert_to_iata_number
from lullwing.reference.airports import get_airport


@dataclass(frozen=True)
class Stop:
    iata: str
    local_time: str
    terminal: str
    gate: str

    @property
    def airport(self) -> Airport:
        return get_airport(self.iata)


@dataclass(frozen=True)
class TimetableEntry:
    number: str
    departure: Stop
    arrival: Stop
    codeshare_number: str | None = None
    baggage_belt: str = "4"
    filed_cruise_fl: int | None = None
    delay_minutes: int = 0
    diverted_to: str | None = None
    last_status: FlightStatus = FlightStatus.LANDED
    """`cancelled` is reported at all times. With `airborne`, the landing is never reported."""

    @property
    def flight_numbers(self) -> list[FlightNumber]:
        """The operating number, then the codeshare number."""
        return [parse_flight_number(text) for text in (self.number, self.codeshare_number) if text]

    @property
    def aircraft(self) -> Aircraft | None:
        if self.number not in FLEET:
            return None
        type_code, reg, first_flight_year = FLEET[self.number]
        livery = self.flight_numbers[0].airline_code
        return Aircraft(type_code, TYPE_NAME_BY_CODE[type_code], reg, first_flight_year, livery)

    @property
    def route(self) -> Route:
        return Route(self.departure.airport.icao, self.arrival.airport.icao)

    def build_schedule(self, departure_date: date) -> FlightPlan:
        schedule = LocalSchedule(
            departure_date,
            time.fromisoformat(self.departure.local_time),
            time.fromisoformat(self.arrival.local_time),
        )
        return build_manual_plan(self.departure.airport, self.arrival.airport, schedule)


TIMETABLE = (
    TimetableEntry(
        "UA 523", Stop("SEA", "08:50", "M", "A9"), Stop("SFO", "11:10", "3", "B4"), baggage_belt="6"
    ),
    TimetableEntry(
        "UA 523",
        Stop("SFO", "12:40", "3", "B4"),
        Stop("JFK", "21:05", "7", "12"),
        codeshare_number="LH 9052",
    ),
    TimetableEntry(
        "B6 318",
        Stop("JFK", "16:15", "5", "22"),
        Stop("BOS", "17:30", "C", "C31"),
        delay_minutes=25,
    ),
    TimetableEntry(
        "BA 212",
        Stop("BOS", "19:20", "E", "E12"),
        Stop("LHR", "06:50", "5", "C56"),
        filed_cruise_fl=390,
    ),
    TimetableEntry("AS 25", Stop("ORD", "08:05", "2", "E14"), Stop("SEA", "10:45", "M", "N12")),
    TimetableEntry("SQ 231", Stop("SIN", "00:45", "3", "B2"), Stop("SYD", "10:25", "1", "57")),
    TimetableEntry("MH 750", Stop("KUL", "09:00", "1", "G6"), Stop("SGN", "10:05", "2", "17")),
    TimetableEntry("DL 1447", Stop("MIA", "15:30", "S", "H8"), Stop("ATL", "17:35", "S", "B18")),
    TimetableEntry("AA 2210", Stop("DEN", "16:05", "M", "C29"), Stop("DFW", "19:10", "C", "C21")),
    TimetableEntry("QF 12", Stop("LAX", "22:30", "B", "148"), Stop("SYD", "06:30", "1", "9")),
    TimetableEntry("AS 99", Stop("SEA", "13:55", "M", "N15"), Stop("ANC", "16:35", "S", "C4")),
    TimetableEntry("TP 217", Stop("LIS", "10:45", "1", "43"), Stop("BOS", "13:25", "E", "E7")),
    TimetableEntry("EK 500", Stop("DXB", "21:55", "3", "B21"), Stop("BOM", "02:30", "2", "68")),
    TimetableEntry("NH 106", Stop("HND", "00:30", "3", "110"), Stop("LAX", "17:30", "B", "154")),
    TimetableEntry("WN 1492", Stop("SFO", "07:10", "1", "B9"), Stop("DEN", "10:50", "M", "C42")),
    TimetableEntry("WN 1492", Stop("DEN", "11:45", "M", "C42"), Stop("SAN", "13:10", "1", "108")),
    TimetableEntry("BA 117", Stop("LHR", "08:25", "5", "B36"), Stop("JFK", "11:20", "8", "14")),
    TimetableEntry("BA 178", Stop("JFK", "08:05", "8", "18"), Stop("LHR", "20:00", "5", "B44")),
    TimetableEntry("TK 2", Stop("JFK", "19:00", "1", "5"), Stop("IST", "11:50", "M", "D8")),
    TimetableEntry("TK 20", Stop("YYZ", "22:10", "1", "E75"), Stop("IST", "15:00", "M", "F3")),
    TimetableEntry("U2 1234", Stop("LGW", "07:15", "N", "55"), Stop("AMS", "09:35", "3", "H4")),
    TimetableEntry("B6 123", Stop("JFK", "06:30", "5", "15"), Stop("LAX", "09:40", "5", "55A")),
    TimetableEntry("CX 831", Stop("JFK", "14:55", "8", "6"), Stop("HKG", "19:05", "1", "32")),
    TimetableEntry(
        "AA 1180",
        Stop("DFW", "14:20", "A", "A17"),
        Stop("ORD", "16:50", "3", "K8"),
        last_status=FlightStatus.CANCELLED,
    ),
    TimetableEntry(
        "DL 882",
        Stop("ATL", "13:10", "S", "A21"),
        Stop("LGA", "15:30", "C", "74"),
        diverted_to="PHL",
    ),
    TimetableEntry(
        "AS 61",
        Stop("SEA", "07:30", "M", "N8"),
        Stop("JNU", "09:05", "M", "2"),
        last_status=FlightStatus.AIRBORNE,
    ),
)


def find_entries(query: FlightNumber | Route) -> list[tuple[FlightNumber, TimetableEntry]]:
    """Return each matching entry with the number that it is sold under."""
    if isinstance(query, FlightNumber):
        query = convert_to_iata_number(query)
    return [
        (flight_number, entry)
        for entry in TIMETABLE
        for flight_number in entry.flight_numbers
        if query in (flight_number, entry.route)
    ]
