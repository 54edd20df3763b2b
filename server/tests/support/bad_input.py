"""Hypothesis strategies that corrupt a valid request, guided by its OpenAPI schema."""

import json
import math
from copy import deepcopy
from functools import reduce
from operator import getitem
from pathlib import Path
from urllib.parse import quote

from hypothesis import strategies as st

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

EXTREME_DATES = ["0001-01-01", "1969-12-31", "2000-01-01", "2027-02-30", "2199-12-31", "9999-12-31"]
EXTREME_TIMES = ["00:00:00Z", "00:00:00+23:59", "23:59:59.999999-23:59", "23:59:59", "24:00"]
EXTREME_INTEGERS = [0, -1, 1, 90, -180, 10**6, -(10**6), 2**31, 2**63, 10**400]
VALUES_BY_TYPE = {
    "string": [
        "",
        " ",
        "\0",
        "SFO\0",
        "\ud800",
        "a\r\nb",
        "İß😀",
        "²",
        "٣" * 6,
        "%s{0}",
        "9" * 5000,
    ],
    "date": EXTREME_DATES,
    "time": EXTREME_TIMES,
    "date-time": [f"{date}T{time}" for date in EXTREME_DATES for time in EXTREME_TIMES],
    "uuid": ["00000000-0000-0000-0000-000000000000"],
    "integer": EXTREME_INTEGERS,
    "number": [*EXTREME_INTEGERS, 0.5, 5e-324, 1e308, math.inf, -math.inf, math.nan],
    "boolean": [False, True],
    "null": [None],
    "array": [[], [None], [[]], reduce(lambda inner, _: [inner], range(300), [])],
    "object": [{}, {"\0": None}],
}
INVALID_FRAGMENTS = [b"\xff", b"\xed\xa0\x80", b"\0", b'"', b"1e999", b"[" * 5000]

values_of_any_type = st.one_of(st.sampled_from(values) for values in VALUES_BY_TYPE.values())


def list_alternatives(schema):
    """Return the plain schemas that `schema` allows, with references and unions resolved."""
    if "$ref" in schema:
        return list_alternatives(reduce(getitem, schema["$ref"].split("/")[1:], OPENAPI_DOCUMENT))
    if members := schema.get("anyOf") or schema.get("oneOf"):
        return [alternative for member in members for alternative in list_alternatives(member)]
    return [schema]


def list_locations(value, schema, path=()):
    """Yield the path and schema of each part of `value`, including absent optional properties."""
    for alternative in list_alternatives(schema):
        children = {}
        if isinstance(value, dict):
            properties = alternative.get("properties", {})
            children = {name: (value.get(name), child) for name, child in properties.items()}
        elif isinstance(value, list) and value and "items" in alternative:
            children = {-1: (value[-1], alternative["items"])}
        for key, (child_value, child_schema) in children.items():
            yield (*path, key), child_schema
            yield from list_locations(child_value, child_schema, (*path, key))


def list_extreme_values(schema):
    """Return values of the declared types, which get past type validation."""
    return [
        value
        for alternative in list_alternatives(schema)
        for value in alternative.get("enum")
        or VALUES_BY_TYPE[alternative.get("format", alternative["type"])]
    ]


@st.composite
def mutate_value(draw, valid_value, schema):
    """Replace or delete up to three parts of `valid_value`."""
    value = deepcopy(valid_value)
    schema_by_path = dict(list_locations(value, schema))
    paths = draw(
        st.lists(st.sampled_from(list(schema_by_path)), min_size=1, max_size=3, unique=True)
    )
    for path in sorted(paths, key=len, reverse=True):
        parent = reduce(getitem, path[:-1], value)
        parent[path[-1]] = draw(st.sampled_from(list_extreme_values(schema_by_path[path])))
        match draw(st.sampled_from(["extreme"] * 4 + ["wrong type", "absent"])):
            case "wrong type":
                parent[path[-1]] = draw(values_of_any_type)
            case "absent":
                del parent[path[-1]]
    return value


@st.composite
def mutate_body(draw, valid_body, schema):
    data = json.dumps(draw(mutate_value(valid_body, schema))).encode()
    if draw(st.sampled_from(["JSON"] * 7 + ["not JSON"])) == "JSON":
        return data
    index = draw(st.integers(0, len(data)))
    return data[:index] + draw(st.sampled_from(INVALID_FRAGMENTS)) + data[index:]


def quote_value(value):
    """A lone surrogate becomes invalid UTF-8."""
    return quote(str(value), safe="", errors="surrogatepass")


@st.composite
def mutate_query(draw, valid_query, schema):
    query = draw(mutate_value(valid_query, schema))
    return "&".join(f"{name}={quote_value(value)}" for name, value in query.items())
