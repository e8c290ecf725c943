from pathlib import Path

from sqlalchemy import select

from gustline.database import get_db
from gustline.spots.importing import import_spot_files
from gustline.spots.models import Spot

DATA_DIRECTORY = Path(__file__).parent.parent / "data"


def seed_starter_spots() -> None:
    if get_db().scalar(select(Spot.id).limit(1)) is None:
        import_spot_files([DATA_DIRECTORY / "tide_stations.json", DATA_DIRECTORY / "spots.json"])
