import pytest

from tests.support.clock import clock
from tests.support.live import SharedRide

__all__ = ["clock"]


@pytest.fixture
def ride(clock, rider):
    return SharedRide(rider)
