"""The development application: the release application with fakes, CORS for the preview and `/dev` routes."""

from apiflask import APIFlask
from flask import Response, request
from pydantic import SecretStr

from dev import account_routes, app_links, live_routes
from dev.fakes import FakeBilling, FakeMailer, FakePush
from dev.fitness_platform import FakeFitnessPlatform, build_platform_settings
from dev.routes import blueprint
from gustline.app import create_app
from gustline.services import Services
from gustline.settings import Settings

DEV_SECRET_KEY = "development-only-secret-key-000000"


def create_dev_app(*, database_url: str, public_url: str) -> APIFlask:
    settings = Settings(
        database_url=database_url,
        public_url=public_url,
        secret_key=SecretStr(DEV_SECRET_KEY),
        rate_limits_enabled=False,
        fitness_a=build_platform_settings(name="Demo Stride", server_url=public_url),
        fitness_b=build_platform_settings(name="Demo Summit", server_url=public_url),
    )
    app = create_app(settings, Services(mailer=FakeMailer(), push=FakePush(), billing=FakeBilling()))
    app.register_blueprint(blueprint)
    app.register_blueprint(account_routes.blueprint)
    app.register_blueprint(app_links.blueprint)
    FakeFitnessPlatform().register_routes(app)
    app.register_blueprint(live_routes.blueprint)
    app.after_request(_allow_cross_origin_request)
    return app


def _allow_cross_origin_request(response: Response) -> Response:
    response.access_control_allow_origin = "*"
    response.headers["Access-Control-Allow-Methods"] = "GET, POST, PUT, PATCH, DELETE"
    response.headers["Access-Control-Allow-Headers"] = request.headers.get("Access-Control-Request-Headers", "")
    response.access_control_max_age = 3600
    return response
