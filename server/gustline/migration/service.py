from pathlib import Path

from alembic import command
from alembic.config import Config

_ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def upgrade_database(database_url: str) -> None:
    """Apply every migration that the database at `database_url` lacks."""
    command.upgrade(Config(_ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")
