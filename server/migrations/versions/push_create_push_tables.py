"""Create push tables"""

import sqlalchemy as sa
from alembic import op

revision = "push"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "push_installations",
        sa.Column("device_session_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_session_id"],
            ["device_sessions.id"],
            name=op.f("fk_push_installations_device_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("device_session_id", name=op.f("pk_push_installations")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_push_installations_token_hash")),
    )
    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_session_id", sa.Uuid(), nullable=False),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_session_id"],
            ["push_installations.device_session_id"],
            name=op.f("fk_push_deliveries_device_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_deliveries")),
        sa.UniqueConstraint(
            "device_session_id",
            "payload",
            name=op.f("uq_push_deliveries_device_session_id_payload"),
        ),
    )
    op.create_index(
        op.f("ix_push_deliveries_next_attempt_at"),
        "push_deliveries",
        ["next_attempt_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_push_deliveries_next_attempt_at"), table_name="push_deliveries")
    op.drop_table("push_deliveries")
    op.drop_table("push_installations")
