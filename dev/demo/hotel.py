"""The demo organisations, their people and their master data."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

import time_machine

from demo.actor import Actor
from demo.catalogue import create_catalogue
from purser.core.clock import get_current_time
from purser.core.database import begin_transaction
from purser.organisations.context import Principal
from purser.organisations.memberships import list_members_with_role
from purser.organisations.schemas import NewOrganisation
from purser.organisations.service import create_organisation

HISTORY_LENGTH = timedelta(days=183)
ADDRESS = "Uferpromenade 12\n88131 Lindau"
MONTHLY_BUDGETS = {"Main kitchen": "21000", "Bar": "9500", "Rooms": "5200", "Breakfast": "4300"}
LOCATION_TYPES = {"Main store": "store", "Kitchen": "outlet", "Lobby bar": "outlet", "Linen room": "store"}
# Login name: display name, roles, approval limit, decision limit.
STAFF = {
    "chef": ("Head chef", ["requester"], "500", None),
    "bar": ("Bar manager", ["requester"], "750", None),
    "housekeeping": ("Housekeeper", ["requester"], "400", None),
    "store": ("Storekeeper", ["storekeeper"], "0", None),
    "manager": ("General manager", ["approver"], "0", None),
    "food": ("F&B director", ["requester", "approver"], "2000", "1500"),
}


@dataclass
class Hotel:
    """Rows by name, and members by login name."""

    admin: Actor
    opened_at: datetime
    members: dict[str, Actor] = field(default_factory=dict)
    locations: dict[str, Any] = field(default_factory=dict)
    cost_centres: dict[str, Any] = field(default_factory=dict)
    suppliers: dict[str, Any] = field(default_factory=dict)
    articles: list[Any] = field(default_factory=list)

    def find_article(self, name: str) -> Any:
        return next(article for article in self.articles if article.name == name)

    def add_member(self, email: str, display_name: str, roles: list[str], **fields: Any) -> None:
        member = self.admin.apply("membership", email=email, display_name=display_name, roles=roles, **fields)
        self.members[email.split("@")[0]] = Actor(Principal(member.user_id, member.org_id))


def create_hotel(name: str, admin_email: str, **settings: Any) -> Hotel:
    defaults = {
        "currency": "EUR",
        "time_zone": "Europe/Berlin",
        "default_tax_rate": "19",
        "location_name": "Main store",
        "cost_centre_name": "Main kitchen",
        "admin_name": "Purchasing office",
    }
    with begin_transaction() as session:
        context = create_organisation(
            session, NewOrganisation(name=name, admin_email=admin_email, **defaults | settings)
        )
        [admin] = list_members_with_role(context, "admin")
    return Hotel(Actor(Principal(admin.user_id, admin.org_id)), opened_at=context.now)


def save_named_row(hotel: Hotel, entity: str, existing_rows: list[Any], name: str, **fields: Any) -> Any:
    existing_id = next((row.id for row in existing_rows if row.name == name), None)
    return hotel.admin.apply(entity, "update" if existing_id else "create", existing_id, name=name, **fields)


def create_main_hotel() -> Hotel:
    with time_machine.travel(get_current_time() - HISTORY_LENGTH):
        hotel = create_hotel("Hotel Seeblick", "admin@seeblick.example")
        locations, cost_centres = hotel.admin.list_rows("locations"), hotel.admin.list_rows("costCentres")
        for name, kind in LOCATION_TYPES.items():
            hotel.locations[name] = save_named_row(
                hotel, "location", locations, name, type=kind, address=ADDRESS
            )
        for name, budget in MONTHLY_BUDGETS.items():
            hotel.cost_centres[name] = save_named_row(
                hotel, "costCentre", cost_centres, name, monthly_budget=budget
            )
        hotel.suppliers, hotel.articles = create_catalogue(hotel.admin)
        for login, (name, roles, approval_limit, decision_limit) in STAFF.items():
            limits = {"approval_limit": approval_limit, "decision_limit": decision_limit}
            hotel.add_member(f"{login}@seeblick.example", name, roles, **limits)
        supplier_id = hotel.suppliers["Alpenmilch"].id
        hotel.add_member(
            "sales@alpenmilch.example",
            "Alpenmilch sales",
            ["supplier"],
            approval_limit="0",
            supplier_id=supplier_id,
        )
    return hotel


def create_second_hotel() -> None:
    """Another brand and currency, with one user and one supplier user who are in both hotels."""
    settings = {
        "brand_color": "#1F5C45",
        "currency": "CHF",
        "time_zone": "Europe/Zurich",
        "default_tax_rate": "8.1",
    }
    hotel = create_hotel("Waldhaus Lodge", "admin@waldhaus.example", **settings)
    suppliers, _ = create_catalogue(hotel.admin, supplier_names=["Alpenmilch"])
    hotel.add_member(
        "food@seeblick.example", "F&B director", ["requester", "approver"], approval_limit="2000"
    )
    supplier_id = suppliers["Alpenmilch"].id
    hotel.add_member(
        "sales@alpenmilch.example",
        "Alpenmilch sales",
        ["supplier"],
        approval_limit="0",
        supplier_id=supplier_id,
    )


def create_empty_hotel() -> None:
    create_hotel("Harbour Inn", "admin@harbour.example")
