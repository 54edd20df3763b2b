from dataclasses import replace
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lullwing.domain.account_records import (
    EntitlementSource,
    EntitlementState,
    ProStatus,
    VerifiedPurchase,
)
from lullwing.domain.pro_access import MAX_GRACE_DAYS, ProAccess, derive_pro_access
from tests.support.clock import START_TIME

ACTIVE, GRACE, EXPIRED = EntitlementState.ACTIVE, EntitlementState.GRACE, EntitlementState.EXPIRED
LIFETIME = VerifiedPurchase("1", EntitlementSource.LIFETIME, ACTIVE, None)


def build_subscription(state, remaining_days):
    expires_at = START_TIME + timedelta(days=remaining_days)
    return VerifiedPurchase("2", EntitlementSource.SUBSCRIPTION, state, expires_at)


subscriptions = st.builds(build_subscription, st.from_type(EntitlementState), st.integers(-90, 90))


def test_account_without_purchases_is_free():
    access = derive_pro_access([], START_TIME)

    assert (access.status, access.is_granted) == (ProStatus.NONE, False)


@pytest.mark.parametrize(
    ("state", "remaining_days", "expected_status"),
    [
        (ACTIVE, 1, ProStatus.ACTIVE),
        (ACTIVE, 0, ProStatus.EXPIRED),
        (GRACE, 1 - MAX_GRACE_DAYS, ProStatus.ACTIVE),
        (GRACE, -MAX_GRACE_DAYS, ProStatus.EXPIRED),
        (EXPIRED, 10, ProStatus.EXPIRED),
    ],
)
def test_subscription_status_follows_state_and_expiry(state, remaining_days, expected_status):
    access = derive_pro_access([build_subscription(state, remaining_days)], START_TIME)

    assert access.status is expected_status


def test_paid_subscription_hides_the_grace_period_of_another():
    paid = build_subscription(ACTIVE, 20)

    access = derive_pro_access([build_subscription(GRACE, -1), paid], START_TIME)

    assert access == ProAccess(ProStatus.ACTIVE, paid.expires_at, is_in_grace=False)


def test_refunded_lifetime_purchase_grants_no_access():
    assert not derive_pro_access([replace(LIFETIME, state=EXPIRED)], START_TIME).is_granted


@given(earlier=st.lists(subscriptions, max_size=3), later=st.lists(subscriptions, max_size=3))
def test_subscription_never_overrides_lifetime(earlier, later):
    access = derive_pro_access([*earlier, LIFETIME, *later], START_TIME)

    assert access == ProAccess(ProStatus.LIFETIME, expires_at=None, is_in_grace=False)


@given(purchases=st.lists(subscriptions, max_size=4))
def test_access_is_granted_when_any_purchase_grants_it(purchases):
    expected = any(derive_pro_access([purchase], START_TIME).is_granted for purchase in purchases)

    assert derive_pro_access(purchases, START_TIME).is_granted == expected
