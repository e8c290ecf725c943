from datetime import timedelta

from gustline.accounts.mail import queue_verification_mail
from gustline.accounts.mail_codes import consume_mail_code, issue_mail_code
from gustline.accounts.models import User
from gustline.clock import get_now

VERIFICATION_LINK_LIFETIME = timedelta(days=7)


def send_verification_link(*, user: User) -> None:
    if user.is_email_verified:
        return
    code = issue_mail_code(
        purpose="verifyEmail",
        email=user.email,
        lifetime=VERIFICATION_LINK_LIFETIME,
        language=user.language,
        user_id=user.id,
    )
    queue_verification_mail(user=user, code=code)


def verify_email_address(*, user: User, code: str) -> None:
    """`user` must be signed in, so the owner of an address cannot be led to verify a stranger's account."""
    if not user.is_email_verified:
        consume_mail_code(code=code, purposes=["verifyEmail"], expected_email=user.email)
        user.email_verified_at = get_now()
