"""The newest version of each synced record."""

from sqlalchemy import ARRAY, JSON, BigInteger, Index, Text, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from pegwise.accounts.models import OwnerId
from pegwise.database import Base


class RecordRow(Base):
    __tablename__ = "records"
    __table_args__ = (
        # Every row meets the condition, but only a pull's query implies it. That keeps PostgreSQL
        # from looking up an id by scanning this index for an account that it believes is small.
        Index(
            "ix_records_by_revision",
            "user_id",
            "revision",
            unique=True,
            postgresql_where=text("revision > 0"),
        ),
        Index("ix_records_with_media", "user_id", postgresql_where=text("media_keys IS NOT NULL")),
    )

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    type: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    # The client's own string. Its fixed format sorts in time order.
    updated_at: Mapped[str] = mapped_column(Text(collation="C"))
    # Null for a tombstone. Unlike jsonb, json keeps the text, so a pull copies it without parsing.
    data: Mapped[object | None] = mapped_column(JSON(none_as_null=True))
    # An upper bound on the record's size in a response, for bounding one without reading `data`.
    size_bytes: Mapped[int]
    # The keys that `data` refers to; null if there are none.
    media_keys: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
