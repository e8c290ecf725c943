"""Deletion revokes access and hides the rider's content at once. The purge removes their rows and files later."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select

from gustline.accounts.logins import revoke_user_logins
from gustline.accounts.mail_codes import revoke_mail_codes
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db
from gustline.linked_services.service import disconnect_all_services
from gustline.media.files import delete_user_files
from gustline.messaging.delivery import publish_member_conversation_updates
from gustline.outbox.models import OutboxEntry
from gustline.safety.contacts import publish_reachability_change

# Until the purge, a token refresh tells the rider's other phones to wipe their copy.
PURGE_DELAY = timedelta(days=7)
PURGE_BATCH_SIZE = 50


def mark_account_deleted(*, user: User) -> None:
    revoke_mail_codes(email=user.email)
    get_db().execute(delete(OutboxEntry).where(OutboxEntry.user_id == user.id))
    user.deleted_at = get_now()
    user.password_hash = None
    user.email = f"{user.id}@deleted.invalid"
    revoke_user_logins(user=user)
    disconnect_all_services(user=user)
    publish_member_conversation_updates(member_id=user.id)
    publish_reachability_change(rider_id=user.id)


def purge_deleted_accounts(scheduled_at: datetime) -> None:
    """Every foreign key to `users` cascades, so deleting the user deletes their rows."""
    query = select(User.id).where(User.deleted_at <= scheduled_at - PURGE_DELAY).limit(PURGE_BATCH_SIZE)
    for user_id in get_db().scalars(query).all():
        # Files are deleted first: if that fails, the row remains and the next run tries again.
        delete_user_files(user_id=user_id)
        get_db().execute(delete(User).where(User.id == user_id))
