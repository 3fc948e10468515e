"""Reads and replaces an account's Entitlement."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.accounts.service import get_user
from pegwise.entitlements.models import EntitlementRow
from pegwise.entitlements.schemas import Entitlement

FREE_ENTITLEMENT = Entitlement(tier="free", period="lifetime", expires_at=None)


async def get_entitlement(db: AsyncSession, user_id: UUID) -> Entitlement:
    row = await db.get(EntitlementRow, user_id)
    return Entitlement.model_validate(row, from_attributes=True) if row else FREE_ENTITLEMENT


async def set_entitlement(db: AsyncSession, user_id: UUID, entitlement: Entitlement) -> None:
    await get_user(db, user_id, lock=True)
    await db.merge(EntitlementRow(user_id=user_id, **entitlement.model_dump()))
    await db.commit()
