from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.posts.image_files import delete_orphaned_image_files
from app.posts.models import PostImage
from app.scheduler import Job

UNUSED_UPLOAD_LIFETIME = timedelta(days=1)


async def delete_unused_uploads(session: AsyncSession, context: AppContext) -> None:
    cutoff = context.clock() - UNUSED_UPLOAD_LIFETIME
    await session.execute(
        delete(PostImage).where(PostImage.post_id.is_(None), PostImage.created_at <= cutoff)
    )


IMAGE_FILE_CLEANUP = Job(delete_orphaned_image_files, timedelta(minutes=10))
JOBS = [Job(delete_unused_uploads, timedelta(hours=1)), IMAGE_FILE_CLEANUP]
