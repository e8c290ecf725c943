"""Limits the disk space of each user's photos and videos."""

from uuid import UUID

from sqlalchemy import func, select

from gustline.database import get_db
from gustline.errors import ApiError
from gustline.media.models import Media
from gustline.settings import get_settings
from gustline.units import BYTES_PER_MEGABYTE


def lock_quota(owner_id: UUID) -> None:
    """Make the other uploads of `owner_id` wait for the commit.

    A lock on the user's row could deadlock with a profile update that names the same upload as its avatar.
    """
    get_db().execute(select(func.pg_advisory_xact_lock(func.hashtextextended(f"media_quota:{owner_id}", 0))))


def check_quota(*, owner_id: UUID, added_byte_count: int) -> None:
    """The caller holds `lock_quota`."""
    used_byte_count = get_db().scalar(select(func.sum(Media.byte_count)).where(Media.owner_id == owner_id)) or 0
    if used_byte_count + added_byte_count > get_settings().media_quota_megabytes * BYTES_PER_MEGABYTE:
        raise ApiError(
            "media_quota_exceeded",
            "Your photo and video storage is full. Sessions still sync. Remove old photos and try again tomorrow.",
        )
