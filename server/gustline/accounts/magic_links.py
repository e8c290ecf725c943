from datetime import timedelta

from gustline.accounts.logins import create_login, revoke_user_logins
from gustline.accounts.mail import queue_magic_link_mail, queue_unknown_address_mail
from gustline.accounts.mail_codes import CodePurpose, consume_mail_code, issue_mail_code, revoke_mail_codes
from gustline.accounts.schemas import MagicLinkRequest, SignInResponse
from gustline.accounts.service import create_user, find_user_by_email
from gustline.clock import get_now

MAGIC_LINK_LIFETIME = timedelta(minutes=15)


def send_magic_link(*, details: MagicLinkRequest) -> None:
    """Queue one mail whether or not the address has an account, so that only its owner learns which."""
    user = find_user_by_email(details.email)
    if user is None and details.purpose != "signUp":
        queue_unknown_address_mail(email=details.email, language=details.language)
        return
    purpose: CodePurpose = "signIn" if user and details.purpose == "signUp" else details.purpose
    language = user.language if user else details.language
    code = issue_mail_code(
        purpose=purpose,
        email=details.email,
        lifetime=MAGIC_LINK_LIFETIME,
        language=language,
        user_id=user.id if user else None,
        display_name=details.display_name,
    )
    queue_magic_link_mail(email=details.email, language=language, purpose=purpose, code=code, user=user)


def sign_in_with_magic_link(*, code: str, expected_email: str | None) -> SignInResponse:
    mail_code = consume_mail_code(
        code=code, purposes=["signIn", "signUp", "resetPassword"], expected_email=expected_email
    )
    # Deleting an account revokes its codes, so only a sign-up code finds no user.
    user = find_user_by_email(mail_code.email) or create_user(
        email=mail_code.email, display_name=str(mail_code.display_name), language=mail_code.language
    )
    should_choose_password = mail_code.purpose == "resetPassword"
    if not user.is_email_verified:
        # Whoever set the password never proved that the address is theirs.
        should_choose_password |= user.has_password
        user.password_hash = None
        user.email_verified_at = get_now()
        revoke_user_logins(user=user)
    revoke_mail_codes(email=user.email)
    return create_login(user=user, is_from_link=True, should_choose_password=should_choose_password)
