"""The task that removes deleted flights, unused legs and old notifications."""

from celery import shared_task

from lullwing.context import get_current_time
from lullwing.models.base import db
from lullwing.services.flights import delete_unused_rows
from lullwing.services.notification_history import delete_old_notifications


@shared_task
def prune_flights() -> None:
    now = get_current_time()
    delete_unused_rows(now)
    delete_old_notifications(now)
    db.session.commit()
