import pytest
import time_machine

from tests.factories import Replica, get_error_code


@pytest.fixture
def shared_list(requester):
    return requester.post("/order-lists", {"name": "Breakfast", "shared": True, "lines": []})


def submit_closed_order(hotel, actor, article_name):
    order = actor.post("/orders", hotel.build_order((hotel.create_article(name=article_name), "1")))
    return actor.post("/order-closures", {"orderId": order["id"], "reason": "Delivered"})


def test_private_list_is_hidden_from_colleagues(hotel, requester):
    requester.post("/order-lists", {"name": "Mine", "lines": []})

    assert hotel.create_member("requester").list_items("/order-lists") == []


def test_colleague_cannot_change_a_shared_list(hotel, shared_list):
    response = hotel.create_member("requester").request("DELETE", f"/order-lists/{shared_list['id']}")

    assert get_error_code(response) == "not_list_owner"


def test_unshared_list_stays_only_in_the_replica_of_its_owner(hotel, requester, shared_list):
    replicas = [Replica(requester).pull(), Replica(hotel.create_member("requester")).pull()]

    requester.put(f"/order-lists/{shared_list['id']}", {"name": "Breakfast", "shared": False, "lines": []})

    assert [len(replica.pull().list_documents("orderLists")) for replica in replicas] == [1, 0]


def test_archive_search_ignores_case_accents_and_word_order(hotel, requester):
    expected = submit_closed_order(hotel, requester, "Crème fraîche")
    submit_closed_order(hotel, requester, "Butter")

    page = requester.get("/order-archive", search="FRAICHE creme")

    assert [order["id"] for order in page["items"]] == [expected["id"]]


def test_order_closed_over_90_days_ago_is_only_in_the_archive(hotel, requester):
    with time_machine.travel("2026-01-05T12:00Z"):
        submit_closed_order(hotel, requester, "Butter")

    assert Replica(requester).pull().list_documents("orders") == []
    assert len(requester.get("/order-archive")["items"]) == 1


def test_archive_pages_from_newest_to_oldest(hotel, requester):
    older, newer = (submit_closed_order(hotel, requester, "Butter") for _ in range(2))

    first_page = requester.get("/order-archive", limit=1)
    last_page = requester.get("/order-archive", limit=1, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["id"], last_page["items"][0]["id"]] == [newer["id"], older["id"]]
