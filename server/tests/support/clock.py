from datetime import UTC, datetime, timedelta

import pytest
import time_machine

# 14:00 in Europe/Madrid.
START_AT = datetime(2026, 7, 15, 12, tzinfo=UTC)
PREMIUM_UNTIL = START_AT + timedelta(days=30)


@pytest.fixture
def clock():
    """Stops the time at START_AT. Move it with `clock.shift` or `clock.move_to`."""
    with time_machine.travel(START_AT, tick=False) as traveller:
        yield traveller
