"""Bounds on every value in a nested record that a device sends."""

from collections.abc import Sequence
from dataclasses import is_dataclass
from datetime import date, datetime

from pydantic import BaseModel

from lullwing.domain.schedule import MAX_YEAR, MIN_YEAR

MAX_TEXT_LENGTH = 4000
MAX_LIST_LENGTH = 5000
MAX_MAGNITUDE = 1_000_000
# A storm outline can extend past the antimeridian without wrapping, so it has the general bound.
MAX_MAGNITUDE_BY_NAME = {"lat": 90, "lon": 180}


def validate_bounds(name: str, value: object) -> None:
    """Raise `ValueError` for a part of `value` that storage or date arithmetic cannot handle."""
    if isinstance(value, int | float):
        _validate_number(name, value)
    elif isinstance(value, str):
        _validate_text(name, value)
    elif isinstance(value, list | tuple):
        _validate_list(name, value)
    elif isinstance(value, date):
        _validate_time(name, value)
    elif isinstance(value, BaseModel) or is_dataclass(value):
        for field_name, field_value in vars(value).items():
            validate_bounds(field_name, field_value)


def _validate_number(name: str, value: float) -> None:
    max_magnitude = MAX_MAGNITUDE_BY_NAME.get(name, MAX_MAGNITUDE)
    if not abs(value) <= max_magnitude:
        raise ValueError(f"{name} must be between {-max_magnitude} and {max_magnitude}")


def _validate_text(name: str, value: str) -> None:
    if len(value) > MAX_TEXT_LENGTH:
        raise ValueError(f"{name} must have at most {MAX_TEXT_LENGTH} characters, got {len(value)}")
    if "\0" in value:
        raise ValueError(f"{name} must not contain a NUL character")


def _validate_list(name: str, values: Sequence[object]) -> None:
    if len(values) > MAX_LIST_LENGTH:
        raise ValueError(f"{name} must have at most {MAX_LIST_LENGTH} items, got {len(values)}")
    for value in values:
        validate_bounds(name, value)


def _validate_time(name: str, value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"{name} must be in the years {MIN_YEAR} to {MAX_YEAR}, got {value}")
    if isinstance(value, datetime) and value.tzinfo is None:
        raise ValueError(f"{name} must have a UTC offset, got {value.isoformat()}")
