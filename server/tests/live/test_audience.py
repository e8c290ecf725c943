from datetime import timedelta

import pytest

from gustline.geography import Position, compute_distance_m
from tests.support.live import RIDE_LAT, RIDE_LON, SharedRide
from tests.support.riders import create_rider
from tests.support.sessions import add_block, add_follow
from tests.support.sockets import drain_payloads
from tests.support.spots import create_spot
from tests.support.viewers import ROLES_BY_VISIBILITY, VIEWER_ROLES, create_viewer

EXACT_POSITION = {"lat": RIDE_LAT, "lon": RIDE_LON}
MAP_URL = "/api/live/map?west=-6&south=35&east=-5&north=37"
SPOT_URL = "/api/live/spot?spotId=test-beach"
FEED_URL = "/api/live/feed?scope=everyone"

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def owner(app):
    create_spot(app, lat=36.02, lon=-5.62)
    return create_rider(app, default_visibility="public")


def create_mutual_follower(owner):
    viewer = create_viewer(owner, "follower")
    add_follow(owner, viewer)
    return viewer


def list_rides(viewer, url):
    return viewer.get(url).json["items"]


@pytest.mark.parametrize("role", VIEWER_ROLES)
@pytest.mark.parametrize("visibility", ["public", "followers"])
def test_ride_reaches_only_the_audience_of_its_visibility(owner, visibility, role):
    ride = SharedRide(owner, visibility=visibility).report()
    viewer = create_viewer(owner, role)
    is_expected = role in ROLES_BY_VISIBILITY[visibility]

    assert (viewer.get(ride.url).status_code == 200) == is_expected
    assert len(list_rides(viewer, FEED_URL)) == len(list_rides(viewer, SPOT_URL)) == is_expected
    assert len(list_rides(viewer, MAP_URL)) == (is_expected and role != "owner")


def test_anonymous_viewer_is_refused(client, owner):
    assert client.get(SharedRide(owner).report().url).status_code == 401


def test_ride_with_only_its_link_on_reaches_nobody(owner):
    ride = SharedRide(owner, visibility="private").report()

    assert create_mutual_follower(owner).get(ride.url).status_code == 404


def test_stricter_account_visibility_wins(app):
    owner = create_rider(app, default_visibility="followers")
    ride = SharedRide(owner, visibility="public").report()

    assert create_viewer(owner, "stranger").get(ride.url).status_code == 404


def test_mutual_follower_gets_the_exact_position(owner):
    ride = SharedRide(owner).report()

    detail = create_mutual_follower(owner).get(ride.url).json

    assert (detail["position"], detail["trace"]) == (EXACT_POSITION, [[[RIDE_LON, RIDE_LAT, 17]]])


@pytest.mark.parametrize("role", ["follower", "requester", "stranger", "moderator"])
def test_other_viewers_never_receive_the_exact_position(owner, role):
    ride = SharedRide(owner).report()
    viewer = create_viewer(owner, role)

    for url in (ride.url, FEED_URL, MAP_URL, SPOT_URL):
        text = viewer.get(url).text
        assert str(ride.session_id) in text
        assert "36.023" not in text
        assert "5.6234" not in text


@pytest.mark.parametrize(("lat", "lon"), [(RIDE_LAT, RIDE_LON), (78.2249, 15.6349), (-16.8049, 179.9999), (90, 10)])
def test_rounded_position_is_within_1_km(owner, lat, lon):
    ride = SharedRide(owner).report(lat=lat, lon=lon)

    position = create_viewer(owner, "stranger").get(ride.url).json["position"]

    assert compute_distance_m(Position(**position), lat, lon) < 1000


def test_narrow_viewport_does_not_reveal_the_exact_position(owner):
    SharedRide(owner).report()

    url = "/api/live/map?west=-5.6235&south=36.0234&east=-5.6234&north=36.0235"

    assert list_rides(create_viewer(owner, "stranger"), url) == []


@pytest.mark.parametrize("origin", [EXACT_POSITION, None])
def test_land_ride_has_no_position_near_its_start(owner, origin):
    ride = SharedRide(owner, sportId="running", origin=origin).report()
    viewer = create_mutual_follower(owner)

    detail = viewer.get(ride.url).json

    assert (detail["position"], detail["trace"], detail["spotId"]) == (None, [], None)
    assert list_rides(viewer, MAP_URL) == []


def test_land_trace_starts_outside_the_mask(clock, owner):
    ride = SharedRide(owner, sportId="running", origin=EXACT_POSITION).report()
    clock.shift(10)

    ride.report(lat=36.04)

    assert create_mutual_follower(owner).get(ride.url).json["trace"] == [[[RIDE_LON, 36.04, 17]]]


@pytest.mark.parametrize(("silence_min", "ride_count"), [(29, 1), (30, 0)])
def test_ride_is_live_for_30_minutes_after_its_last_fix(clock, owner, silence_min, ride_count):
    SharedRide(owner).report()
    clock.shift(timedelta(minutes=silence_min))

    assert len(list_rides(create_viewer(owner, "stranger"), FEED_URL)) == ride_count


def test_following_scope_leaves_out_strangers(app, owner):
    followed_ride = SharedRide(owner).report()
    SharedRide(create_rider(app, default_visibility="public")).report()

    rides = list_rides(create_viewer(owner, "follower"), "/api/live/feed?scope=following")

    assert [ride["sessionId"] for ride in rides] == [str(followed_ride.session_id)]


def test_each_socket_gets_the_precision_of_its_rider(owner, socket_server):
    viewers = [create_mutual_follower(owner), create_viewer(owner, "follower"), create_viewer(owner, "requester")]
    sockets = [socket_server.connect(viewer) for viewer in viewers]

    SharedRide(owner).report()

    positions = [[event["position"] for event in drain_payloads(socket, "live.position")] for socket in sockets]
    assert [len(received) for received in positions] == [1, 1, 0]
    assert (positions[0][0], positions[1][0]["lat"]) == (EXACT_POSITION, 36.02)


def test_block_stops_events_on_an_open_socket(owner, socket_server):
    viewer = create_mutual_follower(owner)
    socket = socket_server.connect(viewer)
    add_block(owner, viewer)

    SharedRide(owner).report()

    assert drain_payloads(socket, "live.position") == []


@pytest.mark.parametrize("fields", [{"token": None}, {"visibility": "private"}, {"endT": 1_700_000_000_000}])
def test_leaving_the_audience_removes_the_ride_at_once(owner, socket_server, fields):
    viewer = create_viewer(owner, "follower")
    socket = socket_server.connect(viewer)

    ride = SharedRide(owner).report().report(**fields)

    assert drain_payloads(socket, "live.ended") == [{"sessionId": str(ride.session_id)}]
    assert list_rides(viewer, FEED_URL) == []


def test_no_event_carries_a_position_older_than_30_minutes(clock, owner, socket_server):
    socket = socket_server.connect(create_viewer(owner, "follower"))
    ride = SharedRide(owner).report()
    clock.shift(timedelta(minutes=30))

    ride.report(fix=None)

    assert len(drain_payloads(socket, "live.position")) == 1
