"""Sign-in and sign-out."""

from flask import Blueprint

from lullwing.api.account import serialize_account
from lullwing.api.authentication import get_current_session
from lullwing.api.endpoint import Access, define_endpoint
from lullwing.api.rate_limits import (
    limit_code_requests,
    limit_codes_sent_to,
    limit_sign_in_attempts,
)
from lullwing.api.schemas.accounts import (
    SessionChanges,
    SessionCreateRequest,
    SessionCreateResult,
    SignInCodeRequest,
    SignInCodeResult,
)
from lullwing.context import get_current_time, get_settings
from lullwing.domain.credentials import RESEND_INTERVAL_SECONDS
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.models.base import db
from lullwing.services.accounts import find_or_create_user, update_user_settings
from lullwing.services.sessions import create_session_token, revoke_session, set_push_token
from lullwing.services.sign_in_codes import (
    cancel_resend_interval,
    hash_email,
    issue_code,
    redeem_code,
    start_resend_interval,
)

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/codes")
@limit_code_requests
@define_endpoint(Access.PUBLIC)
def request_sign_in_code(body: SignInCodeRequest) -> SignInCodeResult:
    """Send a sign-in code by email."""
    with limit_codes_sent_to(hash_email(body.email)):
        _send_code(body.email)
    return SignInCodeResult(resend_after_seconds=RESEND_INTERVAL_SECONDS)


@blueprint.post("/auth/session")
@limit_sign_in_attempts
@define_endpoint(Access.PUBLIC)
def create_session(body: SessionCreateRequest) -> SessionCreateResult:
    """Exchange a sign-in code for a bearer token."""
    now = get_current_time()
    if not redeem_code(body.email, body.code, now):
        db.session.commit()  # Persists the attempt count.
        raise LullwingError(ErrorCode.CODE_WRONG_OR_EXPIRED, "code wrong or expired", "code")
    user, is_new_user = find_or_create_user(body.email, now)
    if is_new_user and (settings := body.initial_settings):
        update_user_settings(user, settings.units, settings.notification_toggles)
    token = create_session_token(user, get_settings().secret_key, now)
    db.session.commit()
    return SessionCreateResult(token=token, account=serialize_account(user))


@blueprint.patch("/auth/session")
@define_endpoint(Access.TOKEN)
def update_session(body: SessionChanges) -> None:
    """Record this device's push token."""
    set_push_token(get_current_session(), body.push_token)
    db.session.commit()


@blueprint.delete("/auth/session")
@define_endpoint(Access.TOKEN)
def delete_session() -> None:
    """Revoke this device's token."""
    revoke_session(get_current_session())
    db.session.commit()


def _send_code(email: str) -> None:
    now = get_current_time()
    previous_sent_at = start_resend_interval(email, now)
    # Committing before the SMTP call keeps a slow mail server from exhausting the connection pool.
    db.session.commit()
    try:
        issue_code(email, now)
    except LullwingError:
        cancel_resend_interval(email, now, previous_sent_at)
        db.session.commit()
        raise
    db.session.commit()
