"""Push and pull routes."""

from typing import Annotated

import orjson
from fastapi import APIRouter, Query, Response

from pegwise.auth.dependencies import CurrentUserId, EarlyAuthenticationRoute
from pegwise.dependencies import Database
from pegwise.sync import service
from pegwise.sync.schemas import PullResponse, PushRequest, PushResponse

MAX_SAFE_INTEGER = 2**53 - 1

router = APIRouter(prefix="/sync", tags=["sync"], route_class=EarlyAuthenticationRoute)


def build_json_response(body: dict[str, object]) -> Response:
    """Bypass the response model, which would parse and validate every stored record again."""
    return Response(
        orjson.dumps(body), media_type="application/json", headers={"Cache-Control": "no-store"}
    )


@router.post("/push", response_model=PushResponse)
async def push_records(body: PushRequest, user_id: CurrentUserId, db: Database) -> Response:
    """Stores each record whose `updatedAt` is greater than that of the stored version."""
    outcomes = await service.push_records(db, user_id, body.records)
    return build_json_response({"results": [outcome.to_json_object() for outcome in outcomes]})


@router.get("/pull", response_model=PullResponse)
async def pull_records(
    user_id: CurrentUserId,
    db: Database,
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
) -> Response:
    """Returns one page of the records whose revision is greater than `since`."""
    versions, has_more = await service.pull_records(db, user_id, since)
    return build_json_response(
        {
            "records": [version.to_json_object() for version in versions],
            "cursor": versions[-1].revision if versions else since,
            "hasMore": has_more,
        }
    )
