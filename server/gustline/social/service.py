"""Following and blocking. Each function is safe to repeat."""

from uuid import UUID

from sqlalchemy import delete, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from gustline.accounts.models import User
from gustline.database import get_db
from gustline.errors import ApiError, NotFoundError
from gustline.messaging.delivery import publish_shared_conversation_updates
from gustline.notifications.models import Notification
from gustline.notifications.service import notify_user
from gustline.safety.contacts import publish_reachability_change
from gustline.social.models import Block, Follow
from gustline.social.riders import get_visible_rider
from gustline.translation import load_translations


def follow_rider(*, user: User, rider_id: UUID) -> None:
    _lock_pair(user, rider_id)
    rider = get_visible_rider(viewer=user, rider_id=rider_id)
    is_approved = not rider.requires_follow_approval
    statement = insert(Follow).values(follower_id=user.id, followee_id=rider.id, is_approved=is_approved)
    if get_db().scalar(statement.on_conflict_do_nothing().returning(Follow.follower_id)) is None:
        return
    _ = load_translations(rider.language).gettext
    title = _("%(name)s follows you now") if is_approved else _("%(name)s asks to follow you")
    link = f"riders/{user.id}" if is_approved else "follow-requests"
    notify_user(
        user=rider, kind="follow", title=title % {"name": user.display_name}, body="", link=link, actor_id=user.id
    )


def approve_follower(*, user: User, rider_id: UUID) -> None:
    follower = get_visible_rider(viewer=user, rider_id=rider_id)
    statement = update(Follow).where(Follow.follower_id == rider_id, Follow.followee_id == user.id, ~Follow.is_approved)
    if get_db().scalar(statement.values(is_approved=True).returning(Follow.follower_id)) is None:
        return
    _ = load_translations(follower.language).gettext
    title = _("%(name)s accepted your follow request") % {"name": user.display_name}
    notify_user(user=follower, kind="follow", title=title, body="", link=f"riders/{user.id}", actor_id=user.id)


def delete_follow(*, follower_id: UUID, followee_id: UUID) -> None:
    get_db().execute(delete(Follow).where(Follow.follower_id == follower_id, Follow.followee_id == followee_id))


def block_rider(*, user: User, rider_id: UUID) -> None:
    """End both follows and remove the notifications that either caused the other."""
    _lock_pair(user, rider_id)
    db = get_db()
    db.execute(insert(Block).values(blocker_id=user.id, blocked_id=rider_id).on_conflict_do_nothing())
    pairs = [(user.id, rider_id), (rider_id, user.id)]
    db.execute(delete(Follow).where(tuple_(Follow.follower_id, Follow.followee_id).in_(pairs)))
    db.execute(delete(Notification).where(tuple_(Notification.user_id, Notification.actor_id).in_(pairs)))
    _publish_block_change(user.id, rider_id)


def unblock_rider(*, user: User, rider_id: UUID) -> None:
    get_db().execute(delete(Block).where(Block.blocker_id == user.id, Block.blocked_id == rider_id))
    _publish_block_change(user.id, rider_id)


def _publish_block_change(user_id: UUID, rider_id: UUID) -> None:
    publish_shared_conversation_updates(user_id=user_id, rider_id=rider_id)
    publish_reachability_change(rider_id=user_id)
    publish_reachability_change(rider_id=rider_id)


def _lock_pair(user: User, rider_id: UUID) -> None:
    """Lock both users in a fixed order, so that a follow and a simultaneous block are serialized."""
    if rider_id == user.id:
        raise ApiError("own_account", "That is your own account.")
    query = select(User.id).where(User.id.in_([user.id, rider_id])).order_by(User.id).with_for_update(key_share=True)
    if len(get_db().scalars(query).all()) < 2:
        raise NotFoundError("not_found", "We could not find that rider.")
