"""Alembic environment. Flask-Migrate runs it inside an application context."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from lullwing.models.base import Base, DataclassJson, db


def render_column_type(kind: str, item: object, autogen: AutogenContext) -> str | Literal[False]:
    """Render `DataclassJson` as plain JSONB, so that a revision imports no application code."""
    if kind == "type" and isinstance(item, DataclassJson):
        autogen.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, render_item=render_column_type
    )
    with context.begin_transaction():
        context.run_migrations()
