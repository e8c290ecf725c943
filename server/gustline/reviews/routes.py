from apiflask import APIBlueprint

from gustline.accounts.authentication import get_current_user
from gustline.rate_limits.service import limit_by_user
from gustline.reviews.schemas import ReviewPage, ReviewPageQuery, ReviewRequest, ReviewSummary
from gustline.reviews.service import get_review_page, remove_review, store_review, summarize_reviews

blueprint = APIBlueprint("reviews", __name__, url_prefix="/api")


@blueprint.get("/spots/<spot_id>/review-summary")
@blueprint.output(ReviewSummary)
def get_review_summary(spot_id: str) -> ReviewSummary:
    return summarize_reviews(viewer=get_current_user(), spot_id=spot_id)


@blueprint.get("/spots/<spot_id>/reviews")
@blueprint.input(ReviewPageQuery, location="query")
@blueprint.output(ReviewPage)
def list_reviews(spot_id: str, query_data: ReviewPageQuery) -> ReviewPage:
    return get_review_page(viewer=get_current_user(), spot_id=spot_id, cursor=query_data.cursor)


@blueprint.put("/spots/<spot_id>/reviews/mine")
@blueprint.input(ReviewRequest)
@blueprint.output(ReviewSummary)
@limit_by_user("60 per hour")
def save_review(spot_id: str, json_data: ReviewRequest) -> ReviewSummary:
    store_review(author=get_current_user(), spot_id=spot_id, request=json_data)
    return summarize_reviews(viewer=get_current_user(), spot_id=spot_id)


@blueprint.delete("/spots/<spot_id>/reviews/mine")
@blueprint.output(ReviewSummary)
def delete_review(spot_id: str) -> ReviewSummary:
    remove_review(author=get_current_user(), spot_id=spot_id)
    return summarize_reviews(viewer=get_current_user(), spot_id=spot_id)
