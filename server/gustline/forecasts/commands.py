from pathlib import Path

import click
from flask import current_app
from flask.cli import AppGroup

from gustline.database import open_transaction
from gustline.forecasts.storage import ForecastImportError

commands = AppGroup("forecasts", help="Manage weather forecasts.")


@commands.command("import")
@click.argument(
    "paths", metavar="FILE...", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
@click.option("--source", help="The credit that riders see. The default is the name of the issuing centre.")
def run_import(paths: tuple[Path, ...], source: str | None) -> None:
    """Replace a model's forecast with the run in these GRIB2 files."""
    # Imported here so that web processes do not load the ecCodes library.
    from gustline.forecasts.grib import import_grib_files

    try:
        with open_transaction(current_app):
            runs = import_grib_files(paths, source=source)
    except ForecastImportError as error:
        raise click.ClickException(str(error)) from error
    for run in runs:
        click.echo(f"Imported the {run.source} run of {run.run_at:%Y-%m-%d %H:%M} UTC, {len(run.valid_times)} steps.")
