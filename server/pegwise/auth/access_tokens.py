"""Short-lived bearer tokens."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from pegwise.config import Settings
from pegwise.errors import UnauthorizedError

ALGORITHM = "HS256"


def get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), ALGORITHM)


def create_access_token(settings: Settings, user_id: UUID) -> str:
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.access_token_seconds)
    claims = {"sub": str(user_id), "exp": expires_at}
    return jwt.encode(claims, get_signing_key(settings))


def verify_access_token(settings: Settings, token: str) -> UUID:
    """Return the user id that `token` names."""
    key = get_signing_key(settings)
    try:
        claims = jwt.decode(token, key, [ALGORITHM], options={"require": ["exp", "sub"]})
        return UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError("the access token is invalid or expired") from error
