import pytest
import redis

from purser.core.redis_client import get_redis
from tests.factories import build_change, get_error_code


@pytest.fixture
def build_order_change(hotel):
    return lambda quantity="1": build_change("order", hotel.build_order((hotel.create_article(), quantity)))


def test_replay_returns_the_stored_result(requester, build_order_change):
    change = build_order_change()

    assert requester.push(change) == requester.push(change)


def test_replay_gives_one_order_and_one_supplier_email(hotel, requester, build_order_change, mailbox):
    change = build_order_change()

    requester.push(change)
    requester.push(change)
    mailbox.deliver_outbox()

    assert (len(requester.list_items("/orders")), len(mailbox.list_messages(hotel.supplier["email"]))) == (
        1,
        1,
    )


def test_replayed_refusal_stays_refused_after_its_cause_is_gone(hotel, approver, build_order_change):
    change = build_order_change()
    approver.push(change)
    hotel.update_member(approver, roles=["requester"])

    assert approver.push(change)[0]["error"]["code"] == "forbidden"


def test_refused_item_does_not_stop_the_rest(requester, build_order_change):
    results = requester.push(build_order_change(), build_order_change("0"), build_order_change())

    assert [result["status"] for result in results] == ["applied", "refused", "applied"]
    assert len(requester.list_items("/orders")) == 2


@pytest.mark.parametrize("item", [None, "text", {}, {"id": "not-a-uuid"}])
def test_malformed_item_does_not_stop_the_rest(requester, build_order_change, item):
    malformed, valid = requester.push(item, build_order_change())

    assert (malformed["error"]["code"], valid["status"]) == ("invalid_request", "applied")


def test_unsupported_schema_version_stores_nothing(requester, build_order_change):
    response = requester.request("POST", "/changes", {"schemaVersion": 2, "changes": [build_order_change()]})

    assert (response.status_code, requester.list_items("/orders")) == (426, [])


def test_more_than_200_changes_are_refused(requester):
    response = requester.request("POST", "/changes", {"schemaVersion": 1, "changes": [{}] * 201})

    assert "at most 200 items" in response.json()["detail"]


def test_deactivated_member_gets_no_result(hotel, requester, build_order_change):
    body = {"schemaVersion": 1, "changes": [build_order_change()]}
    hotel.update_member(requester, active=False)

    assert get_error_code(requester.request("POST", "/changes", body)) == "not_a_member"


def test_order_commits_while_redis_is_down(requester, build_order_change, monkeypatch):
    def refuse_command(*_arguments, **_options):
        raise redis.ConnectionError

    monkeypatch.setattr(get_redis(), "execute_command", refuse_command)

    assert requester.push(build_order_change())[0]["status"] == "applied"
