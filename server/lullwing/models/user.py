"""Accounts and their sessions."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lullwing.domain.account_records import NotificationToggles, Units
from lullwing.models.base import Base, DataclassJson
from lullwing.models.entitlement import Entitlement

ALL_NOTIFICATIONS_ON = NotificationToggles(preflight=True, reminder=True, landed=True, alert=True)


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    units: Mapped[Units] = mapped_column(default=Units.METRIC)
    notification_toggles: Mapped[NotificationToggles] = mapped_column(
        DataclassJson(NotificationToggles), default=ALL_NOTIFICATIONS_ON
    )

    entitlements: Mapped[list[Entitlement]] = relationship(passive_deletes="all")


class AuthSession(Base):
    """One signed-in device. A token is valid only while its row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    push_token: Mapped[str | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
