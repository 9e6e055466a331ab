from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile

from app.auth.dependencies import CurrentPrincipal
from app.context import Context, Transaction
from app.errors import InvalidRequestError, describe_errors
from app.members.dependencies import COMMUNITY_ERRORS, CurrentMember
from app.posts import images, service
from app.posts.errors import IdConflictError, ImageTooLargeError, InvalidImageError
from app.posts.schemas import (
    ImageSize,
    ImageView,
    NewPost,
    NewReply,
    OwnPostPage,
    PostPage,
    PostView,
    ReactionKind,
)
from app.schemas import MAX_SAFE_INTEGER

router = APIRouter(tags=["posts"], responses=COMMUNITY_ERRORS)

Cursor = Annotated[
    int | None, Query(ge=0, le=MAX_SAFE_INTEGER, description="The previous page's `nextCursor`")
]


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("/posts")
async def get_feed_page(
    member: CurrentMember,
    session: Transaction,
    context: Context,
    cursor: Cursor = None,
    questions_only: Annotated[bool, Query(alias="questionsOnly")] = False,
) -> PostPage:
    return await service.read_feed_page(session, context, member, cursor, questions_only)


@router.post("/posts", responses=describe_errors(IdConflictError))
async def create_post(
    body: NewPost, member: CurrentMember, session: Transaction, context: Context
) -> PostView:
    return await service.create_post(session, context, member, body)


@router.get("/posts/{id}")
async def get_post(
    id: UUID, member: CurrentMember, session: Transaction, context: Context
) -> PostView:
    return await service.read_post(session, context, member, id)


@router.delete("/posts/{id}", status_code=204)
async def delete_post(id: UUID, member: CurrentMember, session: Transaction) -> None:
    """Delete the caller's own post or reply."""
    await service.delete_post(session, member, id)


@router.get("/posts/{id}/replies")
async def get_reply_page(
    id: UUID, member: CurrentMember, session: Transaction, context: Context, cursor: Cursor = None
) -> PostPage:
    return await service.read_reply_page(session, context, member, id, cursor or 0)


@router.post("/posts/{id}/replies", responses=describe_errors(IdConflictError))
async def create_reply(
    id: UUID, body: NewReply, member: CurrentMember, session: Transaction, context: Context
) -> PostView:
    return await service.create_reply(session, context, member, id, body)


@router.put("/posts/{id}/reactions/{kind}", status_code=204)
async def add_reaction(
    id: UUID, kind: ReactionKind, member: CurrentMember, session: Transaction, context: Context
) -> None:
    await service.add_reaction(session, context, member, id, kind)


@router.delete("/posts/{id}/reactions/{kind}", status_code=204)
async def remove_reaction(
    id: UUID, kind: ReactionKind, member: CurrentMember, session: Transaction
) -> None:
    await service.remove_reaction(session, member, id, kind)


@router.put(
    "/images/{id}",
    responses=describe_errors(
        InvalidRequestError, InvalidImageError, ImageTooLargeError, IdConflictError
    ),
)
async def upload_image(
    id: UUID, file: UploadFile, member: CurrentMember, session: Transaction, context: Context
) -> ImageView:
    image = await images.store_image(session, context, member, id, await file.read())
    return ImageView.model_validate(image)


@router.get("/images/{id}", responses={200: {"content": {JpegResponse.media_type: {}}}})
async def get_image(
    id: UUID, size: ImageSize, member: CurrentMember, session: Transaction, context: Context
) -> JpegResponse:
    content = await images.read_visible_image(session, context, member, id, size)
    return JpegResponse(content, headers={"Cache-Control": "no-store"})


@router.get("/account/posts")
async def get_own_post_page(
    principal: CurrentPrincipal, session: Transaction, context: Context, cursor: Cursor = None
) -> OwnPostPage:
    """List the posts and replies of all the account's profiles, also while it is suspended."""
    return await service.read_own_post_page(session, context, principal.account_id, cursor or 0)
