"""The text of the account mails. None holds text that the requester chose, as anyone can name any recipient."""

from gustline.accounts.mail_codes import CodePurpose
from gustline.accounts.models import User
from gustline.mail.service import MailAction, queue_mail
from gustline.settings import get_settings
from gustline.translation import load_translations


def queue_magic_link_mail(*, email: str, language: str, purpose: CodePurpose, code: str, user: User | None) -> None:
    _ = load_translations(language).gettext
    subject, label = {
        "signIn": (_("Your Gustline sign-in link"), _("Sign in")),
        "signUp": (_("Finish creating your Gustline account"), _("Create my account")),
        "resetPassword": (_("Reset your Gustline password"), _("Choose a new password")),
    }[purpose]
    queue_mail(
        recipient=email,
        language=language,
        subject=subject,
        paragraphs=[
            _("Open this link on the phone that has Gustline. It works once, for 15 minutes."),
            _("If you did not ask for it, you can ignore this email."),
        ],
        action=MailAction(label, f"{get_settings().public_url}/sign-in/{code}"),
        user_id=user.id if user else None,
    )


def queue_unknown_address_mail(*, email: str, language: str) -> None:
    _ = load_translations(language).gettext
    queue_mail(
        recipient=email,
        language=language,
        subject=_("No Gustline account uses this address"),
        paragraphs=[
            _("Someone asked to sign in with this address, but it has no account. You can create one in the app."),
            _("If you did not ask for it, you can ignore this email."),
        ],
    )


def queue_verification_mail(*, user: User, code: str) -> None:
    _ = load_translations(user.language).gettext
    queue_mail(
        recipient=user.email,
        language=user.language,
        subject=_("Confirm your email address for Gustline"),
        paragraphs=[
            _("Welcome to Gustline! Open this link on the phone where you are signed in. It works for 7 days."),
            _("If you did not create an account, you can ignore this email."),
        ],
        action=MailAction(_("Confirm my address"), f"{get_settings().public_url}/verify-email/{code}"),
        user_id=user.id,
    )


def queue_password_changed_mail(*, user: User) -> None:
    _ = load_translations(user.language).gettext
    queue_mail(
        recipient=user.email,
        language=user.language,
        subject=_("Your Gustline password was changed"),
        paragraphs=[
            _("Your password was changed, and your other devices were signed out."),
            _("If this was not you, reset your password from the sign-in screen of the app."),
        ],
        user_id=user.id,
    )
