"""Controls for the clock, the periodic tasks and the stored data."""

from flask import Blueprint, current_app
from pydantic import AwareDatetime

from dev.database import delete_all_rows
from dev.fakes.clock import AdjustableClock
from dev.state import get_dev_state
from lullwing.api.endpoint import Access, define_endpoint
from lullwing.context import get_current_time
from lullwing.serialization import JsonModel
from lullwing.tasks.celery_app import INTERVAL_BY_TASK

blueprint = Blueprint("dev_server", __name__, url_prefix="/dev")


class ClockReading(JsonModel):
    now: AwareDatetime


@blueprint.get("/clock")
@define_endpoint(Access.PUBLIC)
def get_clock() -> ClockReading:
    return ClockReading(now=get_current_time())


@blueprint.post("/clock")
@define_endpoint(Access.PUBLIC)
def set_clock(body: ClockReading) -> None:
    AdjustableClock(get_dev_state()).set_current_time(body.now)


@blueprint.post("/periodic-tasks")
@define_endpoint(Access.PUBLIC)
def start_periodic_tasks() -> None:
    """Start every periodic task now, in the order of the schedule."""
    celery_app = current_app.extensions["celery"]
    celery_app.loader.import_default_modules()
    for task_name in INTERVAL_BY_TASK:
        celery_app.tasks[task_name].delay()


@blueprint.post("/reset")
@define_endpoint(Access.PUBLIC)
def reset_server() -> None:
    delete_all_rows()
    get_dev_state().delete_all_keys()
