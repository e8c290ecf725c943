from apiflask import APIBlueprint, EmptySchema
from flask import Response

from gustline.accounts.authentication import allow_anonymous, get_current_login, get_current_user
from gustline.notifications import inbox, service
from gustline.notifications.schemas import (
    NotificationPage,
    NotificationQuery,
    NotificationReadRequest,
    PushDeviceRequest,
)
from gustline.notifications.unsubscribe import unsubscribe_user
from gustline.pages import render_page
from gustline.translation import get_request_language, load_translations

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/api/notifications")
@blueprint.input(NotificationQuery, location="query")
@blueprint.output(NotificationPage)
def list_notifications(query_data: NotificationQuery) -> NotificationPage:
    return inbox.get_inbox_page(user=get_current_user(), cursor=query_data.cursor)


@blueprint.post("/api/notifications/read")
@blueprint.input(NotificationReadRequest)
@blueprint.output(EmptySchema, status_code=204)
def mark_notifications_read(json_data: NotificationReadRequest) -> None:
    inbox.mark_inbox_read(user=get_current_user(), newest_id=json_data.newest_id)


@blueprint.put("/api/push-device")
@blueprint.input(PushDeviceRequest)
@blueprint.output(EmptySchema, status_code=204)
def register_push_device(json_data: PushDeviceRequest) -> None:
    service.register_push_device(login=get_current_login(), token=json_data.token)


@blueprint.get("/unsubscribe/<token>")
@allow_anonymous
@blueprint.doc(hide=True)
def show_unsubscribe_page(token: str) -> Response:
    """Only the POST unsubscribes, so that a mail scanner that follows the link changes nothing."""
    _ = load_translations(get_request_language()).gettext
    return render_page(
        "message.html",
        heading=_("Stop these emails?"),
        text=_("You will still get sign-in links and safety alerts."),
        button_label=_("Unsubscribe"),
    )


@blueprint.post("/unsubscribe/<token>")
@allow_anonymous
@blueprint.doc(hide=True)
def unsubscribe_from_mail(token: str) -> Response:
    _ = load_translations(get_request_language()).gettext
    text = _("You can turn emails on or off in the app, under Settings.")
    if not unsubscribe_user(token=token):
        return render_page("message.html", status=404, heading=_("This link does not work"), text=text)
    return render_page("message.html", heading=_("You are unsubscribed"), text=text)
