"""The interface and the errors that every file store shares."""

from pathlib import Path
from typing import Protocol

from lullwing.interfaces import SourceUnavailableError


class FileStoreError(SourceUnavailableError):
    """The store failed, timed out or refused the request."""


class MissingKeyError(FileStoreError):
    def __init__(self, key: str) -> None:
        super().__init__(f"key {key} does not exist")


class FileStore(Protocol):
    """Keys are relative paths with forward slashes. Every method can raise `FileStoreError`."""

    def read_bytes(self, key: str, start: int = 0, end: int | None = None) -> bytes:
        """Return the bytes from `start` up to `end`, or fewer when the file is shorter."""

    def list_keys(self, prefix: str = "") -> list[str]:
        """Return the sorted keys that start with `prefix`, at any depth."""

    def upload_file(self, source_path: Path, key: str) -> None:
        """Write `key` atomically: a reader never sees a partial file."""

    def download_file(self, key: str, target_path: Path) -> None:
        """Create `target_path`, which can be a hard link and so must not be modified."""

    def delete_key(self, key: str) -> None:
        """Delete `key`, if it exists."""
