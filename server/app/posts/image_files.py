"""The encrypted files in IMAGE_DIRECTORY. Each is named `IMAGE_ID.SIZE`."""

from collections.abc import Collection, Mapping
from pathlib import Path
from typing import get_args
from uuid import UUID

from anyio import to_thread
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.at_rest import decrypt_bytes, encrypt_bytes
from app.context import AppContext
from app.errors import NotFoundError
from app.posts.models import PostImage
from app.posts.schemas import ImageSize

IMAGE_SIZES: tuple[ImageSize, ...] = get_args(ImageSize)
# Uploads share this advisory lock and the cleanup takes it exclusively, so the cleanup never sees
# a file whose row has yet to commit.
DIRECTORY_LOCK_ID = func.hashtext("image-directory")


def get_image_path(context: AppContext, image_id: UUID, size: ImageSize) -> Path:
    return context.settings.image_directory / f"{image_id}.{size}"


async def write_image_files(
    session: AsyncSession, context: AppContext, image_id: UUID, files: Mapping[ImageSize, bytes]
) -> None:
    def write_files() -> None:
        context.settings.image_directory.mkdir(parents=True, exist_ok=True)
        for size, content in files.items():
            ciphertext = encrypt_bytes(context, image_id, content)
            get_image_path(context, image_id, size).write_bytes(ciphertext)

    await session.execute(select(func.pg_advisory_xact_lock_shared(DIRECTORY_LOCK_ID)))
    await to_thread.run_sync(write_files)


async def read_image_file(context: AppContext, image_id: UUID, size: ImageSize) -> bytes:
    """Return the JPEG. The caller checks that the reader may see it."""
    try:
        ciphertext = await to_thread.run_sync(get_image_path(context, image_id, size).read_bytes)
    except FileNotFoundError:
        raise NotFoundError from None
    return decrypt_bytes(context, image_id, ciphertext)


def delete_files_except(directory: Path, image_ids: Collection[str]) -> None:
    for size in IMAGE_SIZES:
        for path in directory.glob(f"*.{size}"):
            if path.stem not in image_ids:
                path.unlink(missing_ok=True)


async def delete_orphaned_image_files(session: AsyncSession, context: AppContext) -> None:
    """Delete each file whose row is gone, as after a cascade from a post, profile or account."""
    await session.execute(select(func.pg_advisory_xact_lock(DIRECTORY_LOCK_ID)))
    image_ids = set(map(str, await session.scalars(select(PostImage.id))))
    await to_thread.run_sync(delete_files_except, context.settings.image_directory, image_ids)
