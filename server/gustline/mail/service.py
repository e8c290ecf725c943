from collections.abc import Sequence
from email.message import EmailMessage
from email.policy import default as default_policy
from email.utils import format_datetime, make_msgid
from typing import NamedTuple
from urllib.parse import urlsplit
from uuid import UUID

from gustline.clock import get_now
from gustline.outbox.service import queue_mail_text
from gustline.settings import get_settings
from gustline.translation import render_translated_template

# Bodies are encoded for servers without 8BITMIME. Folding a long header would break the URL in List-Unsubscribe.
_MAIL_POLICY = default_policy.clone(cte_type="7bit", max_line_length=998)


class MailAction(NamedTuple):
    label: str
    url: str


def queue_mail(
    *,
    recipient: str,
    language: str,
    subject: str,
    paragraphs: Sequence[str],
    action: MailAction | None = None,
    user_id: UUID | None = None,
    unsubscribe_url: str | None = None,
) -> None:
    """Queue a mail with a text and an HTML part. All text arrives translated; the HTML part escapes it."""
    settings = get_settings()
    context = {"subject": subject, "paragraphs": paragraphs, "action": action, "unsubscribe_url": unsubscribe_url}
    message = EmailMessage(_MAIL_POLICY)
    message["From"] = settings.mail_sender
    message["To"] = recipient
    message["Subject"] = " ".join(subject.split())
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    if unsubscribe_url:
        message["List-Unsubscribe"] = f"<{unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    message.set_content(render_translated_template("mail.txt", language=language, **context))
    message.add_alternative(render_translated_template("mail.html", language=language, **context), subtype="html")
    queue_mail_text(text=message.as_string(), user_id=user_id, is_urgent=unsubscribe_url is None)
