from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from gustline.accounts.authentication import lock_user
from gustline.accounts.logins import create_login
from gustline.accounts.models import User
from gustline.accounts.passwords import hash_password, verify_password
from gustline.accounts.schemas import AccountChanges, SignInResponse, SignUpRequest
from gustline.accounts.verification import send_verification_link
from gustline.clock import get_now
from gustline.database import get_db
from gustline.errors import ConflictError, UnauthorizedError
from gustline.media.service import check_attachable_media
from gustline.realtime.service import publish_event


def find_user_by_email(email: str) -> User | None:
    """Lock the row, so that a sign-in cannot overlap the revocation of the password that it used."""
    query = select(User).where(User.email == email, User.deleted_at.is_(None))
    return get_db().scalar(query.with_for_update(key_share=True))


def create_user(*, email: str, display_name: str, language: str, password_hash: str | None = None) -> User:
    statement = insert(User).values(
        email=email, display_name=display_name, language=language, password_hash=password_hash
    )
    user = get_db().scalar(statement.on_conflict_do_nothing().returning(User))
    if user is None:
        message = "This email address already has an account. Sign in instead."
        raise ConflictError("email_taken", message, fields={"email": message})
    return user


def sign_up_with_password(*, details: SignUpRequest) -> SignInResponse:
    user = create_user(
        email=details.email,
        display_name=details.display_name,
        language=details.language,
        password_hash=hash_password(details.password),
    )
    send_verification_link(user=user)
    return create_login(user=user)


def sign_in_with_password(*, email: str, password: str) -> SignInResponse:
    user = find_user_by_email(email)
    is_password_correct = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise UnauthorizedError("wrong_credentials", "That email and password do not match an account.")
    return create_login(user=user)


def apply_account_changes(*, user: User, changes: AccountChanges) -> User:
    if changes.avatar_media_id:
        check_attachable_media(owner=user, media_ids=[changes.avatar_media_id])
    lock_user(user)
    for name, value in changes.model_dump(exclude_unset=True, exclude={"notify_prefs", "is_onboarded"}).items():
        setattr(user, name, value)
    if changes.notify_prefs:
        user.notify_prefs = user.notify_prefs | changes.notify_prefs
    if changes.is_onboarded and not user.is_onboarded:
        user.onboarded_at = get_now()
    publish_account_update(user=user)
    return user


def publish_account_update(*, user: User) -> None:
    """Tell the rider's devices to fetch the account again."""
    publish_event(user_ids=[user.id], event_type="account.update", payload={})
