import pytest

from dev.fakes.purchase_verifier import StoreMode
from lullwing.domain.account_records import EntitlementState
from lullwing.models.entitlement import Entitlement
from lullwing.services.entitlements import RENEWAL_LEEWAY_HOURS
from tests.support.accounts import count_rows, get_error, map_concurrently, post_receipt, sign_in

MONTHLY_RECEIPT = "dev:monthly:1"
LIFETIME_RECEIPT = "dev:lifetime:1"


def get_pro_fields(response):
    return tuple(response.json[name] for name in ("isPro", "proStatus", "proExpiresAt"))


def test_lifetime_purchase_has_no_expiry(user_client):
    assert get_pro_fields(post_receipt(user_client, LIFETIME_RECEIPT)) == (True, "lifetime", None)


def test_subscription_is_active_until_its_period_ends(user_client):
    response = post_receipt(user_client, MONTHLY_RECEIPT)

    assert get_pro_fields(response) == (True, "active", "2027-08-14T15:41:00Z")


def test_subscription_expires_without_a_renewal(user_client, clock):
    post_receipt(user_client, MONTHLY_RECEIPT)
    clock.advance_time(days=30, hours=RENEWAL_LEEWAY_HOURS)

    assert get_pro_fields(user_client.get("/account")) == (False, "expired", "2027-08-14T15:41:00Z")


def test_later_subscription_does_not_override_lifetime(user_client):
    post_receipt(user_client, LIFETIME_RECEIPT)

    assert get_pro_fields(post_receipt(user_client, MONTHLY_RECEIPT)) == (True, "lifetime", None)


@pytest.mark.parametrize("receipt", [MONTHLY_RECEIPT, LIFETIME_RECEIPT])
def test_restore_is_idempotent(app, user_client, clock, receipt):
    expected = post_receipt(user_client, receipt).json
    clock.advance_time(days=3)

    assert post_receipt(user_client, receipt).json == expected
    assert count_rows(app, Entitlement) == 1


def test_restore_records_the_current_store_state(user_client, services):
    post_receipt(user_client, MONTHLY_RECEIPT)
    services.purchase_verifier.set_subscription_state(MONTHLY_RECEIPT, EntitlementState.GRACE)

    account = post_receipt(user_client, MONTHLY_RECEIPT).json

    assert (account["isPro"], account["isProInGrace"]) == (True, True)


def test_replayed_purchase_unlocks_no_second_account(user_client, create_user_client):
    post_receipt(user_client, LIFETIME_RECEIPT)
    other_client = create_user_client("eve@example.com")

    assert get_error(post_receipt(other_client, LIFETIME_RECEIPT)) == (409, "purchaseAlreadyUsed")
    assert not other_client.get("/account").json["isPro"]
    assert user_client.get("/account").json["isPro"]


def test_concurrent_replays_unlock_one_account(create_user_client):
    clients = [create_user_client(f"traveler{index}@example.com") for index in range(4)]

    responses = map_concurrently(lambda client: post_receipt(client, LIFETIME_RECEIPT), clients)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert sum(client.get("/account").json["isPro"] for client in clients) == 1


def test_purchase_of_a_deleted_account_can_be_restored(app, user_client):
    post_receipt(user_client, LIFETIME_RECEIPT)
    user_client.delete("/account")

    assert post_receipt(sign_in(app), LIFETIME_RECEIPT).json["isPro"]


@pytest.mark.parametrize(
    ("receipt", "expected_code"),
    [
        ("lifetime", "purchaseRejected"),
        ("dev:yearly:1", "purchaseRejected"),
        ("dev:lifetime:", "purchaseRejected"),
        ("dev:lifetime:1\n", "purchaseRejected"),
        ("dev:lifetime:\x00", "invalidRequest"),
        ("", "invalidRequest"),
    ],
)
def test_invalid_receipt_grants_nothing(app, user_client, receipt, expected_code):
    assert get_error(post_receipt(user_client, receipt)) == (422, expected_code)
    assert count_rows(app, Entitlement) == 0


def test_store_outage_grants_nothing(app, user_client, services):
    services.purchase_verifier.set_mode(StoreMode.FAILING)

    assert get_error(post_receipt(user_client, LIFETIME_RECEIPT)) == (503, "storeUnavailable")
    assert count_rows(app, Entitlement) == 0
