from datetime import timedelta

import pytest
from sqlalchemy import func, select

from gustline.accounts.deletion import mark_account_deleted
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.live.jobs import purge_live_rides
from gustline.live.links import find_tracking_link
from gustline.live.models import LivePoint, LiveRide
from tests.support.live import RIDE_LAT, RIDE_LON, SharedRide, create_token, get_now_ms
from tests.support.riders import create_rider
from tests.support.sessions import delete_session, send_creation, upload_track

NEUTRAL_STATE = {"status": "none", "ride": None}


def count_rows(app, model):
    with open_transaction(app):
        return get_db().scalar(select(func.count()).select_from(model))


def test_link_shows_the_exact_position_of_a_private_land_ride(clock, rider):
    ride = SharedRide(rider, sportId="running", visibility="private", origin={"lat": RIDE_LAT, "lon": RIDE_LON})

    position = ride.report().read_link()["ride"]["position"]

    assert (position["lat"], position["lon"], position["batteryLevel"]) == (RIDE_LAT, RIDE_LON, 0.6)


@pytest.mark.parametrize("token", ["A" * 22, "short", "%00"])
def test_unknown_token_has_the_neutral_state(ride, token):
    assert ride.report().read_link(token) == NEUTRAL_STATE


def test_ride_without_a_fix_is_waiting(ride):
    assert ride.report(fix=None).read_link()["status"] == "waiting"


@pytest.mark.parametrize(("silence_sec", "status"), [(300, "live"), (301, "signalLost"), (72 * 3600, "timedOut")])
def test_status_depends_on_the_time_since_the_last_report(clock, ride, silence_sec, status):
    ride.report()
    clock.shift(silence_sec)

    state = ride.read_link()

    assert (state["status"], state["ride"]["position"]["ageSec"]) == (status, silence_sec)


def test_late_report_has_the_age_of_its_fix(clock, ride):
    report = ride.build_report()
    clock.shift(600)

    ride.send(report)

    assert ride.read_link()["status"] == "signalLost"


def test_late_backlog_fills_the_trace_and_leaves_the_position_old(clock, ride):
    points = [{"t": get_now_ms() + offset_ms, "lat": 36.0, "lon": -5.6} for offset_ms in (-10_000, 590_000)]
    ride.report()
    clock.shift(600)

    ride.rider.post(f"{ride.url}/points", json={"points": points})

    state = ride.read_link()
    assert state["ride"]["trace"] == [[[-5.6, 36.0, 0], [RIDE_LON, RIDE_LAT, 17]]]
    assert (state["status"], state["ride"]["position"]["lat"]) == ("signalLost", RIDE_LAT)


def test_repeated_fix_from_a_fast_clock_does_not_look_fresh(clock, ride):
    fix_fields = {"t": get_now_ms() + 3_600_000}
    ride.report(fix_fields=fix_fields)
    clock.shift(400)

    ride.report(fix_fields=fix_fields)

    assert ride.read_link()["ride"]["position"]["ageSec"] == 400


def test_old_fix_from_a_fast_clock_has_the_age_that_the_phone_measured(ride):
    ride.report(fix_fields={"t": get_now_ms() + 3_600_000, "ageSec": 900})

    assert ride.read_link()["ride"]["position"]["ageSec"] == 900


def test_fix_from_a_slow_clock_is_corrected_by_the_measured_offset(ride):
    ride.report(fix_fields={"t": get_now_ms() - 3_620_000}, clockOffsetMs=3_600_000)

    assert ride.read_link()["ride"]["position"]["ageSec"] == 20


def test_response_has_the_time_of_the_server(ride):
    assert ride.send(ride.build_report()).json["receivedT"] == get_now_ms()


def test_last_position_never_moves_back_in_time(ride):
    ride.report().report(lat=10, fix_fields={"t": get_now_ms() - 60_000})

    assert ride.read_link()["ride"]["position"]["lat"] == RIDE_LAT


