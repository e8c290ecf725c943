"""Anyone can sign up with a stranger's address, so what an unverified account can have mailed is bounded."""

from gustline.outbox.service import deliver_outbox
from tests.accounts.helpers import PASSWORD, build_headers, sign_up

PASSWORD_CHANGED_SUBJECT = "Your Gustline password was changed"


def list_subjects_after_password_change(app, client, tokens):
    change = {"currentPassword": PASSWORD, "newPassword": "seven metre kite"}
    assert client.put("/api/me/password", json=change, headers=build_headers(tokens)).status_code == 204
    deliver_outbox(app)
    return [message["Subject"] for message in app.extensions["services"].mailer.messages]


def test_password_change_is_mailed_to_a_verified_address(app, client, verified_tokens):
    assert PASSWORD_CHANGED_SUBJECT in list_subjects_after_password_change(app, client, verified_tokens)


def test_password_change_is_not_mailed_to_an_unverified_address(app, client, tokens):
    assert PASSWORD_CHANGED_SUBJECT not in list_subjects_after_password_change(app, client, tokens)


def test_sixth_sign_up_with_one_address_is_refused(client):
    for _ in range(5):
        client.delete("/api/me", headers=build_headers(sign_up(client).json["tokens"]))

    assert sign_up(client).status_code == 429


def test_new_account_does_not_reset_the_limit_of_verification_links(client, tokens):
    for _ in range(3):
        client.post("/api/me/verification-links", headers=build_headers(tokens))
    client.delete("/api/me", headers=build_headers(tokens))
    new_tokens = sign_up(client).json["tokens"]

    assert client.post("/api/me/verification-links", headers=build_headers(new_tokens)).status_code == 429
