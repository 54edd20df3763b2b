"""The live page's drawing of a route: land, airports, track and aircraft."""

import math
from dataclasses import dataclass
from functools import lru_cache

from lullwing.domain.airport import Airport
from lullwing.domain.flight_snapshot import FlightSnapshot
from lullwing.domain.geodesy import FloatArray, Located, Position
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.route_projection import (
    VIEW_HEIGHT,
    VIEW_WIDTH,
    GlobeView,
    convert_positions,
    draw_land,
    fit_globe_view,
    format_polyline,
)
from lullwing.reference.land import load_land_rings

BASE_MAP_CACHE_SIZE = 256
# An airport above this fraction of the height has its label above it, away from the track.
UPPER_LABEL_HEIGHT_FRACTION = 0.4


@dataclass(frozen=True)
class AirportMarker:
    iata: str
    x: int
    y: int

    @property
    def has_label_above(self) -> bool:
        return self.y < VIEW_HEIGHT * UPPER_LABEL_HEIGHT_FRACTION


@dataclass(frozen=True)
class BaseMap:
    """The part that depends only on the airports."""

    key: str
    view_box: str
    view: GlobeView
    land_path: str
    markers: list[AirportMarker]


@dataclass(frozen=True)
class LiveMap:
    base: BaseMap
    flown_path: str
    remaining_path: str
    aircraft_transform: str | None


def draw_live_map(flight: FlightSnapshot, position: Position | None) -> LiveMap:
    origin, destination = flight.plan.origin, flight.plan.destination
    base = _draw_base_map(tuple(dict.fromkeys([origin, flight.schedule.destination, destination])))
    has_arrived = flight.progress.status is FlightStatus.LANDED and flight.arrival_airport
    track_end: Located = position or (destination if has_arrived else origin)
    flown_points = base.view.project_arc(origin, track_end)
    remaining_points = base.view.project_arc(track_end, flight.arrival_airport or track_end)
    transform = _format_aircraft_transform(flown_points, remaining_points) if position else None
    return LiveMap(
        base=base,
        flown_path=format_polyline(flown_points, decimal_count=1),
        remaining_path=format_polyline(remaining_points, decimal_count=1),
        aircraft_transform=transform,
    )


@lru_cache(BASE_MAP_CACHE_SIZE)
def _draw_base_map(airports: tuple[Airport, ...]) -> BaseMap:
    view = fit_globe_view(airports)
    points = view.project_vectors(convert_positions(airports))
    return BaseMap(
        key="-".join(airport.icao for airport in airports),
        view_box=f"0 0 {VIEW_WIDTH} {VIEW_HEIGHT}",
        view=view,
        land_path=draw_land(view, load_land_rings()),
        markers=[
            AirportMarker(airport.iata, round(x), round(y))
            for airport, (x, y) in zip(airports, points, strict=True)
        ],
    )


def _format_aircraft_transform(flown_points: FloatArray, remaining_points: FloatArray) -> str:
    x, y = flown_points[-1]
    step_ahead = remaining_points[1] - remaining_points[0]
    dx, dy = step_ahead if step_ahead.round(3).any() else flown_points[-1] - flown_points[-2]
    return f"translate({x:.1f} {y:.1f}) rotate({math.degrees(math.atan2(dy, dx)):.0f})"
