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


def build_url(path, operation):
    types = {parameter["name"]: parameter["schema"].get("type") for parameter in operation.get("parameters", [])}
    return re.sub(r"\{(\w+)\}", lambda match: "1" if types[match[1]] == "integer" else str(uuid4()), path)


def test_only_the_listed_operations_answer_without_a_token(app, client):
    answering_operation_ids = {
        operation["operationId"]
        for path, path_item in app.spec["paths"].items()
        for method, operation in path_item.items()
        if client.open(build_url(path, operation), method=method).status_code != 401
    }

    assert answering_operation_ids == ANONYMOUS_OPERATION_IDS
