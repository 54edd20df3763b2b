import pytest
from sqlalchemy import update

from dev.fakes.purchase_verifier import BILLING_PERIOD_DAYS, StoreMode
from lullwing.domain.account_records import EntitlementState
from lullwing.domain.credentials import CODE_LIFETIME_MINUTES
from lullwing.models.base import db
from lullwing.models.entitlement import Entitlement
from lullwing.models.sign_in_code import SignInCode
from lullwing.models.user import AuthSession
from lullwing.services.entitlements import BILLING_RETRY_DAYS, RENEWAL_LEAD_HOURS
from lullwing.services.sessions import SESSION_IDLE_TIMEOUT_DAYS
from lullwing.tasks.accounts import prune_credentials, renew_subscriptions
from lullwing.tasks.celery_app import INTERVAL_BY_TASK
from tests.support.accounts import count_rows, post_code, post_receipt, receive_code

RECEIPT = "dev:monthly:1"


@pytest.fixture
def subscriber_client(user_client):
    post_receipt(user_client, RECEIPT)
    return user_client


@pytest.fixture
def store(services):
    return services.purchase_verifier


def renew_and_get_account(client):
    renew_subscriptions.delay()
    return client.get("/account").json


def test_subscription_is_renewed_before_it_expires(subscriber_client, clock):
    clock.advance_time(days=BILLING_PERIOD_DAYS, hours=-RENEWAL_LEAD_HOURS)

    assert renew_and_get_account(subscriber_client)["proExpiresAt"] == "2027-09-13T15:41:00Z"


def test_subscription_lasts_from_its_expiry_to_the_next_check(subscriber_client, clock):
    clock.advance_time(days=BILLING_PERIOD_DAYS)
    clock.now += INTERVAL_BY_TASK[renew_subscriptions.name]

    assert subscriber_client.get("/account").json["proStatus"] == "active"


def test_subscription_far_from_expiry_is_not_verified(subscriber_client, store, clock):
    store.set_subscription_state(RECEIPT, EntitlementState.EXPIRED)
    clock.advance_time(days=BILLING_PERIOD_DAYS, hours=-RENEWAL_LEAD_HOURS - 1)

    assert renew_and_get_account(subscriber_client)["proStatus"] == "active"


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        (EntitlementState.ACTIVE, ("active", False)),
        (EntitlementState.GRACE, ("active", True)),
        (EntitlementState.EXPIRED, ("expired", False)),
    ],
)
def test_subscription_past_expiry_takes_the_store_state(
    subscriber_client, store, clock, state, expected
):
    clock.advance_time(days=BILLING_PERIOD_DAYS + 1)
    store.set_subscription_state(RECEIPT, state)

    account = renew_and_get_account(subscriber_client)

    assert (account["proStatus"], account["isProInGrace"]) == expected


@pytest.mark.parametrize(
    ("elapsed_days", "expected_status"),
    [(BILLING_RETRY_DAYS, "active"), (BILLING_RETRY_DAYS + 1, "expired")],
)
def test_expired_subscription_is_verified_during_the_billing_retry_period(
    subscriber_client, store, clock, elapsed_days, expected_status
):
    store.set_subscription_state(RECEIPT, EntitlementState.EXPIRED)
    post_receipt(subscriber_client, RECEIPT)
    clock.advance_time(days=elapsed_days)
    store.set_subscription_state(RECEIPT, EntitlementState.ACTIVE)

    assert renew_and_get_account(subscriber_client)["proStatus"] == expected_status


def test_rejected_receipt_expires_the_subscription(app, subscriber_client, clock):
    with app.app_context():
        db.session.execute(update(Entitlement).values(receipt="revoked"))
        db.session.commit()
    clock.advance_time(days=BILLING_PERIOD_DAYS, hours=-1)

    assert renew_and_get_account(subscriber_client)["proStatus"] == "expired"


def test_store_outage_leaves_the_subscription_unchanged(subscriber_client, store, clock):
    expected = subscriber_client.get("/account").json
    clock.advance_time(days=BILLING_PERIOD_DAYS, hours=-1)
    store.set_mode(StoreMode.FAILING)

    assert renew_and_get_account(subscriber_client) == expected


def test_pruning_deletes_only_expired_codes(app, guest_client, clock):
    receive_code(guest_client, "grace@example.com")
    clock.advance_time(minutes=CODE_LIFETIME_MINUTES)
    valid_code = receive_code(guest_client)

    prune_credentials.delay()

    assert count_rows(app, SignInCode) == 1
    assert post_code(guest_client, valid_code).status_code == 200


def test_pruning_deletes_only_expired_sessions(app, create_user_client, clock):
    create_user_client("grace@example.com")
    clock.advance_time(days=SESSION_IDLE_TIMEOUT_DAYS)
    active_client = create_user_client("ada@example.com")

    prune_credentials.delay()

    assert count_rows(app, AuthSession) == 1
    assert active_client.get("/account").status_code == 200
