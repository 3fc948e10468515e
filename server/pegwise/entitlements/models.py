"""Stored Entitlements. An account without a row is on the free tier."""

from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.accounts.models import OwnerId
from pegwise.database import Base
from pegwise.entitlements.schemas import Period, Tier


class EntitlementRow(Base):
    __tablename__ = "entitlements"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    tier: Mapped[Tier] = mapped_column(Text)
    period: Mapped[Period] = mapped_column(Text)
    expires_at: Mapped[datetime | None]
