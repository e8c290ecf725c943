from itertools import count
from uuid import uuid4

from gustline.clock import get_now

RIDE_LAT = 36.023456
RIDE_LON = -5.623456


def create_token():
    return uuid4().hex[:22]


def get_now_ms():
    return int(get_now().timestamp() * 1000)


class SharedRide:
    """Reports a ride as a phone does. `fields` are those of the request, and apply to every report."""

    def __init__(self, rider, **fields):
        self.rider = rider
        self.session_id = uuid4()
        self.token = create_token()
        self.url = f"/api/live/rides/{self.session_id}"
        self._fields = {"sportId": "kitesurf", "visibility": "public", **fields}
        self._sequences = count(1)

    def build_report(self, *, lat=RIDE_LAT, lon=RIDE_LON, fix_fields=None, **fields):
        fix = {
            "t": get_now_ms(),
            "lat": lat,
            "lon": lon,
            "ageSec": 0,
            "accuracyM": 5,
            "speedMs": 9,
            "batteryLevel": 0.6,
        }
        report = {"sequence": next(self._sequences), "token": self.token, "fix": {**fix, **(fix_fields or {})}}
        return {**report, **self._fields, **fields}

    def send(self, report):
        return self.rider.put(self.url, json=report)

    def report(self, **fields):
        response = self.send(self.build_report(**fields))
        assert response.status_code == 200, response.json
        return self

    def finish(self):
        return self.report(endT=get_now_ms())

    def read_link(self, token=None):
        """Return what a browser without an account receives."""
        return self.rider.application.test_client().get(f"/live/{token or self.token}/state").json
