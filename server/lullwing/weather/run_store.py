"""Derived runs in the shared store. A run is published once its manifest exists."""

import re
from collections.abc import Iterable
from datetime import UTC, datetime
from pathlib import Path

from lullwing.adapters.file_store import FileStore
from lullwing.weather.derived_run import read_manifest
from lullwing.weather.run_format import FORMAT_VERSION, MANIFEST_NAME

RETAINED_RUN_COUNT = 2
RUN_NAME_PREFIX = "run-"
RUN_NAME_PATTERN = re.compile(rf"{RUN_NAME_PREFIX}(?P<cycle>\d{{10}})-v(?P<version>\d+)")


def format_run_name(run_at: datetime) -> str:
    return f"{RUN_NAME_PREFIX}{run_at:%Y%m%d%H}-v{FORMAT_VERSION}"


def parse_run_times(names: Iterable[str]) -> list[datetime]:
    """Return the times of the runs among `names` that have the current format, oldest first."""
    return sorted(
        datetime.strptime(match["cycle"], "%Y%m%d%H").replace(tzinfo=UTC)
        for match in map(RUN_NAME_PATTERN.fullmatch, names)
        if match and int(match["version"]) == FORMAT_VERSION
    )


def select_obsolete_run_names(names: Iterable[str], run_times: list[datetime]) -> set[str]:
    """Return the run names of any format among `names`, except the last of `run_times`."""
    retained_names = map(format_run_name, run_times[-RETAINED_RUN_COUNT:])
    return set(filter(RUN_NAME_PATTERN.fullmatch, names)).difference(retained_names)


class RunStore:
    def __init__(self, store: FileStore) -> None:
        self._store = store

    def list_run_times(self) -> list[datetime]:
        """Return the times of the published runs, oldest first."""
        keys = self._store.list_keys(RUN_NAME_PREFIX)
        return parse_run_times(key.removesuffix(f"/{MANIFEST_NAME}") for key in keys)

    def find_latest_run_time(self) -> datetime | None:
        return max(self.list_run_times(), default=None)

    def publish_run(self, run_directory: Path) -> None:
        manifest = read_manifest(run_directory)
        run_name = format_run_name(manifest.run_at)
        for name in manifest.file_names:
            self._store.upload_file(run_directory / name, f"{run_name}/{name}")

    def download_run(self, run_at: datetime, output_directory: Path) -> None:
        run_name = format_run_name(run_at)
        self._store.download_file(f"{run_name}/{MANIFEST_NAME}", output_directory / MANIFEST_NAME)
        for name in read_manifest(output_directory).file_names:
            if name != MANIFEST_NAME:
                self._store.download_file(f"{run_name}/{name}", output_directory / name)

    def prune_runs(self) -> None:
        """Delete old runs and interrupted uploads. No publication may be in progress."""
        name_by_key = {key: key.partition("/")[0] for key in self._store.list_keys(RUN_NAME_PREFIX)}
        obsolete_names = select_obsolete_run_names(name_by_key.values(), self.list_run_times())
        # Manifests go first, so that a partly deleted run never counts as published.
        for key in sorted(name_by_key, key=lambda key: not key.endswith(MANIFEST_NAME)):
            if name_by_key[key] in obsolete_names:
                self._store.delete_key(key)
