"""The Aviation Weather Center's aircraft reports: gzipped XML that holds the last 90 minutes."""

import gzip
import hashlib
import zlib
from datetime import UTC
from io import BytesIO
from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException, ElementTree
from pydantic import BaseModel, Field

from lullwing.domain.intensity import Intensity, get_intensity_rank
from lullwing.domain.weather_records import TurbulenceObservation
from lullwing.weather.aircraft_types import describe_aircraft_type
from lullwing.weather.observation_files import (
    MAX_ALTITUDE_FT,
    MAX_FILE_BYTES,
    FeedFormat,
    FeedRecord,
    Latitude,
    RecordTime,
    RefusedFileError,
)

INTENSITY_BY_CODE = {
    "NEG": Intensity.SMOOTH,
    "SMTH": Intensity.SMOOTH,
    "LGT": Intensity.LIGHT,
    "MOD": Intensity.MODERATE,
    "SEV": Intensity.ROUGH,
    "EXTM": Intensity.ROUGH,
}
UNKNOWN_ALTITUDE_FT = 0
REPORT_ID_LENGTH = 16


class AircraftReport(BaseModel):
    """The text elements of one report, under their names in the file."""

    observation_time: RecordTime
    latitude: Latitude
    longitude: float = Field(ge=-180, le=180)
    altitude_ft_msl: int = Field(default=UNKNOWN_ALTITUDE_FT, ge=0, le=MAX_ALTITUDE_FT)
    report_type: str = ""
    aircraft_ref: str = ""
    """A type designator in a PIREP, and a call sign in an AIREP."""


def _split_reports(content: bytes) -> list[Element]:
    try:
        root: Element = ElementTree.fromstring(_decompress_content(content), forbid_dtd=True)
    except DefusedXmlException as error:
        raise RefusedFileError("file declares an XML document type or entities") from error
    # An unknown or multi-byte encoding declaration raises `LookupError` or `ValueError`.
    except (ParseError, LookupError, ValueError) as error:
        raise RefusedFileError(f"file is truncated or invalid XML: {error}") from error
    return root.findall("data/AircraftReport")


def _decompress_content(content: bytes) -> bytes:
    try:
        with gzip.open(BytesIO(content)) as gzip_file:
            xml = gzip_file.read(MAX_FILE_BYTES + 1)
    except (EOFError, gzip.BadGzipFile, zlib.error) as error:
        raise RefusedFileError(f"file is truncated or invalid gzip: {error}") from error
    if len(xml) > MAX_FILE_BYTES:
        raise RefusedFileError(f"file expands to more than {MAX_FILE_BYTES} bytes")
    return xml


def _parse_report(element: Element) -> FeedRecord[TurbulenceObservation]:
    report = AircraftReport.model_validate(
        {child.tag: child.text for child in element if child.text}
    )
    intensity = _find_strongest_intensity(element)
    has_bad_location = element.findtext("quality_control_flags/bad_location", "").upper() == "TRUE"
    if intensity is None or has_bad_location or report.altitude_ft_msl == UNKNOWN_ALTITUDE_FT:
        return FeedRecord(report.observation_time, [])
    return FeedRecord(report.observation_time, [_build_observation(report, intensity)])


def _find_strongest_intensity(element: Element) -> Intensity | None:
    """Return the maximum over both layers and over both ends of a range such as `LGT-MOD`."""
    codes = {
        code
        for layer in element.findall("turbulence_condition")
        for code in layer.get("turbulence_intensity", "").replace("-", " ").split()
    }
    if unknown_codes := codes - INTENSITY_BY_CODE.keys():
        raise ValueError(f"turbulence_intensity has unknown codes {sorted(unknown_codes)}")
    intensities = [INTENSITY_BY_CODE[code] for code in codes]
    return max(intensities, key=get_intensity_rank) if intensities else None


def _build_observation(report: AircraftReport, intensity: Intensity) -> TurbulenceObservation:
    """The file has no identifiers, so `id` is a hash that is the same in every poll."""
    digest = hashlib.sha256(f"{report.model_dump_json()}{intensity}".encode()).hexdigest()
    is_pirep = "PIREP" in report.report_type
    return TurbulenceObservation(
        id=digest[:REPORT_ID_LENGTH],
        observed_at=report.observation_time.astimezone(UTC),
        lat=report.latitude,
        lon=report.longitude,
        altitude_ft=report.altitude_ft_msl,
        intensity=intensity,
        aircraft_type=describe_aircraft_type(report.aircraft_ref) if is_pirep else None,
    )


AIRCRAFT_REPORT_FEED = FeedFormat("aircraftreports.cache.xml.gz", _split_reports, _parse_report)
