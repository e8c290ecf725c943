import pytest
from sqlalchemy import update

from gustline.accounts.models import User
from gustline.clock import get_now
from gustline.database import get_db, open_transaction
from gustline.reviews.models import Review
from tests.support.media import upload_photo
from tests.support.riders import create_rider
from tests.support.sessions import add_block
from tests.support.spots import create_spot


@pytest.fixture(autouse=True)
def spot(app):
    create_spot(app, "bay")


@pytest.fixture
def author(app):
    return create_rider(app)


def save_review(rider, rating=5, **fields):
    return rider.put("/api/spots/bay/reviews/mine", json={"rating": rating, **fields})


def get_summary(rider):
    return rider.get("/api/spots/bay/review-summary").json


def hide_reviews(app):
    with open_transaction(app):
        get_db().execute(update(Review).values(is_hidden=True))


def test_second_review_of_a_spot_replaces_the_first(rider, author):
    save_review(author, 5)
    save_review(rider, 1)

    summary = save_review(rider, 4, text="Better today").json

    assert (summary["reviewCount"], summary["averageRating"], summary["own"]["text"]) == (2, 4.5, "Better today")


@pytest.mark.parametrize("fields", [{"rating": 0}, {"rating": 6}, {"text": "x" * 2001}, {"text": "\x00"}])
def test_invalid_review_is_refused(rider, fields):
    assert save_review(rider, **fields).status_code == 422


def test_deleting_removes_only_the_riders_own_review(rider, author):
    save_review(author)
    save_review(rider)

    summary = rider.delete("/api/spots/bay/reviews/mine").json

    assert (summary["own"], summary["reviewCount"]) == (None, 1)


def test_hidden_review_leaves_the_list_and_the_average(app, rider, author):
    save_review(author, 1)
    hide_reviews(app)

    summary = save_review(rider, 5).json

    assert (summary["latest"], summary["averageRating"]) == ([], 5)


def test_edit_does_not_restore_a_hidden_review(app, author):
    save_review(author)
    hide_reviews(app)

    assert save_review(author, text="Edited").json["own"]["isHidden"] is True


def test_block_hides_reviews_in_both_directions(rider, author):
    save_review(author)
    save_review(rider)
    add_block(author, rider)

    assert get_summary(rider)["latest"] == get_summary(author)["latest"] == []


def test_review_of_a_deleted_account_is_hidden(app, rider, author):
    save_review(author)
    with open_transaction(app):
        get_db().execute(update(User).where(User.id == author.id).values(deleted_at=get_now()))

    assert get_summary(rider)["reviewCount"] == 0


def test_photo_is_visible_only_while_its_review_is(app, rider, author):
    photo_id = upload_photo(author)
    save_review(author, photoIds=[photo_id])
    assert get_summary(rider)["photoIds"] == [photo_id]
    assert rider.get(f"/api/media/{photo_id}").status_code == 200

    hide_reviews(app)

    assert rider.get(f"/api/media/{photo_id}").status_code == 404


def test_another_riders_photo_is_refused(rider, author):
    assert save_review(rider, photoIds=[upload_photo(author)]).status_code == 403


def test_pages_list_each_review_once_newest_first(app, rider):
    for index in range(22):
        save_review(create_rider(app), text=str(index))

    first_page = rider.get("/api/spots/bay/reviews").json
    second_page = rider.get(f"/api/spots/bay/reviews?cursor={first_page['nextCursor']}").json

    assert [int(review["text"]) for review in first_page["items"] + second_page["items"]] == list(range(21, -1, -1))
