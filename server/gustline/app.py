"""The application factory."""

from typing import Any

from apiflask import APIFlask
from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json, to_json
from werkzeug.middleware.proxy_fix import ProxyFix

from gustline.accounts.authentication import init_authentication
from gustline.database import init_database
from gustline.errors import init_error_handlers
from gustline.features import import_feature_modules
from gustline.openapi import init_openapi
from gustline.rate_limits.service import init_rate_limits
from gustline.request_log import describe_request, init_request_log
from gustline.services import Services
from gustline.settings import Settings
from gustline.units import BYTES_PER_MEGABYTE

# An upload route raises this for its own request through `request.max_content_length`.
MAX_REQUEST_BYTES = 2 * BYTES_PER_MEGABYTE


class FastJsonProvider(DefaultJSONProvider):
    """Several times faster than the standard library on a page of traces."""

    def dumps(self, obj: Any, **_kwargs: Any) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **_kwargs: Any) -> Any:
        """Unlike `json.loads`, this raises ValueError for deep nesting and for a lone surrogate."""
        return from_json(s)


class GustlineApp(APIFlask):
    json_provider_class = FastJsonProvider

    def log_exception(self, exc_info: Any) -> None:
        """Log the route pattern in place of Flask's default, the path, which can hold a token."""
        self.logger.error("%s failed", describe_request(), exc_info=exc_info)


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = GustlineApp("gustline", title="Gustline", version="1.0.0", spec_path=None, docs_path=None)
    app.config.update(SECRET_KEY=settings.secret_key.get_secret_value(), MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES)
    app.extensions.update(settings=settings, services=services)
    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]

    init_request_log(app)
    app.after_request(_forbid_caching_by_default)
    init_database(app, settings)
    init_error_handlers(app)
    init_authentication(app)
    init_rate_limits(app)
    init_openapi(app)

    import_feature_modules("models")
    for module in import_feature_modules("routes"):
        app.register_blueprint(module.blueprint)
    for module in import_feature_modules("commands"):
        app.cli.add_command(module.commands)
    return app


def _forbid_caching_by_default(response: Response) -> Response:
    """A phone's HTTP cache would keep tokens and messages on disk after a sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response
