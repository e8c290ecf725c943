"""What saving, merging and deleting a session do to its live ride."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.live import RIDE_LAT, RIDE_LON, SharedRide
from tests.support.riders import create_rider
from tests.support.sessions import (
    START_AT,
    add_follow,
    delete_session,
    merge_sessions,
    send_creation,
    split_session,
    upload_track,
)
from tests.support.sockets import drain_payloads
from tests.support.viewers import create_viewer

LIST_URLS = ["/api/live/feed?scope=everyone", "/api/live/map?west=-6&south=35&east=-5&north=37"]
END_LAT = RIDE_LAT + 0.02

pytestmark = pytest.mark.usefixtures("clock")


def save_ride(ride, *, start_hour=0):
    track = upload_track(ride.rider, ride.session_id, start_at=START_AT + timedelta(hours=start_hour))
    return send_creation(ride.rider, ride.session_id, track).json["sessions"][0]


def merge_rides(*rides):
    """Merge from the last ride backwards, so that the last passes through every other session."""
    *earlier_sessions, merged = [save_ride(ride, start_hour=index) for index, ride in enumerate(rides)]
    for session in reversed(earlier_sessions):
        start_at = START_AT + timedelta(hours=earlier_sessions.index(session))
        [merged] = merge_sessions(rides[0].rider, session, merged, start_at=start_at).json["sessions"]
    return merged


def list_link_statuses(rides):
    return [ride.read_link()["status"] for ride in rides]


@pytest.fixture
def land_ride(app):
    """A run whose last position is 2 km from its start."""
    owner = create_rider(app, default_visibility="public")
    return SharedRide(owner, sportId="running", origin={"lat": RIDE_LAT, "lon": RIDE_LON}).report(lat=END_LAT)


@pytest.fixture
def mutual_follower(land_ride):
    viewer = create_viewer(land_ride.rider, "follower")
    add_follow(land_ride.rider, viewer)
    assert viewer.get(land_ride.url).json["position"]["lat"] == END_LAT
    return viewer


@pytest.mark.parametrize("end_ride", [SharedRide.finish, save_ride])
def test_ended_land_ride_cannot_be_fetched(land_ride, mutual_follower, end_ride):
    end_ride(land_ride)

    assert mutual_follower.get(land_ride.url).status_code == 404
    assert [mutual_follower.get(url).json["items"] for url in LIST_URLS] == [[], []]


@pytest.mark.parametrize("end_ride", [SharedRide.finish, save_ride])
def test_ended_land_ride_is_removed_from_open_sockets(land_ride, mutual_follower, socket_server, end_ride):
    socket = socket_server.connect(mutual_follower)

    end_ride(land_ride)

    assert drain_payloads(socket, "live.ended") == [{"sessionId": str(land_ride.session_id)}]


def test_delayed_report_does_not_reopen_a_saved_ride(land_ride, mutual_follower, socket_server):
    save_ride(land_ride)
    socket = socket_server.connect(mutual_follower)

    land_ride.report(lat=END_LAT)

    assert mutual_follower.get(land_ride.url).status_code == 404
    assert drain_payloads(socket, "live.position") == []


def test_merging_keeps_both_links(rider):
    rides = [SharedRide(rider).finish() for _ in range(2)]

    merge_rides(*rides)

    assert list_link_statuses(rides) == ["finished"] * 2


def test_deleting_a_merged_session_ends_the_link_of_each_ride(rider):
    rides = [SharedRide(rider).finish() for _ in range(3)]

    delete_session(rider, merge_rides(*rides))

    assert list_link_statuses(rides) == ["none"] * 3


def test_deleting_the_second_half_of_a_split_ends_the_link(rider):
    ride, other_id = SharedRide(rider).finish(), str(uuid4())
    halves = split_session(rider, save_ride(ride), other_id).json["sessions"]

    delete_session(rider, next(half for half in halves if half["id"] == other_id))

    assert list_link_statuses([ride]) == ["none"]


def test_deleting_a_session_keeps_the_link_of_another(rider):
    ride = SharedRide(rider).finish()
    save_ride(ride)

    delete_session(rider, save_ride(SharedRide(rider).finish()))

    assert list_link_statuses([ride]) == ["finished"]


def test_late_report_opens_no_link_of_a_deleted_session(rider):
    rides = [SharedRide(rider) for _ in range(2)]
    delete_session(rider, merge_rides(*rides))

    assert list_link_statuses([ride.finish() for ride in rides]) == ["none"] * 2


def test_late_report_opens_the_link_of_a_merged_ride(rider):
    rides = [SharedRide(rider) for _ in range(2)]
    merge_rides(*rides)

    assert list_link_statuses([ride.finish() for ride in rides]) == ["finished"] * 2
