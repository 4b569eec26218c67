"""Sets up test data through the API, as a client would."""

import io
from functools import cached_property
from uuid import UUID, uuid4

from PIL import Image

from purser.auth.service import create_access_token
from purser.core.clock import get_current_time
from purser.core.database import begin_transaction
from purser.organisations.memberships import list_members_with_role
from purser.organisations.schemas import NewOrganisation
from purser.organisations.service import create_organisation

MEMBERSHIP_FIELDS = (
    "displayName",
    "roles",
    "approvalLimit",
    "decisionLimit",
    "locationIds",
    "supplierId",
    "active",
)


def create_id():
    return str(uuid4())


def create_email():
    return f"{uuid4().hex}@hotel.example"


def create_png(color="navy"):
    stream = io.BytesIO()
    Image.new("RGB", (64, 32), color).save(stream, "PNG")
    return stream.getvalue()


def build_change(entity, payload, op="create", **overrides):
    change = {"id": create_id(), "entity": entity, "op": op, "docId": create_id(), "payload": payload}
    return change | {"createdAt": get_current_time().isoformat()} | overrides


def get_success(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def get_error_code(response):
    assert not response.is_success, response.text
    return response.json()["code"]


class Actor:
    """An API client that is signed in as one member. `get`, `post` and `put` expect success."""

    def __init__(self, client, org_id, membership_id, user_id, email):
        self.client = client
        self.org_id = org_id
        self.membership_id = membership_id
        self.user_id = user_id
        self.email = email

    @property
    def access_token(self):
        return create_access_token(UUID(self.user_id))

    def request(self, method, path, json=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", "X-Organisation-Id": self.org_id}
        return self.client.request(method, path, json=json, headers=headers, **options)

    def get(self, path, **params):
        return get_success(self.request("GET", path, params=params))

    def post(self, path, body):
        return get_success(self.request("POST", path, body))

    def put(self, path, body):
        return get_success(self.request("PUT", path, body))

    def list_items(self, path):
        return self.get(path, limit=1000)["items"]

    def upload_file(self, content):
        url = f"/files/{create_id()}"
        get_success(self.request("PUT", url, files={"file": ("upload", content)}))
        return url

    def push(self, *changes):
        return self.post("/changes", {"schemaVersion": 1, "changes": changes})["results"]


class Replica:
    """What a phone holds after following the feed."""

    def __init__(self, actor):
        self.actor = actor
        self.cursor = ""
        self.documents = {}

    def pull_page(self):
        page = self.actor.get("/sync", since=self.cursor)
        if page["reset"]:
            self.documents = {}
        for tombstone in page["tombstones"]:
            self.documents.get(tombstone["collection"], {}).pop(tombstone["docId"], None)
        for name, documents in page["documents"].items():
            self.documents.setdefault(name, {}).update({document["id"]: document for document in documents})
        self.cursor = page["cursor"]
        return page

    def pull(self):
        while self.pull_page()["hasMore"]:
            pass
        return self

    def list_documents(self, name):
        return list(self.documents.get(name, {}).values())


class Hotel:
    def __init__(self, client, **overrides):
        self.client = client
        settings = {
            "name": "Hotel Test",
            "currency": "EUR",
            "time_zone": "Europe/Berlin",
            "default_tax_rate": "0",
            "location_name": "Main store",
            "cost_centre_name": "Kitchen",
            "admin_email": create_email(),
            "admin_name": "Admin",
        } | overrides
        with begin_transaction() as session:
            context = create_organisation(session, NewOrganisation(**settings))
            [admin] = list_members_with_role(context, "admin")
        self.id = str(context.org_id)
        self.admin = Actor(client, self.id, str(admin.id), str(admin.user_id), settings["admin_email"])
        [self.location] = self.admin.list_items("/locations")
        [self.cost_centre] = self.admin.list_items("/cost-centres")

    @cached_property
    def supplier(self):
        return self.create_supplier()

    def create_member(self, *roles, **fields):
        body = {
            "email": create_email(),
            "displayName": "Colleague",
            "roles": roles,
            "approvalLimit": "0",
        } | fields
        member = self.admin.post("/memberships", body)
        return Actor(self.client, self.id, member["id"], member["userId"], member["email"])

    def update_member(self, actor, **fields):
        member = self.admin.get(f"/memberships/{actor.membership_id}")
        body = {name: member[name] for name in MEMBERSHIP_FIELDS} | fields
        return self.admin.request("PUT", f"/memberships/{actor.membership_id}", body)

    def create_location(self, **fields):
        return self.admin.post("/locations", {"name": "Lobby bar", "type": "outlet"} | fields)

    def create_supplier(self, **fields):
        return self.admin.post("/suppliers", {"name": "Alpenmilch", "email": create_email()} | fields)

    def create_article(self, **fields):
        body = {"name": "Butter", "supplierId": self.supplier["id"], "unitPrice": "10.00"} | fields
        return self.admin.post("/articles", body)

    def build_order(self, *lines, **fields):
        """`lines` are `(article, quantity)` pairs."""
        return {
            "supplierId": lines[0][0]["supplierId"],
            "costCentreId": self.cost_centre["id"],
            "locationId": self.location["id"],
            "lines": [
                {"id": create_id(), "articleId": article["id"], "quantity": quantity}
                for article, quantity in lines
            ],
        } | fields

    def submit_order(self, actor, total, **fields):
        """Submit a one-line order whose net value is `total`."""
        return actor.post("/orders", self.build_order((self.create_article(unitPrice=total), "1"), **fields))
