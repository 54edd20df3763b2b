"""Sign-in, the account and its purchases."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from lullwing.domain.account_records import NotificationToggles, ProStatus, Units
from lullwing.domain.credentials import normalize_code, normalize_email
from lullwing.serialization import JsonModel

MAX_PUSH_TOKEN_LENGTH = 4096
# PostgreSQL cannot store NUL in a text column.
STORABLE_TEXT_PATTERN = r"^[^\x00]+$"

EmailAddress = Annotated[str, AfterValidator(normalize_email)]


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
    email: EmailAddress


class SignInCodeResult(JsonModel):
    resend_after_seconds: int


class SessionCreateRequest(JsonModel):
    email: EmailAddress
    code: Annotated[str, AfterValidator(normalize_code)]
    initial_settings: AccountChanges | None = None
    """Applied only when this sign-in creates the account."""


class SessionCreateResult(JsonModel):
    token: str
    account: Account


class SessionChanges(JsonModel):
    push_token: str = Field(max_length=MAX_PUSH_TOKEN_LENGTH, pattern=STORABLE_TEXT_PATTERN)


class PurchaseRequest(JsonModel):
    receipt: str = Field(pattern=STORABLE_TEXT_PATTERN)
