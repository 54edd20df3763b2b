"""A file store in a local directory."""

import os
import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

from lullwing.adapters.file_store.protocol import FileStoreError, MissingKeyError

COPY_CHUNK_BYTES = 1024 * 1024


class DirectoryStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def read_bytes(self, key: str, start: int = 0, end: int | None = None) -> bytes:
        with translate_os_errors(key), (self.directory / key).open("rb") as file:
            size = file.seek(0, os.SEEK_END)
            file.seek(start)
            return file.read(-1 if end is None else max(min(end, size) - start, 0))

    def list_keys(self, prefix: str = "") -> list[str]:
        top_directory = self.directory / prefix.rpartition("/")[0]
        keys = (
            (directory / name).relative_to(self.directory).as_posix()
            for directory, _, names in top_directory.walk(follow_symlinks=True)
            for name in names
        )
        return sorted(key for key in keys if key.startswith(prefix))

    def upload_file(self, source_path: Path, key: str) -> None:
        target_path = self.directory / key
        partial_path = target_path.with_name(f"{uuid4().hex}.partial")
        with translate_os_errors(key):
            target_path.parent.mkdir(parents=True, exist_ok=True)
            shutil.copyfile(source_path, partial_path)
            partial_path.replace(target_path)

    def download_file(self, key: str, target_path: Path) -> None:
        with translate_os_errors(key):
            target_path.unlink(missing_ok=True)
            try:
                target_path.hardlink_to(self.directory / key)
            except OSError:
                copy_file_in_chunks(self.directory / key, target_path)

    def delete_key(self, key: str) -> None:
        with translate_os_errors(key):
            (self.directory / key).unlink(missing_ok=True)
        # As in a bucket, a directory exists only while it holds a key.
        with suppress(OSError):
            for parent in Path(key).parents[:-1]:
                (self.directory / parent).rmdir()


def copy_file_in_chunks(source_path: Path, target_path: Path) -> None:
    with source_path.open("rb") as source_file, target_path.open("wb") as target_file:
        while chunk := source_file.read(COPY_CHUNK_BYTES):
            target_file.write(chunk)
            # Under gevent, file I/O never yields to the requests of the same process.
            time.sleep(0)


@contextmanager
def translate_os_errors(key: str) -> Iterator[None]:
    try:
        yield
    except FileNotFoundError as error:
        raise MissingKeyError(key) from error
    except OSError as error:
        raise FileStoreError(f"file store failed on key {key!r}: {error}") from error
