"""Finding riders, and what one rider sees of another."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, case, exists, func, or_, select
from sqlalchemy.orm import aliased

from gustline.access.riders import is_following, is_rider_visible
from gustline.access.sessions import is_session_visible
from gustline.accounts.models import User
from gustline.database import get_db
from gustline.errors import NotFoundError
from gustline.pagination import build_next_cursor, is_after_cursor
from gustline.sessions.models import SportSession
from gustline.social.models import Block, Follow
from gustline.social.schemas import ListedRider, RiderPage, RiderProfile, SportRecords

PAGE_SIZE = 30
MAX_SUGGESTION_COUNT = 10
# Suggestions come from the authors of this many of the newest public sessions.
SUGGESTION_SESSION_COUNT = 200


def get_visible_rider(*, viewer: User, rider_id: UUID) -> User:
    """Raise the same NotFoundError for a rider who is absent, deleted, or on either side of a block."""
    rider = get_db().scalar(select(User).where(User.id == rider_id, is_rider_visible(viewer.id, User.id)))
    if rider is None:
        raise NotFoundError("not_found", "We could not find that rider.")
    return rider


def search_riders(*, viewer: User, text: str) -> RiderPage:
    """Match names, ignoring case and accents, followees first. An empty `text` lists followees and followers."""
    is_followed = is_following(viewer.id, User.id)
    is_match = (
        func.strpos(func.lower(func.unaccent(User.display_name)), func.lower(func.unaccent(text))) > 0
        if text
        else or_(is_followed, is_following(User.id, viewer.id))
    )
    query = _select_riders(viewer).where(is_match, User.id != viewer.id, is_rider_visible(viewer.id, User.id))
    return _build_page(get_db().execute(query.order_by(is_followed.desc(), User.display_name).limit(PAGE_SIZE)).all())


def list_suggested_riders(*, viewer: User) -> RiderPage:
    """List recently active public riders, those who share a sport with the viewer first."""
    recent_author_ids = (
        select(SportSession.user_id)
        .where(SportSession.visibility == "public", ~SportSession.is_hidden)
        .order_by(SportSession.start_at.desc())
        .limit(SUGGESTION_SESSION_COUNT)
    )
    query = (
        _select_riders(viewer)
        .where(User.id.in_(recent_author_ids), User.id != viewer.id, is_rider_visible(viewer.id, User.id))
        .order_by(User.sport_ids.overlap(viewer.sport_ids).desc(), User.display_name)
    )
    return _build_page(get_db().execute(query.limit(MAX_SUGGESTION_COUNT)).all())


def get_rider_profile(*, viewer: User, rider_id: UUID) -> RiderProfile:
    get_visible_rider(viewer=viewer, rider_id=rider_id)
    query = _select_riders(viewer).add_columns(
        is_following(User.id, viewer.id).label("follows_viewer"),
        _count_follows(viewer, Follow.followee_id == rider_id, Follow.follower_id).label("follower_count"),
        _count_follows(viewer, Follow.follower_id == rider_id, Follow.followee_id).label("following_count"),
    )
    row = get_db().execute(query.where(User.id == rider_id)).one()
    return RiderProfile(**row._asdict(), records=_compute_records(viewer, rider_id))


def list_followers(*, viewer: User, rider_id: UUID, cursor: str | None) -> RiderPage:
    get_visible_rider(viewer=viewer, rider_id=rider_id)
    return _list_follows(viewer, Follow.follower_id, (Follow.followee_id == rider_id) & Follow.is_approved, cursor)


def list_followees(*, viewer: User, rider_id: UUID, cursor: str | None) -> RiderPage:
    get_visible_rider(viewer=viewer, rider_id=rider_id)
    return _list_follows(viewer, Follow.followee_id, (Follow.follower_id == rider_id) & Follow.is_approved, cursor)


def list_follow_requests(*, viewer: User, cursor: str | None) -> RiderPage:
    return _list_follows(viewer, Follow.follower_id, (Follow.followee_id == viewer.id) & ~Follow.is_approved, cursor)


def list_blocked_riders(*, viewer: User, cursor: str | None) -> RiderPage:
    query = _select_riders(viewer).join(Block, Block.blocked_id == User.id)
    return _load_page(query.where(Block.blocker_id == viewer.id, User.deleted_at.is_(None)), Block, cursor)


def _select_riders(viewer: User) -> Select[*tuple[Any, ...]]:
    own_follow = aliased(Follow)
    has_requested = exists().where(own_follow.follower_id == viewer.id, own_follow.followee_id == User.id)
    status = case((is_following(viewer.id, User.id), "following"), (has_requested, "requested"), else_="none")
    return select(
        User.id,
        User.display_name,
        User.avatar_media_id,
        User.sport_ids,
        User.requires_follow_approval,
        status.label("follow_status"),
    )


def _count_follows(
    viewer: User, condition: ColumnElement[bool], other_id: SQLColumnExpression[UUID]
) -> ColumnElement[int]:
    query = select(func.count()).select_from(Follow)
    return query.where(condition, Follow.is_approved, is_rider_visible(viewer.id, other_id)).scalar_subquery()


def _list_follows(
    viewer: User, listed_id: SQLColumnExpression[UUID], condition: ColumnElement[bool], cursor: str | None
) -> RiderPage:
    query = _select_riders(viewer).join(Follow, listed_id == User.id)
    return _load_page(query.where(condition, is_rider_visible(viewer.id, User.id)), Follow, cursor)


def _load_page(query: Select[*tuple[Any, ...]], relation: type[Follow] | type[Block], cursor: str | None) -> RiderPage:
    query = query.add_columns(relation.created_at).where(is_after_cursor(cursor, relation.created_at, User.id))
    rows = get_db().execute(query.order_by(relation.created_at.desc(), User.id.desc()).limit(PAGE_SIZE)).all()
    return _build_page(rows, build_next_cursor(rows, PAGE_SIZE, lambda row: (row.created_at, row.id)))


def _build_page(rows: Sequence[Row[*tuple[Any, ...]]], next_cursor: str | None = None) -> RiderPage:
    return RiderPage(items=[ListedRider.model_validate(row) for row in rows], next_cursor=next_cursor)


def _compute_records(viewer: User, rider_id: UUID) -> list[SportRecords]:
    query = (
        select(
            SportSession.sport_id,
            func.count().label("session_count"),
            func.max(SportSession.max_speed_ms).label("max_speed_ms"),
            func.max(SportSession.best_jump_height_m).label("best_jump_height_m"),
            func.max(SportSession.distance_m).label("max_distance_m"),
        )
        .where(SportSession.user_id == rider_id, is_session_visible(viewer.id))
        .group_by(SportSession.sport_id)
        .order_by(func.count().desc(), SportSession.sport_id)
    )
    return [SportRecords.model_validate(row) for row in get_db().execute(query)]
