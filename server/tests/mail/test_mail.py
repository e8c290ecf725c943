from datetime import timedelta
from unittest.mock import patch

from sqlalchemy import select

from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.mail.service import MailAction, queue_mail
from gustline.outbox.models import OutboxEntry
from gustline.outbox.service import deliver_outbox


def queue_test_mail(app, **fields):
    with open_transaction(app):
        queue_mail(
            **{"recipient": "a@example.com", "language": "en", "subject": "Hi", "paragraphs": ["Text"], **fields}
        )


def test_mail_is_sent_once(app, services):
    queue_test_mail(app)

    deliver_outbox(app)
    deliver_outbox(app)

    assert len(services.mailer.messages) == 1


def test_html_part_escapes_text_and_text_part_does_not(app, services):
    queue_test_mail(app, paragraphs=["Léa <b>&"])

    deliver_outbox(app)

    message = services.mailer.messages[0]
    assert "Léa &lt;b&gt;&amp;" in message.get_body(("html",)).get_content()
    assert "Léa <b>&" in message.get_body(("plain",)).get_content()


def test_line_break_in_a_subject_adds_no_header(app, services):
    queue_test_mail(app, subject="Hi\r\nBcc: b@example.com")

    deliver_outbox(app)

    assert services.mailer.messages[0]["Subject"] == "Hi Bcc: b@example.com"


def test_long_unsubscribe_url_stays_on_one_header_line(app, services):
    url = "https://gustline.example/unsubscribe/" + "a" * 120
    queue_test_mail(app, unsubscribe_url=url)

    deliver_outbox(app)

    assert f"List-Unsubscribe: <{url}>" in services.mailer.messages[0].as_string()


def test_failed_mail_is_sent_after_the_retry_delay(app, services, time_machine):
    queue_test_mail(app)
    with patch.object(services.mailer, "send", side_effect=ConnectionError):
        deliver_outbox(app)

    time_machine.move_to(get_now() + timedelta(seconds=11))
    deliver_outbox(app)

    assert len(services.mailer.messages) == 1


def test_mail_without_an_unsubscribe_link_goes_first(app, services):
    queue_test_mail(app, subject="Summary", unsubscribe_url="https://gustline.example/unsubscribe/a")
    queue_test_mail(app, subject="Sign in")

    deliver_outbox(app)

    assert [message["Subject"] for message in services.mailer.messages] == ["Sign in", "Summary"]


def test_stored_mail_does_not_reveal_its_link(app):
    queue_test_mail(app, action=MailAction("Sign in", "https://gustline.example/secret"))

    with app.app_context():
        assert b"secret" not in get_db().scalar(select(OutboxEntry.payload))
