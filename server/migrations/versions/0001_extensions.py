"""Create the extensions and functions that spot and rider search use. None needs a superuser."""

from alembic import op

revision = "0001_extensions"
down_revision = None

# Each body is in the SQL-standard form, which binds its names at creation and so survives a dump and restore.
# Adding a full turn rounds off an angle such as 1e-320, for which PostgreSQL would raise an underflow error.
CREATE_UNIT_VECTOR = """
CREATE FUNCTION unit_vector(lat double precision, lon double precision) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
    cosd(lat + 360) * cosd(lon + 360),
    cosd(lat + 360) * sind(lon + 360),
    sind(lat + 360)
])
"""

# Lower case without accents or punctuation, with a space before each word.
CREATE_NORMALIZE_SEARCH_TEXT = """
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(' ' || replace(lower(unaccent('unaccent', value)), '''', ''), '[[:punct:][:space:]]+', ' ', 'g')
"""


def upgrade() -> None:
    for extension_name in ("cube", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension_name}")
    op.execute(CREATE_UNIT_VECTOR)
    op.execute(CREATE_NORMALIZE_SEARCH_TEXT)
