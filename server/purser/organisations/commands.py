"""The `create-organisation` command."""

from typing import Annotated, Any
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlalchemy import ColumnElement, Text, cast, or_, select
from sqlalchemy.orm import Session

from purser.core.database import begin_transaction
from purser.core.errors import convert_validation_error
from purser.organisations import service
from purser.organisations.records import get_entity_name
from purser.organisations.schemas import NewOrganisation

app = typer.Typer()


def resolve_record_id(
    session: Session, model: Any, name_or_id: str, *conditions: ColumnElement[bool]
) -> UUID:
    """Return the id of the only `model` row that has `name_or_id` as its name or id."""
    has_name_or_id = or_(model.name == name_or_id, cast(model.id, Text) == name_or_id)
    ids: list[UUID] = list(session.scalars(select(model.id).where(has_name_or_id, *conditions)))
    entity = get_entity_name(model)
    if not ids:
        raise typer.BadParameter(f"no {entity} has the name or id {name_or_id!r}")
    if len(ids) > 1:
        raise typer.BadParameter(
            f"{entity} name {name_or_id!r} is not unique; pass one of {list(map(str, ids))}"
        )
    return ids[0]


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
    """Create an organisation with its first admin, and print its id."""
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
        org_id = service.create_organisation(session, settings).org_id
    typer.echo(org_id)
