from flask import Response

from gustline.pages import render_page
from gustline.translation import get_request_language, load_translations


def render_landing_page(*, app_path: str) -> Response:
    """Forward a mailed link to the app. Mail clients open only https links, and a visit consumes nothing."""
    _ = load_translations(get_request_language()).gettext
    return render_page(
        "message.html",
        heading=_("Continue in the app"),
        text=_("Open this page on the phone that has Gustline, then press the button."),
        button_label=_("Open Gustline"),
        link_url=f"gustline://{app_path}",
    )
