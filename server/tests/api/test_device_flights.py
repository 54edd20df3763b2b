import logging
from copy import deepcopy
from functools import reduce
from operator import getitem

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from lullwing.api.schemas.flight_requests import MAX_GUEST_REFRESH_BODY_BYTES
from lullwing.models.base import db
from lullwing.models.leg import Leg
from tests.support.accounts import count_rows, get_error
from tests.support.flights import (
    copy_detail,
    create_guest_detail,
    get_detail,
    get_field_error,
    list_summaries,
    post_guest_refresh,
    post_merge,
    run_flight_tasks,
)

INVALID_VALUES = [
    (("flight", "schedDep"), "2027-07-15T19:40:00"),
    (("flight", "estDep"), "9999-12-31T23:59:59Z"),
    (("flight", "date"), "0001-01-01"),
    (("flight", "schedArr"), "2027-07-15T19:00:00Z"),
    (("flight", "gateDep"), "B\0"),
    (("flight", "airlineName"), "A" * 5000),
    (("flight", "number"), None),
    (("flight", "origin", "timeZone"), "Mars/Olympus"),
    (("flight", "origin", "lat"), 91),
    (("flight", "origin", "icao"), "K" * 3000),
    (("flight", "origin", "elevationFt"), 90_000),
    (("aircraft", "firstFlightYear"), 10**30),
    (("forecast", "airborneMinutes"), 0),
    (("forecast", "segments"), []),
    (("forecast", "segments", 1, "startMin"), -5),
    (("forecast", "segments", 0, "cause"), None),
    (("forecast", "origin", "lon"), 0),
    (("forecast", "profile", "terrainFt"), [0]),
    (("forecast", "profile", "atMin", 3), -1),
    (("forecast", "storms", 0, "lon"), 400),
]
EDGE_TIMES = ["2000-01-01T00:00:00+23:59", "2027-07-15T23:00:00Z", "2199-12-31T23:59:59-23:59"]


@pytest.fixture
def detail(guest_client, clock):
    """The copy of a flight that is in the air, with a newer model run available."""
    detail = create_guest_detail(guest_client)
    clock.advance_time(hours=7)
    return detail


def replace_value(detail, path, value):
    changed = deepcopy(detail)
    reduce(getitem, path[:-1], changed)[path[-1]] = value
    return changed


def list_edge_cases(value, path=()):
    """Yield the path of each value in `value` with the edge values of its type."""
    if isinstance(value, dict):
        for key, item in value.items():
            yield (*path, key), None
            yield from list_edge_cases(item, (*path, key))
    elif isinstance(value, list) and value:
        yield from [(path, []), (path, value[::-1]), (path, value * 2)]
        for index in range(min(2, len(value))):
            yield from list_edge_cases(value[index], (*path, index))
    elif isinstance(value, bool):
        yield path, not value
    elif isinstance(value, int | float):
        yield from ((path, number) for number in (0, -90, 90, -(10**6), 10**6))
    else:
        yield from ((path, text) for text in ("", "rough", "smooth", "landed", *EDGE_TIMES))


def test_invalid_details_are_rejected(guest_client, detail):
    errors = [
        (
            path,
            get_field_error(post_guest_refresh(guest_client, replace_value(detail, path, value))),
        )
        for path, value in INVALID_VALUES
    ]

    assert errors == [(path, (422, "invalidRequest", "detail")) for path, _ in INVALID_VALUES]


def test_merge_with_an_invalid_detail_names_it_and_saves_nothing(app, user_client, detail):
    response = post_merge(user_client, [detail, copy_detail(detail, gateDep="\0")])

    assert get_field_error(response) == (422, "invalidRequest", "details.1")
    assert count_rows(app, Leg) == 0


def test_oversized_detail_is_rejected(guest_client, detail):
    oversized = copy_detail(detail, gateDep="B" * MAX_GUEST_REFRESH_BODY_BYTES)

    assert get_error(post_guest_refresh(guest_client, oversized)) == (413, "payloadTooLarge")


@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(data=st.data())
def test_edge_value_fails_no_request_and_no_task(app, user_client, detail, caplog, data):
    changed = replace_value(detail, *data.draw(st.sampled_from(list(list_edge_cases(detail)))))
    with app.app_context():
        db.session.execute(delete(Leg))
        db.session.commit()

    responses = [post_guest_refresh(user_client, changed), post_merge(user_client, [changed])]
    run_flight_tasks()
    for summary in list_summaries(user_client):
        get_detail(user_client, f"/flights/{summary['id']}")

    assert {response.status_code for response in responses} <= {200, 422}
    assert [record for record in caplog.records if record.levelno >= logging.ERROR] == []
