"""The keys of `User.notify_prefs`. Every toggle is on until the rider turns it off."""

from typing import Literal

from gustline.accounts.models import User

# Each kind but `safety` has a toggle of the same name. The `mail` toggle covers the mail of all those kinds.
NotificationKind = Literal["follow", "comment", "like", "message", "spotAlert", "eveningSummary", "safety"]
NotificationToggle = Literal["follow", "comment", "like", "message", "spotAlert", "eveningSummary", "mail"]


def is_kind_enabled(user: User, kind: NotificationKind) -> bool:
    return kind == "safety" or user.notify_prefs.get(kind, True)


def is_mail_enabled(user: User, kind: NotificationKind) -> bool:
    """Mail goes only to a verified address, since anyone can sign up with someone else's."""
    return user.is_email_verified and (kind == "safety" or user.notify_prefs.get("mail", True))
