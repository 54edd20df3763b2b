"""Periodic maintenance of sign-in codes, sessions and entitlements."""

import logging

from celery import shared_task

from lullwing.context import get_current_time
from lullwing.domain.errors import LullwingError
from lullwing.models.base import db
from lullwing.services.entitlements import find_due_subscription_ids, reverify_entitlement
from lullwing.services.sessions import delete_expired_sessions
from lullwing.services.sign_in_codes import delete_expired_codes

logger = logging.getLogger(__name__)


@shared_task
def renew_subscriptions() -> None:
    """Verify the due subscriptions again. A store outage defers the rest to the next run."""
    for transaction_id in find_due_subscription_ids(get_current_time()):
        try:
            reverify_entitlement(transaction_id)
        except LullwingError as error:
            logger.warning("Subscription renewal is deferred: %s", error)
            return
        db.session.commit()


@shared_task
def prune_credentials() -> None:
    now = get_current_time()
    delete_expired_codes(now)
    delete_expired_sessions(now)
    db.session.commit()
