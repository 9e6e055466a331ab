from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.at_rest import decrypt_text, encrypt_text
from app.context import AppContext
from app.errors import NotFoundError
from app.members.models import PublicProfile
from app.posts import queries
from app.posts.errors import IdConflictError
from app.posts.images import attach_images
from app.posts.models import Post, Reaction
from app.posts.schemas import (
    NewPost,
    NewReply,
    OwnPost,
    OwnPostPage,
    PostPage,
    PostView,
    ReactionKind,
)
from app.rate_limits import RateLimit, consume_rate_limit

FEED_PAGE_SIZE = 20
REPLY_PAGE_SIZE = 50
EXPORT_PAGE_SIZE = 500
POSTS_PER_ACCOUNT = RateLimit("posts", 120, timedelta(hours=1))
REACTIONS_PER_ACCOUNT = RateLimit("reactions", 1_000, timedelta(hours=1))


async def read_feed_page(
    session: AsyncSession,
    context: AppContext,
    viewer: PublicProfile,
    cursor: int | None,
    questions_only: bool,
) -> PostPage:
    statement = queries.select_visible_posts(viewer).where(Post.parent_id.is_(None))
    if cursor is not None:
        statement = statement.where(Post.position < cursor)
    if questions_only:
        statement = statement.where(Post.is_question)
    rows, next_cursor = await queries.read_page_rows(
        session, statement.order_by(Post.position.desc()), FEED_PAGE_SIZE
    )
    posts = await queries.build_post_views(session, context, viewer, rows)
    return PostPage(posts=posts, next_cursor=next_cursor)


async def read_reply_page(
    session: AsyncSession, context: AppContext, viewer: PublicProfile, post_id: UUID, cursor: int
) -> PostPage:
    await queries.get_visible_post(session, viewer, post_id)
    statement = queries.select_visible_posts(viewer).where(
        Post.parent_id == post_id, Post.position > cursor
    )
    rows, next_cursor = await queries.read_page_rows(
        session, statement.order_by(Post.position), REPLY_PAGE_SIZE
    )
    posts = await queries.build_post_views(session, context, viewer, rows)
    return PostPage(posts=posts, next_cursor=next_cursor)


async def read_post(
    session: AsyncSession, context: AppContext, viewer: PublicProfile, post_id: UUID
) -> PostView:
    row = await queries.get_visible_post(session, viewer, post_id)
    [view] = await queries.build_post_views(session, context, viewer, [row])
    return view


async def read_own_post_page(
    session: AsyncSession, context: AppContext, account_id: UUID, cursor: int
) -> OwnPostPage:
    statement = queries.select_authored_posts().where(
        PublicProfile.account_id == account_id, Post.position > cursor
    )
    rows, next_cursor = await queries.read_page_rows(
        session, statement.order_by(Post.position), EXPORT_PAGE_SIZE
    )
    images = await queries.list_images_by_post(session, [post.id for post, _author in rows])
    posts = [
        OwnPost(
            id=post.id,
            profile_id=author.profile_id,
            parent_id=post.parent_id,
            text=decrypt_text(context, post.id, post.text_ciphertext),
            is_question=post.is_question,
            status=post.status,
            created_at=post.created_at,
            image_ids=[image.id for image in images[post.id]],
        )
        for post, author in rows
    ]
    return OwnPostPage(posts=posts, next_cursor=next_cursor)


async def is_already_stored(session: AsyncSession, author: PublicProfile, post_id: UUID) -> bool:
    await queries.lock_id(session, post_id)
    stored = await session.get(Post, post_id)
    if stored and stored.author_id != author.id:
        raise IdConflictError
    return stored is not None


async def insert_post(
    session: AsyncSession,
    context: AppContext,
    author: PublicProfile,
    content: NewReply,
    *,
    parent_id: UUID | None = None,
    is_question: bool = False,
) -> Post:
    await consume_rate_limit(session, context, POSTS_PER_ACCOUNT, str(author.account_id))
    post = Post(
        id=content.id,
        parent_id=parent_id,
        author_id=author.id,
        text_ciphertext=encrypt_text(context, content.id, content.text),
        is_question=is_question,
        created_at=context.clock(),
    )
    session.add(post)
    await session.flush()
    return post


async def create_post(
    session: AsyncSession, context: AppContext, author: PublicProfile, content: NewPost
) -> PostView:
    if not await is_already_stored(session, author, content.id):
        post = await insert_post(session, context, author, content, is_question=content.is_question)
        await attach_images(session, post, content.image_ids)
    return await read_post(session, context, author, content.id)


async def create_reply(
    session: AsyncSession,
    context: AppContext,
    author: PublicProfile,
    post_id: UUID,
    content: NewReply,
) -> PostView:
    if not await is_already_stored(session, author, content.id):
        parent, _author = await queries.get_visible_post(session, author, post_id)
        if parent.parent_id or parent.status != "visible":
            raise NotFoundError
        await insert_post(session, context, author, content, parent_id=post_id)
    return await read_post(session, context, author, content.id)


async def delete_post(session: AsyncSession, author: PublicProfile, post_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(Post).filter_by(id=post_id, author_id=author.id).returning(Post.id)
    )
    if deleted_id is None:
        raise NotFoundError


async def add_reaction(
    session: AsyncSession,
    context: AppContext,
    member: PublicProfile,
    post_id: UUID,
    kind: ReactionKind,
) -> None:
    await queries.get_visible_post(session, member, post_id)
    await consume_rate_limit(session, context, REACTIONS_PER_ACCOUNT, str(member.account_id))
    await session.execute(
        insert(Reaction)
        .values(post_id=post_id, member_id=member.id, kind=kind)
        .on_conflict_do_nothing()
    )


async def remove_reaction(
    session: AsyncSession, member: PublicProfile, post_id: UUID, kind: ReactionKind
) -> None:
    await session.execute(
        delete(Reaction).filter_by(post_id=post_id, member_id=member.id, kind=kind)
    )
