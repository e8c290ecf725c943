"""Stand-ins for the services of `create_app`, shared by the dev entry point and the tests."""

from datetime import datetime, timedelta
from email.message import EmailMessage
from uuid import UUID

from gustline.clock import get_now
from gustline.services import PushMessage

FAKE_RECEIPT_PREFIX = "fake-receipt"


class FakeMailer:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    def send(self, message: EmailMessage) -> None:
        self.messages.append(message)


class FakePush:
    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    def send(self, message: PushMessage) -> None:
        self.messages.append(message)


class FakeBilling:
    def verify_purchase(self, *, user_id: UUID, plan_id: str, receipt: str) -> datetime | None:
        if not receipt.startswith(FAKE_RECEIPT_PREFIX):
            return None
        return get_now() + timedelta(days=365 if plan_id == "yearly" else 30)
