import re

from gustline.outbox.service import deliver_outbox

EMAIL = "ana@example.com"
PASSWORD = "twelve metre kite"


def sign_up(client, **fields):
    return client.post("/api/auth/sign-up", json={"email": EMAIL, "password": PASSWORD, "displayName": "Ana", **fields})


def sign_in(client, **fields):
    return client.post("/api/auth/sign-in", json={"email": EMAIL, "password": PASSWORD, **fields})


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def refresh_tokens(client, tokens):
    return client.post("/api/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def read_newest_mail(app):
    deliver_outbox(app)
    return app.extensions["services"].mailer.messages[-1].get_body(("plain",)).get_content()


def read_newest_code(app):
    return re.search(r"https://gustline.example/[\w-]+/(\S+)", read_newest_mail(app))[1]


def request_link(client, **fields):
    return client.post("/api/auth/magic-links", json={"email": EMAIL, "purpose": "signIn", **fields})


def request_code(client, **fields):
    deliver_outbox(client.application)
    request_link(client, **fields)
    return read_newest_code(client.application)


def redeem_code(client, code, **fields):
    return client.post("/api/auth/magic-links/redeem", json={"code": code, **fields})
