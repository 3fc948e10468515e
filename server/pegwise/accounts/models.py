"""Accounts."""

from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.database import Base

OwnerId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
"""The column of a row that is deleted with its account."""


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Verified and lower-case. Null for an Apple identity that came without a verified address.
    email: Mapped[str | None] = mapped_column(unique=True)
    # The counter from which this user's records get their revisions.
    last_revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AppleIdentityRow(Base):
    __tablename__ = "apple_identities"

    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[OwnerId] = mapped_column(index=True)


class DeletedUserRow(Base):
    """A deleted account whose media directory has yet to be removed."""

    __tablename__ = "deleted_users"

    id: Mapped[UUID] = mapped_column(primary_key=True)
