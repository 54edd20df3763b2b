from lullwing.domain.flight_progress import resolve_progress
from lullwing.domain.leg_records import FlightStatus
from lullwing.domain.leg_state import LegState, build_expected_plan
from tests.support.leg_states import BLOCK_MINUTES, DEPARTURE_AT, SCHEDULE, compute_time


def get_progress(minutes, has_live_status=True, marked_at=None, **values):
    state = LegState(DEPARTURE_AT, **values)
    plan = build_expected_plan(SCHEDULE, state)
    return resolve_progress(plan, state, has_live_status, marked_at, compute_time(minutes))


def test_boarding_starts_40_min_before_the_expected_departure():
    assert get_progress(-16, est_dep=compute_time(25)).status == "scheduled"
    assert get_progress(-15, est_dep=compute_time(25)).status == "boarding"


def test_manual_flight_never_shows_boarding():
    assert get_progress(-10, has_live_status=False).status == "scheduled"


def test_unconfirmed_arrival_moves_to_the_logbook_after_24_h():
    progress = get_progress(5000, status=FlightStatus.AIRBORNE)

    assert (progress.status, progress.act_arr) == ("airborne", None)
    assert progress.listed_until == progress.logbook_from == compute_time(BLOCK_MINUTES + 24 * 60)


def test_landed_flight_is_in_the_logbook_and_stays_listed_for_2_h():
    progress = get_progress(330, status=FlightStatus.LANDED, act_arr=compute_time(330))

    assert progress.logbook_from <= compute_time(330)
    assert progress.listed_until == compute_time(450)


def test_cancelled_flight_never_enters_the_logbook():
    assert get_progress(5000, status=FlightStatus.CANCELLED).logbook_from is None


def test_early_mark_is_the_arrival_time():
    assert get_progress(310, marked_at=compute_time(310)).act_arr == compute_time(310)


def test_late_mark_does_not_lengthen_the_flight():
    assert get_progress(900, marked_at=compute_time(900)).act_arr == SCHEDULE.arrival_at


def test_reported_landing_replaces_the_mark():
    progress = get_progress(
        340, marked_at=compute_time(310), status=FlightStatus.LANDED, act_arr=compute_time(330)
    )

    assert (progress.act_arr, progress.marked_landed_at) == (compute_time(330), None)
