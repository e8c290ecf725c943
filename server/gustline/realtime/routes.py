from apiflask import APIBlueprint
from flask import Flask, current_app
from flask.blueprints import BlueprintSetupState
from flask_sock import Sock
from pydantic import ValidationError
from simple_websocket import Server

from gustline.accounts.authentication import allow_anonymous, authenticate_token
from gustline.database import open_transaction
from gustline.errors import UnauthorizedError
from gustline.realtime.connection import CloseCode, Connection
from gustline.realtime.hub import Hub
from gustline.realtime.leases import create_lease, delete_lease
from gustline.realtime.presence import publish_presence
from gustline.realtime.schemas import AuthenticationFrame
from gustline.realtime.service import encode_frame

AUTHENTICATION_TIMEOUT_SEC = 10
MAX_CLIENT_FRAME_BYTES = 4_096

blueprint = APIBlueprint("realtime", __name__, url_prefix="/api", enable_openapi=False)


@blueprint.record_once
def _init_realtime(state: BlueprintSetupState) -> None:
    assert isinstance(state.app, Flask)
    # No cookie authenticates a socket, so an origin check protects nothing and fails behind a proxy that changes Host.
    state.app.config["SOCK_SERVER_OPTIONS"] = {"max_message_size": MAX_CLIENT_FRAME_BYTES, "cors_allowed_origins": "*"}
    state.app.extensions["hub"] = Hub(state.app)


@Sock().route("/socket", bp=blueprint)  # type: ignore[untyped-decorator]
@allow_anonymous
def serve_socket(socket: Server) -> None:
    """Stream events to a client whose first frame is `{"token": <access token>}`.

    Each transaction has its own application context, so an open socket holds no database connection.
    """
    try:
        frame = AuthenticationFrame.model_validate_json(socket.receive(timeout=AUTHENTICATION_TIMEOUT_SEC) or "")
        with open_transaction(current_app):
            _user, login = authenticate_token(frame.token)
            lease = create_lease(login=login)
            publish_presence(user_id=lease.user_id)
    except (ValidationError, UnauthorizedError):
        socket.close(CloseCode.SIGNED_OUT)
        return

    hub: Hub = current_app.extensions["hub"]
    connection = Connection(socket, lease)
    try:
        if hub.add_connection(connection):
            connection.send(encode_frame("ready", {}))
            connection.serve()
    finally:
        hub.remove_connection(connection)
        with open_transaction(current_app):
            delete_lease(lease_id=lease.id)
            publish_presence(user_id=lease.user_id)
