"""Airport lookup by code, and search by code, city or name."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache

from lullwing.domain.airport import Airport
from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.reference.data_files import read_rows

MAX_QUOTED_CODE_LENGTH = 20

# Letters that Unicode does not decompose, and apostrophes, which do not separate words.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"æ": "ae", "ð": "d", "đ": "d", "\N{LATIN SMALL LETTER DOTLESS I}": "i", "ł": "l", "ø": "o"}
    | dict.fromkeys("'’\N{LEFT SINGLE QUOTATION MARK}\N{MODIFIER LETTER TURNED COMMA}", "")
)
COMBINING_ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
WORD_PATTERN = re.compile(r"[^\W_]+")
WORDS_BY_ABBREVIATION = {"st": "saint", "ft": "fort", "mt": "mount", "intl": "international"}

# Names that travelers type and that are in neither the city nor the airport name.
CODES_BY_ALIAS = {
    "new york city nyc": ("JFK", "LGA", "EWR"),
    "washington dc washington d c": ("IAD", "DCA", "BWI"),
    "la guardia laguardia": ("LGA",),
    "o hare": ("ORD",),
    "bali": ("DPS",),
    "bangalore": ("BLR",),
    "fiji": ("NAN",),
    "kiev": ("KBP",),
    "maldives": ("MLE",),
    "maui": ("OGG",),
    "new delhi": ("DEL",),
    "saigon": ("SGN",),
    "tahiti": ("PPT",),
}

# A match's penalty is added to the airport's size rank, and the lowest sum comes first.
CITY_PREFIX_PENALTY = 1.5
WHOLE_WORDS_PENALTY = 1.75
WORD_PREFIXES_PENALTY = 4.0


@dataclass(frozen=True)
class SearchEntry:
    airport: Airport
    size_rank: int
    """From 0 for a major hub to 4 for an airport without scheduled flights."""
    city: str
    words: str
    """Every searchable word, normalized, with a space on both sides."""


def get_airport(code: str, field: str = "airport") -> Airport:
    """Return the airport with the IATA or ICAO `code`. `field` names the input in the error."""
    airport = _load_airports_by_code().get("".join(code.split()).upper())
    if airport is None:
        raise LullwingError(
            ErrorCode.UNKNOWN_AIRPORT,
            f"{field} must be a known IATA or ICAO airport code, "
            f"got {code[:MAX_QUOTED_CODE_LENGTH]!r}",
            field,
        )
    return airport


def find_airports(text: str, max_count: int) -> list[Airport]:
    """Return the airports that have a word starting with each word of `text`, best match first."""
    query = _normalize_text(text)
    if not query:
        return []
    entries = _load_search_entries()
    for word in set(query.split()):
        prefix, expanded_prefix = f" {word}", f" {_expand_abbreviations(word)}"
        entries = [
            entry for entry in entries if prefix in entry.words or expanded_prefix in entry.words
        ]
    expanded_query = _expand_abbreviations(query)
    entries.sort(key=lambda entry: _rank_match(entry, expanded_query))
    return [entry.airport for entry in entries[:max_count]]


def _rank_match(entry: SearchEntry, query: str) -> float:
    if query.upper() in (entry.airport.iata, entry.airport.icao):
        return -1
    if entry.city == query:
        return entry.size_rank
    if entry.city.startswith(query):
        return entry.size_rank + CITY_PREFIX_PENALTY
    if f" {query} " in entry.words:
        return entry.size_rank + WHOLE_WORDS_PENALTY
    return entry.size_rank + WORD_PREFIXES_PENALTY


def _normalize_text(text: str) -> str:
    """Return the lower-case words of `text`, without accents or punctuation."""
    letters = COMBINING_ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())
    return " ".join(WORD_PATTERN.findall(letters.translate(CHARACTER_REPLACEMENTS)))


def _expand_abbreviations(text: str) -> str:
    return " ".join(WORDS_BY_ABBREVIATION.get(word, word) for word in text.split())


@cache
def _load_ranked_airports() -> list[tuple[Airport, int]]:
    """Return each airport with its size rank, the most important first."""
    rows = read_rows("airports.csv")
    return [
        (Airport(icao, iata, name, city, country, float(lat), float(lon), int(ft), zone), int(rank))
        for icao, iata, name, city, country, lat, lon, ft, zone, rank in rows
    ]


@cache
def _load_airports_by_code() -> dict[str, Airport]:
    return {
        code: airport
        for airport, _ in _load_ranked_airports()
        for code in (airport.iata, airport.icao)
    }


@cache
def _load_search_entries() -> list[SearchEntry]:
    entries = []
    for airport, size_rank in _load_ranked_airports():
        aliases = [alias for alias, codes in CODES_BY_ALIAS.items() if airport.iata in codes]
        text = " ".join([airport.iata, airport.icao, airport.name, *aliases])
        city = _expand_abbreviations(_normalize_text(airport.city))
        words = f" {city} {_expand_abbreviations(_normalize_text(text))} "
        entries.append(SearchEntry(airport, size_rank, city, words))
    return entries
