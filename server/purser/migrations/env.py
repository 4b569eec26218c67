"""Runs the migrations against DATABASE_URL."""

import importlib
from pathlib import Path

from alembic import context

import purser
from purser.core.database import Base, get_engine

for models_path in Path(purser.__file__).parent.glob("*/models.py"):
    importlib.import_module(f"purser.{models_path.parent.name}.models")

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
