from dataclasses import replace
from datetime import timedelta

import pytest

from tests.support.clock import START_AT
from tests.support.riders import create_rider

pytestmark = pytest.mark.usefixtures("clock")


def send_receipt(rider, receipt="fake-receipt-1"):
    return rider.post("/api/purchases", json={"planId": "monthly", "receipt": receipt})


def get_premium_until(rider):
    return rider.get("/api/me").json["premiumUntil"]


def test_verified_purchase_grants_premium(rider):
    assert send_receipt(rider).json["premiumUntil"] == get_premium_until(rider) == "2026-08-14T12:00:00Z"


def test_invalid_receipt_grants_nothing(rider):
    assert send_receipt(rider, "forged").json["code"] == "invalid_receipt"
    assert get_premium_until(rider) is None


def test_owner_can_restore_a_purchase(rider):
    send_receipt(rider)

    assert send_receipt(rider).status_code == 200


def test_receipt_serves_one_account(app, rider):
    send_receipt(create_rider(app))

    assert send_receipt(rider).json["code"] == "receipt_in_use"
    assert get_premium_until(rider) is None


def test_purchase_never_shortens_premium(app):
    rider = create_rider(app, premium_until=START_AT + timedelta(days=365))

    assert send_receipt(rider).json["premiumUntil"] == "2027-07-15T12:00:00Z"


def test_server_without_a_vendor_refuses_purchases(app, services, rider):
    app.extensions["services"] = replace(services, billing=None)

    assert send_receipt(rider).json["code"] == "billing_unavailable"


def test_receipt_of_a_deleted_account_serves_a_new_one(app, rider):
    earlier_account = create_rider(app)
    send_receipt(earlier_account)
    earlier_account.delete("/api/me")

    assert send_receipt(rider).status_code == 200
