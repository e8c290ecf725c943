"""Creates, renews and revokes logins."""

from datetime import timedelta

from flask_jwt_extended import create_refresh_token
from sqlalchemy import delete, update

from gustline.accounts.authentication import ACCESS_TOKEN_LIFETIME, authenticate_token, issue_access_token
from gustline.accounts.models import Login, User
from gustline.accounts.schemas import AccountResponse, SignInResponse, TokenResponse
from gustline.clock import get_now
from gustline.database import get_db
from gustline.realtime.service import close_revoked_sockets

REFRESH_TOKEN_LIFETIME = timedelta(days=60)


def create_login(*, user: User, is_from_link: bool = False, should_choose_password: bool = False) -> SignInResponse:
    login = Login(user_id=user.id, link_redeemed_at=get_now() if is_from_link else None)
    get_db().add(login)
    get_db().flush()
    return SignInResponse(
        tokens=_issue_tokens(login),
        user=AccountResponse.model_validate(user),
        should_choose_password=should_choose_password,
    )


def renew_login(*, refresh_token: str) -> TokenResponse:
    """Issue new tokens. `refresh_token` stays valid until it expires, so a lost response signs nobody out."""
    _, login = authenticate_token(refresh_token, token_type="refresh")
    # A statement, because flushing the object would fail if the login has been revoked meanwhile.
    get_db().execute(update(Login).where(Login.id == login.id).values(last_used_at=get_now()))
    return _issue_tokens(login)


def revoke_login(*, refresh_token: str) -> None:
    _, login = authenticate_token(refresh_token, token_type="refresh")
    get_db().delete(login)
    close_revoked_sockets(user_id=login.user_id)


def revoke_user_logins(*, user: User, kept_login: Login | None = None) -> None:
    statement = delete(Login).where(Login.user_id == user.id)
    get_db().execute(statement.where(Login.id != kept_login.id) if kept_login else statement)
    close_revoked_sockets(user_id=user.id)


def _issue_tokens(login: Login) -> TokenResponse:
    return TokenResponse(
        access_token=issue_access_token(login),
        access_token_lifetime_sec=int(ACCESS_TOKEN_LIFETIME.total_seconds()),
        refresh_token=create_refresh_token(
            identity=str(login.id),
            expires_delta=REFRESH_TOKEN_LIFETIME,
            additional_claims={"user_id": str(login.user_id)},
        ),
    )
