import pytest

from tests.support.live import SharedRide


@pytest.fixture
def ride(clock, rider):
    return SharedRide(rider)
