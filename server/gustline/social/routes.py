from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from gustline.accounts.authentication import get_current_user
from gustline.pagination import PageQuery
from gustline.rate_limits.service import limit_by_user
from gustline.social import riders, service
from gustline.social.schemas import RiderPage, RiderProfile, RiderSearchQuery

blueprint = APIBlueprint("social", __name__, url_prefix="/api")


@blueprint.get("/riders")
@blueprint.input(RiderSearchQuery, location="query")
@blueprint.output(RiderPage)
def search_riders(query_data: RiderSearchQuery) -> RiderPage:
    return riders.search_riders(viewer=get_current_user(), text=query_data.query)


@blueprint.get("/rider-suggestions")
@blueprint.output(RiderPage)
def list_suggested_riders() -> RiderPage:
    return riders.list_suggested_riders(viewer=get_current_user())


@blueprint.get("/riders/<uuid:rider_id>")
@blueprint.output(RiderProfile)
def get_rider_profile(rider_id: UUID) -> RiderProfile:
    return riders.get_rider_profile(viewer=get_current_user(), rider_id=rider_id)


@blueprint.get("/riders/<uuid:rider_id>/followers")
@blueprint.input(PageQuery, location="query")
@blueprint.output(RiderPage)
def list_followers(rider_id: UUID, query_data: PageQuery) -> RiderPage:
    return riders.list_followers(viewer=get_current_user(), rider_id=rider_id, cursor=query_data.cursor)


@blueprint.get("/riders/<uuid:rider_id>/following")
@blueprint.input(PageQuery, location="query")
@blueprint.output(RiderPage)
def list_followees(rider_id: UUID, query_data: PageQuery) -> RiderPage:
    return riders.list_followees(viewer=get_current_user(), rider_id=rider_id, cursor=query_data.cursor)


@blueprint.put("/follows/<uuid:rider_id>")
@blueprint.output(EmptySchema, status_code=204)
@limit_by_user("200 per hour")
def follow_rider(rider_id: UUID) -> None:
    service.follow_rider(user=get_current_user(), rider_id=rider_id)


@blueprint.delete("/follows/<uuid:rider_id>")
@blueprint.output(EmptySchema, status_code=204)
def unfollow_rider(rider_id: UUID) -> None:
    service.delete_follow(follower_id=get_current_user().id, followee_id=rider_id)


@blueprint.get("/follow-requests")
@blueprint.input(PageQuery, location="query")
@blueprint.output(RiderPage)
def list_follow_requests(query_data: PageQuery) -> RiderPage:
    return riders.list_follow_requests(viewer=get_current_user(), cursor=query_data.cursor)


@blueprint.put("/followers/<uuid:rider_id>")
@blueprint.output(EmptySchema, status_code=204)
def approve_follower(rider_id: UUID) -> None:
    service.approve_follower(user=get_current_user(), rider_id=rider_id)


@blueprint.delete("/followers/<uuid:rider_id>")
@blueprint.output(EmptySchema, status_code=204)
def remove_follower(rider_id: UUID) -> None:
    """Remove a follower, or decline their request."""
    service.delete_follow(follower_id=rider_id, followee_id=get_current_user().id)


@blueprint.get("/blocks")
@blueprint.input(PageQuery, location="query")
@blueprint.output(RiderPage)
def list_blocked_riders(query_data: PageQuery) -> RiderPage:
    return riders.list_blocked_riders(viewer=get_current_user(), cursor=query_data.cursor)


@blueprint.put("/blocks/<uuid:rider_id>")
@blueprint.output(EmptySchema, status_code=204)
def block_rider(rider_id: UUID) -> None:
    service.block_rider(user=get_current_user(), rider_id=rider_id)


@blueprint.delete("/blocks/<uuid:rider_id>")
@blueprint.output(EmptySchema, status_code=204)
def unblock_rider(rider_id: UUID) -> None:
    service.unblock_rider(user=get_current_user(), rider_id=rider_id)
