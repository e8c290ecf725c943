import smtplib
import ssl
from email.message import EmailMessage

from gustline.settings import Settings

SMTP_TIMEOUT_SEC = 20


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username and settings.smtp_password:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SEC, context=ssl.create_default_context())
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SEC)
