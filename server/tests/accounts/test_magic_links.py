from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from gustline.accounts.models import MailCode
from gustline.clock import get_now
from gustline.database import get_db
from tests.accounts.helpers import (
    EMAIL,
    build_headers,
    read_newest_code,
    read_newest_mail,
    redeem_code,
    refresh_tokens,
    request_code,
    request_link,
    sign_in,
)


@pytest.fixture
def code(client, verified_tokens):
    return request_code(client)


def test_link_signs_the_rider_in(client, code):
    assert redeem_code(client, code).json["user"]["email"] == EMAIL


def test_link_works_once(client, code):
    redeem_code(client, code)

    assert redeem_code(client, code).json["code"] == "link_expired"


def test_link_expires_after_15_minutes(client, code):
    with time_machine.travel(get_now() + timedelta(minutes=15, seconds=1)):
        assert redeem_code(client, code).json["code"] == "link_expired"


def test_code_is_not_stored(app, code):
    with app.app_context():
        assert code not in str(get_db().execute(select(MailCode.__table__)).one())


def test_landing_page_opens_the_app_and_consumes_nothing(client, code):
    assert f'href="gustline://sign-in/{code}"' in client.get(f"/sign-in/{code}").text
    assert redeem_code(client, code).status_code == 200


def test_landing_page_escapes_the_code(client):
    assert "<b>" not in client.get('/sign-in/"><b>').text


def test_link_of_another_account_is_refused_and_stays_usable(client, code):
    assert redeem_code(client, code, expectedEmail="b@example.com").json["code"] == "link_for_other_account"
    assert redeem_code(client, code).status_code == 200


@pytest.mark.usefixtures("tokens")
@pytest.mark.parametrize("purpose", ["signIn", "signUp", "resetPassword"])
def test_request_answers_alike_for_known_and_unknown_addresses(client, purpose):
    responses = [
        request_link(client, email=email, purpose=purpose, displayName="A") for email in (EMAIL, "b@example.com")
    ]

    assert [(response.status_code, response.data) for response in responses] == [(204, b""), (204, b"")]


def test_sign_in_mail_to_an_unknown_address_has_no_link(app, client):
    request_link(client)

    assert "/sign-in/" not in read_newest_mail(app)


def test_sign_up_link_creates_a_verified_account(client):
    code = request_code(client, purpose="signUp", displayName="Ana", language="fr")

    user = redeem_code(client, code).json["user"]

    assert (user["displayName"], user["language"], user["isEmailVerified"]) == ("Ana", "fr", True)


def test_link_on_an_unverified_account_revokes_its_password_and_tokens(client, tokens):
    response = redeem_code(client, request_code(client))

    assert response.json["shouldChoosePassword"]
    assert (sign_in(client).status_code, refresh_tokens(client, tokens).status_code) == (401, 401)


def test_link_on_a_verified_account_keeps_its_password_and_tokens(client, verified_tokens, code):
    redeem_code(client, code)

    assert (sign_in(client).status_code, refresh_tokens(client, verified_tokens).status_code) == (200, 200)


@pytest.mark.usefixtures("tokens")
def test_verification_code_signs_nobody_in(app, client):
    assert redeem_code(client, read_newest_code(app)).json["code"] == "link_expired"


@pytest.mark.usefixtures("tokens")
def test_verification_code_does_not_verify_another_account(app, rider):
    response = rider.post("/api/me/verification-links/redeem", json={"code": read_newest_code(app)})

    assert response.json["code"] == "link_for_other_account"


def test_verification_link_can_be_sent_again(app, client, tokens):
    first_code = read_newest_code(app)

    client.post("/api/me/verification-links", headers=build_headers(tokens))

    assert read_newest_code(app) != first_code


def test_sixth_link_to_one_address_is_refused(client):
    assert [request_link(client).status_code for _ in range(6)] == [204] * 5 + [429]
