from uuid import UUID

from apiflask import APIBlueprint, abort
from flask import Response

from gustline.accounts.authentication import allow_anonymous
from gustline.pages import render_page
from gustline.rate_limits.service import limit_by_ip_address
from gustline.settings import get_settings
from gustline.sharing import service
from gustline.sharing.cards import build_png_response
from gustline.translation import get_request_language, load_translations

TRACE_WIDTH, TRACE_HEIGHT = 1080, 810

blueprint = APIBlueprint("sharing", __name__, url_prefix="/sessions", enable_openapi=False)


@blueprint.get("/<uuid:session_id>")
@allow_anonymous
def show_session_page(session_id: UUID) -> Response:
    language = get_request_language()
    if session := service.find_public_session(session_id=session_id, language=language):
        return render_page("session.html", session=session, url=f"{get_settings().public_url}/sessions/{session_id}")
    _ = load_translations(language).gettext
    text = _("It may be private or deleted, or still on its way from the rider's phone.")
    return render_page("message.html", status=404, heading=_("This session is not available"), text=text)


@blueprint.get("/<uuid:session_id>/<any(card, trace):kind>.png")
@allow_anonymous
@limit_by_ip_address("120 per minute")
def get_session_picture(session_id: UUID, kind: str) -> Response:
    session = service.find_public_session(session_id=session_id, language=get_request_language())
    if session is None:
        abort(404)
    if kind == "card":
        return build_png_response(service.draw_session_card(session))
    return build_png_response(service.draw_session_trace(session, width=TRACE_WIDTH, height=TRACE_HEIGHT) or abort(404))
