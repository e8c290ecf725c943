"""A browser cannot follow a gustline:// link, so pages hand such links to the preview that opened them."""

from apiflask import APIBlueprint
from flask import Response

from gustline.accounts.authentication import allow_anonymous

SCRIPT = """
document.addEventListener('click', (event) => {
  const url = event.target.closest('a')?.href
  if (!url?.startsWith('gustline://') || !window.opener) return
  event.preventDefault()
  window.opener.postMessage({ appLink: url }, '*')
  window.close()
})
"""

blueprint = APIBlueprint("devAppLinks", __name__, enable_openapi=False)


@blueprint.get("/dev/app-links.js")
@allow_anonymous
def get_app_link_script() -> Response:
    return Response(SCRIPT, mimetype="text/javascript")


@blueprint.after_app_request
def add_app_link_script(response: Response) -> Response:
    if response.mimetype == "text/html":
        response.data = response.data.replace(b"</head>", b'<script src="/dev/app-links.js"></script></head>')
    return response
