"""This machine's copy of the published runs, which all of its processes share."""

import logging
import math
import os
import shutil
import threading
import time
from datetime import datetime
from pathlib import Path

from lullwing.adapters.file_store import open_file_store
from lullwing.interfaces import SourceUnavailableError
from lullwing.settings import WeatherSettings
from lullwing.weather.derived_run import DerivedRun
from lullwing.weather.run_store import (
    RunStore,
    format_run_name,
    parse_run_times,
    select_obsolete_run_names,
)
from lullwing.weather.scratch_directory import claim_scratch_directory

SYNC_INTERVAL_SECONDS = 15.0
FIRST_RUN_TIMEOUT_SECONDS = 2.0

logger = logging.getLogger(__name__)


class RunCache:
    """Serves runs from the local disk alone, and follows the store in a background thread."""

    def __init__(self, run_store: RunStore, directory: Path) -> None:
        self.run_store = run_store
        self._directory = directory
        self._open_runs: dict[datetime, DerivedRun] = {}
        self._is_store_empty = False
        self._sync_started_at = -math.inf
        self._sync_finished = threading.Event()

    def get_latest_run_time(self) -> datetime | None:
        """Return None when no run is published. Only a machine with no run waits for the store."""
        self._start_sync_if_due()
        run_times = self._list_local_run_times() or self._wait_for_first_run()
        # A memory map holds the disk space of a deleted run until it is dropped.
        for deleted_run_at in set(self._open_runs).difference(run_times):
            self._open_runs.pop(deleted_run_at, None)
        return max(run_times, default=None)

    def open_run(self, run_at: datetime) -> DerivedRun:
        run = self._open_runs.get(run_at) or DerivedRun(self._directory / format_run_name(run_at))
        self._open_runs[run_at] = run
        return run

    def synchronize_runs(self) -> None:
        """Copy the latest published run, unless another process of this machine is doing so."""
        run_at = self.run_store.find_latest_run_time()
        self._is_store_empty = run_at is None
        if run_at in (None, max(self._list_local_run_times(), default=None)):
            return
        with claim_scratch_directory(self._directory) as scratch_directory:
            # Before the claim, another process can have published and copied a newer run.
            if scratch_directory and (run_at := self.run_store.find_latest_run_time()):
                self._copy_run(run_at, scratch_directory)
                self._prune_local_runs(latest_run_at=run_at)

    def _copy_run(self, run_at: datetime, scratch_directory: Path) -> None:
        if run_at not in self._list_local_run_times():
            self.run_store.download_run(run_at, scratch_directory)
            # Opening the copy validates it before any other process can see it.
            DerivedRun(scratch_directory)
            scratch_directory.rename(self._directory / format_run_name(run_at))

    def _prune_local_runs(self, latest_run_at: datetime) -> None:
        """Delete old runs, and newer ones that were withdrawn from the store."""
        run_times = [run_at for run_at in self._list_local_run_times() if run_at <= latest_run_at]
        for name in select_obsolete_run_names(os.listdir(self._directory), run_times):
            shutil.rmtree(self._directory / name)

    def _list_local_run_times(self) -> list[datetime]:
        return parse_run_times(os.listdir(self._directory)) if self._directory.is_dir() else []

    def _wait_for_first_run(self) -> list[datetime]:
        deadline = self._sync_started_at + FIRST_RUN_TIMEOUT_SECONDS
        self._sync_finished.wait(max(deadline - time.monotonic(), 0))
        run_times = self._list_local_run_times()
        if not run_times and not self._is_store_empty:
            raise SourceUnavailableError("no model run has been copied from the derived store yet")
        return run_times

    def _start_sync_if_due(self) -> None:
        if time.monotonic() - self._sync_started_at >= SYNC_INTERVAL_SECONDS:
            self._sync_started_at = time.monotonic()
            self._sync_finished.clear()
            threading.Thread(target=self._run_background_sync, daemon=True).start()

    def _run_background_sync(self) -> None:
        try:
            self.synchronize_runs()
        except (SourceUnavailableError, OSError) as error:
            logger.warning("the local model run was not updated: %s", error)
        finally:
            self._sync_finished.set()


def create_run_cache(settings: WeatherSettings) -> RunCache:
    run_store = RunStore(open_file_store(settings.weather_derived_url))
    return RunCache(run_store, settings.weather_cache_directory / "runs")
