"""Single-use sign-in codes. No function here reads whether an address has an account."""

import hashlib
import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from lullwing.context import get_services, get_settings
from lullwing.domain.account_records import SIGN_IN_CODE_LENGTH
from lullwing.domain.credentials import (
    CODE_LIFETIME_MINUTES,
    MAX_CODE_ATTEMPT_COUNT,
    RESEND_INTERVAL_SECONDS,
    format_code,
)
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.models.base import db
from lullwing.models.sign_in_code import SignInCode

# Equals the hash of no code.
UNSENT_CODE_HASH = ""


def _compute_keyed_hash(message: str) -> str:
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), message.encode(), hashlib.sha256).hexdigest()


def hash_email(email: str) -> str:
    return _compute_keyed_hash(f"email:{email}")


def _hash_code(email: str, code: str) -> str:
    return _compute_keyed_hash(f"code:{code}:{email}")


def _compute_expiry_cutoff(now: datetime) -> datetime:
    return now - timedelta(minutes=CODE_LIFETIME_MINUTES)


def start_resend_interval(email: str, now: datetime) -> datetime:
    """Block other requests for `email`, and return the value for `cancel_resend_interval`."""
    email_hash, expiry_cutoff = hash_email(email), _compute_expiry_cutoff(now)
    is_target_row = SignInCode.email_hash == email_hash
    # A later `sent_at` would make an expired code valid again.
    db.session.execute(delete(SignInCode).where(is_target_row, SignInCode.sent_at <= expiry_cutoff))
    previous_sent_at = db.session.scalar(select(SignInCode.sent_at).where(is_target_row))
    stored_email_hash = db.session.scalar(
        insert(SignInCode)
        .values(email_hash=email_hash, code_hash=UNSENT_CODE_HASH, sent_at=now, attempt_count=0)
        .on_conflict_do_update(
            index_elements=[SignInCode.email_hash],
            set_={"sent_at": now},
            where=SignInCode.sent_at <= now - timedelta(seconds=RESEND_INTERVAL_SECONDS),
        )
        .returning(SignInCode.email_hash)
    )
    if stored_email_hash is None:
        raise LullwingError(
            ErrorCode.RATE_LIMITED, f"a code was sent less than {RESEND_INTERVAL_SECONDS} s ago"
        )
    return previous_sent_at or expiry_cutoff


def cancel_resend_interval(email: str, started_at: datetime, previous_sent_at: datetime) -> None:
    db.session.execute(
        update(SignInCode)
        .where(SignInCode.email_hash == hash_email(email), SignInCode.sent_at == started_at)
        .values(sent_at=previous_sent_at)
    )


def issue_code(email: str, now: datetime) -> None:
    """Send a code, then store it, so a mail failure keeps the previous code valid."""
    code = format_code(secrets.randbelow(10**SIGN_IN_CODE_LENGTH))
    get_services().mailer.send_sign_in_code(email, code)
    values = {"code_hash": _hash_code(email, code), "sent_at": now, "attempt_count": 0}
    db.session.execute(
        insert(SignInCode)
        .values(email_hash=hash_email(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )


def redeem_code(email: str, code: str, now: datetime) -> bool:
    """Return whether `code` is valid. A valid code is deleted; a wrong one counts as an attempt.

    The row stays locked until the caller commits, which serializes concurrent attempts.
    """
    stored_code = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.email_hash == hash_email(email),
            SignInCode.sent_at > _compute_expiry_cutoff(now),
            SignInCode.attempt_count < MAX_CODE_ATTEMPT_COUNT,
        )
        .with_for_update()
    )
    if stored_code is None:
        return False
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        stored_code.attempt_count += 1
        return False
    db.session.delete(stored_code)
    return True


def delete_code(email: str) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.email_hash == hash_email(email)))


def delete_expired_codes(now: datetime) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.sent_at <= _compute_expiry_cutoff(now)))
