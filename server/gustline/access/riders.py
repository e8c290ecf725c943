"""SQL conditions on the relation between a viewer and another rider. A `viewer_id` of None is anonymous."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, false, or_
from sqlalchemy.orm import aliased

from gustline.accounts.models import User
from gustline.social.models import Block, Follow

RiderId = SQLColumnExpression[UUID] | UUID


def is_following(viewer_id: RiderId | None, rider_id: RiderId) -> ColumnElement[bool]:
    """True if the rider has the viewer as an approved follower."""
    if viewer_id is None:
        return false()
    follow = aliased(Follow)
    return exists().where(follow.follower_id == viewer_id, follow.followee_id == rider_id, follow.is_approved)


def is_rider_visible(viewer_id: RiderId | None, rider_id: RiderId) -> ColumnElement[bool]:
    """True unless the rider's account is deleted or either of the two has blocked the other."""
    rider, block = aliased(User), aliased(Block)
    is_active = exists().where(rider.id == rider_id, rider.deleted_at.is_(None))
    if viewer_id is None:
        return is_active
    return and_(
        is_active,
        ~exists().where(block.blocker_id == viewer_id, block.blocked_id == rider_id),
        ~exists().where(block.blocker_id == rider_id, block.blocked_id == viewer_id),
    )


def is_in_audience(
    viewer_id: RiderId | None, rider_id: RiderId, visibility: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """True if `visibility` admits the viewer as someone other than the owner. Combine it with `is_rider_visible`."""
    return or_(visibility == "public", and_(visibility == "followers", is_following(viewer_id, rider_id)))
