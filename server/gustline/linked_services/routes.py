import re
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response, request

from gustline.accounts.authentication import allow_anonymous, get_current_user
from gustline.database import get_db
from gustline.linked_services import exports, service
from gustline.linked_services.schemas import (
    ExportResult,
    ExportUpload,
    LinkAuthorization,
    LinkCompletion,
    LinkedServiceList,
)
from gustline.pages import render_page
from gustline.translation import get_request_language, load_translations
from gustline.units import BYTES_PER_MEGABYTE

MAX_GPX_BYTES = 50 * BYTES_PER_MEGABYTE
STATE_PATTERN = re.compile(r"[\w-]+", re.ASCII)

blueprint = APIBlueprint("linkedServices", __name__)


@blueprint.before_request
def _allow_gpx_upload() -> None:
    if request.endpoint == "linkedServices.send_session_to_service":
        request.max_content_length = MAX_GPX_BYTES
        # A slow upload must not hold the pooled connection that authenticated it.
        get_db().close()


@blueprint.get("/api/linked-services")
@blueprint.output(LinkedServiceList)
def list_linked_services() -> LinkedServiceList:
    """List the platforms that the operator has configured."""
    return service.list_linked_services(user=get_current_user())


@blueprint.post("/api/linked-services/<provider>/authorization")
@blueprint.output(LinkAuthorization)
def begin_service_link(provider: str) -> LinkAuthorization:
    return LinkAuthorization(url=service.begin_link(user=get_current_user(), provider=provider))


@blueprint.post("/api/linked-services")
@blueprint.input(LinkCompletion)
@blueprint.output(EmptySchema, status_code=204)
def complete_service_link(json_data: LinkCompletion) -> None:
    service.complete_link(user=get_current_user(), ticket=json_data.ticket)


@blueprint.delete("/api/linked-services/<provider>")
@blueprint.output(EmptySchema, status_code=204)
def disconnect_service(provider: str) -> None:
    service.get_platform(provider)
    service.disconnect_service(user=get_current_user(), provider=provider)


@blueprint.put("/api/linked-services/<provider>/sessions/<uuid:session_id>")
@blueprint.input(ExportUpload, location="files")
@blueprint.output(ExportResult)
def send_session_to_service(provider: str, session_id: UUID, files_data: ExportUpload) -> ExportResult:
    return exports.send_session(
        user=get_current_user(), provider=provider, session_id=session_id, file=files_data.file.stream
    )


@blueprint.get("/oauth/callback")
@allow_anonymous
@blueprint.doc(hide=True)
def receive_oauth_callback() -> Response:
    _ = load_translations(get_request_language()).gettext
    state, code = request.args.get("state", ""), request.args.get("code")
    ticket = code and STATE_PATTERN.fullmatch(state) and service.receive_authorization_code(state=state, code=code)
    return render_page(
        "message.html",
        heading=_("Almost connected") if ticket else _("Not connected"),
        text=_("Go back to the app to finish.") if ticket else _("You can try again from the app."),
        button_label=_("Open in Gustline"),
        link_url=f"gustline://linked-services/{ticket or ''}",
    )
