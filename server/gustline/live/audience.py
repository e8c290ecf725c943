"""Live rides as signed-in riders see them. Followers get socket events; the app polls for everyone else."""

from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Uuid, exists, or_, select, true
from sqlalchemy.orm import contains_eager

from gustline.access.live import create_position_filter, is_live_ride_visible, is_position_exact
from gustline.access.riders import is_following
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db
from gustline.errors import NotFoundError
from gustline.geography import Viewport, is_in_viewport
from gustline.live.lifetimes import compute_age_sec
from gustline.live.models import LiveRide
from gustline.live.schemas import LiveRideDetail, LiveRideList, LiveRideView
from gustline.live.traces import read_trace
from gustline.prepared_statements import PreparedStatement, create_parameter
from gustline.realtime.models import SocketLease
from gustline.realtime.service import publish_event, publish_event_variants
from gustline.social.models import Follow

MAX_FEED_RIDE_COUNT = 10
MAX_MAP_RIDE_COUNT = 200

_STORED_FIELD_NAMES = LiveRideView.model_fields.keys() - {"position", "is_exact", "age_sec"}

# Takes the ride's id, its owner's id and the current time. The owner's id follows from the ride's, but as an argument
# it turns each join into an index lookup; without it, stale table statistics make PostgreSQL scan every user.
_RECIPIENTS = PreparedStatement(
    "live_recipients",
    select(Follow.follower_id, is_position_exact(Follow.follower_id))
    .select_from(LiveRide)
    .join(LiveRide.owner)
    .join(Follow, Follow.followee_id == LiveRide.user_id)
    .where(LiveRide.session_id == create_parameter(1, Uuid()), LiveRide.user_id == create_parameter(2, Uuid()))
    .where(Follow.is_approved, exists().where(SocketLease.user_id == Follow.follower_id))
    .where(is_live_ride_visible(Follow.follower_id, create_parameter(3, DateTime(timezone=True)))),
)


def list_feed_rides(*, viewer: User, scope: str) -> LiveRideList:
    """As in the feed, a viewer who follows nobody gets everyone's rides in both scopes."""
    follows_nobody = ~exists().where(Follow.follower_id == viewer.id, Follow.is_approved)
    is_in_scope = true() if scope == "everyone" else or_(_is_own_or_followed(viewer), follows_nobody)
    return _list_rides(viewer, is_in_scope, limit=MAX_FEED_RIDE_COUNT)


def list_viewport_rides(*, viewer: User, viewport: Viewport) -> LiveRideList:
    is_inside = is_in_viewport(LiveRide.rounded_lat, LiveRide.rounded_lon, viewport)
    return _list_rides(viewer, is_inside, LiveRide.user_id != viewer.id, limit=MAX_MAP_RIDE_COUNT)


def list_spot_rides(*, viewer: User, spot_id: str) -> LiveRideList:
    return _list_rides(viewer, LiveRide.spot_id == spot_id, limit=MAX_MAP_RIDE_COUNT)


def get_ride_detail(*, viewer: User, session_id: UUID) -> LiveRideDetail:
    """Raise the same NotFoundError for a ride that is over and one that the viewer may not see."""
    rows = _load_rides(viewer, LiveRide.session_id == session_id, limit=1)
    if not rows:
        raise NotFoundError("not_live", "This ride is not live.")
    ride, is_exact = rows[0]
    trace = read_trace(ride, create_position_filter(ride, is_exact=is_exact, viewer_id=viewer.id))
    return LiveRideDetail(**dict(_build_view(ride, is_exact=is_exact, viewer_id=viewer.id)), trace=trace)


def publish_position(ride: LiveRide) -> None:
    recipients = _list_recipients(ride)
    variants = []
    for is_exact in set(recipients.values()):
        user_ids = [user_id for user_id in recipients if recipients[user_id] == is_exact]
        variants.append((user_ids, _build_view(ride, is_exact=is_exact)))
    publish_event_variants(event_type="live.position", variants=variants)


def publish_removal(ride: LiveRide) -> None:
    """Call it before changing `ride`, while its audience can still be determined."""
    publish_event(user_ids=_list_recipients(ride), event_type="live.ended", payload={"sessionId": ride.session_id})


def _list_recipients(ride: LiveRide) -> dict[UUID, bool]:
    """Return, for each connected follower who may see `ride` now, whether they get the exact position."""
    if ride.visibility == "private":
        return {}
    return dict(_RECIPIENTS.execute(ride.session_id, ride.user_id, get_now()).all())


def _is_own_or_followed(viewer: User) -> ColumnElement[bool]:
    return or_(LiveRide.user_id == viewer.id, is_following(viewer.id, LiveRide.user_id))


def _list_rides(viewer: User, *conditions: ColumnElement[bool], limit: int) -> LiveRideList:
    rows = _load_rides(viewer, *conditions, limit=limit)
    return LiveRideList(items=[_build_view(ride, is_exact=is_exact, viewer_id=viewer.id) for ride, is_exact in rows])


def _load_rides(viewer: User, *conditions: ColumnElement[bool], limit: int) -> list[tuple[LiveRide, bool]]:
    """Followed riders come first. The order does not change with each report, so that a list keeps its order."""
    query = (
        select(LiveRide, is_position_exact(viewer.id))
        .join(LiveRide.owner)
        .options(contains_eager(LiveRide.owner))
        .where(*conditions, is_live_ride_visible(viewer.id, get_now()))
        .order_by(_is_own_or_followed(viewer).desc(), User.display_name, LiveRide.session_id)
    )
    return [(ride, is_exact) for ride, is_exact in get_db().execute(query.limit(limit))]


def _build_view(ride: LiveRide, *, is_exact: bool, viewer_id: UUID | None = None) -> LiveRideView:
    if ride.lat is None or ride.lon is None or ride.last_at is None:
        raise ValueError(f"live ride {ride.session_id} has no fix, so is_live_ride_visible must exclude it")
    return LiveRideView(
        **{name: getattr(ride, name) for name in _STORED_FIELD_NAMES},
        position=create_position_filter(ride, is_exact=is_exact, viewer_id=viewer_id)(ride.lat, ride.lon),
        is_exact=is_exact,
        age_sec=compute_age_sec(ride.last_at),
    )
