"""Records open sockets in the database, which gives presence and revocation across processes."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from gustline.accounts.authentication import lock_login
from gustline.accounts.models import Login, User
from gustline.clock import get_now
from gustline.database import get_db
from gustline.realtime.models import SocketLease

LEASE_RENEWAL_INTERVAL = timedelta(seconds=15)
LEASE_LIFETIME = timedelta(seconds=60)


def create_lease(*, login: Login) -> SocketLease:
    """Raise UnauthorizedError if `login` has been revoked since its token was checked."""
    lock_login(login)
    lease = SocketLease(user_id=login.user_id, login_id=login.id)
    get_db().add(lease)
    get_db().flush()
    return lease


def renew_leases(*, lease_ids: Collection[UUID]) -> set[UUID]:
    """Return those of `lease_ids` whose login and user still exist."""
    statement = (
        update(SocketLease)
        .where(SocketLease.id.in_(lease_ids), SocketLease.user_id == User.id, User.deleted_at.is_(None))
        .values(renewed_at=get_now())
        .returning(SocketLease.id)
    )
    return set(get_db().scalars(statement, execution_options={"synchronize_session": False}))


def delete_lease(*, lease_id: UUID) -> None:
    get_db().execute(delete(SocketLease).where(SocketLease.id == lease_id))


def delete_expired_leases() -> set[UUID]:
    """Delete the leases that a stopped process left behind, and return their user ids."""
    return set(get_db().scalars(delete(SocketLease).where(~_is_current()).returning(SocketLease.user_id)))


def find_online_user_ids(*, user_ids: Collection[UUID]) -> set[UUID]:
    return set(get_db().scalars(select(SocketLease.user_id).where(SocketLease.user_id.in_(user_ids), _is_current())))


def _is_current() -> ColumnElement[bool]:
    return SocketLease.renewed_at > get_now() - LEASE_LIFETIME
