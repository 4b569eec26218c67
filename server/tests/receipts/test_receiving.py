from datetime import datetime, timedelta
from decimal import Decimal

import pytest
from sqlalchemy import event, update

from purser.core.clock import get_current_time
from purser.core.database import begin_transaction, get_engine
from purser.orders.models import OrderLine
from tests.factories import Replica, build_change, create_id, create_png, get_error_code
from tests.receipts.factories import build_receipt, build_receipt_line, receive_order
from tests.receipts.queries import get_transaction_total, list_notification_kinds, list_stock, reload_order

SHORT_LINE = {"qty": "6", "reason": "short"}


def get_refusal(actor, body):
    return get_error_code(actor.request("POST", "/goods-receipts", body))


def submit_order(hotel, actor, *quantities):
    lines = [(hotel.create_article(name=f"Article {index}"), qty) for index, qty in enumerate(quantities)]
    return actor.post("/orders", hotel.build_order(*lines))


def build_substitute(article, **fields):
    line = {"id": create_id(), "articleId": article["id"], "qty": "3", "unitPrice": "7.00"}
    return line | {"reason": "substitute"} | fields


def test_short_receipt_leaves_order_partly_received(hotel, storekeeper, order):
    receive_order(storekeeper, order, SHORT_LINE)

    order = reload_order(hotel, order)
    assert (order["status"], order["closedAt"]) == ("partlyReceived", None)
    assert list_stock(hotel) == [6]


def test_second_receipt_completes_order(hotel, storekeeper, order):
    receive_order(storekeeper, order, SHORT_LINE)
    receive_order(storekeeper, reload_order(hotel, order), {"qty": "4"})

    order = reload_order(hotel, order)
    assert order["status"] == "received"
    assert order["closedAt"] is not None
    assert [entry["kind"] for entry in order["history"][2:]] == ["partlyReceived", "received"]


def test_surplus_does_not_complete_another_line(hotel, requester):
    order = submit_order(hotel, requester, "5", "5")

    receive_order(requester, order, {"qty": "10", "reason": "surplus"}, {"qty": "0", "reason": "short"})

    assert reload_order(hotel, order)["status"] == "partlyReceived"


@pytest.mark.parametrize("line", [{"qty": "11"}, {"qty": "0"}, {"qty": "6"}, {"unitPrice": "10.50"}])
def test_deviation_requires_reason(storekeeper, order, line):
    assert get_refusal(storekeeper, build_receipt(order, line)) == "deviation_reason_required"


def test_outstanding_line_cannot_be_omitted(hotel, requester):
    order = submit_order(hotel, requester, "5", "5")
    body = build_receipt(order, lines=[build_receipt_line(order["lines"][0])])

    assert get_refusal(requester, body) == "deviation_reason_required"


def test_reason_other_requires_note(storekeeper, order):
    body = build_receipt(order, {"qty": "6", "reason": "other"})

    assert get_refusal(storekeeper, body) == "deviation_note_required"


def test_refused_delivery_leaves_order_sent(hotel, storekeeper, order):
    receive_order(storekeeper, order, {"qty": "0", "reason": "damaged"})

    order = reload_order(hotel, order)
    assert (order["status"], order["history"][-1]["kind"]) == ("sent", "nothingReceived")
    assert list_stock(hotel) == []


def test_closing_remainder_counts_only_received_goods(hotel, storekeeper, order):
    receive_order(storekeeper, order, SHORT_LINE, closeReason="Sold out")

    order = reload_order(hotel, order)
    assert (order["status"], order["history"][-1]["comment"]) == ("partlyReceived", "Sold out")
    assert order["closedAt"] is not None
    assert list_stock(hotel) == [6]
    assert get_transaction_total(hotel, "order") == "60.00"


def test_goods_for_closed_order_are_accepted(hotel, requester, storekeeper, order):
    requester.post("/order-closures", {"orderId": order["id"], "reason": "Too late"})

    receive_order(storekeeper, order, SHORT_LINE)

    assert reload_order(hotel, order)["closedAt"] is not None
    assert get_transaction_total(hotel, "order") == "60.00"


