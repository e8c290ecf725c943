"""Image and video components cannot all send headers, so a download names its viewer in a signed parameter.

A signature covers one media id and one login. It grants nothing: each download is authorized again.
"""

from uuid import UUID

from itsdangerous import BadSignature, Signer
from sqlalchemy import select

from gustline.accounts.models import Login, User
from gustline.database import get_db
from gustline.settings import get_secret_key


def sign_download(*, media_id: UUID, login: Login) -> str:
    return _create_signer(media_id).sign(login.id.hex).decode()


def find_signed_viewer(*, media_id: UUID, signature: str) -> User | None:
    """Return None, an anonymous viewer, if `signature` is invalid or its login is revoked."""
    try:
        login_id = UUID(_create_signer(media_id).unsign(signature).decode())
    except BadSignature:
        return None
    return get_db().scalar(select(User).join(Login).where(Login.id == login_id, User.deleted_at.is_(None)))


def _create_signer(media_id: UUID) -> Signer:
    return Signer(get_secret_key(), salt=f"media:{media_id}", key_derivation="hmac")
