from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from gustline.access.sessions import get_visible_session
from gustline.access.views import build_session_view, build_track_json
from gustline.accounts.authentication import get_current_user
from gustline.sessions.changes import list_changes
from gustline.sessions.operations import run_operation
from gustline.sessions.restructuring import apply_merge, apply_split
from gustline.sessions.schemas import (
    OperationResponse,
    SessionChanges,
    SessionChangesQuery,
    SessionCreateRequest,
    SessionDeleteRequest,
    SessionMergeRequest,
    SessionSplitRequest,
    SessionUpdateRequest,
    SessionView,
    TrackResponse,
)
from gustline.sessions.service import apply_creation, apply_deletion, apply_update
from gustline.sessions.track_schemas import MAX_POINT_COUNT, POINTS_PER_BATCH, PointBatchRequest
from gustline.sessions.tracks import store_point_batch

blueprint = APIBlueprint("sessions", __name__, url_prefix="/api")

_BATCH_INDEX_RULE = f"<int(max={MAX_POINT_COUNT // POINTS_PER_BATCH}):batch_index>"


@blueprint.get("/session-changes")
@blueprint.input(SessionChangesQuery, location="query")
@blueprint.output(SessionChanges)
def list_session_changes(query_data: SessionChangesQuery) -> SessionChanges:
    return list_changes(user_id=get_current_user().id, after=query_data.after)


@blueprint.get("/sessions/<uuid:session_id>")
@blueprint.output(SessionView)
def get_session(session_id: UUID) -> SessionView:
    viewer_id = get_current_user().id
    return build_session_view(get_visible_session(viewer_id=viewer_id, session_id=session_id), viewer_id=viewer_id)


@blueprint.get("/sessions/<uuid:session_id>/track")
@blueprint.output(TrackResponse)
def get_session_track(session_id: UUID) -> Response:
    viewer_id = get_current_user().id
    session = get_visible_session(viewer_id=viewer_id, session_id=session_id)
    return Response(build_track_json(session, viewer_id=viewer_id), mimetype="application/json")


@blueprint.put(f"/sessions/<uuid:session_id>/tracks/<uuid:track_id>/batches/{_BATCH_INDEX_RULE}")
@blueprint.input(PointBatchRequest)
@blueprint.output(EmptySchema, status_code=204)
def upload_point_batch(session_id: UUID, track_id: UUID, batch_index: int, json_data: PointBatchRequest) -> None:
    user_id = get_current_user().id
    store_point_batch(
        user_id=user_id, session_id=session_id, track_id=track_id, batch_index=batch_index, batch=json_data
    )


@blueprint.post("/sessions/<uuid:session_id>/create")
@blueprint.input(SessionCreateRequest)
@blueprint.output(OperationResponse)
def create_session(session_id: UUID, json_data: SessionCreateRequest) -> OperationResponse:
    return run_operation(apply_creation, user=get_current_user(), session_id=session_id, request=json_data)


@blueprint.post("/sessions/<uuid:session_id>/update")
@blueprint.input(SessionUpdateRequest)
@blueprint.output(OperationResponse)
def update_session(session_id: UUID, json_data: SessionUpdateRequest) -> OperationResponse:
    return run_operation(apply_update, user=get_current_user(), session_id=session_id, request=json_data)


@blueprint.post("/sessions/<uuid:session_id>/delete")
@blueprint.input(SessionDeleteRequest)
@blueprint.output(OperationResponse)
def delete_session(session_id: UUID, json_data: SessionDeleteRequest) -> OperationResponse:
    return run_operation(apply_deletion, user=get_current_user(), session_id=session_id, request=json_data)


@blueprint.post("/sessions/<uuid:session_id>/split")
@blueprint.input(SessionSplitRequest)
@blueprint.output(OperationResponse)
def split_session(session_id: UUID, json_data: SessionSplitRequest) -> OperationResponse:
    return run_operation(apply_split, user=get_current_user(), session_id=session_id, request=json_data)


@blueprint.post("/sessions/<uuid:session_id>/merge")
@blueprint.input(SessionMergeRequest)
@blueprint.output(OperationResponse)
def merge_sessions(session_id: UUID, json_data: SessionMergeRequest) -> OperationResponse:
    return run_operation(apply_merge, user=get_current_user(), session_id=session_id, request=json_data)
