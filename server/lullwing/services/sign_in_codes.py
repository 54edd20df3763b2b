"""Single-use sign-in codes. No function here reads whether an address has an account."""

import hashlib
import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select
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


def _compute_keyed_hash(message: str) -> str:
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), message.encode(), hashlib.sha256).hexdigest()


def hash_email(email: str) -> str:
    return _compute_keyed_hash(f"email:{email}")


def _hash_code(email: str, code: str) -> str:
    return _compute_keyed_hash(f"code:{code}:{email}")


def _compute_expiry_cutoff(now: datetime) -> datetime:
    return now - timedelta(minutes=CODE_LIFETIME_MINUTES)


def issue_code(email: str, now: datetime) -> None:
    """Replace the code of `email` and send it.

    The caller commits afterwards, so a mail failure keeps the previous code and its `sent_at`.
    """
    code = format_code(secrets.randbelow(10**SIGN_IN_CODE_LENGTH))
    values = {"code_hash": _hash_code(email, code), "sent_at": now, "attempt_count": 0}
    stored_email_hash = db.session.scalar(
        insert(SignInCode)
        .values(email_hash=hash_email(email), **values)
        .on_conflict_do_update(
            index_elements=[SignInCode.email_hash],
            set_=values,
            where=SignInCode.sent_at <= now - timedelta(seconds=RESEND_INTERVAL_SECONDS),
        )
        .returning(SignInCode.email_hash)
    )
    if stored_email_hash is None:
        raise LullwingError(
            ErrorCode.RATE_LIMITED, f"a code was sent less than {RESEND_INTERVAL_SECONDS} s ago"
        )
    get_services().mailer.send_sign_in_code(email, code)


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
