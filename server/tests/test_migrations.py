from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade

from lullwing.models.base import Base, db


def find_schema_differences():
    with db.engine.connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def test_migrations_produce_the_schema_of_the_models(app):
    with app.app_context():
        assert find_schema_differences() == []


def test_upgrade_succeeds_after_a_full_downgrade(app):
    with app.app_context():
        downgrade(revision="base")
        upgrade()

        assert find_schema_differences() == []
