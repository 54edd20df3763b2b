"""The task that removes deleted flights and unused legs."""

from celery import shared_task

from lullwing.context import get_current_time
from lullwing.models.base import db
from lullwing.services.flights import delete_unused_rows


@shared_task
def prune_flights() -> None:
    delete_unused_rows(get_current_time())
    db.session.commit()
