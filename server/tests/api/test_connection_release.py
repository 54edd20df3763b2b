"""No pooled database connection is held during a call to a source or the store."""

from dataclasses import replace
from unittest.mock import DEFAULT, Mock

import pytest

from tests.support.flights import (
    add_flight,
    build_manual_input,
    build_schedule,
    create_guest_detail,
    get_engine,
    post_merge,
    purchase_pro,
    run_flight_tasks,
    spy_on_sources,
)


@pytest.fixture
def services(services):
    verifier = Mock(wraps=services.purchase_verifier)
    return replace(spy_on_sources(services), purchase_verifier=verifier)


@pytest.fixture
def connection_counts(app, services):
    """The distinct counts of checked-out connections during the calls."""
    pool, counts = get_engine(app).pool, set()

    def record_count(*_):
        counts.add(pool.checkedout())
        return DEFAULT

    services.flight_source.before_call = record_count
    services.weather_source.before_call = record_count
    services.purchase_verifier.verify_receipt.side_effect = record_count
    return counts


def test_purchase_releases_its_connection(user_client, connection_counts):
    purchase_pro(user_client)

    assert connection_counts == {0}


def test_flight_creation_releases_its_connection(user_client, connection_counts):
    add_flight(user_client)

    assert connection_counts == {0}


def test_merge_releases_its_connection(user_client, connection_counts):
    detail = create_guest_detail(user_client)
    connection_counts.clear()

    post_merge(user_client, [detail])

    assert connection_counts == {0}


def test_schedule_edit_releases_its_connection(user_client, connection_counts):
    url = add_flight(user_client, build_manual_input())
    connection_counts.clear()

    user_client.patch(url, json={"schedule": build_schedule(cruiseFl=300)})

    assert connection_counts == {0}


def test_poll_and_rebuild_tasks_release_their_connections(user_client, clock, connection_counts):
    add_flight(user_client)
    clock.advance_time(hours=1)
    connection_counts.clear()

    run_flight_tasks()

    assert connection_counts == {0}
