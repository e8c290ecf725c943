from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from gustline.accounts.authentication import require_moderator
from gustline.accounts.models import User
from gustline.bug_reports.models import BugReport
from gustline.bug_reports.schemas import BugReportPage, BugReportRequest
from gustline.database import get_db
from gustline.media.service import check_attachable_media

PAGE_SIZE = 20


def store_bug_report(*, user: User, report_id: UUID, report: BugReportRequest) -> None:
    """Store the report unless one with `report_id` exists."""
    check_attachable_media(owner=user, media_ids=report.screenshot_ids)
    statement = insert(BugReport).values(id=report_id, user_id=user.id, **report.model_dump(by_alias=False))
    get_db().execute(statement.on_conflict_do_nothing())


def get_bug_report_page(*, viewer: User, cursor: int | None) -> BugReportPage:
    require_moderator(viewer)
    query = (
        select(BugReport)
        .join(BugReport.reporter)
        .options(contains_eager(BugReport.reporter))
        .where(User.deleted_at.is_(None))
        .order_by(BugReport.number.desc())
        .limit(PAGE_SIZE + 1)
    )
    reports = get_db().scalars(query.where(BugReport.number < cursor) if cursor else query).all()
    next_cursor = reports[PAGE_SIZE - 1].number if len(reports) > PAGE_SIZE else None
    return BugReportPage.model_validate({"items": reports[:PAGE_SIZE], "next_cursor": next_cursor})
