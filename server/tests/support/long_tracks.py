from uuid import uuid4

from sqlalchemy import insert, select

from gustline.database import get_db, open_transaction
from gustline.sessions.models import PointBatch
from tests.support.sessions import send_creation, upload_track


def create_repeating_session(rider, *, batch_count, **track_fields):
    """Return the id of a session that repeats one batch of 1,000 points, which is faster than uploading each."""
    session_id = uuid4()
    track = upload_track(rider, session_id, point_count=1000, **track_fields)
    with open_transaction(rider.application):
        first_batch = get_db().execute(select(PointBatch.__table__).filter_by(session_id=session_id)).one()._asdict()
        get_db().execute(insert(PointBatch), [{**first_batch, "batch_index": index} for index in range(1, batch_count)])
    assert send_creation(rider, session_id, {**track, "pointCount": batch_count * 1000}).status_code == 200
    return session_id
