from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, literal, select, true, union_all
from sqlalchemy.orm import joinedload

from gustline.access.sessions import is_session_visible
from gustline.access.views import build_session_view
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.comments.service import count_reactions
from gustline.database import get_db
from gustline.feed.schemas import FeedItem, FeedPage, FeedScope
from gustline.pagination import build_next_cursor, is_after_cursor
from gustline.sessions.models import SportSession
from gustline.social.models import Follow
from gustline.social.riders import get_visible_rider

PAGE_SIZE = 10
# Up to this many followees, reading the newest sessions of each is faster than filtering everyone's.
MAX_MERGED_FOLLOWEE_COUNT = 120
# A session dated further ahead would stay at the top of every feed.
MAX_CLOCK_SKEW = timedelta(days=1)


def get_feed_page(*, viewer: User, scope: FeedScope, cursor: str | None) -> FeedPage:
    """A viewer who follows nobody gets everyone's sessions in both scopes."""
    followee_ids = select(Follow.followee_id).where(Follow.follower_id == viewer.id, Follow.is_approved)
    following_count = get_db().execute(select(func.count()).select_from(followee_ids.subquery())).scalar_one()
    author_ids = union_all(followee_ids, select(literal(viewer.id)))
    is_shared = SportSession.visibility != "private"

    if scope == "everyone" or following_count == 0:
        page_ids = _select_page_ids(viewer, cursor, is_shared)
    elif following_count > MAX_MERGED_FOLLOWEE_COUNT:
        page_ids = _select_page_ids(viewer, cursor, is_shared, SportSession.user_id.in_(author_ids))
    else:
        authors = author_ids.subquery()
        newest = _select_page_ids(viewer, cursor, is_shared, SportSession.user_id == authors.c.followee_id)
        newest_by_author = newest.add_columns(SportSession.start_at).lateral()
        merged = select(newest_by_author.c.id).select_from(authors.join(newest_by_author, true()))
        page_ids = merged.order_by(newest_by_author.c.start_at.desc(), newest_by_author.c.id.desc()).limit(PAGE_SIZE)
    return _load_page(viewer, page_ids, following_count)


def list_rider_sessions(*, viewer: User, rider_id: UUID, cursor: str | None) -> FeedPage:
    get_visible_rider(viewer=viewer, rider_id=rider_id)
    return _load_page(viewer, _select_page_ids(viewer, cursor, SportSession.user_id == rider_id))


def _select_page_ids(viewer: User, cursor: str | None, *conditions: ColumnElement[bool]) -> Select[UUID]:
    return (
        select(SportSession.id)
        .where(*conditions, is_session_visible(viewer.id), SportSession.start_at < get_now() + MAX_CLOCK_SKEW)
        .where(is_after_cursor(cursor, SportSession.start_at, SportSession.id))
        .order_by(SportSession.start_at.desc(), SportSession.id.desc())
        .limit(PAGE_SIZE)
    )


def _load_page(viewer: User, page_ids: Select[UUID], following_count: int | None = None) -> FeedPage:
    session_ids = get_db().scalars(page_ids).all()
    query = select(SportSession).options(joinedload(SportSession.owner)).where(SportSession.id.in_(session_ids))
    sessions = get_db().scalars(query.order_by(SportSession.start_at.desc(), SportSession.id.desc())).all()
    reactions_by_id = count_reactions(viewer=viewer, session_ids=session_ids)
    record_ids = _find_record_jump_ids(viewer, sessions)
    items = [
        FeedItem.model_construct(
            **dict(build_session_view(session, viewer_id=viewer.id)),
            reactions=reactions_by_id[session.id],
            has_record_jump=session.id in record_ids,
        )
        for session in sessions
        if session.id in reactions_by_id
    ]
    next_cursor = build_next_cursor(sessions, PAGE_SIZE, lambda session: (session.start_at, session.id))
    return FeedPage(items=items, next_cursor=next_cursor, following_count=following_count)


def _find_record_jump_ids(viewer: User, sessions: Sequence[SportSession]) -> set[UUID]:
    owner_ids = {session.user_id for session in sessions if session.best_jump_height_m}
    earlier_best = func.max(SportSession.best_jump_height_m).over(
        partition_by=SportSession.user_id, order_by=SportSession.start_at, rows=(None, -1)
    )
    history = (
        select(SportSession.id, (SportSession.best_jump_height_m > earlier_best).label("is_record"))
        .where(SportSession.user_id.in_(owner_ids), is_session_visible(viewer.id))
        .subquery()
    )
    return set(get_db().scalars(select(history.c.id).where(history.c.is_record)))
