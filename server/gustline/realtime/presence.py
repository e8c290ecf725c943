from uuid import UUID

from gustline.access.conversations import list_presence_audience
from gustline.realtime.leases import find_online_user_ids
from gustline.realtime.service import publish_event


def publish_presence(*, user_id: UUID) -> None:
    """Send `presence.update` with whether the user has a socket on any server process."""
    if audience_ids := list_presence_audience(user_id):
        payload = {"userId": user_id, "isOnline": user_id in find_online_user_ids(user_ids=[user_id])}
        publish_event(user_ids=audience_ids, event_type="presence.update", payload=payload)
