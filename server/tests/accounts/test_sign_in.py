import json
from datetime import timedelta

import pytest
import time_machine

from gustline.app import create_app
from gustline.clock import get_now
from tests.accounts.helpers import EMAIL, build_headers, refresh_tokens, sign_in, sign_up


def test_sign_up_signs_the_rider_in(client, tokens):
    assert client.get("/api/me", headers=build_headers(tokens)).json["email"] == EMAIL


def test_new_account_shares_with_followers_only(client):
    assert sign_up(client).json["user"]["defaultVisibility"] == "followers"


@pytest.mark.usefixtures("tokens")
def test_sign_up_refuses_a_known_address_in_another_case(client):
    assert sign_up(client, email=EMAIL.upper()).json["code"] == "email_taken"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ana"),
        ("email", "a\x00@example.com"),
        ("password", "short"),
        ("displayName", " "),
        ("displayName", "A\nB"),
    ],
)
def test_sign_up_names_the_invalid_field(client, field, value):
    assert list(sign_up(client, **{field: value}).json["fields"]) == [field]


@pytest.mark.usefixtures("tokens")
def test_sign_in_ignores_case_and_spaces_in_the_address(client):
    assert sign_in(client, email=" Ana@Example.com ").status_code == 200


def test_sign_in_accepts_another_unicode_form_of_the_password(client):
    sign_up(client, password="L\u00e9vant fort")

    assert sign_in(client, password="Le\u0301vant fort").status_code == 200


@pytest.mark.usefixtures("tokens")
def test_wrong_password_and_unknown_address_get_the_same_refusal(client):
    wrong_password = sign_in(client, password="wrong")

    assert (wrong_password.status_code, wrong_password.json) == (401, sign_in(client, email="b@example.com").json)


def test_access_token_expires_after_15_minutes(client, tokens):
    with time_machine.travel(get_now() + timedelta(minutes=16)):
        assert client.get("/api/me", headers=build_headers(tokens)).status_code == 401


def test_refresh_token_works_again_after_a_lost_response(client, tokens):
    refresh_tokens(client, tokens)

    assert refresh_tokens(client, tokens).status_code == 200


def test_refresh_extends_the_login(client, tokens):
    with time_machine.travel(get_now() + timedelta(days=59)):
        renewed_tokens = refresh_tokens(client, tokens).json

    with time_machine.travel(get_now() + timedelta(days=61)):
        assert refresh_tokens(client, tokens).status_code == 401
        assert refresh_tokens(client, renewed_tokens).status_code == 200


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert client.get("/api/me", headers=build_headers({"accessToken": tokens["refreshToken"]})).status_code == 401


def test_sign_out_revokes_the_tokens_of_one_device(client, tokens):
    other_tokens = sign_in(client).json["tokens"]

    client.post("/api/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert client.get("/api/me", headers=build_headers(tokens)).status_code == 401
    assert refresh_tokens(client, other_tokens).status_code == 200


def test_eleventh_sign_in_attempt_is_refused_by_another_process(client, settings, services):
    for _ in range(10):
        sign_in(client)
    other_app = create_app(settings, services)

    response = sign_in(other_app.test_client(), email=EMAIL.upper())

    other_app.extensions["engine"].dispose()
    assert response.json["code"] == "rate_limited"


@pytest.mark.usefixtures("tokens")
def test_sign_in_limit_ends_after_15_minutes(client):
    for _ in range(11):
        sign_in(client, password="wrong")

    with time_machine.travel(get_now() + timedelta(minutes=16)):
        assert sign_in(client).status_code == 200


@pytest.mark.parametrize("path", ["sign-up", "sign-in", "refresh", "sign-out", "magic-links", "magic-links/redeem"])
@pytest.mark.parametrize("text", ["", "password\x00", "password\ud800", "é.é.é", None, 1])
def test_malformed_credential_is_never_a_server_error(client, path, text):
    body = {
        "email": EMAIL,
        "purpose": "signUp",
        **dict.fromkeys(["password", "refreshToken", "code", "displayName"], text),
    }

    assert client.post(f"/api/auth/{path}", data=json.dumps(body), content_type="application/json").status_code < 500
