from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.at_rest import decrypt_text
from app.context import AppContext
from app.errors import NotFoundError
from app.members.blocks import build_mutual_block_condition
from app.members.models import PublicProfile
from app.members.schemas import MemberSummary
from app.posts.models import Post, PostImage, Reaction
from app.posts.schemas import ImageView, PostView, ReactionView

type AuthoredPost = tuple[Post, PublicProfile]


async def lock_id(session: AsyncSession, row_id: UUID) -> None:
    """Make a retry that overlaps its first attempt wait, although no row with `row_id` exists."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(row_id), 0))))


def select_authored_posts() -> Select[Post, PublicProfile]:
    return select(Post, PublicProfile).join(PublicProfile, PublicProfile.id == Post.author_id)


def select_visible_posts(viewer: PublicProfile) -> Select[Post, PublicProfile]:
    return select_authored_posts().where(
        (Post.status == "visible") | (Post.author_id == viewer.id),
        ~build_mutual_block_condition(viewer, PublicProfile),
    )


async def get_visible_post(
    session: AsyncSession, viewer: PublicProfile, post_id: UUID
) -> AuthoredPost:
    """Return a post, or a reply whose post is visible too. Raise NotFoundError otherwise."""
    result = await session.execute(select_visible_posts(viewer).where(Post.id == post_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    post, author = row
    if post.parent_id:
        await get_visible_post(session, viewer, post.parent_id)
    return post, author


async def list_images_by_post(
    session: AsyncSession, post_ids: Sequence[UUID]
) -> dict[UUID | None, list[ImageView]]:
    images: dict[UUID | None, list[ImageView]] = defaultdict(list)
    for image in await session.scalars(
        select(PostImage).where(PostImage.post_id.in_(post_ids)).order_by(PostImage.position)
    ):
        images[image.post_id].append(ImageView.model_validate(image))
    return images


async def list_reactions_by_post(
    session: AsyncSession, viewer: PublicProfile, post_ids: Sequence[UUID]
) -> dict[UUID, list[ReactionView]]:
    reactions: dict[UUID, list[ReactionView]] = defaultdict(list)
    for row in await session.execute(
        select(
            Reaction.post_id,
            Reaction.kind,
            func.count().label("reaction_count"),
            func.bool_or(Reaction.member_id == viewer.id).label("is_own"),
        )
        .where(Reaction.post_id.in_(post_ids))
        .group_by(Reaction.post_id, Reaction.kind)
    ):
        reactions[row.post_id].append(
            ReactionView(kind=row.kind, count=row.reaction_count, is_own=row.is_own)
        )
    return reactions


async def count_replies_by_post(
    session: AsyncSession, viewer: PublicProfile, post_ids: Sequence[UUID]
) -> dict[UUID | None, int]:
    rows = await session.execute(
        select_visible_posts(viewer)
        .with_only_columns(Post.parent_id, func.count())
        .where(Post.parent_id.in_(post_ids))
        .group_by(Post.parent_id)
    )
    return dict(rows.all())


async def build_post_views(
    session: AsyncSession, context: AppContext, viewer: PublicProfile, rows: Sequence[AuthoredPost]
) -> list[PostView]:
    """Use three queries, whatever the length of `rows`."""
    post_ids = [post.id for post, _author in rows]
    images = await list_images_by_post(session, post_ids)
    reactions = await list_reactions_by_post(session, viewer, post_ids)
    reply_counts = await count_replies_by_post(session, viewer, post_ids)
    return [
        PostView(
            id=post.id,
            parent_id=post.parent_id,
            author=MemberSummary.model_validate(author),
            text=decrypt_text(context, post.id, post.text_ciphertext),
            is_question=post.is_question,
            status=post.status,
            created_at=post.created_at,
            images=images[post.id],
            reactions=reactions[post.id],
            reply_count=reply_counts.get(post.id, 0),
        )
        for post, author in rows
    ]


async def read_page_rows(
    session: AsyncSession, statement: Select[Post, PublicProfile], page_size: int
) -> tuple[list[AuthoredPost], int | None]:
    """Return the first `page_size` rows, and the last one's position if more follow."""
    result = await session.execute(statement.limit(page_size + 1))
    rows = [(post, author) for post, author in result]
    next_cursor = rows[page_size - 1][0].position if len(rows) > page_size else None
    return rows[:page_size], next_cursor
