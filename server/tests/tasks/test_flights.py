import pytest

from lullwing.models.flight import Flight
from lullwing.models.leg import Leg
from lullwing.services.flights import DELETED_FLIGHT_RETENTION_DAYS
from lullwing.tasks.flights import prune_flights
from tests.support.accounts import count_rows
from tests.support.flights import add_flight, build_manual_input


@pytest.mark.parametrize(("offset_seconds", "row_count"), [(-1, 2), (0, 0)])
def test_deleted_flights_and_their_legs_are_pruned_after_the_retention_period(
    app, user_client, clock, offset_seconds, row_count
):
    user_client.delete(add_flight(user_client))
    user_client.delete(add_flight(user_client, build_manual_input()))
    clock.advance_time(days=DELETED_FLIGHT_RETENTION_DAYS, seconds=offset_seconds)

    prune_flights.delay()

    assert (count_rows(app, Flight), count_rows(app, Leg)) == (row_count, row_count)


def test_leg_that_another_user_tracks_is_kept(app, user_client, create_user_client, clock):
    add_flight(create_user_client("grace@example.com"))
    user_client.delete(add_flight(user_client))
    clock.advance_time(days=DELETED_FLIGHT_RETENTION_DAYS)

    prune_flights.delay()

    assert (count_rows(app, Flight), count_rows(app, Leg)) == (1, 1)
