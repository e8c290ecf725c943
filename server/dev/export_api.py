"""Prints the OpenAPI document and the sport catalogue as one JSON object. It opens no database connection."""

import json
import sys

from dev.app import create_dev_app
from dev.databases import DEFAULT_DATABASE_URL
from gustline.sports.routes import list_sports

if __name__ == "__main__":
    app = create_dev_app(database_url=DEFAULT_DATABASE_URL, public_url="http://localhost")
    with app.test_request_context():
        sports = app.make_response(list_sports()).get_json()["sports"]
        json.dump({"openapi": app.spec, "sports": sports}, sys.stdout, sort_keys=True)