def test_repeated_confirmation_posts_one_receipt(hotel, storekeeper, order):
    change = build_change("goodsReceipt", build_receipt(order))

    results = storekeeper.push(change, change, change | {"id": create_id()})

    assert [result["status"] for result in results] == ["applied", "applied", "refused"]
    assert list_stock(hotel) == [10]


def test_weight_within_tolerance_completes_line(hotel, requester):
    salmon = hotel.create_article(unit="kg", soldByWeight=True, unitPrice="32.00")
    order = requester.post("/orders", hotel.build_order((salmon, "5")))

    receipt = receive_order(requester, order, {"qty": "4.62"})

    assert reload_order(hotel, order)["status"] == "received"
    assert list_stock(hotel) == [Decimal("4.62")]
    assert receipt["net"] == "147.84"


def test_stock_uses_ordered_pack_after_article_changes(hotel, requester):
    article = hotel.create_article(packSize="6", piecesPerPack=6)
    order = requester.post("/orders", hotel.build_order((article, "2")))
    edit = {"name": "Butter", "supplierId": article["supplierId"], "packSize": "12", "piecesPerPack": 12}
    hotel.admin.put(f"/articles/{article['id']}", edit)

    receive_order(requester, order)

    assert list_stock(hotel) == [12]
    assert reload_order(hotel, order)["lines"][0]["piecesPerPack"] == 6


def test_other_price_values_stock_and_spend(hotel, storekeeper, order):
    receive_order(storekeeper, order, {"unitPrice": "10.50", "reason": "price"})

    [level] = hotel.admin.list_items("/stock-levels")
    assert Decimal(level["averageCost"]) == Decimal("10.5")
    assert get_transaction_total(hotel, "order") == "105.00"


def test_substitute_joins_order_stock_and_spend(hotel, storekeeper, order):
    margarine = hotel.create_article(name="Margarine")
    body = build_receipt(order)
    body["lines"].append(build_substitute(margarine))

    storekeeper.post("/goods-receipts", body)

    line = reload_order(hotel, order)["lines"][1]
    assert (line["name"], line["quantity"], line["receivedQty"]) == ("Margarine", "0", "3")
    assert list_stock(hotel) == [3, 10]
    assert get_transaction_total(hotel, "order", articleId=margarine["id"]) == "21.00"
    assert get_transaction_total(hotel, "goodsReceipt", articleId=margarine["id"]) == "21.00"


def test_substitute_of_another_organisation_is_not_found(other_hotel, storekeeper, order):
    body = build_receipt(order)
    body["lines"].append(build_substitute(other_hotel.create_article()))

    assert get_refusal(storekeeper, body) == "not_found"


def test_substitute_cannot_reuse_order_line_id(hotel, requester, order):
    other_line = submit_order(hotel, requester, "1")["lines"][0]
    body = build_receipt(order)
    body["lines"].append(build_substitute(hotel.create_article(), id=other_line["id"]))

    assert get_refusal(requester, body) == "already_exists"


def test_line_without_article_moves_no_stock(hotel, storekeeper, order):
    with begin_transaction() as session:
        session.execute(update(OrderLine).filter_by(order_id=order["id"]).values(article_id=None))

    receive_order(storekeeper, order)

    assert reload_order(hotel, order)["status"] == "received"
    assert list_stock(hotel) == []


def test_receipt_is_refused_after_unseen_receipt(requester, storekeeper, order):
    receive_order(requester, order, SHORT_LINE)

    problem = storekeeper.request("POST", "/goods-receipts", build_receipt(order)).json()

    assert (problem["code"], problem["params"]["name"]) == ("receipt_outdated", "Head chef")


def test_warm_chilled_line_requires_note(storekeeper, chilled_order):
    body = build_receipt(chilled_order, {"temperature": {"value": "8"}})

    assert get_refusal(storekeeper, body) == "deviation_note_required"


@pytest.mark.parametrize(
    "temperature", [{"value": "-40.1"}, {"value": "100.1"}, {"value": "3", "source": "bluetooth"}]
)
def test_invalid_temperature_is_refused(storekeeper, order, temperature):
    assert get_refusal(storekeeper, build_receipt(order, {"temperature": temperature})) == "invalid_request"


