"""Who may see a spot review. A `viewer_id` of None is anonymous, and sees none."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_

from gustline.access.riders import is_rider_visible
from gustline.reviews.models import Review


def is_review_visible(viewer_id: UUID | None) -> ColumnElement[bool]:
    if viewer_id is None:
        return false()
    return and_(or_(Review.user_id == viewer_id, ~Review.is_hidden), is_rider_visible(viewer_id, Review.user_id))
