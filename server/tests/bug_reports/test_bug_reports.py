from uuid import uuid4

import pytest

REPORT = {"text": "The map is blank", "screenshotIds": [], "appVersion": "1.0.0", "deviceDescription": "Pixel 8"}


def submit_report(rider, report_id=None, **fields):
    return rider.put(f"/api/bug-reports/{report_id or uuid4()}", json={**REPORT, **fields})


def list_reports(viewer, **query):
    return viewer.get("/api/bug-reports", query_string=query).json


def test_moderator_reads_a_report(rider, moderator):
    submit_report(rider)

    [report] = list_reports(moderator)["items"]

    assert report.items() >= REPORT.items()


def test_rider_cannot_read_reports(rider):
    assert rider.get("/api/bug-reports").status_code == 403


def test_repeated_upload_stores_one_report(rider, moderator):
    report_id = uuid4()

    submit_report(rider, report_id)
    submit_report(rider, report_id)

    assert len(list_reports(moderator)["items"]) == 1


def test_pages_run_from_the_newest_report_to_the_oldest(rider, moderator):
    submit_report(moderator, text="oldest")
    for _ in range(20):
        submit_report(rider)

    second_page = list_reports(moderator, cursor=list_reports(moderator)["nextCursor"])

    assert ([report["text"] for report in second_page["items"]], second_page["nextCursor"]) == (["oldest"], None)


def test_report_of_a_deleted_account_is_hidden(rider, moderator):
    submit_report(rider)

    rider.delete("/api/me")

    assert list_reports(moderator)["items"] == []


@pytest.mark.parametrize("fields", [{"text": " "}, {"text": "a\x00"}, {"screenshotIds": [str(uuid4())] * 5}])
def test_invalid_report_is_refused(rider, fields):
    assert submit_report(rider, **fields).status_code == 422
