"""Connects a rider to a fitness platform.

The platform redirects the browser to us, and the page hands the app a ticket. The link is made only when the user who
began the attempt presents that ticket, so an authorization address passed to someone else links nothing.
"""

import json
import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db, run_after_commit
from gustline.encryption import decrypt_text, encrypt_text
from gustline.errors import ApiError, NotFoundError
from gustline.linked_services import platform_client
from gustline.linked_services.models import LinkAttempt, LinkedService
from gustline.linked_services.schemas import LinkedServiceList
from gustline.settings import FitnessPlatform, get_settings

ATTEMPT_LIFETIME = timedelta(minutes=15)


def get_platform(provider: str) -> FitnessPlatform:
    platform = _list_platforms().get(provider)
    if platform is None:
        raise NotFoundError("not_found", "That service is not offered here.")
    return platform


def list_linked_services(*, user: User) -> LinkedServiceList:
    connected = set(get_db().scalars(select(LinkedService.provider).where(LinkedService.user_id == user.id)))
    items = [
        {"provider": provider, "name": platform.name, "is_connected": provider in connected}
        for provider, platform in _list_platforms().items()
    ]
    return LinkedServiceList.model_validate({"items": items})


def begin_link(*, user: User, provider: str) -> str:
    """Return the platform's authorization address."""
    platform, state, code_verifier = get_platform(provider), secrets.token_urlsafe(24), secrets.token_urlsafe(48)
    get_db().execute(delete(LinkAttempt).where(LinkAttempt.user_id == user.id))
    get_db().add(LinkAttempt(user_id=user.id, provider=provider, state=state, code_verifier=code_verifier))
    return platform_client.build_authorization_url(platform, state=state, code_verifier=code_verifier)


def receive_authorization_code(*, state: str, code: str) -> str | None:
    """Return the ticket for the app, or None if `state` is unknown, used or expired."""
    attempt = _find_attempt(state=state, ticket=None)
    if attempt is None:
        return None
    attempt.encrypted_code, attempt.ticket = encrypt_text(code), secrets.token_urlsafe(24)
    return attempt.ticket


def complete_link(*, user: User, ticket: str) -> None:
    attempt = _find_attempt(user_id=user.id, ticket=ticket)
    if attempt is None or attempt.encrypted_code is None:
        raise ApiError("service_link_expired", "That took too long. Connect the service again.")
    code = decrypt_text(attempt.encrypted_code)
    token = platform_client.exchange_code(
        get_platform(attempt.provider), code=code, code_verifier=attempt.code_verifier
    )
    get_db().merge(
        LinkedService(user_id=user.id, provider=attempt.provider, encrypted_token=encrypt_text(json.dumps(token)))
    )
    get_db().delete(attempt)


def disconnect_service(*, user: User, provider: str) -> None:
    """Forget the token. Revoking it follows the commit, so that a platform that is down cannot keep the link alive."""
    link = get_db().get(LinkedService, (user.id, provider))
    if link is None:
        return
    get_db().delete(link)
    if platform := _list_platforms().get(provider):
        run_after_commit(lambda: platform_client.revoke_token(platform, json.loads(decrypt_text(link.encrypted_token))))


def disconnect_all_services(*, user: User) -> None:
    for provider in get_db().scalars(select(LinkedService.provider).where(LinkedService.user_id == user.id)).all():
        disconnect_service(user=user, provider=provider)


def _list_platforms() -> dict[str, FitnessPlatform]:
    settings = get_settings()
    platforms = {"fitnessA": settings.fitness_a, "fitnessB": settings.fitness_b}
    return {provider: platform for provider, platform in platforms.items() if platform}


def _find_attempt(**columns: object) -> LinkAttempt | None:
    query = select(LinkAttempt).filter_by(**columns).where(LinkAttempt.created_at > get_now() - ATTEMPT_LIFETIME)
    return get_db().scalar(query.with_for_update())
