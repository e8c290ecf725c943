from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gustline.database import Base


class Purchase(Base):
    """Binds a verified receipt to the first account that sent it."""

    __tablename__ = "purchases"

    receipt_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
