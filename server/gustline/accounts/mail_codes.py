"""Random, single-use codes that are sent by mail and stored as hashes."""

import secrets
from collections.abc import Sequence
from datetime import timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import delete

from gustline.accounts.models import MailCode
from gustline.clock import get_now
from gustline.database import get_db
from gustline.encryption import hash_secret
from gustline.errors import ApiError

CodePurpose = Literal["signIn", "signUp", "resetPassword", "verifyEmail"]


def issue_mail_code(
    *,
    purpose: CodePurpose,
    email: str,
    lifetime: timedelta,
    language: str,
    user_id: UUID | None = None,
    display_name: str | None = None,
) -> str:
    code = secrets.token_urlsafe(32)
    get_db().add(
        MailCode(
            code_hash=hash_secret(code),
            purpose=purpose,
            email=email,
            language=language,
            user_id=user_id,
            display_name=display_name,
            expires_at=get_now() + lifetime,
        )
    )
    return code


def consume_mail_code(*, code: str, purposes: Sequence[CodePurpose], expected_email: str | None) -> MailCode:
    """Delete and return the code's row. A refusal rolls the request back, which leaves the code usable."""
    mail_code = get_db().scalar(
        delete(MailCode)
        .where(MailCode.code_hash == hash_secret(code), MailCode.purpose.in_(purposes), MailCode.expires_at > get_now())
        .returning(MailCode)
    )
    if mail_code is None:
        raise ApiError("link_expired", "This link has expired or was already used. Ask for a new one.")
    if expected_email not in (None, mail_code.email):
        raise ApiError("link_for_other_account", "This link is for another account. Sign out first to use it.")
    return mail_code


def revoke_mail_codes(*, email: str) -> None:
    get_db().execute(delete(MailCode).where(MailCode.email == email))
