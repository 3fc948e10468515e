"""The account as the API returns it."""

from uuid import UUID

from pegwise.schemas import ApiModel


class User(ApiModel):
    id: UUID
    email: str | None
