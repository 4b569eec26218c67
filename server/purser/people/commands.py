"""The `create-organisation` command. It is in this feature because it invites the first admin."""

from typing import Annotated

import typer
from pydantic import ValidationError

from purser.core.database import begin_transaction
from purser.core.errors import convert_validation_error
from purser.organisations import service as organisation_service
from purser.organisations.memberships import list_members_with_role
from purser.organisations.schemas import NewOrganisation
from purser.people.service import queue_invitation

app = typer.Typer()


@app.command()
def create_organisation(
    name: Annotated[str, typer.Option()],
    currency: Annotated[str, typer.Option(help="ISO 4217, such as EUR.")],
    time_zone: Annotated[str, typer.Option(help="IANA, such as Europe/Berlin.")],
    default_tax_rate: Annotated[str, typer.Option(help="In percent, such as 19.")],
    admin_email: Annotated[str, typer.Option()],
    admin_name: Annotated[str, typer.Option()] = "Administrator",
    language: Annotated[str, typer.Option(help="en, de, fr, es or it.")] = "en",
    location: Annotated[str, typer.Option(help="The first location.")] = "Main store",
    cost_centre: Annotated[str, typer.Option(help="The first cost centre.")] = "General",
) -> None:
    """Create an organisation, invite its first admin by e-mail, and print its id."""
    try:
        settings = NewOrganisation.model_validate(
            {
                "name": name,
                "currency": currency,
                "time_zone": time_zone,
                "default_tax_rate": default_tax_rate,
                "default_language": language,
                "location_name": location,
                "cost_centre_name": cost_centre,
                "admin_email": admin_email,
                "admin_name": admin_name,
            }
        )
    except ValidationError as error:
        raise convert_validation_error(error) from error
    with begin_transaction() as session:
        context = organisation_service.create_organisation(session, settings)
        [admin] = list_members_with_role(context, "admin")
        queue_invitation(context, admin)
    typer.echo(context.org_id)
