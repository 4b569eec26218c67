from datetime import timedelta

import pytest

from purser.core.clock import get_current_time
from tests.factories import build_change, create_id, get_error_code


@pytest.fixture
def rename_location(hotel):
    def rename(name, minutes_ago, base_revision=hotel.location["revision"], revision=None):
        payload = {"name": name, "type": "store", "baseRevision": base_revision, "revision": revision}
        created_at = (get_current_time() - timedelta(minutes=minutes_ago)).isoformat()
        change = build_change("location", payload, "update", docId=hotel.location["id"], createdAt=created_at)
        return hotel.admin.push(change)[0]

    return rename


def get_location_name(hotel):
    return hotel.admin.get(f"/locations/{hotel.location['id']}")["name"]


@pytest.mark.parametrize(("path", "fields"), [("/locations", {"type": "store"}), ("/cost-centres", {})])
def test_only_the_last_active_record_cannot_be_deactivated(hotel, path, fields):
    hotel.admin.post(path, fields | {"name": "Bar"})
    first, last = hotel.admin.list_items(path)
    body = fields | {"name": "Closed", "active": False}

    hotel.admin.put(f"{path}/{first['id']}", body)

    assert get_error_code(hotel.admin.request("PUT", f"{path}/{last['id']}", body)) == "last_active_record"


def test_later_edit_wins_although_it_arrived_first(hotel, rename_location):
    rename_location("Later", minutes_ago=1)
    rename_location("Earlier", minutes_ago=5)

    assert get_location_name(hotel) == "Later"


def test_losing_edit_is_returned(rename_location):
    rename_location("Earlier", minutes_ago=5)

    conflict = rename_location("Later", minutes_ago=1)["conflict"]

    assert (conflict["losingValues"], conflict["winningValues"]) == ({"name": "Earlier"}, {"name": "Later"})


def test_consecutive_offline_edits_do_not_conflict(hotel, rename_location):
    first_revision = create_id()
    rename_location("First", minutes_ago=5, revision=first_revision)
    rename_location("Second", minutes_ago=4, base_revision=first_revision)

    assert hotel.admin.list_items("/edit-conflicts") == []


def test_edit_dated_in_the_future_does_not_outrank_later_edits(hotel, rename_location):
    rename_location("Wrong clock", minutes_ago=-600)
    rename_location("Correct clock", minutes_ago=0)

    assert get_location_name(hotel) == "Correct clock"
