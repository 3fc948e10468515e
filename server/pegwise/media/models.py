"""The index of stored images."""

from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pegwise.accounts.models import OwnerId
from pegwise.database import Base


class MediaRow(Base):
    __tablename__ = "media"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    # When the clean-up job first found no record that refers to the key.
    unreferenced_since: Mapped[datetime | None]
