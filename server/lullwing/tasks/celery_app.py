"""The Celery application: queues and the schedule of periodic tasks."""

from datetime import timedelta

from celery import Celery, Task
from flask import Flask

from lullwing.settings import Settings

BROKER_TIMEOUT_SECONDS = 10

# Separate queues let a dedicated worker send notifications during an ingest or a rebuild.
QUEUE_BY_MODULE = {
    "lullwing.tasks.notifications": "notifications",
    "lullwing.tasks.status": "status",
    "lullwing.tasks.accounts": "status",
    "lullwing.tasks.flights": "status",
    "lullwing.tasks.forecasts": "forecasts",
    "lullwing.tasks.observations": "status",
    "lullwing.tasks.model_runs": "ingest",
}

INTERVAL_BY_TASK = {
    "lullwing.tasks.model_runs.check_model_run": timedelta(hours=1),
    "lullwing.tasks.observations.poll_observations": timedelta(minutes=10),
    "lullwing.tasks.status.enqueue_due_polls": timedelta(seconds=15),
    "lullwing.tasks.forecasts.enqueue_due_rebuilds": timedelta(minutes=1),
    "lullwing.tasks.notifications.send_due_notifications": timedelta(seconds=10),
    "lullwing.tasks.accounts.renew_subscriptions": timedelta(hours=1),
    "lullwing.tasks.accounts.prune_credentials": timedelta(hours=1),
    "lullwing.tasks.flights.prune_flights": timedelta(hours=1),
}


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[misc]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask, include=list(QUEUE_BY_MODULE))
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_keepalive": True,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_queues={queue: {"routing_key": queue} for queue in QUEUE_BY_MODULE.values()},
        task_routes={f"{module}.*": {"queue": queue} for module, queue in QUEUE_BY_MODULE.items()},
        worker_prefetch_multiplier=1,
        # A run that has waited for a whole interval expires, because the next one is queued.
        beat_schedule={
            task_name: {
                "task": task_name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for task_name, interval in INTERVAL_BY_TASK.items()
        },
    )
    celery_app.set_default()
    return celery_app
