import pytest

from lullwing.models.sign_in_code import SignInCode
from tests.support.accounts import (
    EMAIL,
    count_rows,
    dump_tables,
    get_error,
    post_receipt,
    receive_code,
    sign_in,
)

TOGGLES = {"preflight": False, "reminder": True, "landed": False, "alert": True}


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
    identifiers = [EMAIL, str(user_client.user_id)]

    def find_tables_with_user_data():
        tables = dump_tables(app).items()
        return {name for name, rows in tables if any(text in rows for text in identifiers)}

    assert find_tables_with_user_data() >= {"users", "auth_sessions", "entitlements"}
    user_client.delete("/account")
    assert find_tables_with_user_data() == set()


def test_deletion_removes_an_unused_code(app, user_client):
    receive_code(user_client)

    user_client.delete("/account")

    assert count_rows(app, SignInCode) == 0


def test_deletion_leaves_other_accounts_unchanged(user_client, create_user_client):
    expected = post_receipt(user_client, "dev:lifetime:1").json

    create_user_client("grace@example.com").delete("/account")

    assert user_client.get("/account").json == expected


def test_sign_in_immediately_after_deletion_creates_a_new_account(app):
    client = sign_in(app)
    deleted_account = post_receipt(client, "dev:lifetime:1").json
    client.delete("/account")

    account = sign_in(app).get("/account").json

    assert account["id"] != deleted_account["id"]
    assert account["proStatus"] == "none"
