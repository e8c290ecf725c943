"""The HTTP calls to a fitness platform: OAuth 2 with PKCE, and a multipart upload."""

from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import IO, Any

import requests
from authlib.integrations.base_client import OAuthError
from authlib.integrations.requests_client import OAuth2Session

from gustline.errors import ApiError, ConflictError
from gustline.settings import FitnessPlatform, get_settings

TIMEOUT_SEC = 30

Token = dict[str, Any]


class PlatformUnavailableError(ApiError):
    status = HTTPStatus.BAD_GATEWAY

    def __init__(self) -> None:
        super().__init__("platform_unavailable", "That service is not answering. Try again later.")


class GrantRevokedError(ConflictError):
    def __init__(self) -> None:
        super().__init__("platform_disconnected", "That service is no longer connected. Connect it again in Settings.")


def build_authorization_url(platform: FitnessPlatform, *, state: str, code_verifier: str) -> str:
    with _open_client(platform) as client:
        url: str = client.create_authorization_url(platform.authorize_url, state=state, code_verifier=code_verifier)[0]
    return url


def exchange_code(platform: FitnessPlatform, *, code: str, code_verifier: str) -> Token:
    with _open_client(platform) as client:
        return _check_token(
            client.fetch_token(
                platform.token_url, grant_type="authorization_code", code=code, code_verifier=code_verifier
            )
        )


def refresh_token_if_expired(platform: FitnessPlatform, token: Token) -> Token:
    with _open_client(platform, token) as client:
        return _check_token(client.refresh_token(platform.token_url)) if client.token.is_expired() else token


def revoke_token(platform: FitnessPlatform, token: Token) -> None:
    if platform.revoke_url:
        with _open_client(platform, token) as client:
            client.revoke_token(platform.revoke_url)


def upload_gpx(platform: FitnessPlatform, token: Token, *, file: IO[bytes], external_id: str, name: str) -> None:
    """A platform that already has `external_id` answers 409, which counts as success."""
    with _open_client(platform, token) as client:
        fields = {"data_type": "gpx", "external_id": external_id, "name": name}
        files = {"file": (f"{external_id}.gpx", file, "application/gpx+xml")}
        status = client.post(platform.upload_url, data=fields, files=files).status_code
    if status == HTTPStatus.UNAUTHORIZED:
        raise GrantRevokedError
    if status == HTTPStatus.TOO_MANY_REQUESTS or status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        raise PlatformUnavailableError
    if status >= HTTPStatus.BAD_REQUEST and status != HTTPStatus.CONFLICT:
        raise ApiError("platform_refused", "That service refused the session.")


def _check_token(token: Token) -> Token:
    """Authlib returns any JSON without an `error` key as a token, such as the body of a 429 response."""
    if "access_token" not in token:
        raise PlatformUnavailableError
    return dict(token)


@contextmanager
def _open_client(platform: FitnessPlatform, token: Token | None = None) -> Iterator[Any]:
    client = OAuth2Session(
        client_id=platform.client_id,
        client_secret=platform.client_secret.get_secret_value(),
        token_endpoint_auth_method="client_secret_post",
        revocation_endpoint_auth_method="client_secret_post",
        scope=platform.scope,
        redirect_uri=f"{get_settings().public_url}/oauth/callback",
        code_challenge_method="S256",
        token=token,
        default_timeout=TIMEOUT_SEC,
    )
    try:
        yield client
    except OAuthError as error:
        # Other errors, such as `temporarily_unavailable` or `invalid_client`, leave the rider's grant valid.
        raise (GrantRevokedError if error.error == "invalid_grant" else PlatformUnavailableError) from error
    except requests.RequestException as error:
        raise PlatformUnavailableError from error
    finally:
        client.close()
