from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from gustline.accounts.authentication import get_current_user
from gustline.bug_reports import service
from gustline.bug_reports.schemas import BugReportPage, BugReportQuery, BugReportRequest
from gustline.rate_limits.service import limit_by_user

blueprint = APIBlueprint("bug_reports", __name__, url_prefix="/api")


@blueprint.put("/bug-reports/<uuid:report_id>")
@blueprint.input(BugReportRequest)
@blueprint.output(EmptySchema, status_code=204)
@limit_by_user("20 per hour")
def submit_bug_report(report_id: UUID, json_data: BugReportRequest) -> None:
    service.store_bug_report(user=get_current_user(), report_id=report_id, report=json_data)


@blueprint.get("/bug-reports")
@blueprint.input(BugReportQuery, location="query")
@blueprint.output(BugReportPage)
def list_bug_reports(query_data: BugReportQuery) -> BugReportPage:
    return service.get_bug_report_page(viewer=get_current_user(), cursor=query_data.cursor)
