from typing import Any
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload, selectinload

from gustline.access.riders import is_rider_visible
from gustline.accounts.authentication import require_moderator
from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db
from gustline.errors import ApiError, NotFoundError
from gustline.moderation.items import ITEM_KINDS
from gustline.moderation.models import ModerationCase, Report
from gustline.moderation.schemas import CasePage, CaseResponse
from gustline.pagination import build_next_cursor, is_after_cursor

PAGE_SIZE = 20
REPORT_COUNT_THAT_HIDES_A_COMMENT = 3


def report_item(*, reporter: User, item_type: str, item_id: UUID, reason: str) -> None:
    """Put the item in the queue. A second report by the same rider changes nothing."""
    db, kind = get_db(), ITEM_KINDS[item_type]
    # The row lock makes simultaneous reports of one item count each other.
    query = select(kind.model).where(kind.model.id == item_id, kind.is_visible(reporter.id))
    item = db.scalar(query.with_for_update(key_share=True, of=kind.model))
    if item is None:
        raise NotFoundError("not_found", "We could not find that.")
    if item.user_id == reporter.id:
        raise ApiError("own_content", "You cannot report what you posted yourself.")

    case_key = {"item_type": item_type, "item_id": item_id}
    db.execute(
        insert(ModerationCase).values(**case_key, author_id=item.user_id, status="open").on_conflict_do_nothing()
    )
    case = db.scalars(select(ModerationCase).filter_by(**case_key)).one()
    if any(report.reporter_id == reporter.id for report in case.reports):
        return
    case.reports.append(Report(reporter_id=reporter.id, reason=reason, is_closed=False))
    if case.status != "open":
        case.status, case.created_at = "open", get_now()
    if item_type == "comment" and len(_list_open_reports(case)) >= REPORT_COUNT_THAT_HIDES_A_COMMENT:
        _set_item_hidden(case, item, is_hidden=True)


def list_cases(*, moderator: User, status: str, cursor: str | None) -> CasePage:
    require_moderator(moderator)
    has_item = or_(
        *(
            exists().where(kind.model.id == ModerationCase.item_id, ModerationCase.item_type == item_type)
            for item_type, kind in ITEM_KINDS.items()
        )
    )
    query = (
        select(ModerationCase)
        .options(joinedload(ModerationCase.author), selectinload(ModerationCase.reports))
        .where(ModerationCase.status == status, has_item, is_rider_visible(None, ModerationCase.author_id))
        .where(is_after_cursor(cursor, ModerationCase.created_at, ModerationCase.id))
        .order_by(ModerationCase.created_at.desc(), ModerationCase.id.desc())
    )
    cases = get_db().scalars(query.limit(PAGE_SIZE)).all()
    return CasePage(
        items=[_describe_case(case, item) for case in cases if (item := _find_item(case))],
        next_cursor=build_next_cursor(cases, PAGE_SIZE, lambda case: (case.created_at, case.id)),
    )


def decide_case(*, moderator: User, case_id: UUID, status: str) -> None:
    require_moderator(moderator)
    case = get_db().get(ModerationCase, case_id)
    item = _lock_item(case) if case else None
    if case is None or item is None:
        raise NotFoundError("not_found", "That has been deleted in the meantime.")
    get_db().refresh(case)
    case.status = status
    _set_item_hidden(case, item, is_hidden=status == "hidden")
    if status == "restored":
        for report in case.reports:
            report.is_closed = True


def _find_item(case: ModerationCase) -> Any:
    return get_db().get(ITEM_KINDS[case.item_type].model, case.item_id)


def _lock_item(case: ModerationCase) -> Any:
    """Take the lock that `report_item` takes, so that a decision covers a simultaneous report."""
    model = ITEM_KINDS[case.item_type].model
    return get_db().get(model, case.item_id, with_for_update={"key_share": True, "of": model})


def _set_item_hidden(case: ModerationCase, item: Any, *, is_hidden: bool) -> None:
    if item.is_hidden != is_hidden:
        item.is_hidden = is_hidden
        ITEM_KINDS[case.item_type].on_change(item)


def _list_open_reports(case: ModerationCase) -> list[Report]:
    return [report for report in case.reports if not report.is_closed]


def _describe_case(case: ModerationCase, item: Any) -> CaseResponse:
    kind, reports = ITEM_KINDS[case.item_type], _list_open_reports(case)
    return CaseResponse.model_validate(
        {
            "id": case.id,
            "item_type": case.item_type,
            "status": case.status,
            "created_at": case.created_at,
            "author": case.author,
            "text": kind.get_text(item),
            "media_ids": kind.get_media_ids(item),
            "is_hidden": item.is_hidden,
            "report_count": len(reports),
            "reasons": sorted({report.reason for report in reports}),
        }
    )
