import pytest
from sqlalchemy import select

from lullwing.models.base import db
from lullwing.models.leg import Leg
from lullwing.models.status_event import StatusEvent
from lullwing.services.status_polls import POLL_CLAIM_SECONDS, claim_due_polls
from lullwing.tasks.status import enqueue_due_polls, poll_legs
from tests.support.accounts import count_rows, map_concurrently
from tests.support.flights import (
    ARRIVAL_AT,
    DEPARTURE_AT,
    add_flight,
    build_listed_input,
    build_manual_input,
    get_detail,
    get_engine,
    get_summary,
    override_status,
    purchase_pro,
    spy_on_sources,
)
from tests.support.polling import wait_until


@pytest.fixture
def services(services):
    return spy_on_sources(services)


@pytest.fixture
def url(user_client):
    return add_flight(user_client)


@pytest.fixture
def poll_after(clock):
    def advance_and_poll(**duration):
        clock.advance_time(**duration)
        enqueue_due_polls.delay()

    return advance_and_poll


def list_event_kinds(app):
    with app.app_context():
        return db.session.scalars(select(StatusEvent.kind).order_by(StatusEvent.id)).all()


def claim_polls(app, now):
    with app.app_context():
        leg_ids = claim_due_polls(now)
        db.session.commit()
    return leg_ids


def test_whole_flight_writes_one_event_per_change(app, user_client, url, poll_after):
    for minutes in (2, 200, 40, 15, 60, 245, 5):
        poll_after(minutes=minutes)

    summary = get_summary(user_client, url)
    assert list_event_kinds(app) == ["board", "depart", "takeoff", "land", "belt"]
    assert (summary["status"], summary["baggageBelt"]) == ("landed", "4")


@pytest.mark.parametrize(
    ("minutes_after_departure", "expected"),
    [
        (10, ("depart", "2027-07-15T19:40:00Z")),
        (90, ("takeoff", "2027-07-15T19:55:00Z")),
        (360, ("land", "2027-07-16T01:00:00Z")),
    ],
)
def test_event_found_after_a_polling_gap_has_its_reported_time(
    user_client, clock, poll_after, minutes_after_departure, expected
):
    purchase_pro(user_client)
    url = add_flight(user_client)
    clock.now = DEPARTURE_AT

    poll_after(minutes=minutes_after_departure)

    oldest_event = get_detail(user_client, url)["pro"]["events"][-1]
    assert (oldest_event["kind"], oldest_event["at"]) == expected


def test_timeline_is_ordered_by_event_time(user_client, services, url, poll_after):
    purchase_pro(user_client)
    poll_after(hours=5)
    override_status(services, diverted_to="PHL")

    poll_after(hours=5)

    events = get_detail(user_client, url)["pro"]["events"]
    assert [event["kind"] for event in events] == ["belt", "land", "divert", "takeoff"]


def test_leg_is_polled_once_for_all_passengers(create_user_client, services, url, poll_after):
    add_flight(create_user_client("grace@example.com"))
    services.flight_source.call_names.clear()

    for _ in range(3):
        poll_after(minutes=1)

    assert services.flight_source.call_names == ["get_status", "get_inbound_leg"]


def test_untracked_leg_is_not_polled(user_client, services, url, poll_after):
    user_client.delete(url)
    services.flight_source.call_names.clear()

    poll_after(minutes=2)

    assert services.flight_source.call_names == []


def test_manual_leg_is_not_polled(user_client, services, poll_after):
    add_flight(user_client, build_manual_input(number="UA523"))
    services.flight_source.call_names.clear()

    poll_after(minutes=2)

    assert services.flight_source.call_names == []


def test_change_while_untracked_is_not_announced(app, user_client, services, url, poll_after):
    user_client.delete(url)
    override_status(services, gate_dep="B9")

    assert get_summary(user_client, add_flight(user_client))["gateDep"] == "B9"
    poll_after(minutes=2)
    assert list_event_kinds(app) == []


def test_failing_source_keeps_the_last_status_and_its_time(user_client, services, url, poll_after):
    expected_summary = get_summary(user_client, url)
    services.flight_source.set_mode("failing")

    poll_after(minutes=2)

    assert get_summary(user_client, url) == expected_summary


def test_polls_resume_after_a_failure(app, services, url, poll_after):
    services.flight_source.set_mode("failing")
    poll_after(minutes=2)
    services.flight_source.set_mode("normal")
    override_status(services, gate_dep="B9")

    poll_after(minutes=2)

    assert list_event_kinds(app) == ["gate"]


def test_slow_leg_does_not_delay_another(app, user_client, services, url, poll_after):
    add_flight(user_client, build_listed_input(origin="SEA", destination="SFO"))
    override_status(services, gate_dep="B9")

    def wait_for_other_leg(name, leg_key, *args):
        if (name, leg_key.route.origin_icao) == ("get_status", "KSFO"):
            wait_until(lambda: count_rows(app, StatusEvent) == 1)

    services.flight_source.before_call = wait_for_other_leg
    poll_after(minutes=2)

    assert list_event_kinds(app) == ["gate", "gate"]


def test_unexpected_error_on_one_leg_does_not_stop_another(
    app, user_client, services, url, poll_after
):
    add_flight(user_client, build_listed_input(origin="SEA", destination="SFO"))
    override_status(services, gate_dep="B9")

    def raise_for_one_leg(name, leg_key, *args):
        if leg_key.route.origin_icao == "KSFO":
            raise KeyError("gate")

    services.flight_source.before_call = raise_for_one_leg
    poll_after(minutes=2)

    assert list_event_kinds(app) == ["gate"]


def test_concurrent_polls_of_one_leg_write_one_event(app, services, url):
    override_status(services, gate_dep="B9")
    leg_ids = claim_polls(app, ARRIVAL_AT)

    map_concurrently(lambda _: poll_legs.delay(leg_ids), range(2))

    assert list_event_kinds(app) == ["gate"]


def test_claimed_leg_is_due_again_only_when_the_claim_expires(app, clock, url):
    claim_counts = []
    for seconds in (120, POLL_CLAIM_SECONDS - 1, 1):
        clock.advance_time(seconds=seconds)
        claim_counts.append(len(claim_polls(app, clock.now)))

    assert claim_counts == [1, 0, 1]


def test_claim_skips_a_locked_leg(app, url):
    with get_engine(app).begin() as connection:
        connection.execute(select(Leg.id).with_for_update())

        assert claim_polls(app, ARRIVAL_AT) == []


def test_landing_that_is_never_reported_is_never_inferred(user_client, poll_after):
    url = add_flight(user_client, build_listed_input("AS61", "SEA", "JNU"))

    poll_after(hours=12)

    summary = get_summary(user_client, url)
    assert (summary["status"], summary["actArr"]) == ("airborne", None)
