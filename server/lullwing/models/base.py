"""The declarative base, the Flask-SQLAlchemy extension and the shared column types."""

from datetime import datetime
from enum import StrEnum
from typing import Any

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Dialect,
    Enum,
    MetaData,
    Text,
    TypeDecorator,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, registry

from lullwing.serialization import JsonValue

CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}
ENUM_COLUMN_LENGTH = 32


class DataclassJson(TypeDecorator[Any]):
    """A JSONB column that holds `value_type`: a domain dataclass, or a list of them."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: type) -> None:
        super().__init__()
        self.value_type = value_type
        self._json_model = JsonValue[value_type]  # type: ignore[valid-type]

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return None if value is None else self._json_model(value).model_dump(mode="json")

    def column_expression(self, column: ColumnElement[Any]) -> ColumnElement[Any]:
        """Select the JSON as text, which pydantic parses and validates in one pass."""
        return type_coerce(column.cast(Text), self)

    def process_result_value(self, value: str | None, dialect: Dialect) -> object:
        return None if value is None else self._json_model.model_validate_json(value).root


def _get_enum_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            # A native enum type survives a downgrade and breaks the next upgrade.
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=ENUM_COLUMN_LENGTH,
                values_callable=_get_enum_values,
            ),
        },
    )


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})


def release_connection() -> None:
    """End a transaction that has only read, so that a slow call holds no pooled connection.

    It commits, because a rollback would expire the loaded rows.
    """
    db.session.commit()
