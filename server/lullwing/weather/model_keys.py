"""The keys of model files: formatting and parsing them by the key template."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from string import Formatter

from lullwing.interfaces import SourceUnavailableError

INDEX_SUFFIX = ".idx"
RESOLUTIONS = ("0p25", "1p00")
"""From finest to coarsest."""

PATTERN_BY_TEMPLATE_FIELD = {
    "date": r"20\d{6}",
    "cycle_hour": r"\d{2}",
    "resolution": "|".join(RESOLUTIONS),
    "forecast_hour": r"\d{3}",
}


class ModelInputError(SourceUnavailableError):
    """A model run is absent, incomplete or malformed."""


@dataclass(frozen=True)
class StepFile:
    """The GRIB2 file of one step of a model run."""

    key: str
    run_at: datetime
    resolution: str
    forecast_hour: int

    @property
    def index_key(self) -> str:
        return self.key + INDEX_SUFFIX

    @property
    def valid_at(self) -> datetime:
        return self.run_at + timedelta(hours=self.forecast_hour)


def build_step_file(
    template: str, run_at: datetime, resolution: str, forecast_hour: int
) -> StepFile:
    key = template.format(
        date=f"{run_at:%Y%m%d}",
        cycle_hour=f"{run_at:%H}",
        resolution=resolution,
        forecast_hour=f"{forecast_hour:03}",
    )
    return StepFile(key, run_at, resolution, forecast_hour)


def format_run_prefix(template: str, run_at: datetime, resolution: str) -> str:
    """Return the prefix that the keys of all steps of a run share."""
    prefix_template = template.partition("{forecast_hour}")[0]
    return build_step_file(prefix_template, run_at, resolution, forecast_hour=0).key


@cache
def compile_key_pattern(template: str) -> re.Pattern[str]:
    pattern = ""
    for literal, field, _, _ in Formatter().parse(template):
        pattern += re.escape(literal)
        if field:
            group = f"(?P<{field}>{PATTERN_BY_TEMPLATE_FIELD[field]})"
            pattern += f"(?P={field})" if group in pattern else group
    return re.compile(f"{pattern}$")


def parse_step_key(template: str, key: str, root_prefix: str = "") -> StepFile | None:
    """Return the step that the end of `root_prefix + key` names, or None for any other file."""
    match = compile_key_pattern(template).search(root_prefix + key)
    if match is None:
        return None
    cycle = match["date"] + match["cycle_hour"]
    try:
        run_at = datetime.strptime(cycle, "%Y%m%d%H").replace(tzinfo=UTC)
    except ValueError:
        return None
    return StepFile(key, run_at, match["resolution"], int(match["forecast_hour"]))
