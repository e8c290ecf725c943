"""The feed's statements. They are built once, since building one takes longer than running it."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    Subquery,
    Text,
    Uuid,
    and_,
    bindparam,
    cast,
    exists,
    func,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.orm import Bundle, aliased

from gustline.access.riders import is_rider_visible
from gustline.access.sessions import is_session_shared, is_session_visible
from gustline.accounts.models import User
from gustline.comments.reactions import select_reactions
from gustline.feed.schemas import SessionSummary
from gustline.schemas import RiderSummary
from gustline.sessions.models import SportSession
from gustline.social.models import Follow

PAGE_SIZE = 10

PageStatement = Select[*tuple[Any, ...]]

_viewer_id = bindparam("viewer_id", type_=Uuid)
_page_key = tuple_(bindparam("before_at", type_=DateTime(timezone=True)), bindparam("before_id", type_=Uuid))
_newest_first = (SportSession.start_at.desc(), SportSession.id.desc())
_is_shared = SportSession.visibility != "private"
_followee_ids = select(Follow.followee_id).where(Follow.follower_id == _viewer_id, Follow.is_approved)


def _select_newest(*conditions: ColumnElement[bool], count: int = PAGE_SIZE) -> Select[UUID, datetime]:
    is_on_page = tuple_(SportSession.start_at, SportSession.id) < _page_key
    query = select(SportSession.id, SportSession.start_at).where(*conditions, is_on_page)
    return query.order_by(*_newest_first).limit(count)


def _select_page_ids(*conditions: ColumnElement[bool]) -> Select[UUID, datetime]:
    return _select_newest(*conditions, is_session_visible(_viewer_id))


def _merge_newest_sessions(authors: Subquery, *, count_per_author: int) -> Select[UUID, UUID]:
    """Read the newest sessions of each of `authors`, and return `id` and `user_id` of the newest among those."""
    is_by_author = SportSession.user_id == authors.c.user_id
    is_visible = is_session_shared(_viewer_id, SportSession)
    newest = _select_newest(_is_shared, is_by_author, is_visible, count=count_per_author).lateral()
    merged = select(newest.c.id, authors.c.user_id).select_from(authors.join(newest, true()))
    return merged.order_by(newest.c.start_at.desc(), newest.c.id.desc()).limit(PAGE_SIZE)


def _select_merged_page_ids() -> Select[UUID, UUID]:
    """Only the `PAGE_SIZE` authors whose newest session is latest can be on the page, so only theirs are merged."""
    visible_followees = _followee_ids.where(is_rider_visible(_viewer_id, Follow.followee_id))
    authors = union_all(select(cast(_viewer_id, Uuid).label("user_id")), visible_followees).subquery()
    latest_authors = _merge_newest_sessions(authors, count_per_author=1).subquery()
    return _merge_newest_sessions(latest_authors, count_per_author=PAGE_SIZE)


def _has_record_jump() -> ColumnElement[bool]:
    """True if the session's best jump beats those of all the owner's earlier sessions that the viewer may see."""
    earlier = aliased(SportSession)
    has_earlier_jump = exists().where(
        earlier.user_id == SportSession.user_id,
        earlier.start_at < SportSession.start_at,
        earlier.best_jump_height_m.is_not(None),
        is_session_shared(_viewer_id, earlier),
    )
    has_higher_jump = has_earlier_jump.where(earlier.best_jump_height_m >= SportSession.best_jump_height_m)
    return and_(SportSession.best_jump_height_m.is_not(None), ~has_higher_jump, has_earlier_jump)


def _select_page(page_ids: Select[UUID, Any]) -> PageStatement:
    """Select the fields of each `FeedItem`, apart from `preview`, and what `build_preview_json` needs for that."""
    page = page_ids.subquery()
    return (
        select(
            *(getattr(SportSession, name) for name in SessionSummary.model_fields),
            Bundle("owner", *(getattr(User, name) for name in RiderSummary.model_fields)),
            select_reactions(_viewer_id),
            _has_record_jump().label("has_record_jump"),
            cast(SportSession.preview, Text).label("preview_json"),
            SportSession.user_id,
            SportSession.endpoints,
        )
        .select_from(SportSession)
        .join(page, page.c.id == SportSession.id)
        .join(SportSession.owner)
        .order_by(*_newest_first)
    )


FOLLOWEE_COUNT = select(func.count()).select_from(_followee_ids.subquery())

# Each takes `viewer_id`, `before_at` and `before_id`.
EVERYONE_PAGE = _select_page(_select_page_ids(_is_shared))
# Under an OR, PostgreSQL hashes the followees. As a join it compares each session with all of them.
FILTERED_FOLLOWING_PAGE = _select_page(
    _select_page_ids(_is_shared, or_(SportSession.user_id == _viewer_id, SportSession.user_id.in_(_followee_ids)))
)
MERGED_FOLLOWING_PAGE = _select_page(_select_merged_page_ids())
RIDER_PAGE = _select_page(_select_page_ids(SportSession.user_id == bindparam("rider_id")))
