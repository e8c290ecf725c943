from sqlalchemy import delete

from gustline.accounts.models import Login
from gustline.database import get_db
from tests.support.races import send_during_transaction


def test_registration_during_a_revocation_is_refused_as_signed_out(app, rider):
    response = send_during_transaction(
        app,
        write_rows=lambda: get_db().execute(delete(Login).where(Login.id == rider.login.id)),
        send_request=lambda: rider.put("/api/push-device", json={"token": "device"}),
    )

    assert response.status_code == 401
