from flask.cli import AppGroup

from gustline.migration.service import upgrade_database
from gustline.settings import get_settings

commands = AppGroup("db", help="Manage the database schema.")


@commands.command("upgrade")
def run_upgrade() -> None:
    """Apply the pending migrations."""
    upgrade_database(get_settings().database_url)
