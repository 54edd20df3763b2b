"""Verified purchases."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lullwing.domain.account_records import EntitlementSource, EntitlementState
from lullwing.models.base import Base


class Entitlement(Base):
    __tablename__ = "entitlements"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    source: Mapped[EntitlementSource]
    state: Mapped[EntitlementState]
    expires_at: Mapped[datetime | None]
    receipt: Mapped[str]
    """Sent to the store again to detect a renewal or a refund."""
