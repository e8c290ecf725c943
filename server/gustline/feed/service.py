from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, literal, select, true, union_all
from sqlalchemy.orm import aliased, joinedload

from gustline.access.sessions import is_session_shared, is_session_visible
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
MAX_MERGED_FOLLOWEE_COUNT = 200
# A session dated further ahead would stay at the top of every feed.
MAX_CLOCK_SKEW = timedelta(days=1)

_earlier = aliased(SportSession)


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
    query = select(SportSession, _has_record_jump(viewer)).options(joinedload(SportSession.owner))
    query = query.where(SportSession.id.in_(session_ids)).order_by(SportSession.start_at.desc(), SportSession.id.desc())
    rows = get_db().execute(query).all()
    reactions_by_id = count_reactions(viewer=viewer, session_ids=session_ids)
    items = [
        FeedItem.model_construct(
            **dict(build_session_view(session, viewer_id=viewer.id)),
            reactions=reactions_by_id[session.id],
            has_record_jump=has_record_jump,
        )
        for session, has_record_jump in rows
        if session.id in reactions_by_id
    ]
    next_cursor = build_next_cursor(items, PAGE_SIZE, lambda item: (item.start_at, item.id))
    return FeedPage(items=items, next_cursor=next_cursor, following_count=following_count)


def _has_record_jump(viewer: User) -> ColumnElement[bool]:
    """True if the session's best jump beats those of all the owner's earlier sessions that `viewer` may see."""
    has_earlier_jump = exists().where(
        _earlier.user_id == SportSession.user_id,
        _earlier.start_at < SportSession.start_at,
        _earlier.best_jump_height_m.is_not(None),
        is_session_shared(viewer.id, _earlier),
    )
    has_higher_jump = has_earlier_jump.where(_earlier.best_jump_height_m >= SportSession.best_jump_height_m)
    return and_(SportSession.best_jump_height_m.is_not(None), ~has_higher_jump, has_earlier_jump)
