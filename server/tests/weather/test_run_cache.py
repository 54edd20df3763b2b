import os
import shutil
import threading
from datetime import timedelta

import pytest

from lullwing.adapters.file_store import DirectoryStore, FileStoreError
from lullwing.interfaces import SourceUnavailableError
from lullwing.weather.run_cache import RunCache
from lullwing.weather.run_format import RunField
from lullwing.weather.run_store import RunStore, format_run_name
from tests.support.model_runs import RUN_AT, write_synthetic_derived_run

RUN_TIMES = [RUN_AT + timedelta(hours=hours) for hours in (0, 6, 12)]


class FaultyStore(DirectoryStore):
    def __init__(self, directory):
        super().__init__(directory)
        self.is_unavailable = False
        self.rejected_suffix = ()
        self.download_started = threading.Event()
        self.download_allowed = threading.Event()
        self.download_allowed.set()

    def list_keys(self, prefix=""):
        if self.is_unavailable:
            raise FileStoreError("store is unavailable")
        return super().list_keys(prefix)

    def upload_file(self, source_path, key):
        if key.endswith(self.rejected_suffix):
            raise FileStoreError("upload failed")
        super().upload_file(source_path, key)

    def download_file(self, key, target_path):
        self.download_started.set()
        self.download_allowed.wait()
        super().download_file(key, target_path)


@pytest.fixture
def store(tmp_path):
    return FaultyStore(tmp_path / "store")


@pytest.fixture
def cache(store, tmp_path):
    return RunCache(RunStore(store), tmp_path / "cache")


@pytest.fixture
def publish_run(cache, tmp_path):
    def write_and_publish_run(run_at):
        run_directory = tmp_path / format_run_name(run_at)
        cache.run_store.publish_run(write_synthetic_derived_run(run_directory, run_at, [3]))

    return write_and_publish_run


def test_empty_store_has_no_run(cache):
    assert cache.get_latest_run_time() is None


def test_first_request_copies_the_latest_run(cache, publish_run):
    publish_run(RUN_TIMES[1])
    publish_run(RUN_TIMES[0])

    assert cache.open_run(cache.get_latest_run_time()).manifest.run_at == RUN_TIMES[1]


def test_interrupted_upload_is_not_published(cache, store, publish_run):
    store.rejected_suffix = ".npz"

    with pytest.raises(FileStoreError):
        publish_run(RUN_AT)

    assert cache.get_latest_run_time() is None


def test_previous_run_is_served_during_a_download(cache, store, publish_run):
    publish_run(RUN_TIMES[0])
    cache.synchronize_runs()
    publish_run(RUN_TIMES[1])
    store.download_started.clear()
    store.download_allowed.clear()
    download = threading.Thread(target=cache.synchronize_runs)
    download.start()
    store.download_started.wait()

    run_at_during_download = cache.get_latest_run_time()
    store.download_allowed.set()
    download.join()

    assert [run_at_during_download, cache.get_latest_run_time()] == RUN_TIMES[:2]


def test_new_process_serves_the_local_run_while_the_store_is_unavailable(
    cache, store, publish_run, tmp_path
):
    publish_run(RUN_AT)
    cache.synchronize_runs()
    store.is_unavailable = True
    shutil.rmtree(store.directory)

    new_cache = RunCache(RunStore(store), tmp_path / "cache")

    assert new_cache.open_run(new_cache.get_latest_run_time()).manifest.run_at == RUN_AT


def test_source_is_unavailable_without_a_local_run_or_the_store(cache, store):
    store.is_unavailable = True

    with pytest.raises(SourceUnavailableError):
        cache.get_latest_run_time()


def test_corrupt_download_leaves_only_the_previous_run(cache, store, publish_run, tmp_path):
    publish_run(RUN_TIMES[0])
    cache.synchronize_runs()
    publish_run(RUN_TIMES[1])
    os.truncate(store.directory / format_run_name(RUN_TIMES[1]) / RunField.GUST_MS.file_name, 200)

    with pytest.raises(SourceUnavailableError, match="gust_ms"):
        cache.synchronize_runs()

    assert os.listdir(tmp_path / "cache") == [format_run_name(RUN_TIMES[0])]


def test_machine_keeps_the_last_two_runs(cache, publish_run, tmp_path):
    for run_at in RUN_TIMES:
        publish_run(run_at)
        cache.synchronize_runs()

    assert sorted(os.listdir(tmp_path / "cache")) == list(map(format_run_name, RUN_TIMES[1:]))


def test_run_deleted_from_the_store_is_withdrawn(cache, store, publish_run):
    publish_run(RUN_TIMES[0])
    publish_run(RUN_TIMES[1])
    cache.synchronize_runs()
    shutil.rmtree(store.directory / format_run_name(RUN_TIMES[1]))

    cache.synchronize_runs()

    assert cache.get_latest_run_time() == RUN_TIMES[0]
