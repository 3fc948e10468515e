"""Sign-in codes, refresh tokens and rate limit counters."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from pegwise.accounts.models import OwnerId
from pegwise.database import Base


class EmailCodeRow(Base):
    """The newest code sent to an address."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RefreshTokenRow(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    # Shared by all tokens that descend from one sign-in.
    family_id: Mapped[UUID] = mapped_column(index=True)
    # The number of rotations since that sign-in.
    generation: Mapped[int]
    # When a token of a later generation was first used.
    retired_at: Mapped[datetime | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RateLimitRow(Base):
    """The request count of one fixed window."""

    __tablename__ = "rate_limits"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
