"""Shows the preview and the end-to-end tests what the fakes were sent."""

from dataclasses import asdict
from email.message import EmailMessage
from typing import Any, cast

from apiflask import APIBlueprint

from dev.fakes import FakeMailer, FakePush
from gustline.accounts.authentication import allow_anonymous
from gustline.services import get_services

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


@blueprint.get("/mail")
@allow_anonymous
def list_sent_mail() -> list[dict[str, str]]:
    return [_describe_mail(message) for message in cast(FakeMailer, get_services().mailer).messages]


@blueprint.get("/push")
@allow_anonymous
def list_sent_push_messages() -> list[dict[str, Any]]:
    return [asdict(message) for message in cast(FakePush, get_services().push).messages]


def _describe_mail(message: EmailMessage) -> dict[str, str]:
    text_part = message.get_body(("plain",))
    return {"to": message["To"], "subject": message["Subject"], "text": text_part.get_content() if text_part else ""}
