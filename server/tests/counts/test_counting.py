from decimal import Decimal

import pytest

from purser.counts.rules import sum_subtotals
from purser.counts.schemas import Subtotal
from tests.factories import Replica, create_id, get_error_code
from tests.rule_cases import parametrize_cases


def map_counted(count):
    return {line["articleId"]: line["counted"] for line in count["lines"]}


@parametrize_cases("counts")
def test_sum_subtotals(case):
    author = {"userId": create_id(), "name": "Storekeeper", "at": "2027-01-31T09:00:00Z"}
    counted = sum_subtotals([Subtotal.model_validate(author | subtotal) for subtotal in case["subtotals"]])
    assert counted == (case["expected"] and Decimal(case["expected"]))


def test_first_entry_moves_the_count_to_counting(store):
    count = store.start_count()
    store.push_entry(count, store.create_article(4), "4")
    assert count["status"] == "open"
    assert store.storekeeper.get(f"/inventory-counts/{count['id']}")["status"] == "counting"


def test_location_has_one_unclosed_count(store):
    store.create_submitted_count((store.create_article(4), "4"))
    response = store.storekeeper.request("POST", "/inventory-counts", {"locationId": store.location_id})
    assert get_error_code(response) == "count_already_open"


def test_only_a_storekeeper_starts_and_counts(store):
    response = store.approver.request("POST", "/inventory-counts", {"locationId": store.location_id})
    assert get_error_code(response) == "forbidden"
    assert (
        store.push_entry(store.start_count(), store.create_article(4), "4", actor=store.approver)
        == "forbidden"
    )


def test_storekeeper_of_another_location_neither_sees_nor_counts(hotel, store):
    outsider = hotel.create_member("storekeeper", locationIds=[hotel.create_location()["id"]])
    count, article = store.start_count(), store.create_article(4)
    store.push_entry(count, article, "4")
    replica = Replica(outsider).pull()
    assert replica.list_documents("inventoryCounts") == replica.list_documents("countTallies") == []
    assert store.push_entry(count, article, "1", actor=outsider) == "not_found"
    response = outsider.request("POST", "/inventory-counts", {"locationId": store.location_id})
    assert get_error_code(response) == "location_forbidden"


def test_ids_of_another_organisation_are_not_found(store, other_hotel):
    category = other_hotel.admin.post("/categories", {"name": "Dairy"})
    for body in [
        {"locationId": other_hotel.location["id"]},
        {"locationId": store.location_id, "categoryIds": [category["id"]]},
    ]:
        assert get_error_code(store.storekeeper.request("POST", "/inventory-counts", body)) == "not_found"
    assert store.push_entry(store.start_count(), other_hotel.create_article(), "1") == "not_found"


@pytest.mark.parametrize(
    "fields", [{"quantity": "-1"}, {"quantity": "1.2345"}, {"quantity": "1", "round": 2}]
)
def test_invalid_entry_is_refused(store, fields):
    assert store.push_entry(store.start_count(), store.create_article(4), **fields) == "invalid_request"


def test_entry_replaces_own_subtotal_and_subtotals_add(store, colleague):
    count, article = store.start_count(), store.create_article(10)
    store.push_entry(count, article, "3")
    store.push_entry(count, article, "4", actor=colleague)
    store.push_entry(count, article, "5")
    submitted = store.submit_count(count)
    assert map_counted(submitted) == {article["id"]: "9"}
    assert submitted["counterNames"] == ["Night porter", "Storekeeper"]


def test_entry_replicates_only_its_tally(store):
    count, first, second = store.start_count(), store.create_article(4), store.create_article(7)
    store.push_entry(count, first, "4")
    replica = Replica(store.approver).pull()
    store.push_entry(count, second, "6")
    documents = replica.pull_page()["documents"]
    assert {name: len(rows) for name, rows in documents.items() if rows} == {"countTallies": 1}
    assert documents["countTallies"][0]["expected"] == "7"


def test_lines_are_the_stocked_articles_of_the_categories_and_the_counted_ones(hotel, store):
    category = hotel.admin.post("/categories", {"name": "Dairy"})
    listed, added = store.create_article(4, categoryId=category["id"]), hotel.create_article()
    store.create_article(2)
    count = store.start_count(categoryIds=[category["id"]])
    store.push_entry(count, added, "1")
    assert map_counted(store.submit_count(count)) == {listed["id"]: None, added["id"]: "1"}


def test_count_without_a_counted_line_is_not_submitted(store):
    count, article = store.start_count(), store.create_article(4)
    store.push_entry(count, article, "4")
    store.push_entry(count, article, None)
    response = store.storekeeper.request("POST", "/count-submissions", {"countId": count["id"]})
    assert get_error_code(response) == "count_empty"


def test_submitted_count_is_read_only(store):
    article = store.create_article(4)
    count = store.create_submitted_count((article, "4"))
    assert store.push_entry(count, article, "5") == "count_read_only"
    response = store.storekeeper.request("POST", "/count-cancellations", {"countId": count["id"]})
    assert get_error_code(response) == "count_read_only"


def test_next_count_ignores_the_tallies_of_a_cancelled_one(store, colleague):
    first, second = store.create_article(4), store.create_article(7)
    cancelled = store.start_count()
    for article in (first, second):
        store.push_entry(cancelled, article, "2", actor=colleague)
    store.storekeeper.post("/count-cancellations", {"countId": cancelled["id"]})
    assert map_counted(store.create_submitted_count((first, "3"))) == {first["id"]: "3", second["id"]: None}


def test_recount_starts_from_the_submitted_quantities_and_supersedes_them(store, colleague):
    kept, recounted = store.create_article(4), store.create_article(7)
    count = store.create_submitted_count((kept, "4"), (recounted, "2"))
    recount = store.request_recount(count)
    store.push_entry(recount, recounted, "7", actor=colleague)
    assert map_counted(store.submit_count(recount)) == {kept["id"]: "4", recounted["id"]: "7"}
    original = store.approver.get(f"/inventory-counts/{count['id']}")
    assert (original["status"], map_counted(original)[recounted["id"]]) == ("recounted", "2")


def test_late_entry_moved_into_the_recount_adds_to_its_round(store, colleague):
    article = store.create_article(10)
    recount = store.request_recount(store.create_submitted_count((article, "6")))
    store.push_entry(recount, article, "4", actor=colleague, round=1)
    assert map_counted(store.submit_count(recount)) == {article["id"]: "10"}


def test_two_phones_on_one_login_each_keep_their_subtotal(store):
    count, article = store.start_count(), store.create_article(4)
    first_id, second_id = create_id(), create_id()
    for device_id, quantity in [(first_id, "4"), (second_id, "2"), (first_id, "5")]:
        store.push_entry(count, article, quantity, deviceId=device_id)
    assert map_counted(store.submit_count(count)) == {article["id"]: "7"}


def test_device_id_does_not_reach_the_subtotal_of_another_user(store, colleague):
    count, article, device_id = store.start_count(), store.create_article(4), create_id()
    store.push_entry(count, article, "4", deviceId=device_id)
    store.push_entry(count, article, None, actor=colleague, deviceId=device_id)
    assert map_counted(store.submit_count(count)) == {article["id"]: "4"}
