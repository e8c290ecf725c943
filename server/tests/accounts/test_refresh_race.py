from sqlalchemy import delete

from gustline.accounts import logins
from gustline.accounts.models import Login
from gustline.database import get_db, open_transaction


def test_login_revoked_during_a_refresh_gives_no_usable_token(app, client, monkeypatch):
    account = {"email": "rider@example.com", "password": "long-enough-password", "displayName": "Rider"}
    refresh_token = client.post("/api/auth/sign-up", json=account).json["tokens"]["refreshToken"]
    authenticate_token = logins.authenticate_token

    def authenticate_then_revoke(*args, **kwargs):
        user_and_login = authenticate_token(*args, **kwargs)
        with open_transaction(app):
            get_db().execute(delete(Login))
        return user_and_login

    monkeypatch.setattr(logins, "authenticate_token", authenticate_then_revoke)

    access_token = client.post("/api/auth/refresh", json={"refreshToken": refresh_token}).json["accessToken"]

    assert client.get("/api/me", headers={"Authorization": f"Bearer {access_token}"}).status_code == 401
