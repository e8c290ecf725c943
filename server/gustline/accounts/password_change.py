from datetime import timedelta

from gustline.accounts.authentication import lock_login, lock_user
from gustline.accounts.logins import revoke_user_logins
from gustline.accounts.mail import queue_password_changed_mail
from gustline.accounts.models import Login, User
from gustline.accounts.passwords import hash_password, verify_password
from gustline.clock import get_now
from gustline.errors import ApiError

PASSWORD_RESET_WINDOW = timedelta(minutes=30)


def replace_password(*, user: User, login: Login, current_password: str | None, new_password: str) -> None:
    """Set the password and revoke the user's other logins. A login fresh from a magic link needs no current one."""
    # Under this lock, a login that a simultaneous magic link or password change revokes cannot set a password.
    lock_user(user)
    lock_login(login)
    is_fresh_from_link = login.link_redeemed_at and get_now() - login.link_redeemed_at < PASSWORD_RESET_WINDOW
    if user.has_password and not is_fresh_from_link:
        if current_password is None:
            raise ApiError("link_expired", "This link has expired or was already used. Ask for a new one.")
        if not verify_password(current_password, user.password_hash):
            message = "That is not your current password."
            raise ApiError("wrong_password", message, fields={"currentPassword": message})
    user.password_hash = hash_password(new_password)
    revoke_user_logins(user=user, kept_login=login)
    if user.is_email_verified:
        queue_password_changed_mail(user=user)
