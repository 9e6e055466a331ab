"""Add device details, revoked tokens and the deletion request"""

import sqlalchemy as sa
from alembic import op

revision = "devices"
down_revision = "members"


def upgrade() -> None:
    op.add_column("accounts", sa.Column("deletion_requested_at", sa.DateTime(timezone=True)))
    op.add_column("device_sessions", sa.Column("device_name", sa.Text()))
    for column_name in ("created_at", "last_active_at"):
        op.add_column("device_sessions", sa.Column(column_name, sa.DateTime(timezone=True)))
        op.execute(f"UPDATE device_sessions SET {column_name} = authenticated_at")
        op.alter_column("device_sessions", column_name, nullable=False)
    op.create_table(
        "device_sockets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("device_session_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_session_id"],
            ["device_sessions.id"],
            name=op.f("fk_device_sockets_device_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sockets")),
    )
    op.create_index(
        op.f("ix_device_sockets_device_session_id"), "device_sockets", ["device_session_id"]
    )
    op.create_table(
        "revoked_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_revoked_tokens")),
    )


def downgrade() -> None:
    op.drop_table("revoked_tokens")
    op.drop_table("device_sockets")
    for column_name in ("last_active_at", "created_at", "device_name"):
        op.drop_column("device_sessions", column_name)
    op.drop_column("accounts", "deletion_requested_at")
