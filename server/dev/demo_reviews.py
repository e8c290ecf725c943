from datetime import timedelta

from sqlalchemy import select

from gustline.accounts.service import find_user_by_email
from gustline.clock import get_now
from gustline.database import get_db
from gustline.reviews.models import Review

# The spot, the author, the age in days, the rating and the text. Oldest first.
DEMO_REVIEWS = (
    ("valdevaqueros", "jonas", 61, 4, "Gusty inside when the Levante is strong. Ride upwind and it cleans up."),
    ("los-lances", "ines", 48, 5, "Endless beach, so there is always room to rig. Mind the swimming zones in summer."),
    ("valdevaqueros", "noah", 33, 4, "Packed in August. Come before noon or stay for the sunset session."),
    ("balneario", "tomas", 27, 5, "The best kickers in town, but it is offshore. Never go out alone."),
    ("los-lances", "mia", 19, 4, "Got my first upwind runs here in a light Poniente."),
    ("valdevaqueros", "ines", 12, 5, "The thermal adds five knots by the dune on sunny afternoons."),
    ("bolonia", "noah", 8, 4, "Quiet and beautiful. Watch the rocks at low tide."),
    ("valdevaqueros", "tomas", 3, 5, "Wide launch, steady after lunch."),
)


def seed_demo_reviews() -> None:
    if get_db().scalar(select(Review.id).limit(1)):
        return
    for spot_id, name, age_days, rating, text in DEMO_REVIEWS:
        if author := find_user_by_email(f"{name}@example.com"):
            created_at = get_now() - timedelta(days=age_days)
            get_db().add(Review(spot_id=spot_id, user_id=author.id, rating=rating, text=text, created_at=created_at))
