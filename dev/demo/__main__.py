"""Loads the demo hotels into an empty database through the server's services, and prints the test logins."""

from sqlalchemy import select

from demo.history import simulate_history
from demo.hotel import create_empty_hotel, create_main_hotel, create_second_hotel
from purser.core.database import begin_snapshot
from purser.organisations.models import Membership, Organisation


def has_organisations() -> bool:
    with begin_snapshot() as session:
        return session.scalar(select(Organisation.id).limit(1)) is not None


def print_logins() -> None:
    statement = select(Membership, Organisation.name).join(Organisation, Organisation.id == Membership.org_id)
    with begin_snapshot() as session:
        for member, name in session.execute(statement.order_by(Organisation.name, Membership.display_name)):
            print(f"  {member.user.email:32}{name:22}{', '.join(member.roles)}")


if not has_organisations():
    simulate_history(create_main_hotel())
    create_second_hotel()
    create_empty_hotel()
print_logins()
