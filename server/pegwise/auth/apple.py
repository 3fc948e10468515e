"""Verifies Apple's identity tokens."""

import asyncio
import hashlib
import logging
import math
from dataclasses import dataclass
from time import monotonic

import httpx
import jwt
from email_validator import EmailNotValidError

from pegwise.auth.schemas import normalise_email
from pegwise.errors import ApiError, UnauthorizedError

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
KEY_FETCH_TIMEOUT_SECONDS = 5
KEY_CACHE_SECONDS = 3600
# An unknown `kid` may be a new key, but forged tokens must not cause a request to Apple each.
MIN_KEY_REFETCH_SECONDS = 60


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None


class AppleTokenVerifier:
    def __init__(self, client_id: str | None, keys_url: str) -> None:
        self._client_id = client_id
        self._keys_url = keys_url
        self._keys_by_id: dict[str | None, jwt.PyJWK] = {}
        self._fetched_at = -math.inf
        self._fetch_lock = asyncio.Lock()

    async def verify_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        if self._client_id is None:
            raise ApiError("appleUnavailable", "APPLE_CLIENT_ID is not set on this server")
        try:
            claims = jwt.decode(
                identity_token,
                await self._get_key(jwt.get_unverified_header(identity_token).get("kid")),
                algorithms=["RS256"],
                audience=self._client_id,
                issuer=APPLE_ISSUER,
                # Checking `iat` would refuse new tokens whenever this clock is behind Apple's.
                options={"require": ["exp", "sub", "nonce"], "verify_iat": False},
            )
        except jwt.InvalidTokenError as error:
            raise UnauthorizedError(f"identityToken is invalid: {type(error).__name__}") from error
        if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise UnauthorizedError("nonce does not match identityToken")
        return AppleIdentity(claims["sub"], get_verified_email(claims))

    async def _get_key(self, key_id: str | None) -> jwt.PyJWK:
        async with self._fetch_lock:
            max_age = KEY_CACHE_SECONDS if key_id in self._keys_by_id else MIN_KEY_REFETCH_SECONDS
            if monotonic() - self._fetched_at >= max_age:
                self._keys_by_id = {key.key_id: key for key in await self._fetch_keys()}
                self._fetched_at = monotonic()
        if key_id not in self._keys_by_id:
            raise UnauthorizedError("identityToken has an unknown kid")
        return self._keys_by_id[key_id]

    async def _fetch_keys(self) -> list[jwt.PyJWK]:
        try:
            async with httpx.AsyncClient(timeout=KEY_FETCH_TIMEOUT_SECONDS) as client:
                response = await client.get(self._keys_url)
            return jwt.PyJWKSet.from_dict(response.raise_for_status().json()).keys
        except (httpx.HTTPError, jwt.PyJWTError, ValueError) as error:
            logger.error("Fetching %s failed: %r", self._keys_url, error)
            raise ApiError("appleUnavailable", "Apple's keys could not be fetched") from error


def get_verified_email(claims: dict[str, object]) -> str | None:
    # Apple sends `email_verified` as either a boolean or a string.
    if claims.get("email_verified") not in (True, "true"):
        return None
    try:
        return normalise_email(str(claims.get("email", "")))
    except EmailNotValidError:
        return None
