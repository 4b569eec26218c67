import pytest

from tests.factories import build_change, get_error_code
from tests.stock_factories import add_stock, build_transfer, get_quantity, list_movements

PERIOD = {"startDate": "2025-01-01", "endDate": "2034-12-31"}


@pytest.fixture
def article(hotel):
    article = hotel.create_article()
    add_stock(hotel, article, "5", "200")
    return article


@pytest.fixture
def approved_transfer(hotel, requester, bar, article):
    return requester.post("/transfers", build_transfer(hotel, bar, (article, "2")))


@pytest.fixture
def requested_transfer(hotel, requester, bar, article):
    return requester.post("/transfers", build_transfer(hotel, bar, (article, "3")))


def send_action(actor, name, transfer, **fields):
    return actor.request("POST", f"/transfer-{name}s", {"transferId": transfer["id"]} | fields)


def list_notification_kinds(actor):
    return sorted(notification["kind"] for notification in actor.list_items("/notifications"))


def test_transfer_within_the_limit_is_approved_at_once(hotel, storekeeper, approved_transfer, article):
    assert (approved_transfer["status"], approved_transfer["value"]) == ("approved", "400.00")
    assert list_notification_kinds(storekeeper) == ["transferReady"]
    assert get_quantity(hotel, article) == 5


def test_transfer_above_the_limit_waits_for_an_approver(approver, requested_transfer):
    assert requested_transfer["status"] == "requested"
    assert list_notification_kinds(approver) == ["transferApprovalNeeded"]


def test_admins_are_told_if_nobody_can_decide(hotel, requester, bar, article):
    hotel.update_member(hotel.admin, roles=["admin"])
    requester.post("/transfers", build_transfer(hotel, bar, (article, "3")))
    assert list_notification_kinds(hotel.admin) == ["transferApproverMissing"]


def test_approval_notifies_requester_and_storekeeper(requester, approver, storekeeper, requested_transfer):
    assert (
        send_action(approver, "decision", requested_transfer, decision="approve").json()["status"]
        == "approved"
    )
    assert list_notification_kinds(requester) == ["transferApproved"]
    assert list_notification_kinds(storekeeper) == ["transferReady"]


def test_rejection_requires_a_reason(approver, requested_transfer):
    response = send_action(approver, "decision", requested_transfer, decision="reject", reason="No")
    assert get_error_code(response) == "reason_required"


def test_rejected_transfer_cannot_be_booked(approver, storekeeper, requested_transfer):
    send_action(approver, "decision", requested_transfer, decision="reject", reason="Too much")
    problem = send_action(storekeeper, "booking", requested_transfer, quantities=["3"]).json()
    assert (problem["code"], problem["params"]["name"]) == ("transfer_closed", "General manager")


def test_second_decision_is_told_who_decided(hotel, approver, requested_transfer):
    send_action(approver, "decision", requested_transfer, decision="approve")
    problem = send_action(
        hotel.create_member("approver"), "decision", requested_transfer, decision="approve"
    ).json()
    assert (problem["code"], problem["params"]["name"]) == ("transfer_already_decided", "General manager")


def test_own_transfer_cannot_be_approved(hotel, bar, article):
    member = hotel.create_member("requester", "approver")
    transfer = member.post("/transfers", build_transfer(hotel, bar, (article, "1")))
    assert get_error_code(send_action(member, "decision", transfer, decision="approve")) == "own_request"


def test_question_and_answer_leave_the_transfer_requested(requester, approver, requested_transfer):
    send_action(approver, "comment", requested_transfer, text="What for?")
    transfer = send_action(requester, "comment", requested_transfer, text="A wedding").json()
    assert transfer["status"] == "requested"
    assert [comment["text"] for comment in transfer["comments"]] == ["What for?", "A wedding"]
    assert list_notification_kinds(requester) == ["transferComment"]


def test_unapproved_transfer_cannot_be_booked(storekeeper, requested_transfer):
    response = send_action(storekeeper, "booking", requested_transfer, quantities=["3"])
    assert get_error_code(response) == "transfer_not_approved"


def test_booking_moves_the_booked_quantities(hotel, requester, storekeeper, bar, article):
    omitted_article = hotel.create_article()
    transfer = requester.post(
        "/transfers", build_transfer(hotel, bar, (omitted_article, "1"), (article, "2"))
    )
    transfer = send_action(storekeeper, "booking", transfer, quantities=["0", "1"]).json()
    assert (transfer["status"], transfer["value"]) == ("booked", "200.00")
    assert [(line["qty"], line["bookedQty"]) for line in transfer["lines"]] == [("1", "0"), ("2", "1")]
    assert (get_quantity(hotel, article), get_quantity(hotel, article, bar)) == (4, 1)
    assert list_movements(hotel, omitted_article) == []
    assert list_notification_kinds(requester) == ["transferBooked"]


