"""The Entitlement route. It is read-only: an operator grants Entitlements by command."""

from fastapi import APIRouter

from pegwise.auth.dependencies import CurrentUserId
from pegwise.dependencies import Database
from pegwise.entitlements import service
from pegwise.entitlements.schemas import Entitlement

router = APIRouter(tags=["entitlement"])


@router.get("/entitlement")
async def get_entitlement(user_id: CurrentUserId, db: Database) -> Entitlement:
    """Returns the stored Entitlement, also when `expiresAt` has passed."""
    return await service.get_entitlement(db, user_id)
