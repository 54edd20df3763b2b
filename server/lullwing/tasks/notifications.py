"""Delivery of due notifications."""

import logging

from celery import shared_task
from sqlalchemy.exc import DBAPIError

from lullwing.context import get_current_time
from lullwing.models.base import db
from lullwing.services.notification_delivery import claim_due_notifications, deliver_notification

logger = logging.getLogger(__name__)


@shared_task
def send_due_notifications() -> None:
    """Try each due row once. A failed row, or the batch of a killed worker, stays pending.

    A row can therefore be sent again, under the same id, which a device shows once.
    """
    last_row = None
    while rows := claim_due_notifications(get_current_time(), last_row):
        for row in rows:
            try:
                deliver_notification(row, get_current_time())
            except DBAPIError:
                raise
            except Exception:
                logger.exception("Delivery of notification %s failed", row.message_id)
        db.session.commit()
        last_row = rows[-1]
