from uuid import uuid4

from flask.testing import FlaskClient

from gustline.accounts.authentication import issue_access_token
from gustline.accounts.models import Login, User
from gustline.database import get_db, open_transaction


class RiderClient(FlaskClient):
    """A signed-in test client. Each request has a new access token, so a test may move the clock."""

    user: User
    login: Login

    @property
    def id(self):
        return self.user.id

    def issue_token(self):
        with self.application.app_context():
            return issue_access_token(self.login)

    def open(self, *args, **kwargs):
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {self.issue_token()}"
        return super().open(*args, **kwargs)


def create_rider(app, **user_fields):
    rider = RiderClient(app, app.response_class)
    with open_transaction(app):
        rider.user = User(**{"email": f"{uuid4().hex}@example.com", "display_name": "Test Rider", **user_fields})
        get_db().add(rider.user)
        get_db().flush()
        rider.login = Login(user_id=rider.user.id)
        get_db().add(rider.login)
    return rider
