from uuid import uuid4


def add_comment(rider, session, text="Nice one"):
    """Return the new comment's id."""
    comment_id = str(uuid4())
    response = rider.post(f"/api/sessions/{session['id']}/comments", json={"id": comment_id, "text": text})
    assert response.status_code == 200, response.json
    return comment_id


def list_comment_texts(rider, session):
    return [item["text"] for item in rider.get(f"/api/sessions/{session['id']}/comments").json["items"]]


def list_notification_titles(rider):
    return [item["title"] for item in rider.get("/api/notifications").json["items"]]
