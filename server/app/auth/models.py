from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.accounts.models import Account
from app.database import Base


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class DeviceSession(Base):
    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(unique=True)
    authenticated_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    device_name: Mapped[str | None]
    created_at: Mapped[datetime]
    last_active_at: Mapped[datetime]


class DeviceSocket(Base):
    """Lets any worker disconnect a session's sockets. The row lasts as long as the token does."""

    __tablename__ = "device_sockets"

    id: Mapped[str] = mapped_column(primary_key=True)
    device_session_id: Mapped[UUID] = mapped_column(
        ForeignKey(DeviceSession.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class RevokedToken(Base):
    """A refresh token whose phone must erase itself. It outlives the account, so it names none."""

    __tablename__ = "revoked_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
