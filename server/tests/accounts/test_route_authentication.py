import re
from uuid import uuid4

ANONYMOUS_OPERATION_IDS = {
    "getCoastline",
    "getHealth",
    "getLegalLinks",
    "getTileMetadata",
    "redeemMagicLink",
    "refreshTokens",
    "requestMagicLink",
    "signIn",
    "signOut",
    "signUp",
}


def build_url(path):
    """A URL that matches no route answers 404, which fails the test too."""
    return re.sub(r"\{(\w+)\}", lambda match: str(uuid4()) if match[1].endswith("_id") else "1", path)


def test_only_the_listed_operations_answer_without_a_token(app, client):
    answering_operation_ids = {
        operation["operationId"]
        for path, path_item in app.spec["paths"].items()
        for method, operation in path_item.items()
        if client.open(build_url(path), method=method).status_code != 401
    }

    assert answering_operation_ids == ANONYMOUS_OPERATION_IDS
