"""Creates, changes and deletes accounts. Every `email` parameter is a normalized address."""

from datetime import datetime

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from lullwing.domain.account_records import NotificationToggles, Units
from lullwing.models.base import db
from lullwing.models.user import User
from lullwing.services.sign_in_codes import delete_code


def find_or_create_user(email: str, now: datetime) -> tuple[User, bool]:
    """Return the user of `email`, and whether this call created it."""
    created_id = db.session.scalar(
        insert(User).values(email=email, created_at=now).on_conflict_do_nothing().returning(User.id)
    )
    user = db.session.scalars(select(User).where(User.email == email)).one()
    return user, created_id is not None


def update_user_settings(
    user: User, units: Units | None, notification_toggles: NotificationToggles | None
) -> None:
    """Change each setting that is not None."""
    statement = update(User).where(User.id == user.id)
    if units is not None:
        db.session.execute(statement.values(units=units))
    if notification_toggles is not None:
        db.session.execute(statement.values(notification_toggles=notification_toggles))


def delete_user(user: User) -> None:
    """Delete `user` and any unused code. Cascading foreign keys delete the user's other rows."""
    delete_code(user.email)
    db.session.execute(delete(User).where(User.id == user.id))
