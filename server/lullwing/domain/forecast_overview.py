"""Reduces a forecast to what a flight card shows."""

from itertools import groupby

from lullwing.domain.forecast import CoverageGap, Forecast, ForecastOverview, IntensityBand, Segment
from lullwing.domain.intensity import Intensity
from lullwing.domain.segments import sum_minutes


def summarize_forecast(forecast: Forecast) -> ForecastOverview:
    return ForecastOverview(
        overall=forecast.overall,
        overall_minutes=forecast.overall_minutes,
        bands=[
            IntensityBand(sum_minutes(periods), intensity)
            for intensity, periods in groupby(list_periods(forecast), key=_get_intensity)
        ],
        storm_count=_count_storms(forecast),
        is_sample_data=forecast.is_sample_data,
    )


def list_periods(forecast: Forecast) -> list[Segment | CoverageGap]:
    """Return the segments and the gaps, from takeoff to landing."""
    periods: list[Segment | CoverageGap] = [*forecast.segments, *forecast.coverage_gaps]
    return sorted(periods, key=lambda period: period.start_min)


def _get_intensity(period: Segment | CoverageGap) -> Intensity | None:
    return period.intensity if isinstance(period, Segment) else None


def _count_storms(forecast: Forecast) -> int | None:
    """Return None for unknown. Zero requires coverage of the whole flight."""
    if forecast.storms is None or (not forecast.storms and forecast.is_storm_coverage_partial):
        return None
    return len(forecast.storms)
