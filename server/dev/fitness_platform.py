"""A fake fitness platform: OAuth 2 with PKCE and rotating refresh tokens, and a GPX upload."""

import secrets
from dataclasses import dataclass, field
from urllib.parse import urlencode

from apiflask import APIBlueprint
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Flask, request
from flask.typing import ResponseReturnValue
from pydantic import SecretStr

from gustline.accounts.authentication import allow_anonymous
from gustline.pages import render_page
from gustline.settings import FitnessPlatform
from gustline.units import BYTES_PER_MEGABYTE

URL_PREFIX = "/dev/fitness"
CLIENT_SECRET = "fake-client-secret"


def build_platform_settings(*, name: str, server_url: str) -> FitnessPlatform:
    urls = {f"{step}_url": f"{server_url}{URL_PREFIX}/{step}" for step in ("authorize", "token", "revoke", "upload")}
    return FitnessPlatform(name=name, client_id=name, client_secret=SecretStr(CLIENT_SECRET), scope="write", **urls)


@dataclass
class FakeFitnessPlatform:
    token_lifetime_sec: int = 3600
    upload_status: int = 201
    token_refusal: tuple[dict[str, str], int] | None = None
    challenges_by_code: dict[str, str] = field(default_factory=dict)
    access_tokens_by_refresh_token: dict[str, str] = field(default_factory=dict)
    uploads: list[dict[str, str]] = field(default_factory=list)

    def register_routes(self, app: Flask) -> None:
        blueprint = APIBlueprint("fitness", __name__, url_prefix=URL_PREFIX, enable_openapi=False)
        blueprint.get("/authorize", endpoint="authorize")(allow_anonymous(lambda: self.show_consent_page()))
        blueprint.post("/token", endpoint="token")(allow_anonymous(lambda: self.issue_token()))
        blueprint.post("/revoke", endpoint="revoke")(allow_anonymous(lambda: self.revoke_token()))
        blueprint.post("/upload", endpoint="upload")(allow_anonymous(lambda: self.receive_upload()))
        blueprint.get("/uploads", endpoint="uploads")(allow_anonymous(lambda: self.uploads))
        app.register_blueprint(blueprint)

    def show_consent_page(self) -> ResponseReturnValue:
        code = secrets.token_urlsafe()
        self.challenges_by_code[code] = request.args["code_challenge"]
        return render_page(
            "message.html",
            heading=request.args["client_id"],
            text="Gustline asks to upload your sessions.",
            button_label="Allow",
            link_url=f"{request.args['redirect_uri']}?{urlencode({'code': code, 'state': request.args['state']})}",
        )

    def issue_token(self) -> ResponseReturnValue:
        if self.token_refusal:
            return self.token_refusal
        form = request.form
        if form["grant_type"] == "refresh_token":
            is_valid = self.access_tokens_by_refresh_token.pop(form["refresh_token"], None) is not None
        else:
            is_valid = self.challenges_by_code.pop(form["code"], None) == create_s256_code_challenge(
                form["code_verifier"]
            )
        if not is_valid or form["client_secret"] != CLIENT_SECRET:
            return {"error": "invalid_grant"}, 400
        access_token, refresh_token = secrets.token_urlsafe(), secrets.token_urlsafe()
        self.access_tokens_by_refresh_token[refresh_token] = access_token
        tokens = {"access_token": access_token, "refresh_token": refresh_token}
        return {**tokens, "token_type": "Bearer", "expires_in": self.token_lifetime_sec}

    def revoke_token(self) -> ResponseReturnValue:
        self.access_tokens_by_refresh_token.pop(request.form["token"], None)
        return {}

    def receive_upload(self) -> ResponseReturnValue:
        request.max_content_length = 60 * BYTES_PER_MEGABYTE
        if request.headers["Authorization"].removeprefix("Bearer ") not in self.access_tokens_by_refresh_token.values():
            return {}, 401
        if self.upload_status == 201:
            start = request.files["file"].read(200).decode(errors="replace")
            self.uploads.append({"name": request.form["name"], "start": start})
        return {}, self.upload_status
