"""Each rate limit in the docs admits its last request and refuses the next."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from gustline.database import get_db, open_transaction
from gustline.rate_limits.models import RateLimitCounter
from tests.accounts.helpers import redeem_code, request_link, sign_in, sign_up
from tests.support.media import encode_image, send_upload

pytestmark = pytest.mark.usefixtures("clock")


def create_email():
    return f"{uuid4().hex}@example.com"


def request_verification_link(rider):
    return rider.post("/api/me/verification-links")


def submit_bug_report(rider):
    body = {"text": "The map is blank", "screenshotIds": [], "appVersion": "1", "deviceDescription": "Phone"}
    return rider.put(f"/api/bug-reports/{uuid4()}", json=body)


def report_comment(rider):
    return rider.post("/api/reports", json={"itemType": "comment", "itemId": uuid4(), "reason": "spam"})


def set_attempt_counts(app, attempt_count):
    with open_transaction(app):
        get_db().execute(update(RateLimitCounter).values(attempt_count=attempt_count))


# A request counts whether or not its record exists.
LIMITS_BY_NAME = {
    "sign-ups from an IP address": (20, lambda rider: sign_up(rider, email=create_email())),
    "sign-ups for an email address": (5, sign_up),
    "sign-ins from an IP address": (60, lambda rider: sign_in(rider, email=create_email())),
    "sign-ins for an email address": (10, sign_in),
    "link requests from an IP address": (30, lambda rider: request_link(rider, email=create_email())),
    "link requests for an email address": (5, request_link),
    "link redemptions": (60, lambda rider: redeem_code(rider, "unknown")),
    "confirmation links": (3, request_verification_link),
    "password changes": (10, lambda rider: rider.put("/api/me/password", json={"newPassword": "twelve metre kite"})),
    "bug reports": (20, submit_bug_report),
    "follows": (200, lambda rider: rider.put(f"/api/follows/{uuid4()}")),
    "likes": (600, lambda rider: rider.put(f"/api/sessions/{uuid4()}/like")),
    "comments": (120, lambda rider: rider.post(f"/api/sessions/{uuid4()}/comments", json={"id": uuid4(), "text": "a"})),
    "reports": (60, report_comment),
    "messages": (120, lambda rider: rider.put(f"/api/conversations/{uuid4()}/messages/{uuid4()}", json={"text": "a"})),
    "uploads": (300, lambda rider: send_upload(rider, encode_image())),
}


@pytest.mark.parametrize("name", LIMITS_BY_NAME)
def test_request_past_the_limit_is_refused(app, rider, name):
    limit, send_request = LIMITS_BY_NAME[name]
    send_request(rider)
    set_attempt_counts(app, limit - 1)

    assert [send_request(rider).status_code == 429 for _ in range(2)] == [False, True]


@pytest.mark.parametrize(
    ("limit", "send_request"), [(10, sign_up), (20, request_link), (10, request_verification_link)]
)
def test_daily_limit_outlasts_the_shorter_windows(app, rider, clock, limit, send_request):
    send_request(rider)
    set_attempt_counts(app, limit - 1)
    clock.shift(timedelta(hours=23))

    assert [send_request(rider).status_code == 429 for _ in range(2)] == [False, True]
