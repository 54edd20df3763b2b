"""The limits of a sign-in code, and the canonical forms of typed addresses and codes."""

import re

from email_validator import EmailNotValidError, validate_email

from lullwing.domain.account_records import SIGN_IN_CODE_LENGTH
from lullwing.domain.errors import ErrorCode, LullwingError

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPT_COUNT = 5
RESEND_INTERVAL_SECONDS = 30
MAX_EMAIL_LENGTH = 254

CODE_SEPARATOR_PATTERN = re.compile(r"[\s-]")
# Mail software decodes an RFC 2047 encoded word, which can hold a line break or another address.
ENCODED_WORD_PREFIX = "=?"


def _create_email_error(reason: str) -> LullwingError:
    return LullwingError(ErrorCode.INVALID_EMAIL, f"email is invalid: {reason}", "email")


def normalize_email(text: str) -> str:
    """Return the address in lower-case ASCII, with an international domain in Punycode."""
    address = text.strip()
    if len(address) > MAX_EMAIL_LENGTH:
        raise _create_email_error(f"length must be at most {MAX_EMAIL_LENGTH}, got {len(address)}")
    if ENCODED_WORD_PREFIX in address:
        raise _create_email_error(f"address must not contain {ENCODED_WORD_PREFIX!r}")
    try:
        result = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise _create_email_error(str(error)) from error
    return f"{result.ascii_local_part}@{result.ascii_domain}".lower()


def format_code(number: int) -> str:
    return str(number).zfill(SIGN_IN_CODE_LENGTH)


def normalize_code(text: str) -> str:
    """Return the code in ASCII digits, without spaces or hyphens."""
    digits = CODE_SEPARATOR_PATTERN.sub("", text)
    if len(digits) != SIGN_IN_CODE_LENGTH or not digits.isdecimal():
        raise LullwingError(
            ErrorCode.CODE_WRONG_OR_EXPIRED, f"code must have {SIGN_IN_CODE_LENGTH} digits", "code"
        )
    return format_code(int(digits))
