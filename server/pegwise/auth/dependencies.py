"""Identifies the caller of a request."""

from collections.abc import Callable, Coroutine
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pegwise.accounts.service import get_user
from pegwise.auth.access_tokens import verify_access_token
from pegwise.dependencies import AppServices, Database, Services, get_services
from pegwise.errors import UnauthorizedError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

bearer_scheme = HTTPBearer(auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def verify_credentials(services: Services, credentials: Credentials) -> UUID:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    return verify_access_token(services.settings, credentials.credentials)


async def get_current_user_id(
    credentials: Credentials, db: Database, services: AppServices
) -> UUID:
    user = await get_user(db, verify_credentials(services, credentials))
    return user.id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


class EarlyAuthenticationRoute(APIRoute):
    """Checks the token before reading the body, which FastAPI does before any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            verify_credentials(await get_services(request), await bearer_scheme(request))
            return await handle_request(request)

        return handle_authenticated_request


async def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 prefix, in which it can pick any address."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


ClientNetwork = Annotated[str, Depends(get_client_network)]
