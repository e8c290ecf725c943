import re
from uuid import uuid4

from pydantic.alias_generators import to_camel

from gustline.accounts.authentication import is_anonymous_view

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


# Web pages, files and station uploads, and the socket, whose first frame holds the token.
UNDOCUMENTED_ANONYMOUS_VIEW_NAMES = {
    "downloadMedia",
    "getSessionPicture",
    "getTile",
    "getTrackingCard",
    "getTrackingState",
    "getWindMapImage",
    "receiveEcowittUpload",
    "receiveOauthCallback",
    "receiveWeatherUndergroundUpload",
    "serveSocket",
    "showLandingPage",
    "showSessionPage",
    "showTrackingPage",
    "showUnsubscribePage",
    "unsubscribeFromMail",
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


def test_only_the_listed_views_outside_the_openapi_file_take_no_token(app):
    anonymous_names = {to_camel(view.__name__) for view in app.view_functions.values() if is_anonymous_view(view)}

    assert anonymous_names - ANONYMOUS_OPERATION_IDS == UNDOCUMENTED_ANONYMOUS_VIEW_NAMES
