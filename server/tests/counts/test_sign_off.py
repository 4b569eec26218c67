from datetime import timedelta

import pytest
from sqlalchemy import event

from purser.core.clock import get_current_time
from purser.core.database import get_engine
from tests.counts.conftest import create_signature_png
from tests.factories import Replica, build_change, create_png, get_error_code


def list_count_transactions(actor, **filters):
    today = get_current_time().date()
    period = {"startDate": str(today - timedelta(days=2)), "endDate": str(today + timedelta(days=1))}
    return actor.get("/transactions", type="inventoryCount", **period, **filters)["items"]


def list_notification_kinds(actor):
    return sorted(entry["kind"] for entry in Replica(actor).pull().list_documents("notifications"))


def test_receipt_after_the_entry_survives_signing(store):
    article = store.create_article(10)
    count = store.start_count()
    store.push_entry(count, article, "9", hour=9)
    store.move_stock(article, 6, hour=10)
    [line] = store.sign_count(store.submit_count(count))["lines"]
    assert (line["expected"], line["counted"], store.get_quantity(article)) == ("10", "9", "15")


def test_earlier_movement_that_syncs_before_signing_is_expected(store):
    article = store.create_article(10)
    count = store.create_submitted_count((article, "6"))
    store.move_stock(article, -4, hour=8)
    [line] = store.sign_count(count)["lines"]
    assert (line["expected"], store.get_quantity(article)) == ("6", "6")


def test_earlier_movement_that_syncs_after_signing_leaves_the_level_and_corrects_the_variance(store):
    article = store.create_article(10)
    store.sign_count(store.create_submitted_count((article, "6")))
    store.move_stock(article, -4, hour=8)
    assert store.get_quantity(article) == "6"
    assert [item["amount"] for item in list_count_transactions(store.approver)] == ["0.00"]


def test_uncounted_line_is_not_zero(store):
    first, skipped, emptied = (store.create_article(quantity) for quantity in (4, 7, 3))
    store.sign_count(store.create_submitted_count((first, "4"), (emptied, "0")))
    assert [store.get_quantity(article) for article in (first, skipped, emptied)] == ["4", "7", "0"]


def test_first_count_enters_opening_stock_at_the_current_price(hotel, store):
    article = hotel.create_article(unitPrice="18.00", piecesPerPack=12)
    [line] = store.sign_count(store.create_submitted_count((article, "30")))["lines"]
    assert (store.get_quantity(article), line["unitCost"]) == ("30", "1.5")


def test_only_an_approver_signs_or_asks_for_a_recount(store):
    count = store.create_submitted_count((store.create_article(4), "4"))
    signature = store.build_signature(count, actor=store.storekeeper)
    assert get_error_code(store.storekeeper.request("POST", "/count-signatures", signature)) == "forbidden"
    recount = {"countId": count["id"], "reason": "Check the gin"}
    assert get_error_code(store.storekeeper.request("POST", "/recounts", recount)) == "forbidden"


@pytest.mark.parametrize(
    "png",
    [
        create_signature_png(((-20, -20), (-9, -9))),
        create_signature_png(((50, 50), (53, 53))),
        create_png("white"),
        create_png(),
    ],
    ids=["transparent", "dot", "white", "filled"],
)
def test_empty_pad_is_refused(store, png):
    signature = store.build_signature(store.create_submitted_count((store.create_article(4), "4")), png)
    assert get_error_code(store.approver.request("POST", "/count-signatures", signature)) == "signature_empty"


def test_unsubmitted_count_is_not_signed(store):
    response = store.approver.request("POST", "/count-signatures", store.build_signature(store.start_count()))
    assert get_error_code(response) == "count_not_submitted"


def test_signature_for_other_quantities_is_refused(store):
    article = store.create_article(10)
    signature = store.build_signature(store.create_submitted_count((article, "9")))
    signature["lines"][0]["counted"] = "8"
    assert get_error_code(store.approver.request("POST", "/count-signatures", signature)) == "count_changed"
    assert store.get_quantity(article) == "10"


def test_adjustments_are_posted_once(store):
    article = store.create_article(10)
    signature = store.build_signature(store.create_submitted_count((article, "9")))
    change = build_change("countSignature", signature)
    first, replayed, second = store.approver.push(change, change, build_change("countSignature", signature))
    assert (first["status"], replayed["status"]) == ("applied", "applied")
    assert second["error"]["params"]["name"] == "General manager"
    assert store.get_quantity(article) == "9"


def test_storekeeper_downloads_the_signature(store):
    count = store.sign_count(store.create_submitted_count((store.create_article(4), "4")))
    assert store.storekeeper.request("GET", count["signaturePng"]).content == create_signature_png()


def test_each_step_notifies_the_other_side(store):
    recount = store.request_recount(store.create_submitted_count((store.create_article(4), "4")))
    store.sign_count(store.submit_count(recount))
    assert list_notification_kinds(store.approver) == ["countSubmitted", "countSubmitted"]
    assert list_notification_kinds(store.storekeeper) == ["countSigned", "recountRequested"]


def test_transactions_list_the_variance_of_the_matching_lines(store, requester):
    short, surplus = store.create_article(10), store.create_article(5, unitPrice="2.00")
    store.sign_count(store.create_submitted_count((short, "9"), (surplus, "6")))
    assert [item["amount"] for item in list_count_transactions(store.approver)] == ["-8.00"]
    assert [item["amount"] for item in list_count_transactions(store.approver, articleId=surplus["id"])] == [
        "2.00"
    ]
    assert list_count_transactions(requester) == []


def test_query_count_of_submitting_and_signing_is_independent_of_the_line_count(store):
    def count_queries(line_count, hour):
        count = store.start_count()
        for _ in range(line_count):
            store.push_entry(count, store.create_article(5), "4", hour=hour)
        statements = []

        def record_statement(_connection, _cursor, statement, *_rest):
            statements.append(statement)

        event.listen(get_engine(), "before_cursor_execute", record_statement)
        store.sign_count(store.submit_count(count))
        event.remove(get_engine(), "before_cursor_execute", record_statement)
        return len(statements)

    assert count_queries(2, hour=9) == count_queries(8, hour=10)
