"""The feed's statements. Each page takes the viewer's id, and the `start_at` and `id` that it starts before."""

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
    cast,
    exists,
    func,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.orm import aliased

from gustline.access.riders import is_rider_visible
from gustline.access.sessions import is_session_shared, is_session_visible
from gustline.accounts.models import User
from gustline.comments.reactions import select_reactions
from gustline.feed.schemas import SessionSummary
from gustline.prepared_statements import PreparedStatement, create_parameter
from gustline.sessions.models import SportSession
from gustline.social.models import Follow

PAGE_SIZE = 10


_viewer_id = create_parameter(1, Uuid())
_page_key = tuple_(create_parameter(2, DateTime(timezone=True)), create_parameter(3, Uuid()))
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
    authors = union_all(select(_viewer_id.label("user_id")), visible_followees).subquery()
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


def _prepare_page(name: str, page_ids: Select[UUID, Any]) -> PreparedStatement:
    """Select the fields of each `FeedItem`, apart from `preview`, and what `build_preview_json` needs for that."""
    page = page_ids.subquery()
    query = (
        select(
            *(getattr(SportSession, field) for field in SessionSummary.model_fields),
            User.display_name,
            User.avatar_media_id,
            *select_reactions(_viewer_id),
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
    return PreparedStatement(name, query)


FOLLOWEE_COUNT = PreparedStatement("followee_count", select(func.count()).select_from(_followee_ids.subquery()))

EVERYONE_PAGE = _prepare_page("everyone_page", _select_page_ids(_is_shared))
# Under an OR, PostgreSQL hashes the followees. As a join it compares each session with all of them.
FILTERED_FOLLOWING_PAGE = _prepare_page(
    "filtered_following_page",
    _select_page_ids(_is_shared, or_(SportSession.user_id == _viewer_id, SportSession.user_id.in_(_followee_ids))),
)
MERGED_FOLLOWING_PAGE = _prepare_page("merged_following_page", _select_merged_page_ids())
# Takes the rider's id as well.
RIDER_PAGE = _prepare_page("rider_page", _select_page_ids(SportSession.user_id == create_parameter(4, Uuid())))
