from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from gustline.database import Base


class JobClaim(Base):
    """The latest interval for which a job has run."""

    __tablename__ = "job_claims"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    scheduled_at: Mapped[datetime]
