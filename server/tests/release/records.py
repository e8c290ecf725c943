"""One record of each kind, so that generated requests get past the lookups."""

from datetime import timedelta
from uuid import uuid4

from pydantic.alias_generators import to_camel

from dev.fakes import FAKE_RECEIPT_PREFIX
from gustline.accounts.mail_codes import issue_mail_code
from gustline.accounts.passwords import hash_password
from gustline.clock import get_now
from gustline.database import open_transaction
from tests.support.comments import add_comment
from tests.support.forecasts import store_uniform_wind
from tests.support.linked_services import connect_platform, get_callback_url, get_ticket
from tests.support.live import SharedRide
from tests.support.media import encode_image, upload_photo
from tests.support.messages import create_group, open_direct_conversation, send_message
from tests.support.riders import create_rider
from tests.support.safety import add_contact, send_sos
from tests.support.sessions import START_AT, add_follow, create_session
from tests.support.spots import create_spot
from tests.support.stations import add_reading, create_station

SUBSTITUTION_PROBABILITY = 0.9
PASSWORD = "twelve metre kite"
PASSWORD_HASH = hash_password(PASSWORD)


def create_records(app):
    """Return a premium moderator, and real values by the camelCase name of the parameter that takes them."""
    rider = create_rider(
        app, role="moderator", premium_until=get_now() + timedelta(days=1), password_hash=PASSWORD_HASH
    )
    friend, stranger = create_rider(app), create_rider(app)
    add_follow(rider, friend)
    spot_id, station_id, photo_id = create_spot(app), create_station(app), upload_photo(rider)
    add_reading(app, station_id)
    store_uniform_wind(app, 20)
    sessions = [
        create_session(rider, point_count=10),
        create_session(rider, point_count=10, start_at=START_AT + timedelta(hours=1)),
        create_session(friend, point_count=10, sportId="running"),
    ]
    session_ids = [session["id"] for session in sessions]
    revisions = [session["revision"] for session in sessions[:2]]
    ride_ids = [SharedRide(owner).report().session_id for owner in (rider, friend)]
    comment_id = add_comment(friend, sessions[0])
    rider.post("/api/reports", json={"itemType": "comment", "itemId": comment_id, "reason": "spam"})
    conversation_ids = [open_direct_conversation(rider, friend), create_group(rider, friend)]
    message_id = send_message(friend, conversation_ids[0], "Hello").json["id"]
    contact_id, alert_id = add_contact(rider, friend), uuid4()
    add_contact(friend, rider)
    send_sos(rider, alert_id)
    rider_ids = [rider.id, friend.id, stranger.id]
    values_by_name = {
        "alertId": [alert_id, uuid4()],
        "batchIndex": [0, 1000],
        "baseRevision": revisions,
        "baseTrackId": [sessions[0]["trackId"]],
        "caseId": [rider.get("/api/moderation/cases").json["items"][0]["id"]],
        "commentId": [comment_id],
        "contactId": [contact_id, uuid4()],
        "conversationId": conversation_ids,
        "endAt": [sessions[1]["endAt"], "2200-01-01T00:00:00Z"],
        "itemId": [comment_id, message_id, *session_ids],
        "mediaId": [photo_id, uuid4()],
        "messageId": [message_id, uuid4(), uuid4()],
        "otherBaseRevision": revisions,
        "otherSessionId": [*session_ids, uuid4()],
        "photoIds": [photo_id],
        "reportId": [uuid4()],
        "riderId": rider_ids,
        "riderIds": rider_ids,
        "sessionId": [*session_ids, *ride_ids, uuid4()],
        "spotId": [spot_id],
        "sportId": ["kitesurf", "running"],
        "sportIds": ["kitesurf", "running"],
        "startAt": [sessions[0]["startAt"], "1900-01-01T00:00:00Z"],
        "stationId": [station_id],
        "timeZone": ["Europe/Madrid", "Pacific/Kiritimati"],
        "trackId": [sessions[0]["trackId"], uuid4(), uuid4()],
    }
    strings_by_name = {name: [str(value) for value in values] for name, values in values_by_name.items()}
    # A track without points needs no uploaded batch.
    return rider, {**strings_by_name, **create_credentials(rider), "pointCount": [0], "file": [encode_image()]}


def create_credentials(rider):
    """Return the secrets that no generator can guess. The fake fitness platform must be running."""
    email = rider.user.email
    with open_transaction(rider.application):
        code_fields = {"email": email, "lifetime": timedelta(hours=1), "language": "en", "user_id": rider.id}
        codes = [issue_mail_code(purpose=purpose, **code_fields) for purpose in ("signIn", "verifyEmail")]
    tokens = rider.post("/api/auth/sign-in", json={"email": email, "password": PASSWORD}).json["tokens"]
    connect_platform(rider)
    return {
        "code": codes,
        "currentPassword": [PASSWORD],
        "email": [email, "new@example.com"],
        "expectedEmail": [email],
        "password": [PASSWORD],
        "provider": ["fitnessA"],
        "receipt": [FAKE_RECEIPT_PREFIX],
        "refreshToken": [tokens["refreshToken"]],
        "ticket": [get_ticket(rider, get_callback_url(rider))],
    }


def substitute_real_values(value, values_by_name, random, name=""):
    """Return `value` with most of the fields that are named in `values_by_name` replaced."""
    if isinstance(value, dict):
        return {key: substitute_real_values(item, values_by_name, random, key) for key, item in value.items()}
    if isinstance(value, list):
        return [substitute_real_values(item, values_by_name, random, name) for item in value]
    real_values = values_by_name.get(to_camel(name))
    return random.choice(real_values) if real_values and random.random() < SUBSTITUTION_PROBABILITY else value
