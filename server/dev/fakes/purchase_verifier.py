"""A store that accepts receipts of the form `dev:<monthly|lifetime>:<transaction id>`."""

import re
from datetime import datetime, timedelta
from enum import StrEnum

from dev.state import DevState
from lullwing.domain.account_records import EntitlementSource, EntitlementState, VerifiedPurchase
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.interfaces import Clock

RECEIPT_PATTERN = re.compile(r"dev:(?P<plan>monthly|lifetime):[!-~]{1,128}")
MODE_STATE_NAME = "store_mode"
BILLING_PERIOD_DAYS = 30
BILLING_LEAD_HOURS = 24


class StoreMode(StrEnum):
    NORMAL = "normal"
    FAILING = "failing"
    DISCONNECTED = "disconnected"


class FakePurchaseVerifier:
    def __init__(self, state: DevState, clock: Clock) -> None:
        self._state = state
        self._clock = clock

    @property
    def is_connected(self) -> bool:
        return self._read_mode() is not StoreMode.DISCONNECTED

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        mode = self._read_mode()
        if mode is not StoreMode.NORMAL:
            raise LullwingError(ErrorCode.STORE_UNAVAILABLE, f"store mode is {mode}")
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            message = f"receipt must match {RECEIPT_PATTERN.pattern}"
            raise LullwingError(ErrorCode.PURCHASE_REJECTED, message, "receipt")
        if match["plan"] == "monthly":
            return self._verify_subscription(receipt)
        return VerifiedPurchase(receipt, EntitlementSource.LIFETIME, EntitlementState.ACTIVE, None)

    def set_mode(self, mode: StoreMode) -> None:
        self._state.write_value(MODE_STATE_NAME, mode)

    def set_subscription_state(self, receipt: str, state: EntitlementState) -> None:
        """Start a billing period at the current time if `state` is active, else end it."""
        record = {"state": state, "changed_at": self._clock.get_current_time().isoformat()}
        self._state.write_value(_build_state_name(receipt), record)

    def _read_mode(self) -> StoreMode:
        return StoreMode(self._state.read_value(MODE_STATE_NAME) or StoreMode.NORMAL)

    def _verify_subscription(self, receipt: str) -> VerifiedPurchase:
        if self._state.read_value(_build_state_name(receipt)) is None:
            self.set_subscription_state(receipt, EntitlementState.ACTIVE)
        record = self._state.read_value(_build_state_name(receipt))
        state = EntitlementState(record["state"])
        changed_at = datetime.fromisoformat(record["changed_at"])
        is_renewing = state is EntitlementState.ACTIVE
        expires_at = self._compute_period_end(changed_at) if is_renewing else changed_at
        return VerifiedPurchase(receipt, EntitlementSource.SUBSCRIPTION, state, expires_at)

    def _compute_period_end(self, started_at: datetime) -> datetime:
        period = timedelta(days=BILLING_PERIOD_DAYS)
        billed_until = self._clock.get_current_time() + timedelta(hours=BILLING_LEAD_HOURS)
        return started_at + period * ((billed_until - started_at) // period + 1)


def _build_state_name(receipt: str) -> str:
    return f"subscription:{receipt}"
