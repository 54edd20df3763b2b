"""Sign-in, the account and its purchases."""

from datetime import datetime
from uuid import UUID

from lullwing.domain.account_records import NotificationToggles, ProStatus, Units
from lullwing.serialization import JsonModel


class Account(JsonModel):
    id: UUID
    email: str
    created_at: datetime
    units: Units
    notification_toggles: NotificationToggles
    is_pro: bool
    pro_status: ProStatus
    pro_expires_at: datetime | None
    is_pro_in_grace: bool


class AccountChanges(JsonModel):
    units: Units | None = None
    notification_toggles: NotificationToggles | None = None


class SignInCodeRequest(JsonModel):
    email: str


class SignInCodeResult(JsonModel):
    resend_after_seconds: int


class SessionCreateRequest(JsonModel):
    email: str
    code: str
    initial_settings: AccountChanges | None = None
    """Applied only when this sign-in creates the account."""


class SessionCreateResult(JsonModel):
    token: str
    account: Account


class SessionChanges(JsonModel):
    push_token: str


class PurchaseRequest(JsonModel):
    receipt: str
