from apiflask import APIBlueprint

from gustline.sports.catalogue import SPORTS
from gustline.sports.schemas import SportList

blueprint = APIBlueprint("sports", __name__, url_prefix="/api")


@blueprint.get("/sports")
@blueprint.output(SportList)
def list_sports() -> SportList:
    return SportList.model_validate({"sports": SPORTS})
