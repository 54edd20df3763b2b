import socket

import pytest

from lullwing.adapters.file_store import FileStoreError, MissingKeyError, open_file_store
from lullwing.adapters.file_store.bucket import (
    CONNECT_TIMEOUT_SECONDS,
    MAX_ATTEMPT_COUNT,
    READ_TIMEOUT_SECONDS,
)
from lullwing.adapters.file_store.directory import COPY_CHUNK_BYTES, copy_file_in_chunks
from tests.support.bucket import (
    DUMMY_CREDENTIALS,
    create_bucket,
    create_bucket_client,
    run_bucket_server,
)

KEY = "runs/digits.txt"


@pytest.fixture(scope="module")
def endpoint_url():
    with run_bucket_server() as url:
        yield url


@pytest.fixture
def source_path(tmp_path):
    path = tmp_path / "source"
    path.write_bytes(b"0123456789")
    return path


@pytest.fixture(params=["path", "file", "s3"])
def store(request, tmp_path, source_path, endpoint_url):
    if request.param == "s3":
        url = f"s3://{create_bucket(endpoint_url)}/prefix?endpoint_url={endpoint_url}"
    else:
        directory = tmp_path / "file store"
        url = directory.as_uri() if request.param == "file" else str(directory)
    store = open_file_store(url)
    store.upload_file(source_path, KEY)
    return store


def test_byte_ranges_behave_like_slices(store):
    byte_ranges = [(0, None), (2, 5), (7, None), (8, 10**14), (20, 30)]

    contents = [store.read_bytes(KEY, start, end) for start, end in byte_ranges]

    assert contents == [b"0123456789", b"234", b"789", b"89", b""]


def test_listing_matches_a_prefix_at_any_depth(store, source_path):
    store.upload_file(source_path, "runs/deep/file")
    store.upload_file(source_path, "runs/other")

    assert store.list_keys("runs/d") == ["runs/deep/file", KEY]
    assert store.list_keys("absent/") == []


def test_download_writes_the_content(store, tmp_path):
    store.download_file(KEY, tmp_path / "copy")

    assert (tmp_path / "copy").read_bytes() == b"0123456789"


def test_deletion_is_idempotent(store):
    store.delete_key(KEY)
    store.delete_key(KEY)

    assert store.list_keys() == []


def test_missing_key_has_its_own_error(store, tmp_path):
    with pytest.raises(MissingKeyError, match="absent"):
        store.read_bytes("absent")
    with pytest.raises(MissingKeyError):
        store.download_file("absent", tmp_path / "copy")


def test_chunked_copy_keeps_every_chunk(source_path, tmp_path):
    source_path.write_bytes(b"abc" * COPY_CHUNK_BYTES)

    copy_file_in_chunks(source_path, tmp_path / "copy")

    assert (tmp_path / "copy").read_bytes() == source_path.read_bytes()


def test_anonymous_access_needs_no_credentials(endpoint_url, monkeypatch):
    bucket = create_bucket(endpoint_url)
    client = create_bucket_client(endpoint_url)
    client.put_object(Bucket=bucket, Key=KEY, Body=b"public", ACL="public-read")
    for name in DUMMY_CREDENTIALS:
        monkeypatch.delenv(name)

    store = open_file_store(f"s3://{bucket}?anonymous=true&endpoint_url={endpoint_url}")

    assert store.read_bytes(KEY) == b"public"


def test_missing_bucket_is_a_store_failure(endpoint_url):
    with pytest.raises(FileStoreError, match="NoSuchBucket"):
        open_file_store(f"s3://absent?endpoint_url={endpoint_url}").read_bytes(KEY)


def test_refused_connection_is_a_store_failure():
    with socket.socket() as unlistened_socket:
        unlistened_socket.bind(("127.0.0.1", 0))
        endpoint_url = f"http://127.0.0.1:{unlistened_socket.getsockname()[1]}"
        store = open_file_store(f"s3://models?anonymous=true&endpoint_url={endpoint_url}")

        with pytest.raises(FileStoreError, match="file store failed"):
            store.read_bytes(KEY)


def test_timeouts_and_backoff_total_at_most_10_seconds():
    assert MAX_ATTEMPT_COUNT * (CONNECT_TIMEOUT_SECONDS + READ_TIMEOUT_SECONDS) + 1 <= 10


@pytest.mark.parametrize(
    ("url", "expected_message"),
    [
        ("ftp://127.0.0.1/models", "must be a path"),
        ("s3:///models", "must be a path"),
        ("s3://models?anonymus=true", "option anonymus"),
        ("s3://models?endpoint_url=loopback", "option endpoint_url"),
    ],
)
def test_invalid_address_names_the_cause(url, expected_message):
    with pytest.raises(FileStoreError, match=expected_message):
        open_file_store(url)
