"""Comments and likes."""

from uuid import UUID

from sqlalchemy import delete, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from gustline.access.comments import is_comment_visible
from gustline.access.sessions import find_visible_session, get_visible_session
from gustline.accounts.models import User
from gustline.comments.models import Comment, Like
from gustline.comments.reactions import count_reactions
from gustline.comments.schemas import CommentPage, CommentResponse, Reactions
from gustline.database import get_db
from gustline.errors import ConflictError, NotFoundError
from gustline.notifications.models import Notification
from gustline.notifications.service import notify_user
from gustline.pagination import build_next_cursor, is_after_cursor
from gustline.reservations.service import reserve_ids
from gustline.schemas import RiderSummary
from gustline.sessions.models import SportSession
from gustline.translation import load_translations

PAGE_SIZE = 30


def get_reactions(*, viewer: User, session_id: UUID) -> Reactions:
    get_visible_session(viewer_id=viewer.id, session_id=session_id)
    return count_reactions(viewer_id=viewer.id, session_id=session_id)


def like_session(*, user: User, session_id: UUID) -> None:
    session = _lock_visible_session(user, session_id)
    get_db().execute(insert(Like).values(session_id=session_id, user_id=user.id).on_conflict_do_nothing())
    if session.user_id != user.id:
        _ = load_translations(session.owner.language).gettext
        title = _("%(name)s likes your session") % {"name": user.display_name}
        notify_user(
            user=session.owner,
            kind="like",
            title=title,
            body=session.title,
            link=f"sessions/{session_id}",
            actor_id=user.id,
        )


def unlike_session(*, user: User, session_id: UUID) -> None:
    get_db().execute(delete(Like).where(Like.session_id == session_id, Like.user_id == user.id))


def list_comments(*, viewer: User, session_id: UUID, cursor: str | None) -> CommentPage:
    session = get_visible_session(viewer_id=viewer.id, session_id=session_id)
    query = (
        select(Comment)
        .options(joinedload(Comment.author))
        .where(Comment.session_id == session_id, is_comment_visible(viewer.id))
        .where(is_after_cursor(cursor, Comment.created_at, Comment.id))
        .order_by(Comment.created_at.desc(), Comment.id.desc())
    )
    comments = get_db().scalars(query.limit(PAGE_SIZE)).all()
    items = [
        CommentResponse(
            id=comment.id,
            author=RiderSummary.model_validate(comment.author),
            text=comment.text,
            created_at=comment.created_at,
            can_delete=_can_delete(viewer, comment, session),
        )
        for comment in comments
    ]
    return CommentPage(
        items=items, next_cursor=build_next_cursor(items, PAGE_SIZE, lambda item: (item.created_at, item.id))
    )


def add_comment(*, user: User, session_id: UUID, comment_id: UUID, text: str) -> Reactions:
    session = _lock_visible_session(user, session_id)
    # A moderation case outlasts its comment, and would pass to another user's comment with the same id.
    if not reserve_ids(user_id=user.id, ids=[comment_id]):
        raise ConflictError("message_id_taken", "That message could not be sent. Write it again.")
    statement = insert(Comment).values(id=comment_id, session_id=session_id, user_id=user.id, text=text)
    is_new = get_db().scalar(statement.on_conflict_do_nothing().returning(Comment.id)) is not None
    if is_new and session.user_id != user.id:
        _ = load_translations(session.owner.language).gettext
        title = _("%(name)s commented on your session") % {"name": user.display_name}
        notify_user(
            user=session.owner, kind="comment", title=title, body=text, link=f"sessions/{session_id}", actor_id=user.id
        )
    return count_reactions(viewer_id=user.id, session_id=session_id)


def delete_comment(*, user: User, comment_id: UUID) -> Reactions:
    """The comment's author and the session's owner may delete it."""
    db = get_db()
    row = db.execute(select(Comment, SportSession).join(SportSession).where(Comment.id == comment_id)).first()
    if row is None or not _can_delete(user, row.Comment, row.SportSession):
        raise NotFoundError("not_found", "We could not find that comment.")
    delete_comment_notification(row.Comment)
    db.execute(delete(Comment).where(Comment.id == comment_id))
    if find_visible_session(viewer_id=user.id, session_id=row.SportSession.id) is None:
        return Reactions(like_count=0, comment_count=0, is_liked=False)
    return count_reactions(viewer_id=user.id, session_id=row.SportSession.id)


def delete_comment_notification(comment: Comment) -> None:
    """The notification quotes the comment, so it is deleted when the comment is deleted or hidden."""
    get_db().execute(
        delete(Notification).where(
            Notification.actor_id == comment.user_id, Notification.kind == "comment", Notification.body == comment.text
        )
    )


def move_reactions(*, owner_id: UUID, from_session_id: UUID, to_session_id: UUID) -> None:
    """Give a merged session the comments, likes and notifications of its other half, before that half is deleted."""
    db = get_db()
    # The lock waits for the reactions being written, and holds back later ones.
    db.execute(select(SportSession.id).filter_by(id=from_session_id).with_for_update())
    notifications = update(Notification).filter_by(user_id=owner_id, link=f"sessions/{from_session_id}")
    db.execute(notifications.values(link=f"sessions/{to_session_id}"))
    db.execute(update(Comment).where(Comment.session_id == from_session_id).values(session_id=to_session_id))
    likes = select(literal(to_session_id), Like.user_id).where(Like.session_id == from_session_id)
    db.execute(insert(Like).from_select(["session_id", "user_id"], likes).on_conflict_do_nothing())


def _lock_visible_session(user: User, session_id: UUID) -> SportSession:
    """The session cannot be deleted or merged away until the reaction to it is committed."""
    get_db().execute(select(SportSession.id).filter_by(id=session_id).with_for_update(read=True, key_share=True))
    return get_visible_session(viewer_id=user.id, session_id=session_id)


def _can_delete(user: User, comment: Comment, session: SportSession) -> bool:
    return user.id in (comment.user_id, session.user_id)
