"""Files addressed by key, in a local directory or an S3-compatible bucket."""

import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from functools import cached_property
from pathlib import Path
from typing import Any, Protocol
from urllib.parse import parse_qsl, urlsplit
from urllib.request import url2pathname
from uuid import uuid4

import boto3
from botocore import UNSIGNED
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import BaseModel, HttpUrl, ValidationError

from lullwing.interfaces import SourceUnavailableError

# Two attempts and the backoff of at most 1 s between them fail within 10 s.
CONNECT_TIMEOUT_SECONDS = 1.5
READ_TIMEOUT_SECONDS = 3.0
MAX_ATTEMPT_COUNT = 2
COPY_CHUNK_BYTES = 1024 * 1024
MISSING_KEY_ERROR_CODES = {"404", "NoSuchKey"}


class FileStoreError(SourceUnavailableError):
    """The store failed, timed out or refused the request."""


class MissingKeyError(FileStoreError):
    def __init__(self, key: str) -> None:
        super().__init__(f"key {key} does not exist")


class FileStore(Protocol):
    """Keys are relative paths with forward slashes. Every method can raise `FileStoreError`."""

    def read_bytes(self, key: str, start: int = 0, end: int | None = None) -> bytes:
        """Return the bytes from `start` up to `end`, or fewer when the file is shorter."""

    def get_size(self, key: str) -> int: ...

    def list_keys(self, prefix: str = "") -> list[str]:
        """Return the sorted keys that start with `prefix`, at any depth."""

    def upload_file(self, source_path: Path, key: str) -> None:
        """Write `key` atomically: a reader never sees a partial file."""

    def download_file(self, key: str, target_path: Path) -> None:
        """Create `target_path`, which can be a hard link and so must not be modified."""

    def delete_key(self, key: str) -> None:
        """Delete `key`, if it exists."""


class DirectoryStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def read_bytes(self, key: str, start: int = 0, end: int | None = None) -> bytes:
        with translate_os_errors(key), (self.directory / key).open("rb") as file:
            file.seek(start)
            return file.read(-1 if end is None else max(min(end, self.get_size(key)) - start, 0))

    def get_size(self, key: str) -> int:
        with translate_os_errors(key):
            return (self.directory / key).stat().st_size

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


class BucketOptions(BaseModel, extra="forbid"):
    """The query parameters of an `s3://` address. boto3's own configuration fills the rest."""

    anonymous: bool = False
    endpoint_url: HttpUrl | None = None
    region: str | None = None


class BucketStore:
    def __init__(self, bucket: str, root_prefix: str, options: BucketOptions) -> None:
        self._bucket = bucket
        self._root_prefix = root_prefix
        self._options = options

    @cached_property
    def _client(self) -> Any:  # noqa: ANN401
        """Created on first use, because boto3 resolves credentials when it creates a client."""
        options = self._options
        return boto3.Session().client(
            "s3",
            endpoint_url=options.endpoint_url and str(options.endpoint_url),
            region_name=options.region,
            config=Config(
                signature_version=UNSIGNED if options.anonymous else None,
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                read_timeout=READ_TIMEOUT_SECONDS,
                retries={"mode": "standard", "total_max_attempts": MAX_ATTEMPT_COUNT},
            ),
        )

    def read_bytes(self, key: str, start: int = 0, end: int | None = None) -> bytes:
        byte_range = f"bytes={start}-{'' if end is None else end - 1}"
        with translate_boto_errors(key):
            try:
                response = self._client.get_object(**self._locate_key(key), Range=byte_range)
            except ClientError as error:
                if error.response["Error"]["Code"] == "InvalidRange":
                    return b""
                raise
            return bytes(response["Body"].read())

    def get_size(self, key: str) -> int:
        with translate_boto_errors(key):
            return int(self._client.head_object(**self._locate_key(key))["ContentLength"])

    def list_keys(self, prefix: str = "") -> list[str]:
        with translate_boto_errors(prefix):
            pages = self._client.get_paginator("list_objects_v2").paginate(
                Bucket=self._bucket, Prefix=self._root_prefix + prefix
            )
            return sorted(
                entry["Key"].removeprefix(self._root_prefix)
                for page in pages
                for entry in page.get("Contents", [])
            )

    def upload_file(self, source_path: Path, key: str) -> None:
        with translate_boto_errors(key), source_path.open("rb") as file:
            self._client.put_object(**self._locate_key(key), Body=file)

    def download_file(self, key: str, target_path: Path) -> None:
        with translate_boto_errors(key):
            response = self._client.get_object(**self._locate_key(key))
            with target_path.open("wb") as file:
                shutil.copyfileobj(response["Body"], file)

    def delete_key(self, key: str) -> None:
        with translate_boto_errors(key):
            self._client.delete_object(**self._locate_key(key))

    def _locate_key(self, key: str) -> dict[str, str]:
        return {"Bucket": self._bucket, "Key": self._root_prefix + key}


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


@contextmanager
def translate_boto_errors(key: str) -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        if error.response["Error"]["Code"] in MISSING_KEY_ERROR_CODES:
            raise MissingKeyError(key) from error
        raise FileStoreError(f"file store refused key {key!r}: {error}") from error
    except (BotoCoreError, OSError) as error:
        raise FileStoreError(f"file store failed on key {key!r}: {error}") from error


def open_file_store(url: str) -> FileStore:
    """Return the store at `url`, without any I/O.

    `url` is a directory path, a `file://` address, or `s3://BUCKET/PREFIX` with `BucketOptions`
    as its query, such as `s3://models?anonymous=true&endpoint_url=https://s3.example.com`.
    """
    parts = urlsplit(url)
    if not parts.scheme:
        return DirectoryStore(Path(url).expanduser())
    if parts.scheme == "file":
        return DirectoryStore(Path(url2pathname(parts.path)))
    if parts.scheme != "s3" or not parts.netloc:
        raise FileStoreError("a store address must be a path, file://PATH or s3://BUCKET/PREFIX")
    try:
        options = BucketOptions.model_validate(dict(parse_qsl(parts.query)))
    except ValidationError as error:
        detail = error.errors()[0]
        raise FileStoreError(f"invalid store option {detail['loc'][0]}: {detail['msg']}") from error
    return BucketStore(parts.netloc, f"{parts.path.strip('/')}/".lstrip("/"), options)
