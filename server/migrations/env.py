import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from gustline.database import Base, parse_database_url
from gustline.features import import_feature_modules

import_feature_modules("models")
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
