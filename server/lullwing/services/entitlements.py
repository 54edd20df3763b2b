"""Purchases that the store has verified, and the Pro access that they grant."""

from datetime import datetime, timedelta

from sqlalchemy import or_, select, update
from sqlalchemy.dialects.postgresql import insert

from lullwing.context import get_services
from lullwing.domain.account_records import EntitlementSource, EntitlementState, VerifiedPurchase
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.domain.pro_access import ProAccess, derive_pro_access
from lullwing.models.base import db
from lullwing.models.entitlement import Entitlement
from lullwing.models.user import User

RENEWAL_LEAD_HOURS = 24
# A store can renew at the expiry time itself. Access lasts until two hourly checks have run.
RENEWAL_LEEWAY_HOURS = 2
# A store retries a failed payment, so an expired subscription can become active again.
BILLING_RETRY_DAYS = 60


def get_pro_access(user: User, now: datetime) -> ProAccess:
    purchases = [
        VerifiedPurchase(row.transaction_id, row.source, row.state, row.expires_at)
        for row in user.entitlements
    ]
    return derive_pro_access(purchases, now - timedelta(hours=RENEWAL_LEEWAY_HOURS))


def has_pro_access(user: User, now: datetime) -> bool:
    return get_pro_access(user, now).is_granted


def record_purchase(user: User, receipt: str) -> None:
    """Verify `receipt`, then create its entitlement or update the one that `user` owns."""
    purchase = get_services().purchase_verifier.verify_receipt(receipt)
    values = {"state": purchase.state, "expires_at": purchase.expires_at, "receipt": receipt}
    recorded_transaction_id = db.session.scalar(
        insert(Entitlement)
        .values(transaction_id=purchase.transaction_id, user_id=user.id, source=purchase.source)
        .values(values)
        .on_conflict_do_update(
            index_elements=[Entitlement.transaction_id],
            set_=values,
            where=Entitlement.user_id == user.id,
        )
        .returning(Entitlement.transaction_id)
    )
    if recorded_transaction_id is None:
        raise LullwingError(
            ErrorCode.PURCHASE_ALREADY_USED, "receipt belongs to another account", "receipt"
        )
    db.session.expire_all()


def find_due_subscription_ids(now: datetime) -> list[str]:
    """Return the transaction ids of the subscriptions that are near or past their expiry."""
    query = (
        select(Entitlement.transaction_id)
        .where(
            Entitlement.source == EntitlementSource.SUBSCRIPTION,
            Entitlement.expires_at <= now + timedelta(hours=RENEWAL_LEAD_HOURS),
            or_(
                Entitlement.state != EntitlementState.EXPIRED,
                Entitlement.expires_at >= now - timedelta(days=BILLING_RETRY_DAYS),
            ),
        )
        .order_by(Entitlement.expires_at.desc())
    )
    return list(db.session.scalars(query))


def reverify_entitlement(transaction_id: str) -> None:
    """Store the current state of a purchase. A receipt that the store rejects expires it."""
    is_target_row = Entitlement.transaction_id == transaction_id
    receipt = db.session.scalar(select(Entitlement.receipt).where(is_target_row))
    if receipt is None:
        return
    statement = update(Entitlement).where(is_target_row)
    try:
        purchase = get_services().purchase_verifier.verify_receipt(receipt)
    except LullwingError as error:
        if error.code is not ErrorCode.PURCHASE_REJECTED:
            raise
        db.session.execute(statement.values(state=EntitlementState.EXPIRED))
    else:
        db.session.execute(statement.values(state=purchase.state, expires_at=purchase.expires_at))
