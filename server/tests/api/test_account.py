import pytest

from lullwing.models.base import Base, db
from lullwing.models.sign_in_code import SignInCode
from tests.support.accounts import (
    EMAIL,
    count_rows,
    get_error,
    post_receipt,
    receive_code,
    sign_in,
)
from tests.support.flights import add_flight, build_listed_input, build_manual_input

TOGGLES = {"preflight": False, "reminder": True, "landed": False, "alert": True}


def add_flights(client):
    """Add a listed and a manual flight, and return their ids."""
    leg_inputs = (build_listed_input(), build_manual_input())
    return [add_flight(client, leg_input).removeprefix("/flights/") for leg_input in leg_inputs]


def find_tables_containing(app, identifiers):
    with app.app_context():
        return {
            table.name
            for table in Base.metadata.sorted_tables
            for row in db.session.execute(table.select())
            if any(identifier in repr(tuple(row)) for identifier in identifiers)
        }


def test_each_setting_changes_without_resetting_the_other(user_client):
    user_client.patch("/account", json={"units": "imperial"})

    account = user_client.patch("/account", json={"notificationToggles": TOGGLES}).json

    assert (account["units"], account["notificationToggles"]) == ("imperial", TOGGLES)
    assert user_client.get("/account").json == account


def test_setting_change_leaves_other_accounts_unchanged(user_client, create_user_client):
    create_user_client("grace@example.com").patch("/account", json={"units": "imperial"})

    assert user_client.get("/account").json["units"] == "metric"


@pytest.mark.parametrize("changes", [{"units": "furlongs"}, {"notificationToggles": {}}])
def test_invalid_setting_is_rejected(user_client, changes):
    assert get_error(user_client.patch("/account", json=changes)) == (422, "invalidRequest")


def test_read_only_fields_cannot_be_changed(user_client):
    expected = user_client.get("/account").json
    changes = {"isPro": True, "proStatus": "lifetime", "email": "eve@example.com"}

    assert user_client.patch("/account", json=changes).json == expected


def test_deletion_revokes_the_token_of_every_device(app, user_client):
    other_device = sign_in(app)

    assert user_client.delete("/account").status_code == 204

    assert user_client.get("/account").status_code == 401
    assert other_device.get("/account").status_code == 401


def test_deletion_leaves_no_row_of_the_user(app, user_client):
    post_receipt(user_client, "dev:lifetime:1")
    identifiers = [EMAIL, str(user_client.user_id), *add_flights(user_client)]
    populated_tables = find_tables_containing(app, identifiers)

    user_client.delete("/account")

    assert populated_tables >= {"users", "auth_sessions", "entitlements", "flights", "legs"}
    assert find_tables_containing(app, identifiers) == set()


def test_every_reference_to_a_user_or_a_flight_cascades():
    delete_actions = {
        foreign_key.ondelete
        for table in Base.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name in {"users", "flights"}
    }

    assert delete_actions == {"CASCADE"}


def test_deletion_removes_an_unused_code(app, user_client):
    receive_code(user_client)

    user_client.delete("/account")

    assert count_rows(app, SignInCode) == 0


def test_deletion_keeps_the_flights_of_another_passenger(user_client, create_user_client):
    other_client = create_user_client("grace@example.com")
    add_flights(user_client)
    add_flights(other_client)
    expected = other_client.get("/flights").json

    user_client.delete("/account")

    assert other_client.get("/flights").json == expected


def test_sign_in_immediately_after_deletion_creates_an_empty_account(app):
    client = sign_in(app)
    add_flights(client)
    post_receipt(client, "dev:lifetime:1")
    client.delete("/account")

    new_client = sign_in(app)

    assert new_client.get("/flights").json["flights"] == []
    assert new_client.get("/account").json["proStatus"] == "none"
