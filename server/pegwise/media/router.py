"""Image upload and download routes."""

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from pegwise.auth.dependencies import CurrentUserId, EarlyAuthenticationRoute
from pegwise.dependencies import AppServices, Database
from pegwise.media import service
from pegwise.media.schemas import UploadResponse

# The app keeps downloads as files; an HTTP cache would hold a second copy beyond sign-out.
DOWNLOAD_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}

router = APIRouter(tags=["media"], route_class=EarlyAuthenticationRoute)


@router.post("/media")
async def upload_image(
    file: UploadFile, user_id: CurrentUserId, db: Database, services: AppServices
) -> UploadResponse:
    """Stores an image of at most 20 MiB. Its type is detected from its content."""
    return UploadResponse(key=await service.store_image(db, services, user_id, file))


@router.get(
    "/media/{key}", response_class=FileResponse, responses={200: {"content": {"image/*": {}}}}
)
async def download_image(
    key: str, user_id: CurrentUserId, db: Database, services: AppServices
) -> FileResponse:
    """Returns an image that this account uploaded."""
    path, content_type = await service.locate_image(db, services.media_storage, user_id, key)
    return FileResponse(path, media_type=content_type, headers=DOWNLOAD_HEADERS)
