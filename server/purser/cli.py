"""The `purser` operator command."""

import json
import sys

import sqlalchemy.exc
import typer
from pydantic import ValidationError

from purser.core.errors import DomainError, describe_validation_errors
from purser.operations import commands as operation_commands
from purser.people import commands as people_commands
from purser.price_lists import commands as price_list_commands

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(operation_commands.app)
app.add_typer(people_commands.app)
app.add_typer(price_list_commands.app)


@app.command()
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    # Imported here because building the routes would double the start-up time of every other command.
    from purser.main import build_openapi_document

    typer.echo(json.dumps(build_openapi_document(), indent=2))


def run_cli() -> None:
    """Run `app`, and report expected failures without a traceback."""
    try:
        app()
    except DomainError as error:
        sys.exit(f"Error: {error}")
    except ValidationError as error:
        sys.exit(f"Error: invalid environment settings: {describe_validation_errors(error.errors())}")
    except sqlalchemy.exc.OperationalError as error:
        sys.exit(f"Error: the database at DATABASE_URL is unavailable: {error.orig}")
