"""Responses for the public web pages."""

from flask import Response

from gustline.translation import get_request_language, render_translated_template

# A page's address can hold a token, so it is never cached, indexed or sent on as a referrer.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data: blob:; worker-src 'self' blob:; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "Vary": "Accept-Language",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}


def render_page(template_name: str, *, status: int = 200, **context: object) -> Response:
    """Render a template that extends `page.html`, in the viewer's language."""
    html = render_translated_template(template_name, language=get_request_language(), **context)
    return Response(html, status=status, headers=PAGE_HEADERS)
