"""Forwards the app's GPX file of a session to a connected platform."""

import json
from typing import IO
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from gustline.accounts.models import User
from gustline.database import get_db
from gustline.encryption import decrypt_text, encrypt_text
from gustline.errors import NotFoundError
from gustline.linked_services import platform_client
from gustline.linked_services.models import LinkedService, SessionExport
from gustline.linked_services.platform_client import GrantRevokedError, Token
from gustline.linked_services.schemas import ExportResult
from gustline.linked_services.service import get_platform
from gustline.sessions.operations import find_own_session


def send_session(*, user: User, provider: str, session_id: UUID, file: IO[bytes]) -> ExportResult:
    platform, session = get_platform(provider), find_own_session(user.id, session_id)
    if session is None:
        raise NotFoundError("not_found", "We could not find that session.")
    db = get_db()
    try:
        token = _load_current_token(user_id=user.id, provider=provider)
        # A simultaneous request waits on this row, and a failed upload rolls it back.
        statement = insert(SessionExport).values(session_id=session_id, provider=provider, track_id=session.track_id)
        if db.scalar(statement.on_conflict_do_nothing().returning(SessionExport.provider)) is None:
            return ExportResult(was_sent_before=True)
        platform_client.upload_gpx(platform, token, file=file, external_id=str(session.track_id), name=session.title)
    except GrantRevokedError:
        # The error response would roll the disconnection back.
        db.rollback()
        db.execute(delete(LinkedService).filter_by(user_id=user.id, provider=provider))
        db.commit()
        raise
    return ExportResult(was_sent_before=False)


def _load_current_token(*, user_id: UUID, provider: str) -> Token:
    """A refresh can invalidate the old token, so the new one is committed whatever becomes of the upload."""
    link = get_db().get(LinkedService, (user_id, provider), with_for_update=True)
    if link is None:
        raise GrantRevokedError
    token = platform_client.refresh_token_if_expired(
        get_platform(provider), json.loads(decrypt_text(link.encrypted_token))
    )
    link.encrypted_token = encrypt_text(json.dumps(token))
    get_db().commit()
    return token
