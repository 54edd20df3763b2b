"""Plain names for the ICAO type designators of common airliners."""

import re

DESIGNATORS_BY_NAME = {
    "Airbus A220": "A220 BCS1 BCS3",
    "Airbus A300": "A300 A306 A30B",
    "Airbus A318": "A318",
    "Airbus A319": "A319 A19N",
    "Airbus A320": "A320 A20N",
    "Airbus A321": "A321 A21N",
    "Airbus A330": "A330 A332 A333 A338 A339",
    "Airbus A340": "A340 A342 A343 A345 A346",
    "Airbus A350": "A350 A359 A35K",
    "Airbus A380": "A380 A388",
    "ATR 42": "AT42 AT43 AT45 AT46",
    "ATR 72": "AT72 AT73 AT75 AT76",
    "Boeing 717": "B712 B717",
    "Boeing 737": "B732 B733 B734 B735 B736 B737 B738 B739 B37M B38M B39M B3XM",
    "Boeing 747": "B742 B744 B747 B748",
    "Boeing 757": "B752 B753 B757",
    "Boeing 767": "B762 B763 B764 B767",
    "Boeing 777": "B772 B773 B777 B778 B779 B77L B77W",
    "Boeing 787": "B787 B788 B789 B78X",
    "Bombardier CRJ": "CRJ CRJ1 CRJ2 CRJ7 CRJ9 CRJX",
    "De Havilland Dash 8": "DH8A DH8B DH8C DH8D",
    "Embraer 135": "E135",
    "Embraer 145": "E145 E45X",
    "Embraer 170": "E170",
    "Embraer 175": "E175 E75L E75S",
    "Embraer 190": "E190 E290",
    "Embraer 195": "E195 E295",
    "McDonnell Douglas MD-11": "MD11",
}
NAME_BY_DESIGNATOR = {
    designator: name
    for name, designators in DESIGNATORS_BY_NAME.items()
    for designator in designators.split()
}

DESIGNATOR_PATTERN = re.compile(r"[A-Z][A-Z0-9]{1,3}")
# The codes for an unknown type, and the sky covers that a miscoded report has in the type field.
NON_TYPE_CODES = {"UNK", "UNKN", "ZZZZ", "SKC", "CLR", "FEW", "SCT", "BKN", "OVC"}


def describe_aircraft_type(type_code: str) -> str | None:
    """Return the plain name, else the designator, or None when `type_code` is not a type."""
    designator = type_code.strip().upper()
    if designator in NON_TYPE_CODES or not DESIGNATOR_PATTERN.fullmatch(designator):
        return None
    return NAME_BY_DESIGNATOR.get(designator, designator)
