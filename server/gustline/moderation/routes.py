from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from gustline.accounts.authentication import get_current_user
from gustline.moderation import service
from gustline.moderation.schemas import CaseDecision, CasePage, CaseQuery, ReportRequest
from gustline.rate_limits.service import limit_by_user

blueprint = APIBlueprint("moderation", __name__, url_prefix="/api")


@blueprint.post("/reports")
@blueprint.input(ReportRequest)
@blueprint.output(EmptySchema, status_code=204)
@limit_by_user("60 per hour")
def report_item(json_data: ReportRequest) -> None:
    service.report_item(
        reporter=get_current_user(), item_type=json_data.item_type, item_id=json_data.item_id, reason=json_data.reason
    )


@blueprint.get("/moderation/cases")
@blueprint.input(CaseQuery, location="query")
@blueprint.output(CasePage)
def list_cases(query_data: CaseQuery) -> CasePage:
    return service.list_cases(moderator=get_current_user(), status=query_data.status, cursor=query_data.cursor)


@blueprint.put("/moderation/cases/<uuid:case_id>")
@blueprint.input(CaseDecision)
@blueprint.output(EmptySchema, status_code=204)
def decide_case(case_id: UUID, json_data: CaseDecision) -> None:
    service.decide_case(moderator=get_current_user(), case_id=case_id, status=json_data.status)
