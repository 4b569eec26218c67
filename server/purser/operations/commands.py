from typing import Annotated

import alembic.command
import typer

from purser.core.database import begin_transaction
from purser.operations.restore import prepare_restored_database
from purser.operations.schema import create_alembic_config

app = typer.Typer()


@app.command()
def migrate() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    alembic.command.upgrade(create_alembic_config(), "head")


@app.command()
def finish_restore(
    number_gap: Annotated[
        int, typer.Option(min=1, max=10_000_000, help="More than the documents of one type since the backup.")
    ] = 10_000,
) -> None:
    """Run after restoring a backup and before starting the API."""
    migrate()
    with begin_transaction() as session:
        prepare_restored_database(session, number_gap)
    typer.echo(
        f"Skipped {number_gap} document numbers. Every phone will sign in and download its data again."
    )
