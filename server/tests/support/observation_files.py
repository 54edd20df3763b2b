"""Writes observation files in the Aviation Weather Center's formats."""

import gzip
import json
from datetime import timedelta

from lullwing.weather.observation_files import MAX_FILE_BYTES
from tests.support.clock import START_TIME

REPORT_FILE_NAME = "aircraftreports.cache.xml.gz"
SIGMET_FILE_NAME = "sigmet.json"


def build_report_xml(intensities=("MOD",), observed_at=START_TIME, **overrides):
    """An intensity of None writes a turbulence element without that attribute."""
    texts = {
        "observation_time": observed_at.isoformat(),
        "aircraft_ref": "B738",
        "latitude": 0.5,
        "longitude": 9,
        "altitude_ft_msl": 35_000,
        "report_type": "PIREP",
        "raw_text": "UA /RM A REMARK",
    } | overrides
    elements = [f"<{tag}>{text}</{tag}>" for tag, text in texts.items()]
    attributes = [f'turbulence_intensity="{code}"' if code else "" for code in intensities]
    layers = [f"<turbulence_condition {attribute}/>" for attribute in attributes]
    return f"<AircraftReport>{''.join(elements + layers)}</AircraftReport>"


def build_report_file(*reports_xml, prolog=""):
    xml = f"{prolog}<response><data>{''.join(reports_xml)}</data></response>"
    return gzip.compress(xml.encode(), compresslevel=1)


def write_reports(directory, *reports_xml):
    (directory / REPORT_FILE_NAME).write_bytes(build_report_file(*reports_xml))


def build_coords(*vertices):
    return [{"lon": lon, "lat": lat} for lon, lat in vertices]


def build_sigmet(received_at=START_TIME, **overrides):
    return {
        "icaoId": "KKCI",
        "firId": "KMKC",
        "seriesId": "1E",
        "receiptTime": received_at.isoformat(),
        "validTimeFrom": int(received_at.timestamp()),
        "validTimeTo": int((received_at + timedelta(hours=2)).timestamp()),
        "hazard": "TS",
        "top": 45_000,
        "geom": "AREA",
        "coords": build_coords((8, -1), (10, -1), (10, 1), (8, -1)),
        "dir": "NE",
        "spd": "10",
    } | overrides


def write_sigmets(directory, *sigmets):
    (directory / SIGMET_FILE_NAME).write_text(json.dumps(sigmets))


def build_entity_file():
    prolog = '<!DOCTYPE response [<!ENTITY a "B7"><!ENTITY b "&a;&a;">]>'
    return build_report_file(build_report_xml(aircraft_ref="&b;"), prolog=prolog)


# A file name, a function that returns invalid content for it, and the expected reason in the log.
REFUSED_FILE_CASES = [
    (REPORT_FILE_NAME, lambda: b"", "file is empty"),
    (REPORT_FILE_NAME, build_report_file, "no valid record"),
    (REPORT_FILE_NAME, lambda: build_report_file(build_report_xml())[:-20], "truncated"),
    (REPORT_FILE_NAME, lambda: b"<response/>", "invalid gzip"),
    (REPORT_FILE_NAME, lambda: gzip.compress(b"<response><data>"), "invalid XML"),
    (REPORT_FILE_NAME, lambda: gzip.compress(b'<?xml version="1.0" encoding="x"?><a/>'), "XML"),
    (REPORT_FILE_NAME, lambda: bytes(MAX_FILE_BYTES + 1), "larger than"),
    (REPORT_FILE_NAME, lambda: build_report_file(" " * MAX_FILE_BYTES), "expands to more than"),
    (REPORT_FILE_NAME, build_entity_file, "entities"),
    (SIGMET_FILE_NAME, lambda: b"", "file is empty"),
    (SIGMET_FILE_NAME, lambda: b"[]", "no valid record"),
    (SIGMET_FILE_NAME, lambda: json.dumps([build_sigmet()]).encode()[:-20], "truncated"),
    (SIGMET_FILE_NAME, lambda: b'{"error": "busy"}', "not a JSON array"),
    (SIGMET_FILE_NAME, lambda: b"[" * 100_000, "recursion limit"),
    (SIGMET_FILE_NAME, lambda: bytes(MAX_FILE_BYTES + 1), "larger than"),
]
