"""Create post and report tables"""

import sqlalchemy as sa
from alembic import op

revision = "posts"
down_revision = "chat"


def upgrade() -> None:
    op.create_table(
        "chat_reports",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_name", sa.Text(), nullable=False),
        sa.Column("reported_account_id", sa.Uuid(), nullable=False),
        sa.Column("reported_name", sa.Text(), nullable=False),
        sa.Column("messages_ciphertext", sa.LargeBinary(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_account_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("note_ciphertext", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reported_account_id"],
            ["accounts.id"],
            name=op.f("fk_chat_reports_reported_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_account_id"],
            ["accounts.id"],
            name=op.f("fk_chat_reports_reporter_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_reports")),
        sa.UniqueConstraint(
            "conversation_id",
            "reporter_account_id",
            name=op.f("uq_chat_reports_conversation_id_reporter_account_id"),
        ),
    )
    op.create_index(
        op.f("ix_chat_reports_reported_account_id"),
        "chat_reports",
        ["reported_account_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chat_reports_reporter_account_id"),
        "chat_reports",
        ["reporter_account_id"],
        unique=False,
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text_ciphertext", sa.LargeBinary(), nullable=False),
        sa.Column("is_question", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["public_profiles.id"],
            name=op.f("fk_posts_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["posts.id"], name=op.f("fk_posts_parent_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("position", name=op.f("uq_posts_position")),
    )
    op.create_index(op.f("ix_posts_author_id"), "posts", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_posts_parent_id_position"), "posts", ["parent_id", "position"], unique=False
    )
    op.create_table(
        "post_images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["public_profiles.id"],
            name=op.f("fk_post_images_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_images_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post_images")),
    )
    op.create_index(op.f("ix_post_images_member_id"), "post_images", ["member_id"], unique=False)
    op.create_index(op.f("ix_post_images_post_id"), "post_images", ["post_id"], unique=False)
    op.create_table(
        "post_reports",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("is_reviewed", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_account_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("note_ciphertext", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_account_id"],
            ["accounts.id"],
            name=op.f("fk_post_reports_reporter_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_post_reports")),
        sa.UniqueConstraint(
            "post_id",
            "reporter_account_id",
            name=op.f("uq_post_reports_post_id_reporter_account_id"),
        ),
    )
    op.create_index(
        op.f("ix_post_reports_reporter_account_id"),
        "post_reports",
        ["reporter_account_id"],
        unique=False,
    )
    op.create_table(
        "reactions",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["public_profiles.id"],
            name=op.f("fk_reactions_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reactions_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "member_id", "kind", name=op.f("pk_reactions")),
    )
    op.create_index(op.f("ix_reactions_member_id"), "reactions", ["member_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reactions_member_id"), table_name="reactions")
    op.drop_table("reactions")
    op.drop_index(op.f("ix_post_reports_reporter_account_id"), table_name="post_reports")
    op.drop_table("post_reports")
    op.drop_index(op.f("ix_post_images_post_id"), table_name="post_images")
    op.drop_index(op.f("ix_post_images_member_id"), table_name="post_images")
    op.drop_table("post_images")
    op.drop_index(op.f("ix_posts_parent_id_position"), table_name="posts")
    op.drop_index(op.f("ix_posts_author_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_index(op.f("ix_chat_reports_reporter_account_id"), table_name="chat_reports")
    op.drop_index(op.f("ix_chat_reports_reported_account_id"), table_name="chat_reports")
    op.drop_table("chat_reports")
