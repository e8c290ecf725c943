from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer

from gustline.accounts.models import User
from gustline.database import get_db
from gustline.settings import get_secret_key, get_settings


def build_unsubscribe_url(user: User) -> str:
    return f"{get_settings().public_url}/unsubscribe/{_create_serializer().dumps(user.id.hex)}"


def unsubscribe_user(*, token: str) -> bool:
    """Turn off the `mail` toggle of the token's user. Return False if `token` names no user."""
    try:
        user = get_db().get(User, UUID(_create_serializer().loads(token)), with_for_update={"key_share": True})
    except BadData:
        return False
    if user is not None:
        user.notify_prefs = {**user.notify_prefs, "mail": False}
    return user is not None


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_secret_key(), salt="unsubscribe")
