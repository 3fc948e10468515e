"""The services of one server process, and the aliases through which endpoints receive them."""

from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from pegwise.auth.apple import AppleTokenVerifier
from pegwise.auth.mail import Mailer
from pegwise.config import Settings
from pegwise.media.storage import MediaStorage

CodeGenerator = Callable[[str], str]
"""Returns a sign-in code for an email address."""


@dataclass(frozen=True)
class Services:
    settings: Settings
    session_factory: async_sessionmaker[AsyncSession]
    mailer: Mailer
    generate_code: CodeGenerator
    apple_verifier: AppleTokenVerifier
    media_storage: MediaStorage


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def open_database_session(services: AppServices) -> AsyncIterator[AsyncSession]:
    """Never commits: a service does that itself, so that a failed commit fails the request."""
    async with services.session_factory() as db:
        yield db


# The function scope returns the connection to the pool before a slow client reads the response.
Database = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
