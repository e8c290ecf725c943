from datetime import datetime, timedelta

from gustline.clock import get_now
from tests.support.riders import create_rider


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["accounts", *arguments])


def test_grant_premium_extends_a_running_period(app):
    premium_until = get_now() + timedelta(days=10)
    rider = create_rider(app, premium_until=premium_until)

    run_command(app, "grant-premium", rider.user.email.upper(), "--days", "30")

    assert datetime.fromisoformat(rider.get("/api/me").json["premiumUntil"]) == premium_until + timedelta(days=30)


def test_set_role_makes_a_moderator(app):
    rider = create_rider(app, email_verified_at=get_now())

    run_command(app, "set-role", rider.user.email, "moderator")

    assert rider.get("/api/me").json["role"] == "moderator"


def test_set_role_refuses_an_unverified_moderator(app, rider):
    assert "is not verified" in run_command(app, "set-role", rider.user.email, "moderator").output


def test_command_names_an_unknown_address(app):
    assert "no account has the address b@example.com" in run_command(app, "set-role", "b@example.com", "rider").output