def test_transfer_is_booked_once(hotel, storekeeper, approved_transfer, article):
    payload = {"transferId": approved_transfer["id"], "quantities": ["2"]}
    change = build_change("transferBooking", payload)
    results = storekeeper.push(change, change, build_change("transferBooking", payload))
    assert [result["status"] for result in results] == ["applied", "applied", "refused"]
    assert get_quantity(hotel, article) == 3


def test_case_of_twelve_is_exactly_empty_after_twelve_single_pieces(hotel, storekeeper, bar):
    article = hotel.create_article(packSize="12", piecesPerPack=12)
    add_stock(hotel, article, "12", "0.83333333")
    for _ in range(12):
        transfer = storekeeper.post("/transfers", build_transfer(hotel, bar, (article, "1")))
        send_action(storekeeper, "booking", transfer, quantities=["1"])
    assert (get_quantity(hotel, article), get_quantity(hotel, article, bar)) == (0, 12)


def test_lines_of_one_article_are_checked_together(hotel, storekeeper, bar, article):
    transfer = storekeeper.post("/transfers", build_transfer(hotel, bar, (article, "4"), (article, "3")))
    problem = send_action(storekeeper, "booking", transfer, quantities=["4", "3"]).json()
    assert problem["code"] == "insufficient_stock"
    assert problem["params"] == {"name": "Butter", "required": "7", "available": "5"}
    assert get_quantity(hotel, article, bar) == 0


def test_confirmed_booking_above_stock_leaves_negative_stock(hotel, storekeeper, approved_transfer, article):
    send_action(storekeeper, "booking", approved_transfer, quantities=["7"], allowNegativeStock=True)
    assert get_quantity(hotel, article) == -2


@pytest.mark.parametrize("quantities", [[], ["0"], ["1", "1"], ["-1"]])
def test_booking_needs_one_quantity_per_line_and_one_above_zero(storekeeper, approved_transfer, quantities):
    response = send_action(storekeeper, "booking", approved_transfer, quantities=quantities)
    assert get_error_code(response) == "invalid_request"


def test_only_a_storekeeper_of_the_source_books(hotel, requester, bar, approved_transfer):
    bar_storekeeper = hotel.create_member("storekeeper", locationIds=[bar["id"]])
    responses = [
        send_action(actor, "booking", approved_transfer, quantities=["2"])
        for actor in (requester, bar_storekeeper)
    ]
    assert [get_error_code(response) for response in responses] == ["forbidden", "location_forbidden"]


def test_requester_needs_one_of_both_locations(hotel, bar, article):
    body = build_transfer(hotel, bar, (article, "1"))
    spa = hotel.create_location(name="Spa")
    barkeeper = hotel.create_member("requester", locationIds=[bar["id"]])
    therapist = hotel.create_member("requester", locationIds=[spa["id"]])
    transfer = barkeeper.post("/transfers", body)
    assert get_error_code(therapist.request("POST", "/transfers", body)) == "location_forbidden"
    assert therapist.request("GET", f"/transfers/{transfer['id']}").status_code == 404


def test_locations_must_differ(hotel, requester, article):
    response = requester.request("POST", "/transfers", build_transfer(hotel, hotel.location, (article, "1")))
    assert get_error_code(response) == "invalid_request"


def test_references_to_another_organisation_are_not_found(hotel, other_hotel, requester, bar, article):
    bodies = [
        build_transfer(hotel, other_hotel.location, (article, "1")),
        build_transfer(hotel, bar, (article, "1"), fromLocationId=other_hotel.location["id"]),
        build_transfer(hotel, bar, (article, "1"), costCentreId=other_hotel.cost_centre["id"]),
        build_transfer(hotel, bar, (other_hotel.create_article(), "1")),
    ]
    assert [requester.request("POST", "/transfers", body).status_code for body in bodies] == [404] * 4


def test_requester_cancels_an_open_transfer(hotel, requester, approved_transfer):
    response = send_action(hotel.create_member("requester"), "cancellation", approved_transfer)
    assert get_error_code(response) == "not_transfer_requester"
    assert send_action(requester, "cancellation", approved_transfer).json()["status"] == "cancelled"


def test_storekeeper_cancels_with_a_reason(requester, storekeeper, approved_transfer):
    assert get_error_code(send_action(storekeeper, "cancellation", approved_transfer)) == "reason_required"
    send_action(storekeeper, "cancellation", approved_transfer, reason="None left")
    assert list_notification_kinds(requester) == ["transferCancelled"]


def test_transactions_total_only_booked_transfers(
    storekeeper, bar, approved_transfer, requested_transfer, article
):
    send_action(storekeeper, "booking", approved_transfer, quantities=["2"])
    for filters in ({}, {"locationId": bar["id"]}, {"articleId": article["id"]}):
        page = storekeeper.get("/transactions", **PERIOD, **filters, type="transfer")
        assert page["totals"] == [{"type": "transfer", "count": 2, "amount": "400.00"}]
        assert page["items"][0]["title"] == "Main store → Lobby bar"
