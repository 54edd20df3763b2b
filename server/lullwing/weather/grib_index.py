"""The `.idx` file that locates each message of a GRIB2 file."""

import re
from dataclasses import dataclass
from itertools import zip_longest

INDEX_LINE_PATTERN = re.compile(
    r"[\d.]+:(?P<offset>\d{1,15}):d=\d+:(?P<variable>[^:]+):(?P<level>[^:]+):(?P<time>[^:]+):"
)
# An instantaneous time is "anl" or "6 hour fcst"; a statistic is "0-6 hour ave fcst".
STATISTIC_PATTERN = re.compile(r"\d+-\d+ \w+ (?P<statistic>\w+)")


@dataclass(frozen=True)
class GribField:
    """A field as the index names it. ecCodes' own names do not tell all GFS fields apart."""

    variable: str
    level: str
    statistic: str | None = None
    """Such as `ave`, or None for an instantaneous value."""

    def __str__(self) -> str:
        return ":".join(filter(None, [self.variable, self.level, self.statistic]))


@dataclass(frozen=True)
class ByteRange:
    start: int
    end: int | None
    """Exclusive, or None for the end of the file."""


def parse_grib_index(text: str) -> dict[GribField, ByteRange]:
    """Return the byte range of each field. A malformed line raises `ValueError`."""
    fields, offsets = [], []
    for line_number, line in enumerate(text.strip().splitlines(), start=1):
        match = INDEX_LINE_PATTERN.match(line)
        if match is None:
            raise ValueError(f"index line {line_number} is malformed")
        statistic_match = STATISTIC_PATTERN.match(match["time"])
        statistic = statistic_match["statistic"] if statistic_match else None
        fields.append(GribField(match["variable"], match["level"], statistic))
        offsets.append(int(match["offset"]))
    byte_ranges = [ByteRange(start, end) for start, end in zip_longest(offsets, offsets[1:])]
    return dict(zip(fields, byte_ranges, strict=True))
