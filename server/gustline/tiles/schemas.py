from pydantic import Field

from gustline.schemas import ApiModel

MAX_BLOCK_ZOOM = 18


class TileMetadata(ApiModel):
    max_zoom: int


class CoastlineQuery(ApiModel):
    """The north-west tile of a block of 2 x 2 tiles."""

    zoom: int = Field(ge=0, le=MAX_BLOCK_ZOOM)
    x: int = Field(ge=0, lt=2**MAX_BLOCK_ZOOM)
    y: int = Field(ge=0, lt=2**MAX_BLOCK_ZOOM)


class Coastline(ApiModel):
    """Each ring is `[x0, y0, x1, y1, ...]`, from 0 to 4096 across the block. Fill with the non-zero rule."""

    is_covered: bool
    land: list[list[int]]
    lakes: list[list[int]]
