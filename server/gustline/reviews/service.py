from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from gustline.access.reviews import is_review_visible
from gustline.access.riders import is_rider_visible
from gustline.accounts.models import User
from gustline.database import get_db
from gustline.media.service import check_attachable_media
from gustline.reviews.models import Review
from gustline.reviews.schemas import ReviewPage, ReviewRequest, ReviewSummary
from gustline.spots.service import load_spot

PAGE_SIZE = 20
LATEST_REVIEW_COUNT = 3
MAX_GALLERY_PHOTO_COUNT = 20


def summarize_reviews(*, viewer: User, spot_id: str) -> ReviewSummary:
    db = get_db()
    reviews = _select_visible_reviews(viewer, spot_id)
    average_rating, review_count = db.execute(
        select(func.round(func.avg(Review.rating), 1), func.count()).where(
            Review.spot_id == spot_id, ~Review.is_hidden, is_rider_visible(viewer.id, Review.user_id)
        )
    ).one()
    has_photos = (func.cardinality(Review.photo_ids) > 0, ~Review.is_hidden)
    photo_reviews = db.scalars(reviews.where(*has_photos).limit(MAX_GALLERY_PHOTO_COUNT))
    photo_ids = [photo_id for review in photo_reviews for photo_id in review.photo_ids]
    return ReviewSummary.model_validate(
        {
            "average_rating": average_rating,
            "review_count": review_count,
            "own": db.scalar(reviews.where(Review.user_id == viewer.id)),
            "latest": db.scalars(reviews.where(Review.user_id != viewer.id).limit(LATEST_REVIEW_COUNT)).all(),
            "photo_ids": photo_ids[:MAX_GALLERY_PHOTO_COUNT],
        }
    )


def get_review_page(*, viewer: User, spot_id: str, cursor: int | None) -> ReviewPage:
    query = _select_visible_reviews(viewer, spot_id).limit(PAGE_SIZE)
    items = get_db().scalars(query if cursor is None else query.where(Review.sequence_number < cursor)).all()
    next_cursor = items[-1].sequence_number if len(items) == PAGE_SIZE else None
    return ReviewPage.model_validate({"items": items, "next_cursor": next_cursor})


def store_review(*, author: User, spot_id: str, request: ReviewRequest) -> None:
    """Add the author's review of the spot, or replace the content of the existing one."""
    check_attachable_media(owner=author, media_ids=request.photo_ids)
    content = {"rating": request.rating, "text": request.text, "photo_ids": list(dict.fromkeys(request.photo_ids))}
    statement = insert(Review).values(user_id=author.id, spot_id=load_spot(spot_id).id, **content)
    get_db().execute(statement.on_conflict_do_update(index_elements=[Review.user_id, Review.spot_id], set_=content))


def remove_review(*, author: User, spot_id: str) -> None:
    get_db().execute(delete(Review).where(Review.user_id == author.id, Review.spot_id == load_spot(spot_id).id))


def _select_visible_reviews(viewer: User, spot_id: str) -> Select[Review]:
    return (
        select(Review)
        .options(joinedload(Review.author))
        .where(Review.spot_id == load_spot(spot_id).id, is_review_visible(viewer.id))
        .order_by(Review.sequence_number.desc())
    )
