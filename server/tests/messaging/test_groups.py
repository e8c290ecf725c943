from uuid import uuid4

from sqlalchemy import select

from gustline.database import get_db, open_transaction
from gustline.messaging.groups import delete_empty_groups
from gustline.messaging.models import Conversation
from tests.support.messages import (
    add_members,
    create_group,
    get_conversation,
    list_texts,
    send_group_creation,
    send_message,
)
from tests.support.riders import create_rider
from tests.support.sessions import add_block


def test_repeated_creation_makes_one_group(rider, friend):
    group_id = uuid4()
    responses = [send_group_creation(rider, [friend], group_id=group_id).json for _ in range(2)]
    assert responses[0] == responses[1]


def test_reusing_the_id_of_a_group_does_not_join_it(app, rider, friend):
    group_id = create_group(rider, friend)
    assert send_group_creation(create_rider(app), [friend], group_id=group_id).status_code == 404


def test_renaming_is_shown_to_the_other_members(rider, friend):
    group_id = create_group(rider, friend)
    friend.patch(f"/api/conversations/{group_id}", json={"title": "Dawn patrol"})
    group = get_conversation(rider, group_id)
    assert (group["title"], group["lastMessage"]["details"]["event"]) == ("Dawn patrol", "renamed")


def test_direct_conversation_takes_no_third_rider(app, rider, conversation_id):
    assert add_members(rider, conversation_id, create_rider(app)).json["code"] == "not_a_group"


def test_new_member_sees_only_later_messages(app, rider, friend):
    group_id, newcomer = create_group(rider, friend), create_rider(app)
    send_message(rider, group_id, "before")
    add_members(friend, group_id, newcomer)
    send_message(rider, group_id, "after")
    assert list_texts(newcomer, group_id) == ["after"]


def test_rider_who_blocked_the_actor_cannot_be_added(rider, friend):
    add_block(friend, rider)
    assert send_group_creation(rider, [friend]).json["code"] == "rider_unavailable"


def test_full_group_takes_no_more_riders(app, rider, friend, monkeypatch):
    monkeypatch.setattr("gustline.messaging.groups.MAX_GROUP_SIZE", 2)
    assert add_members(rider, create_group(rider, friend), create_rider(app)).json["code"] == "group_full"


def test_job_deletes_only_groups_without_members(app, rider, friend):
    kept_id, emptied_id = create_group(rider, friend), create_group(rider, friend)
    for member in (rider, friend):
        member.delete(f"/api/conversations/{emptied_id}/membership")
    with open_transaction(app):
        delete_empty_groups()
        assert [str(group_id) for group_id in get_db().scalars(select(Conversation.id))] == [kept_id]
