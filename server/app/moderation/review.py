"""What moderators do. The staff console authorizes each call."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import Select, delete, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.at_rest import decrypt_bytes, decrypt_text
from app.context import AppContext
from app.errors import NotFoundError
from app.members.models import PublicProfile, Suspension
from app.members.service import build_suspension_condition, emit_community_changed, get_member
from app.moderation.models import ChatReport, PostReport, Report
from app.moderation.reports import lock_post
from app.moderation.schemas import REPORTED_MESSAGE_LIST, ChatCase, PostCase, ReportSummary
from app.posts.image_files import read_image_file
from app.posts.models import Post, PostImage, PostStatus
from app.posts.queries import list_images_by_post, select_authored_posts
from app.posts.schemas import ImageSize

MAX_CASE_COUNT = 100


def summarize_report(context: AppContext, report: Report) -> ReportSummary:
    return ReportSummary(
        reason=report.reason,
        note=decrypt_text(context, report.id, report.note_ciphertext),
        created_at=report.created_at,
    )


async def build_post_cases(
    session: AsyncSession, context: AppContext, statement: Select[Post, PublicProfile]
) -> list[PostCase]:
    result = await session.execute(
        statement.add_columns(build_suspension_condition(PublicProfile)).limit(MAX_CASE_COUNT)
    )
    rows = result.all()
    post_ids = [row[0].id for row in rows]
    images = await list_images_by_post(session, post_ids)
    reports: dict[UUID, list[ReportSummary]] = defaultdict(list)
    for report in await session.scalars(
        select(PostReport).where(PostReport.post_id.in_(post_ids)).order_by(PostReport.created_at)
    ):
        reports[report.post_id].append(summarize_report(context, report))
    return [
        PostCase(
            post_id=post.id,
            is_reply=post.parent_id is not None,
            author_name=author.display_name,
            is_author_suspended=is_author_suspended,
            text=decrypt_text(context, post.id, post.text_ciphertext),
            image_ids=[image.id for image in images[post.id]],
            status=post.status,
            created_at=post.created_at,
            reports=reports[post.id],
        )
        for post, author, is_author_suspended in rows
    ]


async def list_post_cases(session: AsyncSession, context: AppContext) -> list[PostCase]:
    """List the posts and replies that await review: hidden ones first, then the oldest."""
    is_pending = Post.status == "pending_review"
    has_open_report = exists().where(PostReport.post_id == Post.id, ~PostReport.is_reviewed)
    # A pending post has no report left if its reporters deleted their accounts.
    statement = select_authored_posts().where(is_pending | has_open_report)
    return await build_post_cases(
        session, context, statement.order_by(is_pending.desc(), Post.position)
    )


async def list_removed_posts(session: AsyncSession, context: AppContext) -> list[PostCase]:
    """List what moderators hid, newest first, so that a mistake can be restored."""
    statement = select_authored_posts().where(Post.status == "removed")
    return await build_post_cases(session, context, statement.order_by(Post.position.desc()))


async def read_reported_image(
    session: AsyncSession, context: AppContext, image_id: UUID, size: ImageSize
) -> bytes:
    """Return the JPEG, if its post was reported or is hidden."""
    has_report = exists().where(PostReport.post_id == Post.id)
    match_count = await session.scalar(
        select(func.count())
        .select_from(PostImage)
        .join(Post, Post.id == PostImage.post_id)
        .where(PostImage.id == image_id, has_report | (Post.status != "visible"))
    )
    if not match_count:
        raise NotFoundError
    return await read_image_file(context, image_id, size)


async def close_post_case(session: AsyncSession, post_id: UUID, status: PostStatus) -> None:
    post = await lock_post(session, post_id)
    post.status = status
    await session.execute(update(PostReport).filter_by(post_id=post_id).values(is_reviewed=True))


async def hide_post(session: AsyncSession, post_id: UUID) -> None:
    await close_post_case(session, post_id, "removed")


async def restore_post(session: AsyncSession, post_id: UUID) -> None:
    """Show the post. The accounts that have reported it no longer count towards hiding it."""
    await close_post_case(session, post_id, "visible")


async def list_chat_cases(session: AsyncSession, context: AppContext) -> list[ChatCase]:
    rows = await session.execute(
        select(ChatReport, exists().where(Suspension.account_id == ChatReport.reported_account_id))
        .order_by(ChatReport.created_at)
        .limit(MAX_CASE_COUNT)
    )
    return [
        ChatCase(
            report_id=report.id,
            reporter_name=report.reporter_name,
            reported_name=report.reported_name,
            is_reported_suspended=is_reported_suspended,
            report=summarize_report(context, report),
            messages=REPORTED_MESSAGE_LIST.validate_json(
                decrypt_bytes(context, report.id, report.messages_ciphertext)
            ),
        )
        for report, is_reported_suspended in rows
    ]


async def close_chat_case(session: AsyncSession, report_id: UUID) -> None:
    """Delete the report with its disclosed messages."""
    await session.execute(delete(ChatReport).filter_by(id=report_id))


async def suspend_account(
    session: AsyncSession, context: AppContext, account_id: UUID, display_name: str
) -> None:
    await session.execute(
        insert(Suspension)
        .values(account_id=account_id, display_name=display_name, created_at=context.clock())
        .on_conflict_do_nothing()
    )
    emit_community_changed(session, context, account_id)


async def suspend_post_author(session: AsyncSession, context: AppContext, post_id: UUID) -> None:
    author = await get_member(session, (await lock_post(session, post_id)).author_id)
    await suspend_account(session, context, author.account_id, author.display_name)


async def suspend_chat_member(session: AsyncSession, context: AppContext, report_id: UUID) -> None:
    """Suspend the account that the chat report is about."""
    report = await session.get(ChatReport, report_id)
    if report is None:
        raise NotFoundError
    await suspend_account(session, context, report.reported_account_id, report.reported_name)


def select_suspensions() -> Select[Suspension]:
    return select(Suspension).order_by(Suspension.created_at.desc(), Suspension.account_id)


async def lift_suspension(session: AsyncSession, context: AppContext, account_id: UUID) -> None:
    await session.execute(delete(Suspension).filter_by(account_id=account_id))
    emit_community_changed(session, context, account_id)
