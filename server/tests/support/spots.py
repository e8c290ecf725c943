from gustline.database import open_transaction
from gustline.spots.importing import store_spots
from gustline.spots.schemas import SpotRecord


def build_spot_entry(slug="test-beach", **fields):
    return {
        "slug": slug,
        "name": slug.replace("-", " ").title(),
        "region": "Tarifa, Andalucía",
        "countryCode": "ES",
        "lat": 36.0,
        "lon": -5.6,
        "timeZone": "Europe/Madrid",
        "waterType": "chop",
        "level": "intermediate",
        "idealDirsDeg": [90],
        "idealMinKn": 15,
        "idealMaxKn": 30,
        "hazards": [],
        "openPeriods": [],
        "hasTide": False,
        **fields,
    }


def create_spots(app, entries):
    with open_transaction(app):
        store_spots([SpotRecord.model_validate(entry) for entry in entries])


def create_spot(app, slug="test-beach", **fields):
    """Store a spot and return its id. `fields` have the names of the import file."""
    create_spots(app, [build_spot_entry(slug, **fields)])
    return slug
