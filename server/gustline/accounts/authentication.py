"""Every route requires an access token unless its view is marked `@allow_anonymous`."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any, TypeVar
from uuid import UUID

from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager, create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, select

from gustline.accounts.models import Login, User
from gustline.database import get_db
from gustline.errors import ForbiddenError, UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)

View = TypeVar("View", bound=Callable[..., Any])

# Built once, since every request runs it.
_LOGIN_QUERY = select(User, Login).join(Login).where(Login.id == bindparam("login_id"), User.deleted_at.is_(None))


def init_authentication(app: Flask) -> None:
    JWTManager(app)
    app.before_request(_authenticate_request)


def allow_anonymous(view: View) -> View:
    view.__dict__["is_anonymous"] = True
    return view


def is_anonymous_view(view: Callable[..., Any]) -> bool:
    return getattr(view, "is_anonymous", False)


def get_current_user() -> User:
    user: User = g.user
    return user


def get_current_login() -> Login:
    login: Login = g.login
    return login


def require_moderator(user: User) -> None:
    if user.role != "moderator":
        raise ForbiddenError("moderators_only", "Only moderators can do that.")


def issue_access_token(login: Login) -> str:
    token: str = create_access_token(identity=str(login.id), expires_delta=ACCESS_TOKEN_LIFETIME)
    return token


def authenticate_token(token: str, *, token_type: str = "access") -> tuple[User, Login]:
    """Return the user and login of `token`. Raise UnauthorizedError if it is invalid, expired or revoked."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise _create_signed_out_error() from error
    row = get_db().execute(_LOGIN_QUERY, {"login_id": UUID(claims["sub"])}).first()
    if row is None and "user_id" in claims and _is_account_deleted(UUID(claims["user_id"])):
        raise UnauthorizedError("account_deleted", "This account has been deleted.")
    if row is None or claims["type"] != token_type:
        raise _create_signed_out_error()
    return row.User, row.Login


def lock_user(user: User) -> None:
    """Reload `user` under a row lock that lasts until the commit, and does not block inserts that reference it."""
    get_db().refresh(user, with_for_update={"key_share": True})


def lock_login(login: Login) -> None:
    """Delay the revocation of `login` until the commit. Raise UnauthorizedError if it is already revoked."""
    query = select(Login.id).where(Login.id == login.id).with_for_update(read=True, key_share=True)
    if get_db().scalar(query) is None:
        raise _create_signed_out_error()


def _create_signed_out_error() -> UnauthorizedError:
    return UnauthorizedError("signed_out", "Please sign in again.")


def _is_account_deleted(user_id: UUID) -> bool:
    """False for an unknown `user_id`: phones must keep their data when the database has lost the account."""
    return get_db().scalar(select(User.deleted_at).where(User.id == user_id)) is not None


def _authenticate_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if request.endpoint != "static" and not is_anonymous_view(current_app.view_functions[request.endpoint]):
        if request.is_json:
            # A slow client must not hold the pooled connection that authenticates it, so its body is read first.
            request.get_data()
        token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        g.user, g.login = authenticate_token(token)
