from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gustline.database import Base


class IdReservation(Base):
    """The owner of a client-generated id or tracking token. It outlasts the record, since links to that do."""

    __tablename__ = "id_reservations"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
