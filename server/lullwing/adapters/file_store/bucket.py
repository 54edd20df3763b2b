"""A file store in an S3-compatible bucket."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from pathlib import Path
from typing import Any
from urllib.parse import SplitResult, parse_qsl

import boto3
from botocore import UNSIGNED
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import BaseModel, HttpUrl, ValidationError

from lullwing.adapters.file_store.protocol import FileStoreError, MissingKeyError

# Two attempts and the backoff of at most 1 s between them fail within 10 s.
CONNECT_TIMEOUT_SECONDS = 1.5
READ_TIMEOUT_SECONDS = 3.0
MAX_ATTEMPT_COUNT = 2
MISSING_KEY_ERROR_CODES = {"404", "NoSuchKey"}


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


def open_bucket_store(parts: SplitResult) -> BucketStore:
    try:
        options = BucketOptions.model_validate(dict(parse_qsl(parts.query)))
    except ValidationError as error:
        detail = error.errors()[0]
        raise FileStoreError(f"invalid store option {detail['loc'][0]}: {detail['msg']}") from error
    return BucketStore(parts.netloc, f"{parts.path.strip('/')}/".lstrip("/"), options)
