from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from purser.core.database import Base


class SignInCode(Base):
    """A user's current one-time code. A new code replaces it."""

    __tablename__ = "sign_in_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class TokenFamily(Base):
    """The refresh tokens that descend from one sign-in. Deleting the row revokes them all."""

    __tablename__ = "token_families"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The sequence number of the newest refresh token.
    sequence: Mapped[int]
    expires_at: Mapped[datetime]


class Passkey(Base):
    """The public half of a WebAuthn credential. It belongs to a user, in all of their organisations."""

    __tablename__ = "passkeys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    name: Mapped[str]
    # Whether a password manager holds a copy for the user's other devices.
    is_backed_up: Mapped[bool]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]
