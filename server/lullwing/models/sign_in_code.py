"""Sign-in codes that have been sent and not yet used."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lullwing.models.base import Base


class SignInCode(Base):
    """The latest code of one email address. Both are stored only as keyed hashes."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    sent_at: Mapped[datetime]
    attempt_count: Mapped[int]
