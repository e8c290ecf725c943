import pytest


def test_update_changes_only_the_fields_that_it_names(rider):
    before = rider.get("/api/me").json

    rider.patch("/api/me", json={"unitsLand": "pace_km"})

    assert rider.get("/api/me").json == {**before, "unitsLand": "pace_km"}


def test_client_cannot_write_role_premium_or_email(rider):
    before = rider.get("/api/me").json

    rider.patch("/api/me", json={"role": "moderator", "premiumUntil": "2099-01-01T00:00:00Z", "email": "b@example.com"})

    assert rider.get("/api/me").json == before


@pytest.mark.parametrize(
    "changes",
    [
        {"language": None},
        {"timeZone": "Mars/Olympus"},
        {"sportIds": ["quidditch"]},
        {"homeLat": 91},
        {"unitsWater": "x"},
    ],
)
def test_update_refuses_an_invalid_value(rider, changes):
    assert rider.patch("/api/me", json=changes).status_code == 422


def test_update_keeps_the_notification_toggles_that_it_does_not_name(rider):
    rider.patch("/api/me", json={"notifyPrefs": {"like": False}})

    response = rider.patch("/api/me", json={"notifyPrefs": {"mail": False}})

    assert response.json["notifyPrefs"] == {"like": False, "mail": False}


def test_update_reaches_the_other_devices(rider, socket_server):
    socket = socket_server.connect(rider)

    rider.patch("/api/me", json={"appearance": "dark"})

    assert socket.receive_payload("account.update") == {}


def test_legal_links_come_from_the_settings(client, settings):
    settings.terms_url = "https://gustline.example/terms"

    assert client.get("/api/auth/legal-links").json == {"termsUrl": settings.terms_url, "privacyUrl": None}
