"""The fixed weather of the named routes, one for each state that the app can show."""

from dataclasses import dataclass, replace

from lullwing.domain.intensity import Cause, Intensity

SMOOTH_EDR = 0.05
LIGHT_EDR = 0.15
MODERATE_EDR = 0.25
ROUGH_EDR = 0.42


@dataclass(frozen=True)
class Patch:
    """Turbulence over an inclusive range of sample indices. Samples are 50 km apart."""

    first_index: int
    last_index: int
    edr: float
    cause: Cause


@dataclass(frozen=True)
class StormPlacement:
    along_km: float
    edge_km: float
    """From the route to the nearest edge, positive on the right. 0 centers it on the route."""
    radius_km: float = 22
    top_altitude_ft: int = 38_000
    motion_angle_deg: float = 30
    """The direction of travel, clockwise from the aircraft's course."""


@dataclass(frozen=True)
class ReportPlacement:
    along_km: float
    above_cruise_ft: int
    age_minutes: int
    intensity: Intensity
    aircraft_type: str | None


@dataclass(frozen=True)
class Scenario:
    """None means unknown."""

    patches: tuple[Patch, ...] = ()
    storms: tuple[StormPlacement, ...] | None = ()
    advisories: tuple[StormPlacement, ...] | None = ()
    reports: tuple[ReportPlacement, ...] | None = ()
    uncovered_from_km: float = float("inf")
    is_failing: bool = False


SFO_JFK = Scenario(
    patches=(
        Patch(0, 1, LIGHT_EDR, Cause.THERMAL),
        Patch(25, 29, MODERATE_EDR, Cause.MOUNTAIN_WAVE),
        Patch(51, 55, LIGHT_EDR, Cause.CONVECTIVE),
    ),
    storms=(
        StormPlacement(2680, 18.05, radius_km=26, top_altitude_ft=41_000, motion_angle_deg=50),
        StormPlacement(3200, -74.4, radius_km=18, top_altitude_ft=36_000, motion_angle_deg=5),
    ),
    reports=(
        ReportPlacement(1300, -1000, 40, Intensity.MODERATE, "Boeing 737"),
        ReportPlacement(1420, 2000, 60, Intensity.SMOOTH, "Airbus A321"),
    ),
)

SIN_SYD = Scenario(
    patches=(
        *(Patch(index, index + 1, LIGHT_EDR, Cause.CONVECTIVE) for index in (4, 9, 14, 19, 25)),
        Patch(32, 35, MODERATE_EDR, Cause.CONVECTIVE),
        *(Patch(index, index + 1, LIGHT_EDR, Cause.CONVECTIVE) for index in (42, 48, 55)),
        Patch(92, 100, LIGHT_EDR, Cause.JET_STREAM),
        Patch(107, 109, MODERATE_EDR, Cause.JET_STREAM),
        Patch(122, 123, LIGHT_EDR, Cause.MOUNTAIN_WAVE),
    ),
    storms=tuple(
        StormPlacement(
            along_km=cluster_km + 55 * index,
            edge_km=(-1) ** index * (12.5 + (cluster_km + 37 * index) % 85),
            radius_km=12 + (cluster_km + 5 * index) % 13,
            top_altitude_ft=40_000 + 1000 * index,
            motion_angle_deg=140,
        )
        for cluster_km in (160, 830, 1510, 2140, 2770)
        for index in range(8)
    ),
)

SCENARIO_BY_ROUTE = {
    ("SFO", "JFK"): SFO_JFK,
    ("JFK", "BOS"): Scenario(),
    ("ORD", "SEA"): Scenario(patches=(Patch(19, 56, MODERATE_EDR, Cause.JET_STREAM),)),
    ("SIN", "SYD"): SIN_SYD,
    ("KUL", "SGN"): Scenario(
        patches=(
            Patch(8, 9, LIGHT_EDR, Cause.CONVECTIVE),
            Patch(10, 11, ROUGH_EDR, Cause.CONVECTIVE),
            Patch(12, 12, MODERATE_EDR, Cause.CONVECTIVE),
        ),
        storms=(
            StormPlacement(530, 0, radius_km=40, top_altitude_ft=48_000, motion_angle_deg=250),
        ),
        advisories=(StormPlacement(540, 0, 130, top_altitude_ft=50_000, motion_angle_deg=250),),
    ),
    ("MIA", "ATL"): Scenario(
        patches=(
            Patch(0, 1, LIGHT_EDR, Cause.CONVECTIVE),
            Patch(18, 20, MODERATE_EDR, Cause.CONVECTIVE),
        ),
        storms=(
            StormPlacement(2, 12.5, top_altitude_ft=44_000, motion_angle_deg=80),
            StormPlacement(957, -9.5, motion_angle_deg=80),
        ),
        advisories=(StormPlacement(430, 45.5, radius_km=90, top_altitude_ft=45_000),),
    ),
    ("DEN", "DFW"): Scenario(storms=(StormPlacement(640, -62.5, motion_angle_deg=300),)),
    ("LAX", "SYD"): Scenario(
        patches=(
            Patch(18, 24, LIGHT_EDR, Cause.JET_STREAM),
            Patch(92, 96, LIGHT_EDR, Cause.CONVECTIVE),
        ),
        storms=(StormPlacement(4700, 56.5, radius_km=35, top_altitude_ft=46_000),),
        uncovered_from_km=8020,
    ),
    ("SEA", "ANC"): Scenario(
        patches=(
            Patch(0, 1, MODERATE_EDR, Cause.JET_STREAM),
            Patch(24, 31, LIGHT_EDR, Cause.JET_STREAM),
        ),
        storms=None,
        advisories=None,
        reports=None,
    ),
    ("LIS", "BOS"): Scenario(storms=None, uncovered_from_km=0),
    ("DXB", "BOM"): Scenario(is_failing=True),
}

# Every second published run has a shorter moderate patch and one storm fewer on SFO–JFK.
REVISED_SCENARIO_BY_ROUTE = SCENARIO_BY_ROUTE | {
    ("SFO", "JFK"): replace(
        SFO_JFK,
        patches=tuple(
            replace(patch, first_index=26, last_index=28) if patch.edr == MODERATE_EDR else patch
            for patch in SFO_JFK.patches
        ),
        storms=SFO_JFK.storms and SFO_JFK.storms[:1],
    )
}
