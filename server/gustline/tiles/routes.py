from http import HTTPStatus

from apiflask import APIBlueprint
from flask import Response

from gustline.accounts.authentication import allow_anonymous
from gustline.errors import NotFoundError
from gustline.tiles.archive import get_tile_archive, read_tile
from gustline.tiles.schemas import Coastline, CoastlineQuery, TileMetadata
from gustline.tiles.service import build_coastline

CACHE_MAX_AGE_SEC = 7 * 24 * 3600

blueprint = APIBlueprint("tiles", __name__, url_prefix="/api")


@blueprint.after_request
def _allow_caching(response: Response) -> Response:
    if response.status_code == HTTPStatus.OK:
        response.headers["Cache-Control"] = f"public, max-age={CACHE_MAX_AGE_SEC}"
    return response


@blueprint.get("/tiles/<int:zoom>/<int:x>/<int:y>.mvt")
@blueprint.doc(hide=True)
@allow_anonymous
def get_tile(zoom: int, x: int, y: int) -> Response:
    tile = read_tile(get_tile_archive(), zoom=zoom, x=x, y=y)
    if tile is None:
        raise NotFoundError("not_found", "There is no map of this area.")
    return Response(tile, mimetype="application/vnd.mapbox-vector-tile", headers={"Content-Encoding": "gzip"})


@blueprint.get("/tiles/metadata")
@blueprint.output(TileMetadata)
@allow_anonymous
def get_tile_metadata() -> TileMetadata:
    return TileMetadata(max_zoom=get_tile_archive().max_zoom)


@blueprint.get("/tiles/coastline")
@blueprint.input(CoastlineQuery, location="query")
@blueprint.output(Coastline)
@allow_anonymous
def get_coastline(query_data: CoastlineQuery) -> Coastline:
    return build_coastline(get_tile_archive(), zoom=query_data.zoom, x=query_data.x, y=query_data.y)