def test_measurements_keep_source_and_device(storekeeper, chilled_order):
    temperature = {"value": "3.4", "source": "bluetooth", "deviceId": "AA:01"}

    receipt = receive_order(storekeeper, chilled_order, {"temperature": temperature, "weightKg": "12.4"})

    fields = ("kind", "value", "unit", "source", "deviceId")
    assert [[measurement[name] for name in fields] for measurement in receipt["measurements"]] == [
        ["temperature", "3.4", "°C", "bluetooth", "AA:01"],
        ["weight", "12.4", "kg", "manual", None],
    ]


def test_time_can_be_set_back(storekeeper, order):
    arrived_at = get_current_time() - timedelta(hours=30)

    receipt = receive_order(storekeeper, order, at=arrived_at.isoformat())

    assert datetime.fromisoformat(receipt["at"]) == arrived_at


def test_future_time_is_clamped(storekeeper, order):
    receipt = receive_order(storekeeper, order, at="2099-01-01T00:00:00Z")

    assert receipt["at"] == receipt["recordedAt"]


def test_time_beyond_backdating_limit_is_refused(storekeeper, order):
    assert get_refusal(storekeeper, build_receipt(order, at="2020-01-01T00:00:00Z")) == "receipt_too_old"


def test_photo_is_visible_to_colleagues(requester, storekeeper, order):
    url = storekeeper.upload_file(create_png())

    receive_order(storekeeper, order, photoUrls=[url], deliveryNoteNo="LS-7")

    assert requester.request("GET", url).status_code == 200


def test_pending_order_cannot_be_received(hotel, requester):
    assert get_refusal(requester, build_receipt(hotel.submit_order(requester, "800"))) == "order_not_sent"


def test_approver_cannot_receive(approver, order):
    assert get_refusal(approver, build_receipt(order)) == "forbidden"


def test_order_of_another_organisation_is_not_found(other_hotel, order):
    assert get_refusal(other_hotel.create_member("storekeeper"), build_receipt(order)) == "not_found"


def test_line_of_another_order_is_not_found(requester, order, chilled_order):
    body = build_receipt(order, lines=[build_receipt_line(chilled_order["lines"][0])])

    assert get_refusal(requester, body) == "not_found"


def test_location_outside_membership_is_refused(hotel, order):
    member = hotel.create_member("storekeeper", locationIds=[hotel.location["id"]])
    body = build_receipt(order, locationId=hotel.create_location()["id"])

    assert get_refusal(member, body) == "location_forbidden"


def test_receipt_replicates_to_its_locations_only(hotel, storekeeper, order):
    bar, spa = hotel.create_location(), hotel.create_location(name="Spa")
    members = [
        hotel.create_member("requester", locationIds=[row["id"]]) for row in (hotel.location, bar, spa)
    ]
    members.append(hotel.create_member("supplier", supplierId=hotel.supplier["id"]))

    receive_order(storekeeper, order, locationId=bar["id"])

    counts = [len(Replica(member).pull().list_documents("goodsReceipts")) for member in members]
    assert counts == [1, 1, 0, 0]


@pytest.mark.parametrize(("line", "kind"), [({}, "orderReceived"), (SHORT_LINE, "receiptDeviation")])
def test_requester_is_notified(requester, storekeeper, order, line, kind):
    receive_order(storekeeper, order, line)

    assert list_notification_kinds(requester) == [kind]


def test_requester_is_not_notified_of_own_receipt(requester, order):
    receive_order(requester, order)

    assert list_notification_kinds(requester) == []


def count_receipt_statements(actor, order):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    receive_order(actor, order, *[{"temperature": {"value": "3"}}] * len(order["lines"]))
    event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


def test_statement_count_is_independent_of_line_count(hotel, requester, storekeeper):
    small_order = submit_order(hotel, requester, "1", "1")
    large_order = submit_order(hotel, requester, *["1"] * 20)

    expected_count = count_receipt_statements(storekeeper, small_order)
    assert count_receipt_statements(storekeeper, large_order) == expected_count
