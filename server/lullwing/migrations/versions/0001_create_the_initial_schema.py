"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "advisory_areas",
        sa.Column("area_index", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("valid_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("area", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("area_index", name=op.f("pk_advisory_areas")),
    )
    op.create_table(
        "observation_feeds",
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("newest_record_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("file_name", name=op.f("pk_observation_feeds")),
    )
    op.create_table(
        "pilot_reports",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("observation", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pilot_reports")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "units",
            sa.Enum("metric", "imperial", name="units", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notification_toggles", postgresql.JSONB(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "entitlements",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "subscription", "lifetime", name="entitlementsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "active", "grace", "expired", name="entitlementstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("receipt", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_entitlements")),
    )
    op.create_index(op.f("ix_entitlements_user_id"), "entitlements", ["user_id"], unique=False)
    op.create_table(
        "legs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("has_live_status", sa.Boolean(), nullable=False),
        sa.Column("airline_code", sa.Text(), nullable=True),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("departure_date", sa.Date(), nullable=False),
        sa.Column("origin_icao", sa.Text(), nullable=False),
        sa.Column("dest_icao", sa.Text(), nullable=False),
        sa.Column("airline_name", sa.Text(), nullable=True),
        sa.Column("operated_by", sa.Text(), nullable=True),
        sa.Column("origin", postgresql.JSONB(), nullable=False),
        sa.Column("destination", postgresql.JSONB(), nullable=False),
        sa.Column("sched_dep", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sched_arr", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", postgresql.JSONB(), nullable=False),
        sa.Column("last_refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("inbound_leg", postgresql.JSONB(), nullable=True),
        sa.Column("recent_arrivals", postgresql.JSONB(), nullable=True),
        sa.Column("recent_arrivals_fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("forecast", postgresql.JSONB(), nullable=True),
        sa.Column("arrival_outlook", postgresql.JSONB(), nullable=True),
        sa.Column("forecast_overview", postgresql.JSONB(), nullable=True),
        sa.Column("model_run_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_rebuild_failed", sa.Boolean(), nullable=False),
        sa.Column("next_rebuild_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rebuild_claimed_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_legs_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_legs")),
    )
    op.create_index(op.f("ix_legs_next_poll_at"), "legs", ["next_poll_at"], unique=False)
    op.create_index(op.f("ix_legs_next_rebuild_at"), "legs", ["next_rebuild_at"], unique=False)
    op.create_index(op.f("ix_legs_owner_id"), "legs", ["owner_id"], unique=False)
    op.create_index(
        "ix_legs_shared_identity",
        "legs",
        ["airline_code", "number", "departure_date", "origin_icao", "dest_icao"],
        unique=True,
        postgresql_where=sa.text("owner_id IS NULL"),
    )
    op.create_table(
        "flights",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("leg_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notify_enabled", sa.Boolean(), nullable=False),
        sa.Column("marked_landed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("share_token", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["leg_id"], ["legs.id"], name=op.f("fk_flights_leg_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_flights_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flights")),
        sa.UniqueConstraint("share_token", name=op.f("uq_flights_share_token")),
    )
    op.create_index(op.f("ix_flights_leg_id"), "flights", ["leg_id"], unique=False)
    op.create_index(op.f("ix_flights_user_id"), "flights", ["user_id"], unique=False)
    op.create_table(
        "status_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("leg_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "gate",
                "terminal",
                "delay",
                "cancel",
                "board",
                "depart",
                "takeoff",
                "divert",
                "land",
                "belt",
                name="eventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "airport_role",
            sa.Enum("departure", "arrival", name="airportrole", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("old_value", sa.Text(), nullable=True),
        sa.Column("new_value", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["leg_id"], ["legs.id"], name=op.f("fk_status_events_leg_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_status_events")),
    )
    op.create_index(op.f("ix_status_events_leg_id"), "status_events", ["leg_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("flight_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "preflight",
                "reminder",
                "landed",
                "alert",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "sent", "skipped", name="notificationstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("scheduled_for", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["status_events.id"],
            name=op.f("fk_notifications_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["flight_id"],
            ["flights.id"],
            name=op.f("fk_notifications_flight_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("message_id", name=op.f("uq_notifications_message_id")),
    )
    op.create_index(op.f("ix_notifications_event_id"), "notifications", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_flight_id"), "notifications", ["flight_id"], unique=False
    )
    op.create_index(
        "ix_notifications_pending",
        "notifications",
        ["scheduled_for", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_notifications_pending",
        table_name="notifications",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_index(op.f("ix_notifications_flight_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_event_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_status_events_leg_id"), table_name="status_events")
    op.drop_table("status_events")
    op.drop_index(op.f("ix_flights_user_id"), table_name="flights")
    op.drop_index(op.f("ix_flights_leg_id"), table_name="flights")
    op.drop_table("flights")
    op.drop_index(
        "ix_legs_shared_identity", table_name="legs", postgresql_where=sa.text("owner_id IS NULL")
    )
    op.drop_index(op.f("ix_legs_owner_id"), table_name="legs")
    op.drop_index(op.f("ix_legs_next_rebuild_at"), table_name="legs")
    op.drop_index(op.f("ix_legs_next_poll_at"), table_name="legs")
    op.drop_table("legs")
    op.drop_index(op.f("ix_entitlements_user_id"), table_name="entitlements")
    op.drop_table("entitlements")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("pilot_reports")
    op.drop_table("observation_feeds")
    op.drop_table("advisory_areas")
