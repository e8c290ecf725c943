import pytest

from tests.accounts.helpers import build_headers, read_newest_code, sign_up


@pytest.fixture
def tokens(client):
    """The tokens of a new, unverified account with EMAIL and PASSWORD."""
    return sign_up(client).json["tokens"]


@pytest.fixture
def verified_tokens(app, client, tokens):
    client.post(
        "/api/me/verification-links/redeem", json={"code": read_newest_code(app)}, headers=build_headers(tokens)
    )
    return tokens
