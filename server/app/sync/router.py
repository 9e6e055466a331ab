from typing import Annotated

from fastapi import APIRouter, Query, Response

from app.auth.dependencies import CurrentPrincipal
from app.auth.errors import InvalidTokenError
from app.context import Context, Transaction
from app.errors import describe_errors
from app.schemas import MAX_SAFE_INTEGER
from app.sync import service
from app.sync.schemas import SyncPage

router = APIRouter(tags=["sync"], responses=describe_errors(InvalidTokenError))


@router.get("/sync", response_model=SyncPage)
async def get_sync_page(
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)],
    principal: CurrentPrincipal,
    session: Transaction,
    context: Context,
) -> Response:
    page_json = await service.render_sync_page(session, context, principal.account_id, since)
    return Response(page_json, media_type="application/json")
