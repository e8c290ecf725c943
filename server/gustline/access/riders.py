"""SQL conditions on the relation between a viewer and another rider. A `viewer_id` of None is anonymous."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, false, or_
from sqlalchemy.orm import aliased

from gustline.accounts.models import User
from gustline.social.models import Block, Follow

RiderId = SQLColumnExpression[UUID] | UUID

# Aliases keep the subqueries from correlating with a caller's tables. Making one takes longer than running the query.
_follow, _rider, _block = aliased(Follow), aliased(User), aliased(Block)


def is_following(viewer_id: RiderId | None, rider_id: RiderId) -> ColumnElement[bool]:
    """True if the rider has the viewer as an approved follower."""
    if viewer_id is None:
        return false()
    return exists().where(_follow.follower_id == viewer_id, _follow.followee_id == rider_id, _follow.is_approved)


def is_rider_visible(viewer_id: RiderId | None, rider_id: RiderId) -> ColumnElement[bool]:
    """True unless the rider's account is deleted or either of the two has blocked the other."""
    is_active = exists().where(_rider.id == rider_id, _rider.deleted_at.is_(None))
    if viewer_id is None:
        return is_active
    return and_(
        is_active,
        ~exists().where(_block.blocker_id == viewer_id, _block.blocked_id == rider_id),
        ~exists().where(_block.blocker_id == rider_id, _block.blocked_id == viewer_id),
    )


def is_in_audience(
    viewer_id: RiderId | None, rider_id: RiderId, visibility: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """True if `visibility` admits the viewer as someone other than the owner. Combine it with `is_rider_visible`."""
    return or_(visibility == "public", and_(visibility == "followers", is_following(viewer_id, rider_id)))
