from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, SmallInteger, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import Base


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (UniqueConstraint("user_id", "spot_id"), Index(None, "spot_id", "sequence_number"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    spot_id: Mapped[str] = mapped_column(ForeignKey("spots.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    rating: Mapped[int] = mapped_column(SmallInteger)
    text: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Set by moderation, and kept through an edit. Only the author sees a hidden review.
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    author: Mapped[User] = relationship()
