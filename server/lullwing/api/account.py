"""The signed-in user's account."""

from flask import Blueprint

from lullwing.api.authentication import get_current_user
from lullwing.api.endpoint import Access, define_endpoint
from lullwing.api.schemas.accounts import Account, AccountChanges, PurchaseRequest
from lullwing.context import get_current_time
from lullwing.models.base import db, release_connection
from lullwing.models.user import User
from lullwing.services.accounts import delete_user, update_user_settings
from lullwing.services.announcements import announce_revoked_links
from lullwing.services.entitlements import get_pro_access, record_purchase
from lullwing.services.sharing import load_share_tokens

blueprint = Blueprint("account", __name__)


def serialize_account(user: User) -> Account:
    pro_access = get_pro_access(user, get_current_time())
    return Account(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        units=user.units,
        notification_toggles=user.notification_toggles,
        is_pro=pro_access.is_granted,
        pro_status=pro_access.status,
        pro_expires_at=pro_access.expires_at,
        is_pro_in_grace=pro_access.is_in_grace,
    )


@blueprint.get("/account")
@define_endpoint(Access.TOKEN)
def get_account() -> Account:
    """Read the account."""
    return serialize_account(get_current_user())


@blueprint.patch("/account")
@define_endpoint(Access.TOKEN)
def update_account(body: AccountChanges) -> Account:
    """Change the account's settings."""
    user = get_current_user()
    update_user_settings(user, body.units, body.notification_toggles)
    db.session.commit()
    return serialize_account(user)


@blueprint.delete("/account")
@define_endpoint(Access.TOKEN)
def delete_account() -> None:
    """Delete the account and all of its data."""
    user = get_current_user()
    share_tokens = load_share_tokens(user.id)
    delete_user(user)
    db.session.commit()
    announce_revoked_links(share_tokens)


@blueprint.post("/account/purchases")
@define_endpoint(Access.TOKEN)
def create_purchase(body: PurchaseRequest) -> Account:
    """Verify a store receipt and record its entitlement."""
    user = get_current_user()
    release_connection()
    record_purchase(user, body.receipt)
    db.session.commit()
    return serialize_account(user)
