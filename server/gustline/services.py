"""Interfaces to the outside world. An entry point hands the implementations to `create_app`."""

from dataclasses import dataclass
from datetime import datetime
from email.message import EmailMessage
from typing import Literal, Protocol
from uuid import UUID

from flask import current_app


class Mailer(Protocol):
    def send(self, message: EmailMessage) -> None: ...


@dataclass(frozen=True)
class PushMessage:
    device_token: str
    title: str
    body: str
    link: str
    is_silent: bool


class Push(Protocol):
    def send(self, message: PushMessage) -> None: ...


class Billing(Protocol):
    def verify_purchase(self, *, user_id: UUID, plan_id: Literal["monthly", "yearly"], receipt: str) -> datetime | None:
        """Return the end of the paid period, or None if `receipt` is not a valid purchase of `user_id`."""


@dataclass(frozen=True)
class Services:
    """`push` and `billing` are None where the operator has no vendor."""

    mailer: Mailer
    push: Push | None = None
    billing: Billing | None = None


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
