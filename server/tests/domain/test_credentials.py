import pytest
from hypothesis import given
from hypothesis import strategies as st

from lullwing.domain.credentials import format_code, normalize_code, normalize_email
from lullwing.domain.errors import ErrorCode, LullwingError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Ada@Example.COM ", "ada@example.com"),
        ("\u00a0ada@example.com\n", "ada@example.com"),
        ("Ada.O'Neil+trips@mail.example.co.uk", "ada.o'neil+trips@mail.example.co.uk"),
        ("ada@Bücher.example", "ada@xn--bcher-kva.example"),
    ],
)
def test_typed_address_is_normalized(text, expected):
    assert normalize_email(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "",
        "ada",
        "ada@example",
        "ada@example,com",
        "ada lovelace@example.com",
        "adä@example.com",
        "ada\x00@example.com",
        "ada@example.com, eve@example.com",
        "Ada <ada@example.com>",
        "ada@example.com\r\nBcc: eve@example.com",
        "=?utf-8?q?eve=40example.org=0D=0A?=@example.com",
        pytest.param("a" * 10_000 + "@example.com", id="oversized"),
    ],
)
def test_invalid_address_is_rejected(text):
    with pytest.raises(LullwingError) as raised:
        normalize_email(text)

    assert (raised.value.code, raised.value.field) == (ErrorCode.INVALID_EMAIL, "email")


@given(index=st.integers(1, 14), separator=st.sampled_from('\r\n\x00\x0b\x85\u2028 ,;:<>"'))
def test_header_separator_is_rejected_at_any_index(index, separator):
    address = "ada@example.com"

    with pytest.raises(LullwingError):
        normalize_email(address[:index] + separator + address[index:])


@given(number=st.integers(0, 999_999), separator=st.sampled_from(["", " ", "-", "\u00a0", " - "]))
def test_separators_in_a_code_are_ignored(number, separator):
    code = format_code(number)

    assert normalize_code(f" {code[:3]}{separator}{code[3:]}\n") == code


@pytest.mark.parametrize("zero_code_point", [0xFF10, 0x0660], ids=["fullwidth", "arabic-indic"])
def test_digits_of_other_keyboards_become_ascii(zero_code_point):
    assert normalize_code("".join(chr(zero_code_point + digit) for digit in range(6))) == "012345"


@pytest.mark.parametrize("text", ["", "12345", "1234567", "12345a", "12345\x00", "1_2345"])
def test_malformed_code_is_rejected(text):
    with pytest.raises(LullwingError, match="code must have 6 digits"):
        normalize_code(text)
