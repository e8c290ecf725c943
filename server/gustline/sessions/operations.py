"""What the five operations share: one at a time for each user, and at most once each."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from gustline.accounts.models import User
from gustline.database import get_db
from gustline.errors import ConflictError, NotFoundError
from gustline.realtime.service import publish_event
from gustline.reservations.service import reserve_ids
from gustline.sessions.changes import increment_change_counter
from gustline.sessions.models import SessionDeletion, SessionOperation, SportSession
from gustline.sessions.schemas import (
    OperationRequest,
    OperationResponse,
    SessionMergeRequest,
    SessionResponse,
    SessionSplitRequest,
)

Request = TypeVar("Request", bound=OperationRequest)


def run_operation(
    apply_operation: Callable[[User, UUID, Request], bool], *, user: User, session_id: UUID, request: Request
) -> OperationResponse:
    """Call `apply_operation` unless the operation has a receipt. It returns False if a conflict stops it."""
    db, user_id = get_db(), user.id
    # The counter's row lock makes the user's other operations, and a retry of this one, wait for the commit.
    increment_change_counter(user_id)
    receipt = db.get(SessionOperation, (user_id, request.operation_id))
    if receipt is None:
        is_applied = apply_operation(user, session_id, request)
        receipt = SessionOperation(user_id=user_id, id=request.operation_id, is_undone=not is_applied)
        db.add(receipt)
        publish_event(user_ids=[user_id], event_type="sessions.changed", payload={})
    session_ids = [session_id]
    if isinstance(request, SessionSplitRequest | SessionMergeRequest):
        session_ids.append(request.other_session_id)
    sessions = db.scalars(select(SportSession).where(SportSession.user_id == user_id, SportSession.id.in_(session_ids)))
    return OperationResponse(
        is_undone=receipt.is_undone,
        sessions=[SessionResponse.model_validate(session) for session in sessions],
        deleted_ids=[session_id for session_id in session_ids if is_deleted(user_id, session_id)],
    )


def is_deleted(user_id: UUID, session_id: UUID) -> bool:
    return get_db().get(SessionDeletion, (user_id, session_id)) is not None


def find_own_session(user_id: UUID, session_id: UUID) -> SportSession | None:
    """Return None if the session is deleted. Raise NotFoundError if the user has never had it."""
    session = get_db().get(SportSession, session_id)
    if session and session.user_id == user_id:
        return session
    if is_deleted(user_id, session_id):
        return None
    raise NotFoundError("not_found", "We could not find that session.")


def check_id_is_free(user_id: UUID, session_id: UUID) -> None:
    if not reserve_ids(user_id=user_id, ids=[session_id]) or get_db().get(SportSession, session_id) is not None:
        raise ConflictError("session_exists", "This session has already been uploaded.")
