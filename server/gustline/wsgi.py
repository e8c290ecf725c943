"""The production entry point, for gunicorn and the `flask` command. Hand Push and Billing vendors in here."""

import logging

from gustline.app import create_app
from gustline.mail.smtp import SmtpMailer
from gustline.services import Services
from gustline.settings import Settings

logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
# Alembic would list its plugins at the start of every process and command.
logging.getLogger("alembic.runtime.plugins").setLevel(logging.WARNING)

settings = Settings()
app = create_app(settings, Services(mailer=SmtpMailer(settings)))
