"""Reads an observation file, with its size limit, per-record errors and maximum age."""

import logging
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from pydantic import AwareDatetime, Field

from lullwing.adapters.file_store import FileStore
from lullwing.interfaces import SourceUnavailableError

logger = logging.getLogger(__name__)

# Real files are under 1 MB, also after decompression.
MAX_FILE_BYTES = 16 * 1024 * 1024
MAX_FEED_AGE = timedelta(hours=3)
MAX_CLOCK_SKEW = timedelta(hours=1)
MAX_ALTITUDE_FT = 100_000
MIN_RECORD_TIME = datetime.fromisoformat("2000-01-01T00:00Z")
MAX_RECORD_TIME = datetime.fromisoformat("2200-01-01T00:00Z")

type Latitude = Annotated[float, Field(ge=-90, le=90)]
type RecordTime = Annotated[AwareDatetime, Field(ge=MIN_RECORD_TIME, le=MAX_RECORD_TIME)]


class RefusedFileError(SourceUnavailableError):
    """An observation file is malformed, empty, oversized or stale."""


@dataclass(frozen=True)
class FeedRecord[Item]:
    """A valid record. It has no `items` when it holds no turbulence or storm."""

    recorded_at: datetime
    items: list[Item]


@dataclass(frozen=True)
class FeedFormat[Raw, Item]:
    file_name: str
    split_records: Callable[[bytes], Sequence[Raw]]
    """Raises `RefusedFileError`."""
    parse_record: Callable[[Raw], FeedRecord[Item]]
    """Raises `ValueError`."""


@dataclass(frozen=True)
class FeedContents[Item]:
    items: list[Item]
    newest_record_at: datetime
    record_count: int
    skipped_count: int


def read_feed[Raw, Item](
    store: FileStore, feed_format: FeedFormat[Raw, Item], now: datetime
) -> FeedContents[Item]:
    """Read one file and skip its invalid records. Raises `RefusedFileError` or `FileStoreError`."""
    raw_records = feed_format.split_records(_read_content(store, feed_format.file_name))
    records = []
    for record_index, raw_record in enumerate(raw_records):
        try:
            records.append(feed_format.parse_record(raw_record))
        except ValueError as error:
            logger.debug("%s: record %d is invalid: %s", feed_format.file_name, record_index, error)
    if not records:
        raise RefusedFileError(f"file has no valid record among {len(raw_records)}")

    contents = FeedContents(
        items=[item for record in records for item in record.items],
        newest_record_at=_find_newest_record_time(records, now),
        record_count=len(raw_records),
        skipped_count=len(raw_records) - len(records),
    )
    # A format change can invalidate every storm record and no other, which must not read as none.
    if not contents.items and contents.skipped_count > 1:
        raise RefusedFileError(f"file has no items and {contents.skipped_count} invalid records")
    if contents.skipped_count:
        logger.warning(
            "%s: skipped %d invalid of %d records",
            feed_format.file_name,
            contents.skipped_count,
            contents.record_count,
        )
    return contents


def is_feed_current(newest_record_at: datetime, now: datetime) -> bool:
    """A record dated in the future does not count, or it would hide a feed that has stopped."""
    return -MAX_CLOCK_SKEW <= now - newest_record_at <= MAX_FEED_AGE


def _read_content(store: FileStore, file_name: str) -> bytes:
    content = store.read_bytes(file_name, end=MAX_FILE_BYTES + 1)
    if not content:
        raise RefusedFileError("file is empty")
    if len(content) > MAX_FILE_BYTES:
        raise RefusedFileError(f"file is larger than {MAX_FILE_BYTES} bytes")
    return content


def _find_newest_record_time[Item](records: Sequence[FeedRecord[Item]], now: datetime) -> datetime:
    record_times = [record.recorded_at for record in records]
    current_times = [time for time in record_times if is_feed_current(time, now)]
    if not current_times:
        raise RefusedFileError(
            f"file is not current at {now.isoformat(timespec='seconds')}: "
            f"its newest record is dated {max(record_times).isoformat(timespec='seconds')}"
        )
    return max(current_times)
