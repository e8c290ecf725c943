import click
from flask import current_app
from flask.cli import AppGroup
from pydantic import ValidationError
from sqlalchemy import delete, select

from gustline.database import get_db, open_transaction
from gustline.stations.ingest import add_station
from gustline.stations.models import Station
from gustline.stations.schemas import StationFields

commands = AppGroup("stations", help="Manage weather stations.")


@commands.command("add")
@click.argument("name")
@click.option("--lat", type=float, required=True)
@click.option("--lon", type=float, required=True)
@click.option("--altitude", "altitude_m", type=float, required=True, help="Metres above sea level.")
@click.option("--source", help="The credit that riders see, such as the owner. The default is NAME.")
def run_add(name: str, lat: float, lon: float, altitude_m: float, source: str | None) -> None:
    """Register a station and print its upload settings. The key is shown only once."""
    try:
        fields = StationFields(name=name, lat=lat, lon=lon, altitude_m=altitude_m, source=source or name)
    except ValidationError as error:
        raise click.ClickException(f"{error.errors()[0]['loc'][0]}: {error.errors()[0]['msg']}") from error
    with open_transaction(current_app):
        station, key = add_station(fields)
    click.echo(f"Station ID: {station.provider_ref}")
    click.echo(f"Key: {key}")
    click.echo("Weather Underground path: /weatherstation/updateweatherstation.php")
    click.echo(f"Ecowitt path: /ingest/ecowitt/{key}")


@commands.command("list")
def run_list() -> None:
    """Print the ID and name of each station."""
    for station in get_db().scalars(select(Station).order_by(Station.name)):
        click.echo(f"{station.provider_ref}  {station.name}")


@commands.command("remove")
@click.argument("station_id")
def run_remove(station_id: str) -> None:
    """Delete a station with its readings, which revokes its key."""
    with open_transaction(current_app):
        name = get_db().scalar(delete(Station).where(Station.provider_ref == station_id).returning(Station.name))
    if name is None:
        raise click.ClickException(f"no station has the ID {station_id}")
    click.echo(f"Removed {name}.")
