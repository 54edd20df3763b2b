import re
from datetime import timedelta

import pytest

from tests.support.flights import (
    ARRIVAL_AT,
    DEPARTURE_AT,
    add_flight,
    build_manual_input,
    override_status,
    record_statements,
)
from tests.support.notifications import poll_status
from tests.support.sharing import get_page_text, share_flight


@pytest.fixture
def flight_url(user_client):
    return add_flight(user_client)


@pytest.fixture
def page_path(user_client, flight_url):
    return share_flight(user_client, flight_url)


def read_aircraft_x(client, page_path):
    html = client.get(page_path).text
    return float(re.search(r'id="aircraft" transform="translate\((\S+)', html)[1])


def test_page_shows_status_local_times_and_locations(guest_client, services, clock, page_path):
    clock.now = ARRIVAL_AT + timedelta(minutes=30)
    poll_status(services, delay_minutes=15)

    text = get_page_text(guest_client, page_path)

    assert "Landed in New York" in text
    assert "Arrived New York Thu, Jul 15 9:20 PM Scheduled for 9:05 PM · 15 min later" in text
    assert "Terminal 7 Gate 12 Belt 4" in text
    assert "Departed San Francisco Thu, Jul 15 12:55 PM" in text


def test_page_has_no_turbulence_and_no_identity(user_client, guest_client, flight_url, page_path):
    html = guest_client.get(page_path).text.lower()

    identifiers = ["example.com", str(user_client.user_id), flight_url.removeprefix("/flights/")]
    words = ["turbulence", "bump", "smooth", "moderate", "storm"]
    assert [text for text in identifiers + words if text in html] == []


def test_markup_in_a_gate_or_an_airline_name_shows_as_text(user_client, guest_client, services):
    override_status(services, gate_dep="<i>B9</i>", airline_name="<em>Air & Sea</em>")
    page_path = share_flight(user_client, add_flight(user_client))

    text = get_page_text(guest_client, page_path)

    assert "<i>B9</i>" in text
    assert "<em>Air & Sea</em>" in text


def test_available_and_unavailable_pages_are_private(guest_client, page_path):
    for path in (page_path, "/live/0"):
        headers = guest_client.get(path).headers

        assert headers["Cache-Control"] == "no-store"
        assert headers["Referrer-Policy"] == "no-referrer"
        assert "noindex" in headers["X-Robots-Tag"]
        directives = [item.split() for item in headers["Content-Security-Policy"].split(";")]
        assert {source for _, source in directives} == {"'none'", "'self'"}


def test_every_referenced_file_is_served_by_this_host(guest_client, page_path):
    urls = re.findall(r'(?:href|src)="([^#"]+)"', guest_client.get(page_path).text)

    assert {url.rpartition("/")[0] for url in urls} == {"/static/live"}
    assert {guest_client.get(url, buffered=True).status_code for url in urls} == {200}


def test_manual_flight_has_a_labelled_estimate_that_moves(user_client, guest_client, clock):
    page_path = share_flight(user_client, add_flight(user_client, build_manual_input()))
    clock.now = DEPARTURE_AT + timedelta(hours=1)
    earlier_x = read_aircraft_x(guest_client, page_path)

    clock.advance_time(minutes=1)

    assert read_aircraft_x(guest_client, page_path) > earlier_x
    text = get_page_text(guest_client, page_path)
    assert "No live status" in text
    assert "Estimated position over Nevada" in text


@pytest.mark.parametrize(("offset_minutes", "verb"), [(-1, "Departs"), (0, "Was due to leave")])
def test_unreported_departure_is_worded_by_its_time(
    user_client, guest_client, clock, offset_minutes, verb
):
    page_path = share_flight(user_client, add_flight(user_client, build_manual_input()))
    clock.now = DEPARTURE_AT + timedelta(minutes=offset_minutes)

    assert f"{verb} San Francisco" in get_page_text(guest_client, page_path)


def test_cancelled_flight_shows_no_gate(guest_client, services, page_path):
    poll_status(services, status="cancelled")

    text = get_page_text(guest_client, page_path)

    assert "This flight is canceled" in text
    assert "Gate" not in text


def test_diverted_flight_shows_the_actual_airport(guest_client, services, clock, page_path):
    clock.now = DEPARTURE_AT + timedelta(hours=3)
    poll_status(services, diverted_to="PHL")

    text = get_page_text(guest_client, page_path)

    assert "The flight will land at PHL instead of JFK." in text
    assert "Arrives Philadelphia" in text


@pytest.mark.parametrize(("map_key", "has_land"), [("KSFO-KJFK", False), ("KSFO-KPHL", True)])
def test_reload_omits_only_the_land_that_the_client_has(guest_client, page_path, map_key, has_land):
    html = guest_client.get(page_path, query_string={"map": map_key}).text

    assert bool(re.search(r'id="land"[^>]* d="M', html)) == has_land


def test_page_needs_one_query(app, guest_client, page_path):
    with record_statements(app) as statements:
        guest_client.get(page_path)

    assert len(statements) == 1
