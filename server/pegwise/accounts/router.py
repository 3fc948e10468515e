"""Account routes."""

from fastapi import APIRouter

from pegwise.accounts import service
from pegwise.auth.dependencies import CurrentUserId
from pegwise.dependencies import AppServices, Database

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204)
async def delete_account(user_id: CurrentUserId, db: Database, services: AppServices) -> None:
    """Deletes the account with its records, media, sessions and Entitlement."""
    await service.delete_account(db, services.media_storage, user_id)
