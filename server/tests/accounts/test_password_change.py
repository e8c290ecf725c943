from datetime import timedelta

import pytest
import time_machine

from gustline.clock import get_now
from tests.accounts.helpers import PASSWORD, build_headers, redeem_code, refresh_tokens, request_code, sign_in

NEW_PASSWORD = "seven metre kite"


def change_password(client, tokens, **fields):
    return client.put("/api/me/password", json={"newPassword": NEW_PASSWORD, **fields}, headers=build_headers(tokens))


@pytest.fixture
def reset_tokens(client, verified_tokens):
    return redeem_code(client, request_code(client, purpose="resetPassword")).json["tokens"]


def test_change_replaces_the_password(client, tokens):
    change_password(client, tokens, currentPassword=PASSWORD)

    assert (sign_in(client).status_code, sign_in(client, password=NEW_PASSWORD).status_code) == (401, 200)


@pytest.mark.parametrize("fields", [{}, {"currentPassword": "wrong"}])
def test_change_needs_the_current_password(client, tokens, fields):
    assert change_password(client, tokens, **fields).status_code == 422


def test_change_signs_out_only_the_other_devices(client, tokens):
    other_tokens = sign_in(client).json["tokens"]

    change_password(client, tokens, currentPassword=PASSWORD)

    assert (refresh_tokens(client, tokens).status_code, refresh_tokens(client, other_tokens).status_code) == (200, 401)


def test_reset_link_replaces_the_current_password(client, reset_tokens):
    assert change_password(client, reset_tokens).status_code == 204


def test_reset_ends_30_minutes_after_the_link_was_used(client, reset_tokens):
    with time_machine.travel(get_now() + timedelta(minutes=31)):
        assert change_password(client, refresh_tokens(client, reset_tokens).json).json["code"] == "link_expired"
