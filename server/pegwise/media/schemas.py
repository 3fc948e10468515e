"""Media keys, limits and the upload response."""

from typing import Annotated

from pydantic import Field

from pegwise.schemas import ApiModel

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
MEDIA_KEY_PATTERN = r"^[0-9a-f]{64}$"

MediaKey = Annotated[str, Field(pattern=MEDIA_KEY_PATTERN)]


class UploadResponse(ApiModel):
    key: MediaKey = Field(description="The SHA-256 of the file.")
