"""Sign-in, refresh and sign-out routes."""

from typing import Annotated
from urllib.parse import quote, urlencode

from fastapi import APIRouter, Form
from fastapi.responses import RedirectResponse

from pegwise.auth import service, sessions
from pegwise.auth.dependencies import ClientNetwork
from pegwise.auth.schemas import (
    AppleCallbackForm,
    AppleSignInRequest,
    EmailCodeRequest,
    EmailVerifyRequest,
    RefreshTokenRequest,
    Session,
)
from pegwise.dependencies import AppServices, Database

APP_RETURN_URL = "pegwise://auth/apple"

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email/request", status_code=204)
async def request_email_code(
    body: EmailCodeRequest, client_network: ClientNetwork, db: Database, services: AppServices
) -> None:
    """Emails a sign-in code, which replaces any earlier one."""
    await service.request_email_code(db, services, client_network, body)


@router.post("/email/verify")
async def verify_email_code(
    body: EmailVerifyRequest, client_network: ClientNetwork, db: Database, services: AppServices
) -> Session:
    """Signs in, and creates the account if the address has none."""
    return await service.sign_in_with_email(db, services, client_network, body)


@router.post("/apple")
async def sign_in_with_apple(
    body: AppleSignInRequest, client_network: ClientNetwork, db: Database, services: AppServices
) -> Session:
    """Signs in. A new identity joins an existing account only through a verified email address."""
    return await service.sign_in_with_apple(db, services, client_network, body)


@router.post("/apple/callback", status_code=303, response_class=RedirectResponse)
async def redirect_apple_callback(form: Annotated[AppleCallbackForm, Form()]) -> str:
    """Passes Apple's form_post on to the app, at pegwise://auth/apple."""
    parameters = form.model_dump(exclude_none=True)
    if not form.id_token and not form.error:
        parameters["error"] = "invalid_request"
    return f"{APP_RETURN_URL}?{urlencode(parameters, quote_via=quote)}"


@router.post("/refresh")
async def refresh_session(
    body: RefreshTokenRequest, db: Database, services: AppServices
) -> Session:
    """Issues new tokens. The given refresh token stays valid until a newer one is used."""
    return await sessions.refresh_session(db, services.settings, body.refresh_token)


@router.post("/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest, db: Database) -> None:
    """Revokes the refresh tokens of one device. An unknown token is not an error."""
    await sessions.end_session(db, body.refresh_token)
