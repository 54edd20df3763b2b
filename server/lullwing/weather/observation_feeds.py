"""The observation methods of a `WeatherSource`, which the database or a directory supplies."""

from collections.abc import Sequence
from datetime import datetime
from typing import Protocol

from lullwing.domain.path import TimedPath
from lullwing.domain.weather_records import AdvisoryArea, TurbulenceObservation


class ObservationFeeds(Protocol):
    def get_storm_advisories(self, path: TimedPath) -> Sequence[AdvisoryArea] | None: ...

    def get_pilot_reports(
        self, path: TimedPath, since: datetime
    ) -> Sequence[TurbulenceObservation] | None: ...
