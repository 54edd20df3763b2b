"""The rules that derive an account's Pro status from its verified purchases."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from lullwing.domain.account_records import (
    EntitlementSource,
    EntitlementState,
    ProStatus,
    VerifiedPurchase,
)

# The store ends a grace period. This limit applies when the store stops responding.
MAX_GRACE_DAYS = 30


@dataclass(frozen=True)
class ProAccess:
    status: ProStatus
    expires_at: datetime | None = None
    is_in_grace: bool = False

    @property
    def is_granted(self) -> bool:
        return self.status in (ProStatus.ACTIVE, ProStatus.LIFETIME)


def _is_purchase_valid(purchase: VerifiedPurchase, now: datetime) -> bool:
    if purchase.state is EntitlementState.EXPIRED:
        return False
    if purchase.source is EntitlementSource.LIFETIME:
        return True
    grace_period = timedelta(days=MAX_GRACE_DAYS if purchase.state is EntitlementState.GRACE else 0)
    return purchase.expires_at is not None and now - purchase.expires_at < grace_period


def _find_latest_expiry(purchases: Sequence[VerifiedPurchase]) -> datetime | None:
    return max((purchase.expires_at for purchase in purchases if purchase.expires_at), default=None)


def derive_pro_access(purchases: Sequence[VerifiedPurchase], now: datetime) -> ProAccess:
    if not purchases:
        return ProAccess(ProStatus.NONE)
    valid_purchases = [purchase for purchase in purchases if _is_purchase_valid(purchase, now)]
    if not valid_purchases:
        return ProAccess(ProStatus.EXPIRED, _find_latest_expiry(purchases))
    if any(purchase.source is EntitlementSource.LIFETIME for purchase in valid_purchases):
        return ProAccess(ProStatus.LIFETIME)
    return ProAccess(
        ProStatus.ACTIVE,
        _find_latest_expiry(valid_purchases),
        is_in_grace=all(purchase.state is EntitlementState.GRACE for purchase in valid_purchases),
    )
