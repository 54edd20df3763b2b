"""Value types of an account and its purchases."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

SIGN_IN_CODE_LENGTH = 6


class Units(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class ProStatus(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    LIFETIME = "lifetime"
    EXPIRED = "expired"


class EntitlementSource(StrEnum):
    SUBSCRIPTION = "subscription"
    LIFETIME = "lifetime"


class EntitlementState(StrEnum):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


@dataclass(frozen=True)
class NotificationToggles:
    """One field per `NotificationKind`."""

    preflight: bool
    reminder: bool
    landed: bool
    alert: bool


@dataclass(frozen=True)
class VerifiedPurchase:
    transaction_id: str
    """The store's id of the original purchase, which renewals share."""
    source: EntitlementSource
    state: EntitlementState
    expires_at: datetime | None
    """The end of a subscription's paid period, which is in the past during a grace period."""
