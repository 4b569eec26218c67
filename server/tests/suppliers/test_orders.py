from datetime import date, timedelta

from tests.factories import Replica, create_png, get_error_code


def shift_date(iso_date, day_count):
    return (date.fromisoformat(iso_date) + timedelta(days=day_count)).isoformat()


def list_notification_kinds(actor):
    return [notification["kind"] for notification in actor.list_items("/notifications")]


def add_note(actor, order, number="LS-1", **fields):
    return actor.request("POST", "/delivery-notes", {"orderId": order["id"], "number": number} | fields)


def decline_order(actor, order):
    return actor.post("/order-closures", {"orderId": order["id"], "reason": "Out of stock"})


def test_supplier_user_is_told_of_a_sent_order(supplier_user, order):
    assert list_notification_kinds(supplier_user) == ["orderIncoming"]


def test_requester_is_told_of_a_confirmation(requester, supplier_user, order):
    supplier_user.post("/order-confirmations", {"orderId": order["id"], "comment": "Before 8"})

    [notification] = requester.list_items("/notifications")
    assert (notification["kind"], notification["params"]["text"]) == ("orderConfirmed", "Before 8")


def test_requester_is_told_of_another_delivery_date(requester, supplier_user, order):
    new_date = shift_date(order["deliveryDate"], 2)

    supplier_user.post("/order-confirmations", {"orderId": order["id"], "deliveryDate": new_date})

    assert requester.get(f"/orders/{order['id']}")["deliveryDate"] == new_date
    assert list_notification_kinds(requester) == ["orderDeliveryMoved"]


def test_spend_moves_to_the_month_of_the_confirmed_date(hotel, supplier_user, order):
    year = int(order["deliveryDate"][:4]) + 1

    supplier_user.post("/order-confirmations", {"orderId": order["id"], "deliveryDate": f"{year}-06-15"})

    period = {"startDate": f"{year}-06-01", "endDate": f"{year}-06-30"}
    [row] = hotel.admin.get("/reports/spend-breakdown", dimension="supplier", **period)["rows"]
    assert row["amount"] == "120.00"


def test_delivery_cannot_move_into_the_past(supplier_user, order):
    body = {"orderId": order["id"], "deliveryDate": shift_date(order["deliveryDate"], -5)}

    assert (
        get_error_code(supplier_user.request("POST", "/order-confirmations", body)) == "delivery_date_in_past"
    )


def test_hotel_user_cannot_confirm(hotel, order):
    response = hotel.admin.request("POST", "/order-confirmations", {"orderId": order["id"]})

    assert get_error_code(response) == "forbidden"


def test_declined_order_cannot_be_confirmed(supplier_user, order):
    decline_order(supplier_user, order)

    response = supplier_user.request("POST", "/order-confirmations", {"orderId": order["id"]})

    assert get_error_code(response) == "order_not_open"


def test_requester_is_told_why_an_order_is_declined(requester, supplier_user, order):
    decline_order(supplier_user, order)

    [notification] = requester.list_items("/notifications")
    assert notification["params"]["text"] == "Out of stock"


def test_delivery_note_and_its_file_reach_the_storekeeper(hotel, supplier_user, order):
    storekeeper = hotel.create_member("storekeeper")

    add_note(supplier_user, order, fileUrl=supplier_user.upload_file(create_png()))

    [note] = Replica(storekeeper).pull().list_documents("deliveryNotes")
    assert (note["orderId"], note["number"], note["contentType"]) == (order["id"], "LS-1", "image/png")
    assert storekeeper.request("GET", note["fileUrl"]).content == create_png()


def test_delivery_note_is_hidden_from_another_location(hotel, supplier_user, order):
    outsider = hotel.create_member("storekeeper", locationIds=[hotel.create_location()["id"]])
    file_url = supplier_user.upload_file(create_png())

    assert add_note(supplier_user, order, fileUrl=file_url).is_success

    assert outsider.list_items("/delivery-notes") == []
    assert outsider.request("GET", file_url).status_code == 404


def test_repeated_delivery_note_is_refused(supplier_user, order):
    add_note(supplier_user, order)

    assert get_error_code(add_note(supplier_user, order, "ls-1")) == "duplicate_delivery_note"


def test_declined_order_takes_no_delivery_note(supplier_user, order):
    decline_order(supplier_user, order)

    assert get_error_code(add_note(supplier_user, order)) == "order_not_open"


def test_removed_delivery_note_leaves_the_order_and_the_replica(requester, supplier_user, order):
    add_note(supplier_user, order)
    wrong_note = add_note(supplier_user, order, "LS-2").json()
    replica = Replica(requester).pull()

    supplier_user.request("DELETE", f"/delivery-notes/{wrong_note['id']}")

    assert [note["number"] for note in replica.pull().list_documents("deliveryNotes")] == ["LS-1"]
    assert replica.list_documents("orders")[0]["deliveryNoteNo"] == "LS-1"
