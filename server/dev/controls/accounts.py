"""The test login, and controls for the fake mailer and store."""

from typing import Literal
from uuid import uuid4

from flask import Blueprint
from sqlalchemy import select

from dev.fakes.mailer import PrintingMailer
from dev.fakes.purchase_verifier import FakePurchaseVerifier, StoreMode
from dev.state import get_dev_state
from lullwing.api.account import serialize_account
from lullwing.api.endpoint import Access, define_endpoint
from lullwing.api.schemas.accounts import EmailAddress, SessionCreateResult, SignInCodeRequest
from lullwing.context import get_current_time, get_services, get_settings
from lullwing.domain.account_records import EntitlementSource, EntitlementState
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.models.base import db
from lullwing.models.entitlement import Entitlement
from lullwing.models.user import User
from lullwing.serialization import JsonModel
from lullwing.services.accounts import find_or_create_user
from lullwing.services.entitlements import record_purchase, reverify_entitlement
from lullwing.services.sessions import create_session_token

blueprint = Blueprint("dev_accounts", __name__, url_prefix="/dev")


class PrintedCode(JsonModel):
    code: str


class LoginRequest(JsonModel):
    email: EmailAddress
    plan: Literal["monthly", "lifetime"] | None = None


class SubscriptionChange(JsonModel):
    email: EmailAddress
    state: EntitlementState


class StoreChange(JsonModel):
    mode: StoreMode


def _create_fake_store() -> FakePurchaseVerifier:
    return FakePurchaseVerifier(get_dev_state(), get_services().clock)


@blueprint.get("/sign-in-code")
@define_endpoint(Access.PUBLIC)
def get_sign_in_code(query: SignInCodeRequest) -> PrintedCode:
    code = PrintingMailer(get_dev_state()).get_last_code(query.email)
    if code is None:
        raise LullwingError(ErrorCode.NOT_FOUND, "no code was sent to email", "email")
    return PrintedCode(code=code)


@blueprint.post("/sessions")
@define_endpoint(Access.PUBLIC)
def create_session(body: LoginRequest) -> SessionCreateResult:
    """Sign in without a code, and purchase `plan` if it is given."""
    now = get_current_time()
    user, _ = find_or_create_user(body.email, now)
    if body.plan:
        record_purchase(user, f"dev:{body.plan}:{uuid4()}")
    token = create_session_token(user, get_settings().secret_key, now)
    db.session.commit()
    return SessionCreateResult(token=token, account=serialize_account(user))


@blueprint.post("/subscriptions")
@define_endpoint(Access.PUBLIC)
def set_subscription_state(body: SubscriptionChange) -> None:
    """Change each subscription of the account in the fake store, then verify it again."""
    subscriptions = db.session.scalars(
        select(Entitlement)
        .join(User)
        .where(User.email == body.email, Entitlement.source == EntitlementSource.SUBSCRIPTION)
    ).all()
    if not subscriptions:
        raise LullwingError(ErrorCode.NOT_FOUND, "email has no subscription", "email")
    for subscription in subscriptions:
        _create_fake_store().set_subscription_state(subscription.receipt, body.state)
        reverify_entitlement(subscription.transaction_id)
    db.session.commit()


@blueprint.post("/store")
@define_endpoint(Access.PUBLIC)
def set_store_mode(body: StoreChange) -> None:
    _create_fake_store().set_mode(body.mode)
