"""Files addressed by key, in a local directory or an S3-compatible bucket."""

from pathlib import Path
from urllib.parse import urlsplit
from urllib.request import url2pathname

from lullwing.adapters.file_store.directory import DirectoryStore
from lullwing.adapters.file_store.protocol import FileStore, FileStoreError, MissingKeyError

__all__ = ["DirectoryStore", "FileStore", "FileStoreError", "MissingKeyError", "open_file_store"]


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
    # boto3 is slow to import, and the commands never open a bucket.
    from lullwing.adapters.file_store.bucket import open_bucket_store

    return open_bucket_store(parts)
