"""Create member tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "members"
down_revision = "push"


def upgrade() -> None:
    op.create_table(
        "suspensions",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_suspensions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_suspensions")),
    )
    op.create_table(
        "blocks",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_member_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_account_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_profile_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "profile_id"],
            ["profiles.account_id", "profiles.id"],
            name=op.f("fk_blocks_account_id_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocked_account_id"],
            ["accounts.id"],
            name=op.f("fk_blocks_blocked_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "account_id", "profile_id", "blocked_member_id", name=op.f("pk_blocks")
        ),
    )
    op.create_index(
        op.f("ix_blocks_blocked_account_id"), "blocks", ["blocked_account_id"], unique=False
    )
    op.create_table(
        "public_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("avatar_color", sa.Text(), nullable=False),
        sa.Column("public_key", sa.Text(), nullable=False),
        sa.Column("regions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("profile_updated_at", sa.BigInteger(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id", "profile_id"],
            ["profiles.account_id", "profiles.id"],
            name=op.f("fk_public_profiles_account_id_profile_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_public_profiles")),
        sa.UniqueConstraint(
            "account_id", "profile_id", name=op.f("uq_public_profiles_account_id_profile_id")
        ),
    )
    op.create_index(
        op.f("ix_public_profiles_regions"),
        "public_profiles",
        ["regions"],
        unique=False,
        postgresql_using="gin",
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_public_profiles_regions"), table_name="public_profiles", postgresql_using="gin"
    )
    op.drop_table("public_profiles")
    op.drop_index(op.f("ix_blocks_blocked_account_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("suspensions")
