"""The check for a new model run."""

from celery import shared_task
from celery.signals import beat_init, worker_ready

from lullwing.context import get_current_time, get_settings
from lullwing.services.model_runs import update_model_run


@shared_task
def check_model_run() -> None:
    update_model_run(get_settings(), get_current_time())


@worker_ready.connect
@beat_init.connect
def enqueue_startup_check(**_signal_arguments: object) -> None:
    """Check at startup, so a new deployment or an interrupted ingest does not wait an hour."""
    check_model_run.delay()
