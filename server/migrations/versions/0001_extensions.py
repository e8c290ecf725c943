"""Create the extensions that spot and rider search use. None needs a superuser."""

from alembic import op

revision = "0001_extensions"
down_revision = None


def upgrade() -> None:
    for extension_name in ("cube", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension_name}")
