"""The sign-in flows."""

from sqlalchemy.ext.asyncio import AsyncSession

from pegwise.accounts.service import get_or_create_apple_user, get_or_create_user
from pegwise.auth.codes import consume_email_code, send_email_code
from pegwise.auth.rate_limits import limit_code_requests, limit_sign_in_attempts
from pegwise.auth.schemas import AppleSignInRequest, EmailCodeRequest, EmailVerifyRequest, Session
from pegwise.auth.sessions import start_session
from pegwise.dependencies import Services


async def request_email_code(
    db: AsyncSession, services: Services, client_network: str, request: EmailCodeRequest
) -> None:
    """Reads no account, so neither the response nor its timing reveals whether one exists."""
    await limit_code_requests(db, services.settings, client_network, request.email)
    await send_email_code(db, services, request.email, request.language)


async def sign_in_with_email(
    db: AsyncSession, services: Services, client_network: str, request: EmailVerifyRequest
) -> Session:
    await limit_sign_in_attempts(db, services.settings, client_network)
    await consume_email_code(db, request.email, request.code)
    user = await get_or_create_user(db, request.email)
    return await start_session(db, services.settings, user)


async def sign_in_with_apple(
    db: AsyncSession, services: Services, client_network: str, request: AppleSignInRequest
) -> Session:
    await limit_sign_in_attempts(db, services.settings, client_network)
    identity = await services.apple_verifier.verify_token(request.identity_token, request.nonce)
    user = await get_or_create_apple_user(db, identity.subject, identity.verified_email)
    return await start_session(db, services.settings, user)
