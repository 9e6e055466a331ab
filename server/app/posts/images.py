from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.errors import InvalidRequestError, NotFoundError
from app.members.models import PublicProfile
from app.posts.encoding import reencode_image
from app.posts.errors import IdConflictError, ImageTooLargeError
from app.posts.image_files import read_image_file, write_image_files
from app.posts.models import Post, PostImage
from app.posts.queries import get_visible_post, lock_id
from app.posts.schemas import ImageSize
from app.rate_limits import RateLimit, consume_rate_limit

MAX_IMAGE_BYTES = 5 * 1024 * 1024
UPLOADS_PER_ACCOUNT = RateLimit("image-uploads", 200, timedelta(days=1))


async def store_image(
    session: AsyncSession,
    context: AppContext,
    member: PublicProfile,
    image_id: UUID,
    content: bytes,
) -> PostImage:
    """Store `content` for a later post. Repeating the request returns the stored image."""
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError
    await lock_id(session, image_id)
    if stored := await session.get(PostImage, image_id):
        if stored.member_id != member.id:
            raise IdConflictError
        return stored

    await consume_rate_limit(session, context, UPLOADS_PER_ACCOUNT, str(member.account_id))
    encoded = await to_thread.run_sync(reencode_image, content)
    await write_image_files(session, context, image_id, encoded.files)
    image = PostImage(
        id=image_id,
        member_id=member.id,
        width=encoded.width,
        height=encoded.height,
        created_at=context.clock(),
    )
    session.add(image)
    return image


async def attach_images(session: AsyncSession, post: Post, image_ids: Sequence[UUID]) -> None:
    result = await session.scalars(
        select(PostImage)
        .filter_by(member_id=post.author_id, post_id=None)
        .where(PostImage.id.in_(image_ids))
        .with_for_update()
    )
    images = result.all()
    if len(images) != len(image_ids):
        raise InvalidRequestError("imageIds must be distinct, unused uploads of the author")
    for image in images:
        image.post_id = post.id
        image.position = image_ids.index(image.id)


async def read_visible_image(
    session: AsyncSession,
    context: AppContext,
    viewer: PublicProfile,
    image_id: UUID,
    size: ImageSize,
) -> bytes:
    image = await session.get(PostImage, image_id)
    if image is None or image.post_id is None:
        raise NotFoundError
    await get_visible_post(session, viewer, image.post_id)
    return await read_image_file(context, image_id, size)
