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
