import re
from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.flights import (
    add_flight,
    build_listed_input,
    build_manual_input,
    copy_detail,
    create_guest_detail,
    get_detail,
    list_summaries,
    override_status,
    post_merge,
    purchase_pro,
    record_statements,
    run_flight_tasks,
    spy_on_sources,
)


@pytest.fixture
def services(services):
    return spy_on_sources(services)


def test_free_user_gets_no_pro_data(user_client):
    assert get_detail(user_client, add_flight(user_client))["pro"] is None


def test_pro_user_gets_the_inbound_leg_and_the_arrival_report(user_client):
    purchase_pro(user_client)

    pro = get_detail(user_client, add_flight(user_client))["pro"]

    assert pro["inboundLeg"]["origin"]["iata"] == "SEA"
    assert (len(pro["hourlyWeather"]), len(pro["recentArrivals"])) == (5, 10)
    assert pro["airportConditionNotes"]


def test_timeline_is_complete_after_a_purchase(user_client, services, clock):
    url = add_flight(user_client)
    for gate in ("B9", "C1"):
        override_status(services, gate_dep=gate)
        clock.advance_time(minutes=2)
        run_flight_tasks()

    purchase_pro(user_client)

    events = get_detail(user_client, url)["pro"]["events"]
    changes = [(event["oldValue"], event["newValue"]) for event in events]
    assert changes == [("B9", "C1"), ("B4", "B9")]


def test_logbook_holds_flown_flights_only(user_client, clock):
    for number in range(1, 8):
        add_flight(user_client, build_manual_input(number=f"UA{number}"))
    add_flight(user_client, build_listed_input(date="2027-07-20"))
    add_flight(user_client, build_listed_input(date="2027-07-21"))
    add_flight(user_client, build_listed_input("AA1180", "DFW", "ORD"))
    clock.advance_time(days=3)

    times = [summary["logbookFrom"] for summary in list_summaries(user_client)]

    assert len(times) == 10
    assert sum(datetime.fromisoformat(time) <= clock.now for time in times if time) == 7


def test_reads_call_no_source(user_client, services, clock):
    url = add_flight(user_client)
    purchase_pro(user_client)
    clock.advance_time(hours=7)
    services.flight_source.call_names.clear()
    services.weather_source.call_names.clear()

    list_summaries(user_client)
    get_detail(user_client, url)

    assert services.flight_source.call_names + services.weather_source.call_names == []


def test_query_count_does_not_grow_with_the_number_of_flights(app, user_client):
    url = add_flight(user_client)
    purchase_pro(user_client)
    detail = create_guest_detail(user_client, build_manual_input(number="UA1"))

    def count_statements():
        with record_statements(app) as statements:
            flight_count = len(list_summaries(user_client))
            get_detail(user_client, url)
        return flight_count, len(statements)

    _, expected_count = count_statements()
    copies = [copy_detail(detail, id=uuid4(), number=str(number)) for number in range(1, 21)]
    post_merge(user_client, copies)

    assert count_statements() == (21, expected_count)


def test_list_does_not_load_forecasts(app, user_client):
    add_flight(user_client)

    with record_statements(app) as statements:
        list_summaries(user_client)

    columns = re.findall(r"legs\.(\w+)", " ".join(statements))
    assert "forecast_overview" in columns
    assert "forecast" not in columns
