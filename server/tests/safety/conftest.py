import pytest

from gustline.clock import get_now
from tests.support.riders import create_rider
from tests.support.safety import add_contact


@pytest.fixture
def rider(app, clock):
    return create_rider(app, display_name="Léa")


@pytest.fixture
def contact(app, rider):
    contact = create_rider(app, display_name="Tomás", time_zone="Europe/Madrid", email_verified_at=get_now())
    add_contact(rider, contact)
    contact.put("/api/push-device", json={"token": "contact-device"})
    return contact
