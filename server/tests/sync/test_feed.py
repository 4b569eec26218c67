from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import update

from purser.core.database import begin_transaction
from purser.organisations.models import SyncState
from purser.sync import feed
from tests.factories import Replica, get_error_code


@pytest.fixture
def _small_pages(monkeypatch):
    monkeypatch.setattr(feed, "SOURCES", [replace(source, page_size=2) for source in feed.SOURCES])


def list_names(replica, collection):
    return sorted(document["name"] for document in replica.list_documents(collection))


@pytest.mark.usefixtures("_small_pages")
def test_first_sync_delivers_every_document_across_pages(hotel):
    for name in "ABCDE":
        hotel.create_article(name=name)

    assert list_names(Replica(hotel.admin).pull(), "articles") == list("ABCDE")


@pytest.mark.usefixtures("_small_pages")
def test_later_sync_delivers_every_change_across_pages(hotel):
    replica = Replica(hotel.admin).pull()
    for name in "ABCDE":
        hotel.create_article(name=name)

    assert list_names(replica.pull(), "articles") == list("ABCDE")


@pytest.mark.usefixtures("_small_pages")
def test_rename_between_two_pages_reaches_the_phone(hotel):
    for _ in range(5):
        hotel.create_article()
    replica = Replica(hotel.admin)
    while not replica.list_documents("suppliers"):
        replica.pull_page()

    hotel.admin.put(f"/suppliers/{hotel.supplier['id']}", {"name": "Renamed"})

    assert list_names(replica.pull(), "suppliers") == ["Renamed"]


def test_sync_with_nothing_new_is_empty(hotel):
    page = Replica(hotel.admin).pull().pull_page()

    assert (page["hasMore"], any(page["documents"].values())) == (False, False)


def test_price_change_resends_its_article(hotel):
    article = hotel.create_article()
    replica = Replica(hotel.admin).pull()

    hotel.admin.post("/prices", {"articleId": article["id"], "unitPrice": "12", "validFrom": "2099-01-01"})

    assert replica.pull().list_documents("articles")[0]["prices"][-1]["unitPrice"] == "12.00"


def test_deletion_removes_the_document(requester):
    order_list = requester.post("/order-lists", {"name": "Bar", "lines": []})
    replica = Replica(requester).pull()

    requester.request("DELETE", f"/order-lists/{order_list['id']}")

    assert replica.pull().list_documents("orderLists") == []


def test_lost_location_removes_its_orders(hotel, requester):
    hotel.submit_order(requester, "120")
    replica = Replica(requester).pull()

    hotel.update_member(requester, locationIds=[hotel.create_location()["id"]])

    assert replica.pull().list_documents("orders") == []


def test_new_database_generation_resets_the_replica(hotel):
    replica = Replica(hotel.admin).pull()

    with begin_transaction() as session:
        session.execute(update(SyncState).filter_by(org_id=hotel.id).values(generation=uuid4()))

    assert replica.pull_page()["reset"] is True


def test_supplier_user_gets_only_sent_orders_without_internal_parts(hotel, requester, approver):
    supplier_user = hotel.create_member("supplier", supplierId=hotel.supplier["id"])
    hotel.submit_order(requester, "900")
    order = hotel.submit_order(requester, "800")
    approver.post("/order-comments", {"orderId": order["id"], "text": "Too dear?"})
    approver.post("/order-decisions", {"orderId": order["id"], "decision": "approve"})

    [document] = Replica(supplier_user).pull().list_documents("orders")

    assert (document["comments"], [event["kind"] for event in document["history"]]) == ([], ["sent"])


def test_malformed_cursor_is_refused(hotel):
    assert get_error_code(hotel.admin.request("GET", "/sync?since=nonsense")) == "invalid_request"
