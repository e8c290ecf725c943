from uuid import UUID

from sqlalchemy import select

from gustline.access.safety import can_track_alert, get_visible_alert
from gustline.accounts.authentication import lock_user
from gustline.accounts.models import User
from gustline.clock import convert_epoch_ms, get_now
from gustline.database import get_db
from gustline.errors import ConflictError
from gustline.safety import wording
from gustline.safety.delivery import alert_contacts, build_alert_view, find_live_position, send_follow_up
from gustline.safety.models import AlertRecipient, SafetyAlert
from gustline.safety.phone_clock import convert_to_server_time
from gustline.safety.schemas import AlertedContact, AlertPosition, SafetyAlertView, SosReceipt, SosRequest


def store_sos(*, user: User, alert_id: UUID, request: SosRequest) -> SosReceipt:
    """Repeating `alert_id` alerts only the contacts that do not have the SOS yet."""
    db = get_db()
    request = _correct_times(request)
    # The lock serializes a request and its retry.
    lock_user(user)
    alert = db.get(SafetyAlert, alert_id) or _create_sos(user, alert_id, request)
    if (alert.user_id, alert.kind) != (user.id, "sos"):
        raise ConflictError("sos_id_taken", "That SOS could not be sent. Send a new one.")
    if request.is_safe:
        _resolve_sos(alert)
    elif alert.resolved_at is None:
        if request.position and alert.position is None:
            _add_first_position(alert, request.position)
        alert_contacts(alert, wording.describe_sos)
    recipients = db.scalars(select(AlertRecipient).filter_by(alert_id=alert_id))
    return SosReceipt(recipients=[AlertedContact.model_validate(recipient) for recipient in recipients])


def get_alert_view(*, viewer: User, alert_id: UUID) -> SafetyAlertView:
    alert = get_visible_alert(viewer_id=viewer.id, alert_id=alert_id)
    view = build_alert_view(alert)
    if not can_track_alert(viewer_id=viewer.id, alert=alert):
        view.tracking_url = None
    return view


def _correct_times(request: SosRequest) -> SosRequest:
    corrected = request.model_copy(deep=True)
    corrected.occurred_t = convert_to_server_time(request.occurred_t, sent_t=request.sent_t)
    if corrected.position:
        corrected.position.t = convert_to_server_time(corrected.position.t, sent_t=request.sent_t)
    return corrected


def _create_sos(user: User, alert_id: UUID, request: SosRequest) -> SafetyAlert:
    position = request.position or find_live_position(user_id=user.id, session_id=request.session_id)
    alert = SafetyAlert(
        id=alert_id,
        owner=user,
        kind="sos",
        occurred_at=min(convert_epoch_ms(request.occurred_t), get_now()),
        session_id=request.session_id,
        tracking_token=request.tracking_token,
        position=_dump_position(position) if position else None,
    )
    get_db().add(alert)
    get_db().flush()
    return alert


def _add_first_position(alert: SafetyAlert, position: AlertPosition) -> None:
    alert.position = _dump_position(position)
    view = build_alert_view(alert)
    send_follow_up(
        [alert],
        lambda reader: wording.describe_first_position(reader, alert.owner, view),
        message_kind="sos",
        details=view.model_dump(mode="json", by_alias=True),
    )


def _resolve_sos(alert: SafetyAlert) -> None:
    """End `alert` and every earlier SOS. Contacts are not told that the rider is safe while a later one is open."""
    query = select(SafetyAlert).filter_by(user_id=alert.user_id, kind="sos", resolved_at=None)
    open_alerts = get_db().scalars(query).all()
    ended_alerts = [open_alert for open_alert in open_alerts if open_alert.occurred_at <= alert.occurred_at]
    for ended_alert in ended_alerts:
        ended_alert.resolved_at = get_now()
    if ended_alerts and len(ended_alerts) == len(open_alerts):
        send_follow_up(
            ended_alerts, lambda reader: wording.describe_safe(reader, alert.owner), message_kind="safe", details={}
        )


def _dump_position(position: AlertPosition) -> dict[str, float]:
    """The fix time is capped at the receive time."""
    return {**position.model_dump(), "t": min(position.t, get_now().timestamp() * 1000)}
