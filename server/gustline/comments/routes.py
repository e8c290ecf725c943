from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from gustline.accounts.authentication import get_current_user
from gustline.comments import service
from gustline.comments.schemas import CommentPage, CommentRequest, Reactions
from gustline.pagination import PageQuery
from gustline.rate_limits.service import limit_by_user

blueprint = APIBlueprint("comments", __name__, url_prefix="/api")


@blueprint.get("/sessions/<uuid:session_id>/reactions")
@blueprint.output(Reactions)
def get_session_reactions(session_id: UUID) -> Reactions:
    return service.get_reactions(viewer=get_current_user(), session_id=session_id)


@blueprint.put("/sessions/<uuid:session_id>/like")
@blueprint.output(EmptySchema, status_code=204)
@limit_by_user("600 per hour")
def like_session(session_id: UUID) -> None:
    service.like_session(user=get_current_user(), session_id=session_id)


@blueprint.delete("/sessions/<uuid:session_id>/like")
@blueprint.output(EmptySchema, status_code=204)
def unlike_session(session_id: UUID) -> None:
    service.unlike_session(user=get_current_user(), session_id=session_id)


@blueprint.get("/sessions/<uuid:session_id>/comments")
@blueprint.input(PageQuery, location="query")
@blueprint.output(CommentPage)
def list_comments(session_id: UUID, query_data: PageQuery) -> CommentPage:
    return service.list_comments(viewer=get_current_user(), session_id=session_id, cursor=query_data.cursor)


@blueprint.post("/sessions/<uuid:session_id>/comments")
@blueprint.input(CommentRequest)
@blueprint.output(Reactions)
@limit_by_user("120 per hour")
def add_comment(session_id: UUID, json_data: CommentRequest) -> Reactions:
    return service.add_comment(
        user=get_current_user(), session_id=session_id, comment_id=json_data.id, text=json_data.text
    )


@blueprint.delete("/comments/<uuid:comment_id>")
@blueprint.output(Reactions)
def delete_comment(comment_id: UUID) -> Reactions:
    return service.delete_comment(user=get_current_user(), comment_id=comment_id)
