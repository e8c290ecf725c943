from pathlib import Path

import click
from flask import current_app
from flask.cli import AppGroup

from gustline.database import open_transaction
from gustline.spots.importing import SpotFileError, import_spot_files

commands = AppGroup("spots", help="Manage the spot guide.")


@commands.command("import")
@click.argument(
    "paths", metavar="FILE...", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
def run_import(paths: tuple[Path, ...]) -> None:
    """Add or update the spots and tide stations of JSON files."""
    try:
        with open_transaction(current_app):
            spot_count, tide_station_count = import_spot_files(paths)
    except SpotFileError as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Imported {spot_count} spots and {tide_station_count} tide stations.")
