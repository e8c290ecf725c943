from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.sessions import (
    START_AT,
    create_session,
    delete_session,
    merge_sessions,
    split_session,
    update_session,
    upload_track,
)

LATER_AT = START_AT + timedelta(hours=1)


def get_session(rider, session_id):
    return rider.get(f"/api/sessions/{session_id}").json


def test_current_update_can_make_a_session_public(rider):
    session = create_session(rider, visibility="private")

    assert update_session(rider, session, visibility="public").json["sessions"][0]["visibility"] == "public"


def test_stale_update_keeps_the_stricter_visibility_and_its_other_fields(rider):
    session = create_session(rider, visibility="followers")
    update_session(rider, session, visibility="private")

    updated = update_session(rider, session, visibility="public", title="Poniente").json["sessions"][0]

    assert (updated["visibility"], updated["title"]) == ("private", "Poniente")


def test_update_queued_after_a_stale_one_is_stale_too(rider):
    session, operation_id = create_session(rider, visibility="followers"), str(uuid4())
    update_session(rider, session, visibility="private")
    update_session(rider, session, operationId=operation_id, title="Poniente")

    update_session(rider, {**session, "revision": operation_id}, visibility="public")

    assert get_session(rider, session["id"])["visibility"] == "private"


def test_photo_changes_of_two_devices_are_combined(rider):
    removed_id, added_id = str(uuid4()), str(uuid4())
    session = create_session(rider, details={"photoIds": [removed_id]})
    update_session(rider, session, removedPhotoIds=[removed_id])

    assert update_session(rider, session, addedPhotoIds=[added_id]).json["sessions"][0]["photoIds"] == [added_id]


def test_edit_of_a_session_that_was_merged_meanwhile_reaches_the_merged_session(rider):
    photo_id = str(uuid4())
    earlier, later = (
        create_session(rider, details={"title": ""}),
        create_session(rider, details={"title": ""}, start_at=LATER_AT),
    )
    merge_sessions(rider, earlier, later)

    update_session(rider, later, title="Poniente", addedPhotoIds=[photo_id])

    merged = rider.get("/api/session-changes?after=0").json["sessions"][0]
    assert (merged["title"], merged["photoIds"]) == ("Poniente", [photo_id])


def test_photo_added_to_the_second_half_of_an_undone_split_reaches_the_whole_session(rider):
    photo_id, half_id = str(uuid4()), str(uuid4())
    session = create_session(rider)
    update_session(rider, session, title="Poniente")
    split_session(rider, session, half_id)

    update_session(rider, {"id": half_id, "revision": str(uuid4())}, addedPhotoIds=[photo_id])

    assert get_session(rider, session["id"])["photoIds"] == [photo_id]


def test_photo_added_to_a_deleted_first_half_does_not_reach_the_second(rider):
    half_id = str(uuid4())
    session = create_session(rider)
    split_session(rider, session, half_id)
    delete_session(rider, session)

    update_session(rider, session, addedPhotoIds=[str(uuid4())])

    assert get_session(rider, half_id)["photoIds"] == []


def test_deletion_wins_over_an_earlier_edit(rider):
    session = create_session(rider)
    update_session(rider, session, title="Poniente")

    assert delete_session(rider, session).json["deletedIds"] == [session["id"]]


def test_deletion_wins_over_a_later_edit(rider):
    session = create_session(rider)
    delete_session(rider, session)

    assert update_session(rider, session, title="Poniente").json["deletedIds"] == [session["id"]]


def test_merge_keeps_the_earlier_id_the_stricter_visibility_and_all_photos(rider):
    photo_ids = [str(uuid4()), str(uuid4())]
    earlier = create_session(rider, details={"photoIds": photo_ids[:1]})
    later = create_session(rider, details={"photoIds": photo_ids[1:]}, visibility="followers", start_at=LATER_AT)

    result = merge_sessions(rider, earlier, later).json

    [merged] = result["sessions"]
    assert (merged["id"], merged["visibility"], merged["photoIds"]) == (earlier["id"], "followers", photo_ids)
    assert result["deletedIds"] == [later["id"]]


def test_merge_takes_the_title_and_spot_that_only_the_later_session_has(rider):
    details = {"title": "Poniente", "spotId": "bolonia", "spotName": "Bolonia"}
    earlier = create_session(rider, details={"title": ""})
    later = create_session(rider, details=details, start_at=LATER_AT)

    [merged] = merge_sessions(rider, earlier, later).json["sessions"]

    assert {name: merged[name] for name in details} == details


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"start_at": START_AT + timedelta(seconds=100)}, "merge_overlap"),
        ({"start_at": START_AT + timedelta(hours=6, seconds=200)}, "merge_gap_too_long"),
        ({"start_at": LATER_AT, "sportId": "wingfoil"}, "merge_different_sport"),
    ],
)
def test_merge_outside_the_rules_is_refused(rider, fields, code):
    assert merge_sessions(rider, create_session(rider), create_session(rider, **fields)).json["code"] == code


def test_stale_merge_is_undone_and_keeps_both_sessions(rider):
    earlier, later = create_session(rider), create_session(rider, start_at=LATER_AT)
    update_session(rider, later, title="Poniente")

    result = merge_sessions(rider, earlier, later).json

    assert result["isUndone"]
    assert [session["pointCount"] for session in result["sessions"]] == [200, 200]


def test_split_gives_both_halves_the_visibility(rider):
    result = split_session(rider, create_session(rider, visibility="private"), str(uuid4())).json

    assert [(half["pointCount"], half["visibility"]) for half in result["sessions"]] == [(100, "private")] * 2


def test_stale_split_is_undone(rider):
    session, other_id = create_session(rider), str(uuid4())
    renamed = update_session(rider, session, title="Poniente").json["sessions"][0]

    result = split_session(rider, session, other_id).json

    assert result == {"isUndone": True, "sessions": [renamed], "deletedIds": [other_id]}


def test_stale_trim_does_not_replace_a_merged_track(rider):
    earlier = create_session(rider)
    merge_sessions(rider, earlier, create_session(rider, start_at=LATER_AT))
    trimmed_track = upload_track(rider, earlier["id"], point_count=50)

    result = update_session(rider, earlier, baseTrackId=earlier["trackId"], track=trimmed_track).json

    assert (result["isUndone"], result["sessions"][0]["pointCount"]) == (True, 400)


def test_stale_deletion_keeps_a_session_that_another_was_merged_into_as_private(rider):
    earlier = create_session(rider)
    merge_sessions(rider, earlier, create_session(rider, start_at=LATER_AT))

    result = delete_session(rider, earlier).json

    assert (result["isUndone"], result["sessions"][0]["visibility"]) == (True, "private")


def test_stricter_visibility_follows_a_session_into_a_merge(rider):
    earlier, later = create_session(rider), create_session(rider, start_at=LATER_AT)
    merge_sessions(rider, earlier, later)

    update_session(rider, later, visibility="private")

    assert get_session(rider, earlier["id"])["visibility"] == "private"


def test_stricter_visibility_reaches_the_second_half_of_a_split(rider):
    session, other_id = create_session(rider), str(uuid4())
    split_session(rider, session, other_id)

    update_session(rider, session, visibility="private")

    assert get_session(rider, other_id)["visibility"] == "private"
