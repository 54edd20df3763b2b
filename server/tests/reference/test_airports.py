from zoneinfo import ZoneInfo

import pytest

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.reference.airports import find_airports, get_airport
from lullwing.reference.data_files import read_rows


@pytest.mark.parametrize("code", ["JFK", "jfk", " J F K\t", "KJFK", "kjfk"])
def test_code_ignores_case_and_spacing(code):
    assert get_airport(code).iata == "JFK"


@pytest.mark.parametrize("code", ["", "ZZZZ", "J\0K", "a\nb", pytest.param("X" * 9999, id="long")])
def test_unknown_code_gets_one_short_line_that_names_the_field(code):
    with pytest.raises(LullwingError, match=r"^origin must be .{1,80}\Z") as error:
        get_airport(code, "origin")

    assert (error.value.code, error.value.field) == (ErrorCode.UNKNOWN_AIRPORT, "origin")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("london", ["LHR", "LGW"]),
        ("  New   YORK ", ["JFK", "LGA", "EWR"]),
        ("nyc", ["JFK", "LGA", "EWR"]),
        ("sao paulo", ["GRU"]),
        ("São-Paulo", ["GRU"]),
        ("washington", ["IAD", "DCA"]),
        ("san", ["SAN", "SFO"]),
        ("egll", ["LHR"]),
        ("london gat", ["LGW"]),
        ("O'Hare", ["ORD"]),
        ("o hare", ["ORD"]),
        ("saint louis", ["STL"]),
        ("St. Petersburg", ["LED"]),
        ("tromso", ["TOS"]),
        ("izmir", ["ADB"]),
    ],
)
def test_search_ranking(text, expected):
    assert [airport.iata for airport in find_airports(text, len(expected))] == expected


@pytest.mark.parametrize("text", ["", " .-", "\0", "qqqqq", "東京"])
def test_search_without_a_match_is_empty(text):
    assert find_airports(text, 5) == []


@pytest.mark.parametrize(
    ("code", "city", "elevation_ft", "time_zone"),
    [
        ("IAD", "Washington", 312, "America/New_York"),
        ("EYW", "Key West", 3, "America/New_York"),
        ("LPB", "La Paz", 13_355, "America/La_Paz"),
        ("PSC", "Pasco", 410, "America/Los_Angeles"),
    ],
)
def test_airport_data(code, city, elevation_ft, time_zone):
    airport = get_airport(code)

    assert (airport.city, airport.elevation_ft, airport.time_zone) == (
        city,
        elevation_ft,
        time_zone,
    )


def test_every_airport_has_unique_codes_and_valid_values():
    for icao, iata, *_ in read_rows("airports.csv"):
        airport = get_airport(iata)

        assert get_airport(icao) is airport
        assert ZoneInfo(airport.time_zone).key == airport.time_zone
        assert -1300 < airport.elevation_ft < 15_000
        assert airport.city.strip() == airport.city != ""
