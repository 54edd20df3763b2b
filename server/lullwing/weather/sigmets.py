"""The thunderstorm areas in the Aviation Weather Center's worldwide SIGMET feed."""

from datetime import UTC
from typing import Annotated

import numpy as np
from pydantic import BaseModel, Field, TypeAdapter, ValidationError
from pydantic.alias_generators import to_camel

from lullwing.domain.units import KMH_PER_KNOT
from lullwing.domain.weather_records import AdvisoryArea
from lullwing.weather.observation_files import (
    MAX_ALTITUDE_FT,
    FeedFormat,
    FeedRecord,
    Latitude,
    RecordTime,
    RefusedFileError,
)

STORM_HAZARDS = {"TS", "CONV"}
COMPASS_POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW"
BEARING_DEG_BY_COMPASS_POINT = {
    point: index * 22.5 for index, point in enumerate(COMPASS_POINTS.split())
}
MAX_SPEED_KNOTS = 200

# These bound the geometry that one record adds to every forecast.
MAX_RING_VERTEX_COUNT = 5000
MAX_RING_PERIMETER_DEG = 1000

RECORD_LIST_ADAPTER = TypeAdapter(list[object])


class Vertex(BaseModel):
    lon: float = Field(ge=-360, le=360)
    lat: Latitude


type Identifier = Annotated[str, Field(pattern=r"^[ -~]{0,32}$")]
type Ring = Annotated[list[Vertex], Field(min_length=1, max_length=MAX_RING_VERTEX_COUNT)]

RING_LIST_ADAPTER = TypeAdapter(list[Ring])


class Sigmet(BaseModel, alias_generator=to_camel):
    hazard: str
    receipt_time: RecordTime


class StormSigmet(Sigmet, coerce_numbers_to_str=True):
    icao_id: Identifier | None = None
    fir_id: Identifier | None = None
    series_id: Identifier | None = None
    valid_time_from: RecordTime
    valid_time_to: RecordTime
    top: int | None = Field(default=None, ge=0, le=MAX_ALTITUDE_FT)
    geom: str | None = None
    coords: list[object] = Field(min_length=1)
    """One ring, or a list of rings when `geom` is "AREAS"."""
    dir: str | None = None
    spd: str | None = None


def _split_sigmets(content: bytes) -> list[object]:
    try:
        return RECORD_LIST_ADAPTER.validate_json(content)
    except ValidationError as error:
        reason = error.errors()[0]["msg"]
        raise RefusedFileError(f"file is truncated or not a JSON array: {reason}") from error


def _parse_sigmet(raw_record: object) -> FeedRecord[AdvisoryArea]:
    header = Sigmet.model_validate(raw_record)
    if header.hazard not in STORM_HAZARDS:
        return FeedRecord(header.receipt_time, [])
    sigmet = StormSigmet.model_validate(raw_record)
    raw_rings = sigmet.coords if sigmet.geom == "AREAS" else [sigmet.coords]
    rings = RING_LIST_ADAPTER.validate_python(raw_rings)
    return FeedRecord(sigmet.receipt_time, [_build_area(sigmet, ring) for ring in rings])


def _build_area(sigmet: StormSigmet, ring: Ring) -> AdvisoryArea:
    valid_from = sigmet.valid_time_from.astimezone(UTC)
    speed_knots = _parse_number(sigmet.spd, maximum=MAX_SPEED_KNOTS)
    return AdvisoryArea(
        id=f"{sigmet.icao_id}-{sigmet.fir_id}-{sigmet.series_id}-{valid_from:%Y%m%dT%H%MZ}",
        outline=_build_outline(ring),
        valid_from=valid_from,
        valid_until=sigmet.valid_time_to.astimezone(UTC),
        top_altitude_ft=sigmet.top or None,
        motion_bearing_deg=_parse_bearing_deg(sigmet.dir),
        motion_speed_kmh=None if speed_knots is None else speed_knots * KMH_PER_KNOT,
    )


def _build_outline(ring: Ring) -> list[tuple[float, float]]:
    """Return `ring` closed, with continuous longitudes that start within 180 degrees of 0."""
    longitudes = np.unwrap([0, *(vertex.lon for vertex in ring)], period=360)[1:].tolist()
    outline = [(lon, vertex.lat) for lon, vertex in zip(longitudes, ring, strict=True)]
    if np.abs(np.diff(outline, axis=0)).sum() > MAX_RING_PERIMETER_DEG:
        raise ValueError(f"coords must have a perimeter under {MAX_RING_PERIMETER_DEG} degrees")
    return outline if outline[0] == outline[-1] else [*outline, outline[0]]


def _parse_bearing_deg(direction: str | None) -> float | None:
    return BEARING_DEG_BY_COMPASS_POINT.get(direction or "", _parse_number(direction, maximum=360))


def _parse_number(text: str | None, maximum: float) -> float | None:
    """Return None for "-", "UNK" and any other text that is not a number from 0 to `maximum`."""
    return float(text) if text and text.isdecimal() and float(text) <= maximum else None


SIGMET_FEED = FeedFormat("sigmet.json", _split_sigmets, _parse_sigmet)
