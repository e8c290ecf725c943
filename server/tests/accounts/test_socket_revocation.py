import pytest

from gustline.database import open_transaction
from gustline.errors import UnauthorizedError
from gustline.realtime.connection import CloseCode
from gustline.realtime.leases import create_lease


def test_deletion_closes_an_open_socket(rider, socket_server):
    socket = socket_server.connect(rider)

    rider.delete("/api/me")

    assert socket.wait_for_close_code() == CloseCode.SIGNED_OUT


def test_socket_that_opens_during_a_deletion_is_refused(app, rider):
    rider.delete("/api/me")

    with pytest.raises(UnauthorizedError), open_transaction(app):
        create_lease(login=rider.login)
