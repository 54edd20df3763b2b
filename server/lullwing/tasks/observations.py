"""Polling of pilot reports and storm advisories."""

import logging
from collections.abc import Callable
from datetime import datetime

from celery import shared_task
from celery.signals import beat_init

from lullwing.adapters.file_store import FileStore, MissingKeyError, open_file_store
from lullwing.context import get_current_time, get_settings
from lullwing.interfaces import SourceUnavailableError
from lullwing.models.base import db
from lullwing.services.observation_polling import (
    import_pilot_reports,
    import_storm_advisories,
    mark_feed_unknown,
    prune_observations,
)
from lullwing.weather.aircraft_reports import AIRCRAFT_REPORT_FEED
from lullwing.weather.sigmets import SIGMET_FEED

logger = logging.getLogger(__name__)


@shared_task
def poll_observations() -> None:
    input_url = get_settings().observation_input_url
    if not input_url:
        return
    store = open_file_store(input_url)
    _poll_feed(store, AIRCRAFT_REPORT_FEED.file_name, import_pilot_reports)
    _poll_feed(store, SIGMET_FEED.file_name, import_storm_advisories)
    prune_observations(get_current_time())
    db.session.commit()


@beat_init.connect
def enqueue_startup_poll(**_signal_arguments: object) -> None:
    """The scheduler first runs a task one whole interval after its start."""
    poll_observations.delay()


def _poll_feed(
    store: FileStore, file_name: str, import_feed: Callable[[FileStore, datetime], None]
) -> None:
    """Import one feed in its own transaction, so that its failure does not affect the other."""
    try:
        with db.session.begin_nested():
            import_feed(store, get_current_time())
    except MissingKeyError:
        logger.warning("%s is missing, so its feed is unknown", file_name)
        mark_feed_unknown(file_name)
    except SourceUnavailableError as error:
        logger.warning("%s was not imported, and the stored records stay: %s", file_name, error)
    except Exception:
        logger.exception("%s failed to import, and the stored records stay", file_name)
    db.session.commit()
