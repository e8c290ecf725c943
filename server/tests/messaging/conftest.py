import pytest

from tests.support.messages import open_direct_conversation
from tests.support.riders import create_rider


@pytest.fixture
def friend(app):
    return create_rider(app, display_name="Tomás")


@pytest.fixture
def conversation_id(rider, friend):
    return open_direct_conversation(rider, friend)
