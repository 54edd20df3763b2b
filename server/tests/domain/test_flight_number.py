import pytest
from hypothesis import given
from hypothesis import strategies as st

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.flight_number import parse_flight_number
from lullwing.domain.leg_records import FlightNumber


@pytest.mark.parametrize(
    ("text", "airline_code", "number"),
    [
        ("B6123", "B6", "123"),
        ("u2 1234", "U2", "1234"),
        ("BAW117", "BAW", "117"),
        ("tk 0002", "TK", "2"),
        ("TK20", "TK", "20"),
        ("9w-7", "9W", "7"),
        (" ua – 523 ", "UA", "523"),
        ("ZZ1", "ZZ", "1"),
    ],
)
def test_number_is_parsed_by_shape(text, airline_code, number):
    assert parse_flight_number(text) == FlightNumber(airline_code, number)


@pytest.mark.parametrize("text", ["", "UA", "523", "UA 12345", "UA 0", "UNIT 1", "UA 5\0"])
def test_malformed_number_is_rejected(text):
    with pytest.raises(LullwingError) as caught:
        parse_flight_number(text)

    assert caught.value.code is ErrorCode.INVALID_FLIGHT_NUMBER


@given(
    airline_code=st.sampled_from(["UA", "B6", "9W", "BAW"]),
    separator=st.sampled_from(["", " ", "-", " - "]),
    zero_count=st.integers(0, 3),
    number=st.integers(1, 9999),
)
def test_case_separator_and_leading_zeros_are_ignored(airline_code, separator, zero_count, number):
    text = f"{airline_code.lower()}{separator}{'0' * zero_count}{number}"

    assert parse_flight_number(text) == FlightNumber(airline_code, str(number))
