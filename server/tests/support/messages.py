from uuid import uuid4

from sqlalchemy import update

from gustline.database import get_db, open_transaction
from gustline.messaging.models import Message


def open_direct_conversation(rider, other):
    return rider.post("/api/conversations/direct", json={"riderId": str(other.id)}).json["id"]


def send_group_creation(creator, riders, *, group_id=None):
    body = {"id": str(group_id or uuid4()), "title": "Tarifa crew", "riderIds": [str(rider.id) for rider in riders]}
    return creator.post("/api/conversations/groups", json=body)


def create_group(creator, *riders):
    return send_group_creation(creator, riders).json["id"]


def add_members(actor, group_id, *riders):
    return actor.post(f"/api/conversations/{group_id}/members", json={"riderIds": [str(rider.id) for rider in riders]})


def send_message(rider, conversation_id, text=None, *, message_id=None, **fields):
    path = f"/api/conversations/{conversation_id}/messages/{message_id or uuid4()}"
    return rider.put(path, json={"text": text, **fields})


def list_texts(rider, conversation_id):
    """Return the texts of the newest page, oldest first."""
    items = rider.get(f"/api/conversations/{conversation_id}/messages").json["items"]
    return [message["text"] for message in reversed(items) if message["text"]]


def get_conversation(rider, conversation_id):
    return rider.get(f"/api/conversations/{conversation_id}").json


def update_membership(rider, conversation_id, **changes):
    return rider.patch(f"/api/conversations/{conversation_id}/membership", json=changes)


def hide_message(app, message_id):
    with open_transaction(app):
        get_db().execute(update(Message).where(Message.id == message_id).values(is_hidden=True))
