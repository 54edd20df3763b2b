"""Checks a forecast or notification sentence against the rules for a frightened reader."""

import re

PATTERN_BY_VIOLATION = {
    "alarm word": (
        r"(?i)\b(sever(e|ely|ity)|violen\w+|extreme\w*|danger\w*|risk\w*|drop(s|ped|ping)?"
        r"|plung\w+|hit(s|ting)?|crash\w*)\b"
    ),
    "promise": r"(?i)\b((un)?safe(r|st|ly|ty)?|guarantee\w*|worry|harmless|well clear)\b",
    "instruction": (
        r"(?i)\byou (must|need to|have to)\b|\bplease\b"
        r"|(^|[.;] )(fasten|buckle|stay|remain|keep|avoid|relax|do not|don[’']t)\b"
    ),
    "jargon": r"\b(EDR|SIGMET|PIREP|CAPE|FL\d{3})s?\b|(?i:\b(convective|wind shear|eddy)\b)",
    "exclamation mark": r"!",
    "distance or temperature": r"\d ?((km|mi|miles?|kilometers?|ft|feet)\b|°)",
    "zero duration": r"\b0 min",
    "British spelling": r"(?i)\b(colour|kilometre|traveller|cancelled|centre|grey)s?\b",
    "unfilled value": r"\b(None|nan|null)\b|[{}]",
    "bad spacing": r"  | [,.;]|\.\.|^ | $",
}


def find_wording_violations(text):
    """Return one entry, such as "alarm word: severe", for each violation in `text`."""
    return [
        f"{violation}: {match.group()}"
        for violation, pattern in PATTERN_BY_VIOLATION.items()
        for match in re.finditer(pattern, text)
    ]
