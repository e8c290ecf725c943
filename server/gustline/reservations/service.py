"""Other users can learn a client-generated id before its record exists, or keep it after the record is deleted.

The first request that names such an id reserves it, so that nobody else can store a record under it.
"""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from gustline.database import get_db
from gustline.reservations.models import IdReservation


def reserve_ids(*, user_id: UUID, ids: Collection[UUID | str]) -> bool:
    """Reserve those of `ids` that are free. Return False if another user has reserved any."""
    if not ids:
        return True
    # A fixed order keeps two concurrent requests from deadlocking.
    sorted_ids = sorted(map(str, ids))
    rows = [{"id": reserved_id, "user_id": user_id} for reserved_id in sorted_ids]
    get_db().execute(insert(IdReservation).values(rows).on_conflict_do_nothing())
    is_taken = exists().where(IdReservation.id.in_(sorted_ids), IdReservation.user_id != user_id)
    return not get_db().scalar(select(is_taken))