def test_trace_is_split_at_a_gap(clock, ride):
    ride.report()
    clock.shift(120)

    assert len(ride.report(lat=36.03).read_link()["ride"]["trace"]) == 2


def test_switching_off_hides_and_erases_the_position(app, ride):
    ride.report().report(token=None)

    assert ride.read_link() == NEUTRAL_STATE
    assert count_rows(app, LivePoint) == 0


def test_delayed_report_does_not_undo_switching_off(ride):
    delayed_report = ride.build_report()
    ride.report(token=None)

    response = ride.send(delayed_report)

    assert (response.json["sequence"], ride.read_link()) == (2, NEUTRAL_STATE)


def test_replacing_the_token_moves_the_ride_to_the_new_link(ride):
    new_token = create_token()

    ride.report().report(token=new_token)

    assert (ride.read_link()["status"], ride.read_link(new_token)["status"]) == ("none", "live")


@pytest.mark.parametrize(("elapsed_sec", "status"), [(12 * 3600 - 1, "finished"), (12 * 3600, "none")])
def test_link_expires_12_hours_after_the_end(clock, ride, elapsed_sec, status):
    ride.finish()
    clock.shift(elapsed_sec)

    assert ride.read_link()["status"] == status


def test_expiry_counts_from_the_end_and_not_from_its_report(clock, ride):
    final_report = ride.build_report(endT=get_now_ms())
    clock.shift(timedelta(hours=13))

    ride.send(final_report)

    assert ride.read_link() == NEUTRAL_STATE


def test_continued_ride_is_live_again(ride):
    assert ride.finish().report().read_link()["status"] == "live"


def test_link_of_a_silent_ride_expires_after_84_hours(clock, ride):
    ride.report()
    clock.shift(timedelta(hours=84))

    assert ride.read_link() == NEUTRAL_STATE


def test_report_after_the_silence_timeout_is_accepted(clock, ride):
    ride.report()
    clock.shift(timedelta(hours=73))

    assert ride.finish().read_link()["status"] == "finished"


def test_account_deletion_ends_the_link_at_once(app, ride):
    ride.report()

    with open_transaction(app):
        mark_account_deleted(user=get_db().get(User, ride.rider.id))

    assert ride.read_link() == NEUTRAL_STATE


def test_deleting_the_session_ends_its_link(rider, ride):
    ride.finish()
    [session] = send_creation(rider, ride.session_id, upload_track(rider, ride.session_id)).json["sessions"]

    delete_session(rider, session)

    assert ride.read_link() == NEUTRAL_STATE


def test_another_rider_cannot_report_the_ride(app, ride):
    ride.report()

    assert create_rider(app).put(ride.url, json=ride.build_report(token=None)).status_code == 404


def test_another_ride_cannot_take_the_token(app, ride):
    other_ride = SharedRide(create_rider(app))

    response = other_ride.send(other_ride.build_report(token=ride.report().token))

    assert response.json["code"] == "live_link_taken"


@pytest.mark.parametrize("fields", [{"lat": 91}, {"token": "guessable"}, {"endT": 1e30}, {"sequence": 2**63}])
def test_invalid_report_is_refused(ride, fields):
    assert ride.send(ride.build_report(**fields)).status_code == 422


def test_purge_deletes_expired_rides_and_outdated_points(app, clock, ride):
    SharedRide(ride.rider).finish()
    ride.report()
    clock.shift(timedelta(hours=13))
    ride.report()

    with open_transaction(app):
        purge_live_rides(get_now())

    assert (count_rows(app, LiveRide), count_rows(app, LivePoint)) == (1, 1)


def test_find_tracking_link_returns_the_url_and_the_last_position(app, ride):
    ride.report()

    with open_transaction(app):
        link = find_tracking_link(user_id=ride.rider.id, session_id=ride.session_id)

    assert link.url.endswith(f"/live/{ride.token}")
    assert (link.position.lat, link.is_finished) == (RIDE_LAT, False)
