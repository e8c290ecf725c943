from apiflask import APIBlueprint
from sqlalchemy import select

from gustline.accounts.authentication import allow_anonymous
from gustline.database import get_db
from gustline.health.schemas import HealthResponse

blueprint = APIBlueprint("health", __name__, url_prefix="/api")


@blueprint.get("/health")
@allow_anonymous
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    """Answer 200 while the server can reach its database."""
    get_db().execute(select(1))
    return HealthResponse(status="ok")
