"""Keeps a split or a merge from taking a session out of the moderation queue."""

from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert

from gustline.database import get_db
from gustline.moderation.models import ModerationCase, Report


def copy_session_case(*, from_session_id: UUID, to_session_id: UUID) -> None:
    """Copy an open or hidden case with its reports. A case that `to_session_id` already has is reopened."""
    db = get_db()
    case = db.scalar(select(ModerationCase).filter_by(item_type="session", item_id=from_session_id))
    if case is None or case.status == "restored":
        return
    statement = (
        insert(ModerationCase)
        .values(item_type="session", item_id=to_session_id, author_id=case.author_id, status=case.status)
        .on_conflict_do_update(index_elements=["item_id", "item_type"], set_={"status": "open"})
    )
    new_case_id = db.scalars(statement.returning(ModerationCase.id)).one()
    reports = select(literal(new_case_id), Report.reporter_id, Report.reason, Report.is_closed)
    column_names = ["case_id", "reporter_id", "reason", "is_closed"]
    db.execute(
        insert(Report).from_select(column_names, reports.where(Report.case_id == case.id)).on_conflict_do_nothing()
    )
