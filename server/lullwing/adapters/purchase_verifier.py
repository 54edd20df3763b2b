"""The `PurchaseVerifier` of a deployment without a store."""

from lullwing.domain.account_records import VerifiedPurchase
from lullwing.domain.errors import ErrorCode, LullwingError


class DisconnectedPurchaseVerifier:
    is_connected = False

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        raise LullwingError(ErrorCode.STORE_UNAVAILABLE, "no store is connected")
